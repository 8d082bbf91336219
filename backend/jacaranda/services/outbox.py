from uuid import UUID

from jacaranda.models.outbox import OutboxMessage
from jacaranda.services.context import Context


def enqueue_side_effect(context: Context, kind: str, record_id: UUID) -> None:
    """Run the outbox handler for `kind` on `record_id`, at least once, after the commit."""
    message = OutboxMessage(
        kind=kind, record_id=record_id, next_attempt_at=context.now, created_at=context.now
    )
    context.session.add(message)
    context.outbox_message_ids.append(message.id)
