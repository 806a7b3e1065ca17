"""Everything that one fake server holds."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from flask import current_app

from dev.fake_server.site import FakeLogin, FakeSite
from dev.fake_server.switches import Switches
from walkdown import errors
from walkdown.domain.text import normalize_host_name


@dataclass
class ServerState:
    sites_by_host_name: dict[str, FakeSite]
    switches: Switches
    logins: list[FakeLogin] = field(default_factory=list)

    def sign_in(
        self, host_name: str, username: str, password: str, installation_id: UUID | None
    ) -> FakeLogin:
        site = self.sites_by_host_name.get(normalize_host_name(host_name))
        if site is None:
            raise errors.SiteNotFoundError
        if not site.has_subscription:
            raise errors.SubscriptionEndedError
        user = site.users_by_username.get(username.lower())
        if user is None or user.password != password:
            raise errors.InvalidCredentialsError
        login = FakeLogin(site, user, installation_id or uuid4())
        self.logins.append(login)
        return login

    def get_login(
        self, access_token: str | None = None, refresh_token: str | None = None
    ) -> FakeLogin:
        if not self.switches.unauthorized:
            for login in self.logins:
                if login.access_token == access_token or login.refresh_token == refresh_token:
                    return login
        raise errors.InvalidTokenError

    def sign_out(self, refresh_token: str) -> None:
        self.logins = [login for login in self.logins if login.refresh_token != refresh_token]


def get_state() -> ServerState:
    return current_app.extensions["fake_server"]
