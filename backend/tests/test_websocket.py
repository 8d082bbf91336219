import asyncio
import logging

import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus

from jacaranda.services.event_hub import LISTENER_APPLICATION_NAME
from jacaranda.services.events import publish_event
from tests.support.builders import create_crew, create_owner
from tests.support.chat import create_support_thread, get_job_thread, list_values, reassign_job
from tests.support.harness import ApiUser
from tests.support.jobs import (
    QUOTE_INPUT,
    create_scheduled_job,
    create_started_job,
    create_submitted_job,
)
from tests.support.sockets import run_socket_server


@pytest.fixture
async def server(harness):
    async with run_socket_server(harness) as server:
        yield server


@pytest.fixture
async def thread(harness):
    return await create_support_thread(harness)


async def publish_frames(harness, user, frames):
    async with harness.runtime.open_transaction() as context:
        for frame in frames:
            publish_event(context, frame, [user.id])


async def list_delivered_types(harness, user, client):
    """Events arrive in commit order, so a marker proves that no earlier one is still to come."""
    await publish_frames(harness, user, [{"type": "marker"}])
    return {frame["type"] for frame in await client.receive_frames_through("marker")} - {"marker"}


async def test_handshake_is_refused_for_an_unknown_token(harness, server):
    with pytest.raises(InvalidStatus, match="403"):
        await server.connect_user(ApiUser(harness.client, "", "", "unknown-token"))


async def test_message_frame_reaches_a_joined_participant(server, thread):
    recipient = await server.join_thread(thread.agent, thread.id)
    sender = await server.connect_user(thread.owner)
    longest_text = "🌴" * 4000

    await sender.send_frame("message", threadId=thread.id, text=longest_text)

    assert (await recipient.receive_frame("message"))["text"] == longest_text


async def test_repeated_message_frame_is_stored_once(server, thread):
    client = await server.connect_user(thread.owner)

    for client_message_id in ("a", "a", "b"):
        fields = {"threadId": thread.id, "text": "Hi", "clientMessageId": client_message_id}
        await client.send_frame("message", **fields)

    frames = [await client.receive_frame("message") for _ in range(2)]
    assert [frame["clientMessageId"] for frame in frames] == ["a", "b"]


async def test_concurrent_messages_arrive_in_sequence_order(server, thread):
    client = await server.join_thread(thread.owner, thread.id)

    await asyncio.gather(*map(thread.send_message, [thread.owner, thread.agent] * 15))

    frames = [await client.receive_frame("message") for _ in range(30)]
    assert [frame["sequence"] for frame in frames] == list(range(1, 31))


async def test_participant_who_has_not_joined_gets_an_invalidation(server, thread):
    client = await server.connect_user(thread.owner)

    await thread.send_message(thread.agent)

    frame = await client.receive_frame("invalidate")
    assert frame == {"type": "invalidate", "resource": "threads", "id": thread.id}


async def test_reopen_frame_sends_the_status_to_participants(server, thread):
    await thread.agent.post(f"{thread.path}/close")
    observer = await server.join_thread(thread.agent, thread.id)

    await (await server.connect_user(thread.owner)).send_frame("reopen", threadId=thread.id)

    assert (await observer.receive_frame("thread_status"))["status"] == "open"


async def test_join_by_a_non_participant_is_refused_and_delivers_nothing(harness, server, thread):
    other_owner = await create_owner(harness)
    client = await server.connect_user(other_owner)

    await client.send_frame("join", threadId=thread.id)

    assert (await client.receive_frame("error"))["code"] == "not_found"
    await thread.send_message(thread.owner)
    assert await list_delivered_types(harness, other_owner, client) == set()


async def test_reassignment_ends_delivery_to_the_former_crew(harness, server):
    job = await create_scheduled_job(harness)
    thread = await get_job_thread(job)
    client = await server.join_thread(job.crew, thread.id)

    await reassign_job(job, await create_crew(harness))
    await thread.send_message(job.owner)

    assert "message" not in await list_delivered_types(harness, job.crew, client)


async def test_sign_out_closes_the_socket(server, thread):
    client = await server.connect_user(thread.owner)

    await thread.owner.post("/auth/logout")

    assert await client.receive_close_code() == 4401


async def test_malformed_frames_get_errors_and_leave_the_socket_open(server, thread):
    client = await server.connect_user(thread.owner)
    payloads = ["{", b"\x00", '{"type":"typing"}', '{"type":"join","threadId":1}', "x" * 70_000]

    for payload in payloads:
        await client.connection.send(payload)
    await client.send_frame("ping")

    codes = [frame.get("code") for frame in await client.receive_frames_through("pong")]
    assert codes == [*["invalid_input"] * 4, "body_too_large", None]


async def test_position_frame_reaches_the_owner(harness, server):
    job = await create_started_job(harness)
    owner, crew = await server.connect_user(job.owner), await server.connect_user(job.crew)

    await crew.send_frame("position", visitId=job.visit_id, lat=36.59, lng=-4.63)

    frame = await owner.receive_frame("position")
    assert (frame["visitId"], frame["lat"], frame["lng"]) == (job.visit_id, 36.59, -4.63)


async def test_quote_reaches_the_owner_as_a_notification_frame(harness, server):
    job = await create_submitted_job(harness)
    client = await server.connect_user(job.owner)

    await job.agent.post(f"/requests/{job.request_id}/quotes", QUOTE_INPUT)

    frame = await client.receive_frame("notification")
    assert (frame["title"], frame["resourceId"]) == ("Your quote is ready: €115.00", job.request_id)


async def test_lost_listen_connection_closes_sockets_and_loses_no_message(harness, server, thread):
    client = await server.join_thread(thread.owner, thread.id)
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )

    async with harness.runtime.open_autocommit() as context:
        await context.session.execute(terminate_listener, {"name": LISTENER_APPLICATION_NAME})

    assert await client.receive_close_code() == 1013
    await thread.send_message(thread.agent, "missed")
    client = await server.join_thread(thread.owner, thread.id)
    assert list_values(await thread.fetch_messages(thread.owner, after=0), "text") == ["missed"]
    await thread.send_message(thread.agent, "live")
    assert (await client.receive_frame("message"))["text"] == "live"


async def test_client_that_stops_reading_is_dropped_and_blocks_no_other(harness, server, thread):
    stalled_client = await server.connect_user(thread.owner)
    stalled_client.connection.transport.pause_reading()
    reading_client = await server.connect_user(thread.owner)
    # 21 MB in all, which exceeds the socket buffers and the subscription's queue.
    batch_count, batch_size, padding = 15, 200, "x" * 7000

    for _ in range(batch_count):
        frames = [{"type": "filler", "n": n, "padding": padding} for n in range(batch_size - 1)]
        await publish_frames(harness, thread.owner, [*frames, {"type": "marker"}])
        assert len(await reading_client.receive_frames_through("marker")) == batch_size

    stalled_client.connection.transport.resume_reading()
    # None is a connection that was closed without a close frame.
    assert await stalled_client.receive_close_code() in (1013, None)


async def test_server_log_omits_the_token(server, thread, caplog):
    with caplog.at_level(logging.INFO, "uvicorn.error"):
        await server.connect_user(thread.owner)

    assert "/ws?token=[redacted]" in caplog.text
    assert thread.owner.token not in caplog.text
