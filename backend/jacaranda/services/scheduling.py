"""Booking, assigning and cancelling visits."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, true, update

from jacaranda.core.clock import BUSINESS_TIME_ZONE, get_business_date, get_business_day_start
from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.models.notifications import NotificationTopic as Topic
from jacaranda.models.plans import Plan
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.users import User
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.schedule import DayMoveInput, DaysOffInput
from jacaranda.schemas.visits import AssignmentInput
from jacaranda.services import job_notifications as notifications
from jacaranda.services.context import Actor, Context
from jacaranda.services.days_off import create_days_off
from jacaranda.services.job_notifications import notify_visit_crew, notify_visit_owner
from jacaranda.services.notifications import EmailPolicy, NotificationKind
from jacaranda.services.professionals import is_crew_bookable
from jacaranda.services.request_transitions import (
    build_state_error,
    change_request_status,
    change_visit_status,
    lock_request,
    lock_visit,
    publish_visit_change,
    record_visit_status,
)
from jacaranda.services.scopes import build_visit_scope


def _define_notification(name: str, topic: Topic) -> NotificationKind:
    return NotificationKind(f"scheduling.{name}", topic, "visits", EmailPolicy.UNLESS_MUTED)


VISIT_CHANGED = _define_notification("visit_changed", Topic.STATUS)
CREW_WITHDRAWN = _define_notification("crew_withdrawn", Topic.STATUS)
VISIT_CANCELLED = _define_notification("visit_cancelled", Topic.STATUS)
JOB_RESCHEDULED = _define_notification("job_rescheduled", Topic.ASSIGNMENTS)


async def insert_visit(context: Context, **columns: object) -> Visit:
    """Insert a scheduled visit and tell its owner and crew. `columns` includes `property`."""
    visit = Visit(**columns, status=VisitStatus.SCHEDULED, status_changed_at=context.now)
    context.session.add(visit)
    await context.session.flush()
    record_visit_status(context, visit)
    notify_visit_owner(context, visit, notifications.VISIT_SCHEDULED)
    notify_visit_crew(context, visit, notifications.JOB_ASSIGNED)
    return visit


def _check_date(context: Context, visit_date: date, field: str) -> None:
    if visit_date < get_business_date(context.now):
        raise InvalidInputError("date_in_past", f"{field}={visit_date} is before today", field)


async def _check_crew(context: Context, crew_id: UUID, field: str) -> None:
    if not await is_crew_bookable(context, crew_id):
        detail = f"{field}={crew_id} is not a vetted, active professional"
        raise InvalidInputError("crew_not_bookable", detail, field)


async def _check_assignment(context: Context, form: AssignmentInput) -> None:
    _check_date(context, get_business_date(form.scheduled_at), "scheduledAt")
    await _check_crew(context, form.crew_id, "crewId")


async def _insert_follow_up(
    context: Context, visit: Visit, request: ServiceRequest | None, form: AssignmentInput
) -> UUID:
    visit.needs_follow_up = False
    publish_visit_change(context, visit)
    if request and request.status is RequestStatus.ACCEPTED:
        change_request_status(context, request, RequestStatus.SCHEDULED)
    follow_up = await insert_visit(
        context,
        **form.model_dump(),
        request_id=visit.request_id,
        plan_id=visit.plan_id,
        property=visit.property,
        owner_id=visit.owner_id,
        category=visit.category,
        previous_visit_id=visit.id,
    )
    return follow_up.id


async def book_request_visit(
    context: Context, agent: Actor, request_id: UUID, form: AssignmentInput
) -> UUID:
    """Book the first visit of an accepted request, or the follow-up that it is waiting for."""
    request = await lock_request(context, agent, request_id)
    await _check_assignment(context, form)
    previous_visit = await context.session.scalar(
        select(Visit).filter_by(request_id=request_id, needs_follow_up=True)
    )
    if previous_visit:
        return await _insert_follow_up(context, previous_visit, request, form)
    if request.status is not RequestStatus.ACCEPTED:
        raise build_state_error(request, "get a visit")
    change_request_status(context, request, RequestStatus.SCHEDULED)
    visit = await insert_visit(
        context,
        **form.model_dump(),
        request_id=request.id,
        property=request.property,
        owner_id=request.owner_id,
        category=request.category,
    )
    return visit.id


async def book_follow_up(
    context: Context, agent: Actor, visit_id: UUID, form: AssignmentInput
) -> UUID:
    visit, request = await lock_visit(context, visit_id, build_visit_scope(agent))
    if not visit.needs_follow_up:
        raise build_state_error(visit, "get a follow-up")
    await _check_assignment(context, form)
    return await _insert_follow_up(context, visit, request, form)


def is_reassignable(visit: Visit) -> bool:
    return visit.status in ACTIVE_VISIT_STATUSES and visit.started_at is None


async def _move_visit(context: Context, visit: Visit, crew_id: UUID | None, time: datetime) -> None:
    """Change the crew or time of the locked `visit`, and tell its owner and both crews."""
    if (visit.crew_id, visit.scheduled_at) == (crew_id, time):
        return
    is_same_crew = visit.crew_id == crew_id
    if visit.crew_id and not is_same_crew:
        notify_visit_crew(context, visit, notifications.JOB_REMOVED)
        visit.former_crew_ids = [*visit.former_crew_ids, visit.crew_id]
    visit.crew_id, visit.scheduled_at = crew_id, time
    if visit.status is not VisitStatus.SCHEDULED:
        change_visit_status(context, visit, VisitStatus.SCHEDULED)
    publish_visit_change(context, visit)
    if crew_id is None:
        visit.status_changed_at = context.now
        notify_visit_owner(context, visit, CREW_WITHDRAWN)
        return
    crew = await context.session.get_one(User, crew_id)
    notify_visit_owner(context, visit, VISIT_CHANGED, crew_name=crew.name)
    crew_kind = JOB_RESCHEDULED if is_same_crew else notifications.JOB_ASSIGNED
    notify_visit_crew(context, visit, crew_kind)


async def reassign_visit(
    context: Context, agent: Actor, visit_id: UUID, form: AssignmentInput
) -> UUID:
    """Change the crew, the time or both. A plan adopts its first crew as its usual one."""
    visit, _ = await lock_visit(context, visit_id, build_visit_scope(agent))
    if not is_reassignable(visit):
        raise build_state_error(visit, "be reassigned")
    await _check_assignment(context, form)
    await _move_visit(context, visit, form.crew_id, form.scheduled_at)
    if visit.plan_id:
        await context.session.execute(
            update(Plan).filter_by(id=visit.plan_id, crew_id=None).values(crew_id=form.crew_id)
        )
    return visit.id


def replace_business_date(time: datetime, business_date: date) -> datetime:
    """Return the same Spanish wall-clock time on `business_date`, also across a clock change."""
    return datetime.combine(business_date, time.astimezone(BUSINESS_TIME_ZONE).timetz())


async def move_day(context: Context, form: DayMoveInput) -> UUID:
    """Move every unstarted visit of one crew member's day. A plan keeps its usual crew."""
    _check_date(context, form.target_date, "targetDate")
    if form.target_crew_id:
        await _check_crew(context, form.target_crew_id, "targetCrewId")
    if (form.crew_id, form.date) == (form.target_crew_id, form.target_date):
        detail = f"the target equals crew_id={form.crew_id} on date={form.date}"
        raise InvalidInputError("nothing_changed", detail, "targetCrewId")
    visit_ids = await context.session.scalars(
        select(Visit.id)
        .where(
            Visit.crew_id == form.crew_id,
            Visit.scheduled_at >= get_business_day_start(form.date),
            Visit.scheduled_at < get_business_day_start(form.date + timedelta(days=1)),
        )
        .order_by(Visit.id)
    )
    moved_count = 0
    for visit_id in visit_ids.all():
        visit, _ = await lock_visit(context, visit_id, true())
        # Another agent may have moved the visit between the selection and the lock.
        source = (visit.crew_id, get_business_date(visit.scheduled_at))
        if is_reassignable(visit) and source == (form.crew_id, form.date):
            time = replace_business_date(visit.scheduled_at, form.target_date)
            await _move_visit(context, visit, form.target_crew_id, time)
            moved_count += 1
    if not moved_count:
        detail = f"crew_id={form.crew_id} has no unstarted visit on date={form.date}"
        raise ConflictError("no_visits_to_move", detail)
    if form.mark_day_off:
        day_off = DaysOffInput(crew_id=form.crew_id, start_date=form.date, end_date=form.date)
        await create_days_off(context, day_off)
    return form.crew_id


