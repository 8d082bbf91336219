"""Reads of visits. A page of any size takes the same number of statements."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from functools import cache
from itertools import pairwise
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select
from sqlalchemy.orm import aliased

from jacaranda.core.clock import get_business_day_start
from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.invoices import Invoice
from jacaranda.models.plans import Plan
from jacaranda.models.professionals import Professional
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.models.users import Role, User
from jacaranda.models.visit_evidence import (
    CheckIn,
    CheckInReview,
    EventFlag,
    Photo,
    VisitEvent,
    VisitEventType,
    VisitEvidence,
)
from jacaranda.models.visits import UPCOMING_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.visits import VisitAction, VisitDetail, VisitRequestSummary, VisitSummary
from jacaranda.services.approvals import is_revisable
from jacaranda.services.context import Actor, Context
from jacaranda.services.scheduling import is_reassignable, is_releasable, is_visit_cancellable
from jacaranda.services.scopes import Scope, build_visit_scope

OVERDUE_GRACE_PERIOD = timedelta(hours=2)

EvidenceT = TypeVar("EvidenceT", bound=VisitEvidence)
AnyRow = Row[*tuple[Any, ...]]


@cache
def select_visit_summaries() -> Select[Visit, str, str]:
    return (
        select(Visit, ServiceRequest.description, User.name.label("crew_name"))
        .outerjoin(ServiceRequest, ServiceRequest.id == Visit.request_id)
        .outerjoin(User, User.id == Visit.crew_id)
    )


def _is_overdue(visit: Visit, now: datetime) -> bool:
    is_late = visit.scheduled_at + OVERDUE_GRACE_PERIOD < now
    return is_late and visit.status in UPCOMING_VISIT_STATUSES


def _get_summary_fields(context: Context, row: AnyRow) -> dict[str, object]:
    return get_record_fields(VisitDetail, row.Visit) | {
        "description": row.description,
        "crew_name": row.crew_name,
        "is_overdue": _is_overdue(row.Visit, context.now),
    }


def build_visit_summary(context: Context, row: AnyRow) -> VisitSummary:
    return VisitSummary.model_validate(_get_summary_fields(context, row))


@cache
def _select_visit_details() -> Select[*tuple[Any, ...]]:
    previous_visit = aliased(Visit)
    is_accepted_quote = (Quote.request_id == Visit.request_id) & (
        Quote.status == QuoteStatus.ACCEPTED
    )
    return (
        select_visit_summaries()
        .add_columns(
            ServiceRequest.urgency,
            ServiceRequest.photo_keys,
            ChatThread.id.label("thread_id"),
            previous_visit.revision_reason.label("previous_revision_reason"),
            func.coalesce(Quote.total_cents, Plan.price_cents).label("price_cents"),
            Professional,
            Invoice,
        )
        .outerjoin(ChatThread, ChatThread.request_id == Visit.request_id)
        .outerjoin(previous_visit, previous_visit.id == Visit.previous_visit_id)
        .outerjoin(Quote, is_accepted_quote)
        .outerjoin(Plan, Plan.id == Visit.plan_id)
        .outerjoin(Professional, Professional.user_id == Visit.crew_id)
        .outerjoin(Invoice, Invoice.visit_id == Visit.id)
    )


@cache
def _select_evidence(model: type[VisitEvidence]) -> Select[Any]:
    statement = select(model).where(model.visit_id.in_(bindparam("visit_ids")))
    return statement.order_by(model.received_at, model.id)


async def load_evidence(
    context: Context, model: type[EvidenceT], visit_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EvidenceT]]:
    evidence_by_visit = defaultdict(list)
    for evidence in await context.session.scalars(
        _select_evidence(model), {"visit_ids": visit_ids}
    ):
        evidence_by_visit[evidence.visit_id].append(evidence)
    return evidence_by_visit


def calculate_worked_seconds(events: Sequence[VisitEvent]) -> int:
    """Sum the completed working intervals. One whose end precedes its start counts as zero."""
    applied_events = [event for event in events if event.flag is not EventFlag.ASSIGNMENT_ENDED]
    return sum(
        max(0, int((end.at - start.at).total_seconds()))
        for start, end in pairwise(applied_events)
        if start.type in (VisitEventType.START, VisitEventType.RESUME)
    )


def _choose_check_in(actor: Actor, visit: Visit, check_ins: Sequence[CheckIn]) -> CheckIn | None:
    """Support sees a check-in that awaits review; otherwise the current crew's latest counts."""
    pending = [check_in for check_in in check_ins if check_in.review is CheckInReview.PENDING]
    if pending and actor.role is Role.SUPPORT:
        return pending[-1]
    current = [check_in for check_in in check_ins if check_in.crew_id == visit.crew_id]
    return current[-1] if current and visit.status not in UPCOMING_VISIT_STATUSES else None


