"""Reads of invoices and transactions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select, true

from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.invoices import Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.payments import Transaction, TransactionKind, TransactionStatus
from jacaranda.models.users import Role
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.invoices import (
    InvoiceAction,
    InvoiceListItem,
    InvoiceResponse,
    PaymentState,
    TransferDetails,
)
from jacaranda.schemas.payments import BillingOverview, TransactionResponse
from jacaranda.services import pricing
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoice_reminders import HAS_PENDING_TRANSACTION
from jacaranda.services.operator_settings import get_operator_settings
from jacaranda.services.payments import is_returnable
from jacaranda.services.scopes import Scope, get_scoped_record
from jacaranda.services.sepa_mandates import find_mandate_terms
from jacaranda.services.transactions import build_invoice_scope, is_unbatched_debit

OVERDUE_AFTER = timedelta(days=30)
IS_UNSETTLED = Invoice.status.in_([InvoiceStatus.OPEN, InvoiceStatus.FAILED])
PAYABLE_STATES = {PaymentState.DUE, PaymentState.FAILED}


def build_attention_condition(now: datetime | ColumnElement[datetime]) -> Scope:
    """Match failed payments, invoices unpaid for 30 days and refunds that need a transfer."""
    return (
        IS_UNSETTLED
        & ~HAS_PENDING_TRANSACTION
        & or_(
            Invoice.status == InvoiceStatus.FAILED,
            Invoice.issued_at <= now - OVERDUE_AFTER,
            Invoice.series == InvoiceSeries.CREDIT_NOTE,
        )
    )


def get_payment_state(invoice: Invoice, current: Transaction | None) -> PaymentState:
    """`current` is the invoice's one transaction that has not failed."""
    is_settled = invoice.status is InvoiceStatus.PAID
    if invoice.is_credit_note:
        if is_settled:
            return PaymentState.REFUNDED if current else PaymentState.DEDUCTED
        return PaymentState.REFUND_PROCESSING if current else PaymentState.REFUND_DUE
    if is_settled:
        is_credited = 0 < invoice.credited_cents == invoice.total_cents
        return PaymentState.CREDITED if is_credited else PaymentState.PAID
    if current:
        is_debit = current.kind is TransactionKind.SEPA
        return PaymentState.DEBIT_SCHEDULED if is_debit else PaymentState.PROCESSING
    return PaymentState.FAILED if invoice.status is InvoiceStatus.FAILED else PaymentState.DUE


def select_invoices() -> Select[Invoice, Transaction]:
    """Select each invoice with its current transaction, or null."""
    is_current = (Transaction.invoice_id == Invoice.id) & (
        Transaction.status != TransactionStatus.FAILED
    )
    return select(Invoice, Transaction).outerjoin(Transaction, is_current)


def _get_item_fields(invoice: Invoice, current: Transaction | None) -> dict[str, object]:
    return get_record_fields(InvoiceListItem, invoice) | {
        "buyer_name": invoice.buyer["name"],
        "payment_state": get_payment_state(invoice, current),
        "debit_date": current.debit_date if current else None,
    }


async def list_invoices(
    context: Context, actor: Actor, page: PageQuery, *, unsettled: bool, search: str
) -> Page[InvoiceListItem]:
    statement = select_invoices().where(build_invoice_scope(actor))
    if unsettled:
        statement = statement.where(IS_UNSETTLED)
    if search:
        text = func.concat_ws(" ", Invoice.number, Invoice.buyer["name"].astext)
        normalize = func.normalize_search_text
        statement = statement.where(func.strpos(normalize(text), normalize(search)) > 0)
    sort_columns = [Invoice.issued_at, Invoice.id]
    rows, cursor = await fetch_page(context.session, statement, page, sort_columns)
    items = [InvoiceListItem.model_validate(_get_item_fields(row[0], row[1])) for row in rows]
    return Page(items=items, next_cursor=cursor)


