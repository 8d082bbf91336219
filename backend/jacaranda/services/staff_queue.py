"""Whatever needs support's next action. The queue is derived from the records, never stored."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Subquery,
    bindparam,
    case,
    func,
    select,
    true,
    union_all,
)

from jacaranda.core.errors import ConflictError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.outbox import OutboxMessage
from jacaranda.models.requests import CLOSED_REQUEST_STATUSES, Urgency
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.staff_queue import (
    QueueGroup,
    QueueGroupCount,
    QueueItem,
    StaffQueueResponse,
    TriageInput,
)
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.operator_settings import list_missing_settings
from jacaranda.services.request_transitions import (
    build_state_error,
    lock_request,
    publish_visit_change,
)
from jacaranda.services.scopes import get_scoped_record
from jacaranda.services.staff_queue_sources import SOURCE_BUILDERS

URGENCY_RANKS = {urgency.value: rank for rank, urgency in enumerate(reversed(Urgency))}

# The statements are built once, and get the current time as this parameter.
_NOW = bindparam("now", type_=DateTime(timezone=True))


@cache
def _build_items_subquery(group: QueueGroup | None) -> Subquery:
    groups = [group] if group else QueueGroup
    sources = [source for name in groups for source in SOURCE_BUILDERS[name](_NOW)]
    return union_all(*sources).subquery()


def _build_count_column(group: QueueGroup) -> ColumnElement[int]:
    return select(func.count()).select_from(_build_items_subquery(group)).scalar_subquery()


_SELECT_COUNTS = select(*(_build_count_column(group) for group in QueueGroup))


async def get_staff_queue(
    context: Context, group: QueueGroup | None, page: PageQuery
) -> StaffQueueResponse:
    """Return one page, by urgency and then by age, and the count of every group."""
    items = _build_items_subquery(group)
    urgency_rank = case(URGENCY_RANKS, value=items.c.urgency)
    rows, next_cursor = await fetch_page(
        context.session,
        select(items).params(now=context.now),
        page,
        [urgency_rank, items.c.waiting_since, items.c.id, items.c.kind],
        descending=False,
    )
    counts = (await context.session.execute(_SELECT_COUNTS, {"now": context.now})).one()
    return StaffQueueResponse(
        items=[QueueItem.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        counts=[
            QueueGroupCount(group=name, count=count)
            for name, count in zip(QueueGroup, counts, strict=True)
        ],
        total_count=sum(counts),
        missing_settings=await list_missing_settings(context),
    )


async def triage_request(
    context: Context, agent: Actor, request_id: UUID, form: TriageInput
) -> UUID:
    """Set the category and urgency of an open request. Its unfinished visit follows."""
    request = await lock_request(context, agent, request_id)
    if request.status in CLOSED_REQUEST_STATUSES:
        raise build_state_error(request, "be triaged")
    request.category, request.urgency, request.triaged_at = form.category, form.urgency, context.now
    is_open = Visit.status.in_(ACTIVE_VISIT_STATUSES) | Visit.needs_follow_up
    visits = select(Visit).where(Visit.request_id == request_id, is_open)
    for visit in await context.session.scalars(visits):
        visit.category = form.category
        publish_visit_change(context, visit)
    publish_invalidation(context, "requests", request.id, [request.owner_id])
    return request.id


async def retry_delivery(context: Context, message_id: UUID) -> UUID:
    """Restart a stopped outbox message with a full set of attempts."""
    message = await get_scoped_record(context, OutboxMessage, message_id, true(), lock=True)
    if message.next_attempt_at is not None:
        detail = f"outbox message id={message_id} has next_attempt_at={message.next_attempt_at}"
        raise ConflictError("invalid_state", detail)
    message.attempt_count, message.next_attempt_at = 0, context.now
    context.outbox_message_ids.append(message.id)
    publish_invalidation(context, "staff-queue", message.id, [])
    return message.id
