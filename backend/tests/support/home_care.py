"""Builders for home checks and what a crew reports on them."""

from datetime import timedelta

from tests.support.builders import (
    create_crew,
    create_owner,
    create_photo,
    create_property,
    create_support_agent,
)
from tests.support.harness import read_body
from tests.support.jobs import Job

# The list price of 3000 plus the call-out fee of 3500.
HOME_CHECK_CENTS = 6500


def build_home_check_input(property_id, **overrides):
    return {"propertyId": property_id, "confirmedTotalCents": HOME_CHECK_CENTS} | overrides


async def create_ordered_check(harness, previous=None, **owner_columns):
    """Order a check of a new property, or of the property of the job `previous`."""
    if previous:
        users, property_id = (previous.owner, previous.agent, previous.crew), previous.property_id
    else:
        owner = await create_owner(harness, **owner_columns)
        users = (owner, await create_support_agent(harness), await create_crew(harness))
        property_id = (await create_property(owner))["id"]
    request = read_body(await users[0].post("/home-checks", build_home_check_input(property_id)))
    return Job(harness, *users, property_id, request["id"])


async def create_booked_check(harness, previous=None, days_ahead=0, **owner_columns):
    job = await create_ordered_check(harness, previous, **owner_columns)
    scheduled_at = (harness.now + timedelta(days=days_ahead)).isoformat()
    assignment = job.build_assignment(scheduledAt=scheduled_at)
    visit = read_body(await job.agent.post(f"/requests/{job.request_id}/visits", assignment))
    job.visit_id = visit["id"]
    return job


async def finish_visit(job, **check_in):
    read_body(await job.post_check_in(**check_in))
    read_body(await job.post_event("start"))
    read_body(await job.post_event("finish"))
    return job


async def post_reading(job, kind, value, **overrides):
    body = {"kind": kind, "value": value, "takenAt": job.harness.now.isoformat()}
    if kind == "water_meter":
        body["photoKey"] = await create_photo(job.crew)
    return await job.crew.post(f"/visits/{job.visit_id}/readings", body | overrides)


async def create_second_check(harness, first_value=100, day_count=10):
    """Return a booked check, `day_count` days after one that read the meter."""
    first_job = await create_booked_check(harness)
    read_body(await post_reading(first_job, "water_meter", first_value))
    await harness.advance_time(days=day_count)
    return await create_booked_check(harness, first_job)


async def create_leak_alert(harness, previous=None):
    """Return a job whose reading raised an alert, and the alert's id."""
    first_job = await create_booked_check(harness, previous)
    read_body(await post_reading(first_job, "water_meter", 100))
    harness.fakes.clock.advance_time(timedelta(days=10))
    job = await create_booked_check(harness, first_job)
    read_body(await post_reading(job, "water_meter", 104.5))
    return job, (await fetch_care_status(job))["openLeakAlertId"]


async def create_finding(job, **overrides):
    body = {"note": "Cracked tile on the roof", "photoKeys": [await create_photo(job.crew)]}
    return read_body(await job.crew.post(f"/visits/{job.visit_id}/findings", body | overrides))


async def create_stay(job, start_date, end_date):
    body = {"startDate": start_date, "endDate": end_date}
    path = f"/properties/{job.property_id}/occupancy-periods"
    return read_body(await job.owner.post(path, body))


async def update_care_settings(job, **patch):
    return read_body(await job.owner.patch(f"/properties/{job.property_id}/care", patch))


async def fetch_care_status(job):
    return read_body(await job.owner.get(f"/properties/{job.property_id}/care"))


async def fetch_report(job, user=None):
    return read_body(await (user or job.owner).get(f"/visit-reports/{job.visit_id}"))
