from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record


class AuditArea(StrEnum):
    PRICES = "prices"
    PEOPLE = "people"
    MONEY = "money"
    SETTINGS = "settings"


class AuditEntry(Record):
    """One change by support. Names are joined on reading, so that erasure needs no update here."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "area", "created_at", "id"))

    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    area: Mapped[AuditArea]
    # The locale key of the entry's title.
    title_key: Mapped[str]
    # A reference that holds no personal data, such as a price code or an invoice number.
    subject: Mapped[str]
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    amount_cents: Mapped[int | None]
    # One {field, before, after} per changed field.
    changes: Mapped[list[JsonObject]]
    created_at: Mapped[datetime]
