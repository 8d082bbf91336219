from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jacaranda.http.dependencies import (
    Owner,
    OwnerOrSupport,
    Paging,
    RequestContext,
    RunOnce,
    Support,
)
from jacaranda.schemas.base import Page
from jacaranda.schemas.key_holdings import (
    KeyHoldingInput,
    KeyHoldingOffer,
    KeyHoldingResponse,
    KeyReceiptInput,
)
from jacaranda.services import key_holding_views, key_holdings

router = APIRouter(prefix="/key-holdings", tags=["key-holdings"])


@router.get("")
async def list_key_holdings(
    context: RequestContext,
    actor: OwnerOrSupport,
    page: Paging,
    owner_id: Annotated[UUID | None, Query(alias="ownerId")] = None,
    open_only: Annotated[bool, Query(alias="openOnly")] = False,
    tag: Annotated[str | None, Query(max_length=20)] = None,
) -> Page[KeyHoldingResponse]:
    return await key_holding_views.list_key_holdings(
        context, actor, page, owner_id=owner_id, open_only=open_only, tag=tag
    )


@router.get("/offer")
async def get_key_holding_offer(context: RequestContext, _owner: Owner) -> KeyHoldingOffer:
    return KeyHoldingOffer(fee_cents=(await key_holdings.get_fee_line(context)).total_cents)


@router.post("", status_code=201)
async def create_key_holding(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: KeyHoldingInput
) -> KeyHoldingResponse:
    holding_id = await run_once(lambda: key_holdings.create_key_holding(context, owner, form))
    return await key_holding_views.get_key_holding(context, owner, holding_id)


@router.get("/{holding_id}")
async def get_key_holding(
    context: RequestContext, actor: OwnerOrSupport, holding_id: UUID
) -> KeyHoldingResponse:
    return await key_holding_views.get_key_holding(context, actor, holding_id)


@router.post("/{holding_id}/confirm-receipt")
async def confirm_key_receipt(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    holding_id: UUID,
    form: KeyReceiptInput | None = None,
) -> KeyHoldingResponse:
    receipt = form or KeyReceiptInput()
    await run_once(lambda: key_holdings.confirm_receipt(context, agent, holding_id, receipt))
    return await key_holding_views.get_key_holding(context, agent, holding_id)


@router.post("/{holding_id}/end")
async def end_key_holding(
    context: RequestContext, actor: OwnerOrSupport, run_once: RunOnce, holding_id: UUID
) -> KeyHoldingResponse:
    await run_once(lambda: key_holdings.end_key_holding(context, actor, holding_id))
    return await key_holding_views.get_key_holding(context, actor, holding_id)


@router.post("/{holding_id}/confirm-return")
async def confirm_key_return(
    context: RequestContext, agent: Support, run_once: RunOnce, holding_id: UUID
) -> KeyHoldingResponse:
    await run_once(lambda: key_holdings.confirm_return(context, agent, holding_id))
    return await key_holding_views.get_key_holding(context, agent, holding_id)
