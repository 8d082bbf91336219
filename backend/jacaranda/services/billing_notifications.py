from jacaranda.models.invoices import Invoice
from jacaranda.models.notifications import NotificationTopic
from jacaranda.services.context import Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_user


def _define_kind(name: str) -> NotificationKind:
    return NotificationKind(
        f"billing.{name}", NotificationTopic.BILLING, "invoices", EmailPolicy.ALWAYS
    )


INVOICE_DUE = _define_kind("invoice_due")
DEBIT_ANNOUNCED = _define_kind("debit_announced")
PAYMENT_RECEIVED = _define_kind("payment_received")
PAYMENT_FAILED = _define_kind("payment_failed")
MANDATE_DISABLED = _define_kind("mandate_disabled")
PAYMENT_REMINDER = _define_kind("payment_reminder")
CREDIT_DEDUCTED = _define_kind("credit_deducted")
REFUND_ANNOUNCED = _define_kind("refund_announced")


def notify_invoice_owner(
    context: Context, invoice: Invoice, kind: NotificationKind, **parameters: object
) -> None:
    parameters = {"number": invoice.number, "total_cents": abs(invoice.payable_cents)} | parameters
    notify_user(context, invoice.owner_id, kind, invoice.id, **parameters)


def publish_invoice_change(context: Context, invoice: Invoice) -> None:
    publish_invalidation(context, "invoices", invoice.id, [invoice.owner_id])
