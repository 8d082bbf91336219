"""Priced lines and their VAT. Every amount is in cents and includes VAT."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import asdict, dataclass

from jacaranda.core.localization import Locale, translate_text
from jacaranda.models.base import JsonObject
from jacaranda.models.price_items import CALLOUT_CODE, PriceItem
from jacaranda.schemas.quotes import LineResponse


@dataclass(frozen=True)
class PricedLine:
    """A copy of a price item, which later changes to the price list do not affect."""

    code: str
    label: str
    labels: dict[str, str]
    qty: int
    unit_cents: int
    vat_rate: int

    @property
    def total_cents(self) -> int:
        return self.qty * self.unit_cents

    def get_label(self, locale: Locale) -> str:
        if self.code == CALLOUT_CODE:
            return translate_text(locale, "catalogue.callout")
        return self.labels.get(locale) or self.label


@dataclass(frozen=True)
class VatSubtotal:
    vat_rate: int
    net_cents: int
    vat_cents: int


def create_item_line(item: PriceItem, qty: int = 1) -> PricedLine:
    return PricedLine(item.code, item.label, item.labels, qty, item.unit_cents, item.vat_rate)


def create_callout_line(callout_cents: int, vat_rate: int) -> PricedLine:
    return PricedLine(CALLOUT_CODE, "", {}, 1, callout_cents, vat_rate)


def serialize_lines(lines: Iterable[PricedLine]) -> list[JsonObject]:
    return [asdict(line) for line in lines]


def deserialize_lines(stored_lines: Iterable[JsonObject]) -> list[PricedLine]:
    return [PricedLine(**stored_line) for stored_line in stored_lines]


def build_line_response(line: PricedLine, locale: Locale) -> LineResponse:
    return LineResponse(
        code=line.code,
        label=line.get_label(locale),
        qty=line.qty,
        unit_cents=line.unit_cents,
        total_cents=line.total_cents,
    )


def calculate_total_cents(lines: Iterable[PricedLine]) -> int:
    return sum(line.total_cents for line in lines)


def _split_gross_amount(gross_cents: int, vat_rate: int) -> VatSubtotal:
    """Round the net amount half away from zero, so that a credit note mirrors its invoice."""
    divisor = 100 + vat_rate
    net_magnitude = (abs(gross_cents) * 200 + divisor) // (2 * divisor)
    net_cents = -net_magnitude if gross_cents < 0 else net_magnitude
    return VatSubtotal(vat_rate, net_cents, gross_cents - net_cents)


def calculate_vat_subtotals(lines: Iterable[PricedLine]) -> list[VatSubtotal]:
    gross_cents_by_rate: Counter[int] = Counter()
    for line in lines:
        gross_cents_by_rate[line.vat_rate] += line.total_cents
    return [_split_gross_amount(gross, rate) for rate, gross in sorted(gross_cents_by_rate.items())]


def calculate_vat_cents(lines: Iterable[PricedLine]) -> int:
    return sum(subtotal.vat_cents for subtotal in calculate_vat_subtotals(lines))
