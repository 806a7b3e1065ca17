"""The development settings, which stand in for the environment variables of production."""

import os
import re

from dev.database import REPOSITORY_ROOT, get_database_url
from dev.smtp_sink import LOOPBACK_ADDRESS
from walkdown.config import Settings

DATA_DIRECTORY = REPOSITORY_ROOT / os.environ.get("DEV_DATA_DIRECTORY", ".dev-data")
DEFAULT_PORT = 8000


def get_host_name() -> str:
    """Return the demo site's host name: DEV_HOST, or localhost."""
    return os.environ.get("DEV_HOST", "").lower() or "localhost"


def get_port() -> int:
    return int(os.environ.get("DEV_PORT") or DEFAULT_PORT)


def build_local_origin_pattern() -> re.Pattern[str]:
    """Match this machine's origins on any port, such as the browser preview's."""
    host_names = rf"([\w-]+\.)*localhost|127\.0\.0\.1|{re.escape(get_host_name())}"
    return re.compile(rf"http://({host_names})(:\d+)?$")


def is_local_origin(origin: str | None) -> bool:
    return build_local_origin_pattern().match(origin or "") is not None


def build_development_settings(**overrides: object) -> Settings:
    """Return the development settings. `overrides` are fields of Settings."""
    defaults = {
        "secret_key": "session-key-for-local-development",
        "jwt_secret_key": "token-key-for-local-development-only",
        "database_url": get_database_url(),
        "redis_url": None,
        "media_root": DATA_DIRECTORY / "media",
        "mail_server": LOOPBACK_ADDRESS,
        "mail_security": "none",
        "mail_default_sender": "notices@walkdown.example",
        # The demo passwords are public, so slow hashing would protect nothing.
        "password_hash_method": "pbkdf2:sha256:1",
        "log_level": os.environ.get("LOG_LEVEL") or "WARNING",
        "site_url_template": f"http://{{host_name}}:{get_port()}",
        "is_socketio_origin_allowed": is_local_origin,
    }
    return Settings(**{**defaults, **overrides})
