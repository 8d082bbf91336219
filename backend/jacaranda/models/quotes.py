from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record


class QuoteStatus(StrEnum):
    SENT = "sent"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class Quote(Record):
    __tablename__ = "quotes"
    __table_args__ = (
        CheckConstraint("callout_cents > 0", name="positive_callout"),
        Index(
            "uq_quotes_current",
            "request_id",
            unique=True,
            postgresql_where=text("status IN ('sent', 'accepted')"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'sent'")),
    )

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), index=True
    )
    # Serialized `PricedLine` values, without the call-out fee.
    lines: Mapped[list[JsonObject]]
    callout_cents: Mapped[int]
    callout_vat_rate: Mapped[int]
    total_cents: Mapped[int]
    vat_cents: Mapped[int]
    status: Mapped[QuoteStatus]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Also the time of the owner's request to start within the 14-day withdrawal period.
    accepted_at: Mapped[datetime | None]
