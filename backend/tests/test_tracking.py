from jacaranda.models.tracking import CrewPosition
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_finished_job, create_scheduled_job, create_started_job


async def put_position(job, lat=36.59):
    return await job.crew.put(f"/visits/{job.visit_id}/position", {"lat": lat, "lng": -4.63})


async def fetch_position(job):
    return read_body(await job.owner.get(f"/visits/{job.visit_id}/tracking"))["position"]


async def test_only_the_latest_position_is_kept(harness):
    job = await create_scheduled_job(harness)
    await job.crew.post(f"/visits/{job.visit_id}/depart")

    await put_position(job, 36.51)
    await put_position(job, 36.52)

    assert (await fetch_position(job))["lat"] == 36.52
    assert len(await harness.list_rows(CrewPosition)) == 1


async def test_position_returns_409_before_departure(harness):
    job = await create_scheduled_job(harness)

    assert read_error(await put_position(job)) == (409, "tracking_not_started")


async def test_position_returns_409_after_finish(harness):
    job = await create_finished_job(harness)

    assert read_error(await put_position(job)) == (409, "tracking_ended")


async def test_finish_hides_the_position_at_once_and_the_scheduler_deletes_it(harness):
    job = await create_started_job(harness)
    read_body(await put_position(job))

    await job.post_event("finish")

    assert await fetch_position(job) is None
    await harness.advance_time(seconds=30)
    assert await harness.list_rows(CrewPosition) == []


async def test_scheduler_keeps_the_position_of_a_running_visit(harness):
    job = await create_started_job(harness)
    await put_position(job)

    await harness.advance_time(seconds=30)

    assert await fetch_position(job) is not None
