from flask_smorest.fields import Upload
from marshmallow import fields, validate

from walkdown.domain.enums import PhotoOwnerType
from walkdown.schemas.base import CamelCaseSchema, UploadResultSchema


class PhotoUploadSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    owner_type = fields.Enum(PhotoOwnerType, by_value=fields.String, required=True)
    owner_id = fields.UUID(required=True)
    taken_at = fields.AwareDateTime(required=True)
    file = Upload(required=True)


class PhotoQuerySchema(CamelCaseSchema):
    size = fields.String(validate=validate.OneOf(["thumbnail"]))


class PhotoUploadResultSchema(UploadResultSchema):
    remote_url = fields.String(required=True, metadata={"description": "A path on the same host."})


class PhotoSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    remote_url = fields.String(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
    taken_at = fields.AwareDateTime(required=True)
