from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class PaymentMethodKind(StrEnum):
    CARD = "card"
    SEPA = "sepa"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class PaymentMethod(Record):
    __tablename__ = "payment_methods"
    __table_args__ = (
        Index(
            "uq_payment_methods_default",
            "owner_id",
            unique=True,
            postgresql_where=text("is_default"),
        ),
    )

    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[PaymentMethodKind]
    label: Mapped[str]
    is_default: Mapped[bool]
    provider_ref: Mapped[str]


class Transaction(Record):
    __tablename__ = "transactions"
    __table_args__ = (
        Index(
            "uq_transactions_unfailed",
            "invoice_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'succeeded')"),
        ),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    payment_method_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_methods.id", ondelete="SET NULL")
    )
    amount_cents: Mapped[int]
    status: Mapped[TransactionStatus]
    at: Mapped[datetime]
