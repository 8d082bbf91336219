from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, OwnerOrSupport, RequestContext, RunOnce
from jacaranda.schemas.home_care import LeakAlertResponse
from jacaranda.schemas.requests import RequestDetail
from jacaranda.services import leak_alerts, request_views

router = APIRouter(prefix="/leak-alerts/{alert_id}", tags=["home care"])


@router.get("")
async def get_leak_alert(
    context: RequestContext, actor: OwnerOrSupport, alert_id: UUID
) -> LeakAlertResponse:
    return await leak_alerts.get_leak_alert(context, actor, alert_id)


@router.post("/dismiss")
async def dismiss_leak_alert(
    context: RequestContext, actor: OwnerOrSupport, run_once: RunOnce, alert_id: UUID
) -> LeakAlertResponse:
    await run_once(lambda: leak_alerts.dismiss_leak_alert(context, actor, alert_id))
    return await leak_alerts.get_leak_alert(context, actor, alert_id)


@router.post("/request", status_code=201)
async def create_leak_request(
    context: RequestContext, owner: Owner, run_once: RunOnce, alert_id: UUID
) -> RequestDetail:
    request_id = await run_once(lambda: leak_alerts.create_leak_request(context, owner, alert_id))
    return await request_views.get_request_detail(context, owner, request_id)
