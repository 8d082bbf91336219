from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushPayload:
    notification_id: UUID
    title: str
    body: str
    resource: str
    resource_id: UUID


class PushService(Protocol):
    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...
