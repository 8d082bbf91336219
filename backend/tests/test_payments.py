import asyncio

import pytest

from jacaranda.gateways.payment import ChargeOutcome
from tests.support.billing import (
    create_batched_invoice,
    create_card,
    create_card_invoice,
    create_debit_invoice,
    create_invoice,
    create_mandate,
    list_methods,
)
from tests.support.builders import create_owner
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_approved_job


@pytest.fixture
async def declined_invoice(harness):
    harness.fakes.payment.outcome = ChargeOutcome.DECLINED
    invoice = await create_card_invoice(harness)
    harness.fakes.payment.outcome = ChargeOutcome.APPROVED
    return invoice


@pytest.fixture
async def timed_out_invoice(harness):
    harness.fakes.payment.remaining_timeout_count = 1
    return await create_card_invoice(harness)


def list_approved_amounts(harness):
    charges = harness.fakes.payment.charges.values()
    return [charge.amount_cents for charge in charges if charge.outcome is ChargeOutcome.APPROVED]


async def test_approval_charges_the_default_card(harness):
    owner = await create_owner(harness)
    await create_card(harness, owner)

    job = await create_approved_job(harness, owner=owner)

    invoice = (await job.fetch_request())["invoice"]
    assert (invoice["status"], list_approved_amounts(harness)) == ("paid", [11500])


async def test_approval_schedules_a_debit_after_the_notice_period(harness):
    owner = await create_owner(harness)
    await create_mandate(owner)

    await create_approved_job(harness, owner=owner)

    [debit] = read_body(await owner.get("/transactions"))["items"]
    # The fifth day is a Saturday.
    assert (debit["status"], debit["debitDate"]) == ("pending", "2027-01-18")


async def test_declined_charge_fails_the_invoice_and_offers_retry(declined_invoice):
    detail = read_body(await declined_invoice.owner.get(f"/invoices/{declined_invoice.id}"))

    assert (detail["status"], detail["allowedActions"]) == ("failed", ["pay"])


async def test_declined_charge_notifies_the_owner(harness, declined_invoice):
    assert harness.list_push_titles(declined_invoice.owner) == ["Your payment did not go through"]


async def test_retry_pays_the_invoice_and_keeps_both_attempts(declined_invoice):
    read_body(await declined_invoice.post_retry())

    detail = await declined_invoice.fetch_detail()
    statuses = [transaction["status"] for transaction in detail["transactions"]]
    assert (detail["status"], statuses) == ("paid", ["succeeded", "failed"])


async def test_retry_charges_the_chosen_method(harness):
    invoice = await create_card_invoice(harness, is_declining=True)
    other_card = await create_card(harness, invoice.owner, "Mastercard 4444")

    read_body(await invoice.post_retry(paymentMethodId=other_card["id"]))

    transaction = (await invoice.fetch_detail())["transactions"][0]
    assert (transaction["methodLabel"], transaction["status"]) == ("Mastercard 4444", "succeeded")


async def test_retry_returns_404_for_another_owners_method(harness, declined_invoice):
    foreign_card = await create_card(harness, await create_owner(harness))

    response = await declined_invoice.post_retry(paymentMethodId=foreign_card["id"])

    assert read_error(response) == (404, "not_found")


async def test_retry_returns_409_without_a_method(harness):
    invoice = await create_invoice(harness)

    assert read_error(await invoice.post_retry()) == (409, "no_payment_method")


async def test_eight_concurrent_retries_charge_once(harness, declined_invoice):
    await asyncio.gather(*(declined_invoice.post_retry() for _ in range(8)))

    assert list_approved_amounts(harness) == [11500]


async def test_retry_returns_409_while_a_timed_out_charge_is_pending(timed_out_invoice):
    assert read_error(await timed_out_invoice.post_retry()) == (409, "payment_in_progress")


async def test_timed_out_charge_settles_later_without_a_second_charge(harness, timed_out_invoice):
    await harness.advance_time(minutes=1)

    state = await timed_out_invoice.fetch_state()
    assert (state, list_approved_amounts(harness)) == ("paid", [11500])


async def test_recorded_transfer_pays_an_open_invoice(harness):
    invoice = await create_invoice(harness)

    assert read_body(await invoice.post_transfer())["status"] == "paid"


async def test_recorded_transfer_cancels_a_debit_that_is_in_no_batch(harness):
    invoice = await create_debit_invoice(harness)

    read_body(await invoice.post_transfer())

    assert read_body(await invoice.agent.get("/sepa-debits"))["totalCount"] == 0


async def test_record_transfer_returns_409_while_the_bank_has_the_debit(harness):
    invoice, _ = await create_batched_invoice(harness)

    assert read_error(await invoice.post_transfer()) == (409, "payment_in_progress")


async def test_record_transfer_returns_409_for_a_paid_invoice(harness):
    invoice = await create_card_invoice(harness)

    assert read_error(await invoice.post_transfer()) == (409, "invoice_already_paid")


async def test_record_transfer_returns_422_for_a_future_date(harness):
    invoice = await create_invoice(harness)

    assert read_error(await invoice.post_transfer("2027-01-12")) == (422, "booked_in_future")


async def test_recorded_return_fails_a_paid_invoice(harness):
    invoice, batch = await create_batched_invoice(harness)
    read_body(await invoice.agent.post(f"/sepa-batches/{batch['id']}/collect"))

    assert read_body(await invoice.post_return("MD06"))["status"] == "failed"


@pytest.mark.parametrize(
    ("reason_code", "is_disabled"),
    [(code, True) for code in ("AC01", "AC04", "AC06", "AG01", "MD01", "MD07")]
    + [("AM04", False), ("MD06", False)],
)
async def test_only_listed_return_codes_disable_the_mandate(harness, reason_code, is_disabled):
    invoice, _ = await create_batched_invoice(harness)

    read_body(await invoice.post_return(reason_code))

    assert (await list_methods(invoice.owner))[0]["isDisabled"] is is_disabled


async def test_disabling_a_mandate_fails_its_unbatched_debits(harness):
    invoice, _ = await create_batched_invoice(harness)
    later_invoice = await create_invoice(harness, invoice.owner)

    read_body(await invoice.post_return("AC04"))

    assert await later_invoice.fetch_state() == "failed"


async def test_retry_returns_409_for_a_disabled_mandate(harness):
    invoice, _ = await create_batched_invoice(harness)
    read_body(await invoice.post_return("AC04"))
    [mandate] = await list_methods(invoice.owner)

    response = await invoice.post_retry(paymentMethodId=mandate["id"])

    assert read_error(response) == (409, "payment_method_unusable")
