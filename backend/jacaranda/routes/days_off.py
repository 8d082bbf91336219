from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import Paging, RequestContext, RunOnce, Support
from jacaranda.schemas.base import Page
from jacaranda.schemas.schedule import DaysOffInput, DaysOffResponse
from jacaranda.services import days_off

router = APIRouter(prefix="/days-off", tags=["scheduling"])


@router.get("")
async def list_days_off(
    context: RequestContext,
    _: Support,
    page: Paging,
    crew_id: Annotated[UUID, Query(alias="crewId")],
) -> Page[DaysOffResponse]:
    return await days_off.list_days_off(context, crew_id, page)


@router.post("", status_code=201)
async def create_days_off(
    context: RequestContext, _: Support, run_once: RunOnce, form: DaysOffInput
) -> DaysOffResponse:
    days_off_id = await run_once(lambda: days_off.create_days_off(context, form))
    return await days_off.get_days_off(context, days_off_id)


@router.delete("/{days_off_id}", status_code=204)
async def delete_days_off(context: RequestContext, _: Support, days_off_id: UUID) -> None:
    await days_off.delete_days_off(context, days_off_id)
