import asyncio

import pytest

from jacaranda.models.users import User
from tests.support.builders import (
    PASSWORD,
    create_crew,
    create_owner,
    create_photo,
    create_support_agent,
)
from tests.support.harness import read_body, read_error
from tests.support.jobs import create_scheduled_job
from tests.support.operator import build_acceptance, build_invitation, fetch_audit_entries


@pytest.fixture
async def agent(harness):
    return await create_support_agent(harness)


async def accept_invitation(harness, email):
    body = build_acceptance(email.recipient, email.body)
    return await harness.client.post("/auth/invitation/accept", json=body)


@pytest.mark.parametrize("role", ["crew", "support"])
async def test_invited_member_signs_in_with_the_emailed_code(harness, agent, role):
    read_body(await agent.post("/team", build_invitation(role=role)))

    response = await accept_invitation(harness, harness.fakes.mail.emails[-1])

    assert read_body(response)["user"]["role"] == role


async def test_invitation_cannot_create_an_owner(agent):
    response = await agent.post("/team", build_invitation(role="owner"))

    assert read_error(response) == (422, "invalid_input")


async def test_invitation_returns_409_when_the_email_has_an_account(harness, agent):
    owner = await create_owner(harness)

    response = await agent.post("/team", build_invitation(email=owner.email.upper()))

    assert read_error(response) == (409, "email_taken")


async def test_resent_invitation_replaces_the_first_code(harness, agent):
    member = read_body(await agent.post("/team", build_invitation()))
    read_body(await agent.post(f"/team/{member['id']}/resend-invitation"))

    responses = [await accept_invitation(harness, email) for email in harness.fakes.mail.emails]

    assert [response.status_code for response in responses] == [422, 200]


async def test_deactivation_cancels_an_open_invitation(harness, agent):
    member = read_body(await agent.post("/team", build_invitation()))
    read_body(await agent.post(f"/team/{member['id']}/deactivate"))

    response = await accept_invitation(harness, harness.fakes.mail.emails[-1])

    assert read_error(response) == (422, "invalid_code")


async def test_team_lists_crew_and_support_with_their_status(harness, agent):
    await create_owner(harness)
    crew = await create_crew(harness)
    read_body(await agent.post("/team", build_invitation()))
    read_body(await agent.post(f"/team/{crew.id}/deactivate"))

    members = read_body(await agent.get("/team"))["items"]

    assert [(member["name"], member["status"]) for member in members] == [
        ("Inés Navarro", "active"),
        ("Lucía Gómez", "invited"),
        ("Mateo Ruiz", "deactivated"),
    ]


async def test_owner_cannot_be_deactivated_as_a_team_member(harness, agent):
    owner = await create_owner(harness)

    assert read_error(await agent.post(f"/team/{owner.id}/deactivate")) == (404, "not_found")


async def test_owners_see_an_edited_profile(harness, agent):
    crew, owner = await create_crew(harness), await create_owner(harness)
    profile = {"name": "Mateo R.", "bio": "Pumps", "categories": ["garden"], "languages": ["de"]}

    read_body(await agent.patch(f"/team/{crew.id}", profile))

    [professional] = read_body(await owner.get("/professionals"))["items"]
    assert {field: professional[field] for field in profile} == profile


async def test_new_photo_replaces_the_previous_file(harness, agent):
    crew, owner = await create_crew(harness), await create_owner(harness)
    photo_keys = [await create_photo(agent), await create_photo(agent)]

    for photo_key in photo_keys:
        read_body(await agent.patch(f"/team/{crew.id}", {"photoKey": photo_key}))

    assert [(await owner.get(f"/files/{key}")).status_code for key in photo_keys] == [404, 200]


async def test_support_member_has_no_professional_profile(agent):
    response = await agent.patch(f"/team/{agent.id}", {"vetted": True})

    assert read_error(response) == (422, "invalid_input")


async def test_deactivation_ends_sign_ins_even_after_reactivation(harness, agent):
    crew = await create_crew(harness)

    read_body(await agent.post(f"/team/{crew.id}/deactivate"))
    read_body(await agent.post(f"/team/{crew.id}/reactivate"))

    assert read_error(await crew.get("/me")) == (401, "not_signed_in")


async def test_member_can_sign_in_only_while_active(harness, agent):
    crew = await create_crew(harness)
    credentials, status_codes = {"email": crew.email, "password": PASSWORD}, []

    for action in ("deactivate", "reactivate"):
        read_body(await agent.post(f"/team/{crew.id}/{action}"))
        status_codes += [(await harness.client.post("/auth/login", json=credentials)).status_code]

    assert status_codes == [401, 200]


async def test_deactivation_unassigns_open_visits(harness):
    job = await create_scheduled_job(harness)
    member_before = read_body(await job.agent.get(f"/team/{job.crew.id}"))

    read_body(await job.agent.post(f"/team/{job.crew.id}/deactivate"))

    visit = await job.fetch_visit()
    assert (member_before["openVisitCount"], visit["crewId"]) == (1, None)


async def test_withdrawing_vetted_status_unassigns_open_visits(harness):
    job = await create_scheduled_job(harness)

    read_body(await job.agent.patch(f"/team/{job.crew.id}", {"vetted": False}))

    assert (await job.fetch_visit())["crewId"] is None


async def test_agent_cannot_deactivate_their_own_account(agent):
    assert read_error(await agent.post(f"/team/{agent.id}/deactivate")) == (409, "invalid_state")


async def test_two_agents_cannot_deactivate_each_other_concurrently(harness, agent):
    colleague = await create_support_agent(harness)

    await asyncio.gather(
        agent.post(f"/team/{colleague.id}/deactivate"),
        colleague.post(f"/team/{agent.id}/deactivate"),
    )

    assert len(await harness.list_rows(User, is_active=True)) == 1


async def test_profile_change_records_who_changed_what(harness, agent):
    crew = await create_crew(harness)

    read_body(await agent.patch(f"/team/{crew.id}", {"vetted": False, "name": "Mateo Ruiz"}))

    [entry] = await fetch_audit_entries(agent, area="people")
    assert (entry["actorName"], entry["title"], entry["changes"]) == (
        "Inés Navarro",
        "Changed the profile of Mateo Ruiz",
        [{"field": "vetted", "before": True, "after": False}],
    )
