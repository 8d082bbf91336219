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
from jacaranda.models.plans import PlanFrequency
from jacaranda.schemas.base import CalendarDate, Page
from jacaranda.schemas.plans import PlanInput, PlanPauseInput, PlanPreview, PlanResponse
from jacaranda.services import plan_views, plans

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(
    context: RequestContext,
    actor: OwnerOrSupport,
    page: Paging,
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
) -> Page[PlanResponse]:
    return await plan_views.list_plans(context, actor, page, owner_id)


@router.get("/plans/preview")
async def preview_plans(
    context: RequestContext,
    owner: Owner,
    frequency: PlanFrequency,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
) -> PlanPreview:
    return await plan_views.preview_plans(context, owner, frequency, start_date)


@router.post("/plans", status_code=201)
async def create_plan(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: PlanInput
) -> PlanResponse:
    plan_id = await run_once(lambda: plans.create_plan(context, owner, form))
    return await plan_views.get_plan(context, owner, plan_id)


@router.get("/plans/{plan_id}")
async def get_plan(context: RequestContext, actor: OwnerOrSupport, plan_id: UUID) -> PlanResponse:
    return await plan_views.get_plan(context, actor, plan_id)


@router.post("/plans/{plan_id}/pause")
async def pause_plan(
    context: RequestContext,
    actor: OwnerOrSupport,
    run_once: RunOnce,
    plan_id: UUID,
    form: PlanPauseInput | None = None,
) -> PlanResponse:
    await run_once(lambda: plans.pause_plan(context, actor, plan_id, form or PlanPauseInput()))
    return await plan_views.get_plan(context, actor, plan_id)


@router.post("/plans/{plan_id}/resume")
async def resume_plan(
    context: RequestContext, actor: OwnerOrSupport, run_once: RunOnce, plan_id: UUID
) -> PlanResponse:
    await run_once(lambda: plans.resume_plan(context, actor, plan_id))
    return await plan_views.get_plan(context, actor, plan_id)


@router.post("/plans/{plan_id}/cancel")
async def cancel_plan(
    context: RequestContext, actor: OwnerOrSupport, run_once: RunOnce, plan_id: UUID
) -> PlanResponse:
    await run_once(lambda: plans.cancel_plan(context, actor, plan_id))
    return await plan_views.get_plan(context, actor, plan_id)


@router.post("/owners/{owner_id}/pause-plans", status_code=204)
async def pause_owner_plans(
    context: RequestContext, agent: Support, run_once: RunOnce, owner_id: UUID
) -> None:
    await run_once(lambda: plans.suspend_owner_plans(context, agent, owner_id))
