import asyncio

from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from tests.support.builders import create_default_card
from tests.support.harness import read_error
from tests.support.jobs import create_approved_job, create_finished_job, create_started_job


async def test_approve_visit_completes_the_request(harness):
    job = await create_approved_job(harness)

    assert (await job.fetch_request())["status"] == "completed"


async def test_approve_visit_writes_a_log_entry(harness):
    await create_approved_job(harness, description="The pool pump hums")

    assert [entry.title for entry in await harness.list_rows(LogEntry)] == ["The pool pump hums"]


async def test_approve_visit_invoices_the_quoted_total_with_vat(harness):
    job = await create_approved_job(harness)

    invoice = (await job.fetch_request())["invoice"]

    assert (invoice["totalCents"], invoice["vatCents"]) == (11500, 1996)


async def test_approve_visit_returns_409_before_finish(harness):
    job = await create_started_job(harness)

    response = await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert read_error(response) == (409, "invalid_state")


async def test_eight_concurrent_approvals_give_one_invoice_and_one_charge(harness):
    job = await create_finished_job(harness)
    await create_default_card(harness, job.owner)

    await asyncio.gather(*(job.owner.post(f"/visits/{job.visit_id}/approve") for _ in range(8)))

    assert (len(await harness.list_rows(Invoice)), len(harness.fakes.payment.charges)) == (1, 1)


async def test_repeated_approval_with_one_key_returns_the_same_invoice(harness):
    job = await create_finished_job(harness)
    path = f"/visits/{job.visit_id}/approve"

    responses = [await job.owner.post(path, key="tap") for _ in range(3)]

    assert len({response.json()["invoice"]["id"] for response in responses}) == 1


async def test_visit_is_approved_automatically_after_seven_days(harness):
    job = await create_finished_job(harness)

    await harness.advance_time(days=7)

    assert (await job.fetch_visit())["status"] == "approved"
