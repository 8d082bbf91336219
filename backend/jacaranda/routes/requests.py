from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import (
    Owner,
    OwnerOrSupport,
    Paging,
    RequestContext,
    RunOnce,
    Support,
)
from jacaranda.models.requests import RequestStatus
from jacaranda.schemas.base import Page
from jacaranda.schemas.requests import (
    RequestClosureInput,
    RequestDetail,
    RequestInput,
    RequestSummary,
)
from jacaranda.services import approvals, quotes, request_views, requests

router = APIRouter(prefix="/requests", tags=["requests"])


@router.get("")
async def list_requests(
    context: RequestContext,
    actor: OwnerOrSupport,
    page: Paging,
    status: Annotated[list[RequestStatus] | None, Query()] = None,
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
) -> Page[RequestSummary]:
    return await request_views.list_requests(context, actor, page, status or [], owner_id)


@router.post("", status_code=201)
async def create_request(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: RequestInput
) -> RequestDetail:
    request_id = await run_once(lambda: requests.create_request(context, owner, form))
    return await request_views.get_request_detail(context, owner, request_id)


@router.get("/{request_id}")
async def get_request(
    context: RequestContext, actor: OwnerOrSupport, request_id: UUID
) -> RequestDetail:
    return await request_views.get_request_detail(context, actor, request_id)


@router.post("/{request_id}/cancel")
async def cancel_request(
    context: RequestContext, actor: OwnerOrSupport, run_once: RunOnce, request_id: UUID
) -> RequestDetail:
    await run_once(lambda: requests.cancel_request(context, actor, request_id))
    return await request_views.get_request_detail(context, actor, request_id)


@router.post("/{request_id}/requote")
async def request_new_quote(
    context: RequestContext, owner: Owner, run_once: RunOnce, request_id: UUID
) -> RequestDetail:
    await run_once(lambda: quotes.request_new_quote(context, owner, request_id))
    return await request_views.get_request_detail(context, owner, request_id)


@router.post("/{request_id}/close")
async def close_request(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    request_id: UUID,
    form: RequestClosureInput,
) -> RequestDetail:
    await run_once(lambda: approvals.close_request(context, agent, request_id, form))
    return await request_views.get_request_detail(context, agent, request_id)
