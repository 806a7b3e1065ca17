from marshmallow import fields, validate

from walkdown.schemas.base import CamelCaseSchema, StorableString, TrimmedString


class CredentialsSchema(CamelCaseSchema):
    host_name = TrimmedString(min_length=1, max_length=260, required=True)
    username = TrimmedString(min_length=1, max_length=260, required=True)
    password = StorableString(required=True, validate=validate.Length(1, 1024))
    installation_id = fields.UUID(
        load_default=None,
        metadata={"description": "Identifies the phone, so that it never conflicts with itself."},
    )


class RefreshTokenSchema(CamelCaseSchema):
    refresh_token = StorableString(required=True)


class TenantSchema(CamelCaseSchema):
    name = fields.String(required=True)
    support_email = fields.String(required=True, allow_none=True)
    survey_url = fields.String(required=True, allow_none=True)


class SessionSchema(CamelCaseSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
    expires_at = fields.AwareDateTime(
        required=True, metadata={"description": "When `accessToken` expires."}
    )
    user_id = fields.UUID(required=True)
    username = fields.String(required=True)
    display_name = fields.String(required=True)
    tenant_id = fields.UUID(required=True)
    tenant = fields.Nested(TenantSchema, required=True)


class SignOutResultSchema(CamelCaseSchema):
    """An empty object."""
