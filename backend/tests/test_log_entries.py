import pytest

from tests.support.harness import read_body, read_error
from tests.support.jobs import create_approved_job
from tests.support.vault import create_log_entry, create_vault


async def list_entries(owner, property_id, **params):
    response = await owner.get(f"/properties/{property_id}/log-entries", params=params)
    return read_body(response)["items"]


async def list_titles(owner, property_id, **params):
    return [entry["title"] for entry in await list_entries(owner, property_id, **params)]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("valvula", ["Válvula del baño"]),
        ("BANO", ["Válvula del baño"]),
        ("ban\u0303o", ["Válvula del baño"]),
        ("  baño   válv ", ["Válvula del baño"]),
        ("lodz", ["Válvula del baño"]),
        ("baño pump", []),
        ("%", ["Pump at 50%"]),
        ("_", []),
        ("\\", []),
        ("'; --", []),
    ],
)
async def test_search_matches_every_word_literally_without_case_or_accents(
    harness, search, expected_titles
):
    owner, property_id = await create_vault(harness)
    await create_log_entry(owner, property_id, title="Válvula del baño", body="Made in Łódź")
    await create_log_entry(owner, property_id, title="Pump at 50%")

    assert await list_titles(owner, property_id, search=search) == expected_titles


async def test_search_colour_and_inclusive_dates_combine(harness):
    owner, property_id = await create_vault(harness)
    for title, colour, date in [
        ("Pump too early", "green", "2026-02-28"),
        ("Pump on the first day", "green", "2026-03-01"),
        ("Pump in red", "red", "2026-03-10"),
        ("Boiler", "green", "2026-03-15"),
        ("Pump on the last day", "blue", "2026-03-31"),
        ("Pump too late", "green", "2026-04-01"),
    ]:
        await create_log_entry(owner, property_id, title=title, colour=colour, date=date)
    dates = {"startDate": "2026-03-01", "endDate": "2026-03-31"}

    titles = await list_titles(owner, property_id, search="pump", colour=["green", "blue"], **dates)

    assert titles == ["Pump on the last day", "Pump on the first day"]


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({"startDate": "2026-03-02", "endDate": "2026-03-01"}, "invalid_date_range"),
        ({"search": "a\x00"}, "invalid_input"),
        ({"search": "a" * 101}, "invalid_input"),
        ({"colour": "purple"}, "invalid_input"),
    ],
)
async def test_invalid_filter_returns_422(harness, params, expected_code):
    owner, property_id = await create_vault(harness)

    response = await owner.get(f"/properties/{property_id}/log-entries", params=params)

    assert read_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("kind", "expected_colour"),
    [("visit", "blue"), ("installation", "green"), ("repair", "orange"), ("note", "grey")],
)
async def test_colour_defaults_by_kind(harness, kind, expected_colour):
    owner, property_id = await create_vault(harness)

    assert (await create_log_entry(owner, property_id, kind=kind))["colour"] == expected_colour


async def test_edited_entry_is_found_by_its_new_title(harness):
    owner, property_id = await create_vault(harness)
    entry = await create_log_entry(owner, property_id)

    read_body(await owner.patch(f"/log-entries/{entry['id']}", {"title": "<b>Pump</b> & filter"}))

    assert await list_titles(owner, property_id, search="filter") == ["<b>Pump</b> & filter"]


async def test_deleted_entry_leaves_the_logbook(harness):
    owner, property_id = await create_vault(harness)
    entry = await create_log_entry(owner, property_id)

    read_body(await owner.delete(f"/log-entries/{entry['id']}"))

    assert await list_titles(owner, property_id) == []


async def test_automatic_entry_accepts_a_new_colour(harness):
    job = await create_approved_job(harness)
    [entry] = await list_entries(job.owner, job.property_id)

    response = await job.owner.patch(f"/log-entries/{entry['id']}", {"colour": "red"})

    assert read_body(response) == entry | {"colour": "red"}


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"title": "Other"}), ("DELETE", None)])
async def test_automatic_entry_cannot_be_edited_or_deleted(harness, method, body):
    job = await create_approved_job(harness)
    [entry] = await list_entries(job.owner, job.property_id)

    response = await job.owner.send_request(method, f"/log-entries/{entry['id']}", body)

    assert read_error(response) == (409, "automatic_log_entry")
