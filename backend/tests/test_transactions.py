"""A response tells the truth about its commit."""

import pytest
from sqlalchemy import text

from jacaranda.models.invoices import Invoice
from jacaranda.models.log_entries import LogEntry
from tests.support.builders import create_default_card
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_finished_job


@pytest.fixture
async def fail_next_invoice_commit(harness):
    """A deferred trigger fails the first commit that holds an invoice. Sequences survive that."""

    async def execute_statements(*statements):
        async with harness.runtime.open_transaction() as context:
            for statement in statements:
                await context.session.execute(text(statement))

    await execute_statements(
        "CREATE SEQUENCE commit_count",
        """CREATE FUNCTION fail_first_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            IF nextval('commit_count') = 1 THEN RAISE disk_full; END IF; RETURN NULL; END $$""",
        """CREATE CONSTRAINT TRIGGER fail_first_commit AFTER INSERT ON invoices
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_first_commit()""",
    )
    yield
    await execute_statements(
        "DROP FUNCTION fail_first_commit CASCADE", "DROP SEQUENCE commit_count"
    )


@pytest.mark.usefixtures("fail_next_invoice_commit")
async def test_failed_commit_is_a_503_with_no_effect(harness):
    job = await create_finished_job(harness)
    await create_default_card(harness, job.owner)

    response = await job.owner.post(f"/visits/{job.visit_id}/approve")

    assert read_error(response) == (503, "unavailable")
    assert (await harness.list_rows(LogEntry), harness.fakes.payment.charges) == ([], {})


@pytest.mark.usefixtures("fail_next_invoice_commit")
async def test_retry_after_a_failed_commit_leaves_no_gap_in_invoice_numbers(harness):
    job = await create_finished_job(harness)
    await job.owner.post(f"/visits/{job.visit_id}/approve", key="tap")

    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve", key="tap"))

    assert [invoice.number for invoice in await harness.list_rows(Invoice)] == ["S2027-00001"]
