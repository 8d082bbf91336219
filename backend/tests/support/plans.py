"""Builders for plans, key-holding and access notes."""

from dataclasses import dataclass

from tests.support.builders import create_crew, create_owner, create_property, create_support_agent
from tests.support.harness import ApiUser, read_body
from tests.support.jobs import Job, create_scheduled_job

ACCESS_NOTES = "Gate 4821#, alarm 907733. Stopcock under the kitchen sink."


@dataclass
class Subscription:
    """A plan or a key-holding, and the users who act on it."""

    owner: ApiUser
    agent: ApiUser
    record: dict
    path: str

    async def fetch_record(self):
        return read_body(await self.owner.get(self.path))


def build_plan_input(property_id, **overrides):
    # The Wednesday after START_TIME.
    schedule = {"frequency": "weekly", "startDate": "2027-01-13"}
    return {"propertyId": property_id, "type": "pool"} | schedule | overrides


async def _create_subscription(harness, path, body, owner):
    owner = owner or await create_owner(harness)
    body["propertyId"] = body["propertyId"] or (await create_property(owner))["id"]
    record = read_body(await owner.post(path, body))
    agent = await create_support_agent(harness)
    return Subscription(owner, agent, record, f"{path}/{record['id']}")


async def create_plan(harness, owner=None, property_id=None, **overrides):
    body = build_plan_input(property_id, **overrides)
    return await _create_subscription(harness, "/plans", body, owner)


async def list_plan_visits(plan, **filters):
    params = {"planId": plan.record["id"], "limit": 100} | filters
    return read_body(await plan.owner.get("/visits", params=params))["items"]


async def assign_first_visit(harness, plan):
    visit, crew = (await list_plan_visits(plan))[0], await create_crew(harness)
    assignment = {"crewId": crew.id, "scheduledAt": visit["scheduledAt"]}
    read_body(await plan.agent.post(f"/visits/{visit['id']}/reassign", assignment))
    property_id = plan.record["propertyId"]
    return Job(harness, plan.owner, plan.agent, crew, property_id, None, visit_id=visit["id"])


async def finish_first_visit(harness, plan):
    job = await assign_first_visit(harness, plan)
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    read_body(await job.post_event("finish"))
    return job


async def create_key_holding(harness, owner=None, property_id=None):
    body = {"propertyId": property_id, "keys": 3}
    return await _create_subscription(harness, "/key-holdings", body, owner)


async def create_active_key_holding(harness, **options):
    holding = await create_key_holding(harness, **options)
    holding.record = read_body(await holding.agent.post(f"{holding.path}/confirm-receipt"))
    return holding


async def save_access_notes(job, text=ACCESS_NOTES):
    read_body(await job.owner.put(f"/properties/{job.property_id}/access-notes", {"text": text}))


async def create_job_with_access_notes(harness, **options):
    """The visit is tomorrow, so its crew has access."""
    job = await create_scheduled_job(harness, **options)
    await save_access_notes(job)
    return job


async def list_access_events(owner, property_id):
    page = read_body(await owner.get(f"/properties/{property_id}/access-events"))
    return [(event["type"], event["userName"]) for event in page["items"]]
