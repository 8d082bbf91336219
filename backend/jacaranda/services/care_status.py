"""Where a property stands: its last and next inspection, its occupancy and any leak alert."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Label, Row, Select, func, select

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.errors import NotFoundError
from jacaranda.models.home_care import (
    DEFAULT_DAILY_ALLOWANCE_LITRES,
    CareSettings,
    LeakAlert,
    OccupancyPeriod,
)
from jacaranda.models.plans import Plan, PlanStatus, PlanType
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.visit_evidence import EventFlag, VisitEvent, VisitEventType
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.home_care import CareStatus
from jacaranda.services.context import Context
from jacaranda.services.scopes import Scope

MAX_REMINDER_LEAD_DAYS = 7
PERFORMED_VISIT_STATUSES = (
    VisitStatus.FINISHED,
    VisitStatus.APPROVED,
    VisitStatus.REVISION_REQUESTED,
)
ORDERED_STATUSES = (RequestStatus.ACCEPTED, RequestStatus.SCHEDULED, RequestStatus.IN_PROGRESS)

AnyRow = Row[*tuple[Any, ...]]


def select_finish_time() -> Select[datetime]:
    """Select the latest Finish of `Visit`, at its capture time unless that follows its receipt."""
    return select(func.max(func.least(VisitEvent.at, VisitEvent.received_at))).where(
        VisitEvent.visit_id == Visit.id,
        VisitEvent.type == VisitEventType.FINISH,
        VisitEvent.flag.is_distinct_from(EventFlag.ASSIGNMENT_ENDED),
    )


def build_care_columns(now: datetime) -> list[Label[Any]]:
    """Return the columns that a statement on `Property` selects for `build_care_status`."""
    today = get_business_date(now)
    day_start = get_business_day_start(today)
    has_settings = CareSettings.property_id == Property.id
    is_stay = OccupancyPeriod.property_id == Property.id
    is_inspection = (Visit.property_id == Property.id) & (Visit.category == Category.INSPECTION)
    subqueries = {
        "allowance_litres": select(CareSettings.daily_allowance_litres).where(has_settings),
        "interval_days": select(CareSettings.inspection_interval_days).where(has_settings),
        "last_checked_at": select_finish_time().where(
            is_inspection, Visit.status.in_(PERFORMED_VISIT_STATUSES)
        ),
        "next_visit_at": select(func.min(Visit.scheduled_at)).where(
            is_inspection, Visit.status.in_(ACTIVE_VISIT_STATUSES), Visit.scheduled_at >= day_start
        ),
        "next_plan_visit_at": select(func.min(Plan.next_occurrence_at))
        .filter_by(type=PlanType.INSPECTION, status=PlanStatus.ACTIVE)
        .where(Plan.property_id == Property.id, Plan.next_occurrence_at >= day_start),
        "last_stay_end_date": select(func.max(OccupancyPeriod.end_date)).where(
            is_stay, OccupancyPeriod.start_date <= today
        ),
        "next_stay_start_date": select(func.min(OccupancyPeriod.start_date)).where(
            is_stay, OccupancyPeriod.start_date > today
        ),
        "open_check_request_id": select(ServiceRequest.id)
        .filter_by(category=Category.INSPECTION)
        .where(ServiceRequest.property_id == Property.id)
        .where(ServiceRequest.status.in_(ORDERED_STATUSES))
        .order_by(ServiceRequest.id)
        .limit(1),
        "open_leak_alert_id": select(LeakAlert.id)
        .where(LeakAlert.property_id == Property.id, LeakAlert.resolved_at.is_(None))
        .order_by(LeakAlert.id.desc())
        .limit(1),
    }
    return [subquery.correlate(Property).label(name) for name, subquery in subqueries.items()]


def _calculate_due_date(row: AnyRow, last_checked_on: date | None) -> date:
    """The interval runs from the last inspection or stay, or else from the registration."""
    known_dates: list[date] = [day for day in (last_checked_on, row.last_stay_end_date) if day]
    start_date = max(known_dates, default=get_business_date(row.Property.created_at))
    return start_date + timedelta(days=row.interval_days)


def _is_booking_needed(row: AnyRow, today: date, due_on: date, next_at: datetime | None) -> bool:
    lead_time = timedelta(days=min(MAX_REMINDER_LEAD_DAYS, row.interval_days // 2))
    # Once the due date has passed, a visit within the lead time is the best that can be booked.
    deadline = due_on if due_on >= today else today + lead_time
    attended_dates = (next_at and get_business_date(next_at), row.next_stay_start_date)
    is_attended = any(day and day <= deadline for day in attended_dates)
    return due_on - today <= lead_time and not is_attended


def build_care_status(row: AnyRow, now: datetime) -> CareStatus:
    today = get_business_date(now)
    last_checked_on = row.last_checked_at and get_business_date(row.last_checked_at)
    next_check_at = min(filter(None, (row.next_visit_at, row.next_plan_visit_at)), default=None)
    due_on = _calculate_due_date(row, last_checked_on) if row.interval_days else None
    has_allowance = row.allowance_litres is not None
    return CareStatus(
        daily_allowance_litres=(
            row.allowance_litres if has_allowance else DEFAULT_DAILY_ALLOWANCE_LITRES
        ),
        inspection_interval_days=row.interval_days,
        last_checked_on=last_checked_on,
        check_due_on=due_on,
        days_left=(due_on - today).days if due_on else None,
        next_check_at=next_check_at,
        needs_booking=bool(due_on and _is_booking_needed(row, today, due_on, next_check_at)),
        open_check_request_id=row.open_check_request_id,
        is_occupied=bool(row.last_stay_end_date and row.last_stay_end_date >= today),
        open_leak_alert_id=row.open_leak_alert_id,
    )


async def get_care_status(context: Context, property_id: UUID, scope: Scope) -> CareStatus:
    statement = select(Property, *build_care_columns(context.now))
    result = await context.session.execute(statement.where(Property.id == property_id, scope))
    row = result.first()
    if row is None:
        raise NotFoundError("Property", property_id)
    return build_care_status(row, context.now)
