from marshmallow import fields

from walkdown.domain.limits import MAX_COMMENT_LENGTH
from walkdown.schemas.base import CamelCaseSchema, TrimmedString


class CommentUploadSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    work_order_id = fields.UUID(required=True)
    body = TrimmedString(min_length=1, max_length=MAX_COMMENT_LENGTH, required=True)
    created_at = fields.AwareDateTime(required=True)


class CommentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    author_id = fields.UUID(required=True)
    author_name = fields.String(required=True)
    body = fields.String(required=True)
    created_at = fields.AwareDateTime(required=True)
