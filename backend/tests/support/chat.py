"""Builders for threads and messages."""

from dataclasses import dataclass

from tests.support.builders import create_owner, create_support_agent
from tests.support.harness import ApiUser, read_body


@dataclass
class Thread:
    id: str
    owner: ApiUser
    agent: ApiUser

    @property
    def path(self):
        return f"/threads/{self.id}"

    async def post_message(self, sender, text="Hello", **options):
        return await sender.post(f"{self.path}/messages", {"text": text}, **options)

    async def send_message(self, sender, text="Hello", **options):
        return read_body(await self.post_message(sender, text, **options))

    async def fetch_detail(self, user):
        return read_body(await user.get(self.path))

    async def fetch_messages(self, user, **params):
        return read_body(await user.get(f"{self.path}/messages", params=params))

    async def mark_read(self, user, sequence):
        read_body(await user.put(f"{self.path}/read-marker", {"sequence": sequence}))


async def create_support_thread(harness, **owner_columns):
    owner = await create_owner(harness, **owner_columns)
    thread = read_body(await owner.post("/threads", {"subject": "A question"}))
    return Thread(thread["id"], owner, await create_support_agent(harness))


async def get_job_thread(job):
    return Thread((await job.fetch_request())["threadId"], job.owner, job.agent)


def list_values(page, name):
    return [item[name] for item in page["items"]]


async def reassign_job(job, crew):
    assignment = job.build_assignment(crewId=crew.id)
    read_body(await job.agent.post(f"/visits/{job.visit_id}/reassign", assignment))
