"""`/ws?token=…`. A socket holds a database connection only while it handles a frame."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic_core import to_json
from sqlalchemy.exc import SQLAlchemyError
from starlette.websockets import WebSocketState

from jacaranda.core.errors import DomainError, UnauthenticatedError
from jacaranda.core.log_filters import install_token_redaction
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.services.auth_tokens import authenticate_token
from jacaranda.services.event_hub import CloseCode, EventHub
from jacaranda.services.socket_sessions import SocketSession, build_error_frame, parse_frame

CLOSE_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    install_token_redaction()
    app.state.event_hub = EventHub(app.state.settings.database_url)
    async with app.state.event_hub.open_listener():
        yield


router = APIRouter(lifespan=run_event_hub)


async def _receive_frames(websocket: WebSocket, session: SocketSession) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        if session.subscription.close_code.done():
            return
        frame = None
        try:
            frame = parse_frame(message.get("text") or "")
            if outbox_message_ids := await session.handle_frame(frame):
                await dispatch_outbox(session.runtime, outbox_message_ids)
        except DomainError as error:
            session.subscription.enqueue_frame(build_error_frame(error, frame))


async def _send_frames(websocket: WebSocket, session: SocketSession) -> None:
    while True:
        if frame := await session.resolve_event(await session.subscription.frames.get()):
            await websocket.send_text(to_json(frame).decode())


async def _await_close_code(operation: Awaitable[CloseCode | None]) -> CloseCode:
    """Run `operation`, and map the way that it ends to a close code."""
    try:
        return await operation or CloseCode.NORMAL
    except WebSocketDisconnect:
        return CloseCode.NORMAL
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED
    except (OSError, SQLAlchemyError, DomainError) as error:
        logger.warning("closing a WebSocket after error=%s", type(error).__name__)
        return CloseCode.TRY_AGAIN_LATER
    except Exception:
        logger.exception("closing a WebSocket after an unexpected error")
        return CloseCode.TRY_AGAIN_LATER


async def _close_socket(websocket: WebSocket, code: CloseCode) -> None:
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    # A client that has stopped reading never takes the close frame.
    with suppress(TimeoutError, WebSocketDisconnect):
        await asyncio.wait_for(websocket.close(code), CLOSE_TIMEOUT_SECONDS)


async def _run_session(websocket: WebSocket, token: str) -> CloseCode:
    runtime, hub = websocket.app.state.runtime, websocket.app.state.event_hub
    actor = await authenticate_token(runtime, token)
    async with hub.open_subscription(actor) as subscription:
        # A revocation between the first check and the subscription would otherwise be missed.
        await authenticate_token(runtime, token)
        await websocket.accept()
        session = SocketSession(runtime, token, subscription)

        async def run_until_closed(operation: Awaitable[None]) -> None:
            subscription.set_close_code(await _await_close_code(operation))

        async with asyncio.TaskGroup() as tasks:
            receiver = tasks.create_task(run_until_closed(_receive_frames(websocket, session)))
            sender = tasks.create_task(run_until_closed(_send_frames(websocket, session)))
            code: CloseCode = await subscription.close_code
            sender.cancel()
            await _close_socket(websocket, code)
            # Lets the receiver complete the frame that it is handling.
            await asyncio.wait([receiver], timeout=CLOSE_TIMEOUT_SECONDS)
            receiver.cancel()
    return code


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, token: str = "") -> None:
    """A failure before the handshake is answered with HTTP 403."""
    await _close_socket(websocket, await _await_close_code(_run_session(websocket, token)))
