"""`python -m dev.server`, started once on a database that does not exist yet."""

import json
import os
import sys

import psycopg
import pytest
import requests

from dev.database import REPOSITORY_ROOT, create_temporary_database, drop_database
from dev.demo.data_files import LOGINS_PATH
from dev.smtp_sink import find_free_port
from tests.production.processes import ServiceProcess
from walkdown.domain.enums import QuestionType
from walkdown.domain.templates import list_questions

LOGINS = json.loads(LOGINS_PATH.read_text())


@pytest.fixture(scope="module")
def development_server(tmp_path_factory):
    directory = tmp_path_factory.mktemp("development")
    port = find_free_port()
    with create_temporary_database() as database_url:
        drop_database(database_url)
        environment = {
            **os.environ,
            "PYTHONPATH": str(REPOSITORY_ROOT),
            "DATABASE_URL": database_url,
            "REDIS_URL": "",
            "DEV_HOST": "",
            "DEV_PORT": str(port),
            "DEV_DATA_DIRECTORY": str(directory),
        }
        command = [sys.executable, "-m", "dev.server"]
        with ServiceProcess(command, directory, "Site ready at", environment) as server:
            server.url = f"http://localhost:{port}"
            server.start()
            yield server


@pytest.fixture
def download_items(development_server):
    session = requests.post(f"{development_server.url}/auth/login", json=LOGINS[0]).json()
    headers = {"Authorization": f"Bearer {session['accessToken']}"}

    def download(entity_name):
        response = requests.get(f"{development_server.url}/sync/{entity_name}", headers=headers)
        return response.json()["items"]

    return download


def test_every_login_works_except_on_the_expired_site(development_server):
    for login in LOGINS:
        response = requests.post(f"{development_server.url}/auth/login", json=login)

        assert response.status_code == (403 if "expired" in login["hostName"] else 200), login


def test_demo_templates_use_every_question_type(download_items):
    question_types = {
        question["type"]
        for template in download_items("templates")
        for question in list_questions(template["sections"])
    }

    assert question_types == set(QuestionType)


def test_demo_work_orders_have_every_status(download_items):
    statuses = {work_order["status"] for work_order in download_items("workorders")}

    assert statuses == {"open", "inProgress", "completed"}


def test_server_logs_no_error(development_server):
    assert "Traceback" not in development_server.read_log()


def test_demo_notice_log_has_sent_and_failed_notices(development_server):
    with psycopg.connect(development_server.environment["DATABASE_URL"]) as connection:
        rows = connection.execute("SELECT DISTINCT status FROM completion_notices").fetchall()

    assert sorted(rows) == [("failed",), ("sent",)]


def test_demo_history_sends_no_notice(development_server):
    assert "Mail to" not in development_server.read_log()


@pytest.mark.parametrize(
    ("origin", "expected_is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_cors_allows_local_origins_only(development_server, origin, expected_is_allowed):
    response = requests.get(f"{development_server.url}/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == expected_is_allowed
