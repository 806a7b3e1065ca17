"""Numbered pages of a query's rows."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, Generic, TypeVar

from sqlalchemy import Select, func, select

from walkdown.extensions import db

PAGE_SIZE = 50

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    """`number`, `first_index` and `last_index` count from 1."""

    items: Sequence[ItemT]
    number: int
    page_count: int
    total_count: int
    first_index: int

    @property
    def last_index(self) -> int:
        return self.first_index + len(self.items) - 1


def paginate(
    statement: Select[*tuple[Any, ...]], page_number: int, total_count: int | None = None
) -> Page[Any]:
    """Return a page of rows. A `page_number` out of range gives the nearest page.

    A caller that has already counted the rows passes `total_count`, which saves a query.
    """
    if total_count is None:
        count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
        total_count = db.session.execute(count_statement).scalar_one()
    page_count = max(math.ceil(total_count / PAGE_SIZE), 1)
    page_number = min(max(page_number, 1), page_count)
    offset = (page_number - 1) * PAGE_SIZE
    rows = db.session.execute(statement.limit(PAGE_SIZE).offset(offset)).all()
    return Page(rows, page_number, page_count, total_count, first_index=offset + 1)


def paginate_scalars(
    statement: Select[ItemT], page_number: int, total_count: int | None = None
) -> Page[ItemT]:
    page = paginate(statement, page_number, total_count)
    return replace(page, items=[row[0] for row in page.items])
