import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class LogEntryKind(StrEnum):
    VISIT = "visit"
    INSTALLATION = "installation"
    REPAIR = "repair"
    NOTE = "note"


class LogEntryColour(StrEnum):
    BLUE = "blue"
    GREEN = "green"
    ORANGE = "orange"
    RED = "red"
    GREY = "grey"


class LogEntry(Record):
    __tablename__ = "log_entries"
    __table_args__ = (Index(None, "property_id", "date", "id"),)

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    visit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[LogEntryKind]
    title: Mapped[str]
    body: Mapped[str]
    colour: Mapped[LogEntryColour]
    date: Mapped[datetime.date]
