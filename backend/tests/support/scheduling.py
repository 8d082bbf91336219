"""Builders for support's queue and schedule."""

from datetime import timedelta
from uuid import UUID

from jacaranda.models.plans import Plan, PlanFrequency, PlanStatus, PlanType
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.services.scheduling import insert_visit
from tests.support.builders import (
    create_crew,
    create_owner,
    create_photo,
    create_property,
    create_support_agent,
)
from tests.support.harness import read_body
from tests.support.jobs import Job, create_accepted_job

TODAY, TOMORROW = "2027-01-11", "2027-01-12"


async def create_job_at(harness, scheduled_at, **options):
    job = await create_accepted_job(harness, **options)
    body = job.build_assignment(scheduledAt=scheduled_at)
    job.visit_id = read_body(await job.agent.post(f"/requests/{job.request_id}/visits", body))["id"]
    return job


async def create_unassigned_plan_job(harness, usual_crew=None):
    """Return a job whose visit, tomorrow, belongs to a pool plan and has no crew."""
    owner = await create_owner(harness)
    property_id = (await create_property(owner))["id"]
    async with harness.runtime.open_transaction() as context:
        home = await context.session.get_one(Property, UUID(property_id))
        plan = Plan(
            owner_id=home.owner_id,
            property_id=home.id,
            type=PlanType.POOL,
            frequency=PlanFrequency.WEEKLY,
            start_date=context.now.date(),
            lines=[],
            price_cents=6500,
            status=PlanStatus.ACTIVE,
            crew_id=usual_crew and UUID(usual_crew.id),
            created_at=context.now,
        )
        context.session.add(plan)
        await context.session.flush()
        visit = await insert_visit(
            context,
            plan_id=plan.id,
            property=home,
            owner_id=home.owner_id,
            category=Category.POOL,
            scheduled_at=context.now + timedelta(days=1),
        )
    agent, crew = await create_support_agent(harness), await create_crew(harness)
    return Job(harness, owner, agent, crew, property_id, None, visit_id=str(visit.id))


async def abandon_visit(job):
    photo_key, at = await create_photo(job.crew), job.harness.now.isoformat()
    body = {"reason": "The gate is locked", "photoKey": photo_key, "at": at}
    read_body(await job.crew.post(f"/visits/{job.visit_id}/abandon", body))


async def request_revision(job):
    path = f"/visits/{job.visit_id}/request-revision"
    read_body(await job.owner.post(path, {"reason": "It still hums"}))


async def post_days_off(agent, crew, start_date, end_date=None):
    body = {"crewId": crew.id, "startDate": start_date, "endDate": end_date or start_date}
    return await agent.post("/days-off", body)


async def fetch_queue(agent, **query):
    return read_body(await agent.get("/staff-queue", params=query))


async def list_queue_kinds(agent, **query):
    return [item["kind"] for item in (await fetch_queue(agent, **query))["items"]]
