from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import JsonObject, Record

DEFAULT_VAT_RATE = 21
# The code of the call-out line in quotes and invoices, which no item may take.
CALLOUT_CODE = "CALLOUT"


class Category(StrEnum):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    POOL = "pool"
    GARDEN = "garden"
    CLEANING = "cleaning"
    HANDYMAN = "handyman"
    INSPECTION = "inspection"
    OTHER = "other"


class PriceUsage(StrEnum):
    """A service with a fixed price, which one item of the price list sets."""

    POOL_PLAN = "pool_plan"
    GARDEN_PLAN = "garden_plan"
    INSPECTION_PLAN = "inspection_plan"
    HOME_CHECK = "home_check"
    KEY_HOLDING = "key_holding"


class PriceItem(Record):
    __tablename__ = "price_items"

    code: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str]
    # Translations of `label`, by locale.
    labels: Mapped[JsonObject] = mapped_column(default=dict)
    category: Mapped[Category]
    # Includes VAT.
    unit_cents: Mapped[int]
    vat_rate: Mapped[int] = mapped_column(default=DEFAULT_VAT_RATE)
    active: Mapped[bool] = mapped_column(default=True)
    usage: Mapped[PriceUsage | None] = mapped_column(unique=True)
