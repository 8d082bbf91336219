import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete

from jacaranda.jobs import scheduler
from jacaranda.jobs.registry import Jobs
from jacaranda.models.invoices import Invoice
from jacaranda.models.quotes import Quote
from tests.support.jobs import create_finished_job, create_quoted_job


async def test_concurrent_schedulers_approve_each_visit_once(harness):
    jobs = [await create_finished_job(harness) for _ in range(2)]
    harness.fakes.clock.advance_time(timedelta(days=7))

    await asyncio.gather(*(scheduler.run_due_jobs(harness.runtime) for _ in range(3)))

    invoices = await harness.list_rows(Invoice)
    assert sorted(invoice.number for invoice in invoices) == ["S2027-00001", "S2027-00002"]
    for job in jobs:
        assert harness.list_push_titles(job.owner).count("Work approved at Villa Azahar") == 1


async def test_record_that_always_fails_does_not_starve_the_others(harness):
    broken_job, healthy_job = [await create_finished_job(harness) for _ in range(2)]
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(delete(Quote).filter_by(id=broken_job.quote_id))

    with pytest.raises(ExceptionGroup) as raised:
        await harness.advance_time(days=7)

    statuses = [(await job.fetch_visit())["status"] for job in (broken_job, healthy_job)]
    assert (statuses, len(raised.value.exceptions)) == (["finished", "approved"], 1)


async def test_job_that_fails_outright_does_not_stop_later_jobs(harness, monkeypatch):
    async def fail_always(_):
        raise ConnectionError

    job = await create_quoted_job(harness)
    jobs = Jobs(due_jobs=[fail_always, *scheduler.load_jobs().due_jobs])
    monkeypatch.setattr(scheduler, "load_jobs", lambda: jobs)

    with pytest.raises(ExceptionGroup):
        await harness.advance_time(days=14)

    assert harness.list_push_titles(job.owner)[-1] == "Your quote has expired"
