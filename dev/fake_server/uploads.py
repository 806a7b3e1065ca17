"""Stores uploads in a FakeSite, by the real server's rules."""

from datetime import UTC, datetime
from uuid import UUID, uuid4, uuid5

from dev.fake_server.site import FakeLogin, FakeRevision, FakeSite, Record
from walkdown.domain import work_orders as rules
from walkdown.domain.inspections import evaluate_inspection
from walkdown.domain.phone_time import resolve_phone_time
from walkdown.domain.photos import PHOTO_URL_PREFIX, process_photo, validate_photo_count
from walkdown.errors import ValidationFailedError, WorkOrderNotFoundError
from walkdown.schemas.work_orders import WorkOrderSchema


def store_photo(login: FakeLogin, upload: Record) -> Record:
    site = login.site
    remote_url = f"{PHOTO_URL_PREFIX}{upload['id']}"
    file = process_photo(upload.pop("file").stream)
    if upload["id"] not in site.files_by_photo_id:
        photos = site.photos_by_owner_id[upload["owner_id"]]
        validate_photo_count(upload["owner_type"], len(photos) + 1)
        photos.append(
            upload | {"remote_url": remote_url, "width": file.width, "height": file.height}
        )
        site.files_by_photo_id[upload["id"]] = file
        _mark_work_order_changed(site, upload["owner_id"])
    return {"server_id": upload["id"], "remote_url": remote_url}


def store_comment(login: FakeLogin, upload: Record) -> Record:
    comments = login.site.comments_by_work_order_id[upload["work_order_id"]]
    if all(comment["id"] != upload["id"] for comment in comments):
        author = {"author_id": login.user.id, "author_name": login.user.display_name}
        comments.append(upload | author | {"created_at": _resolve_time(upload, "created_at")})
        _mark_work_order_changed(login.site, upload["work_order_id"])
    return {"server_id": upload["id"]}


def store_mutation(login: FakeLogin, mutation: Record) -> Record:
    revisions = login.site.revisions_by_work_order_id[mutation["id"]]
    if mutation["mutation_id"] not in revisions:
        revisions[mutation["mutation_id"]] = _apply_mutation(login, mutation)
    return {
        "server_id": mutation["id"],
        "has_conflict": revisions[mutation["mutation_id"]].has_conflict,
        "work_order": login.site.find_record("workorders", mutation["id"]),
    }


def store_inspection(login: FakeLogin, upload: Record) -> Record:
    scores = login.site.scores_by_inspection_id
    if upload["id"] not in scores:
        scores[upload["id"]] = _save_previous_inspection(login, upload)["score_percent"]
    return {"server_id": upload["id"], "score_percent": scores[upload["id"]]}


def _save_previous_inspection(login: FakeLogin, upload: Record) -> Record:
    site = login.site
    _require_record(site, "accounts", upload["account_id"], "accountId")
    _require_record(site, "templates", upload["template_id"], "templateId")
    sections = site.sections_by_template_id[upload["template_id"]]
    result = evaluate_inspection(sections, upload["answers"])
    previous_inspection = upload | {
        "id": uuid5(upload["template_id"], str(upload["account_id"])),
        "inspection_id": upload["id"],
        "score_percent": result.score_percent,
        "completed_at": _resolve_time(upload, "completed_at"),
        "inspector_name": login.user.display_name,
        "failed_answers": [answer for answer in result.answers if answer["is_failed"]],
    }
    return site.save_record("previousinspections", previous_inspection)


def _apply_mutation(login: FakeLogin, mutation: Record) -> FakeRevision:
    site = login.site
    if "account_id" in mutation:
        _require_record(site, "accounts", mutation["account_id"], "accountId")
    work_order = site.find_record("workorders", mutation["id"]) or _build_work_order(
        login, mutation
    )
    revisions_after_base = [
        revision
        for revision in site.revisions_by_work_order_id[mutation["id"]].values()
        if revision.version > (mutation["base_version"] or 0)
    ]
    merge = rules.merge_mutation(
        mutation, login.installation_id, work_order["status"], revisions_after_base
    )
    changes = rules.describe_changes(work_order, merge.values)
    if changes:
        work_order.update(merge.values, version=work_order["version"] + 1)
    if rules.is_closing(changes):
        work_order["completed_at"] = _resolve_time(mutation, "completed_at")
        work_order["completed_by_name"] = login.user.display_name
    site.save_record("workorders", work_order)
    if body := merge.unapplied_resolution:
        store_comment(login, {"id": uuid4(), "work_order_id": mutation["id"], "body": body})
    return FakeRevision(work_order["version"], login.installation_id, changes, merge.has_conflict)


def _build_work_order(login: FakeLogin, mutation: Record) -> Record:
    """Return the empty work order that a creating mutation is merged into."""
    if mutation["base_version"] is not None:
        raise WorkOrderNotFoundError
    site = login.site
    number = rules.NUMBER_OFFSET + len(site.records_by_entity["workorders"]) + 1
    source_template = site.find_record("templates", mutation.get("source_template_id"))
    return {
        **dict.fromkeys(WorkOrderSchema().fields),
        **rules.DEFAULT_VALUES,
        **rules.pick_fields(mutation, ["id", *rules.SOURCE_FIELDS]),
        "number": f"{rules.NUMBER_PREFIX}{number}",
        "version": 0,
        "source_template_name": source_template and source_template["name"],
        "created_by": login.user.id,
        "created_at": _resolve_time(mutation, "created_at"),
        "comments": site.comments_by_work_order_id[mutation["id"]],
        "photos": site.photos_by_owner_id[mutation["id"]],
    }


def _mark_work_order_changed(site: FakeSite, work_order_id: UUID) -> None:
    if work_order := site.find_record("workorders", work_order_id):
        site.save_record("workorders", work_order)


def _require_record(site: FakeSite, entity_name: str, record_id: UUID, field_name: str) -> None:
    if site.find_record(entity_name, record_id) is None:
        raise ValidationFailedError.for_field(field_name, f"{field_name} {record_id} is unknown.")


def _resolve_time(upload: Record, field_name: str) -> datetime:
    return resolve_phone_time(upload.get(field_name), datetime.now(UTC))
