import pytest

from tests.support.builders import create_crew
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_scheduled_job
from tests.support.plans import create_active_key_holding, list_access_events


@pytest.fixture
async def job(harness):
    return await create_scheduled_job(harness)


@pytest.fixture
async def holding(harness, job):
    return await create_active_key_holding(harness, owner=job.owner, property_id=job.property_id)


async def sign_out(user, holding, **fields):
    return await user.post("/key-sets/sign-out", {"tag": holding.record["tag"]} | fields)


async def sign_in(user, holding):
    return await user.post("/key-sets/sign-in", {"tag": holding.record["tag"]})


async def test_owner_sees_who_holds_the_keys(job, holding):
    read_body(await sign_out(job.crew, holding))

    record = await holding.fetch_record()

    assert (record["holderName"], record["signedOutAt"][:10]) == ("Mateo Ruiz", "2027-01-11")


async def test_log_lists_each_handover_newest_first(job, holding):
    read_body(await sign_out(job.agent, holding, crewId=job.crew.id))
    read_body(await sign_in(job.crew, holding))
    read_body(await job.agent.post(f"{holding.path}/confirm-return"))

    assert await list_access_events(job.owner, job.property_id) == [
        ("keys_returned", "Inés Navarro"),
        ("keys_signed_in", "Mateo Ruiz"),
        ("keys_signed_out", "Mateo Ruiz"),
        ("keys_received", "Inés Navarro"),
    ]


@pytest.mark.parametrize("tag_format", [" k {} ", "{}", "K{}"])
async def test_tag_is_accepted_as_typed(job, holding, tag_format):
    typed_tag = tag_format.format(holding.record["tag"].removeprefix("K-"))

    read_body(await sign_out(job.crew, holding, tag=typed_tag))

    [key_set] = read_body(await job.crew.get("/key-sets"))["items"]
    assert key_set["tag"] == holding.record["tag"]


async def test_crew_without_a_visit_cannot_sign_out(harness, holding):
    response = await sign_out(await create_crew(harness), holding)

    assert read_error(response) == (404, "not_found")


async def test_only_the_holder_or_support_can_sign_in(harness, job, holding):
    read_body(await sign_out(job.crew, holding))

    responses = [await sign_in(user, holding) for user in (await create_crew(harness), job.agent)]

    assert [response.status_code for response in responses] == [404, 204]


async def test_support_must_name_a_bookable_crew_member(job, holding):
    response = await sign_out(job.agent, holding, crewId=job.owner.id)

    assert read_error(response) == (422, "crew_not_bookable")


async def test_keys_that_are_out_can_be_neither_signed_out_nor_returned(job, holding):
    read_body(await sign_out(job.crew, holding))

    responses = [
        await sign_out(job.crew, holding),
        await job.agent.post(f"{holding.path}/confirm-return"),
    ]

    assert {read_error(response) for response in responses} == {(409, "keys_signed_out")}


async def test_crew_learns_the_tag_with_the_visit_access(job, holding):
    [access] = read_body(await job.crew.get("/visit-access"))["items"]

    assert (access["visitId"], access["keySet"]["tag"]) == (job.visit_id, holding.record["tag"])
