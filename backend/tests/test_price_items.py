import pytest

from tests.support.builders import create_support_agent
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_quoted_job
from tests.support.operator import (
    build_price_item,
    fetch_audit_entries,
    fetch_price_items,
    import_price_file,
)

HEADER = "code;label;category;price\n"


@pytest.fixture
async def agent(harness):
    return await create_support_agent(harness)


async def patch_item(agent, code, patch):
    item = (await fetch_price_items(agent))[code]
    return read_body(await agent.patch(f"/price-items/{item['id']}", patch))


async def test_new_item_lowers_the_from_price(agent):
    read_body(await agent.post("/price-items", build_price_item(unitCents=1000)))

    categories = read_body(await agent.get("/categories"))["items"]

    assert {"category": "pool", "fromCents": 4500} in categories


@pytest.mark.parametrize(("code", "expected"), [("plu-hour", 409), ("Callout", 422)])
async def test_code_that_is_taken_in_any_case_is_refused(agent, code, expected):
    assert (await agent.post("/price-items", build_price_item(code=code))).status_code == expected


async def test_deactivated_item_cannot_be_quoted(agent):
    await patch_item(agent, "PLU-HOUR", {"active": False})

    items = read_body(await agent.get("/quotable-items", params={"limit": 100}))["items"]

    assert "PLU-HOUR" not in [item["code"] for item in items]


async def test_price_change_leaves_a_sent_quote_unchanged(harness):
    job = await create_quoted_job(harness)

    await patch_item(job.agent, "POOL-PUMP", {"unitCents": 9900})

    assert (await job.fetch_request())["quote"]["totalCents"] == 11500


async def test_usage_moves_to_the_item_that_takes_it(agent):
    await patch_item(agent, "POOL-SHOCK", {"usage": "pool_plan"})

    prices = read_body(await agent.get("/price-items/fixed-prices"))["items"]

    assert (prices[0]["usage"], prices[0]["item"]["code"]) == ("pool_plan", "POOL-SHOCK")


async def test_search_matches_a_translation_without_case_or_accents(agent):
    assert list(await fetch_price_items(agent, search="DESAGUE")) == ["PLU-DRAIN"]


async def test_price_change_records_who_changed_it_and_when(harness, agent):
    await patch_item(agent, "PLU-HOUR", {"unitCents": 4200})

    [entry] = await fetch_audit_entries(agent, area="prices")

    assert (entry["actorName"], entry["createdAt"][:16], entry["changes"]) == (
        "Inés Navarro",
        "2027-01-11T09:00",
        [{"field": "unitCents", "before": 4000, "after": 4200}],
    )


async def test_import_creates_and_updates_by_code(agent):
    content = f"\ufeff{HEADER}P1;Revisión;pool;1.234,50\nplu-hour;Plumber;plumbing;42"

    read_body(await import_price_file(agent, content))

    items = await fetch_price_items(agent)
    assert [(items[code]["label"], items[code]["unitCents"]) for code in ("P1", "PLU-HOUR")] == [
        ("Revisión", 123450),
        ("Plumber", 4200),
    ]


async def test_import_keeps_the_values_that_have_no_column(agent):
    item = await patch_item(agent, "POOL-CARE", {"vatRate": 10, "active": False})

    read_body(await import_price_file(agent, f"{HEADER}POOL-CARE;{item['label']};pool;31"))

    assert (await fetch_price_items(agent))["POOL-CARE"] == item | {"unitCents": 3100}


async def test_import_can_swap_two_usages(agent):
    rows = "POOL-CARE;Pool;pool;30;garden_plan\nGAR-CARE;Garden;garden;50;pool_plan"

    read_body(await import_price_file(agent, f"code;label;category;price;usage\n{rows}"))

    items = await fetch_price_items(agent)
    assert (items["POOL-CARE"]["usage"], items["GAR-CARE"]["usage"]) == ("garden_plan", "pool_plan")


async def test_dry_run_counts_the_changes_and_saves_nothing(agent):
    items_before = await fetch_price_items(agent)
    rows = "P1;New;pool;10\nHAN-HOUR;Handyman, per hour;handyman;30\nPLU-HOUR;Plumber;plumbing;42"

    preview = read_body(await import_price_file(agent, HEADER + rows, dry_run=True))

    assert (preview["createdCount"], preview["unchangedCount"], preview["updatedCount"]) == (
        1,
        1,
        1,
    )
    assert await fetch_price_items(agent) == items_before


async def test_dry_run_explains_a_problem_in_the_language_of_the_agent(agent):
    read_body(await agent.patch("/me", {"locale": "es"}))

    preview = read_body(await import_price_file(agent, f"{HEADER}P1;A;pool;£5", dry_run=True))

    assert preview["problems"] == [
        {"row": 2, "code": "other_currency", "message": "El precio «£5» no está en euros."}
    ]


async def test_one_invalid_row_stops_the_whole_import(agent):
    response = await import_price_file(agent, f"{HEADER}P1;Good;pool;10\n\nP2;Bad;pool;free")

    assert read_error(response) == (422, "invalid_price_file")
    assert response.json()["detail"].startswith("Row 4: “free” is not a price.")
    assert "P1" not in await fetch_price_items(agent)


async def test_import_over_5_megabytes_returns_413(agent):
    response = await import_price_file(agent, b"x" * (5 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "file_too_large")


@pytest.mark.parametrize(
    "label", ['Filtro 1,5"; arena', "=SUM(A1)", "'=quoted", "Two\nlines", "Łódź"]
)
async def test_import_of_an_export_changes_nothing(agent, label):
    item = build_price_item(code="-1", label=label, labels={"de": label}, active=False)
    read_body(await agent.post("/price-items", item))
    export = await agent.get("/price-items/export")

    result = read_body(await import_price_file(agent, export.content))

    assert (result["items"], result["unchangedCount"]) == ([], len(await fetch_price_items(agent)))


async def test_export_escapes_text_that_would_run_as_a_formula(agent):
    read_body(await agent.post("/price-items", build_price_item(code="@1", label="=1+1")))

    export = await agent.get("/price-items/export")

    assert "'@1;'=1+1;pool;19,99;21;yes;" in export.text
