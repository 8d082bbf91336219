from uuid import UUID

import pytest

from jacaranda.models.invoices import FinalNotice, Invoice
from jacaranda.models.notifications import Notification
from jacaranda.models.payments import SepaMandate, Transaction
from jacaranda.models.requests import ServiceRequest
from tests.support.billing import create_mandate
from tests.support.builders import (
    PASSWORD,
    create_default_card,
    create_owner,
    create_photo,
    create_support_agent,
)
from tests.support.harness import read_body, read_error
from tests.support.jobs import (
    create_approved_job,
    create_finished_job,
    create_scheduled_job,
    create_started_job,
)
from tests.support.privacy import delete_account
from tests.support.vault import create_document, create_vault, list_stored_paths


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"confirmation": "yes"}, "invalid_input"), ({"password": "wrong"}, "wrong_password")],
)
async def test_deletion_needs_the_confirmation_and_the_password(harness, overrides, expected_code):
    owner = await create_owner(harness)

    assert read_error(await delete_account(owner, **overrides)) == (422, expected_code)
    assert (await owner.get("/me")).status_code == 200


async def test_deletion_ends_the_sign_in_and_frees_the_address(harness):
    owner = await create_owner(harness)

    read_body(await delete_account(owner, confirmation=" Delete "))

    sign_up = {"name": "Karin", "email": owner.email, "password": PASSWORD}
    assert (await owner.get("/me")).status_code == 401
    assert (await harness.client.post("/auth/signup", json=sign_up)).status_code == 201


async def test_deletion_invoices_and_charges_finished_work(harness):
    job = await create_finished_job(harness)
    await create_default_card(harness, job.owner)

    read_body(await delete_account(job.owner))

    [invoice] = await harness.list_rows(Invoice)
    assert (invoice.total_cents, invoice.status, invoice.owner_id) == (11500, "paid", None)


async def test_deletion_keeps_the_mandate_of_a_pending_debit(harness):
    job = await create_finished_job(harness)
    await create_mandate(job.owner)

    read_body(await delete_account(job.owner))

    [transaction] = await harness.list_rows(Transaction, status="pending")
    [mandate] = await harness.list_rows(SepaMandate)
    assert transaction.payment_method_id == mandate.payment_method_id


def list_invoice_emails(harness):
    return [email for email in harness.fakes.mail.emails if email.subject.startswith("Invoice")]


@pytest.mark.parametrize(
    ("method_kind", "expected_text"),
    [("sepa", "SEPA Direct Debit"), ("card", "By card"), (None, "Please transfer")],
)
async def test_deletion_emails_the_final_invoice_notice(harness, method_kind, expected_text):
    job = await create_finished_job(harness)
    if method_kind == "sepa":
        await create_mandate(job.owner)
    elif method_kind == "card":
        await create_default_card(harness, job.owner)

    read_body(await delete_account(job.owner))

    [email] = list_invoice_emails(harness)
    assert (email.recipient, email.subject[-7:]) == (job.owner.email, "€115.00")
    assert expected_text in email.body
    assert await harness.list_rows(FinalNotice) == []


async def test_final_notice_is_retried_after_a_mail_failure(harness):
    job = await create_finished_job(harness)
    harness.fakes.mail.remaining_failure_count = 1
    read_body(await delete_account(job.owner))
    assert list_invoice_emails(harness) == []

    await harness.advance_time(minutes=1)

    assert [email.recipient for email in list_invoice_emails(harness)] == [job.owner.email]


async def test_undeliverable_final_notice_is_deleted_after_30_days(harness):
    job = await create_finished_job(harness)
    harness.fakes.mail.remaining_failure_count = 100
    read_body(await delete_account(job.owner))
    assert len(await harness.list_rows(FinalNotice)) == 1

    await harness.advance_time(days=31)

    assert await harness.list_rows(FinalNotice) == []


@pytest.mark.parametrize("create_job", [create_scheduled_job, create_started_job])
async def test_deletion_cancels_open_work_at_no_charge_and_tells_the_crew(harness, create_job):
    job = await create_job(harness)

    read_body(await delete_account(job.owner))

    notifications = await harness.list_rows(Notification, user_id=UUID(job.crew.id))
    assert [notification.text_key for notification in notifications] == ["jobs.job_removed"]
    assert await harness.list_rows(Invoice) == await harness.list_rows(ServiceRequest) == []


async def test_deleted_crew_members_past_visit_keeps_its_photos_and_loses_the_name(harness):
    job = await create_approved_job(harness)

    read_body(await delete_account(job.crew))

    [entry] = read_body(await job.owner.get(f"/properties/{job.property_id}/log-entries"))["items"]
    assert entry["visit"]["crewName"] is None
    assert (await job.owner.get(f"/files/{entry['visit']['photos'][0]['fileKey']}")).is_success


async def test_deleted_crew_members_unfinished_visit_awaits_a_new_booking(harness):
    job = await create_started_job(harness)

    read_body(await delete_account(job.crew))

    assert (await job.fetch_request())["status"] == "accepted"


async def test_last_support_user_cannot_be_deleted(harness):
    agent, last_agent = await create_support_agent(harness), await create_support_agent(harness)
    read_body(await delete_account(agent))

    assert read_error(await delete_account(last_agent)) == (409, "last_support_user")


@pytest.mark.parametrize(("day_count", "expected_path_count"), [(29, 3), (31, 1)])
async def test_only_unattached_uploads_are_removed_after_30_days(
    harness, day_count, expected_path_count
):
    owner, property_id = await create_vault(harness)
    document = await create_document(owner, property_id)
    await create_photo(owner)

    await harness.advance_time(days=day_count)

    paths = list_stored_paths(harness)
    assert len(paths) == expected_path_count
    assert f"files/{document['fileKey']}" in paths
