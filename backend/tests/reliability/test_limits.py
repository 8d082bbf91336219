"""An endless upload is refused after a bounded read, and is never held in memory."""

import tracemalloc

import pytest

from jacaranda.services.files import MEGABYTE
from tests.support.builders import create_support_agent

CHUNK = b"x" * 65536
MAX_READ_BYTES = 21 * MEGABYTE
MAX_ALLOCATED_BYTES = 8 * MEGABYTE


class EndlessForm:
    def __init__(self, disposition):
        self.disposition, self.read_byte_count = disposition, 0

    async def __aiter__(self):
        yield f"--boundary\r\nContent-Disposition: form-data; {self.disposition}\r\n\r\n".encode()
        while True:
            self.read_byte_count += len(CHUNK)
            yield CHUNK


@pytest.mark.parametrize("path", ["/files", "/price-items/import", "/bank-imports"])
@pytest.mark.parametrize(
    ("disposition", "expected_status"),
    [('name="file"; filename="a.csv"', 413), ('name="purpose"', 400)],
    ids=["file", "field"],
)
async def test_endless_upload_is_refused_under_a_memory_cap(
    harness, path, disposition, expected_status
):
    agent, form = await create_support_agent(harness), EndlessForm(disposition)
    headers = {
        "Authorization": f"Bearer {agent.token}",
        "Content-Type": "multipart/form-data; boundary=boundary",
    }

    tracemalloc.start()
    response = await harness.client.post(path, content=form, headers=headers)
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == expected_status
    assert form.read_byte_count < MAX_READ_BYTES
    assert peak_byte_count < MAX_ALLOCATED_BYTES
