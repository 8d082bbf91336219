from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Paging, RequestContext, RunOnce, Support
from jacaranda.schemas.requests import RequestDetail
from jacaranda.schemas.staff_queue import QueueGroup, StaffQueueResponse, TriageInput
from jacaranda.services import staff_queue
from jacaranda.services.request_views import get_request_detail

router = APIRouter(tags=["staff queue"])


@router.get("/staff-queue")
async def get_staff_queue(
    context: RequestContext, _: Support, page: Paging, group: QueueGroup | None = None
) -> StaffQueueResponse:
    return await staff_queue.get_staff_queue(context, group, page)


@router.post("/staff-queue/deliveries/{message_id}/retry", status_code=204)
async def retry_delivery(
    context: RequestContext, _: Support, run_once: RunOnce, message_id: UUID
) -> None:
    await run_once(lambda: staff_queue.retry_delivery(context, message_id))


@router.post("/requests/{request_id}/triage")
async def triage_request(
    context: RequestContext, agent: Support, run_once: RunOnce, request_id: UUID, form: TriageInput
) -> RequestDetail:
    await run_once(lambda: staff_queue.triage_request(context, agent, request_id, form))
    return await get_request_detail(context, agent, request_id)
