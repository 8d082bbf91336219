from datetime import datetime
from uuid import UUID

from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.invoices import InvoiceSummary
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.requests import RequestSummary


class OwnerMatch(ApiModel):
    id: UUID
    name: str
    email: str
    phone: str | None
    created_at: datetime


class PropertyMatch(PropertySummary):
    owner_id: UUID
    owner_name: str


class InvoiceMatch(InvoiceSummary):
    property_name: str


class SearchResponse(ApiModel):
    """The newest matches of each type."""

    owners: list[OwnerMatch]
    properties: list[PropertyMatch]
    requests: list[RequestSummary]
    invoices: list[InvoiceMatch]
    # True when any type has more matches than are listed.
    is_truncated: bool
