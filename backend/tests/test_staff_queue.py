from uuid import UUID

import pytest
from sqlalchemy import delete, update

from jacaranda.models.invoices import Invoice, InvoiceStatus
from jacaranda.models.notifications import Notification
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.outbox import OutboxMessage
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.services.notifications import PUSH_NOTIFICATION
from tests.support.billing import create_debit_invoice, create_invoice
from tests.support.builders import create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.home_care import create_leak_alert
from tests.support.jobs import (
    create_accepted_job,
    create_approved_job,
    create_finished_job,
    create_quoted_job,
    create_scheduled_job,
    create_started_job,
    create_submitted_job,
)
from tests.support.plans import create_active_key_holding, create_key_holding
from tests.support.scheduling import (
    TOMORROW,
    abandon_visit,
    create_unassigned_plan_job,
    fetch_queue,
    list_queue_kinds,
    post_days_off,
    request_revision,
)

TRIAGE_INPUT = {"category": "electrical", "urgency": "emergency"}


async def execute_statement(harness, statement):
    async with harness.runtime.open_transaction() as context:
        await context.session.execute(statement)


async def insert_row(harness, row):
    async with harness.runtime.open_transaction() as context:
        context.session.add(row)
    return row


@pytest.mark.parametrize(
    ("create_job", "expected_kinds"),
    [
        (create_submitted_job, ["submitted_request"]),
        (create_quoted_job, []),
        (create_accepted_job, ["accepted_request"]),
        (create_scheduled_job, []),
        (create_unassigned_plan_job, ["unassigned_visit"]),
        (create_approved_job, []),
    ],
)
async def test_queue_lists_a_job_only_when_support_acts_next(harness, create_job, expected_kinds):
    job = await create_job(harness)

    assert await list_queue_kinds(job.agent) == expected_kinds


