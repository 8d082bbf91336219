"""The owner's care settings and stays, and the reminder of the insurance interval."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select, true

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.errors import InvalidInputError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.home_care import CareSettings, OccupancyPeriod
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.properties import Property
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.base import Page
from jacaranda.schemas.home_care import (
    CareSettingsPatch,
    CareStatus,
    OccupancyInput,
    OccupancyResponse,
)
from jacaranda.services.care_status import get_care_status
from jacaranda.services.checklists import publish_report_change
from jacaranda.services.context import Actor, Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.events import publish_invalidation
from jacaranda.services.leak_alerts import reassess_open_alerts
from jacaranda.services.notifications import (
    EmailPolicy,
    NotificationKind,
    notify_support,
    notify_user,
)
from jacaranda.services.properties import get_property
from jacaranda.services.scopes import build_property_scope, get_scoped_record

REMINDER_TIME_OF_DAY = timedelta(hours=10)
REMINDER_REPEAT_DAYS = 7
TOPIC, ALWAYS = NotificationTopic.REMINDERS, EmailPolicy.ALWAYS
# The id of a "home-checks" notification is that of the property.
CHECK_DUE = NotificationKind("home_care.check_due", TOPIC, "home-checks", ALWAYS)
CHECK_OVERDUE = NotificationKind("home_care.check_overdue", TOPIC, "home-checks", ALWAYS)
CHECK_NOT_BOOKED = NotificationKind("home_care.check_not_booked", TOPIC, "requests", ALWAYS)


async def update_care_settings(
    context: Context, owner: Actor, property_id: UUID, patch: CareSettingsPatch
) -> None:
    home = await get_property(context, owner, property_id, lock=True)
    statement = select(CareSettings).filter_by(property_id=property_id)
    settings = await context.session.scalar(statement) or CareSettings(property_id=property_id)
    if patch.daily_allowance_litres is not None:
        settings.daily_allowance_litres = patch.daily_allowance_litres
    interval_days = patch.inspection_interval_days
    is_interval_sent = "inspection_interval_days" in patch.model_fields_set
    if is_interval_sent and interval_days != settings.inspection_interval_days:
        settings.inspection_interval_days = interval_days
        settings.reminder_due_at = context.now if interval_days else None
    context.session.add(settings)
    await reassess_open_alerts(context, home)
    publish_invalidation(context, "properties", property_id, [owner.id])


async def _publish_occupancy_change(context: Context, home: Property) -> None:
    publish_invalidation(context, "properties", home.id, [home.owner_id])
    for visit in await context.session.scalars(
        select(Visit).where(Visit.property_id == home.id, Visit.status.in_(ACTIVE_VISIT_STATUSES))
    ):
        publish_report_change(context, visit)


async def create_occupancy_period(
    context: Context, owner: Actor, property_id: UUID, form: OccupancyInput
) -> UUID:
    """Store the stay, merged with any that it overlaps."""
    home = await get_property(context, owner, property_id, lock=True)
    if form.end_date < form.start_date:
        detail = f"end_date={form.end_date} is before start_date={form.start_date}"
        raise InvalidInputError("end_before_start", detail, "endDate")
    result = await context.session.execute(
        delete(OccupancyPeriod)
        .filter_by(property_id=property_id)
        .where(OccupancyPeriod.start_date <= form.end_date)
        .where(OccupancyPeriod.end_date >= form.start_date)
        .returning(OccupancyPeriod.start_date, OccupancyPeriod.end_date)
    )
    dates = [form.start_date, form.end_date, *(day for row in result for day in row)]
    period = OccupancyPeriod(property_id=property_id, start_date=min(dates), end_date=max(dates))
    context.session.add(period)
    await reassess_open_alerts(context, home)
    await _publish_occupancy_change(context, home)
    return period.id


async def get_occupancy_period(
    context: Context, actor: Actor, period_id: UUID
) -> OccupancyResponse:
    scope = exists().where(Property.id == OccupancyPeriod.property_id, build_property_scope(actor))
    period = await get_scoped_record(context, OccupancyPeriod, period_id, scope)
    return OccupancyResponse.model_validate(period)


async def delete_occupancy_period(
    context: Context, owner: Actor, property_id: UUID, period_id: UUID
) -> None:
    home = await get_property(context, owner, property_id, lock=True)
    statement = delete(OccupancyPeriod).filter_by(id=period_id, property_id=property_id)
    if not await context.session.scalar(statement.returning(OccupancyPeriod.id)):
        raise NotFoundError("OccupancyPeriod", period_id)
    await _publish_occupancy_change(context, home)


async def list_occupancy_periods(
    context: Context, actor: Actor, property_id: UUID, page: PageQuery
) -> Page[OccupancyResponse]:
    await get_property(context, actor, property_id)
    statement = select(OccupancyPeriod).filter_by(property_id=property_id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [OccupancyPeriod.start_date, OccupancyPeriod.id]
    )
    items = [OccupancyResponse.model_validate(row.OccupancyPeriod) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def _send_reminder(context: Context, property_id: UUID, status: CareStatus) -> None:
    home = await context.session.get_one(Property, property_id)
    parameters = {"property_name": home.name, "due_on": status.check_due_on}
    if request_id := status.open_check_request_id:
        notify_user(context, home.owner_id, CHECK_NOT_BOOKED, request_id, **parameters)
        await notify_support(context, CHECK_NOT_BOOKED, request_id, **parameters)
    else:
        kind = CHECK_OVERDUE if (status.days_left or 0) < 0 else CHECK_DUE
        notify_user(context, home.owner_id, kind, property_id, **parameters)


async def send_next_check_reminder(context: Context) -> bool:
    """Review one property whose turn has come. Return False when none is due."""
    statement = select(CareSettings).where(CareSettings.reminder_due_at <= context.now)
    settings = await find_due_record(context, CareSettings, statement)
    if settings is None:
        return False
    status = await get_care_status(context, settings.property_id, true())
    if status.needs_booking:
        await _send_reminder(context, settings.property_id, status)
    delay = timedelta(days=REMINDER_REPEAT_DAYS if status.needs_booking else 1)
    next_day_start = get_business_day_start(get_business_date(context.now) + delay)
    settings.reminder_due_at = next_day_start + REMINDER_TIME_OF_DAY
    return True
