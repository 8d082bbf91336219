"""Live events. PostgreSQL delivers them to every worker when the transaction commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic_core import to_json

from jacaranda.services.context import Context


def publish_event(
    context: Context,
    frame: dict[str, Any],
    user_ids: Iterable[UUID | None],
    *,
    to_support: bool = False,
) -> None:
    """Queue `frame` for the sockets of `user_ids`. NOTIFY takes under 8,000 bytes, so send ids."""
    recipient_ids = [user_id for user_id in user_ids if user_id]
    event = {"frame": frame, "user_ids": recipient_ids, "to_support": to_support}
    context.event_payloads.append(to_json(event).decode())


def publish_invalidation(
    context: Context, resource: str, record_id: UUID, user_ids: Iterable[UUID | None]
) -> None:
    """Tell support and `user_ids` to refetch a record. `resource` is the API path's first part."""
    frame = {"type": "invalidate", "resource": resource, "id": record_id}
    publish_event(context, frame, user_ids, to_support=True)
