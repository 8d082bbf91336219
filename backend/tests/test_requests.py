import asyncio
from uuid import uuid4

import pytest

from jacaranda.models.requests import ServiceRequest
from tests.support.builders import create_owner, create_photo, create_property, create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.jobs import (
    build_request_input,
    create_approved_job,
    create_revised_job,
    create_scheduled_job,
    create_started_job,
    create_submitted_job,
)


@pytest.fixture
async def owner(harness):
    return await create_owner(harness)


@pytest.fixture
async def request_input(owner):
    return await build_request_input(owner, (await create_property(owner))["id"])


async def test_created_request_equals_its_later_read(owner, request_input):
    created = read_body(await owner.post("/requests", request_input))

    assert created == read_body(await owner.get(f"/requests/{created['id']}"))
    assert (created["status"], created["allowedActions"]) == ("submitted", ["cancel"])


async def test_request_without_a_scan_result_is_other_and_normal(owner, request_input):
    del request_input["category"], request_input["urgency"]

    request = read_body(await owner.post("/requests", request_input))

    assert (request["category"], request["urgency"]) == ("other", "normal")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"description": " too short "}, {"description": "string_too_short"}),
        ({"description": "x" * 1001}, {"description": "string_too_long"}),
        ({"photoKeys": []}, {"photoKeys": "too_short"}),
        ({"photoKeys": [str(uuid4()) for _ in range(6)]}, {"photoKeys": "too_long"}),
    ],
)
async def test_create_request_enforces_its_limits(owner, request_input, overrides, expected_fields):
    response = await owner.post("/requests", request_input | overrides)

    assert response.json()["fields"] == expected_fields


async def test_create_request_returns_404_for_another_owners_photo(harness, owner, request_input):
    foreign_key = await create_photo(await create_owner(harness))

    response = await owner.post("/requests", request_input | {"photoKeys": [foreign_key]})

    assert response.status_code == 404


async def test_create_request_returns_404_for_another_owners_property(
    harness, owner, request_input
):
    foreign_id = (await create_property(await create_owner(harness)))["id"]

    response = await owner.post("/requests", request_input | {"propertyId": foreign_id})

    assert response.status_code == 404


async def test_departed_preferred_professional_leaves_the_choice_to_support(owner, request_input):
    response = await owner.post("/requests", request_input | {"preferredProId": str(uuid4())})

    assert read_body(response)["preferredProId"] is None


async def test_emergency_notifies_support(harness, owner, request_input):
    agent = await create_support_agent(harness)

    await owner.post("/requests", request_input | {"urgency": "emergency"})

    assert harness.list_push_titles(agent) == ["Emergency at Villa Azahar"]


async def test_three_submissions_with_one_key_create_one_request(harness, owner, request_input):
    submissions = [owner.post("/requests", request_input, key="tap") for _ in range(3)]

    responses = await asyncio.gather(*submissions)

    [request] = await harness.list_rows(ServiceRequest)
    assert {read_body(response)["id"] for response in responses} == {str(request.id)}


async def test_request_and_concurrent_property_deletion_do_not_both_succeed(owner, request_input):
    responses = await asyncio.gather(
        owner.post("/requests", request_input),
        owner.delete(f"/properties/{request_input['propertyId']}"),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])


async def test_status_history_lists_the_whole_job_in_order(harness):
    job = await create_approved_job(harness)

    history = (await job.fetch_request())["statusHistory"]

    assert " ".join(change["status"] for change in history) == (
        "submitted quoted accepted scheduled in_progress awaiting_approval completed"
    )


async def test_list_filters_by_status(harness):
    submitted_job = await create_submitted_job(harness)
    await create_scheduled_job(harness, owner=submitted_job.owner)

    page = read_body(await submitted_job.owner.get("/requests?status=submitted&status=quoted"))

    assert [request["id"] for request in page["items"]] == [submitted_job.request_id]


async def test_owner_filter_does_not_reveal_another_owners_requests(harness, owner):
    job = await create_submitted_job(harness)

    assert read_body(await owner.get(f"/requests?ownerId={job.owner.id}"))["items"] == []


async def test_cancel_cancels_the_visit_and_tells_the_crew(harness):
    job = await create_scheduled_job(harness)

    await job.owner.post(f"/requests/{job.request_id}/cancel")

    assert (await job.fetch_visit())["status"] == "cancelled"
    assert harness.list_push_titles(job.crew)[-1] == "Job removed: Villa Azahar"


async def test_cancellation_by_support_tells_the_owner(harness):
    job = await create_submitted_job(harness)

    await job.agent.post(f"/requests/{job.request_id}/cancel")

    assert harness.list_push_titles(job.owner) == ["Your request was cancelled"]


@pytest.mark.parametrize("create_job", [create_started_job, create_revised_job])
async def test_cancel_returns_409_once_work_has_started(harness, create_job):
    job = await create_job(harness)

    response = await job.owner.post(f"/requests/{job.request_id}/cancel")

    assert read_error(response) == (409, "invalid_state")
