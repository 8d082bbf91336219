from dataclasses import dataclass
from uuid import UUID

from jacaranda.gateways.push import PushPayload, PushService


@dataclass(frozen=True)
class RecordedPush:
    user_id: UUID
    payload: PushPayload


class FakePushService:
    """Records each push. The dev server sets `delegate`, so that the app also receives it."""

    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []
        self.remaining_failure_count = 0
        self.delegate: PushService | None = None

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            raise ConnectionError("FakePushService has remaining_failure_count > 0")
        self.pushes.append(RecordedPush(user_id, payload))
        if self.delegate:
            await self.delegate.send(user_id, payload)
