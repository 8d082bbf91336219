import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from stdnum.es import nif

from jacaranda.core.localization import Locale
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.users import Role
from jacaranda.schemas.base import ApiModel, Name, Text

PHONE_PATTERN = re.compile(r"\+?[0-9]{6,17}")
TAX_ID_PATTERN = re.compile(r"[A-Z0-9]{5,20}")
# A DNI or NIE. Only these have a check letter that can be verified without knowing the country.
SPANISH_TAX_ID_PATTERN = re.compile(r"(ES)?[0-9XYZ][0-9]{7}[A-Z]")


def _remove_separators(value: str) -> str:
    """A number that is pasted from a contact card can hold invisible direction marks."""
    return re.sub(r"[^\w+]", "", value)


def _normalize_phone(value: str) -> str:
    # In "+44 (0)20 ...", the trunk prefix is not dialled.
    phone = _remove_separators(re.sub(r"(?<=[0-9])\s*\(0\)", "", value))
    if value and not PHONE_PATTERN.fullmatch(phone):
        raise PydanticCustomError("invalid_phone", "phone must have 6 to 17 digits")
    return phone


def _normalize_tax_id(value: str) -> str:
    tax_id = _remove_separators(value).upper()
    if value and not TAX_ID_PATTERN.fullmatch(tax_id):
        raise PydanticCustomError("invalid_tax_id", "tax_id must have 5 to 20 letters or digits")
    if SPANISH_TAX_ID_PATTERN.fullmatch(tax_id) and not nif.is_valid(tax_id):
        raise PydanticCustomError("invalid_tax_id", "tax_id has a wrong check letter")
    return tax_id


Phone = Annotated[Text, StringConstraints(max_length=40), AfterValidator(_normalize_phone)]
TaxId = Annotated[Text, StringConstraints(max_length=40), AfterValidator(_normalize_tax_id)]


class UserResponse(ApiModel):
    id: UUID
    role: Role
    name: str
    email: str
    email_confirmed_at: datetime | None
    pending_email: str | None
    locale: Locale
    push_enabled: bool
    muted_topics: list[NotificationTopic]
    phone: str | None
    billing_name: str | None
    billing_address: str | None
    tax_id: str | None
    created_at: datetime


class UserPatch(ApiModel):
    """An omitted field keeps its value. Null or "" clears `phone` and the billing details."""

    name: Name | None = None
    locale: Locale | None = None
    push_enabled: bool | None = None
    muted_topics: list[NotificationTopic] | None = None
    phone: Phone | None = None
    billing_name: Annotated[Text, StringConstraints(max_length=120)] | None = None
    billing_address: Annotated[Text, StringConstraints(max_length=300)] | None = None
    tax_id: TaxId | None = None
