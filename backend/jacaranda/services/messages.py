"""Sending and reading messages. Each is one prebuilt SQL statement in the usual case."""

from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from asyncpg import IntegrityConstraintViolationError
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import (
    CTE,
    DateTime,
    FromClause,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    func,
    insert,
    literal,
    select,
    update,
)
from uuid_utils.compat import uuid7

from jacaranda.core.database import CompiledStatement
from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.pagination import PageQuery
from jacaranda.models.files import FileAttachment, FilePurpose, StoredFile
from jacaranda.models.outbox import OutboxMessage
from jacaranda.models.threads import ChatMessage, ChatThread, ThreadStatus
from jacaranda.models.users import Role, User
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import Page
from jacaranda.schemas.threads import MAX_SEQUENCE, MessageInput, MessageResponse, MessageSequence
from jacaranda.services import threads
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import build_publish_expression
from jacaranda.services.files import get_own_files
from jacaranda.services.scopes import Scope, build_thread_scope, create_placeholder_actor

NOTIFY_MESSAGE_RECIPIENTS = "notify_message_recipients"
# Within this time, further unread messages from the same side cause no further notification.
NOTIFICATION_INTERVAL = timedelta(minutes=1)

MessageSelect = Select[*tuple[Any, ...]]

_ACTOR_ID = bindparam("actor_id", type_=Uuid)
_THREAD_ID = bindparam("target_thread_id", type_=Uuid)
_MESSAGE_ID = bindparam("message_id", type_=Uuid)
_NOW = bindparam("now", type_=DateTime(timezone=True))
_CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(MessageSequence)


def _match_thread(role: Role) -> Scope:
    actor = create_placeholder_actor(role)
    return and_(ChatThread.id == _THREAD_ID, build_thread_scope(actor))


def _select_messages(messages: FromClause) -> MessageSelect:
    return (
        select(messages, *threads.MESSAGE_DETAIL_COLUMNS)
        .select_from(messages)
        .outerjoin(User, User.id == messages.c.sender_id)
        .outerjoin(StoredFile, StoredFile.id == messages.c.file_key)
    )


@cache
def _build_history_statement(role: Role, *, ascending: bool) -> CompiledStatement:
    sequence, bound = (
        ChatMessage.sequence,
        bindparam("bound_sequence", type_=ChatMessage.sequence.type),
    )
    return CompiledStatement(
        _select_messages(ChatMessage.__table__)
        .where(ChatMessage.thread_id == _THREAD_ID, exists().where(_match_thread(role)))
        .where(sequence > bound if ascending else sequence < bound)
        .order_by(sequence.asc() if ascending else sequence.desc())
        .limit(bindparam("row_count"))
    )


def _parse_cursor(cursor: str) -> int:
    try:
        return _CURSOR_ADAPTER.validate_python(cursor)
    except ValidationError as error:
        detail = f"cursor={cursor!r} was not issued by this list"
        raise InvalidInputError("invalid_cursor", detail, "cursor") from error


async def list_messages(
    context: Context, actor: Actor, thread_id: UUID, page: PageQuery, after: int | None = None
) -> Page[MessageResponse]:
    """List newest first or, with `after`, oldest first from the following sequence number."""
    first_bound = MAX_SEQUENCE if after is None else after
    rows = await context.runtime.database.fetch_rows(
        _build_history_statement(actor.role, ascending=after is not None),
        actor_id=actor.id,
        target_thread_id=thread_id,
        bound_sequence=_parse_cursor(page.cursor) if page.cursor else first_bound,
        row_count=page.limit + 1,
    )
    if not rows:
        # Tells an empty page from a thread that the actor may not see.
        await threads.get_thread(context, actor, thread_id)
    next_cursor = str(rows[page.limit - 1]["sequence"]) if len(rows) > page.limit else None
    return Page[MessageResponse].model_validate(
        {"items": rows[: page.limit], "next_cursor": next_cursor}
    )


def _build_thread_update(role: Role) -> CTE:
    """Take the next sequence number. The row lock makes sequence order equal commit order."""
    thread, read_sequence = ChatThread, threads.READ_SEQUENCE_COLUMNS[role]
    next_sequence = thread.last_sequence + 1
    was_notified_recently = and_(
        thread.notified_sender_role == role, thread.notified_at > _NOW - NOTIFICATION_INTERVAL
    )
    values = {
        thread.last_sequence: next_sequence,
        thread.last_message_at: _NOW,
        # A message that was queued offline must not mark the ones before it as read.
        read_sequence: case(
            (read_sequence == thread.last_sequence, next_sequence), else_=read_sequence
        ),
        thread.unanswered_since: case(
            (thread.user_id == _ACTOR_ID, func.coalesce(thread.unanswered_since, _NOW))
        ),
        thread.notified_at: case((was_notified_recently, thread.notified_at), else_=_NOW),
        thread.notified_sender_role: role,
    }
    return (
        update(thread)
        .where(_match_thread(role), thread.status == ThreadStatus.OPEN)
        .values(values)
        .returning(thread.user_id, thread.request_id, thread.last_sequence, thread.notified_at)
        .cte("thread")
    )


