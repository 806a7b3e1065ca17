from typing import Any

from walkdown.api.blueprint import ApiBlueprint
from walkdown.api.tokens import create_session, verify_token
from walkdown.schemas.auth import (
    CredentialsSchema,
    RefreshTokenSchema,
    SessionSchema,
    SignOutResultSchema,
)
from walkdown.services import logins

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth", description="Logins and tokens")


@blueprint.post("/login")
@blueprint.doc(operationId="signIn", security=[])
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SessionSchema)
def sign_in(credentials: dict[str, Any]) -> dict[str, Any]:
    """Sign in to the site that `hostName` names."""
    return create_session(logins.sign_in(**credentials))


@blueprint.post("/refresh")
@blueprint.doc(operationId="refreshSession", security=[])
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def refresh_session(refresh_token: str) -> dict[str, Any]:
    """Issue new tokens and extend the login by 90 days."""
    return create_session(logins.refresh_login(*verify_token(refresh_token, "refresh")))


@blueprint.post("/logout")
@blueprint.doc(operationId="signOut", security=[])
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(200, SignOutResultSchema)
def sign_out(refresh_token: str) -> dict[str, Any]:
    """Revoke the login and all of its tokens."""
    logins.revoke_login(*verify_token(refresh_token, "refresh"))
    return {}
