import asyncio

import pytest
from hypothesis import given
from hypothesis import strategies as st

from jacaranda.gateways.payment import ChargeOutcome
from jacaranda.services.credit_notes import build_credit_lines
from jacaranda.services.pricing import calculate_total_cents, calculate_vat_cents
from tests.support.bank_files import build_status_report, import_bank_file
from tests.support.billing import (
    LINE_LISTS,
    create_batched_invoice,
    create_card_invoice,
    create_debit_invoice,
    create_invoice,
)
from tests.support.harness import read_body, read_error
from tests.support.pdf import extract_pdf_text


async def fetch_state(invoice, credit_note):
    return read_body(await invoice.agent.get(f"/invoices/{credit_note['id']}"))["paymentState"]


def list_refunded_amounts(harness):
    return [refund.amount_cents for refund in harness.fakes.payment.refunds.values()]


async def test_full_credit_note_mirrors_the_invoice_in_its_own_series(harness):
    invoice = await create_card_invoice(harness)

    note = read_body(await invoice.post_credit_note())

    assert (note["number"], note["totalCents"], note["vatCents"]) == ("R2027-00001", -11500, -1996)


async def test_credit_note_pdf_cites_the_original(harness):
    invoice = await create_card_invoice(harness)
    note = read_body(await invoice.post_credit_note())

    response = await invoice.owner.get(f"/invoices/{note['id']}/pdf")

    assert "Corrects invoice S2027-00001 of 11 January 2027" in extract_pdf_text(response.content)


async def test_credit_note_refunds_a_card_through_the_gateway(harness):
    invoice = await create_card_invoice(harness)

    note = read_body(await invoice.post_credit_note(3500))

    assert (await fetch_state(invoice, note), list_refunded_amounts(harness)) == (
        "refunded",
        [3500],
    )


async def test_declined_card_refund_is_left_for_a_transfer(harness):
    invoice = await create_card_invoice(harness)
    harness.fakes.payment.outcome = ChargeOutcome.DECLINED

    note = read_body(await invoice.post_credit_note())

    assert await fetch_state(invoice, note) == "refund_due"


async def test_refund_of_a_transfer_is_settled_by_recording_a_transfer(harness):
    invoice = await create_invoice(harness)
    read_body(await invoice.post_transfer())
    note = read_body(await invoice.post_credit_note())

    path = f"/invoices/{note['id']}/bank-transfer"
    [refund] = read_body(await invoice.agent.post(path, {"bookedOn": "2027-01-11"}))["transactions"]

    assert (refund["status"], refund["amountCents"]) == ("refunded", -11500)


async def test_full_credit_note_closes_an_unpaid_invoice_without_a_refund(harness):
    invoice = await create_invoice(harness)

    note = read_body(await invoice.post_credit_note())

    assert (await invoice.fetch_state(), note["paymentState"]) == ("credited", "deducted")


async def test_partial_credit_note_lowers_an_unbatched_debit(harness):
    invoice = await create_debit_invoice(harness)

    read_body(await invoice.post_credit_note(3500))

    assert read_body(await invoice.agent.get("/sepa-debits"))["totalCents"] == 8000


async def test_credit_note_returns_409_while_the_bank_has_the_debit(harness):
    invoice, _ = await create_batched_invoice(harness)

    assert read_error(await invoice.post_credit_note()) == (409, "payment_in_progress")


@pytest.mark.parametrize(
    ("amount_cents", "expected_state", "expected_due_cents"),
    [(3500, "failed", 8000), (11500, "credited", 0)],
)
async def test_return_of_the_payment_deducts_a_refund_that_is_still_due(
    harness, amount_cents, expected_state, expected_due_cents
):
    invoice, batch = await create_batched_invoice(harness)
    report = build_status_report(message_id=batch["messageId"], file_status="ACSC")
    await import_bank_file(invoice.agent, report)
    note = read_body(await invoice.post_credit_note(amount_cents))

    read_body(await invoice.post_return("MD06"))

    due_cents = read_body(await invoice.owner.get("/billing-overview"))["dueCents"]
    assert (await invoice.fetch_state(), due_cents) == (expected_state, expected_due_cents)
    assert await fetch_state(invoice, note) == "deducted"


async def test_return_of_the_payment_does_not_deduct_a_completed_refund(harness):
    invoice = await create_card_invoice(harness)
    read_body(await invoice.post_credit_note(3500))

    read_body(await invoice.post_return("MD06"))

    assert read_body(await invoice.owner.get("/billing-overview"))["dueCents"] == 11500


async def test_concurrent_credit_notes_never_exceed_the_invoice(harness):
    invoice = await create_card_invoice(harness)

    await asyncio.gather(*(invoice.post_credit_note(5000) for _ in range(4)))

    assert list_refunded_amounts(harness) == [5000, 5000]


@given(LINE_LISTS)
def test_full_credit_negates_the_vat(lines):
    credit_lines = build_credit_lines(lines, [], calculate_total_cents(lines))

    assert calculate_vat_cents(credit_lines) == -calculate_vat_cents(lines)


@given(LINE_LISTS, st.data())
def test_partial_credits_total_their_amount_and_never_exceed_a_rate(lines, data):
    credited_lines = []
    for _ in range(3):
        if remaining_cents := calculate_total_cents(lines + credited_lines):
            amount_cents = data.draw(st.integers(1, remaining_cents))
            credit_lines = build_credit_lines(lines, credited_lines, amount_cents)
            assert calculate_total_cents(credit_lines) == -amount_cents
            credited_lines += credit_lines

    for rate in {line.vat_rate for line in lines}:
        rate_lines = [line for line in lines + credited_lines if line.vat_rate == rate]
        assert calculate_total_cents(rate_lines) >= 0


async def test_credit_note_is_recorded_in_the_audit_log(harness):
    invoice = await create_card_invoice(harness)

    read_body(await invoice.post_credit_note(3500))

    [entry] = read_body(await invoice.agent.get("/audit-entries"))["items"]
    assert (entry["title"], entry["amountCents"]) == ("Issued a credit note for S2027-00001", 3500)
