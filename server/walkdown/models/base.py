"""The declarative base, and builders for keys that include the tenant."""

import enum
from datetime import UTC, datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Double, Enum, ForeignKeyConstraint, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Relationship, relationship

from walkdown.extensions import db


class Base(DeclarativeBase):
    metadata = db.metadata
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def get_current_time() -> datetime:
    return datetime.now(UTC)


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Make `column_name` refer to a row of `table_name` in the same tenant."""
    return ForeignKeyConstraint(
        ["tenant_id", column_name], [f"{table_name}.tenant_id", f"{table_name}.id"]
    )


def build_reference(column_path: str, target_name: str) -> Relationship[Any]:
    """Build the many-to-one relationship for `column_path`, such as "Account.group_id".

    Only the id column is marked foreign, so that a row's relationships can share `tenant_id`.
    """
    model_name = column_path.partition(".")[0]
    return relationship(
        target_name,
        primaryjoin=(
            f"and_({model_name}.tenant_id == {target_name}.tenant_id,"
            f" foreign({column_path}) == {target_name}.id)"
        ),
    )


def build_index(*column_names: str) -> Index:
    return Index(None, "tenant_id", *column_names)


def build_cursor_index() -> Index:
    return build_index("change_number", "id")
