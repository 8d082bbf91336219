from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import aliased

from jacaranda.models.files import StoredFile
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.threads import ChatMessage, ChatThread
from jacaranda.models.users import Role, User
from jacaranda.models.visits import Visit
from jacaranda.services.context import Context, Runtime
from jacaranda.services.notifications import NotificationKind, notify_support, notify_user
from jacaranda.services.threads import READ_SEQUENCE_COLUMNS, select_from_current_visit

MAX_PREVIEW_LENGTH = 140
MESSAGE_RECEIVED = NotificationKind(
    "notifications.message_received", NotificationTopic.MESSAGES, "threads"
)

_thread_user = aliased(User)
_message = (
    update(ChatMessage)
    .where(ChatMessage.id == bindparam("message_id"), ChatMessage.is_notification_pending)
    .values(is_notification_pending=False)
    .returning(*ChatMessage.__table__.columns)
    .cte("message")
)
_CLAIM_MESSAGE = (
    select(
        _message,
        *READ_SEQUENCE_COLUMNS.values(),
        ChatThread.user_id,
        _thread_user.role.label("user_role"),
        select_from_current_visit(Visit.crew_id, ChatThread.request_id).label("crew_id"),
        User.name.label("sender_name"),
        func.coalesce(_message.c.text, StoredFile.name, "").label("content"),
    )
    .select_from(_message)
    .join(ChatThread, ChatThread.id == _message.c.thread_id)
    .join(_thread_user, _thread_user.id == ChatThread.user_id)
    .join(User, User.id == _message.c.sender_id)
    .outerjoin(StoredFile, StoredFile.id == _message.c.file_key)
    # The lock orders this against `mark_thread_read`, which marks these notifications as read.
    .with_for_update(of=ChatThread, read=True)
)


def _build_preview(content: str) -> str:
    preview = " ".join(content.split())
    return preview if len(preview) <= MAX_PREVIEW_LENGTH else f"{preview[:MAX_PREVIEW_LENGTH]}…"


async def _create_notifications(context: Context, message_id: UUID) -> None:
    message = (await context.session.execute(_CLAIM_MESSAGE, {"message_id": message_id})).first()
    if message is None:
        return
    unread_roles = [
        role
        for role, column in READ_SEQUENCE_COLUMNS.items()
        if role is not message.sender_role and getattr(message, column.key) < message.sequence
    ]
    parameters = {"sender_name": message.sender_name, "preview": _build_preview(message.content)}
    for role, user_id in ((message.user_role, message.user_id), (Role.CREW, message.crew_id)):
        if role in unread_roles:
            notify_user(context, user_id, MESSAGE_RECEIVED, message.thread_id, **parameters)
    if message.sender_id == message.user_id and Role.SUPPORT in unread_roles:
        await notify_support(context, MESSAGE_RECEIVED, message.thread_id, **parameters)


async def notify_message_recipients(runtime: Runtime, message_id: UUID) -> None:
    """Notify the participants who have not read the message yet. A repeat does nothing."""
    async with runtime.open_transaction() as context:
        await _create_notifications(context, message_id)
