from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import Record
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property


class VisitStatus(StrEnum):
    SCHEDULED = "scheduled"
    EN_ROUTE = "en_route"
    ON_SITE = "on_site"
    PAUSED = "paused"
    FINISHED = "finished"
    APPROVED = "approved"
    REVISION_REQUESTED = "revision_requested"
    CANCELLED = "cancelled"


UPCOMING_VISIT_STATUSES = (VisitStatus.SCHEDULED, VisitStatus.EN_ROUTE)
ACTIVE_VISIT_STATUSES = (*UPCOMING_VISIT_STATUSES, VisitStatus.ON_SITE, VisitStatus.PAUSED)


class Visit(Record):
    """One attendance at a property, for a request or for an occurrence of a plan."""

    __tablename__ = "visits"
    __table_args__ = (
        UniqueConstraint("plan_id", "occurrence_date"),
        Index(None, "crew_id", "scheduled_at", "id"),
        Index(None, "owner_id", "scheduled_at", "id"),
        Index(None, "owner_id", "status", "scheduled_at"),
        Index(None, "property_id", "scheduled_at"),
        Index(None, "scheduled_at", "id"),
        Index(None, "status", "scheduled_at"),
        Index(None, "status_changed_at", postgresql_where=text("needs_follow_up")),
    )

    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), index=True
    )
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    # Null for a request's visit and for a follow-up visit.
    occurrence_date: Mapped[date | None]
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[Category]
    crew_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # These users may still submit evidence that they captured before a reassignment.
    former_crew_ids: Mapped[list[UUID]] = mapped_column(default=list)
    scheduled_at: Mapped[datetime]
    status: Mapped[VisitStatus]
    status_changed_at: Mapped[datetime]
    # When the server received Start. The events hold the capture times.
    started_at: Mapped[datetime | None]
    approval_due_at: Mapped[datetime | None]
    note: Mapped[str] = mapped_column(default="")
    revision_reason: Mapped[str | None]
    # The crew's reason for abandoning the visit.
    cancellation_reason: Mapped[str | None]
    # True from a revision request or an abandonment until support books the next visit.
    needs_follow_up: Mapped[bool] = mapped_column(default=False)
    # The visit that this one revises or replaces.
    previous_visit_id: Mapped[UUID | None]

    property: Mapped[Property] = relationship(lazy="joined", innerjoin=True)


class VisitStatusChange(Record):
    __tablename__ = "visit_status_changes"

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"), index=True)
    status: Mapped[VisitStatus]
    at: Mapped[datetime]
