"""Access and refresh tokens. Both name a login, which decides whether they are still valid."""

from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from flask import current_app, g, request
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError

from walkdown.errors import InvalidTokenError
from walkdown.extensions import db, jwt
from walkdown.models import Login
from walkdown.models.base import get_current_time
from walkdown.services.logins import resume_login

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@jwt.encode_key_loader
@jwt.decode_key_loader
def load_signing_key(*_: object) -> Key:
    """Wrap the secret, because PyJWT deprecates keys that are plain strings."""
    return Key.load(current_app.config["JWT_SECRET_KEY"], current_app.config["JWT_ALGORITHM"])


def create_session(login: Login) -> dict[str, Any]:
    """Return the values of `SessionSchema`, with new tokens."""
    user = login.user
    identity = str(login.id)
    claims = {"tenant": str(login.tenant_id)}
    return {
        "access_token": create_access_token(
            identity, expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        "refresh_token": create_refresh_token(
            identity, expires_delta=False, additional_claims=claims
        ),
        "expires_at": get_current_time() + ACCESS_TOKEN_LIFETIME,
        "user_id": user.id,
        "username": user.username,
        "display_name": user.display_name,
        "tenant_id": user.tenant_id,
        "tenant": user.tenant,
    }


def verify_token(token: str, token_type: Literal["access", "refresh"]) -> tuple[UUID, UUID]:
    """Return the tenant id and the login id in `token`."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise InvalidTokenError from error
    if claims["type"] != token_type:
        raise InvalidTokenError
    return UUID(claims["tenant"]), UUID(claims["sub"])


def require_access_token() -> None:
    """Authenticate the request and select its tenant. Blueprints run this before each request."""
    if request.method == "OPTIONS":
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError
    g.login = resume_login(*verify_token(authorization.token, "access"))
    if request.method == "POST":
        # The body may take a minute to arrive, so the connection returns to the pool meanwhile.
        db.session.close()


def get_current_login() -> Login:
    login: Login = g.login
    return login
