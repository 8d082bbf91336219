"""Uploads of the bank's result files."""

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import undefer

from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.payments import BankImport
from jacaranda.schemas.base import Page
from jacaranda.schemas.sepa import (
    BankImportResponse,
    BankImportSummary,
    UnmatchedBankRow,
    UnmatchedReason,
)
from jacaranda.services.bank_files import BankRow, Movement
from jacaranda.services.bank_matching import BankMatcher, RowEffect
from jacaranda.services.billing_audit import record_money_action
from jacaranda.services.context import Actor, Context

MAX_BANK_FILE_BYTES = 5 * 1024 * 1024
MAX_TEXT_LENGTH = 140
# Unmatched rows can name people, so they are not kept for good.
IMPORT_RETENTION = timedelta(days=90)


def _describe_unmatched_row(row: BankRow, reason: UnmatchedReason) -> UnmatchedBankRow:
    sign = -1 if row.movement is Movement.DEBIT else 1
    reference = row.end_to_end_id or row.payment_group_id or row.message_id or row.bank_reference
    return UnmatchedBankRow(
        reason=reason,
        reference=reference,
        remittance=row.remittance[:MAX_TEXT_LENGTH],
        amount_cents=None if row.amount_cents is None else sign * row.amount_cents,
        currency=row.currency,
        booked_on=row.booked_on,
        reason_code=row.reason_code,
    )


async def import_bank_rows(
    context: Context, agent: Actor, file_name: str, rows: Sequence[BankRow]
) -> UUID:
    matcher = BankMatcher(context)
    await matcher.lock_records(rows)
    effect_counts: Counter[RowEffect] = Counter()
    unmatched_rows = []
    for row in rows:
        result = await matcher.apply_row(row)
        if isinstance(result, UnmatchedReason):
            unmatched_rows.append(_describe_unmatched_row(row, result).model_dump(mode="json"))
        else:
            effect_counts.update(result)
    bank_import = BankImport(
        file_name="".join(filter(str.isprintable, file_name))[-MAX_TEXT_LENGTH:],
        settled_count=effect_counts[RowEffect.SETTLED],
        failed_count=effect_counts[RowEffect.FAILED],
        unchanged_count=effect_counts[RowEffect.UNCHANGED],
        unmatched_count=len(unmatched_rows),
        unmatched_rows=unmatched_rows,
        created_at=context.now,
    )
    context.session.add(bank_import)
    record_money_action(context, agent, "bank_file_imported")
    return bank_import.id


async def get_bank_import(context: Context, import_id: UUID) -> BankImportResponse:
    statement = select(BankImport).filter_by(id=import_id)
    bank_import = await context.session.scalar(
        statement.options(undefer(BankImport.unmatched_rows))
    )
    if bank_import is None:
        raise NotFoundError("BankImport", import_id)
    return BankImportResponse.model_validate(bank_import)


async def list_bank_imports(context: Context, page: PageQuery) -> Page[BankImportSummary]:
    rows, cursor = await fetch_page(context.session, select(BankImport), page, [BankImport.id])
    items = [BankImportSummary.model_validate(row[0]) for row in rows]
    return Page(items=items, next_cursor=cursor)


async def delete_expired_imports(context: Context) -> bool:
    cutoff = context.now - IMPORT_RETENTION
    await context.session.execute(delete(BankImport).where(BankImport.created_at < cutoff))
    return False
