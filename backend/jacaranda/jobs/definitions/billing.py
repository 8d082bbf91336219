from jacaranda.jobs.registry import Jobs
from jacaranda.services import payments

JOBS = Jobs(outbox_handlers={payments.CHARGE_CARD: payments.charge_card})
