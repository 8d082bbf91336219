"""Reminders for unpaid invoices."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select

from jacaranda.models.invoices import Invoice
from jacaranda.models.payments import Transaction, TransactionStatus
from jacaranda.services.billing_notifications import PAYMENT_REMINDER, notify_invoice_owner
from jacaranda.services.context import Context
from jacaranda.services.due_records import find_due_record

REMINDER_DELAYS = [timedelta(days=day_count) for day_count in (7, 14, 28)]
HAS_PENDING_TRANSACTION = (
    exists()
    .where(Transaction.invoice_id == Invoice.id, Transaction.status == TransactionStatus.PENDING)
    .correlate(Invoice)
)


def schedule_next_reminder(invoice: Invoice, now: datetime) -> None:
    """Reminder times that have passed are skipped, so downtime causes one reminder at most."""
    reminder_times = (invoice.issued_at + delay for delay in REMINDER_DELAYS)
    invoice.next_reminder_at = next((at for at in reminder_times if at > now), None)


async def send_next_reminder(context: Context) -> bool:
    """Process one due reminder. Return False when none is due."""
    statement = select(Invoice).where(Invoice.next_reminder_at <= context.now)
    invoice = await find_due_record(context, Invoice, statement)
    if invoice is None:
        return False
    if await context.session.scalar(
        select(~HAS_PENDING_TRANSACTION).where(Invoice.id == invoice.id)
    ):
        notify_invoice_owner(context, invoice, PAYMENT_REMINDER)
    schedule_next_reminder(invoice, context.now)
    return True
