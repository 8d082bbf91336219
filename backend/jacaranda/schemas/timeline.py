import datetime
from typing import Literal
from uuid import UUID

from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.documents import DocumentResponse
from jacaranda.schemas.log_entries import LogEntryResponse


class TimelineItem(ApiModel):
    """Holds `document` or `logEntry`, as `type` says."""

    type: Literal["document", "log_entry"]
    id: UUID
    date: datetime.date
    title: str
    document: DocumentResponse | None = None
    log_entry: LogEntryResponse | None = None
