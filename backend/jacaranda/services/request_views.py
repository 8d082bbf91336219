"""Reads of service requests."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select

from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import AnySelect, CompiledList, PageQuery
from jacaranda.models.professionals import Professional
from jacaranda.models.properties import Property
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import (
    CLOSED_REQUEST_STATUSES,
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from jacaranda.models.threads import ChatThread
from jacaranda.models.users import Role, User
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.quotes import QuoteResponse
from jacaranda.schemas.requests import RequestAction, RequestDetail, RequestSummary
from jacaranda.schemas.visits import VisitAction, VisitDetail
from jacaranda.services.approvals import MIN_CLOSABLE_REVISION_COUNT
from jacaranda.services.context import Actor, Context
from jacaranda.services.quotes import build_quote_response, select_latest_quote
from jacaranda.services.requests import is_cancellable
from jacaranda.services.scopes import build_request_scope, create_placeholder_actor
from jacaranda.services.visit_views import find_visit_details

_SELECT_SUMMARIES = select(
    ServiceRequest.id,
    ServiceRequest.property_id,
    Property.name.label("property_name"),
    ServiceRequest.description,
    ServiceRequest.photo_keys,
    ServiceRequest.category,
    ServiceRequest.urgency,
    ServiceRequest.status,
    ServiceRequest.created_at,
).join(Property)


@cache
def _compile_request_list(role: Role, *, by_status: bool, by_owner: bool) -> CompiledList:
    statement = _SELECT_SUMMARIES.where(build_request_scope(create_placeholder_actor(role)))
    if by_status:
        statement = statement.where(
            ServiceRequest.status == any_(bindparam("statuses", type_=ARRAY(Text)))
        )
    if by_owner:
        statement = statement.where(ServiceRequest.owner_id == bindparam("owner_id"))
    return CompiledList(statement, [ServiceRequest.id])


async def list_requests(
    context: Context,
    actor: Actor,
    page: PageQuery,
    statuses: Sequence[RequestStatus],
    owner_id: UUID | None,
) -> Page[RequestSummary]:
    request_list = _compile_request_list(
        actor.role, by_status=bool(statuses), by_owner=bool(owner_id)
    )
    fields = await request_list.fetch_page(
        context.runtime.database, page, actor_id=actor.id, statuses=statuses, owner_id=owner_id
    )
    return Page[RequestSummary].model_validate(fields)


def _list_allowed_actions(
    actor: Actor,
    request: ServiceRequest,
    quote: QuoteResponse | None,
    visits: Sequence[VisitDetail],
) -> list[RequestAction]:
    is_quoted = request.status is RequestStatus.QUOTED
    is_quote_open = is_quoted and quote is not None and quote.status is QuoteStatus.SENT
    needs_follow_up = any(VisitAction.BOOK_FOLLOW_UP in visit.allowed_actions for visit in visits)
    if actor.role is Role.OWNER:
        conditions = {
            RequestAction.ACCEPT_QUOTE: is_quote_open,
            RequestAction.DECLINE_QUOTE: is_quote_open,
            RequestAction.REQUEST_NEW_QUOTE: is_quoted and not is_quote_open,
        }
    else:
        conditions = {
            RequestAction.TRIAGE: request.status not in CLOSED_REQUEST_STATUSES,
            RequestAction.SEND_QUOTE: is_quoted or request.status is RequestStatus.SUBMITTED,
            RequestAction.SCHEDULE_VISIT: needs_follow_up
            or request.status is RequestStatus.ACCEPTED,
            RequestAction.CLOSE: needs_follow_up
            and request.revision_count >= MIN_CLOSABLE_REVISION_COUNT,
        }
    conditions[RequestAction.CANCEL] = is_cancellable(request)
    return [action for action, is_allowed in conditions.items() if is_allowed]


@cache
def _select_request_detail(role: Role) -> AnySelect:
    """Select one row for each status change of the request, oldest first."""
    latest_quote_id = select_latest_quote(bindparam("request_id")).with_only_columns(Quote.id)
    return (
        select(ServiceRequest, User.name, ChatThread.id, Professional, Quote, RequestStatusChange)
        .select_from(ServiceRequest)
        .join(User, User.id == ServiceRequest.owner_id)
        .join(ChatThread, ChatThread.request_id == ServiceRequest.id)
        .outerjoin(Professional, Professional.id == ServiceRequest.preferred_pro_id)
        .outerjoin(Quote, Quote.id == latest_quote_id.correlate(None).scalar_subquery())
        .join(RequestStatusChange, RequestStatusChange.request_id == ServiceRequest.id)
        .where(ServiceRequest.id == bindparam("request_id"))
        .where(build_request_scope(create_placeholder_actor(role)))
        .order_by(RequestStatusChange.at, RequestStatusChange.id)
    )


async def get_request_detail(context: Context, actor: Actor, request_id: UUID) -> RequestDetail:
    result = await context.session.execute(
        _select_request_detail(actor.role), {"request_id": request_id, "actor_id": actor.id}
    )
    rows = result.all()
    if not rows:
        raise NotFoundError("ServiceRequest", request_id)
    request, owner_name, thread_id, preferred_professional, latest_quote, _ = rows[0]
    quote = build_quote_response(context, actor, latest_quote) if latest_quote else None
    visits = []
    if quote and quote.status is QuoteStatus.ACCEPTED:
        visits = await find_visit_details(context, actor, Visit.request_id == request_id)
    return RequestDetail.model_validate(
        get_record_fields(RequestDetail, request)
        | {
            "property_name": request.property.name,
            "owner_name": owner_name,
            "thread_id": thread_id,
            "preferred_professional": preferred_professional,
            "quote": quote,
            "visits": visits,
            "status_history": [row.RequestStatusChange for row in rows],
            "invoice": next((visit.invoice for visit in visits if visit.invoice), None),
            "allowed_actions": _list_allowed_actions(actor, request, quote, visits),
        }
    )
