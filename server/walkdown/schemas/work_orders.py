from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from walkdown.domain import limits
from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.schemas.base import (
    BoundedList,
    CamelCaseSchema,
    TrimmedString,
    UploadResultSchema,
    VersionNumber,
)
from walkdown.schemas.comments import CommentSchema
from walkdown.schemas.photos import PhotoSchema


class MutationKeySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    mutation_id = fields.UUID(required=True)


class WorkOrderMutationSchema(MutationKeySchema):
    """A new work order, or the changed fields of an existing one."""

    base_version = VersionNumber(
        required=True,
        allow_none=True,
        metadata={"description": "The version that the user edited. Null for a new work order."},
    )
    title = TrimmedString(min_length=limits.MIN_TITLE_LENGTH, max_length=limits.MAX_TITLE_LENGTH)
    description = TrimmedString(max_length=limits.MAX_DESCRIPTION_LENGTH)
    account_id = fields.UUID()
    priority = fields.Enum(Priority, by_value=fields.String)
    due_date = fields.Date(allow_none=True)
    assignee_resource_id = fields.UUID(allow_none=True)
    assignee_group_id = fields.UUID(allow_none=True)
    status = fields.Enum(WorkOrderStatus, by_value=fields.String)
    resolution = TrimmedString(
        min_length=1, max_length=limits.MAX_RESOLUTION_LENGTH, allow_none=True
    )
    completed_at = fields.AwareDateTime(allow_none=True)
    photo_ids = BoundedList(
        fields.UUID(),
        max_length=limits.MAX_PHOTOS_PER_WORK_ORDER,
        allow_none=True,
        metadata={"description": "The photos that the completion notices wait for."},
    )
    created_at = fields.AwareDateTime()
    source_inspection_id = fields.UUID(allow_none=True)
    source_question_id = fields.UUID(allow_none=True)
    source_template_id = fields.UUID(allow_none=True)

    @validates_schema
    def validate_new_work_order(self, mutation: dict[str, Any], **_: object) -> None:
        if mutation["base_version"] is not None:
            return
        if "title" not in mutation:
            raise ValidationError("A new work order needs a title.", "title")
        if "account_id" not in mutation:
            raise ValidationError("A new work order needs an account.", "accountId")

    @validates_schema
    def validate_assignment(self, mutation: dict[str, Any], **_: object) -> None:
        if mutation.get("assignee_resource_id") and mutation.get("assignee_group_id"):
            raise ValidationError("Assign a person or a group, not both.", "assigneeGroupId")

    @validates_schema
    def validate_resolution(self, mutation: dict[str, Any], **_: object) -> None:
        is_completed = mutation.get("status") == WorkOrderStatus.COMPLETED
        if is_completed and not mutation.get("resolution"):
            raise ValidationError("Closing a work order needs a resolution.", "resolution")
        if mutation.get("resolution") and not is_completed:
            raise ValidationError("A resolution is given only when closing.", "resolution")

    @post_load
    def clear_other_assignee(self, mutation: dict[str, Any], **_: object) -> dict[str, Any]:
        if mutation.get("assignee_resource_id") or mutation.get("assignee_group_id"):
            return {"assignee_resource_id": None, "assignee_group_id": None, **mutation}
        return mutation


class WorkOrderSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    number = fields.String(required=True, metadata={"examples": ["WO-1042"]})
    version = fields.Integer(required=True)
    title = fields.String(required=True)
    description = fields.String(required=True)
    account_id = fields.UUID(required=True)
    priority = fields.Enum(Priority, by_value=fields.String, required=True)
    due_date = fields.Date(required=True, allow_none=True)
    assignee_resource_id = fields.UUID(required=True, allow_none=True)
    assignee_group_id = fields.UUID(required=True, allow_none=True)
    status = fields.Enum(WorkOrderStatus, by_value=fields.String, required=True)
    resolution = fields.String(required=True, allow_none=True)
    completed_at = fields.AwareDateTime(required=True, allow_none=True)
    completed_by_name = fields.String(required=True, allow_none=True)
    source_inspection_id = fields.UUID(required=True, allow_none=True)
    source_question_id = fields.UUID(required=True, allow_none=True)
    source_template_id = fields.UUID(required=True, allow_none=True)
    source_template_name = fields.String(required=True, allow_none=True)
    created_by = fields.UUID(required=True, metadata={"description": "The author's user id."})
    created_at = fields.AwareDateTime(required=True)
    updated_at = fields.AwareDateTime(required=True)
    comments = fields.List(fields.Nested(CommentSchema), required=True)
    photos = fields.List(fields.Nested(PhotoSchema), required=True)


class WorkOrderMutationResultSchema(UploadResultSchema):
    has_conflict = fields.Boolean(required=True)
    work_order = fields.Nested(WorkOrderSchema, required=True)
