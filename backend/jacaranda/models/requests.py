from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import JsonObject, Record
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property


class Urgency(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    EMERGENCY = "emergency"


class RequestStatus(StrEnum):
    """A draft has no status here: it exists only on the phone."""

    SUBMITTED = "submitted"
    QUOTED = "quoted"
    ACCEPTED = "accepted"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    AWAITING_APPROVAL = "awaiting_approval"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"


CLOSED_REQUEST_STATUSES = (RequestStatus.COMPLETED, RequestStatus.DECLINED, RequestStatus.CANCELLED)


class ServiceRequest(Record):
    __tablename__ = "service_requests"
    __table_args__ = (
        Index(None, "owner_id", "id"),
        Index(None, "owner_id", "status"),
        Index(None, "status", "status_changed_at"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    description: Mapped[str]
    photo_keys: Mapped[list[UUID]]
    category: Mapped[Category]
    urgency: Mapped[Urgency]
    ai_suggested: Mapped[JsonObject | None]
    # When support confirmed `category` and `urgency`, by quoting or by correcting them.
    triaged_at: Mapped[datetime | None]
    preferred_pro_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("professionals.id", ondelete="SET NULL")
    )
    status: Mapped[RequestStatus]
    status_changed_at: Mapped[datetime]
    revision_count: Mapped[int] = mapped_column(default=0)
    # Support's reason for closing the request after repeated revisions.
    closing_reason: Mapped[str | None]
    created_at: Mapped[datetime]

    property: Mapped[Property] = relationship(lazy="joined", innerjoin=True)


class RequestStatusChange(Record):
    __tablename__ = "request_status_changes"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[RequestStatus]
    at: Mapped[datetime]
