from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkdown.domain.enums import Role
from walkdown.models.base import build_foreign_key, build_index, build_reference, get_current_time
from walkdown.models.organisation import Resource
from walkdown.models.tenant import Tenant
from walkdown.models.tenant_scope import TenantModel


class User(TenantModel):
    __tablename__ = "users"
    __table_args__ = (
        build_foreign_key("resource_id", "resources"),
        UniqueConstraint("tenant_id", "resource_id"),
        Index("uq_users_username", "tenant_id", text("lower(username)"), unique=True),
    )

    username: Mapped[str]
    display_name: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.FIELD_WORKER)
    resource_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    tenant: Mapped[Tenant] = relationship(viewonly=True)
    resource: Mapped[Resource | None] = build_reference("User.resource_id", "Resource")


class Login(TenantModel):
    """One sign-in. A phone's tokens or a console session are valid only while this row exists."""

    __tablename__ = "logins"
    __table_args__ = (build_foreign_key("user_id", "users"), build_index("user_id"))

    user_id: Mapped[UUID]
    # Identifies the phone across re-authentication, so that it never conflicts with itself.
    installation_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]

    user: Mapped[User] = build_reference("Login.user_id", "User")
