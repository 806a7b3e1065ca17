"""Creates, migrates and drops the PostgreSQL databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import flask_migrate
import psycopg
from dotenv import load_dotenv
from flask import Flask
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///walkdown_dev"
REPOSITORY_ROOT = Path(__file__).resolve().parent.parent

load_dotenv(REPOSITORY_ROOT / ".env")


class PrerequisiteError(Exception):
    """A service that development needs is unavailable. The message names the fix."""


def get_database_url() -> str:
    """Return DATABASE_URL from the environment or `.env`, or the development default."""
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_absent(database_url: str) -> None:
    database_name = make_url(database_url).database
    with _connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            role_name = connection.info.user
            raise PrerequisiteError(
                f"The PostgreSQL role {role_name} cannot create the database {database_name}. "
                f"As a superuser, run: ALTER ROLE {role_name} CREATEDB"
            ) from None


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(make_url(database_url).database)))


def migrate_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()


@contextmanager
def create_temporary_database(name_prefix: str = "walkdown_test") -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database on DATABASE_URL's server, then drop it."""
    database_url = _replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def _replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = _replace_database_name(database_url, "postgres")
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise PrerequisiteError(
            f"Cannot connect to PostgreSQL ({reason}). Start it, or set DATABASE_URL in .env."
        ) from None
