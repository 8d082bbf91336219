"""The state machine of a transaction, and its effect on the invoice.

`failed` and `refunded` are final, so applying a result twice or out of order changes nothing.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select, true

from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.payments import Transaction, TransactionKind, TransactionStatus
from jacaranda.models.users import Role
from jacaranda.services import billing_notifications as notifications
from jacaranda.services.billing_notifications import notify_invoice_owner, publish_invoice_change
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoice_reminders import HAS_PENDING_TRANSACTION, schedule_next_reminder
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.scopes import Scope, add_row_lock, get_scoped_record

RELEASE_PAYMENT_METHOD = "release_payment_method"
DECLINED_CODE = "declined"
CANCELLED_CODE = "cancelled"
# The bank refused a whole file or block, which says nothing about the debtor's account.
BATCH_REJECTED_CODE = "batch_rejected"

TRANSACTION_TRANSITIONS = {
    TransactionStatus.PENDING: {
        TransactionStatus.SUCCEEDED,
        TransactionStatus.FAILED,
        TransactionStatus.REFUNDED,
    },
    TransactionStatus.SUCCEEDED: {TransactionStatus.FAILED},
    TransactionStatus.FAILED: set(),
    TransactionStatus.REFUNDED: set(),
}
IS_UNBATCHED_DEBIT = (
    (Transaction.status == TransactionStatus.PENDING)
    & (Transaction.kind == TransactionKind.SEPA)
    & Transaction.sepa_batch_id.is_(None)
)


class Payment(NamedTuple):
    """A transaction with its locked invoice."""

    transaction: Transaction
    invoice: Invoice


def build_invoice_scope(actor: Actor) -> Scope:
    return true() if actor.role is Role.SUPPORT else Invoice.owner_id == actor.id


async def lock_invoice(context: Context, actor: Actor, invoice_id: UUID) -> Invoice:
    scope = build_invoice_scope(actor)
    return await get_scoped_record(context, Invoice, invoice_id, scope, lock=True)


async def lock_payments(context: Context, condition: Scope) -> Sequence[Payment]:
    """Lock the invoices of the transactions that match `condition`, then read those afresh."""
    invoice_ids = select(Transaction.invoice_id).where(condition)
    statement = select(Invoice).where(Invoice.id.in_(invoice_ids)).order_by(Invoice.id)
    invoices = {
        invoice.id: invoice
        for invoice in await context.session.scalars(add_row_lock(statement, Invoice))
    }
    transactions = await context.session.scalars(
        select(Transaction)
        .where(condition)
        .order_by(Transaction.id)
        .execution_options(populate_existing=True)
    )
    return [
        Payment(transaction, invoices[transaction.invoice_id])
        for transaction in transactions
        if transaction.invoice_id in invoices
    ]


async def find_current_transaction(context: Context, invoice: Invoice) -> Transaction | None:
    """Return the invoice's one transaction that has not failed."""
    return await context.session.scalar(
        select(Transaction).where(
            Transaction.invoice_id == invoice.id, Transaction.status != TransactionStatus.FAILED
        )
    )


def is_unbatched_debit(transaction: Transaction) -> bool:
    return (
        transaction.status is TransactionStatus.PENDING
        and transaction.kind is TransactionKind.SEPA
        and transaction.sepa_batch_id is None
    )


def insert_transaction(
    context: Context, invoice: Invoice, kind: TransactionKind, **columns: Any
) -> Transaction:
    transaction = Transaction(
        invoice_id=invoice.id,
        owner_id=invoice.owner_id,
        kind=kind,
        amount_cents=invoice.payable_cents,
        status=TransactionStatus.PENDING,
        **{"at": context.now} | columns,
    )
    context.session.add(transaction)
    invoice.status = InvoiceStatus.OPEN
    publish_invoice_change(context, invoice)
    return transaction


def _change_status(context: Context, payment: Payment, status: TransactionStatus) -> bool:
    transaction = payment.transaction
    if status not in TRANSACTION_TRANSITIONS[transaction.status]:
        return False
    transaction.status = status
    publish_invoice_change(context, payment.invoice)
    if transaction.payment_method_id:
        # The method may have been removed while this transaction needed it.
        enqueue_side_effect(context, RELEASE_PAYMENT_METHOD, transaction.payment_method_id)
    return True


def mark_invoice_paid(invoice: Invoice) -> None:
    invoice.status, invoice.next_reminder_at = InvoiceStatus.PAID, None


def deduct_credit_note(context: Context, invoice: Invoice, credit_note: Invoice) -> None:
    """Settle `credit_note` by lowering the payable amount of `invoice`."""
    invoice.deducted_cents -= credit_note.total_cents
    mark_invoice_paid(credit_note)
    notify_invoice_owner(context, credit_note, notifications.CREDIT_DEDUCTED)
    publish_invoice_change(context, credit_note)


async def deduct_due_refunds(context: Context, invoice: Invoice) -> None:
    """Deduct the credit notes of the locked `invoice` that still await a refund transfer."""
    statement = select(Invoice).where(
        Invoice.corrected_invoice_id == invoice.id,
        Invoice.status != InvoiceStatus.PAID,
        ~HAS_PENDING_TRANSACTION,
    )
    locking = add_row_lock(statement.order_by(Invoice.id), Invoice)
    for credit_note in await context.session.scalars(locking):
        deduct_credit_note(context, invoice, credit_note)


def settle_payment(context: Context, payment: Payment) -> bool:
    """Record that the money has moved. Return whether that changed anything."""
    invoice = payment.invoice
    status = TransactionStatus.REFUNDED if invoice.is_credit_note else TransactionStatus.SUCCEEDED
    if not _change_status(context, payment, status):
        return False
    mark_invoice_paid(invoice)
    if not invoice.is_credit_note:
        notify_invoice_owner(context, invoice, notifications.PAYMENT_RECEIVED)
    return True


def fail_payment(context: Context, payment: Payment, failure_code: str | None) -> bool:
    """Record a refusal or return. Return whether that changed anything."""
    transaction, invoice = payment
    if not _change_status(context, payment, TransactionStatus.FAILED):
        return False
    transaction.failure_code, invoice.status = failure_code, InvoiceStatus.FAILED
    if invoice.payable_cents == 0:
        mark_invoice_paid(invoice)
    elif not invoice.is_credit_note:
        schedule_next_reminder(invoice, context.now)
        notify_invoice_owner(context, invoice, notifications.PAYMENT_FAILED)
    return True


def cancel_debit(context: Context, payment: Payment) -> None:
    """Withdraw a debit that is in no batch. The invoice stays open."""
    _change_status(context, payment, TransactionStatus.FAILED)
    payment.transaction.failure_code = CANCELLED_CODE
