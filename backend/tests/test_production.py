"""The production entry, with two workers, from an empty database."""

import asyncio
import json
from datetime import UTC, datetime
from types import SimpleNamespace

import pytest
from defusedxml import ElementTree
from websockets.asyncio.client import connect

from dev.logins import LOGINS
from jacaranda.core.modules import import_submodules
from tests.support.builders import PASSWORD, create_photo, create_property
from tests.support.harness import read_body
from tests.support.jobs import Job, build_request_input
from tests.support.operator import (
    COMPLETE_SETTINGS,
    build_acceptance,
    build_invitation,
    import_price_file,
)
from tests.support.production import SUPPORT_EMAIL, open_deployment, wait_until

PRICE_FILE = "Código;Concepto;Categoría;Precio\r\nBOMBA;Reparación de bomba;Piscina;40,00 €\r\n"
MANDATE = {
    "iban": "de89 3704 0044 0532 0130 00",
    "holderName": "Karin Lindqvist",
    "address": {"street": "Hafenweg 2", "postalCode": "20457", "town": "Hamburg", "country": "DE"},
}


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    async with open_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        assert await deployment.run_command("migrate") == (0, "The database is up to date.\n")
        assert (await deployment.create_support_user())[0] == 0
        yield deployment


@pytest.fixture(scope="module")
async def server(deployment):
    async with deployment.run_server(worker_count=2) as server:
        yield server


async def invite_crew(deployment, server, agent):
    email = read_body(await agent.post("/team", build_invitation()))["email"]
    acceptance = build_acceptance(email, await deployment.mailbox.wait_for_body(email))
    return await server.start_session("/auth/invitation/accept", acceptance)


async def complete_request(owner, agent, crew):
    property_id = (await create_property(owner))["id"]
    request = read_body(
        await owner.post("/requests", await build_request_input(owner, property_id))
    )
    job = Job(
        SimpleNamespace(now=datetime.now(UTC)), owner, agent, crew, property_id, request["id"]
    )
    quote_input = {"lines": [{"code": "BOMBA", "qty": 2}]}
    quote = read_body(await agent.post(f"/requests/{job.request_id}/quotes", quote_input))
    read_body(await owner.post(f"/quotes/{quote['id']}/accept"))
    visit = read_body(
        await agent.post(f"/requests/{job.request_id}/visits", job.build_assignment())
    )
    job.visit_id = visit["id"]
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    read_body(await job.post_event("finish"))
    read_body(await owner.post(f"/visits/{job.visit_id}/approve"))


async def test_first_request_of_a_new_business_ends_in_a_sepa_batch_file(deployment, server):
    agent = await server.sign_in(SUPPORT_EMAIL)
    read_body(await agent.patch("/operator-settings", COMPLETE_SETTINGS))
    read_body(await import_price_file(agent, PRICE_FILE.encode("cp1252")))
    crew = await invite_crew(deployment, server, agent)
    owner = await server.sign_up("karin.new@example.com")
    read_body(await owner.post("/payment-methods/sepa", MANDATE))
    await complete_request(owner, agent, crew)

    batch = read_body(await agent.post("/sepa-batches"))

    document = ElementTree.fromstring(
        (await agent.get(f"/sepa-batches/{batch['id']}/file")).content
    )
    paths = ("InstdAmt", "DbtrAcct/{*}Id/{*}IBAN", "CdtrAcct/{*}Id/{*}IBAN")
    assert [document.findtext(f".//{{*}}{path}") for path in paths] == [
        "115.00",
        "DE89370400440532013000",
        COMPLETE_SETTINGS["iban"],
    ]


async def test_scan_answers_from_the_packaged_classifier(server):
    owner = await server.sign_up("scan@example.com")
    description = "The pool pump hums and the water is green"
    scan_input = {"photoKeys": [await create_photo(owner)], "description": description}

    async def fetch_category():
        """A scan can time out while a new worker still fits its model."""
        return (await owner.post("/requests/scan", scan_input)).json().get("category")

    assert await wait_until(fetch_category) == "pool"


async def test_no_dev_route_answers(server):
    status_codes = {
        (await server.client.request(method, f"/dev{route.path}")).status_code
        for module in import_submodules("dev.routes")
        for route in module.router.routes
        for method in route.methods
    }

    assert status_codes == {404}


async def test_no_test_login_signs_in(server):
    bodies = [{"email": login.email, "password": login.password} for login in LOGINS]

    responses = [await server.client.post("/auth/login", json=body) for body in bodies]

    assert {response.status_code for response in responses} == {401}


async def test_log_line_carries_the_request_id_of_the_response(server):
    agent = await server.sign_in(SUPPORT_EMAIL)

    request_id = (await agent.get("/me")).headers["X-Request-ID"]

    [record] = [item for item in server.read_log_records() if item.get("request_id") == request_id]
    assert (record["path"], record["status"], record["user_id"]) == ("/me", 200, agent.id)


async def test_log_holds_no_secret_or_search_term(deployment, server):
    agent = await server.sign_in(SUPPORT_EMAIL)
    read_body(await agent.get("/price-items", params={"search": "Lindqvist"}))
    socket_url = server.client.base_url.copy_with(scheme="ws").join(f"/ws?token={agent.token}")
    async with connect(str(socket_url), proxy=None) as socket:
        await (await socket.ping())

    log = server.log_path.read_text()

    secrets = [agent.token, PASSWORD, deployment.environment["SECRET_KEY"], "Lindqvist"]
    assert "/ws" in log
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status_codes"), [("127.0.0.1", [401, 401]), ("::1", [429, 429])]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    deployment, server, trusted_proxies, expected_status_codes
):
    body = {"email": "nobody@example.com", "password": PASSWORD}
    # This uses up the limit of the loopback address.
    await server.client.post("/auth/login", json=body)
    variables = {"TRUSTED_PROXIES": trusted_proxies, "AUTH_ATTEMPTS_PER_ADDRESS": "1"}

    async with deployment.run_server(**variables) as proxied_server:
        responses = [
            await proxied_server.client.post(
                "/auth/login", json=body, headers={"X-Forwarded-For": address}
            )
            for address in ("198.51.100.1", "198.51.100.2")
        ]

    assert [response.status_code for response in responses] == expected_status_codes


async def test_sigterm_lets_a_request_in_flight_finish(deployment):
    body = json.dumps({"email": SUPPORT_EMAIL, "password": PASSWORD}).encode()
    async with deployment.run_server(worker_count=2) as server:
        reader, writer = await asyncio.open_connection("127.0.0.1", server.client.base_url.port)
        writer.write(
            b"POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
            b"Expect: 100-continue\r\nContent-Length: %d\r\n\r\n" % len(body)
        )
        await reader.readuntil(b"100 Continue\r\n\r\n")

        async def is_draining():
            return "Waiting for connections to close" in server.log_path.read_text()

        server.process.terminate()
        await wait_until(is_draining)
        writer.write(body)
        status_line = await reader.readline()
        writer.close()

        assert (status_line, await server.process.wait()) == (b"HTTP/1.1 200 OK\r\n", 0)
