from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from jacaranda.models.access import AccessEventType
from jacaranda.schemas.base import ApiModel, Text
from jacaranda.schemas.key_holdings import KeySetResponse


class AccessNotesInput(ApiModel):
    # An empty text deletes the notes.
    text: Annotated[Text, StringConstraints(max_length=1000)]


class AccessNotesResponse(ApiModel):
    text: str
    updated_at: datetime | None


class VisitAccess(ApiModel):
    """What the assigned crew needs to get into the property."""

    visit_id: UUID
    text: str
    key_set: KeySetResponse | None
    # When a phone that has stayed offline must delete its copy.
    expires_at: datetime


class AccessEventResponse(ApiModel):
    id: UUID
    type: AccessEventType
    # Null for a deleted user.
    user_name: str | None
    at: datetime
