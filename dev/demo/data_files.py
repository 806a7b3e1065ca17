"""Reads the TOML files that hold the demo's content, and the test logins."""

import json
import tomllib
from pathlib import Path
from typing import Any, TypeAlias

from walkdown.domain.templates import list_questions

Definition: TypeAlias = dict[str, Any]

DEMO_DIRECTORY = Path(__file__).parent
LOGINS_PATH = DEMO_DIRECTORY.parent / "logins.json"


def read_data_file(file_name: str) -> Definition:
    return tomllib.loads((DEMO_DIRECTORY / f"{file_name}.toml").read_text(encoding="utf-8"))


def read_template_content(template_name: str) -> Definition:
    """Read a file in templates/. Its questions are required and yes/no by default."""
    content = read_data_file(f"templates/{template_name}")
    for question in list_questions(content["sections"]):
        question.setdefault("type", "yesNo")
        question.setdefault("required", True)
    return content


def read_passwords_by_username(host_name: str) -> dict[str, str]:
    return {
        login["username"]: login["password"]
        for login in json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
        if login["hostName"].partition(":")[0] == host_name
    }
