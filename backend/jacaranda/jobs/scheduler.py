"""Runs deadlines and outbox retries. Every worker runs it; row locks keep them apart."""

import asyncio
import logging

from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.jobs.registry import DueJob, load_jobs
from jacaranda.services.context import Runtime

logger = logging.getLogger(__name__)


async def _drain_due_job(runtime: Runtime, due_job: DueJob) -> None:
    has_more_work = True
    while has_more_work:
        async with runtime.open_transaction() as context:
            has_more_work = await due_job(context)


async def run_due_jobs(runtime: Runtime) -> None:
    """Run every job. One that fails does not stop the others; the errors are raised together."""
    errors = []
    for due_job in load_jobs().due_jobs:
        try:
            await _drain_due_job(runtime, due_job)
        except Exception as error:
            errors.append(error)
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
