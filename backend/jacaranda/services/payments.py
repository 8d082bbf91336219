"""Charging invoices."""

from uuid import UUID

from sqlalchemy import select

from jacaranda.gateways.payment import ChargeOutcome
from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.payments import PaymentMethod, Transaction, TransactionStatus
from jacaranda.services.context import Context, Runtime
from jacaranda.services.events import publish_invalidation
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_user
from jacaranda.services.outbox import enqueue_side_effect

CHARGE_CARD = "charge_card"
PAYMENT_FAILED = NotificationKind(
    "billing.payment_failed", NotificationTopic.BILLING, "invoices", EmailPolicy.ALWAYS
)


async def charge_default_method(context: Context, invoice: Invoice) -> None:
    """Start a charge. Without a default method the invoice stays open."""
    method = await context.session.scalar(
        select(PaymentMethod).filter_by(owner_id=invoice.owner_id, is_default=True)
    )
    if method is None:
        return
    transaction = Transaction(
        invoice_id=invoice.id,
        payment_method_id=method.id,
        amount_cents=invoice.total_cents,
        status=TransactionStatus.PENDING,
        at=context.now,
    )
    context.session.add(transaction)
    enqueue_side_effect(context, CHARGE_CARD, transaction.id)


async def charge_card(runtime: Runtime, transaction_id: UUID) -> None:
    """The transaction's id is the gateway's idempotency key, so a retry cannot charge twice."""
    if runtime.gateways.payment is None:
        raise RuntimeError(f"transaction_id={transaction_id} needs CARD_GATEWAY, which is not set")
    async with runtime.open_autocommit() as context:
        transaction = await context.session.get_one(Transaction, transaction_id)
        method = await context.session.get_one(PaymentMethod, transaction.payment_method_id)
    outcome = await runtime.gateways.payment.charge_card(
        provider_ref=method.provider_ref,
        amount_cents=transaction.amount_cents,
        idempotency_key=str(transaction_id),
    )
    async with runtime.open_transaction() as context:
        await _settle_transaction(context, transaction_id, outcome)


async def _settle_transaction(
    context: Context, transaction_id: UUID, outcome: ChargeOutcome
) -> None:
    transaction = await context.session.get_one(Transaction, transaction_id, with_for_update=True)
    if transaction.status is not TransactionStatus.PENDING:
        return
    invoice = await context.session.get_one(Invoice, transaction.invoice_id)
    if outcome is ChargeOutcome.APPROVED:
        transaction.status, invoice.status = TransactionStatus.SUCCEEDED, InvoiceStatus.PAID
    else:
        transaction.status, invoice.status = TransactionStatus.FAILED, InvoiceStatus.FAILED
        notify_user(
            context, invoice.owner_id, PAYMENT_FAILED, invoice.id, total_cents=invoice.total_cents
        )
    publish_invalidation(context, "invoices", invoice.id, [invoice.owner_id])
