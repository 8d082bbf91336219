from dataclasses import dataclass
from urllib.parse import urljoin
from uuid import uuid4

from jacaranda.gateways.payment import CardPage, ChargeOutcome, SavedCard

DECLINING_CARD_PREFIX = "card_declining_"


@dataclass(frozen=True)
class RecordedCharge:
    provider_ref: str
    amount_cents: int
    outcome: ChargeOutcome


@dataclass(frozen=True)
class RecordedRefund:
    charge_key: str
    amount_cents: int
    outcome: ChargeOutcome


class FakePaymentGateway:
    def __init__(self) -> None:
        self.outcome = ChargeOutcome.APPROVED
        # The number of coming charges that take effect but whose response is lost.
        self.remaining_timeout_count = 0
        self.charges: dict[str, RecordedCharge] = {}
        self.refunds: dict[str, RecordedRefund] = {}
        self.return_urls: dict[str, str] = {}
        self.saved_cards: dict[str, SavedCard] = {}
        self.deleted_card_refs: set[str] = set()

    async def create_card_page(self, *, owner_id: str, locale: str, return_url: str) -> CardPage:
        setup_ref = uuid4().hex
        self.return_urls[setup_ref] = return_url
        return CardPage(setup_ref, urljoin(return_url, f"/dev/card-pages/{setup_ref}"))

    def save_card(self, setup_ref: str, label: str, *, is_declining: bool = False) -> None:
        prefix = DECLINING_CARD_PREFIX if is_declining else "card_"
        self.saved_cards[setup_ref] = SavedCard(f"{prefix}{setup_ref}", label)

    async def find_saved_card(self, *, setup_ref: str) -> SavedCard | None:
        return self.saved_cards.get(setup_ref)

    async def charge_card(
        self, *, provider_ref: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        is_declining = provider_ref.startswith(DECLINING_CARD_PREFIX)
        outcome = ChargeOutcome.DECLINED if is_declining else self.outcome
        charge = RecordedCharge(provider_ref, amount_cents, outcome)
        charge = self.charges.setdefault(idempotency_key, charge)
        if self.remaining_timeout_count:
            self.remaining_timeout_count -= 1
            raise TimeoutError("FakePaymentGateway has remaining_timeout_count > 0")
        return charge.outcome

    async def refund_charge(
        self, *, charge_key: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        refund = RecordedRefund(charge_key, amount_cents, self.outcome)
        return self.refunds.setdefault(idempotency_key, refund).outcome

    async def delete_card(self, *, provider_ref: str) -> None:
        self.deleted_card_refs.add(provider_ref)
