from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from jacaranda.models.plans import PlanFrequency, PlanStatus, PlanType
from jacaranda.schemas.base import ApiModel, CalendarDate
from jacaranda.schemas.quotes import LineResponse


class PlanAction(StrEnum):
    PAUSE = "pause"
    RESUME = "resume"
    CANCEL = "cancel"


class PlanInput(ApiModel):
    property_id: UUID
    type: PlanType
    frequency: PlanFrequency
    start_date: CalendarDate
    # The price that the owner confirmed. The sign-up is refused if the price list now differs.
    expected_price_cents: int | None = None


class PlanPauseInput(ApiModel):
    keep_booked_visits: bool = True


class PlanOffer(ApiModel):
    type: PlanType
    lines: list[LineResponse]
    price_cents: int


class PlanPreview(ApiModel):
    # Omits the types that have no active price item.
    offers: list[PlanOffer]
    visit_times: list[datetime]


class PlanVisit(ApiModel):
    # Null for an occurrence that is not booked yet.
    visit_id: UUID | None
    scheduled_at: datetime
    is_overdue: bool = False


class PlanResponse(ApiModel):
    id: UUID
    property_id: UUID
    property_name: str
    type: PlanType
    frequency: PlanFrequency
    start_date: date
    status: PlanStatus
    lines: list[LineResponse]
    price_cents: int
    crew_name: str | None
    next_visit_at: datetime | None
    upcoming_visits: list[PlanVisit]
    # True while support's pause holds, which is until the invoices that caused it are paid.
    is_suspended: bool
    allowed_actions: list[PlanAction]
