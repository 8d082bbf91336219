"""Emails each unpaid invoice's notice to an owner whose notifications go with the account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from stdnum import iban

from jacaranda.core.localization import format_cents, format_date, translate_text
from jacaranda.gateways.mail import Email
from jacaranda.models.invoices import FinalNotice, Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.payments import PaymentMethod, Transaction, TransactionKind, TransactionStatus
from jacaranda.models.users import User
from jacaranda.services.context import Context, Runtime
from jacaranda.services.outbox import enqueue_side_effect

EMAIL_FINAL_NOTICE = "email_final_notice"
# Limits how long an undeliverable address is stored.
FINAL_NOTICE_LIFETIME = timedelta(days=30)


async def enqueue_final_notices(context: Context, owner: User) -> None:
    invoice_ids = await context.session.scalars(
        select(Invoice.id).where(
            Invoice.owner_id == owner.id,
            Invoice.series != InvoiceSeries.CREDIT_NOTE,
            Invoice.status != InvoiceStatus.PAID,
        )
    )
    for invoice_id in invoice_ids:
        notice = FinalNotice(invoice_id=invoice_id, recipient=owner.email, created_at=context.now)
        context.session.add(notice)
        enqueue_side_effect(context, EMAIL_FINAL_NOTICE, notice.id)


async def _describe_payment(context: Context, invoice: Invoice) -> str:
    locale, seller = invoice.locale, invoice.seller
    payment = await context.session.scalar(
        select(Transaction).where(
            Transaction.invoice_id == invoice.id, Transaction.status != TransactionStatus.FAILED
        )
    )
    if payment and payment.kind is TransactionKind.CARD:
        return translate_text(locale, "invoice.charged_to_card", method_label=payment.method_label)
    if invoice.status is InvoiceStatus.PAID:
        return translate_text(locale, "billing.final_notice.paid")
    if payment and payment.debit_date:
        mandate = await context.session.get_one(PaymentMethod, payment.payment_method_id)
        return translate_text(
            locale,
            "invoice.debited",
            method_label=payment.method_label,
            date=format_date(locale, payment.debit_date),
            mandate_reference=mandate.provider_ref,
            creditor_id=seller["creditor_id"],
        )
    if seller["iban"]:
        return translate_text(
            locale, "billing.final_notice.transfer", iban=iban.format(seller["iban"])
        )
    return translate_text(locale, "billing.final_notice.contact")


async def _build_email(context: Context, notice: FinalNotice) -> Email:
    invoice = await context.session.get_one(Invoice, notice.invoice_id)
    locale = invoice.locale
    parameters = {
        "name": invoice.buyer["name"],
        "number": invoice.number,
        "total_cents": format_cents(locale, invoice.payable_cents),
        "payment": await _describe_payment(context, invoice),
    }
    return Email(
        notice.recipient,
        translate_text(locale, "billing.invoice_due.title", **parameters),
        translate_text(locale, "billing.final_notice.body", **parameters),
    )


async def email_final_notice(runtime: Runtime, notice_id: UUID) -> None:
    async with runtime.open_autocommit() as context:
        if (notice := await context.session.get(FinalNotice, notice_id)) is None:
            return
        email = await _build_email(context, notice)
    await runtime.gateways.mail.send_email(email)
    async with runtime.open_autocommit() as context:
        await context.session.execute(delete(FinalNotice).filter_by(id=notice_id))


async def delete_expired_notices(context: Context) -> bool:
    cutoff = context.now - FINAL_NOTICE_LIFETIME
    await context.session.execute(delete(FinalNotice).where(FinalNotice.created_at < cutoff))
    return False
