"""Collects the due debits into batches for the operator's bank."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import undefer

from jacaranda.core.bank_calendar import find_settlement_day
from jacaranda.core.clock import get_business_date
from jacaranda.core.encryption import decrypt_text, encrypt_text
from jacaranda.core.errors import ConflictError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.payments import (
    PaymentMethod,
    SepaBatch,
    SepaMandate,
    Transaction,
    TransactionStatus,
)
from jacaranda.schemas.base import Page
from jacaranda.schemas.payments import TransactionResponse
from jacaranda.schemas.sepa import DueDebitPage, SepaBatchResponse
from jacaranda.services.billing_audit import record_money_action
from jacaranda.services.billing_notifications import publish_invoice_change
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoice_views import fetch_transaction_page
from jacaranda.services.scopes import get_scoped_record
from jacaranda.services.sepa_files import DebitInstruction, render_debit_file
from jacaranda.services.sepa_mandates import get_creditor_settings
from jacaranda.services.transactions import (
    IS_UNBATCHED_DEBIT,
    Payment,
    lock_payments,
    settle_payment,
)


async def list_due_debits(context: Context, page: PageQuery) -> DueDebitPage:
    total_cents = func.coalesce(func.sum(Transaction.amount_cents), 0)
    totals = await context.session.execute(
        select(func.count(), total_cents).where(IS_UNBATCHED_DEBIT)
    )
    count, cents = totals.one()
    debits = await fetch_transaction_page(context, IS_UNBATCHED_DEBIT, page)
    return DueDebitPage(
        items=debits.items, next_cursor=debits.next_cursor, total_count=count, total_cents=cents
    )


async def _build_instructions(
    context: Context, payments: Sequence[Payment]
) -> list[DebitInstruction]:
    """A debit keeps its announced date, unless the bank can no longer receive it in time."""
    submission_day = find_settlement_day(get_business_date(context.now))
    earliest_date = find_settlement_day(submission_day + timedelta(days=1))
    method_ids = {payment.transaction.payment_method_id for payment in payments}
    rows = await context.session.execute(
        select(SepaMandate, PaymentMethod.provider_ref)
        .join(PaymentMethod)
        .where(PaymentMethod.id.in_(method_ids))
    )
    mandates: dict[UUID | None, tuple[SepaMandate, str]] = {
        mandate.payment_method_id: (mandate, reference) for mandate, reference in rows
    }
    instructions = []
    for transaction, invoice in payments:
        mandate, reference = mandates[transaction.payment_method_id]
        instructions.append(
            DebitInstruction(
                transaction_id=transaction.id,
                invoice_number=invoice.number,
                amount_cents=transaction.amount_cents,
                debit_date=max(transaction.debit_date or earliest_date, earliest_date),
                mandate_reference=reference,
                mandate_date=get_business_date(mandate.signed_at),
                holder_name=mandate.holder_name,
                address=mandate.address,
                iban=decrypt_text(context.runtime.settings, mandate.encrypted_iban),
                bic=mandate.bic,
            )
        )
    return instructions


async def create_sepa_batch(context: Context, agent: Actor) -> UUID:
    """Put every unbatched debit in a new batch, whose file is written once."""
    creditor = await get_creditor_settings(context)
    payments = await lock_payments(context, IS_UNBATCHED_DEBIT)
    if not payments:
        raise ConflictError("no_debits_due", "every pending debit is already in a batch")
    instructions = await _build_instructions(context, payments)
    debit_file = await asyncio.to_thread(render_debit_file, creditor, instructions)
    batch = SepaBatch(
        message_id=debit_file.message_id,
        encrypted_content=encrypt_text(context.runtime.settings, debit_file.content),
        created_at=context.now,
    )
    context.session.add(batch)
    await context.session.flush()
    for (transaction, invoice), instruction in zip(payments, instructions, strict=True):
        transaction.sepa_batch_id, transaction.debit_date = batch.id, instruction.debit_date
        transaction.payment_group_id = debit_file.payment_group_ids[transaction.id]
        publish_invoice_change(context, invoice)
    total_cents = sum(instruction.amount_cents for instruction in instructions)
    record_money_action(context, agent, "batch_created", batch.message_id, total_cents)
    return batch.id


def _select_batches() -> Select[*tuple[Any, ...]]:
    status = Transaction.status
    totals = (
        select(
            func.count().label("debit_count"),
            func.count().filter(status == TransactionStatus.PENDING).label("pending_count"),
            func.count().filter(status == TransactionStatus.FAILED).label("failed_count"),
            func.sum(Transaction.amount_cents).label("total_cents"),
            func.max(Transaction.debit_date).label("last_debit_date"),
        )
        .where(Transaction.sepa_batch_id == SepaBatch.id)
        .lateral()
    )
    columns = (SepaBatch.id, SepaBatch.message_id, SepaBatch.created_at)
    return select(*columns, totals).select_from(SepaBatch).join(totals, true())


async def list_sepa_batches(context: Context, page: PageQuery) -> Page[SepaBatchResponse]:
    rows, cursor = await fetch_page(context.session, _select_batches(), page, [SepaBatch.id])
    return Page(items=[SepaBatchResponse.model_validate(row) for row in rows], next_cursor=cursor)


async def get_sepa_batch(context: Context, batch_id: UUID) -> SepaBatchResponse:
    result = await context.session.execute(_select_batches().where(SepaBatch.id == batch_id))
    row = result.first()
    if row is None:
        raise NotFoundError("SepaBatch", batch_id)
    return SepaBatchResponse.model_validate(row)


async def list_batch_debits(
    context: Context, batch_id: UUID, page: PageQuery
) -> Page[TransactionResponse]:
    await get_scoped_record(context, SepaBatch, batch_id, true())
    return await fetch_transaction_page(context, Transaction.sepa_batch_id == batch_id, page)


async def read_batch_file(context: Context, batch_id: UUID) -> tuple[str, str]:
    """Return the file's name and content."""
    options = [undefer(SepaBatch.encrypted_content)]
    batch = await context.session.get(SepaBatch, batch_id, options=options)
    if batch is None:
        raise NotFoundError("SepaBatch", batch_id)
    content = decrypt_text(context.runtime.settings, batch.encrypted_content)
    return f"sepa-{batch.message_id}.xml", content


async def mark_batch_collected(context: Context, agent: Actor, batch_id: UUID) -> UUID:
    """Settle the batch's pending debits. Those that the bank rejected stay failed."""
    batch = await get_scoped_record(context, SepaBatch, batch_id, true())
    settled_cents = 0
    for payment in await lock_payments(context, Transaction.sepa_batch_id == batch_id):
        if settle_payment(context, payment):
            settled_cents += payment.transaction.amount_cents
    record_money_action(context, agent, "batch_collected", batch.message_id, settled_cents)
    return batch_id
