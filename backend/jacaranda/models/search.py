"""The text that support's search matches in each table, and its trigram indexes."""

from functools import reduce
from typing import Any

from sqlalchemy import ColumnElement, Index, Text, func, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from jacaranda.models.invoices import Invoice
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.users import User


def _index_search_text(*columns: InstrumentedAttribute[Any]) -> ColumnElement[str]:
    """Index the normalized concatenation of the non-null `columns`, and return that expression."""
    # A bound parameter would keep a query's expression from matching the index.
    separator = literal_column("' '::text", Text)
    parts: list[ColumnElement[str]] = [column.expression for column in columns]
    joined = reduce(lambda left, right: (left + separator).self_group() + right, parts)
    search_text = func.normalize_search_text(joined, type_=Text)
    table = columns[0].class_.__table__
    table.append_constraint(
        Index(
            f"ix_{table.name}_search_text",
            search_text.label("search_text"),
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        )
    )
    return search_text


USER_SEARCH_TEXT = _index_search_text(User.name, User.email)
PROPERTY_SEARCH_TEXT = _index_search_text(Property.name, Property.address)
REQUEST_SEARCH_TEXT = _index_search_text(ServiceRequest.description)
INVOICE_SEARCH_TEXT = _index_search_text(Invoice.number, Invoice.property_name)