def _build_insert(model: type[Any], *conditions: Scope, **columns: Any) -> CTE:
    source = select(*columns.values()).where(*conditions)
    statement = insert(model).from_select(list(columns), source, include_defaults=False)
    return statement.returning(*model.__table__.columns).cte(f"new_{model.__tablename__}")


@cache
def _build_send_statement(role: Role) -> CompiledStatement:
    """Store the message, its file link and its outbox entry, and publish it, atomically."""
    thread = _build_thread_update(role)
    message = _build_insert(
        ChatMessage,
        id=_MESSAGE_ID,
        thread_id=_THREAD_ID,
        sequence=thread.c.last_sequence,
        sender_id=_ACTOR_ID,
        sender_role=literal(role.value),
        client_message_id=bindparam("message_key", type_=Text),
        text=bindparam("message_text", type_=Text),
        file_key=bindparam("message_file_key", type_=Uuid),
        is_notification_pending=thread.c.notified_at == _NOW,
        created_at=_NOW,
    )
    file_link = _build_insert(
        FileAttachment,
        message.c.file_key.is_not(None),
        id=message.c.id,
        file_key=message.c.file_key,
        thread_id=message.c.thread_id,
    )
    outbox_entry = _build_insert(
        OutboxMessage,
        message.c.is_notification_pending,
        id=message.c.id,
        kind=literal(NOTIFY_MESSAGE_RECIPIENTS),
        record_id=_MESSAGE_ID,
        attempt_count=literal(0),
        next_attempt_at=message.c.created_at,
        created_at=_NOW,
    )
    publication = build_publish_expression(
        {"type": "message", "threadId": message.c.thread_id, "sequence": message.c.sequence},
        [thread.c.user_id, threads.select_from_current_visit(Visit.crew_id, thread.c.request_id)],
    )
    return CompiledStatement(
        _select_messages(message)
        .join(thread, thread.c.last_sequence == message.c.sequence)
        .add_columns(publication)
        .add_cte(file_link, outbox_entry)
    )


async def _find_repeated_message(
    context: Context, actor: Actor, thread_id: UUID, form: MessageInput
) -> MessageResponse | None:
    statement = _select_messages(ChatMessage.__table__).where(
        ChatMessage.sender_id == actor.id,
        ChatMessage.thread_id == thread_id,
        ChatMessage.client_message_id == form.client_message_id,
    )
    rows = (await context.session.execute(statement)).all() if form.client_message_id else []
    if not rows:
        return None
    message = MessageResponse.model_validate(rows[0])
    if (message.text, message.file_key) != (form.text, form.file_key):
        detail = f"client_message_id={form.client_message_id!r} was used with another input"
        raise InvalidInputError("idempotency_key_reused", detail)
    return message


async def send_message(
    context: Context, actor: Actor, thread_id: UUID, form: MessageInput
) -> MessageResponse:
    """Store a message once per `client_message_id`.

    The statement commits by itself, so the thread's row lock never spans a round trip, and the
    unique violation of a repeat aborts only its own statement.
    """
    if form.file_key:
        await get_own_files(context, actor, [form.file_key], FilePurpose.CHAT)
    try:
        rows = await context.runtime.database.fetch_rows(
            _build_send_statement(actor.role),
            actor_id=actor.id,
            target_thread_id=thread_id,
            message_id=uuid7(),
            message_key=form.client_message_id,
            message_text=form.text,
            message_file_key=form.file_key,
            now=context.now,
        )
    except IntegrityConstraintViolationError:
        rows = []
    if rows:
        if rows[0]["is_notification_pending"]:
            context.outbox_message_ids.append(rows[0]["id"])
        return MessageResponse.model_validate(rows[0])

    thread = await threads.get_thread(context, actor, thread_id)
    if repeated_message := await _find_repeated_message(context, actor, thread_id, form):
        return repeated_message
    raise ConflictError("thread_closed", f"thread_id={thread_id} has status={thread.status}")
