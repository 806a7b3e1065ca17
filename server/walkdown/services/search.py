from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true


def build_search_condition(
    search_text: str, *columns: SQLColumnExpression[str] | SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match rows where each word of `search_text` is in one of `columns`, ignoring case."""
    word_conditions = (
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search_text.split()
    )
    return and_(true(), *word_conditions)
