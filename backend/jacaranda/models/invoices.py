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
    """An immutable record of a sale. It outlives the owner and the work that it bills."""

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("key_holding_id", "service_date"),
        Index(None, "owner_id", "id"),
        Index(None, "status", "issued_at"),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    request_id: Mapped[UUID | None] = _create_source_column("service_requests")
    visit_id: Mapped[UUID | None] = _create_source_column("visits")
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("plans.id", ondelete="SET NULL"))
    key_holding_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("key_holdings.id", ondelete="SET NULL")
    )
    series: Mapped[InvoiceSeries]
    number: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale]
    # Copies, as of `issued_at`, of each party's name, address and tax_id.
    seller: Mapped[JsonObject]
    buyer: Mapped[JsonObject]
    property_name: Mapped[str]
    # Serialized `PricedLine` values, with the call-out fee.
    lines: Mapped[list[JsonObject]]
    total_cents: Mapped[int]
    vat_cents: Mapped[int]
    service_date: Mapped[date]
    status: Mapped[InvoiceStatus]
    issued_at: Mapped[datetime]
