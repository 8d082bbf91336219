from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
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
    __table_args__ = (Index(None, "user_id", "id"),)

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
