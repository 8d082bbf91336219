from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import RequestContext, RunOnce, Support
from jacaranda.schemas.base import CalendarDate, Instant
from jacaranda.schemas.schedule import (
    CrewSuggestionsResponse,
    DayMoveInput,
    DayMovePreview,
    ScheduleResponse,
)
from jacaranda.services import schedule_views, scheduling

DAYS_PER_WEEK = 7

router = APIRouter(prefix="/schedule", tags=["scheduling"])


@router.get("")
async def get_schedule(
    context: RequestContext,
    _: Support,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=DAYS_PER_WEEK)] = DAYS_PER_WEEK,
) -> ScheduleResponse:
    return await schedule_views.get_schedule(context, start_date, day_count)


@router.get("/suggestions")
async def suggest_crews(
    context: RequestContext,
    _: Support,
    scheduled_at: Annotated[Instant, Query(alias="scheduledAt")],
    request_id: Annotated[UUID | None, Query(alias="requestId")] = None,
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None,
) -> CrewSuggestionsResponse:
    return await schedule_views.suggest_crews(context, scheduled_at, request_id, visit_id)


@router.get("/move-day")
async def preview_day_move(
    context: RequestContext, _: Support, form: Annotated[DayMoveInput, Query()]
) -> DayMovePreview:
    return await schedule_views.preview_day_move(context, form)


@router.post("/move-day", status_code=204)
async def move_day(
    context: RequestContext, _: Support, run_once: RunOnce, form: DayMoveInput
) -> None:
    await run_once(lambda: scheduling.move_day(context, form))
