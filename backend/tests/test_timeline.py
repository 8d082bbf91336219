from tests.support.builders import create_property
from tests.support.harness import read_body
from tests.support.jobs import create_approved_job
from tests.support.vault import create_document, create_log_entry, create_vault


async def fetch_timeline(owner, property_id, **params):
    return read_body(await owner.get(f"/properties/{property_id}/timeline", params=params))


async def test_timeline_holds_nothing_from_another_property(harness):
    owner, property_id = await create_vault(harness)
    other_property_id = (await create_property(owner))["id"]
    await create_document(owner, other_property_id)
    await create_log_entry(owner, other_property_id)

    assert await fetch_timeline(owner, property_id) == {"items": [], "nextCursor": None}


async def test_timeline_pages_through_documents_and_entries_newest_first(harness):
    owner, property_id = await create_vault(harness)
    await create_log_entry(owner, property_id, title="Third", date="2026-06-01")
    await create_document(owner, property_id, title="Fourth", date="2025-01-01")
    await create_document(owner, property_id, title="Second", date="2026-06-01")
    await create_log_entry(owner, property_id, title="First", date="2027-01-01")

    first_page = await fetch_timeline(owner, property_id, limit=2)
    last_page = await fetch_timeline(owner, property_id, limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [(item["title"], item["type"]) for item in items] == [
        ("First", "log_entry"),
        ("Second", "document"),
        ("Third", "log_entry"),
        ("Fourth", "document"),
    ]
    assert last_page["nextCursor"] is None


async def test_approved_visit_appears_with_its_crew_price_and_photos(harness):
    job = await create_approved_job(harness)

    [item] = (await fetch_timeline(job.owner, job.property_id))["items"]

    visit = item["logEntry"]["visit"]
    assert (visit["id"], visit["requestId"]) == (job.visit_id, job.request_id)
    assert (visit["crewName"], visit["totalCents"]) == ("Mateo Ruiz", 11500)
    assert [photo["phase"] for photo in visit["photos"]] == ["before", "after"]
