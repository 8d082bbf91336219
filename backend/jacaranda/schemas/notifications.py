from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from jacaranda.models.notifications import NotificationTopic
from jacaranda.schemas.base import ApiModel, Text


class NotificationResponse(ApiModel):
    id: UUID
    topic: NotificationTopic
    title: str
    body: str
    resource: str
    resource_id: UUID
    # True when the user's toggles keep this notification out of the system tray.
    is_muted: bool
    read_at: datetime | None
    created_at: datetime


class NotificationReadMarkerInput(ApiModel):
    last_id: UUID


class UnreadCountsResponse(ApiModel):
    thread_count: int
    notification_count: int


class DeviceInput(ApiModel):
    token: Annotated[Text, StringConstraints(min_length=1, max_length=500)]


class DeviceResponse(ApiModel):
    id: UUID
    token: str
