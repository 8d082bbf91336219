from dataclasses import dataclass
from uuid import UUID

from jacaranda.gateways.push import PushPayload


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    payload: PushPayload


class FakePushService:
    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.pushes.append(RecordedPush(user_id, payload))
