from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import AnyUser, Owner, Paging, RequestContext, RunOnce
from jacaranda.models.visits import VisitStatus
from jacaranda.schemas.base import CalendarDate, Page
from jacaranda.schemas.visits import ApprovalInput, RevisionInput, VisitDetail
from jacaranda.services import approvals, visit_views

router = APIRouter(prefix="/visits", tags=["visits"])


@router.get("")
async def list_visits(
    context: RequestContext,
    actor: AnyUser,
    page: Paging,
    status: Annotated[list[VisitStatus] | None, Query()] = None,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
    crew_id: Annotated[UUID | None, Query(alias="crewId")] = None,
    plan_id: Annotated[UUID | None, Query(alias="planId")] = None,
    newest_first: Annotated[bool, Query(alias="newestFirst")] = False,
) -> Page[VisitDetail]:
    return await visit_views.list_visits(
        context,
        actor,
        page,
        statuses=status or [],
        start_date=start_date,
        end_date=end_date,
        crew_id=crew_id,
        plan_id=plan_id,
        newest_first=newest_first,
    )


@router.get("/{visit_id}")
async def get_visit(context: RequestContext, actor: AnyUser, visit_id: UUID) -> VisitDetail:
    return await visit_views.get_visit_detail(context, actor, visit_id)


@router.post("/{visit_id}/approve")
async def approve_visit(
    context: RequestContext,
    owner: Owner,
    run_once: RunOnce,
    visit_id: UUID,
    form: ApprovalInput | None = None,
) -> VisitDetail:
    approval = form or ApprovalInput()
    await run_once(lambda: approvals.approve_visit(context, owner, visit_id, approval))
    return await visit_views.get_visit_detail(context, owner, visit_id)


@router.post("/{visit_id}/request-revision")
async def request_revision(
    context: RequestContext, owner: Owner, run_once: RunOnce, visit_id: UUID, form: RevisionInput
) -> VisitDetail:
    await run_once(lambda: approvals.request_revision(context, owner, visit_id, form.reason))
    return await visit_views.get_visit_detail(context, owner, visit_id)
