from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_reports import ChecklistResult, ReadingKind
from jacaranda.schemas.base import ApiModel, Instant, Name, Page, Reason
from jacaranda.schemas.home_care import OccupancyResponse
from jacaranda.schemas.requests import PhotoKeys


class ChecklistAnswerInput(ApiModel):
    item: Name
    result: ChecklistResult


class ChecklistInput(ApiModel):
    answers: Annotated[list[ChecklistAnswerInput], Field(min_length=1, max_length=50)]


class ChecklistItemResponse(ApiModel):
    item: str
    # In the caller's language.
    label: str
    result: ChecklistResult | None


class ReadingInput(ApiModel):
    kind: ReadingKind
    value: Annotated[float, Field(ge=0)]
    taken_at: Instant
    # Required for the water meter.
    photo_key: UUID | None = None
    # Counts consumption afresh from this reading, which may then be lower than the last one.
    is_new_meter: bool = False


class ValueRange(ApiModel):
    minimum: float
    maximum: float


class ReadingResponse(ApiModel):
    id: UUID
    visit_id: UUID
    kind: ReadingKind
    value: float
    taken_at: datetime
    photo_key: UUID | None
    is_new_meter: bool
    used_litres: int | None
    litres_per_day: int | None


class ReportReading(ApiModel):
    """A reading that the visit asks for, with what a phone needs to check it offline."""

    kind: ReadingKind
    max_value: float
    healthy_range: ValueRange | None
    # The water meter's last reading from another visit.
    previous: ReadingResponse | None
    recorded: ReadingResponse | None


class ReadingPoint(ReadingResponse):
    # True when a stay falls between this meter reading and the preceding one.
    was_occupied: bool


class ReadingSeries(Page[ReadingPoint]):
    # For the water meter, this bounds `litres_per_day` of an empty home.
    healthy_range: ValueRange


class FindingInput(ApiModel):
    note: Reason
    photo_keys: PhotoKeys
    category: Category = Category.OTHER
    urgency: Urgency = Urgency.NORMAL


class FindingResponse(ApiModel):
    id: UUID
    visit_id: UUID
    note: str
    photo_keys: list[UUID]
    category: Category
    urgency: Urgency
    received_at: datetime
    request_id: UUID | None


class VisitReport(ApiModel):
    visit_id: UUID
    property_id: UUID
    checklist: list[ChecklistItemResponse]
    readings: list[ReportReading]
    findings: list[FindingResponse]
    # The stays that cover or closely follow the visit's day. Empty once the visit has ended.
    occupancy: list[OccupancyResponse]
    is_occupied: bool
