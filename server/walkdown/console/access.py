"""Who may open a console page: the host selects the tenant, and the session selects the user."""

from dataclasses import dataclass
from uuid import UUID

from flask import abort, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, UserMixin, current_user
from flask_wtf import CSRFProtect

from walkdown.domain.enums import Role
from walkdown.domain.limits import MAX_JSON_BYTES
from walkdown.errors import ServiceError
from walkdown.models import Tenant, User
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.services.logins import resume_login
from walkdown.services.tenants import get_tenant_by_host_name, require_subscription

CONSOLE_ROLES = (Role.SUPERVISOR, Role.ADMIN)
PUBLIC_ENDPOINTS = ("console.auth.get_session", "console.auth.sign_in", "console.show_not_found")
MAX_UPLOAD_BYTES = 64 * 1024 * 1024

csrf = CSRFProtect()
login_manager = LoginManager()


@dataclass
class ConsoleSession(UserMixin):  # type: ignore[misc]
    """Flask-Login's user object. `id` names a Login row, so revoking logins ends the session."""

    id: UUID
    user: User

    @property
    def tenant_id(self) -> UUID:
        return self.user.tenant_id


def load_session(login_id: str) -> ConsoleSession | None:
    try:
        login = resume_login(get_tenant_by_host_name(request.host).id, UUID(login_id))
    except ServiceError:
        return None
    return ConsoleSession(login.id, login.user) if login.user.role in CONSOLE_ROLES else None


login_manager.user_loader(load_session)


def authorize_request() -> ResponseReturnValue | None:
    if request.endpoint == "console.static":
        return None
    g.tenant = get_tenant_by_host_name(request.host)
    set_current_tenant_id(g.tenant.id)
    require_subscription(g.tenant)

    if current_user.is_authenticated:
        g.user = current_user.user
    elif request.endpoint not in PUBLIC_ENDPOINTS:
        next_url = request.full_path.removesuffix("?") if request.method == "GET" else None
        return redirect(url_for("console.auth.sign_in", next=next_url))

    # The CSRF check reads the body, so its size limit is set first.
    is_upload = "user" in g and request.mimetype == "multipart/form-data"
    request.max_content_length = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
    csrf.protect()
    return None


def require_admin() -> None:
    if get_user().role != Role.ADMIN:
        abort(403)


def get_tenant() -> Tenant:
    tenant: Tenant = g.tenant
    return tenant


def get_user() -> User:
    user: User = g.user
    return user


def build_template_context() -> dict[str, object]:
    return {"tenant": g.get("tenant"), "user": g.get("user")}
