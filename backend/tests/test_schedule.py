"""The schedule, crew suggestions and days off."""

import pytest

from jacaranda.models.professionals import Professional
from tests.support.builders import create_crew, create_owner, create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_accepted_job
from tests.support.scheduling import (
    TODAY,
    TOMORROW,
    create_job_at,
    create_unassigned_plan_job,
    post_days_off,
)

TOMORROW_MORNING = "2027-01-12T09:00:00Z"


async def fetch_crew_days(agent, crew_id):
    crews = read_body(await agent.get(f"/schedule?startDate={TODAY}"))["crews"]
    return next(crew["days"] for crew in crews if crew["crewId"] == crew_id)


async def fetch_suggestions(job, scheduled_at=TOMORROW_MORNING):
    target = {"visitId": job.visit_id} if job.visit_id else {"requestId": job.request_id}
    query = target | {"scheduledAt": scheduled_at}
    return read_body(await job.agent.get("/schedule/suggestions", params=query))["items"]


async def list_periods(agent, crew):
    periods = read_body(await agent.get(f"/days-off?crewId={crew.id}"))["items"]
    return [(period["startDate"], period["endDate"]) for period in periods]


async def test_schedule_lists_a_visit_on_its_spanish_day(harness):
    job = await create_job_at(harness, "2027-01-12T23:30:00Z")

    days = await fetch_crew_days(job.agent, job.crew.id)

    assert [day["date"] for day in days if day["visits"]] == ["2027-01-13"]


async def test_schedule_lists_visits_without_a_crew(harness):
    job = await create_unassigned_plan_job(harness)

    days = await fetch_crew_days(job.agent, None)

    assert [visit["id"] for day in days for visit in day["visits"]] == [job.visit_id]


async def test_schedule_marks_visits_under_two_hours_apart_as_overlapping(harness):
    job = await create_job_at(harness, TOMORROW_MORNING)
    for time in ("10:59", "12:59"):
        await create_job_at(harness, f"{TOMORROW}T{time}:00Z", crew=job.crew)

    days = await fetch_crew_days(job.agent, job.crew.id)

    assert [visit["hasOverlap"] for visit in days[1]["visits"]] == [True, True, False]


async def test_schedule_marks_both_ends_of_a_period_off(harness):
    agent, crew = await create_support_agent(harness), await create_crew(harness)
    read_body(await post_days_off(agent, crew, TOMORROW, "2027-01-13"))

    days = await fetch_crew_days(agent, crew.id)

    assert [day["date"] for day in days if day["isDayOff"]] == [TOMORROW, "2027-01-13"]


async def test_suggestions_rank_the_preferred_professional_and_then_the_category(harness):
    await create_crew(harness, "Electrician", categories=["electrical"])
    await create_crew(harness, "Unvetted", vetted=False)
    await create_crew(harness, "Gardener", categories=["garden"])
    [gardener] = await harness.list_rows(Professional, categories=["garden"])
    job = await create_accepted_job(harness, preferredProId=str(gardener.id))

    suggestions = await fetch_suggestions(job)

    assert [(item["professional"]["name"], item["reason"]) for item in suggestions] == [
        ("Gardener", "preferred"),
        ("Mateo Ruiz", "category"),
        ("Electrician", "other"),
    ]


async def test_suggestions_rank_the_usual_crew_of_a_plan_first(harness):
    usual_crew = await create_crew(harness, categories=["garden"])
    job = await create_unassigned_plan_job(harness, usual_crew)

    first, *_ = await fetch_suggestions(job)

    assert (first["professional"]["userId"], first["reason"]) == (usual_crew.id, "usual_crew")


async def test_suggestions_warn_of_overlaps_and_days_off_and_rank_them_last(harness):
    absent_crew = await create_crew(harness)
    booked_job = await create_job_at(harness, "2027-01-12T08:00:00Z")
    job = await create_accepted_job(harness)
    read_body(await post_days_off(job.agent, absent_crew, TOMORROW))

    suggestions = await fetch_suggestions(job)

    assert [
        (item["professional"]["userId"], len(item["overlappingVisits"]), item["isDayOff"])
        for item in suggestions
    ] == [(job.crew.id, 0, False), (booked_job.crew.id, 1, False), (absent_crew.id, 0, True)]


async def test_visit_does_not_overlap_itself(harness):
    job = await create_job_at(harness, TOMORROW_MORNING)

    [suggestion] = await fetch_suggestions(job)

    assert (suggestion["overlappingVisits"], suggestion["visitCount"]) == ([], 0)


async def test_suggestions_return_422_without_a_request_or_visit(harness):
    agent = await create_support_agent(harness)

    response = await agent.get("/schedule/suggestions", params={"scheduledAt": TOMORROW_MORNING})

    assert read_error(response) == (422, "invalid_input")


async def test_day_move_preview_warns_of_the_target_crew_and_moves_nothing(harness):
    job = await create_job_at(harness, TOMORROW_MORNING)
    target_crew = (await create_job_at(harness, "2027-01-13T10:00:00Z")).crew
    read_body(await post_days_off(job.agent, target_crew, "2027-01-13"))
    source = {"crewId": job.crew.id, "date": TOMORROW}
    target = {"targetCrewId": target_crew.id, "targetDate": "2027-01-13"}

    preview = read_body(await job.agent.get("/schedule/move-day", params=source | target))

    assert (preview["isDayOff"], preview["visits"][0]["hasOverlap"]) == (True, True)
    assert (await job.fetch_visit())["crewId"] == job.crew.id


async def test_day_move_preview_warns_of_moved_visits_that_overlap_each_other(harness):
    job = await create_job_at(harness, TOMORROW_MORNING)
    await create_job_at(harness, TOMORROW_MORNING, crew=job.crew)
    source = {"crewId": job.crew.id, "date": TOMORROW}
    target = {"targetCrewId": (await create_crew(harness)).id, "targetDate": TOMORROW}

    preview = read_body(await job.agent.get("/schedule/move-day", params=source | target))

    assert [visit["hasOverlap"] for visit in preview["visits"]] == [True, True]


async def test_overlapping_periods_off_are_merged(harness):
    agent, crew = await create_support_agent(harness), await create_crew(harness)
    read_body(await post_days_off(agent, crew, "2027-02-01", "2027-02-05"))
    read_body(await post_days_off(agent, crew, "2027-03-01"))

    read_body(await post_days_off(agent, crew, "2027-02-05", "2027-02-09"))

    expected_periods = [("2027-02-01", "2027-02-09"), ("2027-03-01", "2027-03-01")]
    assert await list_periods(agent, crew) == expected_periods


async def test_deleted_period_off_is_not_listed(harness):
    agent, crew = await create_support_agent(harness), await create_crew(harness)
    period = read_body(await post_days_off(agent, crew, TOMORROW))

    read_body(await agent.delete(f"/days-off/{period['id']}"))

    assert await list_periods(agent, crew) == []


@pytest.mark.parametrize(
    ("dates", "expected_code"),
    [((TOMORROW, TODAY), "end_before_start"), (("2027-01-04", "2027-01-10"), "date_in_past")],
)
async def test_days_off_return_422_with_the_cause(harness, dates, expected_code):
    agent, crew = await create_support_agent(harness), await create_crew(harness)

    assert read_error(await post_days_off(agent, crew, *dates)) == (422, expected_code)


async def test_days_off_return_404_for_an_owner(harness):
    agent, owner = await create_support_agent(harness), await create_owner(harness)

    assert read_error(await post_days_off(agent, owner, TOMORROW)) == (404, "not_found")
