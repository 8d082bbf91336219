from datetime import timedelta

import pytest

from jacaranda.models.invoices import Invoice
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_finished_job, create_revised_job


async def finish_follow_up(job):
    await job.book_visit()
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    read_body(await job.post_event("finish"))


async def create_twice_revised_job(harness):
    job = await create_revised_job(harness)
    await finish_follow_up(job)
    read_body(await job.post_revision())
    return job


async def post_closure(job, issue_invoice):
    body = {"reason": "The pump meets its specification", "issueInvoice": issue_invoice}
    return await job.agent.post(f"/requests/{job.request_id}/close", body)


async def test_revision_returns_the_request_to_scheduled(harness):
    job = await create_revised_job(harness)

    request = await job.fetch_request()

    assert (request["status"], request["visits"][0]["status"]) == (
        "scheduled",
        "revision_requested",
    )


async def test_revision_needs_a_reason(harness):
    job = await create_finished_job(harness)

    assert read_error(await job.post_revision(reason=" ")) == (422, "invalid_input")


async def test_revision_stops_the_automatic_approval(harness):
    await create_revised_job(harness)

    await harness.advance_time(days=8)

    assert await harness.list_rows(Invoice) == []


async def test_revision_is_refused_after_seven_days_even_before_the_scheduler_runs(harness):
    job = await create_finished_job(harness)
    harness.fakes.clock.advance_time(timedelta(days=7))

    assert read_error(await job.post_revision()) == (409, "invalid_state")


async def test_follow_up_shows_its_crew_the_owners_reason(harness):
    job = await create_revised_job(harness)

    await job.book_visit()

    visit = read_body(await job.crew.get(f"/visits/{job.visit_id}"))
    assert visit["previousRevisionReason"] == "It still hums"


async def test_follow_up_is_free(harness):
    job = await create_revised_job(harness)
    await finish_follow_up(job)

    await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert [invoice.total_cents for invoice in await harness.list_rows(Invoice)] == [11500]


async def test_support_cannot_close_after_one_revision(harness):
    job = await create_revised_job(harness)

    assert read_error(await post_closure(job, issue_invoice=True)) == (409, "invalid_state")


@pytest.mark.parametrize(
    ("issue_invoice", "expected_status"), [(True, "completed"), (False, "cancelled")]
)
async def test_support_can_close_after_two_revisions(harness, issue_invoice, expected_status):
    job = await create_twice_revised_job(harness)

    request = read_body(await post_closure(job, issue_invoice))

    assert (request["status"], bool(request["invoice"])) == (expected_status, issue_invoice)


async def test_closing_after_an_abandoned_follow_up_invoices_the_finished_visit(harness):
    job = await create_twice_revised_job(harness)
    finished_visit_id = job.visit_id
    await job.book_visit()
    read_body(await job.post_abandonment())

    read_body(await post_closure(job, issue_invoice=True))

    assert [str(row.visit_id) for row in await harness.list_rows(Invoice)] == [finished_visit_id]
