import asyncio

import pytest

from tests.support.builders import upload_file
from tests.support.chat import create_support_thread, list_values
from tests.support.harness import read_body, read_error

PDF_CONTENT = b"%PDF-1.7 policy"


@pytest.fixture
async def thread(harness):
    return await create_support_thread(harness)


async def upload_chat_file(user, name="policy.pdf"):
    return read_body(await upload_file(user, PDF_CONTENT, "chat", name))["fileKey"]


async def test_send_message_returns_it_with_its_sender(thread):
    message = await thread.send_message(thread.owner, " <b>Hej</b> 🌴 ")

    assert (message["text"], message["senderName"]) == ("<b>Hej</b> 🌴", "Karin Lindqvist")


async def test_history_pages_from_newest_to_oldest(thread):
    for text in "abc":
        await thread.send_message(thread.owner, text)

    first_page = await thread.fetch_messages(thread.agent, limit=2)
    last_page = await thread.fetch_messages(thread.agent, limit=2, cursor=first_page["nextCursor"])

    assert list_values(first_page, "text") + list_values(last_page, "text") == ["c", "b", "a"]
    assert last_page["nextCursor"] is None


async def test_history_after_a_sequence_pages_from_oldest_to_newest(thread):
    for text in "abcd":
        await thread.send_message(thread.owner, text)

    first_page = await thread.fetch_messages(thread.agent, after=1, limit=2)
    last_page = await thread.fetch_messages(thread.agent, after=1, cursor=first_page["nextCursor"])

    assert list_values(first_page, "text") + list_values(last_page, "text") == ["b", "c", "d"]


@pytest.mark.parametrize("query", ["cursor=abc", "cursor=99999999999", "after=-1", "after=9" * 12])
async def test_history_returns_422_for_a_malformed_position(thread, query):
    response = await thread.owner.get(f"{thread.path}/messages?{query}")

    assert response.status_code == 422


async def test_concurrent_messages_get_consecutive_sequences(thread):
    senders = [thread.owner, thread.agent] * 10

    messages = await asyncio.gather(*map(thread.send_message, senders))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 21))


async def test_concurrent_repeats_store_one_message_and_leave_no_gap(thread):
    repeats = await asyncio.gather(*(thread.send_message(thread.owner, key="k") for _ in range(8)))
    next_message = await thread.send_message(thread.owner)

    assert (len({message["id"] for message in repeats}), next_message["sequence"]) == (1, 2)


async def test_repeat_returns_the_message_after_the_thread_was_closed(thread):
    message = await thread.send_message(thread.owner, key="k")
    await thread.agent.post(f"{thread.path}/close")

    assert await thread.send_message(thread.owner, key="k") == message


async def test_key_reused_with_another_text_returns_422(thread):
    await thread.send_message(thread.owner, "first", key="k")

    response = await thread.post_message(thread.owner, "second", key="k")

    assert read_error(response) == (422, "idempotency_key_reused")


async def test_send_message_returns_409_when_closed(thread):
    await thread.agent.post(f"{thread.path}/close")

    assert read_error(await thread.post_message(thread.owner)) == (409, "thread_closed")


@pytest.mark.parametrize("text", [None, "", "  ", "a\x00b", "a" * 4001], ids=lambda t: ascii(t)[:9])
async def test_send_message_returns_422_for_invalid_text(thread, text):
    assert read_error(await thread.post_message(thread.owner, text)) == (422, "invalid_input")


async def test_chat_file_keeps_its_name_and_bytes_for_the_recipient(thread):
    name = "Försäkring nº 2.v1.pdf"
    file_key = await upload_chat_file(thread.agent, name)

    await thread.agent.post(f"{thread.path}/messages", {"fileKey": file_key})

    assert list_values(await thread.fetch_messages(thread.owner), "fileName") == [name]
    assert (await thread.owner.get(f"/files/{file_key}")).content == PDF_CONTENT


async def test_send_message_returns_404_for_another_users_file(thread):
    file_key = await upload_chat_file(thread.agent)

    response = await thread.owner.post(f"{thread.path}/messages", {"fileKey": file_key})

    assert read_error(response) == (404, "not_found")
