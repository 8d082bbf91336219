from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, Crew, RequestContext
from jacaranda.schemas.tracking import PositionInput, TrackingResponse
from jacaranda.services import tracking

router = APIRouter(prefix="/visits/{visit_id}", tags=["visits"])


@router.put("/position", status_code=204)
async def record_position(
    context: RequestContext, crew: Crew, visit_id: UUID, form: PositionInput
) -> None:
    await tracking.record_position(context, crew, visit_id, form)


@router.get("/tracking")
async def get_tracking(context: RequestContext, actor: AnyUser, visit_id: UUID) -> TrackingResponse:
    return await tracking.get_tracking(context, actor, visit_id)
