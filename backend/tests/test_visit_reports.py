import pytest

from jacaranda.core.localization import Locale
from tests.support.builders import create_crew, create_photo
from tests.support.harness import read_body, read_error
from tests.support.home_care import (
    create_booked_check,
    create_finding,
    create_second_check,
    create_stay,
    fetch_report,
    finish_visit,
    post_reading,
)
from tests.support.jobs import create_approved_job, create_scheduled_job


async def post_answer(job, item, result):
    body = {"answers": [{"item": item, "result": result}]}
    return await job.crew.post(f"/visits/{job.visit_id}/checklist-answers", body)


async def fetch_results(job):
    checklist = (await fetch_report(job))["checklist"]
    return {entry["item"]: entry["result"] for entry in checklist if entry["result"]}


@pytest.mark.parametrize(
    ("category", "item_count", "reading_kinds"),
    [
        ("pool", 6, ["ph", "chlorine"]),
        ("garden", 6, []),
        ("inspection", 9, ["water_meter"]),
        ("plumbing", 0, []),
    ],
)
async def test_category_sets_the_checklist_and_readings(
    harness, category, item_count, reading_kinds
):
    report = await fetch_report(await create_scheduled_job(harness, category=category))

    assert len(report["checklist"]) == item_count
    assert [reading["kind"] for reading in report["readings"]] == reading_kinds


async def test_checklist_is_in_each_readers_language(harness):
    job = await create_booked_check(harness, locale=Locale.SPANISH)

    reports = [await fetch_report(job, user) for user in (job.owner, job.crew)]

    labels = [report["checklist"][1]["label"] for report in reports]
    assert labels == ["Sin fugas visibles", "No visible leaks"]


async def test_later_answer_replaces_the_earlier_one(harness):
    job = await create_scheduled_job(harness)
    read_body(await post_answer(job, "pump", "ok"))

    read_body(await post_answer(job, "pump", "problem"))

    assert await fetch_results(job) == {"pump": "problem"}


async def test_item_of_another_checklist_is_refused(harness):
    job = await create_scheduled_job(harness)

    assert read_error(await post_answer(job, "lawn", "ok")) == (422, "unknown_checklist_item")


async def test_answer_after_approval_fills_a_gap_and_changes_nothing(harness):
    job = await create_approved_job(harness)
    read_body(await post_answer(job, "pump", "ok"))

    read_body(await post_answer(job, "pump", "problem"))

    assert await fetch_results(job) == {"pump": "ok"}


async def test_prefetch_leaves_out_the_visits_of_other_crews(harness):
    job, other_job = await create_scheduled_job(harness), await create_scheduled_job(harness)
    query = {"visitId": [job.visit_id, other_job.visit_id]}

    page = read_body(await job.crew.get("/visit-reports", params=query))

    assert [report["visitId"] for report in page["items"]] == [job.visit_id]


async def test_crew_gets_the_last_meter_reading_before_the_visit(harness):
    job = await create_second_check(harness, first_value=412.345)

    [meter] = (await fetch_report(job, job.crew))["readings"]

    assert (meter["previous"]["value"], meter["recorded"]) == (412.345, None)


async def test_crew_sees_only_the_stays_near_its_visit(harness):
    job = await create_booked_check(harness)
    await create_stay(job, "2027-01-09", "2027-01-12")
    await create_stay(job, "2027-07-01", "2027-07-30")

    report = await fetch_report(job, job.crew)

    assert [stay["startDate"] for stay in report["occupancy"]] == ["2027-01-09"]
    assert report["isOccupied"]


async def test_crew_sees_no_stay_after_its_visit_has_ended(harness):
    job = await finish_visit(await create_booked_check(harness))
    await create_stay(job, "2027-01-15", "2027-01-20")

    assert (await fetch_report(job, job.crew))["occupancy"] == []


@pytest.mark.parametrize(
    ("kind", "value", "code"),
    [("ph", 74, "reading_out_of_range"), ("water_meter", 10, "unknown_reading_kind")],
)
async def test_impossible_pool_reading_is_refused(harness, kind, value, code):
    job = await create_scheduled_job(harness)

    assert read_error(await post_reading(job, kind, value)) == (422, code)


async def test_series_lists_readings_newest_first_with_the_healthy_range(harness):
    job = await create_scheduled_job(harness)
    read_body(await post_reading(job, "ph", 7.4))
    await harness.advance_time(days=7)
    later_job = await create_scheduled_job(harness, owner=job.owner, property_id=job.property_id)
    read_body(await post_reading(later_job, "ph", 8.1))

    series = read_body(await job.owner.get(f"/properties/{job.property_id}/readings?kind=ph"))

    assert [point["value"] for point in series["items"]] == [8.1, 7.4]
    assert series["healthyRange"] == {"minimum": 7.2, "maximum": 7.8}


async def test_finding_notifies_the_owner(harness):
    job = await create_booked_check(harness)

    await create_finding(job)

    assert harness.list_push_titles(job.owner)[-1] == "The crew found a problem at Villa Azahar"


async def test_emergency_finding_also_notifies_support(harness):
    job = await create_booked_check(harness)

    await create_finding(job, urgency="emergency")

    assert harness.list_push_titles(job.agent) == ["Emergency found at Villa Azahar"]


async def test_finding_with_another_users_photo_returns_404(harness):
    job = await create_booked_check(harness)
    body = {"note": "Loose tile", "photoKeys": [await create_photo(await create_crew(harness))]}

    response = await job.crew.post(f"/visits/{job.visit_id}/findings", body)

    assert response.status_code == 404


async def test_request_from_a_finding_has_its_note_category_and_photos(harness):
    job = await create_booked_check(harness)
    finding = await create_finding(job, category="handyman")

    request = read_body(await job.owner.post(f"/findings/{finding['id']}/request"))

    assert (request["status"], request["category"]) == ("submitted", "handyman")
    assert (request["description"], request["photoKeys"]) == (finding["note"], finding["photoKeys"])
    assert (await job.owner.get(f"/files/{request['photoKeys'][0]}")).status_code == 200


async def test_finding_becomes_one_request_however_often_it_is_tapped(harness):
    job = await create_booked_check(harness)
    path = f"/findings/{(await create_finding(job))['id']}/request"

    request_ids = {read_body(await job.owner.post(path))["id"] for _ in range(2)}

    assert request_ids == {(await fetch_report(job))["findings"][0]["requestId"]}
