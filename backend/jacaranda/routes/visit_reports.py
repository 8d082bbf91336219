from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import MAX_PAGE_SIZE, AnyUser, Crew, Owner, RequestContext, RunOnce
from jacaranda.schemas.base import Page
from jacaranda.schemas.requests import RequestDetail
from jacaranda.schemas.visit_reports import (
    ChecklistInput,
    FindingInput,
    FindingResponse,
    ReadingInput,
    VisitReport,
)
from jacaranda.services import checklists, findings, readings, request_views, visit_reports

router = APIRouter(tags=["home care"])


@router.get("/visit-reports")
async def list_visit_reports(
    context: RequestContext,
    actor: AnyUser,
    visit_ids: Annotated[list[UUID], Query(alias="visitId", max_length=MAX_PAGE_SIZE)],
) -> Page[VisitReport]:
    """Return the reports of several visits, which a crew's phone stores for offline use."""
    reports = await visit_reports.list_visit_reports(context, actor, visit_ids)
    return Page(items=reports, next_cursor=None)


@router.get("/visit-reports/{visit_id}")
async def get_visit_report(context: RequestContext, actor: AnyUser, visit_id: UUID) -> VisitReport:
    return await visit_reports.get_visit_report(context, actor, visit_id)


@router.post("/visits/{visit_id}/checklist-answers", status_code=204)
async def record_checklist_answers(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: ChecklistInput
) -> None:
    await run_once(lambda: checklists.record_answers(context, crew, visit_id, form))


@router.post("/visits/{visit_id}/readings", status_code=204)
async def record_reading(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: ReadingInput
) -> None:
    await run_once(lambda: readings.record_reading(context, crew, visit_id, form))


@router.post("/visits/{visit_id}/findings", status_code=201)
async def create_finding(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: FindingInput
) -> FindingResponse:
    finding_id = await run_once(lambda: findings.create_finding(context, crew, visit_id, form))
    return await findings.get_finding(context, crew, finding_id)


@router.post("/findings/{finding_id}/request", status_code=201)
async def create_finding_request(
    context: RequestContext, owner: Owner, run_once: RunOnce, finding_id: UUID
) -> RequestDetail:
    request_id = await run_once(lambda: findings.create_finding_request(context, owner, finding_id))
    return await request_views.get_request_detail(context, owner, request_id)
