from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.schemas.base import ApiModel, CalendarDate, Text
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.quotes import LineResponse


class HomeCheckInput(ApiModel):
    property_id: UUID
    # The total that the owner confirmed. The order is refused if the list price differs.
    confirmed_total_cents: int
    note: Annotated[Text, StringConstraints(max_length=900)] = ""


class HomeCheckOffer(ApiModel):
    lines: list[LineResponse]
    callout_cents: int
    total_cents: int
    vat_cents: int
    # The labels of the inspection checklist, in the caller's language.
    checklist_labels: list[str]


class CareSettingsPatch(ApiModel):
    """An omitted field keeps its value. Null clears `inspectionIntervalDays`."""

    daily_allowance_litres: Annotated[int, Field(ge=0, le=50_000)] | None = None
    inspection_interval_days: Annotated[int, Field(ge=7, le=365)] | None = None


class CareStatus(ApiModel):
    daily_allowance_litres: int
    inspection_interval_days: int | None
    last_checked_on: date | None
    # Both are null without an interval. `days_left` is negative once the check is overdue.
    check_due_on: date | None
    days_left: int | None
    # The next inspection, booked or due under a plan.
    next_check_at: datetime | None
    # True when the due date is near, and neither an inspection nor a stay comes before it.
    needs_booking: bool
    # An inspection that is ordered and not finished.
    open_check_request_id: UUID | None
    is_occupied: bool
    open_leak_alert_id: UUID | None


class OccupancyInput(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate


class OccupancyResponse(ApiModel):
    id: UUID
    start_date: date
    end_date: date


class LeakAlertResponse(ApiModel):
    id: UUID
    property: PropertySummary
    owner_id: UUID
    owner_name: str
    owner_phone: str | None
    # Null when a correction left the reading without a predecessor.
    used_litres: int | None
    previous_taken_at: datetime | None
    taken_at: datetime
    photo_key: UUID | None
    allowed_litres: int
    empty_day_count: int
    acknowledged_at: datetime | None
    resolved_at: datetime | None
    request_id: UUID | None