def cancel_visit(context: Context, visit: Visit) -> None:
    """Cancel the locked `visit` for good, and tell its crew."""
    change_visit_status(context, visit, VisitStatus.CANCELLED)
    notify_visit_crew(context, visit, notifications.JOB_REMOVED)


def is_visit_cancellable(visit: Visit) -> bool:
    """A request's visit is cancelled with its request. A revision is owed to the owner."""
    is_abandoned = visit.needs_follow_up and visit.status is VisitStatus.CANCELLED
    return visit.plan_id is not None and (is_reassignable(visit) or is_abandoned)


async def cancel_plan_visit(context: Context, agent: Actor, visit_id: UUID) -> UUID:
    """Drop one occurrence of a plan at no charge. The plan continues."""
    visit, _ = await lock_visit(context, visit_id, build_visit_scope(agent))
    if not is_visit_cancellable(visit):
        raise build_state_error(visit, f"be cancelled with plan_id={visit.plan_id}")
    if visit.needs_follow_up:
        visit.needs_follow_up = False
        publish_visit_change(context, visit)
    else:
        cancel_visit(context, visit)
    notify_visit_owner(context, visit, VISIT_CANCELLED)
    return visit.id


def return_visit_to_queue(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    """Cancel the locked `visit` at no charge, so that support books another."""
    change_visit_status(context, visit, VisitStatus.CANCELLED)
    visit.needs_follow_up = True
    if request:
        status = RequestStatus.SCHEDULED if request.revision_count else RequestStatus.ACCEPTED
        if request.status is not status:
            change_request_status(context, request, status)
    notify_visit_owner(context, visit, notifications.VISIT_POSTPONED)


def is_releasable(visit: Visit) -> bool:
    return visit.status in ACTIVE_VISIT_STATUSES and visit.started_at is not None


async def release_visit(context: Context, agent: Actor, visit_id: UUID) -> UUID:
    """End a started visit that its crew cannot finish, so that support books a follow-up."""
    visit, request = await lock_visit(context, visit_id, build_visit_scope(agent))
    if not is_releasable(visit):
        raise build_state_error(visit, f"be released with started_at={visit.started_at}")
    return_visit_to_queue(context, visit, request)
    notify_visit_crew(context, visit, notifications.JOB_REMOVED)
    return visit.id


async def release_crew_visits(context: Context, crew_id: UUID) -> None:
    """Return every unfinished visit and plan of a departing crew member to the queue."""
    visit_ids = await context.session.scalars(
        select(Visit.id)
        .where(Visit.crew_id == crew_id, Visit.status.in_(ACTIVE_VISIT_STATUSES))
        .order_by(Visit.id)
    )
    for visit_id in visit_ids.all():
        visit, request = await lock_visit(context, visit_id, true())
        if is_reassignable(visit):
            await _move_visit(context, visit, None, visit.scheduled_at)
        elif visit.status in ACTIVE_VISIT_STATUSES:
            return_visit_to_queue(context, visit, request)
    await context.session.execute(update(Plan).filter_by(crew_id=crew_id).values(crew_id=None))
