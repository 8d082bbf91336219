"""Opening, closing, listing and reading chat threads."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, func, null, select, text, update
from sqlalchemy.orm import aliased

from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.files import StoredFile
from jacaranda.models.notifications import Notification
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatMessage, ChatThread, ThreadStatus
from jacaranda.models.users import Role, User
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.threads import MessageResponse, ThreadInput, ThreadResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import Frame, publish_event, publish_invalidation
from jacaranda.services.notifications import mark_notifications_read
from jacaranda.services.scopes import (
    build_thread_scope,
    create_placeholder_actor,
    get_scoped_record,
)

READ_SEQUENCE_COLUMNS = {
    Role.OWNER: ChatThread.owner_read_sequence,
    Role.CREW: ChatThread.crew_read_sequence,
    Role.SUPPORT: ChatThread.support_read_sequence,
}
# With the columns of a message, these make a `MessageResponse`.
MESSAGE_DETAIL_COLUMNS = (
    User.name.label("sender_name"),
    StoredFile.name.label("file_name"),
    StoredFile.mime.label("file_mime"),
    StoredFile.size_bytes.label("file_size_bytes"),
    StoredFile.width.label("image_width"),
    StoredFile.height.label("image_height"),
)


def select_from_current_visit(column: Any, request_id: Any) -> ColumnElement[Any]:
    """Select `column` of the request's latest visit, or null when that visit is cancelled."""
    return (
        select(case((Visit.status == VisitStatus.CANCELLED, null()), else_=column))
        .where(Visit.request_id == request_id)
        .order_by(Visit.id.desc())
        .limit(1)
        .scalar_subquery()
    )


async def get_crew_id(context: Context, thread: ChatThread) -> UUID | None:
    if thread.request_id is None:
        return None
    statement = select(select_from_current_visit(Visit.crew_id, thread.request_id))
    crew_id: UUID | None = await context.session.scalar(statement)
    return crew_id


async def get_thread(
    context: Context, actor: Actor, thread_id: UUID, *, lock: bool = False
) -> ChatThread:
    scope = build_thread_scope(actor)
    return await get_scoped_record(context, ChatThread, thread_id, scope, lock=lock)


async def create_thread(context: Context, actor: Actor, form: ThreadInput) -> UUID:
    thread = ChatThread(user_id=actor.id, subject=form.subject, created_at=context.now)
    context.session.add(thread)
    publish_invalidation(context, "threads", thread.id, [actor.id])
    return thread.id


def build_status_frame(thread: ChatThread) -> Frame:
    return {"type": "thread_status", "threadId": thread.id, "status": thread.status}


async def set_thread_status(
    context: Context, actor: Actor, thread_id: UUID, status: ThreadStatus
) -> UUID:
    """Any participant may close or reopen. A closed thread awaits no answer."""
    thread = await get_thread(context, actor, thread_id, lock=True)
    thread.status = status
    if status is ThreadStatus.CLOSED:
        thread.unanswered_since = None
    user_ids = [thread.user_id, await get_crew_id(context, thread)]
    publish_event(context, build_status_frame(thread), user_ids, to_support=True)
    return thread.id


async def mark_thread_read(context: Context, actor: Actor, thread_id: UUID, sequence: int) -> None:
    """Move the read marker of the actor's role forward to `sequence`."""
    thread = await get_thread(context, actor, thread_id, lock=True)
    await mark_notifications_read(context, actor, Notification.resource_id == thread_id)
    column, sequence = READ_SEQUENCE_COLUMNS[actor.role], min(sequence, thread.last_sequence)
    if sequence <= getattr(thread, column.key):
        return
    await context.session.execute(
        update(ChatThread)
        .filter_by(id=thread_id)
        .values({column: sequence, ChatThread.notified_at: None})
    )
    user_ids = [thread.user_id, await get_crew_id(context, thread)]
    publish_invalidation(context, "threads", thread_id, user_ids)