def _list_allowed_actions(
    context: Context, actor: Actor, visit: Visit, check_in: CheckIn | None
) -> list[VisitAction]:
    conditions_by_role = {
        Role.OWNER: {
            VisitAction.APPROVE: visit.status is VisitStatus.FINISHED,
            VisitAction.REQUEST_REVISION: is_revisable(context, visit),
        },
        Role.SUPPORT: {
            VisitAction.REASSIGN: is_reassignable(visit),
            VisitAction.RELEASE: is_releasable(visit),
            VisitAction.CANCEL: is_visit_cancellable(visit),
            VisitAction.BOOK_FOLLOW_UP: visit.needs_follow_up,
            VisitAction.REVIEW_CHECK_IN: bool(
                check_in and check_in.review == CheckInReview.PENDING
            ),
        },
        # The crew's next step is derived on the phone, which must know it offline.
        Role.CREW: {},
    }
    return [action for action, is_allowed in conditions_by_role[actor.role].items() if is_allowed]


def _build_request_summary(row: AnyRow) -> VisitRequestSummary | None:
    if row.Visit.request_id is None:
        return None
    return VisitRequestSummary.model_validate({**row._asdict(), "id": row.Visit.request_id})


async def _build_visit_details(
    context: Context, actor: Actor, rows: Sequence[AnyRow]
) -> list[VisitDetail]:
    if not rows:
        return []
    visit_ids = [row.Visit.id for row in rows]
    check_ins = await load_evidence(context, CheckIn, visit_ids)
    events = await load_evidence(context, VisitEvent, visit_ids)
    photos = await load_evidence(context, Photo, visit_ids)
    may_see_prices = actor.role is not Role.CREW

    def build_visit_detail(row: AnyRow) -> VisitDetail:
        visit = row.Visit
        check_in = _choose_check_in(actor, visit, check_ins[visit.id])
        visit_events = sorted(events[visit.id], key=lambda event: event.sequence)
        return VisitDetail.model_validate(
            _get_summary_fields(context, row)
            | {
                "request": _build_request_summary(row),
                "professional": row.Professional,
                "check_in": check_in,
                "events": visit_events,
                "photos": photos[visit.id],
                "worked_seconds": calculate_worked_seconds(visit_events),
                "previous_revision_reason": row.previous_revision_reason,
                "price_cents": row.price_cents if may_see_prices else None,
                "invoice": row.Invoice if may_see_prices else None,
                "allowed_actions": _list_allowed_actions(context, actor, visit, check_in),
            }
        )

    return [build_visit_detail(row) for row in rows]


async def find_visit_details(context: Context, actor: Actor, condition: Scope) -> list[VisitDetail]:
    statement = _select_visit_details().where(build_visit_scope(actor), condition)
    result = await context.session.execute(statement.order_by(Visit.id))
    return await _build_visit_details(context, actor, result.all())


async def get_visit_detail(context: Context, actor: Actor, visit_id: UUID) -> VisitDetail:
    visits = await find_visit_details(context, actor, Visit.id == visit_id)
    if not visits:
        raise NotFoundError("Visit", visit_id)
    return visits[0]


async def list_visits(
    context: Context,
    actor: Actor,
    page: PageQuery,
    *,
    statuses: Sequence[VisitStatus],
    start_date: date | None,
    end_date: date | None,
    crew_id: UUID | None,
    plan_id: UUID | None,
    newest_first: bool,
) -> Page[VisitDetail]:
    """List by scheduled time. The items are whole, so that a crew's phone can cache its days."""
    statement = _select_visit_details().where(build_visit_scope(actor))
    if statuses:
        statement = statement.where(Visit.status.in_(statuses))
    if start_date:
        statement = statement.where(Visit.scheduled_at >= get_business_day_start(start_date))
    if end_date:
        next_day_start = get_business_day_start(end_date + timedelta(days=1))
        statement = statement.where(Visit.scheduled_at < next_day_start)
    if crew_id:
        statement = statement.where(Visit.crew_id == crew_id)
    if plan_id:
        statement = statement.where(Visit.plan_id == plan_id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [Visit.scheduled_at, Visit.id], descending=newest_first
    )
    return Page(items=await _build_visit_details(context, actor, rows), next_cursor=next_cursor)
