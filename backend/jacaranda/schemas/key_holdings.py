from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.models.key_holdings import KeyHoldingStatus
from jacaranda.schemas.base import ApiModel, Text

KeyCount = Annotated[int, Field(ge=1, le=10)]


class KeyHoldingAction(StrEnum):
    END = "end"
    CONFIRM_RECEIPT = "confirm_receipt"
    CONFIRM_RETURN = "confirm_return"
    SIGN_OUT = "sign_out"
    SIGN_IN = "sign_in"


class KeyHoldingInput(ApiModel):
    property_id: UUID
    keys: KeyCount
    # The fee that the owner confirmed. The sign-up is refused if the price list now differs.
    expected_fee_cents: int | None = None


class KeyReceiptInput(ApiModel):
    # The number of keys that arrived, if it differs from the sign-up.
    keys: KeyCount | None = None


class KeyTagInput(ApiModel):
    tag: Annotated[Text, StringConstraints(min_length=1, max_length=20)]


class KeySignOutInput(KeyTagInput):
    # Required from support. A crew member always signs out for themselves.
    crew_id: UUID | None = None


class KeyHoldingOffer(ApiModel):
    fee_cents: int


class OwnerContact(ApiModel):
    name: str
    email: str
    phone: str | None


class KeySetResponse(ApiModel):
    """What a crew member sees of a key-holding: neither the address nor the fee."""

    id: UUID
    tag: str | None
    keys: int
    holder_id: UUID | None
    signed_out_at: datetime | None


class KeyHoldingResponse(KeySetResponse):
    property_id: UUID | None
    property_name: str | None
    owner: OwnerContact | None
    status: KeyHoldingStatus
    is_in_custody: bool
    holder_name: str | None
    fee_cents: int
    started_at: datetime | None
    next_invoice_on: date | None
    allowed_actions: list[KeyHoldingAction]
