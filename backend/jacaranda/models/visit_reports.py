"""What a crew reports on a visit: checklist answers, readings and findings."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_evidence import VisitEvidence


class ChecklistResult(StrEnum):
    OK = "ok"
    PROBLEM = "problem"
    NOT_APPLICABLE = "not_applicable"


class ReadingKind(StrEnum):
    PH = "ph"
    # Free chlorine, in mg/L.
    CHLORINE = "chlorine"
    # The meter's display, in cubic metres.
    WATER_METER = "water_meter"


class ChecklistAnswer(VisitEvidence):
    __tablename__ = "checklist_answers"
    __table_args__ = (UniqueConstraint("visit_id", "item"),)

    item: Mapped[str]
    result: Mapped[ChecklistResult]


class Reading(VisitEvidence):
    __tablename__ = "readings"
    __table_args__ = (
        UniqueConstraint("visit_id", "kind"),
        Index(None, "property_id", "kind", "taken_at", "id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    kind: Mapped[ReadingKind]
    value: Mapped[float]
    taken_at: Mapped[datetime]
    photo_key: Mapped[UUID | None]
    is_new_meter: Mapped[bool]
    # The consumption since the preceding meter reading, and that reading's time. Both are null
    # for a meter's first reading and for the other kinds.
    used_litres: Mapped[int | None] = mapped_column(BigInteger)
    previous_taken_at: Mapped[datetime | None]


class Finding(VisitEvidence):
    __tablename__ = "findings"

    note: Mapped[str]
    photo_keys: Mapped[list[UUID]]
    category: Mapped[Category]
    urgency: Mapped[Urgency]
    # The request that the owner made from it.
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_requests.id", ondelete="SET NULL"), index=True
    )
