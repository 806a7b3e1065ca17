"""Request bodies as a phone sends them. Keyword overrides are camelCase JSON keys."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from walkdown.domain.templates import list_questions


def create_id():
    return str(uuid4())


def format_current_time():
    return datetime.now(UTC).isoformat()


def build_jpeg(width=64, height=48, **save_options):
    buffer = BytesIO()
    image = Image.linear_gradient("L").resize((width, height)).convert("RGB")
    image.save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


def build_photo_form(owner_id, content=None, **overrides):
    return {
        "id": create_id(),
        "ownerType": "workOrder",
        "ownerId": str(owner_id),
        "takenAt": format_current_time(),
        "file": (BytesIO(build_jpeg() if content is None else content), "photo.jpg"),
        **overrides,
    }


def build_comment_payload(work_order_id, **overrides):
    return {
        "id": create_id(),
        "workOrderId": str(work_order_id),
        "body": "Parts are on order.",
        "createdAt": format_current_time(),
        **overrides,
    }


def build_work_order_payload(account, **overrides):
    return {
        "id": create_id(),
        "mutationId": create_id(),
        "baseVersion": None,
        "title": "Repair the kitchen tap",
        "description": "It drips when closed.",
        "accountId": str(account.id),
        "priority": "normal",
        "status": "open",
        "createdAt": format_current_time(),
        **overrides,
    }


def build_mutation_payload(work_order, **changes):
    return {
        "id": str(work_order.id),
        "mutationId": create_id(),
        "baseVersion": work_order.version,
        **changes,
    }


def build_close_payload(work_order, **overrides):
    return {
        **build_mutation_payload(work_order),
        "status": "completed",
        "resolution": "Replaced the washer.",
        "completedAt": format_current_time(),
        "photoIds": [],
        **overrides,
    }


def build_answer_payload(question, value):
    """`value` is the answer's value, or a dictionary of its fields."""
    fields = value if isinstance(value, dict) else {"value": value}
    defaults = {"value": None, "na": False, "note": None, "photoIds": []}
    return {"id": create_id(), "questionId": question["id"], **defaults, **fields}


def build_inspection_payload(template, account, values=None, **overrides):
    """`values` answer the questions in order. The default is Yes, or N/A for other types."""
    questions = list_questions(template.latest_version.sections)
    if values is None:
        values = [question["type"] == "yesNo" or {"na": True} for question in questions]
    return {
        "id": create_id(),
        "templateId": str(template.id),
        "templateVersion": template.version,
        "accountId": str(account.id),
        "startedAt": format_current_time(),
        "completedAt": format_current_time(),
        "answers": list(map(build_answer_payload, questions, values)),
        **overrides,
    }
