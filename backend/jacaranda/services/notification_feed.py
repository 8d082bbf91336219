"""The in-app feed, the unread counts and the user's devices."""

from functools import cache
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.database import CompiledStatement
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.notifications import Device, Notification
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.notifications import NotificationResponse, UnreadCountsResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.notifications import (
    is_push_muted,
    mark_notifications_read,
    match_unread,
    render_notification,
)
from jacaranda.services.scopes import create_placeholder_actor, get_scoped_record
from jacaranda.services.threads import select_unread_thread_count


def _build_response(notification: Notification, user: User) -> NotificationResponse:
    payload = render_notification(notification, user.locale)
    is_muted = is_push_muted(notification, user)
    return NotificationResponse.model_validate(
        get_record_fields(NotificationResponse, notification)
        | {"title": payload.title, "body": payload.body, "is_muted": is_muted}
    )


async def list_notifications(
    context: Context, actor: Actor, page: PageQuery
) -> Page[NotificationResponse]:
    user = await context.session.get_one(User, actor.id)
    statement = select(Notification).filter_by(user_id=actor.id)
    sort_columns = [Notification.created_at, Notification.id]
    rows, next_cursor = await fetch_page(context.session, statement, page, sort_columns)
    return Page(items=[_build_response(row[0], user) for row in rows], next_cursor=next_cursor)


async def mark_feed_read(context: Context, actor: Actor, last_id: UUID) -> None:
    """Mark the notification `last_id` and every earlier one as read."""
    last = await get_scoped_record(context, Notification, last_id, Notification.user_id == actor.id)
    is_not_later = tuple_(Notification.created_at, Notification.id) <= (last.created_at, last.id)
    await mark_notifications_read(context, actor, is_not_later)


@cache
def _compile_unread_counts(role: Role) -> CompiledStatement:
    actor = create_placeholder_actor(role)
    notification_count = select(func.count()).where(match_unread(actor))
    return CompiledStatement(
        select(
            select_unread_thread_count(actor).scalar_subquery().label("thread_count"),
            notification_count.scalar_subquery().label("notification_count"),
        )
    )


async def get_unread_counts(context: Context, actor: Actor) -> UnreadCountsResponse:
    statement = _compile_unread_counts(actor.role)
    [counts] = await context.runtime.database.fetch_rows(statement, actor_id=actor.id)
    return UnreadCountsResponse.model_validate(counts)


async def register_device(context: Context, actor: Actor, token: str) -> UUID:
    """Bind the device to the current sign-in, so that signing out removes it."""
    values = {"user_id": actor.id, "auth_token_id": actor.token_id, "registered_at": context.now}
    result = await context.session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
        .returning(Device.id)
    )
    return result.scalar_one()
