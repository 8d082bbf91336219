from uuid import UUID

from sqlalchemy import select, update

from jacaranda.models.files import StoredFile
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.threads import ChatMessage, ChatThread
from jacaranda.models.users import Role, User
from jacaranda.services.context import Context, Runtime
from jacaranda.services.notifications import NotificationKind, notify_support, notify_user
from jacaranda.services.scopes import add_row_lock
from jacaranda.services.threads import READ_SEQUENCE_COLUMNS, get_crew_id

MAX_PREVIEW_LENGTH = 140
MESSAGE_RECEIVED = NotificationKind(
    "notifications.message_received", NotificationTopic.MESSAGES, "threads"
)


async def _build_preview(context: Context, message: ChatMessage) -> str:
    text = message.text or await context.session.scalar(
        select(StoredFile.name).filter_by(id=message.file_key)
    )
    preview = " ".join((text or "").split())
    return preview if len(preview) <= MAX_PREVIEW_LENGTH else f"{preview[:MAX_PREVIEW_LENGTH]}…"


async def _create_notifications(context: Context, message_id: UUID) -> None:
    session = context.session
    # The lock orders this against `mark_thread_read`, which marks these notifications as read.
    thread = await session.scalar(
        add_row_lock(
            select(ChatThread).join(ChatMessage).where(ChatMessage.id == message_id), ChatThread
        )
    )
    message = await session.scalar(
        update(ChatMessage)
        .filter_by(id=message_id, is_notification_pending=True)
        .values(is_notification_pending=False)
        .returning(ChatMessage)
    )
    if thread is None or message is None or message.sender_id is None:
        return
    unread_roles = [
        role
        for role, column in READ_SEQUENCE_COLUMNS.items()
        if role is not message.sender_role and getattr(thread, column.key) < message.sequence
    ]
    parameters = {
        "sender_name": (await session.get_one(User, message.sender_id)).name,
        "preview": await _build_preview(context, message),
    }
    participant_ids = [thread.user_id, await get_crew_id(context, thread)]
    recipients = select(User.id).where(User.id.in_(participant_ids), User.role.in_(unread_roles))
    for user_id in await session.scalars(recipients):
        notify_user(context, user_id, MESSAGE_RECEIVED, thread.id, **parameters)
    if message.sender_id == thread.user_id and Role.SUPPORT in unread_roles:
        await notify_support(context, MESSAGE_RECEIVED, thread.id, **parameters)


async def notify_message_recipients(runtime: Runtime, message_id: UUID) -> None:
    """Notify the participants who have not read the message yet. A repeat does nothing."""
    async with runtime.open_transaction() as context:
        await _create_notifications(context, message_id)
