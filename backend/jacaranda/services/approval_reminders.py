from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.clock import get_business_date
from jacaranda.models.approval_reminders import ApprovalReminder
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.services.context import Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.job_notifications import notify_visit_owner
from jacaranda.services.notifications import EmailPolicy, NotificationKind
from jacaranda.services.visit_work import APPROVAL_PERIOD

# Latest first: when both are due, only the latest is sent.
REMINDER_DAY_NUMBERS = (6, 3)
APPROVAL_DUE = NotificationKind(
    "notifications.approval_due", NotificationTopic.REMINDERS, "visits", EmailPolicy.ALWAYS
)


async def send_next_approval_reminder(context: Context, day_number: int) -> bool:
    """Remind one owner whose approval period has reached `day_number`, if there is one."""
    remaining_time = APPROVAL_PERIOD - timedelta(days=day_number)
    was_sent = exists().where(
        ApprovalReminder.visit_id == Visit.id, ApprovalReminder.day_number >= day_number
    )
    statement = select(Visit).where(
        Visit.status == VisitStatus.FINISHED,
        Visit.approval_due_at > context.now,
        Visit.approval_due_at <= context.now + remaining_time,
        ~was_sent,
    )
    visit = await find_due_record(context, Visit, statement)
    if visit is None:
        return False
    # Another worker can have committed the reminder since the select's snapshot.
    is_inserted = await context.session.scalar(
        insert(ApprovalReminder)
        .values(visit_id=visit.id, day_number=day_number)
        .on_conflict_do_nothing()
        .returning(ApprovalReminder.visit_id)
    )
    if is_inserted and visit.approval_due_at:
        due_on = get_business_date(visit.approval_due_at)
        notify_visit_owner(context, visit, APPROVAL_DUE, due_on=due_on)
    return True
