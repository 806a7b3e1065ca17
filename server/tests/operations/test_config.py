import pytest

from walkdown.config import SettingsError, build_flask_config, load_settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "s" * 32,
    "JWT_SECRET_KEY": "j" * 32,
    "DATABASE_URL": "postgresql://walkdown@db.example.com/walkdown",
    "REDIS_URL": "redis://redis.example.com",
    "MEDIA_ROOT": "/var/lib/walkdown/media",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_DEFAULT_SENDER": "notices@example.com",
}


def get_settings_error(environment):
    with pytest.raises(SettingsError) as error:
        load_settings(environment)
    return str(error.value)


def test_error_names_every_missing_variable():
    _, *problems = get_settings_error({}).splitlines()

    assert problems == [f"  {name} is not set" for name in REQUIRED_VARIABLES]


@pytest.mark.parametrize(
    ("name", "value", "expected_problem"),
    [
        ("SECRET_KEY", "", "is not set"),
        ("JWT_SECRET_KEY", "short", "must have at least 32 characters"),
        ("DATABASE_URL", "sqlite:///walkdown.db", "must start with postgresql://"),
        ("REDIS_URL", "redis.example.com", "must start with redis:// or rediss://"),
        ("MEDIA_ROOT", "media", "must be an absolute path"),
        ("MAIL_DEFAULT_SENDER", "notices", "must be an email address"),
        ("MAIL_PORT", "smtp", "must be an integer from 1 to 65535"),
        ("MAIL_SECURITY", "ssl", "must be one of starttls, tls, none"),
        ("SITE_URL_TEMPLATE", "http://{host_name}", "must be https://{host_name}"),
    ],
)
def test_error_says_what_is_wrong_with_a_value(name, value, expected_problem):
    assert f"{name} {expected_problem}" in get_settings_error({**REQUIRED_VARIABLES, name: value})


def test_settings_repr_has_no_secret():
    settings = load_settings(REQUIRED_VARIABLES)

    assert settings.secret_key not in repr(settings)


@pytest.mark.parametrize("key", ["MAIL_USE_TLS", "SESSION_COOKIE_SECURE"])
def test_encryption_is_the_default(key):
    assert build_flask_config(load_settings(REQUIRED_VARIABLES))[key] is True


def test_environment_cannot_weaken_password_hashing():
    settings = load_settings({**REQUIRED_VARIABLES, "PASSWORD_HASH_METHOD": "pbkdf2:sha256:1"})

    assert settings.password_hash_method == "scrypt"
