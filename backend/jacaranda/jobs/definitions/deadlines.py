from jacaranda.jobs.registry import Jobs
from jacaranda.services import approvals, quotes

JOBS = Jobs(due_jobs=[quotes.expire_next_quote, approvals.auto_approve_next_visit])
