"""Passwords, and the logins that back a phone's tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.orm import contains_eager
from werkzeug.security import check_password_hash, generate_password_hash

from walkdown.errors import InvalidCredentialsError, InvalidTokenError
from walkdown.extensions import db
from walkdown.models import Login, Tenant, User
from walkdown.models.base import get_current_time
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.native_threads import run_in_native_thread
from walkdown.services.sign_in_limits import limit_failed_sign_ins
from walkdown.services.tenants import get_tenant_by_host_name, require_subscription

LOGIN_IDLE_LIFETIME = timedelta(days=90)

# Built once, because every request runs it.
_ACTIVE_LOGIN_QUERY = (
    select(Login)
    .join(Login.user)
    .join(User.tenant)
    .options(contains_eager(Login.user).contains_eager(User.tenant))
    .where(Login.id == bindparam("login_id"), Login.expires_at > bindparam("current_time"))
    .where(User.active)
)


def hash_password(password: str) -> str:
    method = current_app.config["PASSWORD_HASH_METHOD"]
    return run_in_native_thread(generate_password_hash, password, method)


def set_password(user: User, password: str) -> None:
    """Replace the password and revoke the user's logins. The caller commits."""
    user.password_hash = hash_password(password)
    revoke_user_logins(user)


def revoke_user_logins(user: User) -> None:
    """Invalidate all of the user's tokens. The caller commits."""
    db.session.execute(delete(Login).where(Login.user_id == user.id))


def find_user_by_username(username: str) -> User | None:
    return db.session.scalar(select(User).where(func.lower(User.username) == func.lower(username)))


def authenticate_user(tenant: Tenant, username: str, password: str) -> User:
    """Return the active user with these credentials. `tenant` must be the current tenant."""
    require_subscription(tenant)
    user = find_user_by_username(username)
    with limit_failed_sign_ins(tenant.id, username):
        if user is None:
            # Hashing makes an unknown user take as long as a wrong password.
            hash_password(password)
            raise InvalidCredentialsError
        is_password_valid = run_in_native_thread(check_password_hash, user.password_hash, password)
        if not is_password_valid or not user.active:
            raise InvalidCredentialsError
    return user


def sign_in(
    host_name: str, username: str, password: str, installation_id: UUID | None = None
) -> Login:
    tenant = get_tenant_by_host_name(host_name)
    set_current_tenant_id(tenant.id)
    return create_login(authenticate_user(tenant, username, password), installation_id)


def create_login(user: User, installation_id: UUID | None = None) -> Login:
    now = get_current_time()
    db.session.execute(delete(Login).where(Login.user_id == user.id, Login.expires_at <= now))
    login_id = uuid4()
    login = Login(
        id=login_id,
        user=user,
        installation_id=installation_id or login_id,
        expires_at=now + LOGIN_IDLE_LIFETIME,
    )
    db.session.add(login)
    db.session.commit()
    return login


def resume_login(tenant_id: UUID, login_id: UUID) -> Login:
    """Return the login that a verified token names, and make its tenant the current one."""
    set_current_tenant_id(tenant_id)
    login = db.session.scalar(
        _ACTIVE_LOGIN_QUERY, {"login_id": login_id, "current_time": get_current_time()}
    )
    if login is None:
        raise InvalidTokenError
    require_subscription(login.user.tenant)
    return login


def refresh_login(tenant_id: UUID, login_id: UUID) -> Login:
    """Restart the login's lifetime. Its refresh token stays valid, in case the response is lost."""
    login = resume_login(tenant_id, login_id)
    expires_at = get_current_time() + LOGIN_IDLE_LIFETIME
    db.session.execute(update(Login).where(Login.id == login_id).values(expires_at=expires_at))
    db.session.commit()
    return login


def revoke_login(tenant_id: UUID, login_id: UUID) -> None:
    set_current_tenant_id(tenant_id)
    db.session.execute(delete(Login).where(Login.id == login_id))
    db.session.commit()
