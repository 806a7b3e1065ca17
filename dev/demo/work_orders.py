"""Lakeview's work orders: a generated history of routine jobs, then the current ones."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

import orjson

from dev.demo.data_files import Definition, read_data_file
from dev.demo.inspections import PERIOD_DAYS, InspectionPlan, choose_working_time, upload_inspection
from dev.demo.photos import upload_photo
from dev.demo.site import DemoSite
from walkdown.domain.enums import PhotoOwnerType
from walkdown.models import User
from walkdown.models.base import get_current_time
from walkdown.schemas.work_orders import WorkOrderMutationSchema
from walkdown.services.work_orders.comments import add_comment
from walkdown.services.work_orders.mutations import apply_mutation

ROUTINE_JOB_COUNT = 50
ROUTINE_JOB_MIN_AGE_DAYS = 21
ROUTINE_JOB_DURATIONS_HOURS = [2, 3, 22, 25, 44, 46, 49, 71, 96, 168]


def create_work_order_history(site: DemoSite, random: Random) -> None:
    jobs = read_data_file("routine_jobs")["jobs"]
    ages_in_days = random.choices(range(ROUTINE_JOB_MIN_AGE_DAYS, PERIOD_DAYS), k=ROUTINE_JOB_COUNT)
    for age_in_days in sorted(ages_in_days, reverse=True):
        job = random.choice(jobs)
        creation_date = site.tenant.today - timedelta(days=age_in_days)
        created_at = choose_working_time(site, creation_date, random)
        completed_at = created_at + timedelta(hours=random.choice(ROUTINE_JOB_DURATIONS_HOURS))
        fields = {
            "title": job["title"].format(room=random.randint(101, 130)),
            "accountId": random.choice(list(site.account_ids.values())),
            "priority": random.choice(["low", "normal", "normal", "normal", "high"]),
            "dueDate": creation_date + timedelta(days=7),
            **_build_assignment(site, "Frank Torres"),
            "createdAt": created_at,
            **_build_completion(job["resolution"], completed_at, photo_ids=[]),
        }
        _upload_mutation(site.users["technician"], uuid4(), None, fields)


def create_current_work_orders(site: DemoSite, random: Random) -> None:
    for definition in read_data_file("work_orders")["workOrders"]:
        work_order_id = uuid4()
        created_at = get_current_time() - timedelta(hours=definition["createdHoursAgo"])
        author = site.users["inspector" if "source" in definition else "supervisor"]
        fields = _build_fields(site, definition, created_at)
        if "source" in definition:
            fields |= _create_source_inspection(site, definition, created_at, random)
        _upload_mutation(author, work_order_id, None, fields)

        photo_ids = [
            upload_photo(author, scene_name, PhotoOwnerType.WORK_ORDER, work_order_id, created_at)
            for scene_name in definition.get("photos", [])
        ]
        for comment_number, comment in enumerate(definition.get("comments", []), start=1):
            commenter = site.users[comment["author"]]
            commented_at = created_at + timedelta(minutes=50 * comment_number)
            add_comment(commenter, work_order_id, comment["body"], created_at=commented_at)
        _advance_status(site.users["technician"], work_order_id, definition, photo_ids)


def _build_fields(site: DemoSite, definition: Definition, created_at: datetime) -> Definition:
    due_date = None
    if "dueInDays" in definition:
        due_date = site.tenant.today + timedelta(days=definition["dueInDays"])
    return {
        "title": definition["title"],
        "description": definition["description"],
        "accountId": site.account_ids[definition["account"]],
        "priority": definition["priority"],
        "dueDate": due_date,
        **_build_assignment(site, definition.get("assignee")),
        "createdAt": created_at,
    }


def _build_assignment(site: DemoSite, assignee_name: str | None) -> Definition:
    return {
        "assigneeResourceId": site.resource_ids.get(assignee_name),
        "assigneeGroupId": site.group_ids.get(assignee_name),
    }


def _build_completion(resolution: str, completed_at: datetime, photo_ids: list[UUID]) -> Definition:
    return {
        "status": "completed",
        "resolution": resolution,
        "completedAt": completed_at,
        "photoIds": photo_ids,
    }


def _create_source_inspection(
    site: DemoSite, definition: Definition, completed_at: datetime, random: Random
) -> Definition:
    """Store an inspection that fails the source question, and return the order's link to it."""
    source = definition["source"]
    template = site.templates[source["template"]]
    [question] = [entry for entry in template.questions if entry["text"] == source["question"]]
    plan = InspectionPlan(
        source["template"], definition["account"], completed_at, failed_question_id=question["id"]
    )
    return {
        "sourceInspectionId": upload_inspection(site, plan, random),
        "sourceQuestionId": question["id"],
        "sourceTemplateId": template.id,
    }


def _advance_status(
    user: User, work_order_id: UUID, definition: Definition, photo_ids: list[UUID]
) -> None:
    if "resolution" in definition:
        completed_at = get_current_time() - timedelta(hours=definition["closedHoursAgo"])
        fields = _build_completion(definition["resolution"], completed_at, photo_ids)
        _upload_mutation(user, work_order_id, 1, fields)
    elif "status" in definition:
        _upload_mutation(user, work_order_id, 1, {"status": definition["status"]})


def _upload_mutation(
    user: User, work_order_id: UUID, base_version: int | None, fields: Definition
) -> None:
    payload = {"id": work_order_id, "mutationId": uuid4(), "baseVersion": base_version, **fields}
    apply_mutation(user, user.id, WorkOrderMutationSchema().loads(orjson.dumps(payload)))
