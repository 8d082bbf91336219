"""Delivers outbox messages at least once."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true, update

from jacaranda.jobs.registry import load_jobs
from jacaranda.models.outbox import OutboxMessage
from jacaranda.services.context import Runtime

MAX_ATTEMPT_COUNT = 12
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=6)
# A claimed message becomes due again after this time, in case its worker died.
CLAIM_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


async def _claim_message(runtime: Runtime, condition: ColumnElement[bool]) -> OutboxMessage | None:
    async with runtime.open_autocommit() as context:
        due_id = select(OutboxMessage.id).where(OutboxMessage.next_attempt_at <= context.now)
        due_id = (
            due_id.where(condition)
            .order_by(OutboxMessage.next_attempt_at, OutboxMessage.id)
            .limit(1)
        )
        message: OutboxMessage | None = await context.session.scalar(
            update(OutboxMessage)
            .where(OutboxMessage.id == due_id.with_for_update(skip_locked=True).scalar_subquery())
            .values(
                attempt_count=OutboxMessage.attempt_count + 1,
                next_attempt_at=context.now + CLAIM_TIMEOUT,
            )
            .returning(OutboxMessage)
        )
        return message


async def _record_failure(runtime: Runtime, message: OutboxMessage, error: Exception) -> None:
    async with runtime.open_autocommit() as context:
        delay = min(FIRST_RETRY_DELAY * 2 ** (message.attempt_count - 1), MAX_RETRY_DELAY)
        has_attempts_left = message.attempt_count < MAX_ATTEMPT_COUNT
        await context.session.execute(
            update(OutboxMessage)
            .filter_by(id=message.id)
            .values(
                next_attempt_at=context.now + delay if has_attempts_left else None,
                # The error's text can hold an address, and outbox rows hold no personal data.
                last_error_type=type(error).__name__,
            )
        )


async def _deliver_message(runtime: Runtime, message: OutboxMessage) -> None:
    try:
        await load_jobs().outbox_handlers[message.kind](runtime, message.record_id)
    except Exception as error:
        logger.exception("outbox message id=%s kind=%s failed", message.id, message.kind)
        await _record_failure(runtime, message, error)
    else:
        async with runtime.open_autocommit() as context:
            await context.session.execute(delete(OutboxMessage).filter_by(id=message.id))


async def dispatch_outbox(runtime: Runtime, ids: Sequence[UUID] | None = None) -> None:
    """Deliver all due messages, or those in `ids` and the ones that their handlers enqueue."""
    if ids is None:
        while message := await _claim_message(runtime, true()):
            await _deliver_message(runtime, message)
        return
    pending_ids = list(ids)
    runtime = replace(runtime, committed_message_ids=pending_ids)
    while pending_ids:
        if message := await _claim_message(runtime, OutboxMessage.id == pending_ids.pop(0)):
            await _deliver_message(runtime, message)
