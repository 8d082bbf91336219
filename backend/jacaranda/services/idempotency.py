from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.errors import InvalidInputError
from jacaranda.core.security import calculate_keyed_digest
from jacaranda.models.idempotency import IdempotencyRecord
from jacaranda.services.context import Context

# A write that returns the id of the record that it created or changed.
Command = Callable[[], Awaitable[UUID]]


@dataclass(frozen=True)
class IdempotencyKey:
    user_id: UUID
    path: str
    key: str


async def run_command_once(
    context: Context, key: IdempotencyKey, canonical_input: str, command: Command
) -> UUID:
    """Run `command`, or return the record id of the earlier call with the same `key`.

    The key is inserted first, so a concurrent repeat waits for this transaction to end.
    """
    session = context.session
    primary_key = {"user_id": key.user_id, "path": key.path, "key": key.key}
    input_digest = calculate_keyed_digest(context.runtime.settings, canonical_input)
    is_first_call = await session.scalar(
        insert(IdempotencyRecord)
        .values(**primary_key, input_digest=input_digest, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord.user_id)
    )
    if is_first_call:
        record_id = await command()
        await session.execute(
            update(IdempotencyRecord).filter_by(**primary_key).values(record_id=record_id)
        )
        return record_id

    earlier_call = await session.get_one(IdempotencyRecord, primary_key)
    if earlier_call.input_digest != input_digest or earlier_call.record_id is None:
        detail = f"Idempotency-Key={key.key!r} was already used on {key.path} with another input"
        raise InvalidInputError("idempotency_key_reused", detail)
    return earlier_call.record_id
