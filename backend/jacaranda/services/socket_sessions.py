"""What one WebSocket does with the frames that it receives and the events that it is sent."""

from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError

from jacaranda.core.errors import DomainError, InvalidInputError, NotFoundError
from jacaranda.core.pagination import PageQuery
from jacaranda.models.threads import ThreadStatus
from jacaranda.schemas import frames
from jacaranda.services import messages, threads, tracking
from jacaranda.services.auth_tokens import authenticate_token
from jacaranda.services.context import Context, Runtime
from jacaranda.services.event_hub import Subscription
from jacaranda.services.events import Frame, build_invalidation

MAX_FRAME_LENGTH = 64 * 1024


def parse_frame(text: str) -> frames.ClientFrame:
    if len(text) > MAX_FRAME_LENGTH:
        detail = f"frame length={len(text)} exceeds max_length={MAX_FRAME_LENGTH}"
        raise InvalidInputError("body_too_large", detail)
    try:
        return frames.CLIENT_FRAME_ADAPTER.validate_json(text)
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, item['loc'][1:])) or 'frame'}: {item['msg']}"
            for item in error.errors()
        ]
        raise InvalidInputError("invalid_input", "; ".join(problems)) from error


def build_error_frame(error: DomainError, cause: frames.ClientFrame | None) -> Frame:
    """Echo the ids in `cause`, so that the client can tell which of its frames was refused."""
    id_names = {"thread_id", "visit_id", "client_message_id"}
    ids = cause.model_dump(by_alias=True, include=id_names) if cause else {}
    return {"type": "error", "code": error.code, "detail": error.detail, **ids}


@dataclass
class SocketSession:
    runtime: Runtime
    token: str = field(repr=False)
    subscription: Subscription
    joined_thread_ids: set[UUID] = field(default_factory=set)

    async def handle_frame(self, frame: frames.ClientFrame) -> list[UUID]:
        """Perform `frame`, and return the ids of the outbox messages that it created."""
        runtime, actor = self.runtime, self.subscription.actor
        is_message = isinstance(frame, frames.MessageFrame)
        async with (
            runtime.open_autocommit if is_message else runtime.open_transaction
        )() as context:
            match frame:
                case frames.PingFrame():
                    self.subscription.enqueue_frame({"type": "pong"})
                case frames.JoinFrame():
                    thread = await threads.get_thread(context, actor, frame.thread_id)
                    self.joined_thread_ids.add(thread.id)
                    self.subscription.enqueue_frame(threads.build_status_frame(thread))
                case frames.MessageFrame():
                    await self._send_message(context, frame)
                case frames.ReopenFrame():
                    status = ThreadStatus.OPEN
                    await threads.set_thread_status(context, actor, frame.thread_id, status)
                case frames.PositionFrame():
                    await tracking.record_position(context, actor, frame.visit_id, frame)
        return context.outbox_message_ids

    async def _send_message(self, context: Context, frame: frames.MessageFrame) -> None:
        """Sending joins the thread, as the sender's own `message` frame is its acknowledgement."""
        self.joined_thread_ids.add(frame.thread_id)
        try:
            await messages.send_message(context, self.subscription.actor, frame.thread_id, frame)
        except NotFoundError:
            self.joined_thread_ids.discard(frame.thread_id)
            raise

    async def resolve_event(self, event: Frame) -> Frame | None:
        """Return the frame to send for `event`. Raise `UnauthenticatedError` after a revocation."""
        match event["type"]:
            case "tokens_revoked":
                await authenticate_token(self.runtime, self.token)
                return None
            case "message":
                return await self._load_message(UUID(event["threadId"]), event["sequence"])
        return event

    async def _load_message(self, thread_id: UUID, sequence: int) -> Frame | None:
        """Read the message as this socket's user, so that a reassignment applies at once."""
        if thread_id not in self.joined_thread_ids:
            return build_invalidation("threads", thread_id)
        try:
            async with self.runtime.open_autocommit() as context:
                page = await messages.list_messages(
                    context, self.subscription.actor, thread_id, PageQuery(1), after=sequence - 1
                )
        except NotFoundError:
            return None
        return {"type": "message", **page.items[0].model_dump(by_alias=True)}
