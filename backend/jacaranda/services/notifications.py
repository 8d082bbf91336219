"""Creates notifications. Each feature declares its own `NotificationKind` constants."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum, auto
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from jacaranda.core import localization
from jacaranda.core.localization import Locale, translate_text
from jacaranda.gateways.push import PushPayload
from jacaranda.models.notifications import Notification, NotificationTopic
from jacaranda.models.users import Role, User
from jacaranda.services.context import Context, Runtime
from jacaranda.services.outbox import enqueue_side_effect

PUSH_NOTIFICATION = "push_notification"


class EmailPolicy(Enum):
    NEVER = auto()
    UNLESS_MUTED = auto()
    # For money and deadlines.
    ALWAYS = auto()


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
    enqueue_side_effect(context, PUSH_NOTIFICATION, notification.id)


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


async def push_notification(runtime: Runtime, notification_id: UUID) -> None:
    async with runtime.open_autocommit() as context:
        result = await context.session.execute(
            select(Notification, User).join(User).where(Notification.id == notification_id)
        )
        row = result.first()
    if row is None:
        return
    notification, user = row
    if user.push_enabled and notification.topic not in user.muted_topics:
        await runtime.gateways.push.send(user.id, render_notification(notification, user.locale))
