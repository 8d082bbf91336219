from enum import StrEnum
from typing import Protocol


class ChargeOutcome(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"


class PaymentGateway(Protocol):
    async def charge_card(
        self, *, provider_ref: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        """Charge the card at most once per `idempotency_key`. Raise if the outcome is unknown."""
        ...
