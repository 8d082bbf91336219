"""Delivers outbox messages at least once."""

import logging
import traceback
from collections.abc import Sequence
from dataclasses import dataclass, fields, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update

from jacaranda.core.database import CompiledStatement
from jacaranda.jobs.registry import load_jobs
from jacaranda.models.outbox import OutboxMessage
from jacaranda.services.context import Runtime

MAX_ATTEMPT_COUNT = 12
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=6)
# A claimed message becomes due again after this time, in case its worker died.
CLAIM_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ClaimedMessage:
    id: UUID
    kind: str
    record_id: UUID
    attempt_count: int


def _compile_claim(*conditions: ColumnElement[bool]) -> CompiledStatement:
    due_id = (
        select(OutboxMessage.id)
        .where(OutboxMessage.next_attempt_at <= bindparam("now"), *conditions)
        .order_by(OutboxMessage.next_attempt_at, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return CompiledStatement(
        update(OutboxMessage)
        .where(OutboxMessage.id == due_id.scalar_subquery())
        .values(
            attempt_count=OutboxMessage.attempt_count + 1, next_attempt_at=bindparam("claim_end")
        )
        .returning(*(getattr(OutboxMessage, field.name) for field in fields(ClaimedMessage)))
    )


_HAS_MESSAGE_ID = OutboxMessage.id == bindparam("message_id")
_CLAIM_ANY, _CLAIM_BY_ID = _compile_claim(), _compile_claim(_HAS_MESSAGE_ID)
_DELETE_BY_ID = CompiledStatement(delete(OutboxMessage).where(_HAS_MESSAGE_ID))


async def _claim_message(runtime: Runtime, message_id: UUID | None = None) -> ClaimedMessage | None:
    now = runtime.gateways.clock.get_current_time()
    rows = await runtime.database.fetch_rows(
        _CLAIM_BY_ID if message_id else _CLAIM_ANY,
        message_id=message_id,
        now=now,
        claim_end=now + CLAIM_TIMEOUT,
    )
    return ClaimedMessage(**rows[0]) if rows else None


async def _record_failure(runtime: Runtime, message: ClaimedMessage, error: Exception) -> None:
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


def _log_failure(message: ClaimedMessage, error: Exception) -> None:
    """Omit the text of `error` and of its causes, as an SMTP error quotes the recipient."""
    logger.error(
        "outbox message id=%s kind=%s failed with %s\n%s",
        message.id,
        message.kind,
        type(error).__name__,
        "".join(traceback.format_tb(error.__traceback__)),
    )


async def _deliver_message(runtime: Runtime, message: ClaimedMessage) -> None:
    try:
        await load_jobs().outbox_handlers[message.kind](runtime, message.record_id)
    except Exception as error:
        _log_failure(message, error)
        await _record_failure(runtime, message, error)
    else:
        await runtime.database.fetch_rows(_DELETE_BY_ID, message_id=message.id)


async def dispatch_outbox(runtime: Runtime, ids: Sequence[UUID] | None = None) -> None:
    """Deliver all due messages, or those in `ids` and the ones that their handlers enqueue."""
    if ids is None:
        while message := await _claim_message(runtime):
            await _deliver_message(runtime, message)
        return
    pending_ids = list(ids)
    runtime = replace(runtime, committed_message_ids=pending_ids)
    try:
        while pending_ids:
            if message := await _claim_message(runtime, pending_ids.pop(0)):
                await _deliver_message(runtime, message)
    except Exception:
        # The response is already sent, and an exception would close its connection.
        logger.exception("outbox dispatch stopped; the scheduler retries ids=%s", ids)
