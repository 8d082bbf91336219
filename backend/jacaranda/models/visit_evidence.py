"""What a crew records on a visit: check-ins, work events and photos."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class CheckInFlag(StrEnum):
    TOO_FAR = "too_far"
    POSITION_UNCERTAIN = "position_uncertain"
    POSITION_MOCKED = "position_mocked"
    PROPERTY_NOT_LOCATED = "property_not_located"
    ASSIGNMENT_ENDED = "assignment_ended"


class CheckInReview(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"


class EventFlag(StrEnum):
    CLOCK_MOVED_BACK = "clock_moved_back"
    ASSIGNMENT_ENDED = "assignment_ended"


class VisitEventType(StrEnum):
    START = "start"
    PAUSE = "pause"
    RESUME = "resume"
    FINISH = "finish"


class PhotoPhase(StrEnum):
    BEFORE = "before"
    DURING = "during"
    AFTER = "after"


class VisitEvidence(Record):
    __abstract__ = True

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"), index=True)
    crew_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    received_at: Mapped[datetime]


class CheckIn(VisitEvidence):
    __tablename__ = "check_ins"
    __table_args__ = (Index(None, "received_at", postgresql_where=text("review = 'pending'")),)

    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    at: Mapped[datetime]
    # Null when the property has no coordinates.
    distance_m: Mapped[int | None]
    flag: Mapped[CheckInFlag | None]
    # Null when `flag` is null.
    review: Mapped[CheckInReview | None]

    @property
    def flagged(self) -> bool:
        return self.flag is not None

    @property
    def verified(self) -> bool:
        return self.flag is None or self.review is CheckInReview.VERIFIED


class VisitEvent(VisitEvidence):
    __tablename__ = "visit_events"

    # The order of receipt within the visit, from 1. It holds even if the phone's clock moves back.
    sequence: Mapped[int]
    type: Mapped[VisitEventType]
    at: Mapped[datetime]
    photo_key: Mapped[UUID]
    flag: Mapped[EventFlag | None]


class Photo(VisitEvidence):
    __tablename__ = "photos"

    phase: Mapped[PhotoPhase]
    file_key: Mapped[UUID]
    taken_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    flag: Mapped[EventFlag | None]
