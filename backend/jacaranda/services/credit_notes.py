"""Corrections and refunds."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.localization import Locale, translate_text
from jacaranda.models.invoices import Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.payments import PaymentMethod, TransactionKind
from jacaranda.schemas.invoices import CreditNoteInput
from jacaranda.services import billing_notifications as notifications
from jacaranda.services import payments, transactions
from jacaranda.services.billing_audit import record_money_action
from jacaranda.services.card_charges import CHARGE_CARD
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoices import insert_invoice
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.pricing import PricedLine, calculate_total_cents, deserialize_lines

PARTIAL_CREDIT_CODE = "CREDIT"


def build_credit_lines(
    invoice_lines: Sequence[PricedLine], credited_lines: Sequence[PricedLine], amount_cents: int
) -> list[PricedLine]:
    """Mirror the invoice, or split a part over its VAT rates in proportion to what remains."""
    if amount_cents == calculate_total_cents(invoice_lines):
        return [replace(line, unit_cents=-line.unit_cents) for line in invoice_lines]
    remaining_by_rate: Counter[int] = Counter()
    for line in [*invoice_lines, *credited_lines]:
        remaining_by_rate[line.vat_rate] += line.total_cents
    labels = {locale.value: translate_text(locale, "billing.partial_credit") for locale in Locale}
    remaining_cents, lines = remaining_by_rate.total(), []
    for vat_rate, gross_cents in sorted((+remaining_by_rate).items()):
        share_cents = amount_cents * gross_cents // remaining_cents
        amount_cents, remaining_cents = amount_cents - share_cents, remaining_cents - gross_cents
        if share_cents:
            lines.append(PricedLine(PARTIAL_CREDIT_CODE, "", labels, 1, -share_cents, vat_rate))
    return lines


async def _insert_credit_note(context: Context, invoice: Invoice, form: CreditNoteInput) -> Invoice:
    earlier_notes = await context.session.scalars(
        select(Invoice).filter_by(corrected_invoice_id=invoice.id)
    )
    credited_lines = [line for note in earlier_notes for line in deserialize_lines(note.lines)]
    invoice.credited_cents += form.amount_cents
    return await insert_invoice(
        context,
        InvoiceSeries.CREDIT_NOTE,
        build_credit_lines(deserialize_lines(invoice.lines), credited_lines, form.amount_cents),
        corrected_invoice_id=invoice.id,
        correction={
            "number": invoice.number,
            "issued_on": get_business_date(invoice.issued_at).isoformat(),
            "reason": form.reason,
        },
        owner_id=invoice.owner_id,
        locale=invoice.locale,
        buyer=invoice.buyer,
        property_name=invoice.property_name,
        service_date=invoice.service_date,
    )


async def _start_refund(context: Context, invoice: Invoice, credit_note: Invoice) -> None:
    """Refund a card through the gateway. Any other refund stays open until support transfers it."""
    charge = await transactions.find_current_transaction(context, invoice)
    if charge and charge.kind is TransactionKind.CARD and context.runtime.gateways.payment:
        refund = transactions.insert_transaction(
            context,
            credit_note,
            TransactionKind.CARD,
            method_label=charge.method_label,
            refunded_transaction_id=charge.id,
        )
        enqueue_side_effect(context, CHARGE_CARD, refund.id)
    notifications.notify_invoice_owner(context, credit_note, notifications.REFUND_ANNOUNCED)


async def _deduct_credit(context: Context, invoice: Invoice, credit_note: Invoice) -> None:
    """Lower what an unpaid invoice asks for. A cancelled debit restarts with the new amount."""
    cancelled_debit = await payments.cancel_pending_debit(context, invoice)
    transactions.deduct_credit_note(context, invoice, credit_note)
    if invoice.payable_cents == 0:
        transactions.mark_invoice_paid(invoice)
    elif cancelled_debit:
        method = await context.session.get_one(PaymentMethod, cancelled_debit.payment_method_id)
        payments.start_payment(context, invoice, method)


async def issue_credit_note(
    context: Context, agent: Actor, invoice_id: UUID, form: CreditNoteInput
) -> UUID:
    invoice = await transactions.lock_invoice(context, agent, invoice_id)
    if invoice.is_credit_note:
        raise ConflictError("invalid_state", f"invoice_id={invoice_id} is a credit note")
    creditable_cents = invoice.total_cents - invoice.credited_cents
    if form.amount_cents > creditable_cents:
        detail = f"amount_cents={form.amount_cents} exceeds creditable_cents={creditable_cents}"
        raise InvalidInputError("credit_too_large", detail, "amountCents")
    credit_note = await _insert_credit_note(context, invoice, form)
    if invoice.status is InvoiceStatus.PAID:
        await _start_refund(context, invoice, credit_note)
    else:
        await _deduct_credit(context, invoice, credit_note)
    notifications.publish_invoice_change(context, invoice)
    record_money_action(context, agent, "credit_note_issued", invoice.number, form.amount_cents)
    return credit_note.id
