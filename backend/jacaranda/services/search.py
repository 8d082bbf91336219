"""Support's search. A record matches when it contains every word, ignoring case and accents."""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, Text, and_, func, or_, select

from jacaranda.models.invoices import Invoice
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.search import (
    INVOICE_SEARCH_COLUMNS,
    PROPERTY_SEARCH_COLUMNS,
    REQUEST_SEARCH_COLUMNS,
    USER_SEARCH_COLUMNS,
    SearchColumns,
)
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.requests import RequestSummary
from jacaranda.schemas.search import InvoiceMatch, OwnerMatch, PropertyMatch, SearchResponse
from jacaranda.services.context import Context

MAX_MATCH_COUNT = 10

MatchT = TypeVar("MatchT", bound=ApiModel)


def _build_pattern(word: str) -> ColumnElement[str]:
    # Escaping follows normalization, which turns full-width characters into wildcards.
    normalized = func.normalize_search_text(word)
    escaped = func.regexp_replace(normalized, r"[\\%_]", r"\\\&", "g", type_=Text)
    return "%" + escaped + "%"


def _match_words(columns: SearchColumns, words: Sequence[str]) -> ColumnElement[bool]:
    patterns = [_build_pattern(word) for word in words]
    return and_(*(or_(*(column.like(pattern) for column in columns)) for pattern in patterns))


async def _find_matches(
    context: Context, schema: type[MatchT], statement: Select[*tuple[Any, ...]]
) -> list[MatchT]:
    """Return the newest matches, with one more than is listed if there are more."""
    newest_first = statement.order_by(statement.selected_columns.id.desc())
    result = await context.session.execute(newest_first.limit(MAX_MATCH_COUNT + 1))
    return [schema.model_validate(row) for row in result]


async def search_records(context: Context, query: str) -> SearchResponse:
    words = query.split()
    owners = select(User.id, User.name, User.email, User.phone, User.created_at).where(
        User.role == Role.OWNER, _match_words(USER_SEARCH_COLUMNS, words)
    )
    properties = (
        select(Property.__table__, User.name.label("owner_name"))
        .join(User, User.id == Property.owner_id)
        .where(_match_words(PROPERTY_SEARCH_COLUMNS, words))
    )
    requests = (
        select(ServiceRequest.__table__, Property.name.label("property_name"))
        .join(Property, Property.id == ServiceRequest.property_id)
        .where(_match_words(REQUEST_SEARCH_COLUMNS, words))
    )
    invoices = select(Invoice.__table__).where(_match_words(INVOICE_SEARCH_COLUMNS, words))
    matches: dict[str, Sequence[ApiModel]] = {
        "owners": await _find_matches(context, OwnerMatch, owners),
        "properties": await _find_matches(context, PropertyMatch, properties),
        "requests": await _find_matches(context, RequestSummary, requests),
        "invoices": await _find_matches(context, InvoiceMatch, invoices),
    }
    return SearchResponse.model_validate(
        {name: items[:MAX_MATCH_COUNT] for name, items in matches.items()}
        | {"is_truncated": any(len(items) > MAX_MATCH_COUNT for items in matches.values())}
    )
