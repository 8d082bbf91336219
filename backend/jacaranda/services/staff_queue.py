"""Whatever needs support's next action. The queue is derived from the records, never stored."""

from collections.abc import Iterable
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

from jacaranda.core.database import CompiledStatement
from jacaranda.core.errors import ConflictError
from jacaranda.core.pagination import CompiledList, PageQuery
from jacaranda.models.outbox import OutboxMessage
from jacaranda.models.requests import CLOSED_REQUEST_STATUSES, Urgency
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.staff_queue import (
    QueueGroup,
    QueueGroupCount,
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

# The statements are compiled once, and get the current time as this parameter.
_NOW = bindparam("now", type_=DateTime(timezone=True))


def _build_items_subquery(groups: Iterable[QueueGroup]) -> Subquery:
    sources = [source for group in groups for source in SOURCE_BUILDERS[group](_NOW)]
    return union_all(*sources).subquery()


@cache
def _compile_list(group: QueueGroup | None) -> CompiledList:
    items = _build_items_subquery([group] if group else QueueGroup)
    urgency_rank = case(URGENCY_RANKS, value=items.c.urgency).label("urgency_rank")
    sort_columns = [urgency_rank, items.c.waiting_since, items.c.id, items.c.kind]
    return CompiledList(select(items, urgency_rank), sort_columns, descending=False)


@cache
def _compile_counts() -> CompiledStatement:
    def count_items(group: QueueGroup) -> ColumnElement[int]:
        return select(func.count()).select_from(_build_items_subquery([group])).label(group)

    return CompiledStatement(select(*(count_items(group) for group in QueueGroup)))


async def get_staff_queue(
    context: Context, group: QueueGroup | None, page: PageQuery
) -> StaffQueueResponse:
    """Return one page, by urgency and then by age, and the count of every group."""
    database = context.runtime.database
    page_fields = await _compile_list(group).fetch_page(database, page, now=context.now)
    [counts] = await database.fetch_rows(_compile_counts(), now=context.now)
    return StaffQueueResponse(
        **page_fields,
        counts=[QueueGroupCount(group=name, count=counts[name]) for name in QueueGroup],
        total_count=sum(counts.values()),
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
