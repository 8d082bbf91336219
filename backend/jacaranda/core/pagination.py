"""Keyset paging. A cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from jacaranda.core.errors import InvalidInputError

SortColumn = ColumnElement[Any] | QueryableAttribute[Any]

# An edited cursor could hold values that PostgreSQL refuses.
_STORABLE_TYPES: dict[type, object] = {
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    int: Annotated[int, Field(gt=-(2**31), lt=2**31)],
    datetime: Annotated[
        AwareDatetime,
        Field(gt=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    ],
}


@dataclass(frozen=True)
class PageQuery:
    limit: int
    cursor: str | None = None


@cache
def _get_type_adapter(annotation: Any) -> TypeAdapter[Any]:
    return TypeAdapter(annotation)


def _decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> ColumnElement[Any]:
    python_types = [column.type.python_type for column in sort_columns]
    value_types = tuple(_STORABLE_TYPES.get(each, each) for each in python_types)
    adapter = _get_type_adapter(GenericAlias(tuple, value_types))
    try:
        values = adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        detail = f"cursor={cursor!r} was not issued by this list"
        raise InvalidInputError("invalid_cursor", detail, "cursor") from error
    pairs = zip(values, sort_columns, strict=True)
    return tuple_(*(literal(value, column.type) for value, column in pairs))


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageQuery,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_columns` must be non-null, unique together and covered by an index. Their values are
    appended to each row.
    """
    if page.cursor:
        sort_key, last_sort_key = tuple_(*sort_columns), _decode_cursor(page.cursor, sort_columns)
        statement = statement.where(
            sort_key < last_sort_key if descending else sort_key > last_sort_key
        )
    result = await session.execute(
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    last_values = rows[page.limit - 1][-len(sort_columns) :]
    return rows[: page.limit], urlsafe_b64encode(to_json(last_values)).decode()
