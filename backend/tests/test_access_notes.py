import logging

import pytest
from sqlalchemy import select

from jacaranda.models.access import AccessEvent, AccessNotes
from jacaranda.models.base import load_metadata
from tests.support.builders import create_crew
from tests.support.harness import read_body
from tests.support.jobs import create_scheduled_job
from tests.support.plans import (
    ACCESS_NOTES,
    create_job_with_access_notes,
    list_access_events,
    save_access_notes,
)

SECRET_FRAGMENT = "Stopcock under"


@pytest.fixture
async def job(harness):
    return await create_job_with_access_notes(harness)


async def read_notes(user, job):
    return await user.get(f"/properties/{job.property_id}/access-notes")


async def list_readable_texts(crew, job):
    """Return what `crew` gets from both routes that serve the notes."""
    response = await read_notes(crew, job)
    items = read_body(await crew.get("/visit-access"))["items"]
    return [item["text"] for item in items + ([response.json()] if response.is_success else [])]


async def reassign_visit(job, **overrides):
    assignment = job.build_assignment(**overrides)
    read_body(await job.agent.post(f"/visits/{job.visit_id}/reassign", assignment))


async def test_owner_reads_the_notes_in_a_response_that_forbids_caching(job):
    response = await read_notes(job.owner, job)

    assert (response.json()["text"], response.headers["Cache-Control"]) == (
        ACCESS_NOTES,
        "no-store",
    )


async def test_empty_text_deletes_the_notes(harness, job):
    await save_access_notes(job, " ")

    assert await harness.list_rows(AccessNotes) == []


async def test_access_starts_at_spanish_midnight_on_the_day_before_the_visit(harness, job):
    await reassign_visit(job, scheduledAt="2027-01-13T08:00:00Z")
    await harness.advance_time(hours=13, minutes=59)
    assert await list_readable_texts(job.crew, job) == []

    await harness.advance_time(minutes=1)

    assert await list_readable_texts(job.crew, job) == [ACCESS_NOTES] * 2


async def test_access_ends_with_the_visit(job):
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    assert await list_readable_texts(job.crew, job) == [ACCESS_NOTES] * 2

    read_body(await job.post_event("finish"))

    assert await list_readable_texts(job.crew, job) == []


async def test_access_ends_when_the_request_is_cancelled(job):
    read_body(await job.owner.post(f"/requests/{job.request_id}/cancel"))

    assert await list_readable_texts(job.crew, job) == []


async def test_access_moves_to_the_new_crew_on_reassignment(harness, job):
    new_crew = await create_crew(harness)
    assert await list_readable_texts(new_crew, job) == []

    await reassign_visit(job, crewId=new_crew.id)

    assert await list_readable_texts(job.crew, job) == []
    assert await list_readable_texts(new_crew, job) == [ACCESS_NOTES] * 2


async def test_log_has_one_receipt_for_each_version_of_the_notes(job):
    await list_readable_texts(job.crew, job)
    await save_access_notes(job, "Gate 1111")
    await list_readable_texts(job.crew, job)
    await read_notes(job.owner, job)

    events = await list_access_events(job.owner, job.property_id)

    assert events == [("notes_received", "Mateo Ruiz")] * 2


async def test_log_has_one_receipt_for_two_open_visits_of_one_crew(harness, job):
    await create_scheduled_job(harness, owner=job.owner, property_id=job.property_id, crew=job.crew)

    await list_readable_texts(job.crew, job)

    assert len(await list_access_events(job.owner, job.property_id)) == 1


async def test_notes_reach_no_table_log_notification_or_other_response(harness, caplog):
    caplog.set_level(logging.DEBUG)
    job = await create_job_with_access_notes(harness)
    await list_readable_texts(job.crew, job)
    oversized_notes = {"text": ACCESS_NOTES * 50}

    responses = [
        await job.owner.put(f"/properties/{job.property_id}/access-notes", oversized_notes),
        await job.crew.get("/visits"),
        await job.agent.get(f"/properties/{job.property_id}"),
        await job.agent.get(f"/properties/{job.property_id}/access-events"),
    ]
    async with harness.runtime.open_autocommit() as context:
        tables = load_metadata().sorted_tables
        rows = [
            tuple(row) for table in tables for row in await context.session.execute(select(table))
        ]

    assert [response.status_code for response in responses] == [422, 200, 200, 200]
    outputs = [rows, caplog.text, vars(harness.fakes.push), vars(harness.fakes.mail)]
    assert SECRET_FRAGMENT not in repr(outputs + [response.text for response in responses])


async def test_deleting_the_property_deletes_its_notes_and_log(harness, job):
    await list_readable_texts(job.crew, job)
    read_body(await job.owner.post(f"/requests/{job.request_id}/cancel"))

    read_body(await job.owner.delete(f"/properties/{job.property_id}"))

    assert [*await harness.list_rows(AccessNotes), *await harness.list_rows(AccessEvent)] == []
