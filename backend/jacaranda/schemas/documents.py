import datetime
from uuid import UUID

from jacaranda.schemas.base import ApiModel, CalendarDate, Name


class DocumentInput(ApiModel):
    """`date` defaults to today in Spain."""

    title: Name
    file_key: UUID
    date: CalendarDate | None = None


class DocumentPatch(ApiModel):
    """An omitted field keeps its value."""

    title: Name | None = None
    date: CalendarDate | None = None


class DocumentResponse(ApiModel):
    id: UUID
    property_id: UUID
    title: str
    date: datetime.date
    file_key: UUID
    file_name: str
    mime: str
    size_bytes: int
    has_thumbnail: bool
    uploaded_at: datetime.datetime
