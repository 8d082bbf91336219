"""Applies the rows of a bank file to debits and invoices."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from contextlib import suppress
from enum import Enum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, literal, or_, select

from jacaranda.core.clock import get_business_date
from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.payments import PaymentMethod, SepaBatch, Transaction, TransactionStatus
from jacaranda.schemas.sepa import UnmatchedReason
from jacaranda.services import transactions
from jacaranda.services.bank_files import BankRow, Movement
from jacaranda.services.context import Context
from jacaranda.services.payments import settle_by_transfer
from jacaranda.services.scopes import add_row_lock
from jacaranda.services.sepa_mandates import return_payment
from jacaranda.services.transactions import Payment

# Payers type the number in either case, and with a space or nothing for the hyphen.
INVOICE_NUMBER_PATTERN = re.compile(r"(?<![A-Z])([FS]) ?(\d{4})[-/ ]?(\d{5,6})(?!\d)")


class RowEffect(Enum):
    SETTLED = auto()
    FAILED = auto()
    UNCHANGED = auto()


# One effect per payment that the row names, or the reason why it names none.
RowResult = list[RowEffect] | UnmatchedReason


def _parse_transaction_id(end_to_end_id: str | None) -> UUID | None:
    with suppress(ValueError):
        return UUID(end_to_end_id or "")
    return None


def _find_invoice_numbers(row: BankRow) -> set[str]:
    text = f"{row.remittance} {row.end_to_end_id or ''}".upper()
    return {"{}{}-{}".format(*parts) for parts in INVOICE_NUMBER_PATTERN.findall(text)}


def _build_text_array(values: Iterable[str | None]) -> Any:
    """One array parameter, because a file can name more values than a statement has parameters."""
    return any_(literal(list(filter(None, set(values))), ARRAY(Text)))


def _has_amount(row: BankRow, *expected_cents: int) -> bool:
    return row.currency == "EUR" and row.amount_cents in expected_cents


class BankMatcher:
    """Holds the locked debits and invoices that the rows of one file name."""

    def __init__(self, context: Context) -> None:
        self.context = context
        self.debits_by_id: dict[UUID | None, Payment] = {}
        self.debits_by_group: defaultdict[str | None, list[Payment]] = defaultdict(list)
        self.debits_by_message: defaultdict[str | None, list[Payment]] = defaultdict(list)
        self.debits_by_mandate: defaultdict[str | None, list[Payment]] = defaultdict(list)
        self.invoices_by_number: dict[str, Invoice] = {}

    async def lock_records(self, rows: Sequence[BankRow]) -> None:
        session = self.context.session
        message_ids = _build_text_array(row.message_id for row in rows)
        batches = await session.execute(
            select(SepaBatch.id, SepaBatch.message_id).where(SepaBatch.message_id == message_ids)
        )
        message_ids_by_batch: dict[UUID | None, str] = {row[0]: row[1] for row in batches}
        references = _build_text_array(r.mandate_reference for r in rows if not r.end_to_end_id)
        methods = await session.execute(
            select(PaymentMethod.id, PaymentMethod.provider_ref).where(
                PaymentMethod.provider_ref == references
            )
        )
        references_by_method: dict[UUID | None, str] = {row[0]: row[1] for row in methods}
        ids = list(filter(None, (_parse_transaction_id(row.end_to_end_id) for row in rows)))
        condition = Transaction.sepa_batch_id.is_not(None) & or_(
            Transaction.id == any_(literal(ids, ARRAY(Uuid))),
            Transaction.payment_group_id == _build_text_array(r.payment_group_id for r in rows),
            Transaction.sepa_batch_id.in_(message_ids_by_batch),
            Transaction.payment_method_id.in_(references_by_method),
        )
        for payment in await transactions.lock_payments(self.context, condition):
            transaction = payment.transaction
            self.debits_by_id[transaction.id] = payment
            self.debits_by_group[transaction.payment_group_id].append(payment)
            if message_id := message_ids_by_batch.get(transaction.sepa_batch_id):
                self.debits_by_message[message_id].append(payment)
            if reference := references_by_method.get(transaction.payment_method_id):
                self.debits_by_mandate[reference].append(payment)

        numbers = _build_text_array(number for row in rows for number in _find_invoice_numbers(row))
        statement = select(Invoice).where(Invoice.number == numbers).order_by(Invoice.id)
        for invoice in await session.scalars(add_row_lock(statement, Invoice)):
            self.invoices_by_number[invoice.number] = invoice

    async def apply_row(self, row: BankRow) -> RowResult:
        if row.movement is Movement.NONE:
            return [RowEffect.UNCHANGED]
        if debit := self.debits_by_id.get(_parse_transaction_id(row.end_to_end_id)):
            return await self._apply_to_debit(row, debit)
        if row.mandate_reference:
            return await self._apply_by_mandate(row)
        debits = (
            self.debits_by_group[row.payment_group_id] or self.debits_by_message[row.message_id]
        )
        if debits and not row.end_to_end_id:
            return await self._apply_to_batch(row, debits)
        if row.movement is Movement.CREDIT:
            return await self._apply_transfer(row)
        return UnmatchedReason.NO_MATCH

    def _settle_debits(self, debits: Sequence[Payment]) -> RowResult:
        changes = [transactions.settle_payment(self.context, debit) for debit in debits]
        return [RowEffect.SETTLED if changed else RowEffect.UNCHANGED for changed in changes]

    async def _return_debits(self, debits: Sequence[Payment], code: str | None) -> RowResult:
        changes = [await return_payment(self.context, debit, code) for debit in debits]
        return [RowEffect.FAILED if changed else RowEffect.UNCHANGED for changed in changes]

    async def _apply_to_debit(self, row: BankRow, debit: Payment) -> RowResult:
        if row.movement is Movement.DEBIT:
            # A return's amount can include a fee, so it is not compared.
            return await self._return_debits([debit], row.reason_code)
        if row.amount_cents is not None and not _has_amount(row, debit.transaction.amount_cents):
            return UnmatchedReason.AMOUNT_MISMATCH
        return self._settle_debits([debit])

    async def _apply_by_mandate(self, row: BankRow) -> RowResult:
        """Without an end-to-end id, the amount or invoice number must single out one debit."""
        if row.end_to_end_id:
            return UnmatchedReason.NO_MATCH
        numbers = _find_invoice_numbers(row)
        candidates = [
            debit
            for debit in self.debits_by_mandate[row.mandate_reference]
            if (
                debit.invoice.number in numbers
                if numbers
                else _has_amount(row, debit.transaction.amount_cents)
            )
        ]
        if len(candidates) == 1:
            return await self._apply_to_debit(row, candidates[0])
        return UnmatchedReason.AMBIGUOUS if candidates else UnmatchedReason.NO_MATCH

    async def _apply_to_batch(self, row: BankRow, debits: Sequence[Payment]) -> RowResult:
        """A booked sum must equal the block's total, with or without its failed debits."""
        total_cents = sum(debit.transaction.amount_cents for debit in debits)
        unfailed_cents = sum(
            debit.transaction.amount_cents
            for debit in debits
            if debit.transaction.status is not TransactionStatus.FAILED
        )
        if row.movement is Movement.CREDIT:
            if row.is_batch_status or _has_amount(row, total_cents, unfailed_cents):
                return self._settle_debits(debits)
        elif row.is_batch_status:
            return await self._return_debits(debits, transactions.BATCH_REJECTED_CODE)
        elif _has_amount(row, total_cents):
            is_single_debit = len(debits) == 1
            code = row.reason_code if is_single_debit else transactions.BATCH_REJECTED_CODE
            return await self._return_debits(debits, code)
        return UnmatchedReason.AMOUNT_MISMATCH

    async def _apply_transfer(self, row: BankRow) -> RowResult:
        """Settle the invoices that an incoming transfer cites, if it pays them exactly."""
        numbers = sorted(_find_invoice_numbers(row) & self.invoices_by_number.keys())
        invoices = [self.invoices_by_number[number] for number in numbers]
        if not invoices:
            return UnmatchedReason.NO_MATCH
        session, invoice_ids = self.context.session, [invoice.id for invoice in invoices]
        bank_reference = f"{row.booked_on}/{row.amount_cents}/{row.bank_reference or ''}"
        history = (
            await session.scalars(
                select(Transaction).where(Transaction.invoice_id.in_(invoice_ids))
            )
        ).all()
        if any(transaction.bank_reference == bank_reference for transaction in history):
            return [RowEffect.UNCHANGED]
        if any(invoice.status is InvoiceStatus.PAID for invoice in invoices):
            return UnmatchedReason.ALREADY_PAID
        pending = [item for item in history if item.status is TransactionStatus.PENDING]
        if not all(map(transactions.is_unbatched_debit, pending)):
            return UnmatchedReason.PAYMENT_IN_PROGRESS
        if not _has_amount(row, sum(invoice.payable_cents for invoice in invoices)):
            return UnmatchedReason.AMOUNT_MISMATCH
        booked_on = row.booked_on or get_business_date(self.context.now)
        for invoice in invoices:
            await settle_by_transfer(self.context, invoice, booked_on, bank_reference)
        return [RowEffect.SETTLED] * len(invoices)
