"""Raising, withdrawing and closing leak alerts. Whoever assesses a reading locks its property."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from jacaranda.core.localization import translate_text
from jacaranda.models.home_care import (
    DEFAULT_DAILY_ALLOWANCE_LITRES,
    CareSettings,
    LeakAlert,
    OccupancyPeriod,
)
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.price_items import Category
from jacaranda.models.properties import Property
from jacaranda.models.requests import Urgency
from jacaranda.models.users import Role, User
from jacaranda.models.visit_reports import Reading
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.home_care import LeakAlertResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.notifications import (
    EmailPolicy,
    NotificationKind,
    notify_support,
    notify_user,
)
from jacaranda.services.properties import get_property
from jacaranda.services.requests import insert_request
from jacaranda.services.scopes import build_property_scope, get_scoped_record
from jacaranda.services.water_usage import measure_usage_period

LEAK_SUSPECTED = NotificationKind(
    "home_care.leak_suspected", NotificationTopic.ALERTS, "leak-alerts", EmailPolicy.ALWAYS
)


async def get_daily_allowance_litres(context: Context, property_id: UUID) -> int:
    litres = await context.session.scalar(
        select(CareSettings.daily_allowance_litres).filter_by(property_id=property_id)
    )
    return DEFAULT_DAILY_ALLOWANCE_LITRES if litres is None else litres


async def list_stays(context: Context, property_id: UUID) -> Sequence[OccupancyPeriod]:
    statement = select(OccupancyPeriod).filter_by(property_id=property_id)
    return (await context.session.scalars(statement)).all()


def _publish_alert_change(context: Context, alert: LeakAlert) -> None:
    publish_invalidation(context, "leak-alerts", alert.id, [alert.property.owner_id])


async def _find_excess(context: Context, reading: Reading) -> tuple[int, int] | None:
    """Return the allowed litres and the empty days if `reading` indicates a leak."""
    if reading.used_litres is None or reading.previous_taken_at is None:
        return None
    stays = await list_stays(context, reading.property_id)
    period = measure_usage_period(reading.previous_taken_at, reading.taken_at, stays)
    allowance_litres = await get_daily_allowance_litres(context, reading.property_id)
    allowed_litres = period.calculate_allowed_litres(allowance_litres)
    if period.empty_day_count and reading.used_litres > allowed_litres:
        return allowed_litres, period.empty_day_count
    return None


async def assess_reading(context: Context, home: Property, reading: Reading) -> None:
    """Raise the alert of `reading`, update it, or resolve it if the excess is gone."""
    alert = await context.session.scalar(select(LeakAlert).filter_by(reading_id=reading.id))
    excess = await _find_excess(context, reading)
    if excess is None:
        if alert and alert.resolved_at is None:
            alert.resolved_at = context.now
            _publish_alert_change(context, alert)
        return
    alert = alert or LeakAlert(property=home, reading=reading, created_at=context.now)
    is_raised = alert.allowed_litres is None or (alert.resolved_at and not alert.request_id)
    alert.allowed_litres, alert.empty_day_count = excess
    context.session.add(alert)
    _publish_alert_change(context, alert)
    if is_raised:
        alert.resolved_at = alert.acknowledged_at = None
        parameters = {"property_name": home.name, "litres": reading.used_litres}
        notify_user(context, home.owner_id, LEAK_SUSPECTED, alert.id, **parameters)
        await notify_support(context, LEAK_SUSPECTED, alert.id, **parameters)


async def reassess_open_alerts(context: Context, home: Property) -> None:
    """A stay or an allowance that the owner enters afterwards can explain the consumption."""
    statement = select(LeakAlert).filter_by(property_id=home.id, resolved_at=None)
    for alert in (await context.session.scalars(statement)).all():
        await assess_reading(context, home, alert.reading)


async def _get_alert(context: Context, actor: Actor, alert_id: UUID) -> LeakAlert:
    scope = exists().where(Property.id == LeakAlert.property_id, build_property_scope(actor))
    return await get_scoped_record(context, LeakAlert, alert_id, scope)


async def _lock_alert(context: Context, actor: Actor, alert_id: UUID) -> LeakAlert:
    alert = await _get_alert(context, actor, alert_id)
    await get_property(context, actor, alert.property_id, lock=True)
    await context.session.refresh(alert)
    return alert


async def get_leak_alert(context: Context, actor: Actor, alert_id: UUID) -> LeakAlertResponse:
    alert = await _get_alert(context, actor, alert_id)
    owner = await context.session.get_one(User, alert.property.owner_id)
    return LeakAlertResponse.model_validate(
        get_record_fields(LeakAlertResponse, alert.reading)
        | get_record_fields(LeakAlertResponse, alert)
        | {"owner_id": owner.id, "owner_name": owner.name, "owner_phone": owner.phone}
    )


async def dismiss_leak_alert(context: Context, actor: Actor, alert_id: UUID) -> UUID:
    """The owner resolves the alert. Support only takes it off the staff queue."""
    alert = await _lock_alert(context, actor, alert_id)
    if actor.role is Role.SUPPORT:
        alert.acknowledged_at = alert.acknowledged_at or context.now
    else:
        alert.resolved_at = alert.resolved_at or context.now
    _publish_alert_change(context, alert)
    return alert.id


async def create_leak_request(context: Context, owner: Actor, alert_id: UUID) -> UUID:
    """Ask for a plumber, once per alert. Return the request's id."""
    alert = await _lock_alert(context, owner, alert_id)
    if alert.request_id:
        return alert.request_id
    photo_key, litres = alert.reading.photo_key, alert.reading.used_litres or 0
    request = await insert_request(
        context,
        owner,
        alert.property_id,
        [photo_key] if photo_key else [],
        description=translate_text(owner.locale, "home_care.leak_request", litres=litres),
        category=Category.PLUMBING,
        urgency=Urgency.HIGH,
    )
    alert.request_id, alert.resolved_at = request.id, alert.resolved_at or context.now
    _publish_alert_change(context, alert)
    return request.id
