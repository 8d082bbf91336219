from jacaranda.jobs.registry import Jobs
from jacaranda.services import housekeeping, verification_codes

JOBS = Jobs(
    outbox_handlers={verification_codes.SEND_CODE: verification_codes.send_code},
    due_jobs=[housekeeping.delete_expired_credentials],
)
