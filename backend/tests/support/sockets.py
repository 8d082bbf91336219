"""Real servers on loopback ports, and WebSocket clients for them."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import pytest
import uvicorn
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed

from jacaranda.main import create_app
from jacaranda.services.push import WebSocketPushService
from tests.support.production import wait_until

# Only a failing test waits this long.
TIMEOUT_SECONDS = 20


@dataclass
class SocketClient:
    connection: ClientConnection

    async def send_frame(self, frame_type, **fields):
        await self.connection.send(json.dumps({"type": frame_type, **fields}))

    async def receive_frames_through(self, frame_type):
        """Return the frames up to and including the next one of `frame_type`."""
        frames = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not frames or frames[-1]["type"] != frame_type:
                frames.append(json.loads(await self.connection.recv()))
        return frames

    async def receive_frame(self, frame_type):
        return (await self.receive_frames_through(frame_type))[-1]

    async def join_thread(self, thread_id):
        await self.send_frame("join", threadId=thread_id)
        return await self.receive_frame("thread_status")

    async def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            await self.receive_frame(None)
        return closure.value.rcvd and closure.value.rcvd.code


@dataclass
class SocketServer:
    port: int
    exit_stack: AsyncExitStack

    async def connect_user(self, user, **options):
        url = f"ws://127.0.0.1:{self.port}/ws?token={user.token}"
        connecting = connect(url, proxy=None, compression=None, close_timeout=0.1, **options)
        return SocketClient(await self.exit_stack.enter_async_context(connecting))

    async def join_thread(self, user, thread_id):
        client = await self.connect_user(user)
        await client.join_thread(thread_id)
        return client


@asynccontextmanager
async def run_socket_server(harness):
    """Serve the harness's database from this process, with the production `PushService`."""
    settings = harness.runtime.settings
    push_service = harness.fakes.push.delegate = WebSocketPushService(settings.database_url)
    app = create_app(settings, harness.runtime.gateways)
    server = uvicorn.Server(uvicorn.Config(app, ws="websockets-sansio", log_config=None))

    async def has_started():
        return server.started

    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        server_task = asyncio.create_task(server.serve([listener]))
        await wait_until(has_started)
        try:
            async with AsyncExitStack() as exit_stack:
                yield SocketServer(port, exit_stack)
        finally:
            server.should_exit = True
            await server_task
            await push_service.dispose_engine()
