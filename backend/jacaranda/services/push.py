from textwrap import shorten
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select

from jacaranda.core.database import Database
from jacaranda.gateways.push import PushPayload
from jacaranda.services.context import EVENT_CHANNEL
from jacaranda.services.events import encode_event

# Keeps the event under the 8,000 bytes that NOTIFY accepts.
MAX_TEXT_LENGTH = 600

_PUBLISH_EVENT = select(func.pg_notify(EVENT_CHANNEL, bindparam("event", type_=Text)))


class WebSocketPushService:
    """The production `PushService`: sends a `notification` frame to the user's open sockets."""

    def __init__(self, database_url: str) -> None:
        self._database = Database(database_url, pool_size=1)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        frame = {
            "type": "notification",
            "id": payload.notification_id,
            "title": shorten(payload.title, MAX_TEXT_LENGTH, placeholder="…"),
            "body": shorten(payload.body, MAX_TEXT_LENGTH, placeholder="…"),
            "resource": payload.resource,
            "resourceId": payload.resource_id,
        }
        async with self._database.create_autocommit_session() as session:
            await session.execute(_PUBLISH_EVENT, {"event": encode_event(frame, [user_id])})

    async def dispose_engine(self) -> None:
        await self._database.engine.dispose()
