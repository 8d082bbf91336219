from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from jacaranda.schemas.base import ApiModel, Page
from jacaranda.schemas.payments import TransactionResponse


class DueDebitPage(Page[TransactionResponse]):
    total_count: int
    total_cents: int


class SepaBatchResponse(ApiModel):
    id: UUID
    message_id: str
    created_at: datetime
    debit_count: int
    pending_count: int
    failed_count: int
    total_cents: int
    last_debit_date: date


class UnmatchedReason(StrEnum):
    NO_MATCH = "no_match"
    AMBIGUOUS = "ambiguous"
    AMOUNT_MISMATCH = "amount_mismatch"
    ALREADY_PAID = "already_paid"
    PAYMENT_IN_PROGRESS = "payment_in_progress"


class UnmatchedBankRow(ApiModel):
    reason: UnmatchedReason
    reference: str | None
    remittance: str
    # Negative for money that left the account or was rejected.
    amount_cents: int | None
    currency: str | None
    booked_on: date | None
    reason_code: str | None


class BankImportSummary(ApiModel):
    id: UUID
    file_name: str
    settled_count: int
    failed_count: int
    unchanged_count: int
    unmatched_count: int
    created_at: datetime


class BankImportResponse(BankImportSummary):
    unmatched_rows: list[UnmatchedBankRow]
