from datetime import datetime

import pytest

from jacaranda.models.threads import ChatThread
from tests.support.builders import create_crew
from tests.support.chat import create_support_thread, get_job_thread, list_values, reassign_job
from tests.support.harness import read_body
from tests.support.jobs import create_scheduled_job, create_submitted_job


@pytest.fixture
async def thread(harness):
    return await create_support_thread(harness)


async def get_unanswered_since(harness):
    return (await harness.list_rows(ChatThread))[0].unanswered_since


async def test_list_threads_puts_the_latest_message_first(thread):
    await thread.owner.post("/threads", {"subject": "Newer"})
    await thread.send_message(thread.agent, "Here is your answer")

    page = read_body(await thread.owner.get("/threads"))

    assert list_values(page, "subject") == ["A question", "Newer"]
    assert page["items"][0]["lastMessage"]["text"] == "Here is your answer"


async def test_list_threads_filters_by_status(thread):
    await thread.owner.post("/threads", {"subject": "Still open"})
    await thread.owner.post(f"{thread.path}/close")

    page = read_body(await thread.owner.get("/threads?status=closed"))

    assert list_values(page, "id") == [thread.id]


async def test_list_threads_omits_empty_threads_for_support(harness, thread):
    await create_submitted_job(harness)
    await thread.send_message(thread.owner)

    assert list_values(read_body(await thread.agent.get("/threads")), "id") == [thread.id]


async def test_request_thread_includes_the_assigned_crew(harness):
    job = await create_scheduled_job(harness)

    [listed_thread] = read_body(await job.crew.get("/threads"))["items"]

    assert listed_thread["participants"] == [job.owner.id, job.crew.id]


async def test_former_crew_gets_404_after_reassignment(harness):
    job = await create_scheduled_job(harness)
    thread, next_crew = await get_job_thread(job), await create_crew(harness)
    await thread.send_message(job.crew)

    await reassign_job(job, next_crew)

    assert (await job.crew.get(f"{thread.path}/messages")).status_code == 404
    assert list_values(await thread.fetch_messages(next_crew), "text") == ["Hello"]


async def test_unread_count_follows_the_read_marker(thread):
    for _ in range(3):
        await thread.send_message(thread.agent)

    await thread.mark_read(thread.owner, 1)

    assert (await thread.fetch_detail(thread.owner))["unreadCount"] == 2


async def test_sending_leaves_earlier_messages_unread(thread):
    await thread.send_message(thread.agent)

    await thread.send_message(thread.owner)

    assert (await thread.fetch_detail(thread.owner))["unreadCount"] == 1


async def test_read_marker_never_moves_back_or_past_the_last_message(thread):
    await thread.send_message(thread.owner)

    await thread.mark_read(thread.agent, 99)
    await thread.mark_read(thread.agent, 0)

    assert (await thread.fetch_detail(thread.owner))["readByOthersSequence"] == 1


async def test_reading_a_thread_clears_both_unread_counts(thread):
    await thread.send_message(thread.agent)
    counts_before = read_body(await thread.owner.get("/unread-counts"))

    await thread.mark_read(thread.owner, 1)

    counts_after = read_body(await thread.owner.get("/unread-counts"))
    assert counts_before == {"threadCount": 1, "notificationCount": 1}
    assert counts_after == {"threadCount": 0, "notificationCount": 0}


async def test_reopened_thread_accepts_messages(thread):
    await thread.agent.post(f"{thread.path}/close")

    await thread.owner.post(f"{thread.path}/reopen")

    assert (await thread.post_message(thread.owner)).status_code == 201


async def test_unanswered_since_keeps_the_time_of_the_oldest_message(harness, thread):
    first_message = await thread.send_message(thread.owner)

    await thread.send_message(thread.owner)

    assert await get_unanswered_since(harness) == datetime.fromisoformat(first_message["createdAt"])


async def test_answer_clears_unanswered_since(harness, thread):
    await thread.send_message(thread.owner)

    await thread.send_message(thread.agent)

    assert await get_unanswered_since(harness) is None


async def test_closing_clears_unanswered_since(harness, thread):
    await thread.send_message(thread.owner)

    await thread.agent.post(f"{thread.path}/close")

    assert await get_unanswered_since(harness) is None
