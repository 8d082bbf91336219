import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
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
    __table_args__ = (
        Index(None, "property_id", "date", "id"),
        Index(None, "property_id", "colour", "date", "id"),
        Index(
            None,
            "property_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # Every search would scan the pending list, and entries are written one at a time.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    visit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[LogEntryKind]
    title: Mapped[str]
    body: Mapped[str]
    colour: Mapped[LogEntryColour]
    date: Mapped[datetime.date]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(title || ' ' || body)", persisted=True), deferred=True
    )
