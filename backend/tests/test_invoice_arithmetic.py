from datetime import date
from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given

from jacaranda.core.bank_calendar import find_settlement_day
from jacaranda.services.pricing import calculate_total_cents, calculate_vat_subtotals
from tests.support.billing import LINE_LISTS


@given(LINE_LISTS)
def test_net_and_vat_add_up_to_the_total(lines):
    subtotals = calculate_vat_subtotals(lines)

    assert sum(item.net_cents + item.vat_cents for item in subtotals) == calculate_total_cents(
        lines
    )


@given(LINE_LISTS)
def test_net_per_rate_equals_decimal_half_up_rounding(lines):
    for subtotal in calculate_vat_subtotals(lines):
        rate = subtotal.vat_rate
        gross_cents = sum(line.qty * line.unit_cents for line in lines if line.vat_rate == rate)
        exact_net_cents = Decimal(gross_cents * 100) / (100 + rate)

        assert subtotal.net_cents == exact_net_cents.quantize(1, ROUND_HALF_UP)


@pytest.mark.parametrize(
    ("earliest_day", "expected_day"),
    [
        (date(2027, 1, 12), date(2027, 1, 12)),
        (date(2027, 3, 26), date(2027, 3, 30)),
        (date(2028, 12, 23), date(2028, 12, 27)),
    ],
)
def test_settlement_day_skips_weekends_and_closing_days(earliest_day, expected_day):
    assert find_settlement_day(earliest_day) == expected_day
