from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, Select, select, update

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError, InvalidInputError, NotFoundError
from jacaranda.models.price_items import PriceItem
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import RequestStatus, ServiceRequest
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.quotes import QuoteInput, QuoteResponse
from jacaranda.services import job_notifications, pricing
from jacaranda.services.catalogue import get_callout_line
from jacaranda.services.context import Actor, Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.events import publish_invalidation
from jacaranda.services.invoices import check_billing_details
from jacaranda.services.notifications import notify_user
from jacaranda.services.pricing import PricedLine
from jacaranda.services.request_transitions import (
    build_state_error,
    change_request_status,
    lock_request,
)
from jacaranda.services.scopes import add_row_lock, build_request_scope, get_scoped_record

QUOTE_VALIDITY = timedelta(days=14)
MAX_QUOTE_TOTAL_CENTS = 100_000_000


def get_quote_status(quote: Quote, now: datetime) -> QuoteStatus:
    """A quote expires at `expires_at`, whether or not the scheduler has recorded that yet."""
    is_lapsed = quote.status is QuoteStatus.SENT and quote.expires_at <= now
    return QuoteStatus.EXPIRED if is_lapsed else quote.status


def get_billable_lines(quote: Quote) -> list[PricedLine]:
    callout_line = pricing.create_callout_line(quote.callout_cents, quote.callout_vat_rate)
    return [*pricing.deserialize_lines(quote.lines), callout_line]


def build_quote_response(context: Context, actor: Actor, quote: Quote) -> QuoteResponse:
    lines = pricing.deserialize_lines(quote.lines)
    return QuoteResponse.model_validate(
        get_record_fields(QuoteResponse, quote)
        | {
            "lines": [pricing.build_line_response(line, actor.locale) for line in lines],
            "status": get_quote_status(quote, context.now),
        }
    )


async def get_quote(context: Context, actor: Actor, quote_id: UUID) -> QuoteResponse:
    scope = select(ServiceRequest.id).where(
        ServiceRequest.id == Quote.request_id, build_request_scope(actor)
    )
    quote = await get_scoped_record(context, Quote, quote_id, scope.exists())
    return build_quote_response(context, actor, quote)


def select_latest_quote(request_id: UUID | BindParameter[UUID]) -> Select[Quote]:
    statement = select(Quote).filter_by(request_id=request_id)
    return statement.order_by(Quote.sent_at.desc(), Quote.id.desc()).limit(1)


async def _price_lines(context: Context, form: QuoteInput) -> list[PricedLine]:
    quantities: Counter[str] = Counter()
    for line in form.lines:
        quantities[line.code] += line.qty
    statement = select(PriceItem).where(PriceItem.code.in_(quantities), PriceItem.active)
    items = {item.code: item for item in await context.session.scalars(statement)}
    if unknown_codes := [code for code in quantities if code not in items]:
        detail = f"codes={unknown_codes} match no active price item"
        raise InvalidInputError("unknown_price_item", detail, "lines")
    return [pricing.create_item_line(items[code], qty) for code, qty in quantities.items()]


async def _expire_sent_quote(context: Context, request_id: UUID) -> None:
    await context.session.execute(
        update(Quote)
        .filter_by(request_id=request_id, status=QuoteStatus.SENT)
        .values(status=QuoteStatus.EXPIRED)
    )


async def insert_quote(
    context: Context, request: ServiceRequest, lines: Sequence[PricedLine]
) -> Quote:
    """Quote `lines` plus the call-out fee on the locked `request`, replacing any open quote."""
    callout_line = await get_callout_line(context)
    total_cents = pricing.calculate_total_cents([*lines, callout_line])
    if total_cents > MAX_QUOTE_TOTAL_CENTS:
        detail = f"total_cents={total_cents} exceeds {MAX_QUOTE_TOTAL_CENTS}"
        raise InvalidInputError("quote_too_large", detail, "lines")
    change_request_status(context, request, RequestStatus.QUOTED)
    await _expire_sent_quote(context, request.id)
    quote = Quote(
        request_id=request.id,
        lines=pricing.serialize_lines(lines),
        callout_cents=callout_line.unit_cents,
        callout_vat_rate=callout_line.vat_rate,
        total_cents=total_cents,
        vat_cents=pricing.calculate_vat_cents([*lines, callout_line]),
        status=QuoteStatus.SENT,
        sent_at=context.now,
        expires_at=context.now + QUOTE_VALIDITY,
    )
    context.session.add(quote)
    return quote


