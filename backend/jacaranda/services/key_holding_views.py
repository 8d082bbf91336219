"""Reads of key-holding."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import aliased

from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.key_holdings import KeyHolding
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.key_holdings import KeyHoldingAction, KeyHoldingResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.key_holdings import IS_OPEN, build_key_holding_scope, list_possible_actions
from jacaranda.services.key_sets import build_tag_condition


def _select_key_holdings(actor: Actor) -> Select[*tuple[Any, ...]]:
    holder = aliased(User)
    return (
        select(
            KeyHolding, User, Property.name.label("property_name"), holder.name.label("holder_name")
        )
        .select_from(KeyHolding)
        .outerjoin(User, User.id == KeyHolding.owner_id)
        .outerjoin(Property, Property.id == KeyHolding.property_id)
        .outerjoin(holder, holder.id == KeyHolding.holder_id)
        .where(build_key_holding_scope(actor))
    )


def _build_response(actor: Actor, row: Row[*tuple[Any, ...]]) -> KeyHoldingResponse:
    holding = row.KeyHolding
    return KeyHoldingResponse.model_validate(
        get_record_fields(KeyHoldingResponse, holding)
        | {
            "owner": row.User or holding.return_contact,
            "property_name": row.property_name,
            "holder_name": row.holder_name,
            "allowed_actions": [
                action
                for action in list_possible_actions(holding)
                if actor.role is Role.SUPPORT or action is KeyHoldingAction.END
            ],
        }
    )


async def get_key_holding(context: Context, actor: Actor, holding_id: UUID) -> KeyHoldingResponse:
    statement = _select_key_holdings(actor).where(KeyHolding.id == holding_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("KeyHolding", holding_id)
    return _build_response(actor, row)


async def list_key_holdings(
    context: Context,
    actor: Actor,
    page: PageQuery,
    *,
    owner_id: UUID | None,
    open_only: bool,
    tag: str | None,
) -> Page[KeyHoldingResponse]:
    statement = _select_key_holdings(actor)
    if owner_id:
        statement = statement.where(KeyHolding.owner_id == owner_id)
    if open_only:
        statement = statement.where(IS_OPEN)
    if tag:
        statement = statement.where(build_tag_condition(tag))
    rows, next_cursor = await fetch_page(context.session, statement, page, [KeyHolding.id])
    return Page(items=[_build_response(actor, row) for row in rows], next_cursor=next_cursor)
