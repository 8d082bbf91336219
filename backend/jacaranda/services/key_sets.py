"""Signing held keys out and in by their tag."""

import re
from uuid import UUID

from sqlalchemy import select, true

from jacaranda.core.errors import InvalidInputError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.access import AccessEventType
from jacaranda.models.key_holdings import KeyHolding
from jacaranda.models.users import Role
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import Page
from jacaranda.schemas.key_holdings import KeyHoldingAction, KeySetResponse, KeySignOutInput
from jacaranda.services.access import build_access_scope
from jacaranda.services.context import Actor, Context
from jacaranda.services.key_holdings import TAG_PREFIX, check_action, record_key_event
from jacaranda.services.professionals import is_crew_bookable
from jacaranda.services.scopes import Scope, add_row_lock


def build_tag_condition(typed_tag: str) -> Scope:
    """Match the held keys with `typed_tag`, whatever its case, prefix and separators."""
    digits = re.sub(r"[^0-9]", "", typed_tag)
    return (KeyHolding.tag == TAG_PREFIX + digits) & KeyHolding.is_in_custody


async def _lock_by_tag(context: Context, tag: str, scope: Scope) -> KeyHolding:
    statement = select(KeyHolding).where(build_tag_condition(tag), scope)
    holding = await context.session.scalar(add_row_lock(statement, KeyHolding))
    if holding is None:
        raise NotFoundError("KeyHolding", tag)
    return holding


async def sign_out_keys(context: Context, actor: Actor, form: KeySignOutInput) -> UUID:
    """A crew member can take only the keys of a property that they currently have access to."""
    if actor.role is Role.CREW:
        property_ids = select(Visit.property_id).where(build_access_scope(context, actor))
        holding = await _lock_by_tag(context, form.tag, KeyHolding.property_id.in_(property_ids))
        crew_id = actor.id
    elif form.crew_id and await is_crew_bookable(context, form.crew_id):
        holding, crew_id = await _lock_by_tag(context, form.tag, true()), form.crew_id
    else:
        detail = f"crew_id={form.crew_id} is not a vetted, active professional"
        raise InvalidInputError("crew_not_bookable", detail, "crewId")
    check_action(holding, KeyHoldingAction.SIGN_OUT)
    holding.holder_id, holding.signed_out_at = crew_id, context.now
    await record_key_event(context, holding, AccessEventType.KEYS_SIGNED_OUT, crew_id)
    return holding.id


async def sign_in_keys(context: Context, actor: Actor, tag: str) -> UUID:
    scope = KeyHolding.holder_id == actor.id if actor.role is Role.CREW else true()
    holding = await _lock_by_tag(context, tag, scope)
    check_action(holding, KeyHoldingAction.SIGN_IN)
    await record_key_event(context, holding, AccessEventType.KEYS_SIGNED_IN, holding.holder_id)
    holding.holder_id, holding.signed_out_at = None, None
    return holding.id


async def list_carried_key_sets(
    context: Context, crew: Actor, page: PageQuery
) -> Page[KeySetResponse]:
    statement = select(KeyHolding).filter_by(holder_id=crew.id)
    rows, next_cursor = await fetch_page(context.session, statement, page, [KeyHolding.id])
    items = [KeySetResponse.model_validate(row.KeyHolding) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
