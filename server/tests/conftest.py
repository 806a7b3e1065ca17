"""The application, its database and its test client."""

import shutil
from contextvars import Context

import pytest
from flask import has_app_context
from flask.testing import FlaskClient

from dev.database import create_temporary_database, migrate_database
from walkdown.app import create_app
from walkdown.config import Settings
from walkdown.extensions import db, limiter, mail

pytest_plugins = ["tests.fixtures"]


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        response = Context().run(super().open, *args, **{**kwargs, "buffered": True})
        if has_app_context():
            db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Settings with a database and a media directory that only this pytest process uses."""
    with create_temporary_database() as database_url:
        yield Settings(
            secret_key="session-key-for-the-server-test-suite",
            jwt_secret_key="token-key-for-the-server-test-suite",
            database_url=database_url,
            redis_url=None,
            media_root=tmp_path_factory.mktemp("media"),
            mail_server="127.0.0.1",
            mail_security="none",
            mail_default_sender="notices@walkdown.example",
            password_hash_method="pbkdf2:sha256:1",
        )


@pytest.fixture(scope="session")
def session_app(settings):
    app = create_app(settings)
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.task_eager_propagates = True
    migrate_database(app)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(session_app):
    """The application with its context pushed. Every test starts with no data."""
    with session_app.app_context():
        yield session_app
    with session_app.app_context(), db.engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())
    for tenant_directory in session_app.config["MEDIA_ROOT"].iterdir():
        shutil.rmtree(tenant_directory)
    limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def outbox(app):
    """The `flask_mail.Message` objects sent during the test."""
    with mail.record_messages() as messages:
        yield messages
