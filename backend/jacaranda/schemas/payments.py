from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from jacaranda.models.payments import PaymentMethodKind, TransactionKind, TransactionStatus
from jacaranda.schemas.base import ApiModel, Name, Text


class PaymentMethodResponse(ApiModel):
    id: UUID
    kind: PaymentMethodKind
    label: str
    is_default: bool
    is_disabled: bool
    # These three are null for a card.
    mandate_reference: str | None
    holder_name: str | None
    signed_at: datetime | None


class PostalAddressInput(ApiModel):
    street: Annotated[Text, StringConstraints(min_length=1, max_length=70)]
    postal_code: Annotated[Text, StringConstraints(min_length=1, max_length=16)]
    town: Annotated[Text, StringConstraints(min_length=1, max_length=35)]
    # An ISO 3166-1 alpha-2 code, in either case.
    country: Annotated[Text, StringConstraints(min_length=2, max_length=2)]


class MandateInput(ApiModel):
    iban: Annotated[Text, StringConstraints(min_length=1, max_length=60)]
    holder_name: Name
    address: PostalAddressInput
    # Needed for a bank outside the EEA that the IBAN does not identify.
    bic: Annotated[Text, StringConstraints(max_length=20)] | None = None


class CountryResponse(ApiModel):
    code: str
    name: str


class CardSetupResponse(ApiModel):
    id: UUID
    url: str


class MandateTerms(ApiModel):
    creditor_name: str
    creditor_address: str
    creditor_id: str
    notice_days: int


class BillingOverview(ApiModel):
    # The invoices that are unpaid and have no payment in progress.
    due_count: int
    due_cents: int
    accepts_cards: bool
    # Null until the operator's settings allow direct debits.
    mandate_terms: MandateTerms | None


class TransactionResponse(ApiModel):
    id: UUID
    invoice_id: UUID
    invoice_number: str
    buyer_name: str
    kind: TransactionKind
    method_label: str | None
    amount_cents: int
    status: TransactionStatus
    failure_code: str | None
    debit_date: date | None
    at: datetime
