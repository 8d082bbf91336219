from base64 import urlsafe_b64encode

import pytest

from tests.support.builders import create_owner, create_property, create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_scheduled_job, create_submitted_job

ANY_ID = "00000000-0000-4000-8000-000000000000"


async def fetch_page(user, path, **params):
    return read_body(await user.get(path, params=params))


def list_ids(*pages):
    return [item["id"] for page in pages for item in page["items"]]


async def test_exactly_full_last_page_has_no_cursor(harness):
    owner = await create_owner(harness)
    expected_ids = [(await create_property(owner))["id"] for _ in range(4)]

    first = await fetch_page(owner, "/properties", limit=2)
    second = await fetch_page(owner, "/properties", limit=2, cursor=first["nextCursor"])

    assert (list_ids(first, second), second["nextCursor"]) == (expected_ids, None)


async def test_insert_between_pages_repeats_and_skips_nothing(harness):
    owner = await create_owner(harness)
    jobs = [await create_submitted_job(harness, owner=owner) for _ in range(2)]
    first = await fetch_page(owner, "/requests", limit=1)

    await create_submitted_job(harness, owner=owner)

    second = await fetch_page(owner, "/requests", limit=1, cursor=first["nextCursor"])
    assert list_ids(first, second) == [job.request_id for job in reversed(jobs)]


async def test_rows_with_an_equal_time_span_pages(harness):
    jobs = [await create_scheduled_job(harness) for _ in range(2)]
    for job in jobs:
        assignment = job.build_assignment(scheduledAt="2027-02-01T09:00:00.123456Z")
        read_body(await job.agent.post(f"/visits/{job.visit_id}/reassign", assignment))

    first = await fetch_page(jobs[0].agent, "/visits", limit=1)
    second = await fetch_page(jobs[0].agent, "/visits", limit=1, cursor=first["nextCursor"])

    assert list_ids(first, second) == [job.visit_id for job in jobs]


@pytest.mark.parametrize(
    ("path", "sort_key"),
    [
        ("/requests", "not json"),
        ("/requests", "[1, 2]"),
        ("/quotable-items", '["\\u0000"]'),
        ("/visits", f'["0001-01-01T00:00:00+14:00", "{ANY_ID}"]'),
    ],
)
async def test_edited_cursor_is_refused(harness, path, sort_key):
    agent = await create_support_agent(harness)

    response = await agent.get(
        path, params={"cursor": urlsafe_b64encode(sort_key.encode()).decode()}
    )

    assert read_error(response) == (422, "invalid_cursor")


async def test_limit_is_at_most_100(harness):
    owner = await create_owner(harness)

    assert (await owner.get("/requests?limit=101")).json()["fields"] == {"limit": "less_than_equal"}
