from uuid import UUID

from sqlalchemy import delete, exists, or_, select, union_all, update
from sqlalchemy.orm import selectinload

from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.files import FileAttachment, FilePurpose, StoredFile
from jacaranda.models.home_care import LeakAlert
from jacaranda.models.key_holdings import KeyHolding, KeyHoldingStatus
from jacaranda.models.notifications import Notification
from jacaranda.models.plans import Plan
from jacaranda.models.properties import Appliance, Property
from jacaranda.models.requests import CLOSED_REQUEST_STATUSES, ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.base import Page
from jacaranda.schemas.properties import PropertyInput, PropertyPatch, PropertyResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.files import attach_files, delete_unattached_files, detach_file
from jacaranda.services.operator_settings import check_service_area
from jacaranda.services.plans import cancel_plans
from jacaranda.services.scopes import build_property_scope, get_scoped_record

UNSETTLED_VISIT_STATUSES = (VisitStatus.ON_SITE, VisitStatus.PAUSED, VisitStatus.FINISHED)


async def get_property(
    context: Context, actor: Actor, property_id: UUID, *, lock: bool = False
) -> Property:
    scope = build_property_scope(actor)
    return await get_scoped_record(context, Property, property_id, scope, lock=lock)


async def get_property_detail(
    context: Context, actor: Actor, property_id: UUID
) -> PropertyResponse:
    home = await get_property(context, actor, property_id)
    await context.session.refresh(home, ["appliances"])
    return PropertyResponse.model_validate(home)


async def list_properties(
    context: Context, actor: Actor, page: PageQuery
) -> Page[PropertyResponse]:
    statement = (
        select(Property)
        .where(build_property_scope(actor))
        .options(selectinload(Property.appliances))
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [Property.id], descending=False
    )
    items = [PropertyResponse.model_validate(row.Property) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def _check_coordinates(context: Context, lat: float | None, lng: float | None) -> None:
    if lat is not None and lng is not None:
        await check_service_area(context, (lat, lng))
    elif lat is not None or lng is not None:
        detail = f"lat={lat} and lng={lng} must both be set or both be null"
        raise InvalidInputError("incomplete_coordinates", detail, "lat")


async def _set_cover_photo(
    context: Context, owner: Actor, home: Property, file_key: UUID | None
) -> None:
    if file_key == home.cover_photo_key:
        return
    if file_key:
        await attach_files(context, owner, [file_key], FilePurpose.PHOTO, property_id=home.id)
    if home.cover_photo_key:
        await detach_file(context, home.cover_photo_key, property_id=home.id)
    home.cover_photo_key = file_key


async def create_property(context: Context, owner: Actor, form: PropertyInput) -> UUID:
    await _check_coordinates(context, form.lat, form.lng)
    home = Property(
        **form.model_dump(exclude={"appliances", "cover_photo_key"}),
        appliances=[Appliance(**appliance.model_dump()) for appliance in form.appliances],
        owner_id=owner.id,
        created_at=context.now,
    )
    context.session.add(home)
    await context.session.flush()
    await _set_cover_photo(context, owner, home, form.cover_photo_key)
    publish_invalidation(context, "properties", home.id, [owner.id])
    return home.id


async def update_property(
    context: Context, owner: Actor, property_id: UUID, patch: PropertyPatch
) -> None:
    home = await get_property(context, owner, property_id, lock=True)
    changes = patch.model_dump(include={"name", "address", "type", "systems"}, exclude_none=True)
    if patch.model_fields_set & {"lat", "lng"} and (patch.lat, patch.lng) != (home.lat, home.lng):
        await _check_coordinates(context, patch.lat, patch.lng)
        changes |= {"lat": patch.lat, "lng": patch.lng}
    for name, value in changes.items():
        setattr(home, name, value)
    if patch.appliances is not None:
        await context.session.refresh(home, ["appliances"])
        home.appliances = [Appliance(**appliance.model_dump()) for appliance in patch.appliances]
    if "cover_photo_key" in patch.model_fields_set:
        await _set_cover_photo(context, owner, home, patch.cover_photo_key)
    publish_invalidation(context, "properties", home.id, [owner.id])


async def _check_deletable(context: Context, property_id: UUID) -> None:
    blockers = {
        "property_has_open_request": exists().where(
            ServiceRequest.property_id == property_id,
            ServiceRequest.status.not_in(CLOSED_REQUEST_STATUSES),
        ),
        "property_has_open_visit": exists().where(
            Visit.property_id == property_id,
            Visit.status.in_(UNSETTLED_VISIT_STATUSES)
            | Visit.needs_follow_up
            # The revised work is invoiced only when its follow-up is approved.
            | (Visit.status.in_(ACTIVE_VISIT_STATUSES) & Visit.previous_visit_id.is_not(None)),
        ),
        "property_keys_held": exists().where(
            KeyHolding.property_id == property_id, KeyHolding.is_in_custody
        ),
    }
    result = await context.session.execute(select(*blockers.values()))
    for code, is_blocked in zip(blockers, result.one(), strict=True):
        if is_blocked:
            raise ConflictError(code, f"property_id={property_id} cannot be deleted: {code}")


async def _list_attached_file_keys(context: Context, property_id: UUID) -> list[UUID]:
    request_ids = select(ServiceRequest.id).filter_by(property_id=property_id)
    thread_ids = select(ChatThread.id).where(ChatThread.request_id.in_(request_ids))
    statement = select(FileAttachment.file_key).where(
        or_(
            FileAttachment.property_id == property_id,
            FileAttachment.request_id.in_(request_ids),
            FileAttachment.thread_id.in_(thread_ids),
            FileAttachment.visit_id.in_(select(Visit.id).filter_by(property_id=property_id)),
        )
    )
    return list(await context.session.scalars(statement))


async def _delete_notifications(context: Context, property_id: UUID) -> None:
    """They quote the property's name and its messages, and have no foreign key to it."""
    request_ids = select(ServiceRequest.id).filter_by(property_id=property_id)
    record_ids = union_all(
        select(Property.id).filter_by(id=property_id),
        request_ids,
        select(ChatThread.id).where(ChatThread.request_id.in_(request_ids)),
        select(Visit.id).filter_by(property_id=property_id),
        select(LeakAlert.id).filter_by(property_id=property_id),
    )
    await context.session.execute(
        delete(Notification).where(Notification.resource_id.in_(record_ids))
    )


async def delete_property(context: Context, owner: Actor, property_id: UUID) -> None:
    """Delete the property with its plans, history and files. Its invoices remain."""
    home = await get_property(context, owner, property_id, lock=True)
    await _check_deletable(context, property_id)
    await _delete_notifications(context, property_id)
    await cancel_plans(context, Plan.property_id == property_id)
    file_keys = await _list_attached_file_keys(context, property_id)
    await context.session.execute(
        update(KeyHolding).filter_by(property_id=property_id).values(status=KeyHoldingStatus.ENDED)
    )
    await context.session.delete(home)
    await context.session.flush()
    await delete_unattached_files(context, StoredFile.id.in_(file_keys))
    publish_invalidation(context, "properties", property_id, [owner.id])
