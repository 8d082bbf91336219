"""The JSON frames that a client sends on the WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.threads import MessageInput
from jacaranda.schemas.tracking import PositionInput


class JoinFrame(ApiModel):
    type: Literal["join"]
    thread_id: UUID


class MessageFrame(MessageInput):
    type: Literal["message"]
    thread_id: UUID


class ReopenFrame(ApiModel):
    type: Literal["reopen"]
    thread_id: UUID


class PositionFrame(PositionInput):
    type: Literal["position"]
    visit_id: UUID


class PingFrame(ApiModel):
    """JavaScript cannot see protocol pings, so a client detects a dead link with this frame."""

    type: Literal["ping"]


ClientFrame = JoinFrame | MessageFrame | ReopenFrame | PositionFrame | PingFrame
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(
    Annotated[ClientFrame, Field(discriminator="type")]
)
