from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Crew, RequestContext, RunOnce, Support
from jacaranda.schemas.visit_evidence import CheckInInput, CheckInResponse, CheckInReviewInput
from jacaranda.services import check_ins

router = APIRouter(tags=["check-ins"])


@router.post("/visits/{visit_id}/check-ins", status_code=201)
async def record_check_in(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: CheckInInput
) -> CheckInResponse:
    check_in_id = await run_once(lambda: check_ins.record_check_in(context, crew, visit_id, form))
    return await check_ins.get_check_in(context, crew, check_in_id)


@router.post("/check-ins/{check_in_id}/review")
async def review_check_in(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    check_in_id: UUID,
    form: CheckInReviewInput,
) -> CheckInResponse:
    await run_once(lambda: check_ins.review_check_in(context, agent, check_in_id, form))
    return await check_ins.get_check_in(context, agent, check_in_id)
