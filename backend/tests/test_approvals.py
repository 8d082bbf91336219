import asyncio
from datetime import date

import pytest

from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from tests.support.builders import create_crew, create_default_card
from tests.support.harness import read_error
from tests.support.jobs import (
    create_approved_job,
    create_finished_job,
    create_scheduled_job,
    create_started_job,
)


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


async def test_approval_period_starts_when_the_server_receives_finish(harness):
    job = await create_started_job(harness)
    captured_at = harness.now.isoformat()
    await harness.advance_time(days=3)
    await job.post_event("finish", at=captured_at)

    await harness.advance_time(days=6, hours=23)

    assert (await job.fetch_visit())["status"] == "finished"


@pytest.mark.parametrize(
    ("captured_at", "expected_date"),
    [
        ("2027-01-11T23:30:00Z", date(2027, 1, 12)),
        ("2001-01-01T10:05:00Z", date(2027, 1, 14)),
        ("2031-01-01T10:05:00Z", date(2027, 1, 14)),
    ],
    ids=["sent_late", "clock_in_the_past", "clock_in_the_future"],
)
async def test_service_date_is_the_plausible_day_of_finish_in_spain(
    harness, captured_at, expected_date
):
    job = await create_scheduled_job(harness)
    await job.post_check_in()
    await harness.advance_time(days=3)
    await job.post_event("start", at=captured_at)
    await job.post_event("finish", at=captured_at)

    await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert [invoice.service_date for invoice in await harness.list_rows(Invoice)] == [expected_date]


async def test_approval_charges_the_default_card_and_pays_the_invoice(harness):
    job = await create_finished_job(harness)
    await create_default_card(harness, job.owner)

    await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert [charge.amount_cents for charge in harness.fakes.payment.charges.values()] == [11500]
    assert (await job.fetch_request())["invoice"]["status"] == "paid"


async def test_log_entry_holds_the_crews_note(harness):
    job = await create_finished_job(harness)
    await job.crew.put(f"/visits/{job.visit_id}/note", {"note": "<b>Pump</b> & filter"})

    await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert [entry.body for entry in await harness.list_rows(LogEntry)] == ["<b>Pump</b> & filter"]


async def test_rating_shown_is_the_mean_with_its_count(harness):
    crew = await create_crew(harness, rating_sum=9, rating_count=2)
    job = await create_finished_job(harness, crew=crew)

    response = await job.owner.post(f"/visits/{job.visit_id}/approve", {"rating": 5})

    professional = response.json()["professional"]
    assert (professional["rating"], professional["ratingCount"]) == (4.7, 3)


async def test_concurrent_approval_and_revision_do_not_both_succeed(harness):
    job = await create_finished_job(harness)

    responses = await asyncio.gather(
        job.post_revision(), job.owner.post(f"/visits/{job.visit_id}/approve")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
