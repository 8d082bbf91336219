"""A card gateway for several worker processes, which records each charge as a file."""

import asyncio
from pathlib import Path

from jacaranda.gateways.payment import ChargeOutcome

# Both are relative to the server's working directory.
LEDGER_DIRECTORY = Path("charges")
OUTAGE_FLAG_PATH = Path("gateway-outage")


class LedgerGateway:
    async def charge_card(self, *, provider_ref, amount_cents, idempotency_key):
        """During an outage it takes the money and loses the answer, which is the worst case."""
        (LEDGER_DIRECTORY / idempotency_key).touch()
        if await asyncio.to_thread(OUTAGE_FLAG_PATH.exists):
            raise ConnectionError(f"{OUTAGE_FLAG_PATH} exists")
        return ChargeOutcome.APPROVED
