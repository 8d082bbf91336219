from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.core.localization import Locale
from jacaranda.models.base import Base, JsonObject, Record


class InvoiceSeries(StrEnum):
    FULL = "F"
    SIMPLIFIED = "S"
    CREDIT_NOTE = "R"


class InvoiceStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    FAILED = "failed"


class InvoiceCounter(Base):
    __tablename__ = "invoice_counters"

    series: Mapped[InvoiceSeries] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_number: Mapped[int]


def _create_source_column(table_name: str) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="SET NULL"), unique=True)


class Invoice(Record):
    """A sale or, with negative amounts, a credit note. It outlives the owner and the work.

    The columns up to `issued_at` are what the PDF shows, and never change.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("key_holding_id", "service_date"),
        Index(None, "owner_id", "issued_at", "id"),
        Index(None, "issued_at", "id"),
        Index(None, "status", "issued_at"),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    request_id: Mapped[UUID | None] = _create_source_column("service_requests")
    visit_id: Mapped[UUID | None] = _create_source_column("visits")
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("plans.id", ondelete="SET NULL"), index=True
    )
    key_holding_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("key_holdings.id", ondelete="SET NULL")
    )
    corrected_invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    series: Mapped[InvoiceSeries]
    number: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale]
    # Copies, as of `issued_at`, of each party's name, address and tax_id. The seller also has
    # iban, bic and creditor_id.
    seller: Mapped[JsonObject]
    buyer: Mapped[JsonObject]
    property_name: Mapped[str]
    # Serialized `PricedLine` values, with the call-out fee.
    lines: Mapped[list[JsonObject]]
    total_cents: Mapped[int]
    vat_cents: Mapped[int]
    service_date: Mapped[date]
    # A credit note's reason, and the number and issued_on of the invoice that it corrects.
    correction: Mapped[JsonObject | None]
    # The method_label, debit_date and mandate_reference of the charge that started on issue.
    announced_payment: Mapped[JsonObject | None]
    issued_at: Mapped[datetime]

    status: Mapped[InvoiceStatus]
    # The sum of the invoice's credit notes, and the part of it that was deducted, not refunded.
    credited_cents: Mapped[int] = mapped_column(default=0)
    deducted_cents: Mapped[int] = mapped_column(default=0)
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_credit_note(self) -> bool:
        return self.series is InvoiceSeries.CREDIT_NOTE

    @property
    def payable_cents(self) -> int:
        """The amount of the payment that settles the invoice. It is negative for a refund."""
        return self.total_cents - self.deducted_cents

    @property
    def pdf_key(self) -> str:
        return f"invoices/{self.id}.pdf"


class FinalNotice(Record):
    """The address of a deleted owner, kept until the email about `invoice_id` is sent."""

    __tablename__ = "final_notices"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    recipient: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
