from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from jacaranda.models.price_items import Category
from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.catalogue import CatalogueResponse
from jacaranda.schemas.home_care import CareStatus
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.visits import VisitSummary


class HomeProperty(PropertySummary):
    cover_photo_key: UUID | None
    are_keys_held: bool
    last_visit_on: date | None
    care: CareStatus


class OwnerActionKind(StrEnum):
    ACCEPT_QUOTE = "accept_quote"
    APPROVE_WORK = "approve_work"


class OwnerAction(ApiModel):
    kind: OwnerActionKind
    request_id: UUID | None
    visit_id: UUID | None = None
    category: Category
    description: str | None
    property_name: str
    total_cents: int | None = None
    due_at: datetime


class HomeResponse(ApiModel):
    properties: list[HomeProperty]
    actions: list[OwnerAction]
    upcoming_visits: list[VisitSummary]
    catalogue: CatalogueResponse
    home_check_cents: int | None
