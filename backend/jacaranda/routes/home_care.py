from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from jacaranda.core.clock import get_business_date
from jacaranda.core.pdf import PDF_MEDIA_TYPE
from jacaranda.http.dependencies import (
    Owner,
    OwnerOrSupport,
    Paging,
    RequestContext,
    RunOnce,
    get_runtime,
)
from jacaranda.http.transfers import build_download_headers
from jacaranda.models.visit_reports import ReadingKind
from jacaranda.schemas.base import CalendarDate, Page
from jacaranda.schemas.home_care import (
    CareSettingsPatch,
    CareStatus,
    OccupancyInput,
    OccupancyResponse,
)
from jacaranda.schemas.visit_reports import ReadingSeries
from jacaranda.services import care_status, home_care, readings, visit_record
from jacaranda.services.scopes import build_property_scope

router = APIRouter(prefix="/properties/{property_id}", tags=["home care"])


@router.get("/care")
async def get_care_status(
    context: RequestContext, actor: OwnerOrSupport, property_id: UUID
) -> CareStatus:
    return await care_status.get_care_status(context, property_id, build_property_scope(actor))


@router.patch("/care")
async def update_care_settings(
    context: RequestContext, owner: Owner, property_id: UUID, patch: CareSettingsPatch
) -> CareStatus:
    await home_care.update_care_settings(context, owner, property_id, patch)
    return await care_status.get_care_status(context, property_id, build_property_scope(owner))


@router.get("/occupancy-periods")
async def list_occupancy_periods(
    context: RequestContext, actor: OwnerOrSupport, property_id: UUID, page: Paging
) -> Page[OccupancyResponse]:
    return await home_care.list_occupancy_periods(context, actor, property_id, page)


@router.post("/occupancy-periods", status_code=201)
async def create_occupancy_period(
    context: RequestContext,
    owner: Owner,
    run_once: RunOnce,
    property_id: UUID,
    form: OccupancyInput,
) -> OccupancyResponse:
    period_id = await run_once(
        lambda: home_care.create_occupancy_period(context, owner, property_id, form)
    )
    return await home_care.get_occupancy_period(context, owner, period_id)


@router.delete("/occupancy-periods/{period_id}", status_code=204)
async def delete_occupancy_period(
    context: RequestContext, owner: Owner, property_id: UUID, period_id: UUID
) -> None:
    await home_care.delete_occupancy_period(context, owner, property_id, period_id)


@router.get("/readings")
async def list_readings(
    context: RequestContext,
    actor: OwnerOrSupport,
    property_id: UUID,
    page: Paging,
    kind: ReadingKind = ReadingKind.WATER_METER,
) -> ReadingSeries:
    return await readings.list_readings(context, actor, property_id, kind, page)


@router.get(
    "/visit-record", response_class=Response, responses={200: {"content": {PDF_MEDIA_TYPE: {}}}}
)
async def download_visit_record(
    request: Request,
    owner: Owner,
    property_id: UUID,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
) -> Response:
    """Return a PDF of the period's finished visits. The default period is the past year."""
    runtime = get_runtime(request)
    end_date = end_date or get_business_date(runtime.gateways.clock.get_current_time())
    start_date = start_date or end_date - timedelta(days=visit_record.MAX_PERIOD_DAYS)
    content = await visit_record.create_visit_record_pdf(
        runtime, owner, property_id, start_date, end_date
    )
    headers = build_download_headers(f"visits-{start_date}-{end_date}.pdf")
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=headers)
