import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from jacaranda.models.log_entries import LogEntryColour, LogEntryKind
from jacaranda.models.visit_evidence import PhotoPhase
from jacaranda.schemas.base import ApiModel, CalendarDate, Name, Text

Body = Annotated[Text, StringConstraints(max_length=4000)]
SearchText = Annotated[Text, StringConstraints(max_length=100)]
LogEntryAction = Literal["edit", "change_colour", "delete"]


class LogEntryInput(ApiModel):
    """`colour` defaults to the colour of `kind`."""

    kind: LogEntryKind
    title: Name
    body: Body = ""
    colour: LogEntryColour | None = None
    date: CalendarDate


class LogEntryPatch(ApiModel):
    """An omitted field keeps its value. An automatic entry accepts only `colour`."""

    kind: LogEntryKind | None = None
    title: Name | None = None
    body: Body | None = None
    colour: LogEntryColour | None = None
    date: CalendarDate | None = None


class LoggedPhoto(ApiModel):
    file_key: UUID
    phase: PhotoPhase
    taken_at: datetime.datetime


class LoggedVisit(ApiModel):
    id: UUID
    request_id: UUID | None
    # Null after the crew member has deleted the account.
    crew_name: str | None
    total_cents: int | None
    # The first before photo and the first after photo.
    photos: list[LoggedPhoto]


class LogEntryResponse(ApiModel):
    id: UUID
    property_id: UUID
    kind: LogEntryKind
    title: str
    body: str
    colour: LogEntryColour
    date: datetime.date
    visit_id: UUID | None
    visit: LoggedVisit | None
    allowed_actions: list[LogEntryAction]
