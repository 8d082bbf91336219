"""Key-holding from sign-up to the return of the keys, and its yearly invoice."""

import secrets
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select, true

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError
from jacaranda.models.access import AccessEvent, AccessEventType
from jacaranda.models.key_holdings import KeyHolding, KeyHoldingStatus
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.plans import Plan
from jacaranda.models.price_items import PriceUsage
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.schemas.key_holdings import (
    KeyHoldingAction,
    KeyHoldingInput,
    KeyReceiptInput,
    OwnerContact,
)
from jacaranda.services import pricing
from jacaranda.services.catalogue import get_fixed_price_line
from jacaranda.services.context import Actor, Context
from jacaranda.services.due_records import find_due_record
from jacaranda.services.events import publish_invalidation
from jacaranda.services.invoices import check_billing_details, issue_invoice
from jacaranda.services.notifications import NotificationKind, notify_user
from jacaranda.services.operator_settings import get_invoicing_settings
from jacaranda.services.plans import cancel_plans, check_confirmed_price
from jacaranda.services.scopes import Scope, add_row_lock, build_property_scope, get_scoped_record

TAG_PREFIX = "K-"
TAG_NUMBERS = range(10_000, 100_000)
EVENT_NOTIFICATIONS = {
    event_type: NotificationKind(f"plans.{event_type}", NotificationTopic.STATUS, "key-holdings")
    for event_type in (AccessEventType.KEYS_RECEIVED, AccessEventType.KEYS_RETURNED)
}
# The keys are expected or held.
IS_OPEN = (KeyHolding.status == KeyHoldingStatus.PENDING) | KeyHolding.is_in_custody


def build_key_holding_scope(actor: Actor) -> Scope:
    return true() if actor.role is Role.SUPPORT else KeyHolding.owner_id == actor.id


def list_possible_actions(holding: KeyHolding) -> list[KeyHoldingAction]:
    """The state machine: the actions that the state of `holding` allows, whoever asks."""
    is_in_office = holding.is_in_custody and holding.signed_out_at is None
    conditions = {
        KeyHoldingAction.CONFIRM_RECEIPT: holding.status is KeyHoldingStatus.PENDING,
        KeyHoldingAction.SIGN_OUT: is_in_office and holding.status is KeyHoldingStatus.ACTIVE,
        KeyHoldingAction.SIGN_IN: holding.signed_out_at is not None,
        KeyHoldingAction.CONFIRM_RETURN: is_in_office,
        KeyHoldingAction.END: holding.status is not KeyHoldingStatus.ENDED,
    }
    return [action for action, is_possible in conditions.items() if is_possible]


def check_action(holding: KeyHolding, action: KeyHoldingAction) -> None:
    if action not in list_possible_actions(holding):
        needs_keys = action in (KeyHoldingAction.SIGN_OUT, KeyHoldingAction.CONFIRM_RETURN)
        code = "keys_signed_out" if needs_keys and holding.signed_out_at else "invalid_state"
        detail = (
            f"KeyHolding id={holding.id} with status={holding.status} and "
            f"signed_out_at={holding.signed_out_at} does not allow action={action}"
        )
        raise ConflictError(code, detail)


async def _lock_for_action(
    context: Context, actor: Actor, holding_id: UUID, action: KeyHoldingAction
) -> KeyHolding:
    scope = build_key_holding_scope(actor)
    holding = await get_scoped_record(context, KeyHolding, holding_id, scope, lock=True)
    check_action(holding, action)
    return holding


def _publish_change(context: Context, holding: KeyHolding, crew_id: UUID | None = None) -> None:
    publish_invalidation(context, "key-holdings", holding.id, [holding.owner_id, crew_id])


async def record_key_event(
    context: Context, holding: KeyHolding, event_type: AccessEventType, user_id: UUID | None
) -> None:
    _publish_change(context, holding, user_id)
    if holding.property_id is None:
        return
    context.session.add(
        AccessEvent(
            property_id=holding.property_id, type=event_type, user_id=user_id, at=context.now
        )
    )
    if kind := EVENT_NOTIFICATIONS.get(event_type):
        home = await context.session.get_one(Property, holding.property_id)
        notify_user(context, holding.owner_id, kind, holding.id, property_name=home.name)


async def get_fee_line(context: Context) -> pricing.PricedLine:
    """Raise unless the fee is set and the operator can issue its invoice."""
    await get_invoicing_settings(context)
    return await get_fixed_price_line(context, PriceUsage.KEY_HOLDING)


