import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import AnyUrl

from jacaranda.gateways.mail import SmtpMailSender
from tests.support.auth import (
    NEW_PASSWORD,
    extract_code,
    override_runtime,
    post_reset_confirmation,
    post_sign_in,
    request_reset_code,
)
from tests.support.builders import create_owner
from tests.support.harness import read_error

INVALID_CODE = (422, "invalid_code")


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def smtp_messages(app, harness):
    """Send the app's mail through the production sender to an SMTP server on loopback."""
    handler, loop = RecordingSmtpHandler(), asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)
    url = AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}")
    sender = SmtpMailSender(url, harness.runtime.settings.mail_from)
    override_runtime(app, gateways=replace(harness.runtime.gateways, mail=sender))
    async with server:
        yield handler.messages


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


async def test_code_sent_over_smtp_sets_the_password(harness, smtp_messages):
    owner = await create_owner(harness)
    await harness.client.post("/auth/reset", json={"email": owner.email})
    [message] = smtp_messages

    await post_reset_confirmation(harness, owner, extract_code(message.get_content()))

    assert message["To"] == owner.email
    assert (await post_sign_in(harness.client, owner.email, NEW_PASSWORD)).status_code == 200


async def test_reset_for_an_unknown_email_succeeds_and_sends_nothing(harness):
    response = await harness.client.post("/auth/reset", json={"email": "nobody@example.com"})

    assert (response.status_code, harness.fakes.mail.emails) == (204, [])


async def test_reset_ends_every_other_sign_in(harness):
    owner = await create_owner(harness)

    await post_reset_confirmation(harness, owner, await request_reset_code(harness, owner))

    assert (await owner.get("/me")).status_code == 401


async def test_code_may_be_typed_with_spaces(harness):
    owner = await create_owner(harness)
    code = await request_reset_code(harness, owner)

    response = await post_reset_confirmation(harness, owner, f" {code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_code_works_once_under_concurrent_use(harness):
    owner = await create_owner(harness)
    code = await request_reset_code(harness, owner)

    responses = await asyncio.gather(
        *(post_reset_confirmation(harness, owner, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires_after_15_minutes(harness):
    owner = await create_owner(harness)
    code = await request_reset_code(harness, owner)

    await harness.advance_time(minutes=15)

    assert read_error(await post_reset_confirmation(harness, owner, code)) == INVALID_CODE


async def test_code_is_void_after_five_wrong_attempts(harness):
    owner = await create_owner(harness)
    code = await request_reset_code(harness, owner)

    for _ in range(5):
        await post_reset_confirmation(harness, owner, get_wrong_code(code))

    assert read_error(await post_reset_confirmation(harness, owner, code)) == INVALID_CODE


async def test_code_does_not_reset_another_account(harness):
    owner, other_owner = await create_owner(harness), await create_owner(harness)
    code = await request_reset_code(harness, owner)

    assert read_error(await post_reset_confirmation(harness, other_owner, code)) == INVALID_CODE


async def test_code_is_delivered_after_smtp_fails_once(harness):
    owner = await create_owner(harness)
    harness.fakes.mail.remaining_failure_count = 1
    await harness.client.post("/auth/reset", json={"email": owner.email})

    await harness.advance_time(seconds=30)

    code = extract_code(harness.fakes.mail.emails[0].body)
    assert (await post_reset_confirmation(harness, owner, code)).status_code == 200
