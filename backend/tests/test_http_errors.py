import pytest

from jacaranda.services.files import MEGABYTE
from tests.support.harness import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


class CountingBody:
    """An endless request body that counts the bytes that the server takes."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        while True:
            self.read_byte_count += 65536
            yield b" " * 65536


async def test_oversized_body_is_refused_unread_when_its_length_is_declared(harness):
    body, headers = CountingBody(), JSON_HEADERS | {"Content-Length": str(MEGABYTE + 1)}

    response = await harness.client.post("/auth/login", content=body, headers=headers)

    assert (read_error(response), body.read_byte_count) == ((413, "body_too_large"), 0)


async def test_endless_chunked_body_is_refused_at_the_limit(harness):
    body = CountingBody()

    response = await harness.client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (413, "body_too_large")
    assert body.read_byte_count < 2 * MEGABYTE


async def test_anonymous_upload_is_refused_unread(harness):
    body, headers = CountingBody(), {"Content-Type": "multipart/form-data; boundary=x"}

    response = await harness.client.post("/files", content=body, headers=headers)

    assert (response.status_code, body.read_byte_count) == (401, 0)


@pytest.mark.parametrize(
    "content",
    [b"{", b"[" * 100_000, b"\xff\xfe\xfd", b'{"email": "\\ud800", "password": "\\ud800"}'],
    ids=["truncated", "deeply_nested", "not_utf8", "lone_surrogate"],
)
async def test_malformed_json_is_a_client_error_in_the_api_format(harness, content):
    response = await harness.client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert read_error(response) in [(400, "bad_request"), (422, "invalid_input")]


async def test_unknown_path_is_a_404_in_the_api_format(harness):
    assert read_error(await harness.client.get("/dev/logins")) == (404, "not_found")
