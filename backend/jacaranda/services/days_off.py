"""The days on which a crew member does not work. They warn, and block no assignment."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, select, true

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import InvalidInputError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.days_off import DaysOff
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import Page
from jacaranda.schemas.schedule import DaysOffInput, DaysOffResponse
from jacaranda.services.context import Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.scopes import Scope, get_scoped_record


def build_overlap_condition(start_date: date, end_date: date) -> Scope:
    return (DaysOff.start_date <= end_date) & (DaysOff.end_date >= start_date)


async def list_days_off(context: Context, crew_id: UUID, page: PageQuery) -> Page[DaysOffResponse]:
    """List the current and future periods, earliest first."""
    statement = select(DaysOff).where(
        DaysOff.crew_id == crew_id, DaysOff.end_date >= get_business_date(context.now)
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [DaysOff.start_date, DaysOff.id], descending=False
    )
    items = [DaysOffResponse.model_validate(row.DaysOff) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_days_off(context: Context, days_off_id: UUID) -> DaysOffResponse:
    period = await get_scoped_record(context, DaysOff, days_off_id, true())
    return DaysOffResponse.model_validate(period)


async def create_days_off(context: Context, form: DaysOffInput) -> UUID:
    """Store the period, merged with those of the crew member that it overlaps."""
    if form.end_date < form.start_date:
        detail = f"end_date={form.end_date} is before start_date={form.start_date}"
        raise InvalidInputError("end_before_start", detail, "endDate")
    if form.end_date < get_business_date(context.now):
        detail = f"end_date={form.end_date} is before today"
        raise InvalidInputError("date_in_past", detail, "endDate")
    # The lock serializes the merges of one crew member's periods.
    await get_scoped_record(context, User, form.crew_id, User.role == Role.CREW, lock=True)
    is_overlapped = build_overlap_condition(form.start_date, form.end_date)
    overlapped = await context.session.execute(
        delete(DaysOff)
        .where(DaysOff.crew_id == form.crew_id, is_overlapped)
        .returning(DaysOff.start_date, DaysOff.end_date)
    )
    dates = [form.start_date, form.end_date, *(day for row in overlapped for day in row)]
    period = DaysOff(crew_id=form.crew_id, start_date=min(dates), end_date=max(dates))
    context.session.add(period)
    publish_invalidation(context, "days-off", period.id, [])
    return period.id


async def delete_days_off(context: Context, days_off_id: UUID) -> None:
    period = await get_scoped_record(context, DaysOff, days_off_id, true(), lock=True)
    await context.session.delete(period)
    publish_invalidation(context, "days-off", period.id, [])
