import socket

import pytest
from httpx import ASGITransport, AsyncClient

from dev.__main__ import create_dev_app, prepare_database
from dev.databases import open_connection
from dev.settings import build_dev_settings
from jacaranda.models.requests import RequestStatus
from jacaranda.models.visits import VisitStatus
from tests.support.builders import create_owner


async def fetch_column(database_url, query):
    async with open_connection(database_url) as connection:
        return [row[0] for row in await connection.fetch(query)]


async def test_dev_server_refuses_to_reset_a_database_that_it_did_not_seed(harness, tmp_path):
    owner = await create_owner(harness)

    with pytest.raises(SystemExit, match="did not create"):
        await prepare_database(harness.runtime.settings, tmp_path / "files", reset=True)

    assert (await owner.get("/me")).status_code == 200


async def test_dev_server_names_database_url_when_postgresql_is_unreachable(tmp_path):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://me:secret@127.0.0.1:{closed_socket.getsockname()[1]}/jacaranda"

        with pytest.raises(SystemExit, match=r"DATABASE_URL=postgresql://me:\*\*\*@"):
            await prepare_database(build_dev_settings(url, tmp_path), tmp_path, reset=False)


async def test_dev_controls_answer_on_loopback_only(harness):
    app, statuses = create_dev_app(harness.runtime.settings, harness.fakes), {}

    for address in ("127.0.0.1", "192.0.2.1"):
        transport = ASGITransport(app, client=(address, 1234))
        async with AsyncClient(transport=transport, base_url="http://testserver") as client:
            statuses[address] = (await client.get("/dev/emails")).status_code

    assert statuses == {"127.0.0.1": 200, "192.0.2.1": 403}


@pytest.mark.parametrize(
    ("table", "statuses"), [("service_requests", RequestStatus), ("visits", VisitStatus)]
)
async def test_seed_holds_every_status(seeded_settings, table, statuses):
    query = f"SELECT status FROM {table}"

    assert set(await fetch_column(seeded_settings.database_url, query)) == set(statuses)


async def test_second_start_does_not_seed_again(seeded_settings, seed_directory):
    url, query = seeded_settings.database_url, "SELECT id FROM users ORDER BY id"
    user_ids = await fetch_column(url, query)

    await prepare_database(seeded_settings, seed_directory, reset=False)

    assert await fetch_column(url, query) == user_ids
