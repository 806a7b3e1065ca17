"""People. A person is a resource, and has a user if they can sign in."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from walkdown.domain.enums import Role
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Resource, User
from walkdown.services.changes import commit_changes
from walkdown.services.logins import (
    find_user_by_username,
    hash_password,
    revoke_user_logins,
    set_password,
)
from walkdown.services.setup.lock import lock_site_setup


@dataclass(frozen=True)
class LoginValues:
    """A `password` of None keeps an existing user's password."""

    username: str
    role: Role
    password: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class PersonValues:
    """A `login` of None creates no user, and leaves an existing user's credentials unchanged."""

    name: str
    group_id: UUID | None = None
    login: LoginValues | None = None


def find_user_of_resource(resource: Resource) -> User | None:
    return db.session.scalar(select(User).where(User.resource_id == resource.id))


def is_last_admin(user: User) -> bool:
    admin_ids = db.session.scalars(select(User.id).where(User.role == Role.ADMIN, User.active))
    return list(admin_ids) == [user.id]


def save_person(values: PersonValues, resource: Resource | None = None) -> Resource:
    lock_site_setup()
    user = find_user_of_resource(resource) if resource else None
    if values.login:
        _validate_login(values.login, user)

    resource = resource or Resource(active=True)
    resource.name = values.name
    resource.group_id = values.group_id
    db.session.add(resource)
    if user:
        _update_user(user, values)
    elif values.login:
        _create_user(resource, values.login)
    commit_changes()
    return resource


def set_person_active(resource: Resource, active: bool) -> None:
    """Deactivation also signs the person out everywhere."""
    lock_site_setup()
    user = find_user_of_resource(resource)
    if user and not active:
        _refuse_last_admin(user, "active")
        revoke_user_logins(user)
    if user:
        user.active = active
    resource.active = active
    commit_changes()


def _validate_login(login: LoginValues, user: User | None) -> None:
    username_owner = find_user_by_username(login.username)
    if username_owner is not None and username_owner is not user:
        message = f"{username_owner.display_name} already has this user name."
        raise ValidationFailedError.for_field("username", message)
    if user and login.role != Role.ADMIN:
        _refuse_last_admin(user, "role")


def _refuse_last_admin(user: User, field_name: str) -> None:
    if is_last_admin(user):
        message = f"{user.display_name} is the only admin. Make someone else an admin first."
        raise ValidationFailedError.for_field(field_name, message)


def _create_user(resource: Resource, login: LoginValues) -> None:
    if not login.password:
        raise ValidationFailedError.for_field("password", "Enter a password.")
    db.session.add(
        User(
            username=login.username,
            display_name=resource.name,
            password_hash=hash_password(login.password),
            role=login.role,
            resource=resource,
            active=resource.active,
        )
    )


def _update_user(user: User, values: PersonValues) -> None:
    user.display_name = values.name
    if values.login:
        user.username = values.login.username
        user.role = values.login.role
        if values.login.password:
            set_password(user, values.login.password)
