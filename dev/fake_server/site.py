"""One site's data, held in dictionaries."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime
from secrets import token_hex
from typing import Any
from uuid import UUID, uuid4

from walkdown.domain.cursors import MAX_UUID, format_cursor, parse_cursor
from walkdown.domain.photos import ProcessedPhoto
from walkdown.domain.templates import Section
from walkdown.schemas.downloads import SectionSchema
from walkdown.schemas.template_content import TemplateContentSchema

# The values of a response schema, with snake_case keys.
Record = dict[str, Any]


@dataclass(frozen=True)
class FakeUser:
    username: str
    password: str
    display_name: str
    resource_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


@dataclass(frozen=True)
class FakeRevision:
    version: int
    installation_id: UUID
    changes: dict[str, dict[str, Any]]
    has_conflict: bool


class FakeSite:
    def __init__(self, host_name: str, tenant: Record, has_subscription: bool = True) -> None:
        # New on every start, so it also serves as the cursor epoch.
        self.id = uuid4()
        self.host_name = host_name
        self.tenant = tenant
        self.has_subscription = has_subscription
        self.change_number = 0
        self.users_by_username: dict[str, FakeUser] = {}
        self.records_by_entity: dict[str, dict[UUID, Record]] = defaultdict(dict)
        self.sections_by_template_id: dict[UUID, list[Section]] = {}
        self.scores_by_inspection_id: dict[UUID, float | None] = {}
        self.files_by_photo_id: dict[UUID, ProcessedPhoto] = {}
        self.photos_by_owner_id: dict[UUID, list[Record]] = defaultdict(list)
        self.comments_by_work_order_id: dict[UUID, list[Record]] = defaultdict(list)
        # The inner key is the mutation id.
        self.revisions_by_work_order_id: dict[UUID, dict[UUID, FakeRevision]] = defaultdict(dict)

    def find_record(self, entity_name: str, record_id: UUID | None) -> Record | None:
        return self.records_by_entity[entity_name].get(record_id)

    def save_record(self, entity_name: str, record: Record) -> Record:
        self.change_number += 1
        record.setdefault("id", uuid4())
        record["change_number"] = self.change_number
        record["updated_at"] = datetime.now(UTC)
        self.records_by_entity[entity_name][record["id"]] = record
        return record

    def add_template(self, content: Record) -> Record:
        content = TemplateContentSchema().load(content)
        sections = SectionSchema(many=True).load(content["sections"])
        template = self.save_record(
            "templates", {**content, "sections": sections, "version": 1, "active": True}
        )
        self.sections_by_template_id[template["id"]] = content["sections"]
        return template

    def get_page(self, user: FakeUser, entity_name: str, since: str | None) -> Record:
        """Return every change after `since` as one page."""
        cursor = parse_cursor(since, self.id, self.change_number)
        items = [
            {**record, "is_current_user": record_id == user.resource_id}
            for record_id, record in self.records_by_entity[entity_name].items()
            if (record["change_number"], record_id) > cursor.position
        ]
        return {
            "items": items,
            "next_cursor": format_cursor(replace(cursor, position=(self.change_number, MAX_UUID))),
            "has_more": False,
            "server_time": datetime.now(UTC),
            **({} if since else {"total_count": len(items)}),
        }


@dataclass(frozen=True)
class FakeLogin:
    site: FakeSite
    user: FakeUser
    installation_id: UUID
    access_token: str = field(default_factory=token_hex)
    refresh_token: str = field(default_factory=token_hex)
