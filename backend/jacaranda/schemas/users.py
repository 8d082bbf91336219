from datetime import datetime
from uuid import UUID

from jacaranda.core.localization import Locale
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.users import Role
from jacaranda.schemas.base import ApiModel, Name


class UserResponse(ApiModel):
    id: UUID
    role: Role
    name: str
    email: str
    email_confirmed_at: datetime | None
    locale: Locale
    push_enabled: bool
    muted_topics: list[NotificationTopic]
    phone: str | None
    billing_name: str | None
    billing_address: str | None
    tax_id: str | None
    created_at: datetime


class UserPatch(ApiModel):
    """An omitted field keeps its value."""

    name: Name | None = None
    locale: Locale | None = None
    push_enabled: bool | None = None
    muted_topics: list[NotificationTopic] | None = None
