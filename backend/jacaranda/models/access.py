from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class AccessNotes(Record):
    """A property's gate and alarm codes. Each edit replaces the row, so `id` names a version."""

    __tablename__ = "access_notes"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), unique=True
    )
    encrypted_text: Mapped[bytes]
    updated_at: Mapped[datetime]


class AccessEventType(StrEnum):
    NOTES_RECEIVED = "notes_received"
    KEYS_RECEIVED = "keys_received"
    KEYS_SIGNED_OUT = "keys_signed_out"
    KEYS_SIGNED_IN = "keys_signed_in"
    KEYS_RETURNED = "keys_returned"


class AccessEvent(Record):
    """An entry of a property's access log. It never holds the notes' text."""

    __tablename__ = "access_events"
    __table_args__ = (
        Index(None, "property_id", "at", "id"),
        UniqueConstraint("visit_id", "user_id", "notes_id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    type: Mapped[AccessEventType]
    # The crew member who had the notes or keys, or the agent who confirmed receipt or return.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Both are set for `notes_received` only.
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"))
    notes_id: Mapped[UUID | None]
    at: Mapped[datetime]
