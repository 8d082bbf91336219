from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from jacaranda.core.localization import Locale
from jacaranda.models.price_items import CALLOUT_CODE, DEFAULT_VAT_RATE, Category, PriceUsage
from jacaranda.schemas.audit import FieldChange
from jacaranda.schemas.base import ApiModel, Name, Text

MAX_PRICE_CENTS = 5_000_000
MAX_VAT_RATE = 30


def _reject_reserved_code(code: str) -> str:
    if code.upper() == CALLOUT_CODE:
        raise PydanticCustomError("code_reserved", f"code={CALLOUT_CODE} names the call-out fee")
    return code


PriceCode = Annotated[
    Text, StringConstraints(min_length=1, max_length=40), AfterValidator(_reject_reserved_code)
]
PriceCents = Annotated[int, Field(ge=1, le=MAX_PRICE_CENTS)]
VatRate = Annotated[int, Field(ge=0, le=MAX_VAT_RATE)]


class PriceItemInput(ApiModel):
    code: PriceCode
    # Shown in every language that has no entry in `labels`.
    label: Name
    labels: dict[Locale, Name] = {}
    category: Category
    unit_cents: PriceCents
    vat_rate: VatRate = DEFAULT_VAT_RATE
    active: bool = True
    # The item that had this usage loses it.
    usage: PriceUsage | None = None


class PriceItemPatch(ApiModel):
    """An omitted field keeps its value. The code never changes, as quotes and files cite it."""

    label: Name | None = None
    labels: dict[Locale, Name] | None = None
    category: Category | None = None
    unit_cents: PriceCents | None = None
    vat_rate: VatRate | None = None
    active: bool | None = None
    # Null removes the usage.
    usage: PriceUsage | None = None


class PriceItemResponse(ApiModel):
    id: UUID
    code: str
    label: str
    labels: dict[str, str]
    category: Category
    unit_cents: int
    vat_rate: int
    active: bool
    usage: PriceUsage | None


class FixedPriceResponse(ApiModel):
    usage: PriceUsage
    # Null while no active item has the usage, and owners cannot order the service.
    item: PriceItemResponse | None


class FixedPricesResponse(ApiModel):
    items: list[FixedPriceResponse]


class ImportProblem(ApiModel):
    # As a spreadsheet numbers it. Null when the problem concerns the whole file.
    row: int | None
    code: str
    # In the caller's language.
    message: str


class ImportedItem(ApiModel):
    code: str
    label: str
    unit_cents: int
    is_new: bool
    changes: list[FieldChange]


class PriceImportResponse(ApiModel):
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    # The first of the updated and created items, in that order.
    items: list[ImportedItem] = []
    ignored_columns: list[str] = []
    # The first problems. While there is one, nothing is imported.
    problems: list[ImportProblem] = []
