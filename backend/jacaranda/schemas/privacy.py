from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator

from jacaranda.schemas.auth import Password
from jacaranda.schemas.base import ApiModel

ExportStatus = Literal["pending", "ready", "failed"]


class DataExportResponse(ApiModel):
    """The keys of the JSON file and the ZIP archive are null until `status` is "ready"."""

    id: UUID
    status: ExportStatus
    file_key: UUID | None = None
    archive_key: UUID | None = None
    requested_at: datetime
    expires_at: datetime


def _normalize_confirmation(value: object) -> object:
    return value.strip().upper() if isinstance(value, str) else value


class AccountDeletionInput(ApiModel):
    confirmation: Annotated[Literal["DELETE"], BeforeValidator(_normalize_confirmation)]
    password: Password
