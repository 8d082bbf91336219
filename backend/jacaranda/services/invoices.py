"""Issuing invoices."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError
from jacaranda.models.invoices import Invoice, InvoiceCounter, InvoiceSeries, InvoiceStatus
from jacaranda.models.users import User
from jacaranda.services import pricing
from jacaranda.services.context import Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.operator_settings import get_operator_settings
from jacaranda.services.payments import charge_default_method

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
    operator = await get_operator_settings(context)
    series = InvoiceSeries.FULL if _has_billing_details(owner) else InvoiceSeries.SIMPLIFIED
    invoice = Invoice(
        **source_ids,
        owner_id=owner.id,
        series=series,
        number=await allocate_invoice_number(context, series),
        locale=owner.locale,
        seller={
            "name": operator.company_name,
            "address": operator.company_address,
            "tax_id": operator.tax_id,
        },
        buyer={
            "name": owner.billing_name or owner.name,
            "address": owner.billing_address,
            "tax_id": owner.tax_id,
        },
        property_name=property_name,
        lines=pricing.serialize_lines(lines),
        total_cents=pricing.calculate_total_cents(lines),
        vat_cents=pricing.calculate_vat_cents(lines),
        service_date=service_date,
        status=InvoiceStatus.OPEN,
        issued_at=context.now,
    )
    context.session.add(invoice)
    await context.session.flush()
    await charge_default_method(context, invoice)
    publish_invalidation(context, "invoices", invoice.id, [owner.id])
    return invoice