def select_unread_thread_count(actor: Actor) -> Select[int]:
    is_unread = READ_SEQUENCE_COLUMNS[actor.role] < ChatThread.last_sequence
    return select(func.count()).select_from(ChatThread).where(build_thread_scope(actor), is_unread)


@cache
def _select_threads(role: Role) -> Select[*tuple[Any, ...]]:
    """Takes the parameter `actor_id`."""
    actor = create_placeholder_actor(role)
    thread_user, crew, unread = aliased(User), aliased(User), aliased(ChatMessage)
    unread_count = select(func.count()).where(
        unread.thread_id == ChatThread.id,
        unread.sequence > READ_SEQUENCE_COLUMNS[actor.role],
        unread.sender_role != actor.role,
    )
    other_sequences = [
        column for reader, column in READ_SEQUENCE_COLUMNS.items() if reader is not role
    ]
    is_last_message = and_(
        ChatMessage.thread_id == ChatThread.id, ChatMessage.sequence == ChatThread.last_sequence
    )
    return (
        select(
            ChatThread,
            ChatMessage,
            *MESSAGE_DETAIL_COLUMNS,
            func.coalesce(ChatThread.subject, ServiceRequest.description).label("subject"),
            ServiceRequest.category,
            Property.name.label("property_name"),
            thread_user.name.label("user_name"),
            thread_user.role.label("user_role"),
            crew.id.label("crew_id"),
            crew.name.label("crew_name"),
            select_from_current_visit(Visit.id, ChatThread.request_id).label("visit_id"),
            unread_count.scalar_subquery().label("unread_count"),
            func.greatest(*other_sequences).label("read_by_others_sequence"),
        )
        .select_from(ChatThread)
        .join(thread_user, thread_user.id == ChatThread.user_id)
        .outerjoin(ServiceRequest, ServiceRequest.id == ChatThread.request_id)
        .outerjoin(Property, Property.id == ServiceRequest.property_id)
        .outerjoin(crew, crew.id == select_from_current_visit(Visit.crew_id, ChatThread.request_id))
        .outerjoin(ChatMessage, is_last_message)
        .outerjoin(User, User.id == ChatMessage.sender_id)
        .outerjoin(StoredFile, StoredFile.id == ChatMessage.file_key)
        .where(build_thread_scope(actor))
    )


def _build_thread_response(row: Row[*tuple[Any, ...]]) -> ThreadResponse:
    thread, message, columns = row.ChatThread, row.ChatMessage, row._asdict()
    return ThreadResponse.model_validate(
        get_record_fields(ThreadResponse, thread)
        | columns
        | {
            "participants": [user_id for user_id in (thread.user_id, row.crew_id) if user_id],
            "last_message": message and get_record_fields(MessageResponse, message) | columns,
        }
    )


async def get_thread_detail(context: Context, actor: Actor, thread_id: UUID) -> ThreadResponse:
    statement = _select_threads(actor.role).where(ChatThread.id == thread_id)
    row = (await context.session.execute(statement, {"actor_id": actor.id})).first()
    if row is None:
        raise NotFoundError("ChatThread", thread_id)
    return _build_thread_response(row)


async def list_threads(
    context: Context, actor: Actor, page: PageQuery, status: ThreadStatus | None
) -> Page[ThreadResponse]:
    """List by latest activity. Support sees every thread, so its list omits the empty ones."""
    statement = _select_threads(actor.role).params(actor_id=actor.id)
    if actor.role is Role.SUPPORT:
        # A bound parameter would not match the predicate of the partial index.
        statement = statement.where(ChatThread.last_sequence > text("0"))
    if status:
        statement = statement.where(ChatThread.status == status)
    sort_columns = [ChatThread.active_at, ChatThread.id]
    rows, next_cursor = await fetch_page(context.session, statement, page, sort_columns)
    return Page(items=[_build_thread_response(row) for row in rows], next_cursor=next_cursor)
