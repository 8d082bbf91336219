"""Access notes, and the log of who had a property's codes and keys."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.encryption import decrypt_text, encrypt_text
from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.access import AccessEvent, AccessEventType, AccessNotes
from jacaranda.models.key_holdings import KeyHolding, KeyHoldingStatus
from jacaranda.models.users import Role, User
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.access import AccessEventResponse, AccessNotesResponse, VisitAccess
from jacaranda.schemas.base import Page
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.properties import get_property
from jacaranda.services.scopes import Scope


def _get_end_of_tomorrow(context: Context) -> datetime:
    return get_business_day_start(get_business_date(context.now) + timedelta(days=2))


def build_access_scope(context: Context, crew: Actor) -> Scope:
    """The visits that give `crew` access: from the day before each one until it ends."""
    return (
        (Visit.crew_id == crew.id)
        & Visit.status.in_(ACTIVE_VISIT_STATUSES)
        & (Visit.scheduled_at < _get_end_of_tomorrow(context))
    )


def _decrypt_notes(context: Context, notes: AccessNotes | None) -> str:
    return decrypt_text(context.runtime.settings, notes.encrypted_text) if notes else ""


async def _record_receipts(
    context: Context, crew: Actor, visit_ids_by_notes: dict[AccessNotes, UUID]
) -> None:
    """Log that `crew` received each version of the notes, once per visit."""
    if not visit_ids_by_notes:
        return
    receipt = {"type": AccessEventType.NOTES_RECEIVED, "user_id": crew.id, "at": context.now}
    rows = [
        receipt | {"property_id": notes.property_id, "visit_id": visit_id, "notes_id": notes.id}
        for notes, visit_id in visit_ids_by_notes.items()
    ]
    await context.session.execute(insert(AccessEvent).on_conflict_do_nothing(), rows)


async def get_access_notes(
    context: Context, actor: Actor, property_id: UUID
) -> AccessNotesResponse:
    notes = await context.session.scalar(select(AccessNotes).filter_by(property_id=property_id))
    if actor.role is Role.OWNER:
        await get_property(context, actor, property_id)
    else:
        statement = (
            select(Visit.id)
            .filter_by(property_id=property_id)
            .order_by(Visit.scheduled_at, Visit.id)
        )
        visit_id = await context.session.scalar(statement.where(build_access_scope(context, actor)))
        if visit_id is None:
            raise NotFoundError("Property", property_id)
        await _record_receipts(context, actor, {notes: visit_id} if notes else {})
    return AccessNotesResponse(
        text=_decrypt_notes(context, notes), updated_at=notes.updated_at if notes else None
    )


async def set_access_notes(context: Context, owner: Actor, property_id: UUID, text: str) -> None:
    await get_property(context, owner, property_id, lock=True)
    await context.session.execute(delete(AccessNotes).filter_by(property_id=property_id))
    if text:
        encrypted_text = encrypt_text(context.runtime.settings, text)
        context.session.add(
            AccessNotes(
                property_id=property_id, encrypted_text=encrypted_text, updated_at=context.now
            )
        )
    crew_ids = await context.session.scalars(
        select(Visit.crew_id).where(
            Visit.property_id == property_id, Visit.status.in_(ACTIVE_VISIT_STATUSES)
        )
    )
    publish_invalidation(context, "access-notes", property_id, {owner.id, *crew_ids})


async def list_visit_access(context: Context, crew: Actor, page: PageQuery) -> Page[VisitAccess]:
    """List what `crew` may hold now, so that the phone can store it before it loses signal."""
    is_held = (KeyHolding.property_id == Visit.property_id) & (
        KeyHolding.status == KeyHoldingStatus.ACTIVE
    )
    statement = (
        select(Visit.id.label("visit_id"), AccessNotes, KeyHolding)
        .select_from(Visit)
        .outerjoin(AccessNotes, AccessNotes.property_id == Visit.property_id)
        .outerjoin(KeyHolding, is_held)
        .where(build_access_scope(context, crew))
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [Visit.scheduled_at, Visit.id]
    )
    # The rows are newest first, so a property with several visits is logged for its earliest.
    await _record_receipts(
        context, crew, {row.AccessNotes: row.visit_id for row in rows if row.AccessNotes}
    )
    items = [
        VisitAccess(
            visit_id=row.visit_id,
            text=_decrypt_notes(context, row.AccessNotes),
            key_set=row.KeyHolding,
            expires_at=_get_end_of_tomorrow(context),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_access_events(
    context: Context, actor: Actor, property_id: UUID, page: PageQuery
) -> Page[AccessEventResponse]:
    await get_property(context, actor, property_id)
    statement = (
        select(AccessEvent.id, AccessEvent.type, AccessEvent.at, User.name.label("user_name"))
        .outerjoin(User, User.id == AccessEvent.user_id)
        .where(AccessEvent.property_id == property_id)
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [AccessEvent.at, AccessEvent.id]
    )
    items = [AccessEventResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
