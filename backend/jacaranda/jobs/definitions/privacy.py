from jacaranda.jobs.registry import Jobs
from jacaranda.services import account_deletion, data_exports

JOBS = Jobs(
    outbox_handlers={data_exports.BUILD_EXPORT: data_exports.build_export},
    due_jobs=[data_exports.delete_expired_exports, account_deletion.delete_abandoned_uploads],
)
