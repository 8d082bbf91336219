"""The crew's work on a visit.

A phone can send its queued evidence after the visit was cancelled or reassigned. That evidence is
kept and flagged, and changes no status.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError
from jacaranda.models.files import FilePurpose
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.visit_evidence import EventFlag, Photo, PhotoPhase, VisitEvent, VisitEventType
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.schemas.visit_evidence import (
    AbandonmentInput,
    PhotoInput,
    PhotoResponse,
    VisitEventInput,
    VisitEventResponse,
)
from jacaranda.services import job_notifications as notifications
from jacaranda.services.context import Actor, Context
from jacaranda.services.files import attach_files
from jacaranda.services.job_notifications import notify_visit_owner
from jacaranda.services.request_transitions import (
    build_state_error,
    change_request_status,
    change_visit_status,
    lock_visit,
    publish_visit_change,
)
from jacaranda.services.scheduling import return_visit_to_queue
from jacaranda.services.scopes import build_evidence_scope, get_scoped_record

APPROVAL_PERIOD = timedelta(days=7)
EVENT_PHOTO_PHASES = {
    VisitEventType.START: PhotoPhase.BEFORE,
    VisitEventType.PAUSE: PhotoPhase.DURING,
    VisitEventType.RESUME: PhotoPhase.DURING,
    VisitEventType.FINISH: PhotoPhase.AFTER,
}
# The events that may follow each event. Finish therefore implies a before and an after photo.
EVENT_TRANSITIONS: dict[VisitEventType | None, set[VisitEventType]] = {
    None: {VisitEventType.START},
    VisitEventType.START: {VisitEventType.PAUSE, VisitEventType.FINISH},
    VisitEventType.PAUSE: {VisitEventType.RESUME, VisitEventType.FINISH},
    VisitEventType.RESUME: {VisitEventType.PAUSE, VisitEventType.FINISH},
    VisitEventType.FINISH: set(),
}


async def lock_crew_visit(
    context: Context, crew: Actor, visit_id: UUID
) -> tuple[Visit, ServiceRequest | None]:
    return await lock_visit(context, visit_id, build_evidence_scope(crew))


def has_assignment_ended(visit: Visit, crew: Actor) -> bool:
    return visit.crew_id != crew.id or visit.status is VisitStatus.CANCELLED


async def record_departure(context: Context, crew: Actor, visit_id: UUID) -> UUID:
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    if not has_assignment_ended(visit, crew) and visit.status is VisitStatus.SCHEDULED:
        change_visit_status(context, visit, VisitStatus.EN_ROUTE)
        notify_visit_owner(context, visit, notifications.CREW_EN_ROUTE)
    return visit.id


async def _insert_photo(context: Context, crew: Actor, visit: Visit, form: PhotoInput) -> UUID:
    await attach_files(context, crew, [form.file_key], FilePurpose.PHOTO, visit_id=visit.id)
    photo = Photo(
        **form.model_dump(),
        visit_id=visit.id,
        crew_id=crew.id,
        received_at=context.now,
        flag=EventFlag.ASSIGNMENT_ENDED if has_assignment_ended(visit, crew) else None,
    )
    context.session.add(photo)
    publish_visit_change(context, visit)
    return photo.id


async def add_photo(context: Context, crew: Actor, visit_id: UUID, form: PhotoInput) -> UUID:
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    return await _insert_photo(context, crew, visit, form)


async def get_photo(context: Context, crew: Actor, photo_id: UUID) -> PhotoResponse:
    photo = await get_scoped_record(context, Photo, photo_id, Photo.crew_id == crew.id)
    return PhotoResponse.model_validate(photo)


def _start_work(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    if visit.status is not VisitStatus.ON_SITE:
        raise ConflictError("check_in_required", f"visit_id={visit.id} has no check-in")
    visit.started_at = context.now
    if request:
        change_request_status(context, request, RequestStatus.IN_PROGRESS)
    notify_visit_owner(context, visit, notifications.WORK_STARTED)


def _finish_work(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    change_visit_status(context, visit, VisitStatus.FINISHED)
    visit.approval_due_at = context.now + APPROVAL_PERIOD
    if request:
        change_request_status(context, request, RequestStatus.AWAITING_APPROVAL)
    due_on = get_business_date(visit.approval_due_at)
    notify_visit_owner(context, visit, notifications.WORK_FINISHED, due_on=due_on)


async def _apply_event(
    context: Context, visit: Visit, request: ServiceRequest | None, form: VisitEventInput
) -> EventFlag | None:
    previous_event = await context.session.scalar(
        select(VisitEvent)
        .filter_by(visit_id=visit.id)
        .where(VisitEvent.flag.is_distinct_from(EventFlag.ASSIGNMENT_ENDED))
        .order_by(VisitEvent.sequence.desc())
        .limit(1)
    )
    previous_type = previous_event.type if previous_event else None
    if form.type not in EVENT_TRANSITIONS[previous_type]:
        raise build_state_error(visit, f"record type={form.type} after type={previous_type}")
    match form.type:
        case VisitEventType.START:
            _start_work(context, visit, request)
        case VisitEventType.PAUSE:
            change_visit_status(context, visit, VisitStatus.PAUSED)
        case VisitEventType.RESUME:
            change_visit_status(context, visit, VisitStatus.ON_SITE)
        case VisitEventType.FINISH:
            _finish_work(context, visit, request)
    return EventFlag.CLOCK_MOVED_BACK if previous_event and form.at < previous_event.at else None


async def _check_photo_unused(context: Context, visit_id: UUID, photo_key: UUID) -> None:
    """Each event needs its own photo, or one photo could pass as both before and after."""
    statement = select(VisitEvent.id).filter_by(visit_id=visit_id, photo_key=photo_key)
    if await context.session.scalar(statement):
        detail = f"photo_key={photo_key} belongs to another event of visit_id={visit_id}"
        raise ConflictError("photo_required", detail)


async def record_event(
    context: Context, crew: Actor, visit_id: UUID, form: VisitEventInput
) -> UUID:
    visit, request = await lock_crew_visit(context, crew, visit_id)
    await _check_photo_unused(context, visit_id, form.photo_key)
    if has_assignment_ended(visit, crew):
        flag: EventFlag | None = EventFlag.ASSIGNMENT_ENDED
    else:
        flag = await _apply_event(context, visit, request, form)
    phase = EVENT_PHOTO_PHASES[form.type]
    photo = PhotoInput(phase=phase, file_key=form.photo_key, taken_at=form.at)
    await _insert_photo(context, crew, visit, photo)
    result = await context.session.execute(
        select(func.count()).where(VisitEvent.visit_id == visit_id)
    )
    event = VisitEvent(
        **form.model_dump(),
        visit_id=visit_id,
        crew_id=crew.id,
        sequence=result.scalar_one() + 1,
        received_at=context.now,
        flag=flag,
    )
    context.session.add(event)
    return event.id


async def get_event(context: Context, crew: Actor, event_id: UUID) -> VisitEventResponse:
    event = await get_scoped_record(context, VisitEvent, event_id, VisitEvent.crew_id == crew.id)
    return VisitEventResponse.model_validate(event)


async def set_note(context: Context, crew: Actor, visit_id: UUID, note: str) -> None:
    """Replace the note. A former crew's note is stored only while the visit has none."""
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    if visit.status is VisitStatus.APPROVED and visit.crew_id == crew.id:
        raise build_state_error(visit, "change its note")
    if visit.crew_id == crew.id or not visit.note:
        visit.note = note
        publish_visit_change(context, visit)


async def abandon_visit(
    context: Context, crew: Actor, visit_id: UUID, form: AbandonmentInput
) -> UUID:
    visit, request = await lock_crew_visit(context, crew, visit_id)
    photo = PhotoInput(phase=PhotoPhase.DURING, file_key=form.photo_key, taken_at=form.at)
    await _insert_photo(context, crew, visit, photo)
    if not has_assignment_ended(visit, crew):
        return_visit_to_queue(context, visit, request)
        visit.cancellation_reason = form.reason
    return visit.id
