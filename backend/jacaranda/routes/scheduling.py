from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import RequestContext, RunOnce, Support
from jacaranda.schemas.visits import AssignmentInput, VisitDetail
from jacaranda.services import scheduling
from jacaranda.services.visit_views import get_visit_detail

router = APIRouter(tags=["scheduling"])


@router.post("/requests/{request_id}/visits", status_code=201)
async def book_visit(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    request_id: UUID,
    form: AssignmentInput,
) -> VisitDetail:
    visit_id = await run_once(
        lambda: scheduling.book_request_visit(context, agent, request_id, form)
    )
    return await get_visit_detail(context, agent, visit_id)


@router.post("/visits/{visit_id}/follow-up", status_code=201)
async def book_follow_up(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    visit_id: UUID,
    form: AssignmentInput,
) -> VisitDetail:
    follow_up_id = await run_once(lambda: scheduling.book_follow_up(context, agent, visit_id, form))
    return await get_visit_detail(context, agent, follow_up_id)


@router.post("/visits/{visit_id}/reassign")
async def reassign_visit(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    visit_id: UUID,
    form: AssignmentInput,
) -> VisitDetail:
    await run_once(lambda: scheduling.reassign_visit(context, agent, visit_id, form))
    return await get_visit_detail(context, agent, visit_id)


@router.post("/visits/{visit_id}/cancel")
async def cancel_plan_visit(
    context: RequestContext, agent: Support, run_once: RunOnce, visit_id: UUID
) -> VisitDetail:
    await run_once(lambda: scheduling.cancel_plan_visit(context, agent, visit_id))
    return await get_visit_detail(context, agent, visit_id)


@router.post("/visits/{visit_id}/release")
async def release_visit(
    context: RequestContext, agent: Support, run_once: RunOnce, visit_id: UUID
) -> VisitDetail:
    await run_once(lambda: scheduling.release_visit(context, agent, visit_id))
    return await get_visit_detail(context, agent, visit_id)
