from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record


class KeyHoldingStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class KeyHolding(Record):
    """Outlives its owner and property until the keys are returned."""

    __tablename__ = "key_holdings"
    __table_args__ = (
        Index(None, "owner_id", "id"),
        Index(None, "status", "status_changed_at"),
        Index(None, "tag", unique=True, postgresql_where=text("is_in_custody")),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    keys: Mapped[int]
    status: Mapped[KeyHoldingStatus]
    status_changed_at: Mapped[datetime]
    # The serialized `PricedLine` values of one year, fixed at sign-up.
    lines: Mapped[list[JsonObject]]
    fee_cents: Mapped[int]
    # Set only while `status` is active.
    next_invoice_on: Mapped[date | None] = mapped_column(index=True)
    tag: Mapped[str | None]
    # True from support's confirmation of receipt until its confirmation of return.
    is_in_custody: Mapped[bool] = mapped_column(default=False)
    # Set while the keys are out of the office. `holder_id` is then null only for a deleted user.
    signed_out_at: Mapped[datetime | None]
    holder_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The name, email and phone of a deleted owner, kept until the keys are returned.
    return_contact: Mapped[JsonObject | None]
    started_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
