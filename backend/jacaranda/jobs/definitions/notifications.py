from functools import partial

from jacaranda.jobs.registry import Jobs
from jacaranda.services import approval_reminders, notifications

JOBS = Jobs(
    outbox_handlers={
        notifications.PUSH_NOTIFICATION: notifications.push_notification,
        **{
            kind: partial(notifications.email_notification, policy=policy)
            for policy, kind in notifications.EMAIL_OUTBOX_KINDS.items()
        },
    },
    due_jobs=[
        partial(approval_reminders.send_next_approval_reminder, day_number=day_number)
        for day_number in approval_reminders.REMINDER_DAY_NUMBERS
    ],
)
