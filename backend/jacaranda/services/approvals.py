"""The owner's verdict on finished work, and what follows from it."""

from datetime import date
from textwrap import shorten
from uuid import UUID

from sqlalchemy import func, select, true

from jacaranda.core.clock import get_business_date
from jacaranda.core.localization import translate_text
from jacaranda.models.log_entries import LogEntry, LogEntryColour, LogEntryKind
from jacaranda.models.plans import Plan
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.users import User
from jacaranda.models.visit_evidence import EventFlag, VisitEvent, VisitEventType
from jacaranda.models.visits import Visit, VisitStatus, VisitStatusChange
from jacaranda.schemas.requests import RequestClosureInput
from jacaranda.schemas.visits import ApprovalInput
from jacaranda.services import job_notifications as notifications
from jacaranda.services.context import Actor, Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.events import publish_invalidation
from jacaranda.services.invoices import issue_invoice
from jacaranda.services.job_notifications import notify_visit_crew, notify_visit_owner
from jacaranda.services.notifications import notify_user
from jacaranda.services.pricing import PricedLine, deserialize_lines
from jacaranda.services.professionals import record_review
from jacaranda.services.quotes import get_billable_lines
from jacaranda.services.request_transitions import (
    build_state_error,
    change_request_status,
    change_visit_status,
    lock_request,
    lock_visit,
)
from jacaranda.services.requests import withdraw_request
from jacaranda.services.scopes import build_visit_scope

MAX_LOG_TITLE_LENGTH = 120
MIN_CLOSABLE_REVISION_COUNT = 2


async def _get_visit_lines(context: Context, visit: Visit) -> list[PricedLine]:
    if visit.plan_id:
        return deserialize_lines((await context.session.get_one(Plan, visit.plan_id)).lines)
    quotes = await context.session.scalars(
        select(Quote).filter_by(request_id=visit.request_id, status=QuoteStatus.ACCEPTED)
    )
    return get_billable_lines(quotes.one())


async def _get_service_date(context: Context, visit: Visit) -> date:
    """Return the day on which Finish was captured, or received if the phone's clock was wrong."""
    booked_at = select(func.min(VisitStatusChange.at)).filter_by(visit_id=visit.id)
    result = await context.session.execute(
        select(VisitEvent, booked_at.scalar_subquery())
        .filter_by(visit_id=visit.id, type=VisitEventType.FINISH)
        .where(VisitEvent.flag.is_distinct_from(EventFlag.ASSIGNMENT_ENDED))
    )
    finish, earliest_time = result.one()
    is_plausible = finish.flag is None and earliest_time <= finish.at <= finish.received_at
    return get_business_date(finish.at if is_plausible else finish.received_at)


async def _log_and_invoice(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    owner = await context.session.get_one(User, visit.owner_id)
    service_date = await _get_service_date(context, visit)
    category_name = translate_text(owner.locale, f"catalogue.visit_titles.{visit.category}")
    title = shorten(request.description, MAX_LOG_TITLE_LENGTH, placeholder="") if request else ""
    context.session.add(
        LogEntry(
            property_id=visit.property_id,
            visit_id=visit.id,
            kind=LogEntryKind.VISIT,
            colour=LogEntryColour.BLUE,
            title=title or category_name,
            body=visit.note,
            date=service_date,
        )
    )
    publish_invalidation(context, "properties", visit.property_id, [visit.owner_id])
    await issue_invoice(
        context,
        owner,
        await _get_visit_lines(context, visit),
        property_name=visit.property.name,
        service_date=service_date,
        request_id=visit.request_id,
        visit_id=visit.id,
        plan_id=visit.plan_id,
    )


async def complete_visit(context: Context, visit: Visit, request: ServiceRequest | None) -> None:
    """Approve the locked `visit`, write its log entry and issue its invoice."""
    change_visit_status(context, visit, VisitStatus.APPROVED)
    if request:
        change_request_status(context, request, RequestStatus.COMPLETED)
    notify_visit_crew(context, visit, notifications.WORK_APPROVED)
    await _log_and_invoice(context, visit, request)


async def approve_visit(
    context: Context, owner: Actor, visit_id: UUID, form: ApprovalInput
) -> UUID:
    visit, request = await lock_visit(context, visit_id, build_visit_scope(owner))
    await complete_visit(context, visit, request)
    if form.rating:
        await record_review(context, visit, form.rating, form.comment)
    return visit.id


async def auto_approve_next_visit(context: Context) -> bool:
    """Approve one visit whose approval period has ended. Return False when none is due."""
    statement = select(Visit).where(
        Visit.status == VisitStatus.FINISHED, Visit.approval_due_at <= context.now
    )
    # The request's lock must precede the visit's.
    due_visit = await find_due_record(context, Visit, statement, lock=False)
    if due_visit is None:
        return False
    visit, request = await lock_visit(context, due_visit.id, true())
    if visit.status is VisitStatus.FINISHED:
        await complete_visit(context, visit, request)
        notify_visit_owner(context, visit, notifications.WORK_AUTO_APPROVED)
    return True


def is_revisable(context: Context, visit: Visit) -> bool:
    due_at = visit.approval_due_at
    return visit.status is VisitStatus.FINISHED and due_at is not None and context.now < due_at


async def request_revision(context: Context, owner: Actor, visit_id: UUID, reason: str) -> UUID:
    visit, request = await lock_visit(context, visit_id, build_visit_scope(owner))
    if not is_revisable(context, visit):
        raise build_state_error(visit, f"be revised with approval_due_at={visit.approval_due_at}")
    change_visit_status(context, visit, VisitStatus.REVISION_REQUESTED)
    visit.revision_reason, visit.needs_follow_up, visit.approval_due_at = reason, True, None
    if request:
        change_request_status(context, request, RequestStatus.SCHEDULED)
        request.revision_count += 1
    notify_visit_crew(context, visit, notifications.REVISION_REQUESTED)
    return visit.id


async def close_request(
    context: Context, agent: Actor, request_id: UUID, form: RequestClosureInput
) -> UUID:
    """End a request that awaits a follow-up after repeated revisions."""
    request = await lock_request(context, agent, request_id)
    visit = await context.session.scalar(
        select(Visit).filter_by(request_id=request_id, needs_follow_up=True)
    )
    if visit is None or request.revision_count < MIN_CLOSABLE_REVISION_COUNT:
        raise build_state_error(request, f"be closed with revision_count={request.revision_count}")
    request.closing_reason = form.reason
    if form.issue_invoice:
        visit.needs_follow_up = False
        change_request_status(context, request, RequestStatus.COMPLETED)
        # `visit` may be a follow-up that its crew abandoned, which has no service date.
        revised_visits = await context.session.scalars(
            select(Visit)
            .filter_by(request_id=request_id, status=VisitStatus.REVISION_REQUESTED)
            .order_by(Visit.id.desc())
            .limit(1)
        )
        await _log_and_invoice(context, revised_visits.one(), request)
    else:
        await withdraw_request(context, request)
    kind, property_name = notifications.REQUEST_CLOSED, request.property.name
    notify_user(context, request.owner_id, kind, request.id, property_name=property_name)
    return request.id
