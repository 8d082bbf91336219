from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class ThreadStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ChatThread(Record):
    """A conversation of `user_id` with support and, for a request, with its assigned crew."""

    __tablename__ = "chat_threads"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), unique=True
    )
    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.OPEN)
    last_message_at: Mapped[datetime | None]
    # When the oldest message that still awaits an answer was sent.
    unanswered_since: Mapped[datetime | None]
    created_at: Mapped[datetime]