def _list_allowed_actions(
    context: Context, actor: Actor, invoice: Invoice, current: Transaction | None
) -> list[InvoiceAction]:
    is_payable = get_payment_state(invoice, current) in PAYABLE_STATES
    if actor.role is Role.OWNER:
        return [InvoiceAction.PAY] if is_payable else []
    is_settled = invoice.status is InvoiceStatus.PAID
    is_adjustable = not is_settled and (current is None or is_unbatched_debit(current))
    is_creditable = invoice.credited_cents < invoice.total_cents
    is_overdue = is_payable and invoice.issued_at <= context.now - OVERDUE_AFTER
    conditions = {
        InvoiceAction.RECORD_TRANSFER: is_adjustable,
        InvoiceAction.RECORD_RETURN: is_returnable(current),
        InvoiceAction.ISSUE_CREDIT_NOTE: is_creditable and (is_settled or is_adjustable),
        InvoiceAction.PAUSE_PLANS: is_overdue and invoice.owner_id is not None,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


async def _find_transfer_details(context: Context, invoice: Invoice) -> TransferDetails | None:
    """The operator's current account, which may differ from the one in the PDF."""
    operator = await get_operator_settings(context)
    if not (operator.iban and operator.company_name):
        return None
    return TransferDetails(
        beneficiary=operator.company_name,
        iban=operator.iban,
        bic=operator.bic,
        reference=invoice.number,
    )


async def get_invoice(context: Context, actor: Actor, invoice_id: UUID) -> Invoice:
    return await get_scoped_record(context, Invoice, invoice_id, build_invoice_scope(actor))


async def get_invoice_detail(context: Context, actor: Actor, invoice_id: UUID) -> InvoiceResponse:
    session, invoice = context.session, await get_invoice(context, actor, invoice_id)
    history = (
        await session.scalars(
            select(Transaction).filter_by(invoice_id=invoice_id).order_by(Transaction.id.desc())
        )
    ).all()
    current = next((item for item in history if item.status is not TransactionStatus.FAILED), None)
    credit_notes = await session.scalars(
        select(Invoice).filter_by(corrected_invoice_id=invoice_id).order_by(Invoice.id)
    )
    corrected_id, lines = invoice.corrected_invoice_id, pricing.deserialize_lines(invoice.lines)
    is_payable = get_payment_state(invoice, current) in PAYABLE_STATES
    transfer_details = await _find_transfer_details(context, invoice) if is_payable else None
    return InvoiceResponse.model_validate(
        _get_item_fields(invoice, current)
        | {
            "service_date": invoice.service_date,
            "lines": [pricing.build_line_response(line, actor.locale) for line in lines],
            "vat_subtotals": pricing.calculate_vat_subtotals(lines),
            "creditable_cents": max(invoice.total_cents - invoice.credited_cents, 0),
            "correction_reason": invoice.correction["reason"] if invoice.correction else None,
            "corrected_invoice": await session.get(Invoice, corrected_id) if corrected_id else None,
            "credit_notes": credit_notes.all(),
            "transactions": [build_transaction_response(item, invoice) for item in history],
            "transfer_details": transfer_details,
            "allowed_actions": _list_allowed_actions(context, actor, invoice, current),
        }
    )


def build_transaction_response(transaction: Transaction, invoice: Invoice) -> TransactionResponse:
    return TransactionResponse.model_validate(
        get_record_fields(TransactionResponse, transaction)
        | {"invoice_number": invoice.number, "buyer_name": invoice.buyer["name"]}
    )


async def fetch_transaction_page(
    context: Context, condition: Scope, page: PageQuery
) -> Page[TransactionResponse]:
    statement = select(Transaction, Invoice).join(Invoice).where(condition)
    sort_columns = [Transaction.at, Transaction.id]
    rows, cursor = await fetch_page(context.session, statement, page, sort_columns)
    items = [build_transaction_response(row[0], row[1]) for row in rows]
    return Page(items=items, next_cursor=cursor)


async def list_transactions(
    context: Context, actor: Actor, page: PageQuery
) -> Page[TransactionResponse]:
    condition = true() if actor.role is Role.SUPPORT else Transaction.owner_id == actor.id
    return await fetch_transaction_page(context, condition, page)


async def get_billing_overview(context: Context, actor: Actor) -> BillingOverview:
    payable_cents = Invoice.total_cents - Invoice.deducted_cents
    result = await context.session.execute(
        select(func.count(), func.coalesce(func.sum(payable_cents), 0)).where(
            build_invoice_scope(actor), IS_UNSETTLED, ~HAS_PENDING_TRANSACTION, payable_cents > 0
        )
    )
    due_count, due_cents = result.one()
    return BillingOverview(
        due_count=due_count,
        due_cents=due_cents,
        accepts_cards=context.runtime.gateways.payment is not None,
        mandate_terms=find_mandate_terms(await get_operator_settings(context)),
    )
