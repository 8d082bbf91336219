"""Creates notifications. Each feature declares its own `NotificationKind` constants."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum, auto
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, Row, and_, bindparam, select, update

from jacaranda.core import localization
from jacaranda.core.localization import Locale, translate_text
from jacaranda.gateways.mail import Email
from jacaranda.gateways.push import PushPayload
from jacaranda.models.notifications import Notification, NotificationTopic
from jacaranda.models.users import Role, User
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.events import build_invalidation, publish_event
from jacaranda.services.outbox import enqueue_side_effect

PUSH_NOTIFICATION = "push_notification"

_SELECT_DELIVERY = (
    select(Notification, User)
    .join(User)
    .where(Notification.id == bindparam("notification_id"), User.is_active)
)


class EmailPolicy(Enum):
    NEVER = auto()
    UNLESS_MUTED = auto()
    # For money and deadlines.
    ALWAYS = auto()


EMAIL_OUTBOX_KINDS = {
    EmailPolicy.UNLESS_MUTED: "email_notification_unless_muted",
    EmailPolicy.ALWAYS: "email_notification",
}


@dataclass(frozen=True)
class NotificationKind:
    # The locale table with `title` and `body`.
    text_key: str
    topic: NotificationTopic
    # The first part of the API path of the record that a tap opens.
    resource: str
    email_policy: EmailPolicy = EmailPolicy.NEVER


def notify_user(
    context: Context,
    user_id: UUID | None,
    kind: NotificationKind,
    resource_id: UUID,
    **parameters: object,
) -> None:
    """Store a notification and queue its delivery. A null `user_id` is a deleted or absent user.

    A parameter's suffix selects its format: `_cents`, `_at` (instant), `_on` (date) or `_key`
    (locale key).
    """
    if user_id is None:
        return
    notification = Notification(
        user_id=user_id,
        topic=kind.topic,
        text_key=kind.text_key,
        parameters=to_jsonable_python(parameters),
        resource=kind.resource,
        resource_id=resource_id,
        created_at=context.now,
    )
    context.session.add(notification)
    publish_event(context, build_invalidation("notifications", notification.id), [user_id])
    enqueue_side_effect(context, PUSH_NOTIFICATION, notification.id)
    if email_kind := EMAIL_OUTBOX_KINDS.get(kind.email_policy):
        enqueue_side_effect(context, email_kind, notification.id)


async def notify_support(
    context: Context, kind: NotificationKind, resource_id: UUID, **parameters: object
) -> None:
    statement = select(User.id).filter_by(role=Role.SUPPORT, is_active=True)
    for user_id in await context.session.scalars(statement):
        notify_user(context, user_id, kind, resource_id, **parameters)


def _format_parameter(locale: Locale, name: str, value: str | int) -> str | int:
    match name.rpartition("_")[2]:
        case "cents":
            return localization.format_cents(locale, int(value))
        case "at":
            return localization.format_instant(locale, datetime.fromisoformat(str(value)))
        case "on":
            return localization.format_date(locale, date.fromisoformat(str(value)))
        case "key":
            return translate_text(locale, str(value))
    return value


def render_notification(notification: Notification, locale: Locale) -> PushPayload:
    parameters = {
        name: _format_parameter(locale, name, value)
        for name, value in notification.parameters.items()
    }
    return PushPayload(
        notification_id=notification.id,
        title=translate_text(locale, f"{notification.text_key}.title", **parameters),
        body=translate_text(locale, f"{notification.text_key}.body", **parameters),
        resource=notification.resource,
        resource_id=notification.resource_id,
    )


def is_push_muted(notification: Notification, user: User) -> bool:
    return not user.push_enabled or notification.topic in user.muted_topics


async def _load_delivery(runtime: Runtime, notification_id: UUID) -> Row[Notification, User] | None:
    """Return None when the notification was deleted or its user was deactivated."""
    async with runtime.open_autocommit() as context:
        return (
            await context.session.execute(_SELECT_DELIVERY, {"notification_id": notification_id})
        ).first()


async def push_notification(runtime: Runtime, notification_id: UUID) -> None:
    if (delivery := await _load_delivery(runtime, notification_id)) is None:
        return
    notification, user = delivery
    if not is_push_muted(notification, user):
        await runtime.gateways.push.send(user.id, render_notification(notification, user.locale))


async def email_notification(runtime: Runtime, notification_id: UUID, policy: EmailPolicy) -> None:
    if (delivery := await _load_delivery(runtime, notification_id)) is None:
        return
    notification, user = delivery
    if policy is EmailPolicy.UNLESS_MUTED and notification.topic in user.muted_topics:
        return
    payload = render_notification(notification, user.locale)
    body = translate_text(
        user.locale, "notifications.email.body", name=user.name, body=payload.body
    )
    await runtime.gateways.mail.send_email(Email(user.email, payload.title, body))


def match_unread(actor: Actor) -> ColumnElement[bool]:
    return and_(Notification.user_id == actor.id, Notification.read_at.is_(None))


async def mark_notifications_read(
    context: Context, actor: Actor, condition: ColumnElement[bool]
) -> None:
    notification_id = await context.session.scalar(
        update(Notification)
        .where(match_unread(actor), condition)
        .values(read_at=context.now)
        .returning(Notification.id)
    )
    if notification_id:
        publish_event(context, build_invalidation("notifications", notification_id), [actor.id])
