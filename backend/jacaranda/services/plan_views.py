"""Reads of plans. A page of any size takes two statements."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.plans import Plan, PlanFrequency, PlanStatus
from jacaranda.models.price_items import PriceItem
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.models.visits import UPCOMING_VISIT_STATUSES, Visit
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.plans import PlanAction, PlanOffer, PlanPreview, PlanResponse, PlanVisit
from jacaranda.services import plans, pricing
from jacaranda.services.context import Actor, Context
from jacaranda.services.plan_occurrences import iterate_occurrences
from jacaranda.services.visit_views import build_visit_summary, select_visit_summaries

LISTED_VISIT_COUNT = 4
ACTION_STATUSES = {
    PlanAction.PAUSE: PlanStatus.PAUSED,
    PlanAction.RESUME: PlanStatus.ACTIVE,
    PlanAction.CANCEL: PlanStatus.CANCELLED,
}

AnyRow = Row[*tuple[Any, ...]]


async def preview_plans(
    context: Context, owner: Actor, frequency: PlanFrequency, start_date: date
) -> PlanPreview:
    statement = select(PriceItem.usage).where(PriceItem.active, PriceItem.usage.is_not(None))
    priced_usages = set(await context.session.scalars(statement))
    offers = []
    for plan_type, usage in plans.PRICE_USAGES.items():
        if usage in priced_usages:
            lines = await plans.get_plan_lines(context, plan_type)
            offers.append(
                PlanOffer(
                    type=plan_type,
                    lines=[pricing.build_line_response(line, owner.locale) for line in lines],
                    price_cents=pricing.calculate_total_cents(lines),
                )
            )
    occurrences = iterate_occurrences(start_date, frequency, after=context.now)
    return PlanPreview(offers=offers, visit_times=list(islice(occurrences, LISTED_VISIT_COUNT)))


def _select_plans(actor: Actor) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Plan,
            Property.name.label("property_name"),
            User.name.label("crew_name"),
            plans.IS_SUSPENDED.label("is_suspended"),
        )
        .join(Property, Property.id == Plan.property_id)
        .outerjoin(User, User.id == Plan.crew_id)
        .where(plans.build_plan_scope(actor))
    )


def _list_unbooked_visits(plan: Plan) -> list[PlanVisit]:
    if plan.next_occurrence_at is None:
        return []
    day_start = get_business_day_start(get_business_date(plan.next_occurrence_at))
    occurrences = iterate_occurrences(plan.start_date, plan.frequency, after=day_start)
    return [
        PlanVisit(visit_id=None, scheduled_at=instant)
        for instant in islice(occurrences, LISTED_VISIT_COUNT)
    ]


def _build_plan_response(actor: Actor, row: AnyRow, booked: list[PlanVisit]) -> PlanResponse:
    plan = row.Plan
    visits = sorted(booked + _list_unbooked_visits(plan), key=lambda visit: visit.scheduled_at)
    next_statuses = plans.PLAN_TRANSITIONS[plan.status]
    if row.is_suspended and actor.role is Role.OWNER:
        next_statuses = next_statuses - {PlanStatus.ACTIVE}
    lines = pricing.deserialize_lines(plan.lines)
    return PlanResponse.model_validate(
        get_record_fields(PlanResponse, plan)
        | get_record_fields(PlanResponse, row)
        | {
            "lines": [pricing.build_line_response(line, actor.locale) for line in lines],
            "next_visit_at": next(
                (visit.scheduled_at for visit in visits if not visit.is_overdue), None
            ),
            "upcoming_visits": visits[:LISTED_VISIT_COUNT],
            "allowed_actions": [
                action for action, status in ACTION_STATUSES.items() if status in next_statuses
            ],
        }
    )


async def _build_plan_responses(
    context: Context, actor: Actor, rows: Sequence[AnyRow]
) -> list[PlanResponse]:
    statement = select_visit_summaries().where(
        Visit.plan_id.in_([row.Plan.id for row in rows]), Visit.status.in_(UPCOMING_VISIT_STATUSES)
    )
    visits_by_plan = defaultdict(list)
    for visit_row in await context.session.execute(statement):
        visit = build_visit_summary(context, visit_row)
        visits_by_plan[visit.plan_id].append(
            PlanVisit(
                visit_id=visit.id, scheduled_at=visit.scheduled_at, is_overdue=visit.is_overdue
            )
        )
    return [_build_plan_response(actor, row, visits_by_plan[row.Plan.id]) for row in rows]


async def get_plan(context: Context, actor: Actor, plan_id: UUID) -> PlanResponse:
    rows = (await context.session.execute(_select_plans(actor).where(Plan.id == plan_id))).all()
    if not rows:
        raise NotFoundError("Plan", plan_id)
    return (await _build_plan_responses(context, actor, rows))[0]


async def list_plans(
    context: Context, actor: Actor, page: PageQuery, owner_id: UUID | None
) -> Page[PlanResponse]:
    statement = _select_plans(actor)
    if owner_id:
        statement = statement.where(Plan.owner_id == owner_id)
    rows, next_cursor = await fetch_page(context.session, statement, page, [Plan.id])
    return Page(items=await _build_plan_responses(context, actor, rows), next_cursor=next_cursor)