async def send_quote(context: Context, agent: Actor, request_id: UUID, form: QuoteInput) -> UUID:
    request = await lock_request(context, agent, request_id)
    quote = await insert_quote(context, request, await _price_lines(context, form))
    request.triaged_at = context.now
    notify_user(
        context,
        request.owner_id,
        job_notifications.QUOTE_SENT,
        request.id,
        property_name=request.property.name,
        total_cents=quote.total_cents,
        expires_on=get_business_date(quote.expires_at),
    )
    return quote.id


async def _lock_open_quote(
    context: Context, owner: Actor, quote_id: UUID
) -> tuple[Quote, ServiceRequest]:
    request_id = select(Quote.request_id).filter_by(id=quote_id).scalar_subquery()
    statement = select(ServiceRequest).where(
        ServiceRequest.id == request_id, build_request_scope(owner)
    )
    request = await context.session.scalar(add_row_lock(statement, ServiceRequest))
    if request is None:
        raise NotFoundError("Quote", quote_id)
    quote = await context.session.get_one(Quote, quote_id, populate_existing=True)
    if get_quote_status(quote, context.now) is QuoteStatus.EXPIRED:
        detail = f"quote_id={quote_id} was replaced, or expired at {quote.expires_at.isoformat()}"
        raise ConflictError("quote_expired", detail)
    if quote.status is not QuoteStatus.SENT:
        raise build_state_error(request, f"answer quote_id={quote_id} with status={quote.status}")
    return quote, request


async def accept_quote(context: Context, owner: Actor, quote_id: UUID) -> UUID:
    quote, request = await _lock_open_quote(context, owner, quote_id)
    change_request_status(context, request, RequestStatus.ACCEPTED)
    await check_billing_details(context, owner.id, quote.total_cents)
    quote.status, quote.accepted_at = QuoteStatus.ACCEPTED, context.now
    return quote.id


async def decline_quote(context: Context, owner: Actor, quote_id: UUID) -> UUID:
    quote, request = await _lock_open_quote(context, owner, quote_id)
    change_request_status(context, request, RequestStatus.DECLINED)
    quote.status = QuoteStatus.DECLINED
    return quote.id


async def request_new_quote(context: Context, owner: Actor, request_id: UUID) -> UUID:
    request = await lock_request(context, owner, request_id)
    quote = await context.session.scalar(select_latest_quote(request_id))
    if quote is None or get_quote_status(quote, context.now) is not QuoteStatus.EXPIRED:
        raise build_state_error(request, "get a new quote unless its quote has expired")
    change_request_status(context, request, RequestStatus.SUBMITTED)
    await _expire_sent_quote(context, request_id)
    return request.id


async def expire_next_quote(context: Context) -> bool:
    """Record the expiry of one lapsed quote. Return False when none is due."""
    is_lapsed = (Quote.status == QuoteStatus.SENT) & (Quote.expires_at <= context.now)
    statement = select(ServiceRequest).join(Quote).where(is_lapsed)
    request = await find_due_record(context, ServiceRequest, statement)
    if request is None:
        return False
    # The quote may have changed between the statement's snapshot and the lock.
    if await context.session.scalar(
        update(Quote)
        .where(Quote.request_id == request.id, is_lapsed)
        .values(status=QuoteStatus.EXPIRED)
        .returning(Quote.id)
    ):
        publish_invalidation(context, "requests", request.id, [request.owner_id])
        kind, property_name = job_notifications.QUOTE_EXPIRED, request.property.name
        notify_user(context, request.owner_id, kind, request.id, property_name=property_name)
    return True
