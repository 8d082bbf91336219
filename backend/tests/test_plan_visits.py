import asyncio
from datetime import date, timedelta
from random import Random

import pytest
from sqlalchemy import update

from jacaranda.core.clock import get_business_date
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from jacaranda.models.price_items import PriceItem
from jacaranda.models.professionals import Professional
from tests.support.harness import read_body
from tests.support.plans import (
    assign_first_visit,
    create_plan,
    finish_first_visit,
    list_plan_visits,
)


async def list_visit_dates(plan, **filters):
    return [visit["scheduledAt"][:10] for visit in await list_plan_visits(plan, **filters)]


async def test_visit_within_seven_days_is_booked_at_sign_up_and_shown_on_home(harness):
    plan = await create_plan(harness)

    [visit] = read_body(await plan.owner.get("/home"))["upcomingVisits"]

    assert (visit["planId"], visit["scheduledAt"]) == (plan.record["id"], "2027-01-13T08:00:00Z")


@pytest.mark.parametrize(("hours", "expected_dates"), [(46, []), (47, ["2027-01-20"])])
async def test_visit_is_booked_exactly_seven_days_ahead(harness, hours, expected_dates):
    plan = await create_plan(harness, startDate="2027-01-20")

    await harness.advance_time(hours=hours)

    assert await list_visit_dates(plan) == expected_dates


async def test_concurrent_schedulers_book_each_occurrence_once(harness):
    plan = await create_plan(harness)
    harness.fakes.clock.advance_time(timedelta(days=3))

    await asyncio.gather(*(run_due_jobs(harness.runtime) for _ in range(3)))

    assert await list_visit_dates(plan) == ["2027-01-13", "2027-01-20"]


@pytest.mark.parametrize("seed", range(4))
async def test_scheduler_outages_of_up_to_a_week_lose_no_occurrence(harness, seed):
    random = Random(seed)
    start_date = date(2027, 3, 1) + timedelta(days=random.randrange(14))
    await harness.advance_time(days=48)
    plan = await create_plan(harness, startDate=start_date.isoformat())

    for _ in range(8):
        await harness.advance_time(hours=random.choice([168, random.randrange(1, 168)]))

    last_date = get_business_date(harness.now + timedelta(days=6))
    week_count = (last_date - start_date).days // 7 + 1
    expected_dates = [str(start_date + timedelta(weeks=index)) for index in range(week_count)]
    assert await list_visit_dates(plan, endDate=str(last_date)) == expected_dates


async def test_longer_outage_books_no_visit_for_a_day_that_has_passed(harness):
    plan = await create_plan(harness)

    await harness.advance_time(days=21)

    assert await list_visit_dates(plan) == ["2027-01-13", "2027-02-03"]


async def test_later_visits_go_to_the_crew_that_support_assigned_first(harness):
    job = await assign_first_visit(harness, await create_plan(harness))

    await harness.advance_time(days=3)

    assert len(read_body(await job.crew.get("/visits"))["items"]) == 2


async def test_visit_has_no_crew_when_the_usual_one_is_no_longer_vetted(harness):
    plan = await create_plan(harness)
    await assign_first_visit(harness, plan)
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(update(Professional).values(vetted=False))

    await harness.advance_time(days=3)

    assert (await list_plan_visits(plan))[1]["crewId"] is None


async def test_approved_visit_is_logged_and_invoiced_at_the_sign_up_price(harness):
    job = await finish_first_visit(harness, await create_plan(harness))
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(update(PriceItem).values(unit_cents=9900))

    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve"))

    assert [invoice.total_cents for invoice in await harness.list_rows(Invoice)] == [6500]
    assert [str(entry.visit_id) for entry in await harness.list_rows(LogEntry)] == [job.visit_id]


@pytest.mark.parametrize(("keep", "expected_status"), [(True, "scheduled"), (False, "cancelled")])
async def test_pausing_keeps_or_cancels_the_booked_visit_and_books_no_more(
    harness, keep, expected_status
):
    plan = await create_plan(harness)

    read_body(await plan.owner.post(f"{plan.path}/pause", {"keepBookedVisits": keep}))
    await harness.advance_time(days=7)

    assert [visit["status"] for visit in await list_plan_visits(plan)] == [expected_status]


@pytest.mark.parametrize("keep", [True, False])
async def test_resuming_before_the_paused_visit_leaves_one_visit_on_its_day(harness, keep):
    plan = await create_plan(harness)
    read_body(await plan.owner.post(f"{plan.path}/pause", {"keepBookedVisits": keep}))

    read_body(await plan.owner.post(f"{plan.path}/resume"))

    assert await list_visit_dates(plan, status="scheduled") == ["2027-01-13"]


async def test_resuming_books_no_past_visit(harness):
    plan = await create_plan(harness)
    read_body(await plan.owner.post(f"{plan.path}/pause", {"keepBookedVisits": False}))
    await harness.advance_time(days=30)

    read_body(await plan.owner.post(f"{plan.path}/resume"))

    assert await list_visit_dates(plan, status="scheduled") == ["2027-02-17"]


async def test_cancelling_removes_the_booked_visit_and_tells_its_crew(harness):
    plan = await create_plan(harness)
    job = await assign_first_visit(harness, plan)

    read_body(await plan.owner.post(f"{plan.path}/cancel"))

    assert (await job.fetch_visit())["status"] == "cancelled"
    assert harness.list_push_titles(job.crew)[-1] == "Job removed: Villa Azahar"


async def test_cancelling_keeps_the_follow_up_of_a_revision(harness):
    plan = await create_plan(harness)
    job = await finish_first_visit(harness, plan)
    visit_path = f"/visits/{job.visit_id}"
    read_body(await job.owner.post(f"{visit_path}/request-revision", {"reason": "Still green"}))
    read_body(await job.agent.post(f"{visit_path}/follow-up", job.build_assignment()))

    read_body(await plan.owner.post(f"{plan.path}/cancel"))

    assert await list_visit_dates(plan, status="scheduled") == ["2027-01-12"]
