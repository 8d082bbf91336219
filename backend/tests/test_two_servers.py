"""Two production servers on one PostgreSQL and one S3-compatible store act as one."""

import asyncio
import json
import os
from dataclasses import replace

import pytest
from websockets.asyncio.client import connect

from jacaranda.core.settings import S3Settings
from jacaranda.gateways.file_storage import FileStorage
from jacaranda.migrations.runner import upgrade_database
from tests.support.builders import build_property_input, upload_file
from tests.support.harness import read_body, read_error
from tests.support.production import WAIT_TIMEOUT_SECONDS, find_free_ports, open_deployment
from tests.support.seaweedfs import run_seaweedfs

# Above the size at which the client switches to a multipart upload.
LARGE_FILE_BYTES = 6 * 1024 * 1024


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    async with (
        run_seaweedfs(tmp_path_factory.mktemp("store")) as store_variables,
        open_deployment(tmp_path_factory.mktemp("deployment"), **store_variables) as deployment,
    ):
        await upgrade_database(deployment.environment["DATABASE_URL"])
        yield deployment


@pytest.fixture(scope="module")
async def servers(deployment):
    async with deployment.run_server() as first, deployment.run_server() as second:
        yield first, second


@pytest.fixture
async def owner_sessions(servers):
    """One sign-in, as a client of each server."""
    owner = await servers[0].sign_up(f"{os.urandom(4).hex()}@example.com")
    return owner, replace(owner, client=servers[1].client)


async def test_file_uploaded_to_one_server_downloads_from_the_other(owner_sessions):
    first, second = owner_sessions
    content = b"%PDF-1.7\n" + os.urandom(LARGE_FILE_BYTES)
    file_key = read_body(await upload_file(first, content, "document", "deed.pdf"))["fileKey"]

    response = await second.get(f"/files/{file_key}")

    assert response.content == content


async def test_request_repeated_on_both_servers_creates_one_record(owner_sessions):
    responses = await asyncio.gather(
        *(owner.post("/properties", build_property_input(), key="k") for owner in owner_sessions)
    )

    assert len({read_body(response)["id"] for response in responses}) == 1


async def test_sign_out_on_one_server_holds_on_the_other(owner_sessions):
    first, second = owner_sessions
    read_body(await second.get("/me"))

    read_body(await first.post("/auth/logout"))

    assert read_error(await second.get("/me")) == (401, "not_signed_in")


async def test_change_on_one_server_reaches_a_socket_on_the_other(owner_sessions):
    first, second = owner_sessions
    socket_url = second.client.base_url.copy_with(scheme="ws").join(f"/ws?token={second.token}")

    async with (
        connect(str(socket_url), proxy=None) as socket,
        asyncio.timeout(WAIT_TIMEOUT_SECONDS),
    ):
        property_id = read_body(await first.post("/properties", build_property_input()))["id"]
        frame = await anext(text async for text in socket if property_id in text)

    assert json.loads(frame)["type"] == "invalidate"


async def test_serve_refuses_keys_that_the_store_rejects(deployment):
    exit_code, output = await deployment.run_command("serve", AWS_SECRET_ACCESS_KEY="wrong-secret")

    assert (exit_code, output.split(":")[0]) == (1, "The store at FILE_STORAGE_URL is not writable")


async def test_unreachable_store_raises_the_error_that_becomes_a_503():
    settings = S3Settings(
        aws_endpoint_url=f"http://127.0.0.1:{find_free_ports(1)[0]}",
        aws_access_key_id="key",
        aws_secret_access_key="secret",
    )

    with pytest.raises(OSError, match="file store request failed"):
        await FileStorage("s3://jacaranda", settings).read_object("files/1")
