"""The register of issued invoices, as CSV for the accountant."""

import asyncio
from collections.abc import Iterator
from datetime import date, timedelta
from itertools import chain

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.csv_export import CsvValue, convert_cents_to_decimal, write_csv
from jacaranda.core.errors import InvalidInputError
from jacaranda.models.invoices import Invoice
from jacaranda.models.payments import Transaction
from jacaranda.services import pricing
from jacaranda.services.context import Context
from jacaranda.services.invoice_views import get_payment_state, select_invoices

MAX_PERIOD_DAYS = 366
HEADER = (
    *("number", "issue_date", "service_date", "corrects", "customer", "customer_tax_id"),
    *("vat_rate", "net", "vat", "total", "payment_state", "payment_kind"),
)


def _build_rows(invoice: Invoice, current: Transaction | None) -> Iterator[list[CsvValue]]:
    """Yield one row per VAT rate, so that each amount column adds up."""
    for subtotal in pricing.calculate_vat_subtotals(pricing.deserialize_lines(invoice.lines)):
        amounts = (subtotal.net_cents, subtotal.vat_cents, subtotal.net_cents + subtotal.vat_cents)
        yield [
            invoice.number,
            get_business_date(invoice.issued_at),
            invoice.service_date,
            invoice.correction["number"] if invoice.correction else None,
            invoice.buyer["name"],
            invoice.buyer["tax_id"],
            subtotal.vat_rate,
            *map(convert_cents_to_decimal, amounts),
            get_payment_state(invoice, current),
            current.kind if current else None,
        ]


async def export_invoice_register(context: Context, start_date: date, end_date: date) -> bytes:
    """Return the invoices issued from `start_date` to `end_date` inclusive, in Spanish time."""
    if not 0 <= (end_date - start_date).days < MAX_PERIOD_DAYS:
        detail = f"start_date={start_date} to end_date={end_date} is not 1-{MAX_PERIOD_DAYS} days"
        raise InvalidInputError("invalid_register_period", detail, "endDate")
    result = await context.session.execute(
        select_invoices()
        .where(
            Invoice.issued_at >= get_business_day_start(start_date),
            Invoice.issued_at < get_business_day_start(end_date + timedelta(days=1)),
        )
        .order_by(Invoice.number)
    )
    rows = (row for invoice, current in result.all() for row in _build_rows(invoice, current))
    return await asyncio.to_thread(write_csv, chain([HEADER], rows))
