"""Starting a payment, and the payments that support records by hand."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from jacaranda.core.bank_calendar import find_settlement_day
from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.errors import ConflictError, InvalidInputError, NotFoundError
from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.payments import (
    PaymentMethod,
    PaymentMethodKind,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from jacaranda.services import transactions
from jacaranda.services.billing_audit import record_money_action
from jacaranda.services.billing_notifications import DEBIT_ANNOUNCED, notify_invoice_owner
from jacaranda.services.card_charges import CHARGE_CARD
from jacaranda.services.context import Actor, Context
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.payment_methods import build_method_scope
from jacaranda.services.sepa_mandates import NOTICE_DAYS, return_payment
from jacaranda.services.transactions import Payment


async def find_method(
    context: Context, invoice: Invoice, method_id: UUID | None = None
) -> PaymentMethod | None:
    """Return the owner's method with `method_id`, or the default. The lock delays its removal."""
    condition = PaymentMethod.id == method_id if method_id else PaymentMethod.is_default
    statement = select(PaymentMethod).where(build_method_scope(invoice.owner_id), condition)
    return await context.session.scalar(statement.with_for_update(read=True))


def is_chargeable(context: Context, method: PaymentMethod) -> bool:
    if method.kind is PaymentMethodKind.CARD:
        return context.runtime.gateways.payment is not None
    return not method.is_disabled


def start_payment(context: Context, invoice: Invoice, method: PaymentMethod) -> Transaction:
    """Queue a card charge, or announce a debit for the end of the notice period."""
    transaction = transactions.insert_transaction(
        context,
        invoice,
        TransactionKind(method.kind),
        payment_method_id=method.id,
        method_label=method.label,
    )
    if method.kind is PaymentMethodKind.CARD:
        enqueue_side_effect(context, CHARGE_CARD, transaction.id)
        return transaction
    notice_end = get_business_date(context.now) + timedelta(days=NOTICE_DAYS)
    transaction.debit_date = find_settlement_day(notice_end)
    notify_invoice_owner(
        context,
        invoice,
        DEBIT_ANNOUNCED,
        debit_on=transaction.debit_date,
        method_label=method.label,
        mandate_reference=method.provider_ref,
    )
    return transaction


def _check_unpaid(invoice: Invoice) -> None:
    if invoice.status is InvoiceStatus.PAID:
        raise ConflictError("invoice_already_paid", f"invoice_id={invoice.id} has status=paid")


def _build_in_progress_error(transaction: Transaction) -> ConflictError:
    detail = f"transaction_id={transaction.id} is pending, so its outcome must be known first"
    return ConflictError("payment_in_progress", detail)


async def retry_payment(
    context: Context, owner: Actor, invoice_id: UUID, method_id: UUID | None
) -> UUID:
    """Charge a failed or open invoice to `method_id`, or to the default method."""
    invoice = await transactions.lock_invoice(context, owner, invoice_id)
    if invoice.is_credit_note:
        raise ConflictError("invalid_state", f"invoice_id={invoice_id} is a credit note")
    _check_unpaid(invoice)
    if transaction := await transactions.find_current_transaction(context, invoice):
        raise _build_in_progress_error(transaction)
    method = await find_method(context, invoice, method_id)
    if method is None and method_id:
        raise NotFoundError("PaymentMethod", method_id)
    if method is None:
        raise ConflictError("no_payment_method", f"owner_id={owner.id} has no default method")
    if not is_chargeable(context, method):
        detail = f"payment_method_id={method.id} is disabled, or CARD_GATEWAY is not set"
        raise ConflictError("payment_method_unusable", detail)
    start_payment(context, invoice, method)
    return invoice.id


async def cancel_pending_debit(context: Context, invoice: Invoice) -> Transaction | None:
    """Cancel and return the unpaid invoice's debit. Raise if its payment is past cancelling."""
    transaction = await transactions.find_current_transaction(context, invoice)
    if transaction is None:
        return None
    if not transactions.is_unbatched_debit(transaction):
        raise _build_in_progress_error(transaction)
    transactions.cancel_debit(context, Payment(transaction, invoice))
    await context.session.flush()
    return transaction


async def settle_by_transfer(
    context: Context, invoice: Invoice, booked_on: date, bank_reference: str | None = None
) -> None:
    """Record the transfer that paid the locked `invoice`, or that refunded a credit note."""
    _check_unpaid(invoice)
    await cancel_pending_debit(context, invoice)
    is_past = booked_on < get_business_date(context.now)
    transaction = transactions.insert_transaction(
        context,
        invoice,
        TransactionKind.TRANSFER,
        at=get_business_day_start(booked_on) if is_past else context.now,
        bank_reference=bank_reference,
    )
    transactions.settle_payment(context, Payment(transaction, invoice))


async def record_bank_transfer(
    context: Context, agent: Actor, invoice_id: UUID, booked_on: date
) -> UUID:
    invoice = await transactions.lock_invoice(context, agent, invoice_id)
    if booked_on > get_business_date(context.now):
        raise InvalidInputError("booked_in_future", f"booked_on={booked_on} is future", "bookedOn")
    await settle_by_transfer(context, invoice, booked_on)
    record_money_action(context, agent, "transfer_recorded", invoice.number, invoice.payable_cents)
    return invoice.id


def is_returnable(transaction: Transaction | None) -> bool:
    """A bank can return a settled payment, and reject a debit that it has received."""
    return transaction is not None and (
        transaction.status is TransactionStatus.SUCCEEDED or transaction.sepa_batch_id is not None
    )


async def record_payment_return(
    context: Context, agent: Actor, invoice_id: UUID, reason_code: str
) -> UUID:
    invoice = await transactions.lock_invoice(context, agent, invoice_id)
    transaction = await transactions.find_current_transaction(context, invoice)
    if transaction is None or not is_returnable(transaction):
        detail = f"invoice_id={invoice_id} has no settled payment or batched debit"
        raise ConflictError("invalid_state", detail)
    await return_payment(context, Payment(transaction, invoice), reason_code)
    record_money_action(context, agent, "return_recorded", invoice.number, invoice.payable_cents)
    return invoice.id
