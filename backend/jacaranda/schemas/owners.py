from datetime import datetime
from uuid import UUID

from jacaranda.core.localization import Locale
from jacaranda.models.key_holdings import KeyHoldingStatus
from jacaranda.models.plans import PlanFrequency, PlanStatus, PlanType
from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.search import InvoiceMatch, OwnerMatch


class OwnerPlan(ApiModel):
    id: UUID
    property_name: str
    type: PlanType
    frequency: PlanFrequency
    price_cents: int
    status: PlanStatus
    next_visit_at: datetime | None


class OwnerKeyHolding(ApiModel):
    id: UUID
    property_name: str
    keys: int
    tag: str | None
    status: KeyHoldingStatus


class OwnerOverview(OwnerMatch):
    locale: Locale
    properties: list[PropertySummary]
    # Without cancelled plans and returned keys.
    plans: list[OwnerPlan]
    key_holdings: list[OwnerKeyHolding]
    # The unpaid ones first, then the newest.
    invoices: list[InvoiceMatch]
    unpaid_cents: int
