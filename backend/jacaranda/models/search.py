"""The columns that support's search matches in each table, and their trigram indexes."""

from sqlalchemy import ColumnElement, Index, Text, func
from sqlalchemy.orm import InstrumentedAttribute

from jacaranda.models.invoices import Invoice
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.users import User

SearchColumns = list[ColumnElement[str]]


def _index_search_columns(*columns: InstrumentedAttribute[str]) -> SearchColumns:
    """Index the normalized value of each column, and return those expressions."""
    expressions = {
        column.key: func.normalize_search_text(column.expression, type_=Text) for column in columns
    }
    Index(
        f"ix_{columns[0].class_.__tablename__}_search",
        *(expression.label(name) for name, expression in expressions.items()),
        postgresql_using="gin",
        postgresql_ops=dict.fromkeys(expressions, "gin_trgm_ops"),
    )
    return list(expressions.values())


USER_SEARCH_COLUMNS = _index_search_columns(User.name, User.email)
PROPERTY_SEARCH_COLUMNS = _index_search_columns(Property.name, Property.address)
REQUEST_SEARCH_COLUMNS = _index_search_columns(ServiceRequest.description)
INVOICE_SEARCH_COLUMNS = _index_search_columns(Invoice.number, Invoice.property_name)
