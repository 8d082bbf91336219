import pytest

from tests.support.builders import PROPERTY_POSITION, create_owner, create_property
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_scheduled_job

METERS_PER_LATITUDE_DEGREE = 111_195


def get_latitude_at(distance_m):
    return PROPERTY_POSITION["lat"] + distance_m / METERS_PER_LATITUDE_DEGREE


async def post_review(job, check_in, **body):
    return await job.agent.post(f"/check-ins/{check_in['id']}/review", body)


async def create_unlocated_job(harness):
    owner = await create_owner(harness)
    home = await create_property(owner, lat=None, lng=None)
    return await create_scheduled_job(harness, owner=owner, property_id=home["id"])


@pytest.mark.parametrize(
    ("distance_m", "overrides", "expected_flag"),
    [
        (150, {}, None),
        (151, {}, "too_far"),
        (400, {}, "too_far"),
        (200, {"accuracyM": 300}, "position_uncertain"),
        (10, {"accuracyM": None}, None),
        (0, {"mocked": True}, "position_mocked"),
    ],
)
async def test_check_in_is_stored_with_its_flag(harness, distance_m, overrides, expected_flag):
    job = await create_scheduled_job(harness)

    check_in = read_body(await job.post_check_in(lat=get_latitude_at(distance_m), **overrides))

    assert (check_in["distanceM"], check_in["flag"]) == (distance_m, expected_flag)
    assert check_in["flagged"] is (expected_flag is not None)


async def test_crew_can_start_after_a_flagged_check_in_that_stays_unverified(harness):
    job = await create_scheduled_job(harness)
    await job.post_check_in(lat=get_latitude_at(400))

    read_body(await job.post_event("start"))

    assert (await job.fetch_visit())["checkIn"]["verified"] is False


async def test_valid_retry_leaves_nothing_to_review(harness):
    job = await create_scheduled_job(harness)
    await job.post_check_in(accuracyM=300)

    await job.post_check_in()

    visit = read_body(await job.agent.get(f"/visits/{job.visit_id}"))
    assert visit["checkIn"]["verified"] is True
    assert "review_check_in" not in visit["allowedActions"]


@pytest.mark.parametrize("verified", [True, False])
async def test_owner_sees_the_result_of_the_review(harness, verified):
    job = await create_scheduled_job(harness)
    check_in = read_body(await job.post_check_in(lat=get_latitude_at(400)))

    read_body(await post_review(job, check_in, verified=verified))

    assert (await job.fetch_visit())["checkIn"]["verified"] is verified


async def test_check_in_is_reviewed_once(harness):
    job = await create_scheduled_job(harness)
    check_in = read_body(await job.post_check_in(mocked=True))
    await post_review(job, check_in, verified=False)

    assert read_error(await post_review(job, check_in, verified=True)) == (409, "invalid_state")


async def test_support_can_adopt_the_position_for_a_property_without_one(harness):
    job = await create_unlocated_job(harness)
    check_in = read_body(await job.post_check_in())

    await post_review(job, check_in, verified=True, adoptPosition=True)

    assert check_in["flag"] == "property_not_located"
    assert (await job.fetch_visit())["property"]["lat"] == PROPERTY_POSITION["lat"]


async def test_position_outside_the_service_area_is_not_adopted(harness):
    job = await create_unlocated_job(harness)
    check_in = read_body(await job.post_check_in(lat=59.33, lng=18.07))

    response = await post_review(job, check_in, verified=True, adoptPosition=True)

    assert read_error(response) == (422, "outside_service_area")


async def test_check_in_on_a_cancelled_visit_is_flagged_and_changes_no_status(harness):
    job = await create_scheduled_job(harness)
    await job.owner.post(f"/requests/{job.request_id}/cancel")

    check_in = read_body(await job.post_check_in())

    assert (check_in["flag"], (await job.fetch_visit())["status"]) == (
        "assignment_ended",
        "cancelled",
    )
