"""Everything that the owner's Home screen shows."""

from datetime import date
from functools import lru_cache, partial

from sqlalchemy import Uuid, bindparam, exists, func, literal, select

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.pagination import AnySelect
from jacaranda.models.key_holdings import KeyHolding
from jacaranda.models.log_entries import LogEntry
from jacaranda.models.properties import Property
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.home import HomeProperty, HomeResponse, OwnerAction, OwnerActionKind
from jacaranda.services.care_status import build_care_columns, build_care_status
from jacaranda.services.catalogue import get_catalogue
from jacaranda.services.context import Actor, Context
from jacaranda.services.home_checks import find_home_check_cents
from jacaranda.services.visit_views import AnyRow, build_visit_summary, select_visit_summaries

MAX_SECTION_ITEM_COUNT = 20

_OWNER_ID = bindparam("owner_id", type_=Uuid)
_SELECT_OPEN_QUOTES = (
    select(
        literal(OwnerActionKind.ACCEPT_QUOTE.value).label("kind"),
        ServiceRequest.id.label("request_id"),
        ServiceRequest.category,
        ServiceRequest.description,
        Property.name.label("property_name"),
        Quote.total_cents,
        Quote.expires_at.label("due_at"),
    )
    .join(Quote, Quote.request_id == ServiceRequest.id)
    .join(Property, Property.id == ServiceRequest.property_id)
    .where(ServiceRequest.owner_id == _OWNER_ID, ServiceRequest.status == RequestStatus.QUOTED)
    .where(Quote.status == QuoteStatus.SENT, Quote.expires_at > bindparam("now"))
)
_SELECT_FINISHED_VISITS = (
    select(
        literal(OwnerActionKind.APPROVE_WORK.value).label("kind"),
        Visit.request_id,
        Visit.id.label("visit_id"),
        Visit.category,
        ServiceRequest.description,
        Property.name.label("property_name"),
        Visit.approval_due_at.label("due_at"),
    )
    .outerjoin(ServiceRequest, ServiceRequest.id == Visit.request_id)
    .join(Property, Property.id == Visit.property_id)
    .where(Visit.owner_id == _OWNER_ID, Visit.status == VisitStatus.FINISHED)
)
_ACTION_STATEMENTS = [
    statement.order_by("due_at").limit(MAX_SECTION_ITEM_COUNT)
    for statement in (_SELECT_OPEN_QUOTES, _SELECT_FINISHED_VISITS)
]
_SELECT_ACTIVE_VISITS = (
    select_visit_summaries()
    .where(Visit.owner_id == _OWNER_ID, Visit.status.in_(ACTIVE_VISIT_STATUSES))
    .order_by(Visit.scheduled_at)
    .limit(MAX_SECTION_ITEM_COUNT)
)


@lru_cache(maxsize=1)
def _select_properties(today: date) -> AnySelect:
    are_keys_held = exists().where(KeyHolding.property_id == Property.id, KeyHolding.is_in_custody)
    last_visit_on = select(func.max(LogEntry.date)).where(
        LogEntry.property_id == Property.id, LogEntry.visit_id.is_not(None)
    )
    return (
        select(Property, *build_care_columns(get_business_day_start(today)))
        .add_columns(are_keys_held.label("are_keys_held"), last_visit_on.label("last_visit_on"))
        .where(Property.owner_id == _OWNER_ID)
        .order_by(Property.id)
        .limit(MAX_SECTION_ITEM_COUNT)
    )


def _build_home_property(context: Context, row: AnyRow) -> HomeProperty:
    fields = get_record_fields(HomeProperty, row.Property) | get_record_fields(HomeProperty, row)
    return HomeProperty.model_validate(fields | {"care": build_care_status(row, context.now)})


async def get_home(context: Context, owner: Actor) -> HomeResponse:
    execute = partial(context.session.execute, params={"owner_id": owner.id, "now": context.now})
    property_rows = await execute(_select_properties(get_business_date(context.now)))
    visit_rows = await execute(_SELECT_ACTIVE_VISITS)
    action_rows = [row for statement in _ACTION_STATEMENTS for row in await execute(statement)]
    catalogue = await get_catalogue(context)
    return HomeResponse(
        properties=[_build_home_property(context, row) for row in property_rows],
        upcoming_visits=[build_visit_summary(context, row) for row in visit_rows],
        actions=[OwnerAction.model_validate(row) for row in action_rows],
        catalogue=catalogue,
        home_check_cents=await find_home_check_cents(context, catalogue.callout_cents),
    )
