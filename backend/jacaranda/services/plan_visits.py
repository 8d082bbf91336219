"""Creating and cancelling the visits of a plan. Lock a plan before any of its visits."""

from datetime import datetime, timedelta

from sqlalchemy import select

from jacaranda.core.clock import get_business_date
from jacaranda.models.plans import Plan
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.services.context import Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.events import publish_invalidation
from jacaranda.services.plan_occurrences import iterate_occurrences
from jacaranda.services.professionals import is_crew_bookable
from jacaranda.services.request_transitions import publish_visit_change
from jacaranda.services.scheduling import cancel_visit, insert_visit
from jacaranda.services.scopes import add_row_lock

BOOKING_LEAD_TIME = timedelta(days=7)


async def _book_occurrence(context: Context, plan: Plan, scheduled_at: datetime) -> None:
    """Skip a day that has passed, and an occurrence whose visit was kept through a pause."""
    occurrence = {"plan_id": plan.id, "occurrence_date": get_business_date(scheduled_at)}
    if get_business_date(scheduled_at) < get_business_date(context.now):
        return
    if await context.session.scalar(select(Visit.id).filter_by(**occurrence)):
        return
    if plan.crew_id and not await is_crew_bookable(context, plan.crew_id):
        plan.crew_id = None
    await insert_visit(
        context,
        **occurrence,
        property=await context.session.get_one(Property, plan.property_id),
        owner_id=plan.owner_id,
        category=Category(plan.type),
        crew_id=plan.crew_id,
        scheduled_at=scheduled_at,
    )


async def book_due_visits(context: Context, plan: Plan) -> None:
    """Book each occurrence of the locked `plan` that is within `BOOKING_LEAD_TIME`."""
    while plan.next_occurrence_at and plan.next_occurrence_at <= context.now + BOOKING_LEAD_TIME:
        await _book_occurrence(context, plan, plan.next_occurrence_at)
        plan.next_occurrence_at = next(
            iterate_occurrences(plan.start_date, plan.frequency, after=plan.next_occurrence_at)
        )
    publish_invalidation(context, "plans", plan.id, [plan.owner_id])


async def book_next_plan_visits(context: Context) -> bool:
    """Book the due visits of one plan. Return False when no plan has any."""
    statement = select(Plan).where(Plan.next_occurrence_at <= context.now + BOOKING_LEAD_TIME)
    plan = await find_due_record(context, Plan, statement)
    if plan:
        await book_due_visits(context, plan)
    return plan is not None


async def cancel_booked_visits(context: Context, plan: Plan) -> None:
    """Cancel the unstarted visits of `plan`, except those that redo work already performed."""
    revisions = (
        select(Visit.id)
        .filter_by(plan_id=plan.id, status=VisitStatus.REVISION_REQUESTED)
        .cte(recursive=True)
    )
    revisions = revisions.union(
        select(Visit.id).where(Visit.plan_id == plan.id, Visit.previous_visit_id == revisions.c.id)
    )
    is_unstarted = Visit.status.in_(ACTIVE_VISIT_STATUSES) & Visit.started_at.is_(None)
    statement = select(Visit).where(
        Visit.plan_id == plan.id,
        is_unstarted | Visit.needs_follow_up,
        Visit.id.not_in(select(revisions.c.id)),
    )
    for visit in await context.session.scalars(add_row_lock(statement.order_by(Visit.id), Visit)):
        if visit.needs_follow_up:
            visit.needs_follow_up = False
            publish_visit_change(context, visit)
        else:
            cancel_visit(context, visit)
        # Frees the occurrence, so that resuming the plan can book it again.
        visit.occurrence_date = None
