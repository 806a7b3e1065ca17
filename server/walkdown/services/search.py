"""The condition behind every search field of the console."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, select, true

from walkdown.extensions import db


def build_search_condition(
    search_text: str, *columns: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Match rows where each word of `search_text` is in `columns`, ignoring case and accents."""
    if not search_text:
        return true()
    # Inside the condition, PostgreSQL would normalise `search_text` again for each row.
    words = db.session.execute(select(_normalize_text(search_text))).scalar_one().split()
    row_text = _normalize_text(func.concat_ws(" ", *columns))
    return and_(true(), *(row_text.contains(word, autoescape=True) for word in words))


def _normalize_text(text: ColumnElement[str] | str) -> ColumnElement[str]:
    return func.lower(func.unaccent(text), type_=Text)
