from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jacaranda.models.quotes import QuoteStatus
from jacaranda.schemas.base import ApiModel, Name


class QuoteLineInput(ApiModel):
    code: Name
    qty: Annotated[int, Field(ge=1, le=999)]


class QuoteInput(ApiModel):
    lines: Annotated[list[QuoteLineInput], Field(min_length=1, max_length=50)]


class LineResponse(ApiModel):
    code: str
    # In the caller's language.
    label: str
    qty: int
    unit_cents: int
    total_cents: int


class QuoteResponse(ApiModel):
    id: UUID
    request_id: UUID
    lines: list[LineResponse]
    callout_cents: int
    total_cents: int
    vat_cents: int
    status: QuoteStatus
    expires_at: datetime
    accepted_at: datetime | None
