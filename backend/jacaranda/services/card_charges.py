"""The outbox handler that moves money through the card gateway."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID

from jacaranda.gateways.payment import GATEWAY_TIMEOUT_SECONDS, ChargeOutcome
from jacaranda.models.payments import PaymentMethod, Transaction, TransactionStatus
from jacaranda.services import transactions
from jacaranda.services.context import Context, Runtime

CHARGE_CARD = "charge_card"

GatewayCall = Callable[[], Awaitable[ChargeOutcome]]


async def _prepare_gateway_call(context: Context, transaction: Transaction) -> GatewayCall:
    gateway = context.runtime.gateways.payment
    if gateway is None:
        raise RuntimeError(f"transaction_id={transaction.id} needs CARD_GATEWAY, which is not set")
    amount_cents, key = abs(transaction.amount_cents), str(transaction.id)
    if transaction.amount_cents > 0:
        method = await context.session.get_one(PaymentMethod, transaction.payment_method_id)
        return partial(
            gateway.charge_card,
            provider_ref=method.provider_ref,
            amount_cents=amount_cents,
            idempotency_key=key,
        )
    return partial(
        gateway.refund_charge,
        charge_key=str(transaction.refunded_transaction_id),
        amount_cents=amount_cents,
        idempotency_key=key,
    )


async def process_card_transaction(runtime: Runtime, transaction_id: UUID) -> None:
    """Charge or refund a card.

    After an error the transaction stays pending and the outbox repeats the call with the same
    idempotency key, so the money moves once.
    """
    async with runtime.open_autocommit() as context:
        transaction = await context.session.get_one(Transaction, transaction_id)
        if transaction.status is not TransactionStatus.PENDING:
            return
        call_gateway = await _prepare_gateway_call(context, transaction)
    async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
        outcome = await call_gateway()
    async with runtime.open_transaction() as context:
        [payment] = await transactions.lock_payments(context, Transaction.id == transaction_id)
        if ChargeOutcome(outcome) is ChargeOutcome.APPROVED:
            transactions.settle_payment(context, payment)
        else:
            transactions.fail_payment(context, payment, transactions.DECLINED_CODE)
