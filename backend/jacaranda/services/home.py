"""Everything that the owner's Home screen shows."""

from sqlalchemy import exists, func, literal, select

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
from jacaranda.services.visit_views import build_visit_summary, select_visit_summaries

MAX_SECTION_ITEM_COUNT = 20


async def _list_properties(context: Context, owner: Actor) -> list[HomeProperty]:
    are_keys_held = exists().where(KeyHolding.property_id == Property.id, KeyHolding.is_in_custody)
    last_visit_on = select(func.max(LogEntry.date)).where(
        LogEntry.property_id == Property.id, LogEntry.visit_id.is_not(None)
    )
    result = await context.session.execute(
        select(Property, *build_care_columns(context.now))
        .add_columns(are_keys_held.label("are_keys_held"), last_visit_on.label("last_visit_on"))
        .where(Property.owner_id == owner.id)
        .order_by(Property.id)
        .limit(MAX_SECTION_ITEM_COUNT)
    )
    return [
        HomeProperty.model_validate(
            get_record_fields(HomeProperty, row.Property)
            | get_record_fields(HomeProperty, row)
            | {"care": build_care_status(row, context.now)}
        )
        for row in result
    ]


async def _list_actions(context: Context, owner: Actor) -> list[OwnerAction]:
    open_quotes = (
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
        .where(ServiceRequest.owner_id == owner.id, ServiceRequest.status == RequestStatus.QUOTED)
        .where(Quote.status == QuoteStatus.SENT, Quote.expires_at > context.now)
    )
    finished_visits = (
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
        .where(Visit.owner_id == owner.id, Visit.status == VisitStatus.FINISHED)
    )
    return [
        OwnerAction.model_validate(row)
        for statement in (open_quotes, finished_visits)
        for row in await context.session.execute(
            statement.order_by("due_at").limit(MAX_SECTION_ITEM_COUNT)
        )
    ]


async def get_home(context: Context, owner: Actor) -> HomeResponse:
    visit_rows = await context.session.execute(
        select_visit_summaries()
        .where(Visit.owner_id == owner.id, Visit.status.in_(ACTIVE_VISIT_STATUSES))
        .order_by(Visit.scheduled_at)
        .limit(MAX_SECTION_ITEM_COUNT)
    )
    catalogue = await get_catalogue(context)
    return HomeResponse(
        upcoming_visits=[build_visit_summary(context, row) for row in visit_rows],
        properties=await _list_properties(context, owner),
        actions=await _list_actions(context, owner),
        catalogue=catalogue,
        home_check_cents=await find_home_check_cents(context, catalogue.callout_cents),
    )
