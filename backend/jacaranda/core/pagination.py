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
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from jacaranda.core.database import CompiledStatement, Database
from jacaranda.core.errors import InvalidInputError

AnySelect = Select[*tuple[Any, ...]]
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


def _decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> dict[str, object]:
    """Return the values of the placeholders that `_select_page` adds."""
    python_types = [column.type.python_type for column in sort_columns]
    value_types = tuple(_STORABLE_TYPES.get(each, each) for each in python_types)
    adapter = _get_type_adapter(GenericAlias(tuple, value_types))
    try:
        values = adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        detail = f"cursor={cursor!r} was not issued by this list"
        raise InvalidInputError("invalid_cursor", detail, "cursor") from error
    return {f"cursor_{index}": value for index, value in enumerate(values)}


def _encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_values)).decode()


def _build_page_parameters(
    page: PageQuery, sort_columns: Sequence[SortColumn]
) -> dict[str, object]:
    cursor_parameters = _decode_cursor(page.cursor, sort_columns) if page.cursor else {}
    return {"page_row_count": page.limit + 1, **cursor_parameters}


def _select_page(
    statement: AnySelect, sort_columns: Sequence[SortColumn], *, descending: bool, has_cursor: bool
) -> AnySelect:
    if has_cursor:
        placeholders = [
            bindparam(f"cursor_{index}", type_=column.type)
            for index, column in enumerate(sort_columns)
        ]
        sort_key, last_sort_key = tuple_(*sort_columns), tuple_(*placeholders)
        statement = statement.where(
            sort_key < last_sort_key if descending else sort_key > last_sort_key
        )
    return statement.order_by(
        *(column.desc() if descending else column.asc() for column in sort_columns)
    ).limit(bindparam("page_row_count", type_=Integer))


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    page: PageQuery,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_columns` must be non-null, unique together and covered by an index. Their values are
    appended to each row.
    """
    statement = statement.add_columns(*(column.label(None) for column in sort_columns))
    result = await session.execute(
        _select_page(statement, sort_columns, descending=descending, has_cursor=bool(page.cursor)),
        _build_page_parameters(page, sort_columns),
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], _encode_cursor(rows[page.limit - 1][-len(sort_columns) :])


class CompiledList:
    """`fetch_page` for `Database.fetch_rows`. `statement` selects its sort columns by name."""

    def __init__(
        self, statement: AnySelect, sort_columns: Sequence[SortColumn], *, descending: bool = True
    ) -> None:
        self._sort_columns = sort_columns
        self._first_page, self._next_page = (
            CompiledStatement(
                _select_page(statement, sort_columns, descending=descending, has_cursor=has_cursor)
            )
            for has_cursor in (False, True)
        )

    async def fetch_page(
        self, database: Database, page: PageQuery, **parameters: object
    ) -> dict[str, Any]:
        """Return the fields of a `Page`, with each item as a dictionary."""
        statement = self._next_page if page.cursor else self._first_page
        parameters |= _build_page_parameters(page, self._sort_columns)
        rows, next_cursor = await database.fetch_rows(statement, **parameters), None
        if len(rows) > page.limit:
            rows.pop()
            next_cursor = _encode_cursor([rows[-1][str(each.key)] for each in self._sort_columns])
        return {"items": rows, "next_cursor": next_cursor}
