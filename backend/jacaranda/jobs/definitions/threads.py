from jacaranda.jobs.registry import Jobs
from jacaranda.services.message_notifications import notify_message_recipients
from jacaranda.services.messages import NOTIFY_MESSAGE_RECIPIENTS

JOBS = Jobs(outbox_handlers={NOTIFY_MESSAGE_RECIPIENTS: notify_message_recipients})
