from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from jacaranda.models.price_items import Category
from jacaranda.models.threads import ThreadStatus
from jacaranda.models.users import Role
from jacaranda.schemas.base import ApiModel, Name, Text

MAX_SEQUENCE = 2**31 - 1
MAX_MESSAGE_LENGTH = 4000

MessageSequence = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
MessageText = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
ClientMessageId = Annotated[str, StringConstraints(max_length=200, pattern=r"^[!-~]+$")]


class ThreadInput(ApiModel):
    subject: Name


class ThreadReadMarkerInput(ApiModel):
    sequence: MessageSequence


class MessageInput(ApiModel):
    text: MessageText | None = None
    file_key: UUID | None = None
    client_message_id: ClientMessageId | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.text is None and self.file_key is None:
            raise ValueError("a message needs text or fileKey")
        return self


class MessageResponse(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    # Both are null once the sender's account is deleted.
    sender_id: UUID | None
    sender_name: str | None
    sender_role: Role
    client_message_id: str | None
    text: str | None
    file_key: UUID | None
    file_name: str | None
    file_mime: str | None
    file_size_bytes: int | None
    # Null unless the file is an image.
    image_width: int | None
    image_height: int | None
    created_at: datetime


class ThreadResponse(ApiModel):
    id: UUID
    request_id: UUID | None
    # For a request's thread, the request's description.
    subject: str
    category: Category | None
    property_name: str | None
    status: ThreadStatus
    # The ids of the thread's user and assigned crew. Every support agent also takes part.
    participants: list[UUID]
    user_name: str
    user_role: Role
    crew_name: str | None
    # The request's latest visit, unless it is cancelled.
    visit_id: UUID | None
    last_sequence: int
    last_message_at: datetime | None
    last_message: MessageResponse | None
    unread_count: int
    # The last message that someone in another role has read.
    read_by_others_sequence: int
    created_at: datetime
