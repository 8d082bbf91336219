from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record


class NotificationTopic(StrEnum):
    """The unit that a user can switch off."""

    STATUS = "status"
    QUOTES = "quotes"
    COMPLETED_WORK = "completed_work"
    MESSAGES = "messages"
    ASSIGNMENTS = "assignments"
    REMINDERS = "reminders"
    BILLING = "billing"
    ALERTS = "alerts"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "resource_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    topic: Mapped[NotificationTopic]
    # The locale table that holds `title` and `body`, and the values of their placeholders.
    text_key: Mapped[str]
    parameters: Mapped[JsonObject]
    # The record that a tap opens.
    resource: Mapped[str]
    resource_id: Mapped[UUID]
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Device(Record):
    """An installation of the app, as the token that its `PushService` registered."""

    __tablename__ = "devices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    auth_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_tokens.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    registered_at: Mapped[datetime]
