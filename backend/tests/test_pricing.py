from dataclasses import replace
from fractions import Fraction
from math import floor

from hypothesis import given
from hypothesis import strategies as st

from jacaranda.services import pricing

LINES = st.builds(
    pricing.PricedLine,
    code=st.just("ITEM"),
    label=st.just("Item"),
    labels=st.just({}),
    qty=st.integers(1, 999),
    unit_cents=st.integers(0, 10_000_000),
    vat_rate=st.sampled_from([0, 4, 10, 21, 100]),
)
LINE_LISTS = st.lists(LINES, min_size=1, max_size=6)


@given(LINE_LISTS)
def test_net_and_vat_add_up_to_the_total(lines):
    subtotals = pricing.calculate_vat_subtotals(lines)

    total_cents = sum(subtotal.net_cents + subtotal.vat_cents for subtotal in subtotals)

    assert total_cents == pricing.calculate_total_cents(lines)


@given(LINE_LISTS)
def test_net_is_rounded_half_up_once_per_rate(lines):
    for subtotal in pricing.calculate_vat_subtotals(lines):
        gross_cents = sum(line.total_cents for line in lines if line.vat_rate == subtotal.vat_rate)
        exact_net_cents = Fraction(gross_cents * 100, 100 + subtotal.vat_rate)

        assert subtotal.net_cents == floor(exact_net_cents + Fraction(1, 2))


@given(LINE_LISTS)
def test_negated_lines_mirror_the_vat(lines):
    negated_lines = [replace(line, qty=-line.qty) for line in lines]

    assert pricing.calculate_vat_cents(negated_lines) == -pricing.calculate_vat_cents(lines)
