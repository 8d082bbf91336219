"""Booking, reassigning and cancelling visits, and moving a crew member's day."""

from datetime import datetime

import pytest

from jacaranda.models.plans import Plan
from tests.support.builders import create_crew
from tests.support.harness import read_body, read_error
from tests.support.jobs import (
    create_accepted_job,
    create_quoted_job,
    create_scheduled_job,
    create_started_job,
)
from tests.support.scheduling import (
    TOMORROW,
    abandon_visit,
    create_job_at,
    create_unassigned_plan_job,
    list_queue_kinds,
)


async def post_reassignment(job, **overrides):
    body = job.build_assignment(**overrides)
    return await job.agent.post(f"/visits/{job.visit_id}/reassign", body)


async def post_day_move(job, **overrides):
    body = {"crewId": job.crew.id, "date": TOMORROW, "targetDate": TOMORROW}
    return await job.agent.post("/schedule/move-day", body | overrides)


async def test_booking_returns_409_before_the_quote_is_accepted(harness):
    job = await create_quoted_job(harness)

    response = await job.agent.post(f"/requests/{job.request_id}/visits", job.build_assignment())

    assert read_error(response) == (409, "invalid_state")


async def test_booking_returns_422_for_an_unvetted_professional(harness):
    job = await create_accepted_job(harness, crew=await create_crew(harness, vetted=False))

    response = await job.agent.post(f"/requests/{job.request_id}/visits", job.build_assignment())

    assert read_error(response) == (422, "crew_not_bookable")


async def test_reassignment_returns_422_for_a_past_day(harness):
    job = await create_scheduled_job(harness)

    response = await post_reassignment(job, scheduledAt="2027-01-10T22:59:00Z")

    assert read_error(response) == (422, "date_in_past")


async def test_reassignment_returns_409_after_work_has_started(harness):
    job = await create_started_job(harness)

    assert read_error(await post_reassignment(job)) == (409, "invalid_state")


async def test_reassignment_tells_the_owner_and_both_crews(harness):
    job = await create_scheduled_job(harness)
    substitute = await create_crew(harness, "Carmen Soto")

    read_body(await post_reassignment(job, crewId=substitute.id))

    assert [harness.list_push_titles(user)[-1] for user in (job.owner, job.crew, substitute)] == [
        "Visit changed for Villa Azahar",
        "Job removed: Villa Azahar",
        "Job at Villa Azahar",
    ]


async def test_rescheduling_tells_the_crew_that_the_job_moved(harness):
    job = await create_scheduled_job(harness)

    read_body(await post_reassignment(job, scheduledAt="2027-01-14T10:00:00Z"))

    assert harness.list_push_titles(job.crew) == ["Job at Villa Azahar", "Job moved: Villa Azahar"]


async def test_reassignment_without_a_change_tells_nobody(harness):
    job = await create_job_at(harness, "2027-01-12T09:00:00Z")
    push_count = len(harness.fakes.push.pushes)

    read_body(await post_reassignment(job, scheduledAt="2027-01-12T10:00:00+01:00"))

    assert len(harness.fakes.push.pushes) == push_count


async def test_plan_adopts_its_first_crew(harness):
    job = await create_unassigned_plan_job(harness)

    read_body(await post_reassignment(job))

    [plan] = await harness.list_rows(Plan)
    assert str(plan.crew_id) == job.crew.id


async def test_cancelling_a_plan_visit_tells_the_owner(harness):
    job = await create_unassigned_plan_job(harness)

    visit = read_body(await job.agent.post(f"/visits/{job.visit_id}/cancel"))

    assert visit["status"] == "cancelled"
    assert harness.list_push_titles(job.owner)[-1] == "Visit cancelled at Villa Azahar"


async def test_cancelling_an_abandoned_plan_visit_removes_it_from_the_queue(harness):
    job = await create_unassigned_plan_job(harness)
    read_body(await post_reassignment(job))
    await abandon_visit(job)

    read_body(await job.agent.post(f"/visits/{job.visit_id}/cancel"))

    assert await list_queue_kinds(job.agent) == []


async def test_cancelling_returns_409_for_the_visit_of_a_request(harness):
    job = await create_scheduled_job(harness)

    response = await job.agent.post(f"/visits/{job.visit_id}/cancel")

    assert read_error(response) == (409, "invalid_state")


async def test_released_visit_returns_to_the_queue_and_its_crew_is_told(harness):
    job = await create_started_job(harness)

    read_body(await job.agent.post(f"/visits/{job.visit_id}/release"))

    assert await list_queue_kinds(job.agent) == ["abandoned_visit"]
    assert harness.list_push_titles(job.crew)[-1] == "Job removed: Villa Azahar"


async def test_release_returns_409_before_work_has_started(harness):
    job = await create_scheduled_job(harness)

    response = await job.agent.post(f"/visits/{job.visit_id}/release")

    assert read_error(response) == (409, "invalid_state")


async def test_day_move_reassigns_the_unstarted_visits_of_that_spanish_day(harness):
    started_job = await create_started_job(harness)
    crew, substitute = started_job.crew, await create_crew(harness, "Carmen Soto")
    first_job = await create_job_at(harness, "2027-01-11T23:00:00Z", crew=crew)
    next_day_job = await create_job_at(harness, "2027-01-12T23:00:00Z", crew=crew)

    read_body(await post_day_move(started_job, targetCrewId=substitute.id))

    jobs = (first_job, started_job, next_day_job)
    crew_ids = [(await job.fetch_visit())["crewId"] for job in jobs]
    assert crew_ids == [substitute.id, crew.id, crew.id]


async def test_day_move_keeps_the_spanish_time_across_a_clock_change(harness):
    job = await create_job_at(harness, "2027-03-26T08:00:00Z")
    dates = {"date": "2027-03-26", "targetDate": "2027-03-29"}

    read_body(await post_day_move(job, targetCrewId=job.crew.id, **dates))

    scheduled_at = datetime.fromisoformat((await job.fetch_visit())["scheduledAt"])
    assert scheduled_at == datetime.fromisoformat("2027-03-29T07:00:00Z")


async def test_day_move_without_a_crew_returns_the_visits_to_the_queue(harness):
    job = await create_scheduled_job(harness)

    read_body(await post_day_move(job))

    assert await list_queue_kinds(job.agent) == ["unassigned_visit"]
    assert harness.list_push_titles(job.owner)[-1] == "We are finding another professional"


async def test_day_move_marks_the_day_off(harness):
    job = await create_scheduled_job(harness)

    read_body(await post_day_move(job, markDayOff=True))

    [period] = read_body(await job.agent.get(f"/days-off?crewId={job.crew.id}"))["items"]
    assert (period["startDate"], period["endDate"]) == (TOMORROW, TOMORROW)


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({}, (422, "nothing_changed")),
        ({"targetDate": "2027-01-10"}, (422, "date_in_past")),
        ({"date": "2027-01-20"}, (409, "no_visits_to_move")),
    ],
)
async def test_day_move_is_refused_with_the_cause(harness, overrides, expected_error):
    job = await create_scheduled_job(harness)

    response = await post_day_move(job, targetCrewId=job.crew.id, **overrides)

    assert read_error(response) == expected_error
