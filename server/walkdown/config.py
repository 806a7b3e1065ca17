"""The server's settings, and their validation from environment variables."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import make_url

from walkdown.connection_pool import FairQueuePool

MIN_SECRET_LENGTH = 32
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_SECONDS = 1
REDIS_CLIENT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


class SettingsError(Exception):
    """One or more environment variables are missing or invalid."""


@dataclass(frozen=True, kw_only=True, repr=False)
class Settings:
    secret_key: str
    jwt_secret_key: str
    database_url: str
    # None keeps tasks, Socket.IO events and rate limits inside one process.
    redis_url: str | None
    media_root: Path
    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: str | None = None
    site_url_template: str = "https://{host_name}"
    notice_retry_seconds: int = 30
    trusted_proxy_count: int = 0
    database_pool_size: int = 10
    log_level: str = "INFO"

    # The remaining fields have no environment variable; an entry point sets them.
    password_hash_method: str = "scrypt"
    socketio_async_mode: Literal["gevent", "threading"] = "threading"
    # None accepts only the origin of the request's own host.
    is_socketio_origin_allowed: Callable[[str | None], bool] | None = None


def _create_secret_field() -> fields.String:
    error = "must have at least {min} characters"
    return fields.String(required=True, validate=validate.Length(MIN_SECRET_LENGTH, error=error))


def _create_pattern_field(pattern: str, error: str, *, required: bool = True) -> fields.String:
    return fields.String(required=required, validate=validate.Regexp(pattern, error=error))


def _create_choice_field(*choices: str) -> fields.String:
    return fields.String(validate=validate.OneOf(choices, error="must be one of {choices}"))


def _create_integer_field(min_value: int, max_value: int) -> fields.Integer:
    error = f"must be an integer from {min_value} to {max_value}"
    return fields.Integer(
        validate=validate.Range(min_value, max_value, error=error),
        error_messages={"invalid": error},
    )


class EnvironmentSchema(Schema):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key = _create_secret_field()
    jwt_secret_key = _create_secret_field()
    database_url = _create_pattern_field(r"postgres(ql)?://", "must start with postgresql://")
    redis_url = _create_pattern_field(r"rediss?://", "must start with redis:// or rediss://")
    media_root = _create_pattern_field(r"/", "must be an absolute path")
    mail_server = fields.String(required=True)
    mail_default_sender = fields.Email(
        required=True, error_messages={"invalid": "must be an email address"}
    )
    mail_port = _create_integer_field(1, 65535)
    mail_security = _create_choice_field("starttls", "tls", "none")
    mail_username = fields.String()
    mail_password = fields.String()
    site_url_template = _create_pattern_field(
        r"https://\{host_name\}(:\d+)?$",
        "must be https://{{host_name}} with an optional port",
        required=False,
    )
    notice_retry_seconds = _create_integer_field(1, 900)
    trusted_proxy_count = _create_integer_field(0, 10)
    database_pool_size = _create_integer_field(1, 1000)
    log_level = _create_choice_field("DEBUG", "INFO", "WARNING", "ERROR")

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_name.upper()
        field_obj.error_messages["required"] = "is not set"


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Return the settings in `environment`, or raise SettingsError naming every bad variable."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        values = EnvironmentSchema().load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        problems = [f"  {name} {messages[0]}" for name, messages in error.messages_dict.items()]
        raise SettingsError("\n".join(["Walkdown cannot start:", *problems])) from None
    return Settings(**{**values, "media_root": Path(values["media_root"])})


def build_flask_config(settings: Settings) -> dict[str, Any]:
    """Return the configuration keys that Flask, its extensions and the services read."""
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    return {
        "SECRET_KEY": settings.secret_key,
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        "SESSION_COOKIE_SECURE": settings.site_url_template.startswith("https://"),
        "PASSWORD_HASH_METHOD": settings.password_hash_method,
        "SITE_URL_TEMPLATE": settings.site_url_template,
        "NOTICE_RETRY_SECONDS": settings.notice_retry_seconds,
        "MEDIA_ROOT": settings.media_root,
        "REDIS_URL": settings.redis_url,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "poolclass": FairQueuePool,
            "pool_size": settings.database_pool_size,
            "max_overflow": settings.database_pool_size,
            "pool_pre_ping": True,
            # A logged database error would otherwise include password hashes and users' text.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
        },
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_security == "starttls",
        "MAIL_USE_SSL": settings.mail_security == "tls",
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_CLIENT_OPTIONS,
        "COMPRESS_ALGORITHM": ["br", "gzip"],
        "COMPRESS_BR_LEVEL": 2,
        "COMPRESS_LEVEL": 3,
    }
