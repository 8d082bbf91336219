from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record


class PlanType(StrEnum):
    POOL = "pool"
    GARDEN = "garden"
    INSPECTION = "inspection"


class PlanFrequency(StrEnum):
    WEEKLY = "weekly"
    FORTNIGHTLY = "fortnightly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"


class PlanStatus(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    CANCELLED = "cancelled"


class Plan(Record):
    __tablename__ = "plans"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[PlanType]
    frequency: Mapped[PlanFrequency]
    start_date: Mapped[date]
    # The serialized `PricedLine` values of one visit, with the call-out fee, fixed at sign-up.
    lines: Mapped[list[JsonObject]]
    price_cents: Mapped[int]
    status: Mapped[PlanStatus]
    # The usual crew, which is whoever support assigned first.
    crew_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The first occurrence that has no visit yet. Set only while `status` is active.
    next_occurrence_at: Mapped[datetime | None] = mapped_column(index=True)
    # When support paused the plan for unpaid invoices.
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
