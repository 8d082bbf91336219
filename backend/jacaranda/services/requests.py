"""Creating, cancelling and reopening service requests."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from jacaranda.models.files import FilePurpose
from jacaranda.models.professionals import Professional
from jacaranda.models.quotes import Quote, QuoteStatus
from jacaranda.models.requests import RequestStatus, ServiceRequest, Urgency
from jacaranda.models.threads import ChatThread
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.requests import RequestInput
from jacaranda.services import job_notifications
from jacaranda.services.context import Actor, Context
from jacaranda.services.files import get_own_files, link_files
from jacaranda.services.notifications import notify_support, notify_user
from jacaranda.services.professionals import IS_BOOKABLE
from jacaranda.services.properties import get_property
from jacaranda.services.request_transitions import (
    build_state_error,
    change_request_status,
    lock_request,
    record_request_status,
)
from jacaranda.services.scheduling import cancel_visit
from jacaranda.services.scopes import add_row_lock

CANCELLABLE_STATUSES = (
    RequestStatus.SUBMITTED,
    RequestStatus.QUOTED,
    RequestStatus.ACCEPTED,
    RequestStatus.SCHEDULED,
)


async def insert_request(
    context: Context, owner: Actor, property_id: UUID, photo_keys: Sequence[UUID], **columns: object
) -> ServiceRequest:
    """Insert a submitted request with its thread. The caller has authorized `photo_keys`."""
    # The lock keeps a concurrent deletion of the property from missing this request.
    home = await get_property(context, owner, property_id, lock=True)
    request = ServiceRequest(
        **columns,
        owner_id=owner.id,
        property=home,
        photo_keys=photo_keys,
        status=RequestStatus.SUBMITTED,
        status_changed_at=context.now,
        created_at=context.now,
    )
    context.session.add(request)
    await context.session.flush()
    link_files(context, photo_keys, request_id=request.id)
    context.session.add(ChatThread(user_id=owner.id, request_id=request.id, created_at=context.now))
    record_request_status(context, request)
    if request.urgency is Urgency.EMERGENCY:
        kind = job_notifications.EMERGENCY_REPORTED
        await notify_support(context, kind, request.id, property_name=home.name)
    return request


async def create_request(context: Context, owner: Actor, form: RequestInput) -> UUID:
    photo_keys = list(dict.fromkeys(form.photo_keys))
    await get_own_files(context, owner, photo_keys, FilePurpose.PHOTO)
    # A queued request can arrive after its professional has left; support then chooses.
    preferred_pro_id = form.preferred_pro_id and await context.session.scalar(
        select(Professional.id).where(Professional.id == form.preferred_pro_id, IS_BOOKABLE)
    )
    request = await insert_request(
        context,
        owner,
        form.property_id,
        photo_keys,
        description=form.description,
        category=form.category,
        urgency=form.urgency,
        ai_suggested=form.ai_suggested and form.ai_suggested.model_dump(),
        preferred_pro_id=preferred_pro_id,
    )
    return request.id


def is_cancellable(request: ServiceRequest) -> bool:
    """A revision returns a request to `scheduled`, but its work has started."""
    return request.status in CANCELLABLE_STATUSES and request.revision_count == 0


async def withdraw_request(context: Context, request: ServiceRequest) -> None:
    """Cancel the locked `request` at no charge, with its open quote and visit."""
    change_request_status(context, request, RequestStatus.CANCELLED)
    session = context.session
    await session.execute(
        update(Quote)
        .filter_by(request_id=request.id, status=QuoteStatus.SENT)
        .values(status=QuoteStatus.EXPIRED)
    )
    for visit in await session.scalars(
        add_row_lock(select(Visit).filter_by(request_id=request.id), Visit)
    ):
        visit.needs_follow_up = False
        if visit.status in ACTIVE_VISIT_STATUSES:
            cancel_visit(context, visit)


async def cancel_request(context: Context, actor: Actor, request_id: UUID) -> UUID:
    request = await lock_request(context, actor, request_id)
    if not is_cancellable(request):
        raise build_state_error(request, "be cancelled")
    await withdraw_request(context, request)
    if actor.id != request.owner_id:
        kind = job_notifications.REQUEST_CANCELLED
        notify_user(
            context, request.owner_id, kind, request.id, property_name=request.property.name
        )
    return request.id
