"""Builders that take a job through the API to each of its states."""

from dataclasses import dataclass
from datetime import timedelta

from tests.support.builders import (
    PROPERTY_POSITION,
    create_crew,
    create_owner,
    create_photo,
    create_property,
    create_support_agent,
)
from tests.support.harness import ApiUser, Harness, read_body

# 2 x 4000, which the call-out fee of 3500 brings to 11500.
QUOTE_INPUT = {"lines": [{"code": "POOL-PUMP", "qty": 2}]}


@dataclass
class Job:
    harness: Harness
    owner: ApiUser
    agent: ApiUser
    crew: ApiUser
    property_id: str
    request_id: str
    quote_id: str | None = None
    visit_id: str | None = None

    async def fetch_request(self):
        return read_body(await self.owner.get(f"/requests/{self.request_id}"))

    async def fetch_visit(self):
        return read_body(await self.owner.get(f"/visits/{self.visit_id}"))

    def build_assignment(self, **overrides):
        scheduled_at = (self.harness.now + timedelta(days=1)).isoformat()
        return {"crewId": self.crew.id, "scheduledAt": scheduled_at} | overrides

    async def post_check_in(self, **overrides):
        body = PROPERTY_POSITION | {"accuracyM": 10, "at": self.harness.now.isoformat()}
        return await self.crew.post(f"/visits/{self.visit_id}/check-ins", body | overrides)

    async def post_event(self, event_type, **overrides):
        photo_key = await create_photo(self.crew)
        body = {"type": event_type, "at": self.harness.now.isoformat(), "photoKey": photo_key}
        return await self.crew.post(f"/visits/{self.visit_id}/events", body | overrides)

    async def post_abandonment(self):
        photo_key = await create_photo(self.crew)
        body = {"reason": "No access", "at": self.harness.now.isoformat(), "photoKey": photo_key}
        return await self.crew.post(f"/visits/{self.visit_id}/abandon", body)

    async def post_revision(self, reason="It still hums"):
        path = f"/visits/{self.visit_id}/request-revision"
        return await self.owner.post(path, {"reason": reason})

    async def book_visit(self):
        path = f"/requests/{self.request_id}/visits"
        self.visit_id = read_body(await self.agent.post(path, self.build_assignment()))["id"]


async def build_request_input(owner, property_id, **overrides):
    return {
        "propertyId": property_id,
        "description": "The pool pump hums and the water is green",
        "photoKeys": [await create_photo(owner)],
        "category": "pool",
        "urgency": "normal",
    } | overrides


async def create_submitted_job(harness, owner=None, property_id=None, crew=None, **overrides):
    owner = owner or await create_owner(harness)
    property_id = property_id or (await create_property(owner))["id"]
    body = await build_request_input(owner, property_id, **overrides)
    request_id = read_body(await owner.post("/requests", body))["id"]
    agent, crew = await create_support_agent(harness), crew or await create_crew(harness)
    return Job(harness, owner, agent, crew, property_id, request_id)


async def create_quoted_job(harness, **options):
    job = await create_submitted_job(harness, **options)
    response = await job.agent.post(f"/requests/{job.request_id}/quotes", QUOTE_INPUT)
    job.quote_id = read_body(response)["id"]
    return job


async def create_accepted_job(harness, **options):
    job = await create_quoted_job(harness, **options)
    read_body(await job.owner.post(f"/quotes/{job.quote_id}/accept"))
    return job


async def create_scheduled_job(harness, **options):
    job = await create_accepted_job(harness, **options)
    await job.book_visit()
    return job


async def create_started_job(harness, **options):
    job = await create_scheduled_job(harness, **options)
    read_body(await job.post_check_in())
    read_body(await job.post_event("start"))
    return job


async def create_finished_job(harness, **options):
    job = await create_started_job(harness, **options)
    read_body(await job.post_event("finish"))
    return job


async def create_approved_job(harness, **options):
    job = await create_finished_job(harness, **options)
    read_body(await job.owner.post(f"/visits/{job.visit_id}/approve"))
    return job


async def create_revised_job(harness, **options):
    job = await create_finished_job(harness, **options)
    read_body(await job.post_revision())
    return job
