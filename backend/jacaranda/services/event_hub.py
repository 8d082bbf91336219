"""Receives the events of every worker by LISTEN, and queues them for this worker's sockets."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field
from enum import IntEnum

import asyncpg

from jacaranda.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url
from jacaranda.models.users import Role
from jacaranda.services.context import EVENT_CHANNEL, Actor
from jacaranda.services.events import Frame

MAX_QUEUED_FRAME_COUNT = 500
LISTENER_APPLICATION_NAME = "jacaranda-listener"
LISTENER_CHECK_INTERVAL_SECONDS = 10
LISTENER_RETRY_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    NORMAL = 1000
    # Events may have been missed: the client reconnects and refetches.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


@dataclass(eq=False)
class Subscription:
    """The frames that wait to be sent on one socket."""

    actor: Actor
    frames: asyncio.Queue[Frame] = field(
        default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
    )
    close_code: asyncio.Future[CloseCode] = field(default_factory=asyncio.Future)

    def enqueue_frame(self, frame: Frame) -> None:
        """Never blocks: a client that stops reading is disconnected instead."""
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.set_close_code(CloseCode.TRY_AGAIN_LATER)

    def set_close_code(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class EventHub:
    def __init__(self, database_url: str) -> None:
        url = build_driver_url(database_url).set(drivername="postgresql")
        self._dsn = url.render_as_string(hide_password=False)
        self._is_listening = asyncio.Event()
        self._subscriptions_by_user_id: dict[str, set[Subscription]] = {}
        self._support_subscriptions: set[Subscription] = set()

    @asynccontextmanager
    async def open_subscription(self, actor: Actor) -> AsyncIterator[Subscription]:
        """Raise `TimeoutError` when the hub is not listening, as events would be missed."""
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            await self._is_listening.wait()
        subscription, user_id = Subscription(actor), str(actor.id)
        user_subscriptions = self._subscriptions_by_user_id.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        if actor.role is Role.SUPPORT:
            self._support_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._support_subscriptions.discard(subscription)
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def _dispatch_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        event = json.loads(payload)
        subscriptions = set(self._support_subscriptions if event["to_support"] else ())
        for user_id in event["user_ids"]:
            subscriptions.update(self._subscriptions_by_user_id.get(user_id, ()))
        for subscription in subscriptions:
            subscription.enqueue_frame(event["frame"])

    def _close_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_user_id.values():
            for subscription in subscriptions:
                subscription.set_close_code(CloseCode.TRY_AGAIN_LATER)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._dsn,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": LISTENER_APPLICATION_NAME},
        )
        try:
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: is_terminated.set())
            await connection.add_listener(EVENT_CHANNEL, self._dispatch_event)
            self._is_listening.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_terminated.wait(), LISTENER_CHECK_INTERVAL_SECONDS)
                # Raises on a closed connection, and on one that the network dropped silently.
                await connection.execute("SELECT 1")
        finally:
            self._is_listening.clear()
            self._close_subscriptions()
            connection.terminate()

    async def _run_listener(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN on channel=%s failed: %r", EVENT_CHANNEL, error)
            await asyncio.sleep(LISTENER_RETRY_DELAY_SECONDS)

    @asynccontextmanager
    async def open_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._run_listener())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
