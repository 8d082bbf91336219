"""The parameters that route functions declare."""

import json
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Header, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from jacaranda.core.errors import ForbiddenError, UnauthenticatedError
from jacaranda.core.pagination import PageQuery
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.models.users import Role
from jacaranda.services.auth_tokens import authenticate_token
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.idempotency import Command, IdempotencyKey, run_command_once

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def open_request_context(request: Request, tasks: BackgroundTasks) -> AsyncIterator[Context]:
    runtime = get_runtime(request)
    open_context = runtime.open_autocommit if request.method == "GET" else runtime.open_transaction
    async with open_context() as context:
        yield context
    if context.outbox_message_ids:
        tasks.add_task(dispatch_outbox, runtime, context.outbox_message_ids)


# With scope="function" the commit precedes the response, so a failed commit is never a 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]


def require_roles(*roles: Role) -> Callable[..., Awaitable[Actor]]:
    async def authorize_actor(request: Request, credentials: BearerCredentials) -> Actor:
        if credentials is None:
            raise UnauthenticatedError("not_signed_in", "the Authorization header is missing")
        actor = await authenticate_token(get_runtime(request), credentials.credentials)
        if actor.role not in roles:
            raise ForbiddenError("wrong_role", f"role={actor.role} is not in {', '.join(roles)}")
        request.state.actor = actor
        return actor

    return authorize_actor


AnyUser = Annotated[Actor, Depends(require_roles(*Role))]
Owner = Annotated[Actor, Depends(require_roles(Role.OWNER))]
Crew = Annotated[Actor, Depends(require_roles(Role.CREW))]
Support = Annotated[Actor, Depends(require_roles(Role.SUPPORT))]
OwnerOrSupport = Annotated[Actor, Depends(require_roles(Role.OWNER, Role.SUPPORT))]


async def parse_page_query(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
) -> PageQuery:
    return PageQuery(limit, cursor)


Paging = Annotated[PageQuery, Depends(parse_page_query)]


class CommandRunner(Protocol):
    async def __call__(self, command: Command, canonical_input: str | None = None) -> UUID: ...


async def create_command_runner(
    request: Request,
    context: RequestContext,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[!-~]+$")
    ] = None,
) -> CommandRunner:
    async def run_command(command: Command, canonical_input: str | None = None) -> UUID:
        """`canonical_input` defaults to the JSON body; a multipart route passes its own."""
        if key is None:
            return await command()
        if canonical_input is None:
            try:
                canonical_input = json.dumps(await request.json(), sort_keys=True)
            except ValueError:
                # Only a route without a body gets here: FastAPI has validated the others.
                canonical_input = ""
        scoped_key = IdempotencyKey(request.state.actor.id, request.url.path, key)
        return await run_command_once(context, scoped_key, canonical_input, command)

    return run_command


# Runs a command once per Idempotency-Key, and returns the id of its record.
RunOnce = Annotated[CommandRunner, Depends(create_command_runner)]
