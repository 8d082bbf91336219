from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class DataExport(Record):
    """A user's latest export. Its file rows exist from the start, so a retry overwrites them."""

    __tablename__ = "data_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    # The JSON file and the ZIP archive.
    file_key: Mapped[UUID]
    archive_key: Mapped[UUID]
    requested_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