async def create_key_holding(context: Context, owner: Actor, form: KeyHoldingInput) -> UUID:
    scope = build_property_scope(owner)
    home = await get_scoped_record(context, Property, form.property_id, scope, lock=True)
    statement = select(KeyHolding.id).where(KeyHolding.property_id == home.id, IS_OPEN)
    if existing_id := await context.session.scalar(statement):
        detail = f"property_id={home.id} already has key_holding_id={existing_id}"
        raise ConflictError("key_holding_exists", detail)
    line = await get_fee_line(context)
    check_confirmed_price(form.expected_fee_cents, line.total_cents)
    await check_billing_details(context, owner.id, line.total_cents)
    holding = KeyHolding(
        owner_id=owner.id,
        property_id=home.id,
        keys=form.keys,
        status=KeyHoldingStatus.PENDING,
        status_changed_at=context.now,
        lines=pricing.serialize_lines([line]),
        fee_cents=line.total_cents,
        created_at=context.now,
    )
    context.session.add(holding)
    _publish_change(context, holding)
    return holding.id


async def _generate_tag(context: Context) -> str:
    """A random tag reveals neither the address nor the order of sign-ups."""
    while True:
        tag = f"{TAG_PREFIX}{secrets.choice(TAG_NUMBERS)}"
        statement = select(KeyHolding.id).where(KeyHolding.tag == tag, KeyHolding.is_in_custody)
        if await context.session.scalar(statement) is None:
            return tag


async def _invoice_year(context: Context, holding: KeyHolding) -> None:
    assert holding.started_at is not None
    assert holding.next_invoice_on is not None
    start_date, service_date = get_business_date(holding.started_at), holding.next_invoice_on
    year_count = service_date.year - start_date.year + 1
    holding.next_invoice_on = start_date + relativedelta(years=year_count)
    await issue_invoice(
        context,
        await context.session.get_one(User, holding.owner_id),
        pricing.deserialize_lines(holding.lines),
        property_name=(await context.session.get_one(Property, holding.property_id)).name,
        service_date=service_date,
        key_holding_id=holding.id,
    )


async def confirm_receipt(
    context: Context, agent: Actor, holding_id: UUID, form: KeyReceiptInput
) -> UUID:
    holding = await _lock_for_action(context, agent, holding_id, KeyHoldingAction.CONFIRM_RECEIPT)
    holding.tag = await _generate_tag(context)
    holding.keys, holding.is_in_custody = form.keys or holding.keys, True
    holding.status, holding.status_changed_at = KeyHoldingStatus.ACTIVE, context.now
    holding.started_at, holding.next_invoice_on = context.now, get_business_date(context.now)
    await record_key_event(context, holding, AccessEventType.KEYS_RECEIVED, agent.id)
    await _invoice_year(context, holding)
    return holding.id


async def invoice_next_anniversary(context: Context) -> bool:
    """Invoice one year of one key-holding. Return False when none is due."""
    is_due = KeyHolding.next_invoice_on <= get_business_date(context.now)
    holding = await find_due_record(context, KeyHolding, select(KeyHolding).where(is_due))
    if holding:
        await _invoice_year(context, holding)
        _publish_change(context, holding)
    return holding is not None


def _set_ended(context: Context, holding: KeyHolding) -> None:
    holding.status, holding.status_changed_at = KeyHoldingStatus.ENDED, context.now
    holding.next_invoice_on = None
    _publish_change(context, holding)


async def end_key_holding(context: Context, actor: Actor, holding_id: UUID) -> UUID:
    """Stop the yearly fee. Held keys stay in custody until support confirms their return."""
    _set_ended(context, await _lock_for_action(context, actor, holding_id, KeyHoldingAction.END))
    return holding_id


async def confirm_return(context: Context, agent: Actor, holding_id: UUID) -> UUID:
    holding = await _lock_for_action(context, agent, holding_id, KeyHoldingAction.CONFIRM_RETURN)
    _set_ended(context, holding)
    holding.is_in_custody, holding.return_contact = False, None
    await record_key_event(context, holding, AccessEventType.KEYS_RETURNED, agent.id)
    return holding.id


async def end_owner_subscriptions(context: Context, owner: User) -> None:
    """Cancel the plans and key-holding of an owner whose account is about to be deleted.

    A key-holding whose keys are held remains, with the owner's contact details, as support's task
    to return them. The others are deleted.
    """
    await cancel_plans(context, Plan.owner_id == owner.id)
    statement = select(KeyHolding).filter_by(owner_id=owner.id).order_by(KeyHolding.id)
    for holding in await context.session.scalars(add_row_lock(statement, KeyHolding)):
        _set_ended(context, holding)
        if holding.is_in_custody:
            holding.return_contact = OwnerContact.model_validate(owner).model_dump()
        else:
            await context.session.delete(holding)
    await context.session.flush()
