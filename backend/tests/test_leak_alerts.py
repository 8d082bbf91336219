from datetime import timedelta

import pytest

from jacaranda.models.home_care import LeakAlert
from tests.support.harness import read_body, read_error
from tests.support.home_care import (
    create_booked_check,
    create_leak_alert,
    create_second_check,
    create_stay,
    fetch_care_status,
    fetch_report,
    post_reading,
    update_care_settings,
)

ALERT_TITLE = "Possible leak at Villa Azahar"


async def has_open_alert(job):
    return (await fetch_care_status(job))["openLeakAlertId"] is not None


async def test_excess_in_an_empty_home_alerts_owner_and_support(harness):
    job, alert_id = await create_leak_alert(harness)

    alert = read_body(await job.agent.get(f"/leak-alerts/{alert_id}"))

    assert (alert["usedLitres"], alert["allowedLitres"], alert["emptyDayCount"]) == (4500, 100, 10)
    assert ALERT_TITLE in harness.list_push_titles(job.owner)
    assert ALERT_TITLE in harness.list_push_titles(job.agent)


@pytest.mark.parametrize(("value", "expected"), [(103, False), (103.001, True)])
async def test_alert_starts_one_litre_above_the_allowance(harness, value, expected):
    job = await create_second_check(harness, first_value=100, day_count=10)
    await update_care_settings(job, dailyAllowanceLitres=300)

    read_body(await post_reading(job, "water_meter", value))

    assert await has_open_alert(job) is expected


@pytest.mark.parametrize(
    ("end_date", "value", "expected"),
    [("2027-01-21", 190, False), ("2027-01-13", 104, False), ("2027-01-13", 130, True)],
    ids=["always occupied", "a stay explains it", "more than a stay explains"],
)
async def test_stay_accounts_for_consumption(harness, end_date, value, expected):
    job = await create_second_check(harness, first_value=100, day_count=10)
    await create_stay(job, "2027-01-11", end_date)

    read_body(await post_reading(job, "water_meter", value))

    assert await has_open_alert(job) is expected


async def test_meter_reading_without_a_photo_is_refused(harness):
    job = await create_booked_check(harness)

    response = await post_reading(job, "water_meter", 100, photoKey=None)

    assert read_error(response) == (422, "meter_photo_required")


async def test_lower_reading_is_refused_and_not_stored(harness):
    job = await create_second_check(harness, first_value=100)

    response = await post_reading(job, "water_meter", 99.9)

    assert read_error(response) == (422, "meter_reading_lower")
    assert (await fetch_report(job))["readings"][0]["recorded"] is None


@pytest.mark.parametrize("value", [0.2, 5000])
async def test_new_meter_starts_the_count_afresh(harness, value):
    job = await create_second_check(harness, first_value=100)

    read_body(await post_reading(job, "water_meter", value, isNewMeter=True))

    assert (await fetch_report(job))["readings"][0]["recorded"]["usedLitres"] is None
    assert not await has_open_alert(job)


async def test_corrected_reading_resolves_its_alert(harness):
    job, _ = await create_leak_alert(harness)

    read_body(await post_reading(job, "water_meter", 100.045))

    assert not await has_open_alert(job)


async def test_correction_that_still_exceeds_alerts_no_second_time(harness):
    job, _ = await create_leak_alert(harness)

    read_body(await post_reading(job, "water_meter", 104.6))

    assert harness.list_push_titles(job.owner).count(ALERT_TITLE) == 1


async def test_late_reading_splits_the_period_that_it_falls_in(harness):
    late_job = await create_second_check(harness, first_value=100, day_count=10)
    await harness.advance_time(days=5)
    job = await create_booked_check(harness, late_job)
    read_body(await post_reading(job, "water_meter", 100.12))
    taken_at = (harness.now - timedelta(days=5)).isoformat()

    read_body(await post_reading(late_job, "water_meter", 100.02, takenAt=taken_at))

    path = f"/properties/{job.property_id}/readings?kind=water_meter"
    points = read_body(await job.owner.get(path))["items"]
    assert [point["litresPerDay"] for point in points] == [20, 2, None]
    assert await has_open_alert(job)


async def test_stay_entered_afterwards_resolves_the_alert(harness):
    job, _ = await create_leak_alert(harness)

    await create_stay(job, "2027-01-12", "2027-01-18")

    assert not await has_open_alert(job)


@pytest.mark.parametrize(("role", "expected"), [("owner", False), ("agent", True)])
async def test_only_the_owners_dismissal_clears_the_alert_from_home(harness, role, expected):
    job, alert_id = await create_leak_alert(harness)

    read_body(await getattr(job, role).post(f"/leak-alerts/{alert_id}/dismiss"))

    assert await has_open_alert(job) is expected


async def test_request_from_an_alert_is_urgent_plumbing_with_the_meter_photo(harness):
    job, alert_id = await create_leak_alert(harness)

    request = read_body(await job.owner.post(f"/leak-alerts/{alert_id}/request"))

    [alert] = await harness.list_rows(LeakAlert)
    assert (request["category"], request["urgency"]) == ("plumbing", "high")
    assert request["photoKeys"] == [str(alert.reading.photo_key)]
    assert not await has_open_alert(job)


async def test_overlapping_stays_are_merged(harness):
    job = await create_booked_check(harness)
    await create_stay(job, "2027-03-01", "2027-03-10")
    await create_stay(job, "2027-03-08", "2027-03-15")

    page = read_body(await job.agent.get(f"/properties/{job.property_id}/occupancy-periods"))

    dates = [(stay["startDate"], stay["endDate"]) for stay in page["items"]]
    assert dates == [("2027-03-01", "2027-03-15")]


async def test_stay_that_ends_before_it_starts_is_refused(harness):
    job = await create_booked_check(harness)
    body = {"startDate": "2027-03-10", "endDate": "2027-03-01"}

    response = await job.owner.post(f"/properties/{job.property_id}/occupancy-periods", body)

    assert read_error(response) == (422, "end_before_start")
