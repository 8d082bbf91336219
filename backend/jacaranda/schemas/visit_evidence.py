from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.models.visit_evidence import (
    CheckInFlag,
    CheckInReview,
    EventFlag,
    PhotoPhase,
    VisitEventType,
)
from jacaranda.schemas.base import ApiModel, Instant, Latitude, Longitude, Reason, Text


class CheckInInput(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    mocked: bool = False
    at: Instant


class CheckInReviewInput(ApiModel):
    verified: bool
    # Store the check-in's position as the coordinates of a property that has none.
    adopt_position: bool = False


class CheckInResponse(ApiModel):
    id: UUID
    visit_id: UUID
    lat: float
    lng: float
    accuracy_m: float | None
    at: datetime
    distance_m: int | None
    flagged: bool
    flag: CheckInFlag | None
    review: CheckInReview | None
    verified: bool


class VisitEventInput(ApiModel):
    type: VisitEventType
    at: Instant
    photo_key: UUID


class VisitEventResponse(ApiModel):
    id: UUID
    type: VisitEventType
    at: datetime
    received_at: datetime
    photo_key: UUID
    flag: EventFlag | None


class PhotoInput(ApiModel):
    phase: PhotoPhase
    file_key: UUID
    taken_at: Instant
    lat: Latitude | None = None
    lng: Longitude | None = None


class PhotoResponse(ApiModel):
    id: UUID
    phase: PhotoPhase
    file_key: UUID
    taken_at: datetime
    flag: EventFlag | None


class VisitNoteInput(ApiModel):
    note: Annotated[Text, StringConstraints(max_length=2000)]


class AbandonmentInput(ApiModel):
    reason: Reason
    photo_key: UUID
    at: Instant
