from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, Paging, RequestContext, RunOnce
from jacaranda.schemas.base import Page
from jacaranda.schemas.notifications import (
    DeviceInput,
    DeviceResponse,
    NotificationReadMarkerInput,
    NotificationResponse,
    UnreadCountsResponse,
)
from jacaranda.services import notification_feed

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: RequestContext, actor: AnyUser, page: Paging
) -> Page[NotificationResponse]:
    return await notification_feed.list_notifications(context, actor, page)


@router.put("/notifications/read-marker", status_code=204)
async def mark_notifications_read(
    context: RequestContext, actor: AnyUser, form: NotificationReadMarkerInput
) -> None:
    """Mark the notification `lastId` and every earlier one as read."""
    await notification_feed.mark_feed_read(context, actor, form.last_id)


@router.get("/unread-counts")
async def get_unread_counts(context: RequestContext, actor: AnyUser) -> UnreadCountsResponse:
    return await notification_feed.get_unread_counts(context, actor)


@router.post("/devices", status_code=201)
async def register_device(
    context: RequestContext, actor: AnyUser, run_once: RunOnce, form: DeviceInput
) -> DeviceResponse:
    device_id = await run_once(
        lambda: notification_feed.register_device(context, actor, form.token)
    )
    return DeviceResponse(id=device_id, token=form.token)
