from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Base, JsonObject, Record


class PaymentMethodKind(StrEnum):
    CARD = "card"
    SEPA = "sepa"


class TransactionKind(StrEnum):
    CARD = "card"
    SEPA = "sepa"
    TRANSFER = "transfer"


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
    # The gateway's reference of a card, or the reference of a mandate.
    provider_ref: Mapped[str]
    # True after a return code that rules out further debits.
    is_disabled: Mapped[bool] = mapped_column(default=False)
    # A removed row remains while a pending payment needs it, or as proof of consent to a debit.
    is_removed: Mapped[bool] = mapped_column(default=False)


class SepaMandate(Base):
    __tablename__ = "sepa_mandates"

    payment_method_id: Mapped[UUID] = mapped_column(
        ForeignKey("payment_methods.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_iban: Mapped[bytes]
    bic: Mapped[str | None]
    holder_name: Mapped[str]
    # A serialized `PostalAddressInput`.
    address: Mapped[JsonObject]
    signed_at: Mapped[datetime]


class CardSetup(Record):
    """A session on the gateway's card page."""

    __tablename__ = "card_setups"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    setup_ref: Mapped[str]
    url: Mapped[str]
    payment_method_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_methods.id", ondelete="CASCADE"), index=True
    )


class Transaction(Record):
    """One attempt to pay an invoice or, with a negative amount, to refund a credit note.

    Its id is the gateway's idempotency key and a debit's end-to-end id. It changes only under its
    invoice's row lock.
    """

    __tablename__ = "transactions"
    __table_args__ = (
        Index(
            "uq_transactions_unfailed",
            "invoice_id",
            unique=True,
            postgresql_where=text("status <> 'failed'"),
        ),
        Index(None, "owner_id", "at", "id"),
        Index(None, "at", "id"),
        Index(None, "sepa_batch_id", "at", "id"),
        Index(None, "status", "kind"),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    payment_method_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_methods.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[TransactionKind]
    method_label: Mapped[str | None]
    amount_cents: Mapped[int]
    status: Mapped[TransactionStatus]
    # An ISO 20022 reason code, or one of the codes in `services.transactions`.
    failure_code: Mapped[str | None]
    at: Mapped[datetime]
    debit_date: Mapped[date | None]
    sepa_batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("sepa_batches.id"))
    # The PmtInfId of the block that holds the debit in its batch file.
    payment_group_id: Mapped[str | None] = mapped_column(index=True)
    # The card charge that a card refund reverses.
    refunded_transaction_id: Mapped[UUID | None]
    # Identifies the statement row from which a transfer was imported.
    bank_reference: Mapped[str | None]


class SepaBatch(Record):
    __tablename__ = "sepa_batches"

    message_id: Mapped[str] = mapped_column(unique=True)
    # The pain.008 file, which holds IBANs.
    encrypted_content: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[datetime]


class BankImport(Record):
    """The result of one uploaded bank file."""

    __tablename__ = "bank_imports"

    file_name: Mapped[str]
    settled_count: Mapped[int]
    failed_count: Mapped[int]
    unchanged_count: Mapped[int]
    unmatched_count: Mapped[int]
    # Serialized `UnmatchedBankRow` values.
    unmatched_rows: Mapped[list[JsonObject]] = mapped_column(deferred=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
