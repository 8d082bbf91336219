import asyncio

from dev.settings import build_dev_settings
from jacaranda.main import open_runtime
from jacaranda.migrations.runner import upgrade_database
from tests.reliability.cluster import open_cluster
from tests.support.auth import post_sign_up
from tests.support.harness import ApiUser, read_body
from tests.support.jobs import build_request_input, create_finished_job


async def fetch_statuses(user):
    """One call uses only the compiled statements' pool, and the other only the sessions'."""
    return [(await user.get(path)).status_code for path in ("/requests", "/health")]


async def test_server_answers_503_during_an_outage_and_recovers_by_itself(app, harness, tmp_path):
    async with open_cluster() as cluster:
        await upgrade_database(cluster.database_url)
        settings = build_dev_settings(cluster.database_url, tmp_path)
        async with open_runtime(settings, harness.runtime.gateways) as app.state.runtime:
            owner = ApiUser(harness.client, "", "", read_body(await post_sign_up(harness))["token"])
            await fetch_statuses(owner)

            await cluster.crash_server()
            outage_statuses = [*await fetch_statuses(owner), *await fetch_statuses(owner)]
            await cluster.start_server()

            assert (outage_statuses, await fetch_statuses(owner)) == ([503] * 4, [200, 200])


async def test_500_concurrent_calls_on_shared_records_cause_no_deadlock_or_500(harness):
    job = await create_finished_job(harness)
    request_input = await build_request_input(job.owner, job.property_id)
    senders = [
        lambda: job.owner.post(f"/visits/{job.visit_id}/approve"),
        lambda: job.owner.post("/requests", request_input, key="tap"),
        lambda: job.owner.patch(f"/properties/{job.property_id}", {"name": "Casa Nueva"}),
        lambda: job.agent.post(f"/requests/{job.request_id}/cancel"),
        job.post_revision,
        *[lambda: job.owner.get("/requests")] * 15,
    ]

    responses = await asyncio.gather(*(send() for _ in range(25) for send in senders))

    assert {response.status_code for response in responses} == {200, 201, 409}
