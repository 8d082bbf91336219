import asyncio
from contextlib import suppress
from uuid import uuid4

import pytest

from jacaranda.jobs.outbox import MAX_ATTEMPT_COUNT, dispatch_outbox
from jacaranda.jobs.registry import load_jobs
from jacaranda.models.outbox import OutboxMessage
from jacaranda.services.outbox import enqueue_side_effect

KIND = "test_side_effect"


class RecordingHandler:
    """Raises each of `errors` in turn, then records the deliveries."""

    def __init__(self):
        self.errors, self.record_ids = [], []

    async def __call__(self, runtime, record_id):
        if self.errors:
            raise self.errors.pop(0)
        self.record_ids.append(record_id)


class WorkerDeathError(BaseException):
    """Bypasses the dispatcher's error handling, as SIGKILL does."""


@pytest.fixture
def handler(monkeypatch):
    recording_handler = RecordingHandler()
    monkeypatch.setitem(load_jobs().outbox_handlers, KIND, recording_handler)
    return recording_handler


async def enqueue_messages(runtime, count=1, kind=KIND):
    async with runtime.open_transaction() as context:
        for _ in range(count):
            enqueue_side_effect(context, kind, uuid4())
    return context.outbox_message_ids


async def test_delivered_message_is_deleted(harness, handler):
    await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime))

    assert (len(handler.record_ids), await harness.list_rows(OutboxMessage)) == (1, [])


async def test_rolled_back_message_is_not_delivered(harness, handler):
    with suppress(ZeroDivisionError):
        async with harness.runtime.open_transaction() as context:
            enqueue_side_effect(context, KIND, uuid4())
            await context.session.flush()
            raise ZeroDivisionError

    await dispatch_outbox(harness.runtime)

    assert handler.record_ids == []


async def test_concurrent_dispatchers_deliver_each_message_once(harness, handler):
    await enqueue_messages(harness.runtime, 12)

    await asyncio.gather(*(dispatch_outbox(harness.runtime) for _ in range(4)))

    assert len(handler.record_ids) == len(set(handler.record_ids)) == 12


async def test_failed_message_does_not_block_the_next(harness, handler):
    handler.errors = [ConnectionError()]

    await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime, 2))

    assert len(handler.record_ids) == 1


@pytest.mark.parametrize(("seconds", "expected_count"), [(10, 0), (30, 1)])
async def test_failed_message_is_retried_after_a_delay(harness, handler, seconds, expected_count):
    handler.errors = [ConnectionError()]
    await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime))

    await harness.advance_time(seconds=seconds)

    assert len(handler.record_ids) == expected_count


async def test_delivery_stops_after_the_last_attempt_and_stores_no_error_text(harness, handler):
    handler.errors = [ConnectionError("karin@example.com")] * MAX_ATTEMPT_COUNT
    await enqueue_messages(harness.runtime)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        await harness.advance_time(hours=6)

    [message] = await harness.list_rows(OutboxMessage)
    assert (message.next_attempt_at, message.last_error_type) == (None, "ConnectionError")


async def test_message_of_a_dead_worker_is_delivered_after_the_claim_timeout(harness, handler):
    handler.errors = [WorkerDeathError()]
    with suppress(WorkerDeathError):
        await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime))

    await harness.advance_time(minutes=5)

    assert len(handler.record_ids) == 1


async def test_message_enqueued_by_a_handler_is_delivered_at_once(harness, handler, monkeypatch):
    handlers = load_jobs().outbox_handlers
    monkeypatch.setitem(handlers, "parent", lambda runtime, _: enqueue_messages(runtime))

    await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime, kind="parent"))

    assert len(handler.record_ids) == 1


async def test_failure_log_has_the_error_type_and_frames_but_no_text(harness, handler, caplog):
    handler.errors = [ConnectionError("karin@example.com")]

    await dispatch_outbox(harness.runtime, await enqueue_messages(harness.runtime))

    assert "ConnectionError" in caplog.text
    assert "raise self.errors.pop(0)" in caplog.text
    assert "karin@example.com" not in caplog.text
