"""Runs deadlines and outbox retries. Every worker runs it; row locks keep them apart."""

import asyncio
import logging
from uuid import UUID

from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.jobs.registry import DueJob, load_jobs
from jacaranda.services.context import Runtime

logger = logging.getLogger(__name__)


async def _drain_due_job(runtime: Runtime, due_job: DueJob) -> list[Exception]:
    """Call `due_job` until it has no work, skipping each record that fails. Return the errors."""
    errors: list[Exception] = []
    failed_record_ids: list[UUID] = []
    has_more_work = True
    while has_more_work:
        try:
            async with runtime.open_transaction() as context:
                context.failed_record_ids = failed_record_ids
                has_more_work = await due_job(context)
        except Exception as error:
            error.add_note(f"due_job={due_job} record_id={context.due_record_id}")
            errors.append(error)
            has_more_work = context.due_record_id is not None
            if context.due_record_id:
                failed_record_ids.append(context.due_record_id)
    return errors


async def run_due_jobs(runtime: Runtime) -> None:
    """Run every job. One that fails does not stop the others; the errors are raised together."""
    errors = []
    for due_job in load_jobs().due_jobs:
        errors += await _drain_due_job(runtime, due_job)
    await dispatch_outbox(runtime)
    if errors:
        raise ExceptionGroup("due jobs failed", errors)


async def run_scheduler(runtime: Runtime) -> None:
    while True:
        await asyncio.sleep(runtime.settings.scheduler_interval_seconds)
        try:
            await run_due_jobs(runtime)
        except Exception:
            logger.exception("scheduler run failed")
