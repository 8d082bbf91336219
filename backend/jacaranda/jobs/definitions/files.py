from jacaranda.jobs.registry import Jobs
from jacaranda.services import files

JOBS = Jobs(outbox_handlers={files.DELETE_FILE_CONTENT: files.delete_file_content})
