from jacaranda.jobs.registry import Jobs
from jacaranda.services import notifications

JOBS = Jobs(outbox_handlers={notifications.PUSH_NOTIFICATION: notifications.push_notification})
