from dataclasses import replace

import pytest
from pydantic import AnyUrl

from jacaranda.core.localization import Locale
from jacaranda.gateways.mail import SmtpMailSender
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.models.notifications import Device
from tests.support.builders import create_crew, create_owner, create_property
from tests.support.chat import create_support_thread, get_job_thread, list_values, reassign_job
from tests.support.harness import read_body
from tests.support.jobs import (
    create_approved_job,
    create_finished_job,
    create_quoted_job,
    create_scheduled_job,
)
from tests.support.production import run_smtp_server

QUOTE_TITLE = "Your quote is ready: €115.00"
REMINDER_TITLE = "Please check the work at Villa Azahar"
OWNER_MESSAGE_TITLE = "Message from Karin Lindqvist"


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


def list_email_subjects(harness, user):
    return [email.subject for email in harness.fakes.mail.emails if email.recipient == user.email]


async def fetch_feed(user):
    return read_body(await user.get("/notifications"))


async def test_quote_reaches_the_feed_the_push_service_and_email(harness):
    job = await create_quoted_job(harness)

    assert list_values(await fetch_feed(job.owner), "title") == [QUOTE_TITLE]
    assert harness.list_push_titles(job.owner) == [QUOTE_TITLE]
    assert list_email_subjects(harness, job.owner) == [QUOTE_TITLE]


async def test_muted_quote_is_not_pushed_but_is_emailed(harness):
    owner = await create_owner(harness, muted_topics=["quotes"])

    await create_quoted_job(harness, owner=owner)

    assert list_values(await fetch_feed(owner), "isMuted") == [True]
    assert harness.list_push_titles(owner) == []
    assert list_email_subjects(harness, owner) == [QUOTE_TITLE]


async def test_muted_assignment_is_not_emailed(harness):
    crew = await create_crew(harness)
    await crew.patch("/me", {"mutedTopics": ["assignments"]})

    await create_scheduled_job(harness, crew=crew)

    assert list_email_subjects(harness, crew) == []


async def test_failed_push_keeps_the_change_and_is_retried(harness):
    harness.fakes.push.remaining_failure_count = 1
    job = await create_quoted_job(harness)
    titles_before_retry = harness.list_push_titles(job.owner)

    await harness.advance_time(minutes=1)

    assert (await job.fetch_request())["status"] == "quoted"
    assert (titles_before_retry, harness.list_push_titles(job.owner)) == ([], [QUOTE_TITLE])


async def test_reassignment_emails_both_crews_although_smtp_fails_once(harness):
    job, next_crew = await create_scheduled_job(harness), await create_crew(harness)
    harness.fakes.mail.emails.clear()
    harness.fakes.mail.remaining_failure_count = 1

    await reassign_job(job, next_crew)
    await harness.advance_time(minutes=1)

    assert list_email_subjects(harness, job.crew) == ["Job removed: Villa Azahar"]
    assert list_email_subjects(harness, next_crew) == ["Job at Villa Azahar"]


async def test_reminder_reaches_an_smtp_server_in_the_owners_language(harness, mailbox):
    owner = await create_owner(harness, locale=Locale.SPANISH)
    home = await create_property(owner, name="<b>Ñandú</b> & {co}")
    await create_finished_job(harness, owner=owner, property_id=home["id"])
    mail = SmtpMailSender(
        AnyUrl(f"smtp://127.0.0.1:{mailbox.port}"), harness.runtime.settings.mail_from
    )
    harness.runtime = replace(
        harness.runtime, gateways=replace(harness.runtime.gateways, mail=mail)
    )

    await harness.advance_time(days=3)

    [message] = mailbox.messages
    assert message["To"] == owner.email
    assert message["Subject"] == "Revisa el trabajo en <b>Ñandú</b> & {co}"
    assert "18 de enero de 2027" in message.get_content()


async def test_approval_reminders_are_sent_once_on_days_3_and_6(harness):
    job = await create_finished_job(harness)

    reminder_counts = []
    for _ in range(8):
        await harness.advance_time(days=1)
        await run_due_jobs(harness.runtime)
        reminder_counts.append(harness.list_push_titles(job.owner).count(REMINDER_TITLE))

    assert reminder_counts == [0, 0, 1, 1, 1, 2, 2, 2]


async def test_two_overdue_approval_reminders_are_sent_as_one(harness):
    job = await create_finished_job(harness)

    await harness.advance_time(days=6)

    assert harness.list_push_titles(job.owner).count(REMINDER_TITLE) == 1


async def test_approved_work_gets_no_reminder(harness):
    job = await create_approved_job(harness)

    await harness.advance_time(days=3)

    assert REMINDER_TITLE not in harness.list_push_titles(job.owner)


async def test_owners_message_notifies_crew_and_support_only(harness):
    job = await create_scheduled_job(harness)
    harness.fakes.push.pushes.clear()

    await (await get_job_thread(job)).send_message(job.owner)

    titles = [harness.list_push_titles(user) for user in (job.owner, job.crew, job.agent)]
    assert titles == [[], [OWNER_MESSAGE_TITLE], [OWNER_MESSAGE_TITLE]]


async def test_unread_messages_notify_once_a_minute(harness):
    thread = await create_support_thread(harness)

    await thread.send_message(thread.agent, "first")
    await thread.send_message(thread.agent, "second")
    await harness.advance_time(minutes=1)
    await thread.send_message(thread.agent, "third")

    assert list_values(await fetch_feed(thread.owner), "body") == ["third", "first"]


async def test_message_notifies_at_once_when_the_previous_one_was_read(harness):
    thread = await create_support_thread(harness)
    await thread.send_message(thread.agent, "first")
    await thread.mark_read(thread.owner, 1)

    await thread.send_message(thread.agent, "second")

    assert list_values(await fetch_feed(thread.owner), "body") == ["second", "first"]


async def test_read_marker_leaves_later_and_other_users_notifications_unread(harness):
    other_job, job = await create_quoted_job(harness), await create_scheduled_job(harness)
    oldest_id = list_values(await fetch_feed(job.owner), "id")[-1]

    await job.owner.put("/notifications/read-marker", {"lastId": oldest_id})

    counts = [read_body(await user.get("/unread-counts")) for user in (job.owner, other_job.owner)]
    assert [count["notificationCount"] for count in counts] == [1, 1]


async def test_device_belongs_to_the_user_who_registered_it_last(harness):
    first_owner, second_owner = await create_owner(harness), await create_owner(harness)

    for owner in (first_owner, second_owner):
        await owner.post("/devices", {"token": "installation-1"})

    assert [str(device.user_id) for device in await harness.list_rows(Device)] == [second_owner.id]


async def test_sign_out_removes_the_device(harness):
    owner = await create_owner(harness)
    read_body(await owner.post("/devices", {"token": "installation-1"}))

    await owner.post("/auth/logout")

    assert await harness.list_rows(Device) == []
