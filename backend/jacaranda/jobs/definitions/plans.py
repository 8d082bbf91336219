from jacaranda.jobs.registry import Jobs
from jacaranda.services import key_holdings, plan_visits

JOBS = Jobs(due_jobs=[plan_visits.book_next_plan_visits, key_holdings.invoice_next_anniversary])
