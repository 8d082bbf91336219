from datetime import timedelta

import pytest

from tests.support.builders import create_crew, create_photo
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_finished_job, create_scheduled_job, create_started_job


async def reassign_visit(job):
    assignment = job.build_assignment(crewId=(await create_crew(job.harness, "Carmen Ortega")).id)
    read_body(await job.agent.post(f"/visits/{job.visit_id}/reassign", assignment))


async def test_departure_tells_the_owner_once(harness):
    job = await create_scheduled_job(harness)

    for _ in range(2):
        read_body(await job.crew.post(f"/visits/{job.visit_id}/depart"))

    assert (await job.fetch_visit())["status"] == "en_route"
    assert harness.list_push_titles(job.owner).count("The crew is on the way") == 1


async def test_start_needs_a_check_in(harness):
    job = await create_scheduled_job(harness)

    assert read_error(await job.post_event("start")) == (409, "check_in_required")


async def test_finish_needs_a_start_and_so_a_before_photo(harness):
    job = await create_scheduled_job(harness)
    await job.post_check_in()

    assert read_error(await job.post_event("finish")) == (409, "invalid_state")


async def test_finish_needs_a_photo(harness):
    job = await create_started_job(harness)

    response = await job.post_event("finish", photoKey=None)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoKey"])


async def test_finish_cannot_reuse_the_before_photo(harness):
    job = await create_started_job(harness)
    before_key = (await job.fetch_visit())["events"][0]["photoKey"]

    assert read_error(await job.post_event("finish", photoKey=before_key)) == (
        409,
        "photo_required",
    )


async def test_each_event_stores_its_photo_in_the_matching_phase(harness):
    job = await create_started_job(harness)

    for event_type in ("pause", "resume", "finish"):
        read_body(await job.post_event(event_type))

    phases = [photo["phase"] for photo in (await job.fetch_visit())["photos"]]
    assert phases == ["before", "during", "during", "after"]


async def test_worked_time_excludes_pauses(harness):
    job = await create_scheduled_job(harness)
    await job.post_check_in()
    start_time = harness.now

    for event_type, minutes in (("start", 0), ("pause", 30), ("resume", 90), ("finish", 100)):
        await job.post_event(event_type, at=(start_time + timedelta(minutes=minutes)).isoformat())

    assert (await job.fetch_visit())["workedSeconds"] == 40 * 60


async def test_finish_stamped_before_start_is_applied_and_flagged(harness):
    job = await create_started_job(harness)

    await job.post_event("finish", at=(harness.now - timedelta(hours=1)).isoformat())

    visit = await job.fetch_visit()
    assert (visit["status"], visit["workedSeconds"]) == ("finished", 0)
    assert [event["flag"] for event in visit["events"]] == [None, "clock_moved_back"]


async def test_repeated_event_with_one_key_is_stored_once(harness):
    job = await create_started_job(harness)
    body = {
        "type": "pause",
        "at": harness.now.isoformat(),
        "photoKey": await create_photo(job.crew),
    }

    for _ in range(2):
        read_body(await job.crew.post(f"/visits/{job.visit_id}/events", body, key="queued"))

    assert [event["type"] for event in (await job.fetch_visit())["events"]] == ["start", "pause"]


async def test_event_from_a_replaced_crew_is_kept_flagged_and_changes_no_status(harness):
    job = await create_scheduled_job(harness)
    await reassign_visit(job)

    read_body(await job.post_event("start"))

    visit = await job.fetch_visit()
    assert (visit["status"], visit["events"][0]["flag"]) == ("scheduled", "assignment_ended")


async def test_replaced_crew_loses_the_visit_and_the_request_photos(harness):
    job = await create_scheduled_job(harness)
    [photo_key] = (await job.fetch_request())["photoKeys"]

    await reassign_visit(job)

    for path in (f"/visits/{job.visit_id}", f"/files/{photo_key}"):
        assert (await job.crew.get(path)).status_code == 404


async def test_crews_list_holds_the_request_photos_and_no_price(harness):
    job = await create_scheduled_job(harness)

    [visit] = read_body(await job.crew.get("/visits"))["items"]

    assert visit["request"]["photoKeys"] == (await job.fetch_request())["photoKeys"]
    assert visit["priceCents"] is None


async def test_yesterdays_scheduled_visit_is_overdue_for_every_role(harness):
    job = await create_scheduled_job(harness)

    await harness.advance_time(days=2)

    for user in (job.owner, job.crew, job.agent):
        assert read_body(await user.get("/visits?status=scheduled"))["items"][0]["isOverdue"]


@pytest.mark.parametrize(("day", "expected_count"), [("2027-08-01", 0), ("2027-08-02", 1)])
async def test_date_filter_uses_the_day_in_spain(harness, day, expected_count):
    job = await create_scheduled_job(harness)
    assignment = job.build_assignment(scheduledAt="2027-08-01T22:30:00Z")
    read_body(await job.agent.post(f"/visits/{job.visit_id}/reassign", assignment))

    page = read_body(await job.crew.get(f"/visits?startDate={day}&endDate={day}"))

    assert len(page["items"]) == expected_count


async def test_owner_can_download_an_extra_photo_sent_after_finish(harness):
    job = await create_finished_job(harness)
    file_key = await create_photo(job.crew)
    body = {"phase": "after", "fileKey": file_key, "takenAt": harness.now.isoformat()}

    read_body(await job.crew.post(f"/visits/{job.visit_id}/photos", body))

    assert (await job.owner.get(f"/files/{file_key}")).status_code == 200


@pytest.mark.parametrize("create_job", [create_scheduled_job, create_started_job])
async def test_abandoning_returns_the_request_to_support_at_no_charge(harness, create_job):
    job = await create_job(harness)

    read_body(await job.post_abandonment())

    request = read_body(await job.agent.get(f"/requests/{job.request_id}"))
    assert (request["status"], request["invoice"]) == ("accepted", None)
    assert "schedule_visit" in request["allowedActions"]


async def test_finished_visit_cannot_be_abandoned(harness):
    job = await create_finished_job(harness)

    assert read_error(await job.post_abandonment()) == (409, "invalid_state")
