from tests.support.builders import create_owner
from tests.support.harness import read_body
from tests.support.jobs import (
    create_approved_job,
    create_finished_job,
    create_quoted_job,
    create_scheduled_job,
)


async def fetch_home(owner):
    return read_body(await owner.get("/home"))


async def test_home_of_a_new_owner_shows_nothing_of_other_owners(harness):
    await create_scheduled_job(harness)
    await create_quoted_job(harness)

    home = await fetch_home(await create_owner(harness))

    assert (home["properties"], home["actions"], home["upcomingVisits"]) == ([], [], [])


async def test_home_lists_the_quote_to_accept_and_the_work_to_approve(harness):
    job = await create_finished_job(harness)
    await create_quoted_job(harness, owner=job.owner)

    actions = (await fetch_home(job.owner))["actions"]

    assert [action["kind"] for action in actions] == ["accept_quote", "approve_work"]


async def test_home_drops_an_expired_quote(harness):
    job = await create_quoted_job(harness)

    await harness.advance_time(days=14)

    assert (await fetch_home(job.owner))["actions"] == []


async def test_home_keeps_an_overdue_visit(harness):
    job = await create_scheduled_job(harness)

    await harness.advance_time(days=2)

    [visit] = (await fetch_home(job.owner))["upcomingVisits"]
    assert (visit["crewName"], visit["isOverdue"]) == ("Mateo Ruiz", True)


async def test_home_shows_the_date_of_the_last_approved_visit(harness):
    job = await create_approved_job(harness)

    assert (await fetch_home(job.owner))["properties"][0]["lastVisitOn"] == "2027-01-11"
