from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record
from jacaranda.models.users import Role


class ThreadStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ChatThread(Record):
    """A conversation of `user_id` with support and, for a request, with its assigned crew."""

    __tablename__ = "chat_threads"
    __table_args__ = (
        Index(None, "user_id", "active_at", "id"),
        Index(None, "active_at", "id", postgresql_where=text("last_sequence > 0")),
        Index(None, "unanswered_since", postgresql_where=text("unanswered_since IS NOT NULL")),
        Index(
            "ix_chat_threads_unread_by_support",
            "id",
            postgresql_where=text("support_read_sequence < last_sequence"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), unique=True
    )
    # Null for a request's thread.
    subject: Mapped[str | None]
    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.OPEN)
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    last_message_at: Mapped[datetime | None]
    # The last message that each role has read. Support agents share one marker.
    owner_read_sequence: Mapped[int] = mapped_column(server_default="0")
    crew_read_sequence: Mapped[int] = mapped_column(server_default="0")
    support_read_sequence: Mapped[int] = mapped_column(server_default="0")
    # When the oldest message that still awaits an answer was sent.
    unanswered_since: Mapped[datetime | None]
    # The time and the sender's role of the last message that caused a notification.
    notified_at: Mapped[datetime | None]
    notified_sender_role: Mapped[Role | None]
    created_at: Mapped[datetime]
    active_at: Mapped[datetime] = mapped_column(
        Computed("COALESCE(last_message_at, created_at)", persisted=True)
    )


class ChatMessage(Record):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "thread_id", "client_message_id"),
        Index(None, "file_key", postgresql_where=text("file_key IS NOT NULL")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id", ondelete="CASCADE"))
    # Counts from 1 within the thread, without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_role: Mapped[Role]
    client_message_id: Mapped[str | None]
    text: Mapped[str | None]
    file_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL")
    )
    is_notification_pending: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
