"""Booking, assigning and cancelling visits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, true, update

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import InvalidInputError
from jacaranda.models.plans import Plan
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.visits import AssignmentInput
from jacaranda.services import job_notifications as notifications
from jacaranda.services.context import Actor, Context
from jacaranda.services.job_notifications import notify_visit_crew, notify_visit_owner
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


async def insert_visit(context: Context, **columns: object) -> Visit:
    """Insert a scheduled visit and tell its owner and crew. `columns` includes `property`."""
    visit = Visit(**columns, status=VisitStatus.SCHEDULED, status_changed_at=context.now)
    context.session.add(visit)
    await context.session.flush()
    record_visit_status(context, visit)
    notify_visit_owner(context, visit, notifications.VISIT_SCHEDULED)
    notify_visit_crew(context, visit, notifications.JOB_ASSIGNED)
    return visit


async def _check_assignment(context: Context, form: AssignmentInput) -> None:
    if get_business_date(form.scheduled_at) < get_business_date(context.now):
        detail = f"scheduled_at={form.scheduled_at.isoformat()} is before today"
        raise InvalidInputError("date_in_past", detail, "scheduledAt")
    if not await is_crew_bookable(context, form.crew_id):
        detail = f"crew_id={form.crew_id} is not a vetted, active professional"
        raise InvalidInputError("crew_not_bookable", detail, "crewId")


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


def _move_visit(context: Context, visit: Visit, crew_id: UUID | None, time: datetime) -> None:
    if visit.crew_id and visit.crew_id != crew_id:
        notify_visit_crew(context, visit, notifications.JOB_REMOVED)
        visit.former_crew_ids = [*visit.former_crew_ids, visit.crew_id]
    visit.crew_id, visit.scheduled_at = crew_id, time
    if visit.status is not VisitStatus.SCHEDULED:
        change_visit_status(context, visit, VisitStatus.SCHEDULED)
    publish_visit_change(context, visit)


async def reassign_visit(
    context: Context, agent: Actor, visit_id: UUID, form: AssignmentInput
) -> UUID:
    """Change the crew, the time or both. A plan adopts its first crew as its usual one."""
    visit, _ = await lock_visit(context, visit_id, build_visit_scope(agent))
    if not is_reassignable(visit):
        raise build_state_error(visit, "be reassigned")
    await _check_assignment(context, form)
    _move_visit(context, visit, form.crew_id, form.scheduled_at)
    notify_visit_owner(context, visit, notifications.VISIT_SCHEDULED)
    notify_visit_crew(context, visit, notifications.JOB_ASSIGNED)
    if visit.plan_id:
        await context.session.execute(
            update(Plan).filter_by(id=visit.plan_id, crew_id=None).values(crew_id=form.crew_id)
        )
    return visit.id


def cancel_visit(context: Context, visit: Visit) -> None:
    """Cancel the locked `visit` for good, and tell its crew."""
    change_visit_status(context, visit, VisitStatus.CANCELLED)
    notify_visit_crew(context, visit, notifications.JOB_REMOVED)


def return_visit_to_queue(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    """Cancel the locked `visit` at no charge, so that support books another."""
    change_visit_status(context, visit, VisitStatus.CANCELLED)
    visit.needs_follow_up = True
    if request:
        status = RequestStatus.SCHEDULED if request.revision_count else RequestStatus.ACCEPTED
        if request.status is not status:
            change_request_status(context, request, status)
    notify_visit_owner(context, visit, notifications.VISIT_POSTPONED)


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
            _move_visit(context, visit, None, visit.scheduled_at)
        elif visit.status in ACTIVE_VISIT_STATUSES:
            return_visit_to_queue(context, visit, request)
    await context.session.execute(update(Plan).filter_by(crew_id=crew_id).values(crew_id=None))
