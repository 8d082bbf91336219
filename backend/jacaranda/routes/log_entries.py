from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from jacaranda.http.dependencies import Owner, Paging, RequestContext, RunOnce
from jacaranda.models.log_entries import LogEntryColour
from jacaranda.schemas.base import Page
from jacaranda.schemas.log_entries import LogEntryInput, LogEntryPatch, LogEntryResponse, SearchText
from jacaranda.services import log_entries
from jacaranda.services.log_entries import LogEntryFilter

router = APIRouter(tags=["vault"])


async def parse_log_entry_filter(
    search: Annotated[SearchText, Query()] = "",
    colours: Annotated[list[LogEntryColour] | None, Query(alias="colour")] = None,
    start_date: Annotated[date | None, Query(alias="startDate")] = None,
    end_date: Annotated[date | None, Query(alias="endDate")] = None,
) -> LogEntryFilter:
    return LogEntryFilter(search, set(colours or ()), start_date, end_date)


@router.get("/properties/{property_id}/log-entries")
async def list_log_entries(
    context: RequestContext,
    owner: Owner,
    property_id: UUID,
    filters: Annotated[LogEntryFilter, Depends(parse_log_entry_filter)],
    page: Paging,
) -> Page[LogEntryResponse]:
    return await log_entries.list_log_entries(context, owner, property_id, filters, page)


@router.post("/properties/{property_id}/log-entries", status_code=201)
async def create_log_entry(
    context: RequestContext, owner: Owner, run_once: RunOnce, property_id: UUID, form: LogEntryInput
) -> LogEntryResponse:
    entry_id = await run_once(
        lambda: log_entries.create_log_entry(context, owner, property_id, form)
    )
    return await log_entries.get_log_entry_detail(context, owner, entry_id)


@router.get("/log-entries/{entry_id}")
async def get_log_entry(context: RequestContext, owner: Owner, entry_id: UUID) -> LogEntryResponse:
    return await log_entries.get_log_entry_detail(context, owner, entry_id)


@router.patch("/log-entries/{entry_id}")
async def update_log_entry(
    context: RequestContext, owner: Owner, entry_id: UUID, patch: LogEntryPatch
) -> LogEntryResponse:
    await log_entries.update_log_entry(context, owner, entry_id, patch)
    return await log_entries.get_log_entry_detail(context, owner, entry_id)


@router.delete("/log-entries/{entry_id}", status_code=204)
async def delete_log_entry(context: RequestContext, owner: Owner, entry_id: UUID) -> None:
    await log_entries.delete_log_entry(context, owner, entry_id)
