from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partialmethod

from httpx import AsyncClient
from sqlalchemy import select

from dev.gateways import Fakes
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.services.context import Runtime

# A Monday, at 10:00 in Spain.
START_TIME = datetime(2027, 1, 11, 9, tzinfo=UTC)


@dataclass
class Harness:
    runtime: Runtime
    fakes: Fakes
    # Sends no token.
    client: AsyncClient

    @property
    def now(self):
        return self.fakes.clock.get_current_time()

    async def advance_time(self, **duration):
        """Move the clock by the `timedelta` arguments, and run the jobs that fall due."""
        self.fakes.clock.advance_time(timedelta(**duration))
        await run_due_jobs(self.runtime)

    async def list_rows(self, model, **filters):
        async with self.runtime.open_autocommit() as context:
            return (await context.session.scalars(select(model).filter_by(**filters))).all()

    def list_push_titles(self, user):
        pushes = self.fakes.push.pushes
        return [push.payload.title for push in pushes if str(push.user_id) == user.id]


@dataclass
class ApiUser:
    """A signed-in user, with the HTTP methods of httpx."""

    client: AsyncClient
    id: str
    email: str
    token: str

    async def send_request(self, method, path, json=None, *, key=None, **options):
        """`key` is sent as the Idempotency-Key."""
        headers = {"Authorization": f"Bearer {self.token}"}
        if key:
            headers["Idempotency-Key"] = key
        return await self.client.request(method, path, json=json, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def read_body(response):
    """Return the JSON of a response that the test's arrangement needs to have succeeded."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json()["code"]
