"""Live events. PostgreSQL delivers them to every worker when the transaction commits."""

from collections.abc import Iterable
from itertools import chain
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Text, cast, func, true

from jacaranda.services.context import EVENT_CHANNEL, Context

Frame = dict[str, Any]


def encode_event(frame: Frame, user_ids: Iterable[UUID | None], *, to_support: bool = False) -> str:
    recipient_ids = [user_id for user_id in user_ids if user_id]
    return to_json({"frame": frame, "user_ids": recipient_ids, "to_support": to_support}).decode()


def publish_event(
    context: Context, frame: Frame, user_ids: Iterable[UUID | None], *, to_support: bool = False
) -> None:
    """Queue `frame` for the sockets of `user_ids`. NOTIFY takes under 8,000 bytes, so send ids."""
    context.event_payloads.append(encode_event(frame, user_ids, to_support=to_support))


def build_invalidation(resource: str, record_id: object) -> Frame:
    return {"type": "invalidate", "resource": resource, "id": record_id}


def publish_invalidation(
    context: Context, resource: str, record_id: UUID, user_ids: Iterable[UUID | None]
) -> None:
    """Tell support and `user_ids` to refetch a record. `resource` is the API path's first part."""
    publish_event(context, build_invalidation(resource, record_id), user_ids, to_support=True)


def _build_json_object(fields: dict[str, Any]) -> ColumnElement[Any]:
    return func.json_build_object(*chain.from_iterable(fields.items()))


def build_publish_expression(frame: Frame, user_ids: Iterable[Any]) -> ColumnElement[Any]:
    """Return SQL that publishes `frame` to support and `user_ids`. Values may be columns."""
    event = {
        "frame": _build_json_object(frame),
        "user_ids": func.json_build_array(*user_ids),
        "to_support": true(),
    }
    return func.pg_notify(EVENT_CHANNEL, cast(_build_json_object(event), Text))
