"""The card gateway. docs/billing.md describes how to supply an implementation."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

GATEWAY_TIMEOUT_SECONDS = 12


class ChargeOutcome(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"


@dataclass(frozen=True)
class CardPage:
    setup_ref: str
    url: str


@dataclass(frozen=True)
class SavedCard:
    provider_ref: str
    # For display, such as the brand and the last four digits.
    label: str


class PaymentGateway(Protocol):
    async def create_card_page(self, *, owner_id: str, locale: str, return_url: str) -> CardPage:
        """Start a session on the page that collects a card and then opens `return_url`."""
        ...

    async def find_saved_card(self, *, setup_ref: str) -> SavedCard | None:
        """Return the card of a session, or None if the owner has not completed it."""
        ...

    async def charge_card(
        self, *, provider_ref: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        """Charge the card at most once per `idempotency_key`. Raise if the outcome is unknown."""
        ...

    async def refund_charge(
        self, *, charge_key: str, amount_cents: int, idempotency_key: str
    ) -> ChargeOutcome:
        """Refund the charge whose idempotency key was `charge_key`, under the same contract."""
        ...

    async def delete_card(self, *, provider_ref: str) -> None:
        """Delete the stored card. An unknown `provider_ref` is not an error."""
        ...
