from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jacaranda.models.invoices import InvoiceSeries, InvoiceStatus
from jacaranda.schemas.base import ApiModel, CalendarDate, Reason
from jacaranda.schemas.payments import TransactionResponse
from jacaranda.schemas.quotes import LineResponse


class PaymentState(StrEnum):
    """`status`, refined by the current transaction and the credit notes."""

    DUE = "due"
    PROCESSING = "processing"
    DEBIT_SCHEDULED = "debit_scheduled"
    FAILED = "failed"
    PAID = "paid"
    CREDITED = "credited"
    # The states of a credit note.
    REFUND_DUE = "refund_due"
    REFUND_PROCESSING = "refund_processing"
    REFUNDED = "refunded"
    DEDUCTED = "deducted"


class InvoiceAction(StrEnum):
    PAY = "pay"
    RECORD_TRANSFER = "record_transfer"
    RECORD_RETURN = "record_return"
    ISSUE_CREDIT_NOTE = "issue_credit_note"
    PAUSE_PLANS = "pause_plans"


class InvoiceSummary(ApiModel):
    id: UUID
    number: str
    total_cents: int
    vat_cents: int
    status: InvoiceStatus
    issued_at: datetime


class InvoiceListItem(InvoiceSummary):
    owner_id: UUID | None
    request_id: UUID | None
    visit_id: UUID | None
    plan_id: UUID | None
    series: InvoiceSeries
    buyer_name: str
    property_name: str
    payable_cents: int
    payment_state: PaymentState
    debit_date: date | None
    pdf_key: str


class VatSubtotalResponse(ApiModel):
    vat_rate: int
    net_cents: int
    vat_cents: int


class TransferDetails(ApiModel):
    beneficiary: str
    iban: str
    bic: str | None
    reference: str


class InvoiceResponse(InvoiceListItem):
    service_date: date
    lines: list[LineResponse]
    vat_subtotals: list[VatSubtotalResponse]
    creditable_cents: int
    correction_reason: str | None
    corrected_invoice: InvoiceSummary | None
    credit_notes: list[InvoiceSummary]
    transactions: list[TransactionResponse]
    # Present while the owner can pay.
    transfer_details: TransferDetails | None
    allowed_actions: list[InvoiceAction]


class RetryInput(ApiModel):
    # Null selects the default method.
    payment_method_id: UUID | None = None


class BankTransferInput(ApiModel):
    booked_on: CalendarDate


class PaymentReturnInput(ApiModel):
    reason_code: Annotated[str, Field(pattern=r"^[A-Z]{2}[A-Z0-9]{2}$")]


class CreditNoteInput(ApiModel):
    amount_cents: Annotated[int, Field(ge=1, le=100_000_000)]
    reason: Reason
