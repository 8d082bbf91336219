from dataclasses import dataclass

from jacaranda.gateways.payment import ChargeOutcome


@dataclass(frozen=True)
class RecordedCharge:
    provider_ref: str
    amount_cents: int
    outcome: ChargeOutcome


class FakePaymentGateway:
    def __init__(self) -> None:
        self.outcome = ChargeOutcome.APPROVED
        self.charges: dict[str, RecordedCharge] = {}

    async def charge_card(
        self, *, provider_ref: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        charge = RecordedCharge(provider_ref, amount_cents, self.outcome)
        return self.charges.setdefault(idempotency_key, charge).outcome
