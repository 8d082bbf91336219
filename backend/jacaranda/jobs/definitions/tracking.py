from jacaranda.jobs.registry import Jobs
from jacaranda.services import tracking

JOBS = Jobs(due_jobs=[tracking.delete_ended_positions])
