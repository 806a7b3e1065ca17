"""The production entry points, running on the database that the factories write to.

Processes are shared by the session. A test's fixtures restart those that an earlier test killed.
"""

import os

import pytest

from dev.smtp_sink import SmtpSink
from tests.production.phone import Phone
from tests.production.processes import CeleryWorker, RedisServer, WebServer


@pytest.fixture(scope="session")
def session_redis_server(tmp_path_factory):
    with RedisServer(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="session")
def session_smtp_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture(scope="session")
def environment(settings, session_redis_server, session_smtp_sink):
    return {
        **os.environ,
        "SECRET_KEY": settings.secret_key,
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": session_redis_server.url,
        "MEDIA_ROOT": str(settings.media_root),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(session_smtp_sink.port),
        "MAIL_SECURITY": "none",
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "NOTICE_RETRY_SECONDS": "1",
        "TRUSTED_PROXY_COUNT": "1",
    }


@pytest.fixture(scope="session")
def session_web_server(tmp_path_factory, environment):
    with WebServer(tmp_path_factory.mktemp("gunicorn"), environment) as server:
        yield server


@pytest.fixture
def redis_server(session_redis_server):
    session_redis_server.start()
    return session_redis_server


@pytest.fixture
def smtp_sink(session_smtp_sink):
    session_smtp_sink.stop()
    session_smtp_sink.messages.clear()
    session_smtp_sink.start()
    return session_smtp_sink


@pytest.fixture
def web_server(app, redis_server, session_web_server):
    session_web_server.start()
    return session_web_server


@pytest.fixture
def celery_worker(app, redis_server, smtp_sink, environment, tmp_path):
    """Not shared, because its scheduler would deliver the notices of other tests."""
    with CeleryWorker(tmp_path, environment) as worker:
        worker.start()
        yield worker


@pytest.fixture
def phone(web_server, user):
    return Phone(web_server.url, user)
