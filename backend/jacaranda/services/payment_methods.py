"""An owner's cards and mandates, and which of them is the default."""

import asyncio
from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update

from jacaranda.core.errors import ConflictError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.gateways.payment import GATEWAY_TIMEOUT_SECONDS
from jacaranda.models.payments import (
    PaymentMethod,
    PaymentMethodKind,
    SepaMandate,
    Transaction,
    TransactionStatus,
)
from jacaranda.models.users import User
from jacaranda.schemas.base import Page, get_record_fields
from jacaranda.schemas.payments import PaymentMethodResponse
from jacaranda.services import transactions
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.events import publish_invalidation
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.scopes import Scope, get_scoped_record


def build_method_scope(owner_id: UUID | None) -> Scope:
    return (PaymentMethod.owner_id == owner_id) & ~PaymentMethod.is_removed


def _select_methods(owner: Actor) -> Select[PaymentMethod, SepaMandate]:
    statement = select(PaymentMethod, SepaMandate).outerjoin(SepaMandate)
    return statement.where(build_method_scope(owner.id))


def _build_response(method: PaymentMethod, mandate: SepaMandate | None) -> PaymentMethodResponse:
    return PaymentMethodResponse.model_validate(
        get_record_fields(PaymentMethodResponse, method)
        | {
            "mandate_reference": method.provider_ref if mandate else None,
            "holder_name": mandate.holder_name if mandate else None,
            "signed_at": mandate.signed_at if mandate else None,
        }
    )


async def list_payment_methods(
    context: Context, owner: Actor, page: PageQuery
) -> Page[PaymentMethodResponse]:
    rows, cursor = await fetch_page(
        context.session, _select_methods(owner), page, [PaymentMethod.id], descending=False
    )
    return Page(items=[_build_response(row[0], row[1]) for row in rows], next_cursor=cursor)


async def get_payment_method(
    context: Context, owner: Actor, method_id: UUID
) -> PaymentMethodResponse:
    statement = _select_methods(owner).where(PaymentMethod.id == method_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("PaymentMethod", method_id)
    return _build_response(*row)


async def lock_owner_methods(context: Context, owner_id: UUID | None) -> None:
    """Serialize changes to the owner's methods, which keeps exactly one default."""
    statement = select(User.id).filter_by(id=owner_id)
    await context.session.execute(statement.with_for_update(key_share=True))


async def _ensure_default_method(context: Context, owner_id: UUID | None) -> None:
    """Make the newest usable method the default, unless there is one."""
    if owner_id is None:
        return
    method = await context.session.scalar(
        select(PaymentMethod)
        .where(build_method_scope(owner_id), ~PaymentMethod.is_disabled)
        .order_by(PaymentMethod.is_default.desc(), PaymentMethod.id.desc())
        .limit(1)
    )
    if method:
        method.is_default = True


def _publish_method_change(context: Context, method: PaymentMethod) -> None:
    publish_invalidation(context, "payment-methods", method.id, [method.owner_id])


async def insert_payment_method(
    context: Context, owner: Actor, kind: PaymentMethodKind, label: str, provider_ref: str
) -> PaymentMethod:
    await lock_owner_methods(context, owner.id)
    method = PaymentMethod(
        owner_id=owner.id, kind=kind, label=label, provider_ref=provider_ref, is_default=False
    )
    context.session.add(method)
    await _ensure_default_method(context, owner.id)
    _publish_method_change(context, method)
    return method


async def _lock_method(context: Context, owner: Actor, method_id: UUID) -> PaymentMethod:
    await lock_owner_methods(context, owner.id)
    return await get_scoped_record(context, PaymentMethod, method_id, build_method_scope(owner.id))


async def set_default_method(context: Context, owner: Actor, method_id: UUID) -> UUID:
    method = await _lock_method(context, owner, method_id)
    if method.is_disabled:
        raise ConflictError("payment_method_unusable", f"payment_method_id={method_id} is disabled")
    await context.session.execute(
        update(PaymentMethod).filter_by(owner_id=owner.id, is_default=True).values(is_default=False)
    )
    method.is_default = True
    _publish_method_change(context, method)
    return method.id


async def withdraw_method(context: Context, method: PaymentMethod) -> list[transactions.Payment]:
    """Replace a removed or disabled `method` as the default, and return its unbatched debits."""
    method.is_default = False
    await context.session.flush()
    await _ensure_default_method(context, method.owner_id)
    _publish_method_change(context, method)
    condition = transactions.IS_UNBATCHED_DEBIT & (Transaction.payment_method_id == method.id)
    return list(await transactions.lock_payments(context, condition))


async def remove_payment_method(context: Context, owner: Actor, method_id: UUID) -> None:
    """Removing a mandate revokes it, so a debit that the bank has not received is cancelled."""
    method = await _lock_method(context, owner, method_id)
    method.is_removed = True
    for payment in await withdraw_method(context, method):
        transactions.cancel_debit(context, payment)
    enqueue_side_effect(context, transactions.RELEASE_PAYMENT_METHOD, method.id)


async def release_payment_method(runtime: Runtime, method_id: UUID) -> None:
    """Delete a removed method, unless a pending payment or a living owner's past debit needs it."""
    is_needed = exists().where(
        Transaction.payment_method_id == PaymentMethod.id,
        (Transaction.status == TransactionStatus.PENDING)
        | (Transaction.sepa_batch_id.is_not(None) & PaymentMethod.owner_id.is_not(None)),
    )
    async with runtime.open_autocommit() as context:
        method = await context.session.scalar(
            select(PaymentMethod).filter_by(id=method_id, is_removed=True).where(~is_needed)
        )
    if method is None:
        return
    if method.kind is PaymentMethodKind.CARD and runtime.gateways.payment:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            await runtime.gateways.payment.delete_card(provider_ref=method.provider_ref)
    async with runtime.open_autocommit() as context:
        await context.session.execute(delete(PaymentMethod).filter_by(id=method_id))
