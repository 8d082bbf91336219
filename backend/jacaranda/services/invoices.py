"""Issuing invoices."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError
from jacaranda.models.invoices import Invoice, InvoiceCounter, InvoiceSeries, InvoiceStatus
from jacaranda.models.users import User
from jacaranda.services import billing_notifications as notifications
from jacaranda.services import payments, pricing
from jacaranda.services.context import Context
from jacaranda.services.invoice_files import STORE_INVOICE_PDF
from jacaranda.services.invoice_reminders import schedule_next_reminder
from jacaranda.services.operator_settings import get_operator_settings
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.transactions import mark_invoice_paid

MAX_SIMPLIFIED_INVOICE_CENTS = 300_000


def _has_billing_details(owner: User) -> bool:
    return bool(owner.tax_id and owner.billing_address)


async def check_billing_details(context: Context, owner_id: UUID, total_cents: int) -> None:
    """Raise if `total_cents` needs a full invoice and the owner has not given the details."""
    if total_cents <= MAX_SIMPLIFIED_INVOICE_CENTS:
        return
    if not _has_billing_details(await context.session.get_one(User, owner_id)):
        detail = f"total_cents={total_cents} needs the owner's tax_id and billing_address"
        raise ConflictError("billing_details_required", detail)


async def allocate_invoice_number(context: Context, series: InvoiceSeries) -> str:
    """The counter row stays locked until the commit, so a rollback leaves no gap."""
    year = get_business_date(context.now).year
    result = await context.session.execute(
        insert(InvoiceCounter)
        .values(series=series, year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=["series", "year"], set_={"last_number": InvoiceCounter.last_number + 1}
        )
        .returning(InvoiceCounter.last_number)
    )
    return f"{series}{year}-{result.scalar_one():05d}"


async def insert_invoice(
    context: Context, series: InvoiceSeries, lines: Sequence[pricing.PricedLine], **columns: Any
) -> Invoice:
    """Number and store an open invoice or credit note, and queue its PDF."""
    operator = await get_operator_settings(context)
    invoice = Invoice(
        **columns,
        series=series,
        number=await allocate_invoice_number(context, series),
        seller={
            "name": operator.company_name,
            "address": operator.company_address,
            "tax_id": operator.tax_id,
            "iban": operator.iban,
            "bic": operator.bic,
            "creditor_id": operator.creditor_id,
        },
        lines=pricing.serialize_lines(lines),
        total_cents=pricing.calculate_total_cents(lines),
        vat_cents=pricing.calculate_vat_cents(lines),
        status=InvoiceStatus.OPEN,
        issued_at=context.now,
    )
    context.session.add(invoice)
    await context.session.flush()
    enqueue_side_effect(context, STORE_INVOICE_PDF, invoice.id)
    notifications.publish_invoice_change(context, invoice)
    return invoice


async def _charge_default_method(context: Context, invoice: Invoice) -> None:
    """Without a usable default method the invoice stays open."""
    schedule_next_reminder(invoice, context.now)
    method = await payments.find_method(context, invoice)
    if method is None or not payments.is_chargeable(context, method):
        notifications.notify_invoice_owner(context, invoice, notifications.INVOICE_DUE)
        return
    debit_date = payments.start_payment(context, invoice, method).debit_date
    invoice.announced_payment = {
        "method_label": method.label,
        "debit_date": debit_date.isoformat() if debit_date else None,
        "mandate_reference": method.provider_ref if debit_date else None,
    }


async def issue_invoice(
    context: Context,
    owner: User,
    lines: Sequence[pricing.PricedLine],
    *,
    property_name: str,
    service_date: date,
    **source_ids: UUID | None,
) -> Invoice:
    """Issue an invoice and charge it. `source_ids` are the `Invoice` columns of what it bills."""
    total_cents = pricing.calculate_total_cents(lines)
    is_simplified = total_cents <= MAX_SIMPLIFIED_INVOICE_CENTS and not _has_billing_details(owner)
    invoice = await insert_invoice(
        context,
        InvoiceSeries.SIMPLIFIED if is_simplified else InvoiceSeries.FULL,
        lines,
        **source_ids,
        owner_id=owner.id,
        locale=owner.locale,
        buyer={
            "name": owner.billing_name or owner.name,
            "address": owner.billing_address,
            "tax_id": owner.tax_id,
        },
        property_name=property_name,
        service_date=service_date,
    )
    if total_cents == 0:
        mark_invoice_paid(invoice)
    else:
        await _charge_default_method(context, invoice)
    return invoice
