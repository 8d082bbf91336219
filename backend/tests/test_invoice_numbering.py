"""Approvals race on two server processes, and some of them fail at the commit."""

import asyncio
import socket
import sys
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import replace
from pathlib import Path
from uuid import UUID

import pytest
from httpx import AsyncClient, Limits
from sqlalchemy import inspect, text

from jacaranda.models.invoices import Invoice
from jacaranda.models.quotes import Quote
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.models.visit_evidence import VisitEvent
from jacaranda.models.visits import Visit, VisitStatusChange
from tests.support.jobs import create_finished_job

APPROVAL_COUNT = 200
MAX_ATTEMPT_COUNT = 10
ROLLBACK_INTERVAL = 5
ROLLBACK_NOTE = "roll back"
# Deferred, so that the failure comes after the invoice has taken its number.
CREATE_FAILING_TRIGGER = f"""DO $do$ BEGIN
    CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE serialization_failure; END $$;
    CREATE CONSTRAINT TRIGGER fail_commit AFTER UPDATE ON visits INITIALLY DEFERRED
        FOR EACH ROW WHEN (NEW.note = '{ROLLBACK_NOTE}') EXECUTE FUNCTION fail_commit();
END $do$"""


@pytest.fixture
async def failing_trigger(database):
    async with database.engine.begin() as connection:
        await connection.execute(text(CREATE_FAILING_TRIGGER))
    yield
    async with database.engine.begin() as connection:
        await connection.execute(text("DROP FUNCTION fail_commit CASCADE"))


@asynccontextmanager
async def start_server(database_url, files_directory):
    """Yield a client. Its requests wait in the socket's backlog until the process is up."""
    with socket.create_server(("127.0.0.1", 0), backlog=APPROVAL_COUNT) as listener:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "tests.support.approval_server"),
            *(database_url, files_directory, str(listener.fileno())),
            pass_fds=[listener.fileno()],
            cwd=Path(__file__).parents[1],
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    options = {"timeout": 120, "limits": Limits(max_connections=None), "trust_env": False}
    try:
        async with AsyncClient(base_url=base_url, **options) as client:
            yield client
    finally:
        process.kill()
        await process.wait()


async def insert_copies(context, record, overrides):
    columns = [column for column in inspect(record).mapper.columns if not column.computed]
    values = {column.key: getattr(record, column.key) for column in columns if column.key != "id"}
    copies = [type(record)(**values | override) for override in overrides]
    context.session.add_all(copies)
    await context.session.flush()
    return copies


async def create_finished_visit_ids(job):
    """Copy the job's rows, which is far quicker than taking each job through the API."""
    async with job.harness.runtime.open_transaction() as context:
        request = await context.session.get_one(ServiceRequest, UUID(job.request_id))
        visit = await context.session.get_one(Visit, UUID(job.visit_id))
        requests = await insert_copies(context, request, [{}] * APPROVAL_COUNT)
        links = [{"request_id": copy.id} for copy in requests]
        for model in (Quote, ChatThread):
            [record] = await job.harness.list_rows(model, request_id=request.id)
            await insert_copies(context, record, links)
        for link in links[::ROLLBACK_INTERVAL]:
            link["note"] = ROLLBACK_NOTE
        visit_ids = [copy.id for copy in await insert_copies(context, visit, links)]
        for model in (VisitEvent, VisitStatusChange):
            for record in await job.harness.list_rows(model, visit_id=visit.id):
                await insert_copies(context, record, [{"visit_id": item} for item in visit_ids])
        return visit_ids


async def approve_visit(owner, visit_id):
    """Repeat a call that timed out waiting for a connection, which a slow machine causes."""
    for _ in range(MAX_ATTEMPT_COUNT):
        response = await owner.post(f"/visits/{visit_id}/approve")
        if "TimeoutError" not in response.json().get("detail", ""):
            break
    return response


@pytest.mark.usefixtures("failing_trigger")
async def test_concurrent_approvals_with_rollbacks_leave_gapless_numbers(
    harness, database_url, tmp_path
):
    async with (
        start_server(database_url, tmp_path) as first_client,
        start_server(database_url, tmp_path) as second_client,
    ):
        job = await create_finished_job(harness)
        visit_ids = await create_finished_visit_ids(job)
        owners = [replace(job.owner, client=client) for client in (first_client, second_client)]
        await asyncio.gather(*(owner.get("/me") for owner in owners))

        responses = await asyncio.gather(
            *(
                approve_visit(owners[index % 2], visit_id)
                for index, visit_id in enumerate(visit_ids)
            )
        )

    rollback_count = APPROVAL_COUNT // ROLLBACK_INTERVAL
    committed_count = APPROVAL_COUNT - rollback_count
    status_counts = Counter(response.status_code for response in responses)
    assert status_counts == {200: committed_count, 503: rollback_count}
    numbers = sorted(invoice.number for invoice in await harness.list_rows(Invoice))
    assert numbers == [f"S2027-{number:05d}" for number in range(1, committed_count + 1)]
