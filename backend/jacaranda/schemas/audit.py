from datetime import datetime
from uuid import UUID

from jacaranda.models.audit import AuditArea
from jacaranda.schemas.base import ApiModel

FieldValue = bool | int | float | str | list[str] | dict[str, str] | None


class FieldChange(ApiModel):
    # The field's name in the API.
    field: str
    before: FieldValue
    after: FieldValue


class AuditEntryResponse(ApiModel):
    id: UUID
    area: AuditArea
    # In the caller's language.
    title: str
    # Null once that account is deleted.
    actor_name: str | None
    amount_cents: int | None
    changes: list[FieldChange]
    created_at: datetime
