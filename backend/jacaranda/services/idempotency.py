from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.errors import InvalidInputError
from jacaranda.core.security import calculate_keyed_digest
from jacaranda.models.idempotency import IdempotencyRecord
from jacaranda.services.context import Context

# A write that returns the id of the record that it created or changed.
Command = Callable[[], Awaitable[UUID]]

_KEY_VALUES: dict[str, object] = {
    name: bindparam(f"key_{name}") for name in ("user_id", "path", "key")
}
_INSERT_KEY = (
    insert(IdempotencyRecord)
    .values(_KEY_VALUES)
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.user_id)
)
_UPDATE_KEY = update(IdempotencyRecord).filter_by(**_KEY_VALUES)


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
    connection = await context.session.connection()
    key_parameters = {f"key_{name}": value for name, value in vars(key).items()}
    input_digest = calculate_keyed_digest(context.runtime.settings, canonical_input)
    is_first_call = await connection.scalar(
        _INSERT_KEY, key_parameters | {"input_digest": input_digest, "created_at": context.now}
    )
    if is_first_call:
        record_id = await command()
        await context.session.flush()
        await connection.execute(_UPDATE_KEY, key_parameters | {"record_id": record_id})
        return record_id

    earlier_call = await context.session.get_one(IdempotencyRecord, vars(key))
    if earlier_call.input_digest != input_digest or earlier_call.record_id is None:
        detail = f"Idempotency-Key={key.key!r} was already used on {key.path} with another input"
        raise InvalidInputError("idempotency_key_reused", detail)
    return earlier_call.record_id
