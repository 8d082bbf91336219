"""Whole jobs on the production server, while its workers and dependencies fail."""

import asyncio
from pathlib import Path

import httpx

from dev.databases import open_connection
from dev.gateways import Fakes
from dev.seeds.step_10_operator import insert_operator_settings, insert_price_list
from dev.settings import build_dev_settings
from jacaranda.main import open_runtime
from jacaranda.migrations.runner import upgrade_database
from tests.reliability import IS_FULL_SIZE
from tests.reliability.cluster import open_cluster
from tests.reliability.faults import FaultInjector, RetryingTransport, link_storage
from tests.reliability.ledger_gateway import LEDGER_DIRECTORY
from tests.support import builders
from tests.support.harness import Harness, read_body
from tests.support.jobs import QUOTE_INPUT, Job, build_request_input
from tests.support.production import open_deployment, wait_until

JOB_COUNT, WORKER_COUNT = (1000, 4) if IS_FULL_SIZE else (16, 2)
CLIENT_COUNT = 8
# A job has 10 writes that create a record.
WRITES_BETWEEN_FAULTS = (50, 200) if IS_FULL_SIZE else (25, 45)
ACKNOWLEDGED_TABLES = (
    "properties stored_files service_requests quotes visits check_ins visit_events"
)
SERVER_VARIABLES = {
    "CARD_GATEWAY": "tests.reliability.ledger_gateway:LedgerGateway",
    "PYTHONPATH": str(Path(__file__).parents[2]),
    "SCHEDULER_INTERVAL_SECONDS": "1",
}


async def run_job(harness, owner, agent, crew):
    property_id = (await builders.create_property(owner))["id"]
    request = read_body(
        await owner.post("/requests", await build_request_input(owner, property_id))
    )
    job = Job(harness, owner, agent, crew, property_id, request["id"])
    quote = read_body(await agent.post(f"/requests/{job.request_id}/quotes", QUOTE_INPUT))
    read_body(await owner.post(f"/quotes/{quote['id']}/accept"))
    await job.book_visit()
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    read_body(await job.post_event("finish"))
    read_body(await owner.post(f"/visits/{job.visit_id}/approve"))


async def create_teams(harness):
    async with harness.runtime.open_transaction() as context:
        await insert_operator_settings(context)
        insert_price_list(context)
    agent, teams = await builders.create_support_agent(harness), []
    for _ in range(CLIENT_COUNT):
        owner = await builders.create_owner(harness)
        await builders.create_default_card(harness, owner)
        teams.append((owner, agent, await builders.create_crew(harness)))
    return teams


async def run_jobs(harness, teams, injector):
    job_indexes = iter(range(JOB_COUNT))

    async def run_client(team):
        for _ in job_indexes:
            await run_job(harness, *team)

    async with asyncio.TaskGroup() as group:
        clients = [group.create_task(run_client(team)) for team in teams]
        group.create_task(injector.inject_faults(lambda: all(client.done() for client in clients)))


async def drain_outbox(connection):
    async def check_drained():
        """Skip the waits for retries and for the claims of dead workers, but revive nothing."""
        await asyncio.sleep(1)
        await connection.execute(
            "UPDATE outbox_messages SET next_attempt_at = now() WHERE next_attempt_at > now()"
        )
        return await connection.fetchval("SELECT count(*) = 0 FROM outbox_messages")

    await wait_until(check_drained)


async def test_faults_lose_and_duplicate_nothing(tmp_path):
    transport = RetryingTransport()
    async with (
        open_cluster() as cluster,
        open_deployment(
            tmp_path, DATABASE_URL=cluster.database_url, **SERVER_VARIABLES
        ) as deployment,
    ):
        link_storage(tmp_path)
        (tmp_path / LEDGER_DIRECTORY).mkdir()
        await upgrade_database(cluster.database_url)
        settings, fakes = build_dev_settings(cluster.database_url, tmp_path / "files"), Fakes()
        async with (
            deployment.run_server(WORKER_COUNT) as server,
            httpx.AsyncClient(
                base_url=server.client.base_url, transport=transport, timeout=15
            ) as client,
            open_runtime(settings, fakes.build_gateways(settings.file_storage_url)) as runtime,
        ):
            harness = Harness(runtime, fakes, client)
            injector = FaultInjector(
                cluster, deployment, server.process.pid, transport, WRITES_BETWEEN_FAULTS
            )
            await run_jobs(harness, await create_teams(harness), injector)
            print(f"faults={dict(injector.fault_counts)} answers={dict(transport.status_counts)}")
            async with open_connection(cluster.database_url) as connection:
                await drain_outbox(connection)
                await check_records(connection, tmp_path, transport.acknowledged_ids)

    assert 500 not in transport.status_counts


async def check_records(connection, directory, acknowledged_ids):
    async def fetch_texts(query):
        return sorted(str(row[0]) for row in await connection.fetch(query))

    def list_names(path):
        return sorted(child.stem for child in (directory / path).iterdir())

    id_query = " UNION ".join(f"SELECT id FROM {table}" for table in ACKNOWLEDGED_TABLES.split())
    assert await fetch_texts(id_query) == sorted(acknowledged_ids)
    assert set(await fetch_texts("SELECT id FROM stored_files")) <= set(list_names("disk/files"))

    visit_ids = await fetch_texts("SELECT id FROM visits WHERE status = 'approved'")
    assert len(visit_ids) == JOB_COUNT
    assert await fetch_texts("SELECT visit_id FROM log_entries") == visit_ids
    assert await fetch_texts("SELECT visit_id FROM invoices") == visit_ids

    invoice_ids = await fetch_texts("SELECT id FROM invoices WHERE status = 'paid'")
    assert len(invoice_ids) == JOB_COUNT
    assert await fetch_texts("SELECT invoice_id FROM transactions") == invoice_ids
    assert await fetch_texts("SELECT id FROM transactions") == list_names(LEDGER_DIRECTORY)
    assert list_names("disk/invoices") == invoice_ids

    numbers = await fetch_texts("SELECT split_part(number, '-', 2) FROM invoices")
    assert numbers == [f"{number:05d}" for number in range(1, JOB_COUNT + 1)]
