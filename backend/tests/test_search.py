"""Support's search and the owner overview that it leads to."""

import pytest

from jacaranda.services.search import MAX_MATCH_COUNT
from tests.support.builders import create_crew, create_owner, create_property, create_support_agent
from tests.support.harness import read_body
from tests.support.jobs import create_approved_job, create_submitted_job


async def search_records(agent, query):
    return read_body(await agent.get("/search", params={"query": query}))


@pytest.mark.parametrize("query", ["muller", "MÜLLER", "  o'neill   jose ", "O\u2019Neill"])
async def test_search_finds_an_owner_by_the_name_as_typed(harness, query):
    owner = await create_owner(harness, "José Müller-O'Neill")
    await create_owner(harness)
    await create_crew(harness, "José Müller-O'Neill")

    result = await search_records(await create_support_agent(harness), query)

    assert [match["id"] for match in result["owners"]] == [owner.id]


async def test_search_finds_an_owner_by_email(harness):
    owner = await create_owner(harness)

    result = await search_records(await create_support_agent(harness), owner.email.upper())

    assert [match["id"] for match in result["owners"]] == [owner.id]


async def test_search_finds_a_property_by_words_of_its_name_and_address(harness):
    owner = await create_owner(harness)
    await create_property(owner, name="Casa Ñandú")
    await create_property(owner)

    result = await search_records(await create_support_agent(harness), "nandu mijas")

    matches = [(match["name"], match["ownerId"]) for match in result["properties"]]
    assert matches == [("Casa Ñandú", owner.id)]


async def test_search_finds_a_request_by_its_description(harness):
    job = await create_submitted_job(harness, description="La válvula del baño gotea")

    result = await search_records(job.agent, "valvula BANO")

    assert [match["id"] for match in result["requests"]] == [job.request_id]


async def test_search_finds_an_invoice_by_its_number(harness):
    job = await create_approved_job(harness)
    invoice = (await job.fetch_request())["invoice"]

    result = await search_records(job.agent, invoice["number"].lower())

    assert [match["id"] for match in result["invoices"]] == [invoice["id"]]


@pytest.mark.parametrize("query", ["%%", "k_rin", "karin\\", "\uff05\uff05"])
async def test_search_takes_wildcard_characters_literally(harness, query):
    await create_owner(harness)

    result = await search_records(await create_support_agent(harness), query)

    assert result["owners"] == []


async def test_search_finds_text_that_contains_a_wildcard_character(harness):
    job = await create_submitted_job(harness, description="Humidity is 90% in the cellar")

    assert len((await search_records(job.agent, "90%"))["requests"]) == 1


@pytest.mark.parametrize("query", ["a", "    ", "a\x00b", "\x1c\x1c", "x" * 101])
async def test_search_returns_422_for_an_unusable_query(harness, query):
    agent = await create_support_agent(harness)

    response = await agent.get("/search", params={"query": query})

    assert response.status_code == 422


async def test_search_reports_that_it_lists_only_the_newest_matches(harness):
    owner = await create_owner(harness)
    homes = [await create_property(owner) for _ in range(MAX_MATCH_COUNT + 1)]

    result = await search_records(await create_support_agent(harness), "azahar")

    assert result["isTruncated"]
    assert [match["id"] for match in result["properties"]] == [home["id"] for home in homes[:0:-1]]


async def test_owner_overview_holds_only_the_records_of_that_owner(harness):
    await create_approved_job(harness)
    job = await create_approved_job(harness)

    overview = read_body(await job.agent.get(f"/owners/{job.owner.id}"))

    assert (len(overview["properties"]), len(overview["invoices"])) == (1, 1)
    assert overview["unpaidCents"] == 11500


async def test_owner_overview_returns_404_for_a_crew_member(harness):
    agent, crew = await create_support_agent(harness), await create_crew(harness)

    assert (await agent.get(f"/owners/{crew.id}")).status_code == 404
