from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class OutboxMessage(Record):
    """A side effect that is still to be performed on the record with `record_id`."""

    __tablename__ = "outbox_messages"

    kind: Mapped[str]
    record_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once delivery has stopped after repeated failures.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    last_error_type: Mapped[str | None]
    created_at: Mapped[datetime]
