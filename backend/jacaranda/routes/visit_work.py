from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Crew, RequestContext, RunOnce
from jacaranda.schemas.visit_evidence import (
    AbandonmentInput,
    PhotoInput,
    PhotoResponse,
    VisitEventInput,
    VisitEventResponse,
    VisitNoteInput,
)
from jacaranda.services import visit_work

router = APIRouter(prefix="/visits/{visit_id}", tags=["visits"])


@router.post("/depart", status_code=204)
async def record_departure(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID
) -> None:
    await run_once(lambda: visit_work.record_departure(context, crew, visit_id))


@router.post("/events", status_code=201)
async def record_visit_event(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: VisitEventInput
) -> VisitEventResponse:
    event_id = await run_once(lambda: visit_work.record_event(context, crew, visit_id, form))
    return await visit_work.get_event(context, crew, event_id)


@router.post("/photos", status_code=201)
async def add_visit_photo(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: PhotoInput
) -> PhotoResponse:
    photo_id = await run_once(lambda: visit_work.add_photo(context, crew, visit_id, form))
    return await visit_work.get_photo(context, crew, photo_id)


@router.put("/note", status_code=204)
async def set_visit_note(
    context: RequestContext, crew: Crew, visit_id: UUID, form: VisitNoteInput
) -> None:
    await visit_work.set_note(context, crew, visit_id, form.note)


@router.post("/abandon", status_code=204)
async def abandon_visit(
    context: RequestContext, crew: Crew, run_once: RunOnce, visit_id: UUID, form: AbandonmentInput
) -> None:
    await run_once(lambda: visit_work.abandon_visit(context, crew, visit_id, form))
