"""Selects the record that a due job works on, so that a failing one does not block the rest."""

from sqlalchemy import Select

from jacaranda.services.context import Context
from jacaranda.services.scopes import RecordT, add_row_lock


async def find_due_record(
    context: Context, model: type[RecordT], statement: Select[RecordT], *, lock: bool = True
) -> RecordT | None:
    """Return one row of `statement` that has not failed in this run of the scheduler.

    With `lock`, rows that another worker holds are skipped. Without it the caller takes the locks
    and checks that the record is still due.
    """
    statement = statement.where(model.id.not_in(context.failed_record_ids)).limit(1)
    record = await context.session.scalar(
        add_row_lock(statement, model, skip_locked=True) if lock else statement
    )
    context.due_record_id = record.id if record else None
    return record
