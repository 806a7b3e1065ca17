"""The pages of the download endpoints."""

from marshmallow import Schema, fields

from walkdown.domain.enums import QuestionType
from walkdown.schemas.base import CamelCaseSchema
from walkdown.schemas.inspections import PreviousInspectionSchema
from walkdown.schemas.work_orders import WorkOrderSchema


class DownloadQuerySchema(CamelCaseSchema):
    since = fields.String(
        metadata={"description": "The last `nextCursor`. Omit it for a full download."}
    )


class QuestionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    text = fields.String(required=True)
    type = fields.Enum(QuestionType, by_value=fields.String, required=True)
    required = fields.Boolean(required=True)
    weight = fields.Float(required=True)
    max_score = fields.Integer(required=True, allow_none=True)
    choices = fields.List(fields.String(), required=True, allow_none=True)
    failed_choices = fields.List(fields.String(), required=True, allow_none=True)
    unit = fields.String(required=True, allow_none=True)
    min_value = fields.Float(required=True, allow_none=True)
    max_value = fields.Float(required=True, allow_none=True)


class SectionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    order = fields.Integer(required=True)
    questions = fields.List(fields.Nested(QuestionSchema), required=True)


class NamedRecordSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    active = fields.Boolean(required=True)


class TemplateSchema(NamedRecordSchema):
    version = fields.Integer(required=True)
    updated_at = fields.AwareDateTime(required=True)
    sections = fields.List(fields.Nested(SectionSchema), required=True)


class AccountSchema(NamedRecordSchema):
    code = fields.String(required=True)
    address = fields.String(required=True, allow_none=True)
    group_id = fields.UUID(required=True, allow_none=True)


class GroupSchema(NamedRecordSchema):
    pass


class ResourceSchema(NamedRecordSchema):
    group_id = fields.UUID(required=True, allow_none=True)
    is_current_user = fields.Boolean(required=True)


class OccurrenceSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    schedule_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    due_date = fields.Date(required=True)
    assignee_resource_id = fields.UUID(required=True, allow_none=True)
    assignee_group_id = fields.UUID(required=True, allow_none=True)
    completed_at = fields.AwareDateTime(required=True, allow_none=True)
    active = fields.Boolean(required=True)


class PageSchema(CamelCaseSchema):
    next_cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
    server_time = fields.AwareDateTime(required=True)
    total_count = fields.Integer(metadata={"description": "Sent when `since` is omitted."})


def _create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return PageSchema.from_dict(
        {"items": fields.List(fields.Nested(item_schema), required=True)},
        name=item_schema.__name__.replace("Schema", "PageSchema"),
    )


PAGE_SCHEMAS = {
    "templates": _create_page_schema(TemplateSchema),
    "accounts": _create_page_schema(AccountSchema),
    "groups": _create_page_schema(GroupSchema),
    "resources": _create_page_schema(ResourceSchema),
    "workorders": _create_page_schema(WorkOrderSchema),
    "occurrences": _create_page_schema(OccurrenceSchema),
    "previousinspections": _create_page_schema(PreviousInspectionSchema),
}
