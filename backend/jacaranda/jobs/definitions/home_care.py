from jacaranda.jobs.registry import Jobs
from jacaranda.services import home_care

JOBS = Jobs(due_jobs=[home_care.send_next_check_reminder])