async def test_queue_pages_by_urgency_and_then_by_age(harness):
    jobs = []
    for urgency in ("low", "normal", "emergency", "normal", "high"):
        jobs.append(await create_submitted_job(harness, urgency=urgency))
        await harness.advance_time(minutes=1)

    first_page = await fetch_queue(jobs[0].agent, limit=3)
    second_page = await fetch_queue(jobs[0].agent, limit=3, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [jobs[index].request_id for index in (2, 4, 1, 3, 0)]


async def test_group_filters_the_items_and_keeps_every_count(harness):
    await create_submitted_job(harness)
    job = await create_accepted_job(harness)

    queue = await fetch_queue(job.agent, group="schedule")

    assert [item["id"] for item in queue["items"]] == [job.request_id]
    counts = {entry["group"]: entry["count"] for entry in queue["counts"] if entry["count"]}
    assert (counts, queue["totalCount"]) == ({"quote": 1, "schedule": 1}, 2)


async def test_revision_is_listed_until_its_follow_up_is_booked(harness):
    job = await create_finished_job(harness)
    await request_revision(job)
    assert await list_queue_kinds(job.agent) == ["revision"]

    read_body(await job.agent.post(f"/visits/{job.visit_id}/follow-up", job.build_assignment()))

    assert await list_queue_kinds(job.agent) == []


async def test_abandoned_visit_is_listed_once(harness):
    job = await create_scheduled_job(harness)

    await abandon_visit(job)

    assert await list_queue_kinds(job.agent) == ["abandoned_visit"]


async def test_visit_on_a_day_off_is_listed(harness):
    job = await create_scheduled_job(harness)

    read_body(await post_days_off(job.agent, job.crew, TOMORROW))

    assert await list_queue_kinds(job.agent) == ["day_off_visit"]


async def test_flagged_check_in_is_listed_until_it_is_reviewed(harness):
    job = await create_scheduled_job(harness)
    check_in = read_body(await job.post_check_in(lat=36.5993))
    [item] = (await fetch_queue(job.agent))["items"]
    assert (item["checkInFlag"], item["distanceM"]) == ("too_far", 400)

    read_body(await job.agent.post(f"/check-ins/{check_in['id']}/review", {"verified": True}))

    assert await list_queue_kinds(job.agent) == []


async def test_visit_of_yesterday_is_listed_as_overdue(harness):
    job = await create_scheduled_job(harness)

    await harness.advance_time(days=2)

    assert await list_queue_kinds(job.agent) == ["overdue_visit"]


@pytest.mark.parametrize(("day_count", "expected_kinds"), [(2, []), (4, ["stalled_visit"])])
async def test_unfinished_visit_is_listed_after_3_days(harness, day_count, expected_kinds):
    job = await create_started_job(harness)

    await harness.advance_time(days=day_count)

    assert await list_queue_kinds(job.agent) == expected_kinds


async def test_leak_alert_is_listed_until_it_is_dismissed(harness):
    job, alert_id = await create_leak_alert(harness)
    [item] = (await fetch_queue(job.agent, group="alerts"))["items"]
    assert (item["id"], item["urgency"]) == (alert_id, "high")

    read_body(await job.agent.post(f"/leak-alerts/{alert_id}/dismiss"))

    assert await list_queue_kinds(job.agent, group="alerts") == []


async def test_keys_are_listed_until_their_receipt_is_confirmed(harness):
    holding = await create_key_holding(harness)
    assert await list_queue_kinds(holding.agent) == ["key_receipt"]

    read_body(await holding.agent.post(f"{holding.path}/confirm-receipt"))

    assert await list_queue_kinds(holding.agent) == []


async def test_ended_key_holding_is_listed_until_the_keys_are_returned(harness):
    holding = await create_active_key_holding(harness)
    read_body(await holding.owner.post(f"{holding.path}/end"))
    assert await list_queue_kinds(holding.agent) == ["key_return"]

    read_body(await holding.agent.post(f"{holding.path}/confirm-return"))

    assert await list_queue_kinds(holding.agent) == []


async def test_debits_without_a_bank_file_are_one_item_with_their_sum(harness):
    await create_debit_invoice(harness)
    invoice = await create_debit_invoice(harness)

    [item] = (await fetch_queue(invoice.agent))["items"]

    assert (item["kind"], item["totalCents"]) == ("unbatched_debits", 23000)


async def test_refund_that_needs_a_transfer_is_listed(harness):
    invoice = await create_invoice(harness)
    read_body(await invoice.post_transfer())

    read_body(await invoice.post_credit_note(amount_cents=2000))

    [item] = (await fetch_queue(invoice.agent))["items"]
    assert (item["kind"], item["totalCents"]) == ("refund_due", 2000)


async def test_failed_payment_is_listed_with_its_owner_and_amount(harness):
    job = await create_approved_job(harness)

    await execute_statement(harness, update(Invoice).values(status=InvoiceStatus.FAILED))

    [item] = (await fetch_queue(job.agent, group="payments"))["items"]
    expected = {"kind": "failed_payment", "personName": "Karin Lindqvist", "totalCents": 11500}
    assert expected.items() <= item.items()


@pytest.mark.parametrize(("day_count", "expected_kinds"), [(29, []), (30, ["unpaid_invoice"])])
async def test_open_invoice_is_listed_after_30_days(harness, day_count, expected_kinds):
    job = await create_approved_job(harness)

    await harness.advance_time(days=day_count)

    assert await list_queue_kinds(job.agent) == expected_kinds


async def test_unanswered_chat_is_listed(harness):
    job = await create_quoted_job(harness)

    await execute_statement(harness, update(ChatThread).values(unanswered_since=harness.now))

    assert await list_queue_kinds(job.agent) == ["unanswered_chat"]


async def test_queue_names_the_missing_settings(harness):
    await execute_statement(harness, delete(OperatorSettings))

    queue = await fetch_queue(await create_support_agent(harness))

    assert {"companyName", "taxId", "calloutCents"} <= set(queue["missingSettings"])


async def test_retry_delivers_a_stopped_message(harness):
    job = await create_quoted_job(harness)
    [notification] = await harness.list_rows(Notification, user_id=UUID(job.owner.id))
    columns = {"record_id": notification.id, "attempt_count": 12, "created_at": harness.now}
    await insert_row(harness, OutboxMessage(kind=PUSH_NOTIFICATION, **columns))
    [item] = (await fetch_queue(job.agent, group="deliveries"))["items"]

    read_body(await job.agent.post(f"/staff-queue/deliveries/{item['id']}/retry"))

    assert len(harness.list_push_titles(job.owner)) == 2
    assert await list_queue_kinds(job.agent) == []


async def test_retry_returns_409_while_the_message_is_still_due(harness):
    agent = await create_support_agent(harness)
    columns = {"next_attempt_at": harness.now, "created_at": harness.now}
    message = OutboxMessage(kind=PUSH_NOTIFICATION, record_id=UUID(agent.id), **columns)
    await insert_row(harness, message)

    response = await agent.post(f"/staff-queue/deliveries/{message.id}/retry")

    assert read_error(response) == (409, "invalid_state")


async def test_triage_corrects_the_request_and_records_the_time(harness):
    job = await create_submitted_job(harness)

    read_body(await job.agent.post(f"/requests/{job.request_id}/triage", TRIAGE_INPUT))

    assert TRIAGE_INPUT.items() <= (await job.fetch_request()).items()
    [request] = await harness.list_rows(ServiceRequest)
    assert request.created_at <= request.triaged_at <= harness.now


async def test_triage_corrects_the_category_of_the_booked_visit(harness):
    job = await create_scheduled_job(harness)

    read_body(await job.agent.post(f"/requests/{job.request_id}/triage", TRIAGE_INPUT))

    assert (await job.fetch_visit())["category"] == "electrical"


async def test_triage_returns_409_for_a_completed_request(harness):
    job = await create_approved_job(harness)

    response = await job.agent.post(f"/requests/{job.request_id}/triage", TRIAGE_INPUT)

    assert read_error(response) == (409, "invalid_state")
