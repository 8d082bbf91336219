import pytest

from jacaranda.models.invoices import Invoice
from jacaranda.models.requests import ServiceRequest
from tests.support.builders import create_owner, create_property
from tests.support.harness import read_body, read_error
from tests.support.home_care import (
    HOME_CHECK_CENTS,
    build_home_check_input,
    create_booked_check,
    create_ordered_check,
    create_stay,
    fetch_care_status,
    finish_visit,
    update_care_settings,
)
from tests.support.jobs import create_finished_job
from tests.support.plans import create_plan


async def create_checked_home(harness, interval_days=30):
    """Return an inspection that finished on 2027-01-11."""
    job = await finish_visit(await create_booked_check(harness))
    await update_care_settings(job, inspectionIntervalDays=interval_days)
    return job


def list_reminders(harness, user):
    return [title for title in harness.list_push_titles(user) if "check" in title]


async def test_offer_is_the_list_price_plus_the_callout_fee(harness):
    owner = await create_owner(harness)

    offer = read_body(await owner.get("/home-checks/offer"))

    assert (offer["lines"][0]["totalCents"], offer["totalCents"]) == (3000, HOME_CHECK_CENTS)


async def test_order_creates_an_accepted_request_without_photos(harness):
    request = await (await create_ordered_check(harness)).fetch_request()

    assert (request["status"], request["category"]) == ("accepted", "inspection")
    assert (request["photoKeys"], request["quote"]["status"]) == ([], "accepted")


async def test_order_at_a_stale_price_is_refused_and_stores_nothing(harness):
    owner = await create_owner(harness)
    body = build_home_check_input((await create_property(owner))["id"], confirmedTotalCents=6000)

    response = await owner.post("/home-checks", body)

    assert read_error(response) == (409, "price_changed")
    assert await harness.list_rows(ServiceRequest) == []


async def test_order_for_another_owners_property_returns_404(harness):
    home = await create_property(await create_owner(harness))
    other_owner = await create_owner(harness)

    response = await other_owner.post("/home-checks", build_home_check_input(home["id"]))

    assert response.status_code == 404


async def test_repeated_order_creates_one_request(harness):
    owner = await create_owner(harness)
    body = build_home_check_input((await create_property(owner))["id"])

    for _ in range(3):
        read_body(await owner.post("/home-checks", body, key="order-1"))

    assert len(await harness.list_rows(ServiceRequest)) == 1


async def test_approved_check_is_invoiced_at_the_confirmed_price(harness):
    job = await finish_visit(await create_booked_check(harness))

    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve"))

    assert [invoice.total_cents for invoice in await harness.list_rows(Invoice)] == [6500]


async def test_days_left_count_from_the_last_inspection(harness):
    job = await create_checked_home(harness)
    await harness.advance_time(days=12)

    status = await fetch_care_status(job)

    assert (status["lastCheckedOn"], status["checkDueOn"]) == ("2027-01-11", "2027-02-10")
    assert status["daysLeft"] == 18


async def test_pool_visit_does_not_count_as_a_check(harness):
    job = await create_finished_job(harness)

    assert (await fetch_care_status(job))["lastCheckedOn"] is None


async def test_interval_restarts_at_the_end_of_a_stay(harness):
    job = await create_checked_home(harness)
    await create_stay(job, "2027-01-15", "2027-01-20")
    await harness.advance_time(days=12)

    assert (await fetch_care_status(job))["checkDueOn"] == "2027-02-19"


async def test_reminder_comes_once_seven_days_before_the_due_date(harness):
    job = await create_checked_home(harness)
    await harness.advance_time(days=22)
    early_reminders = list_reminders(harness, job.owner)

    await harness.advance_time(days=1)
    await harness.advance_time(days=1)

    assert early_reminders == []
    assert list_reminders(harness, job.owner) == ["Villa Azahar needs a check by 10 February 2027"]


async def test_reminder_says_when_the_check_is_overdue(harness):
    job = await create_checked_home(harness)

    await harness.advance_time(days=31)

    assert list_reminders(harness, job.owner) == ["The check of Villa Azahar is overdue"]


@pytest.mark.parametrize(("days_ahead", "expected_count"), [(30, 0), (31, 1)])
async def test_only_a_visit_booked_in_time_prevents_the_reminder(
    harness, days_ahead, expected_count
):
    job = await create_checked_home(harness)
    await create_booked_check(harness, job, days_ahead)

    await harness.advance_time(days=24)

    assert len(list_reminders(harness, job.owner)) == expected_count


async def test_support_is_reminded_of_an_ordered_check_with_no_visit(harness):
    job = await create_checked_home(harness)
    await create_ordered_check(harness, job)

    await harness.advance_time(days=24)

    expected_title = "The check of Villa Azahar is due on 10 February 2027"
    assert list_reminders(harness, job.agent) == [expected_title]


async def test_stay_before_the_due_date_prevents_the_reminder(harness):
    job = await create_checked_home(harness)
    await create_stay(job, "2027-02-09", "2027-02-20")

    await harness.advance_time(days=24)

    assert list_reminders(harness, job.owner) == []


async def test_clearing_the_interval_stops_reminders(harness):
    job = await create_checked_home(harness)
    await update_care_settings(job, inspectionIntervalDays=None)

    await harness.advance_time(days=40)

    assert list_reminders(harness, job.owner) == []


async def test_changing_the_allowance_keeps_the_interval(harness):
    job = await create_checked_home(harness, interval_days=45)

    status = await update_care_settings(job, dailyAllowanceLitres=0)

    assert (status["dailyAllowanceLitres"], status["inspectionIntervalDays"]) == (0, 45)


async def test_inspection_plan_that_starts_in_time_counts_as_booked(harness):
    job = await create_checked_home(harness)
    plan = {"type": "inspection", "frequency": "monthly", "startDate": "2027-02-10"}
    await create_plan(harness, job.owner, job.property_id, **plan)

    await harness.advance_time(days=23)

    assert list_reminders(harness, job.owner) == []


async def test_home_holds_the_care_status_and_the_price_of_a_check(harness):
    job = await create_checked_home(harness)

    home = read_body(await job.owner.get("/home"))

    assert home["properties"][0]["care"] == await fetch_care_status(job)
    assert home["homeCheckCents"] == HOME_CHECK_CENTS
