"""Signing up for a plan, and its state machine."""

from uuid import UUID

from sqlalchemy import exists, select, true

from jacaranda.core.clock import get_business_date
from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.models.audit import AuditArea
from jacaranda.models.invoices import Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.plans import Plan, PlanStatus, PlanType
from jacaranda.models.price_items import PriceUsage
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.schemas.plans import PlanInput, PlanPauseInput
from jacaranda.services import pricing
from jacaranda.services.audit import record_audit_entry
from jacaranda.services.catalogue import get_callout_line, get_fixed_price_line
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoices import check_billing_details
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_user
from jacaranda.services.plan_occurrences import iterate_occurrences
from jacaranda.services.plan_visits import book_due_visits, cancel_booked_visits
from jacaranda.services.scopes import Scope, add_row_lock, build_property_scope, get_scoped_record

PLAN_SUSPENDED = NotificationKind(
    "plans.plan_suspended", NotificationTopic.BILLING, "plans", EmailPolicy.ALWAYS
)
PLAN_TRANSITIONS: dict[PlanStatus, set[PlanStatus]] = {
    PlanStatus.ACTIVE: {PlanStatus.PAUSED, PlanStatus.CANCELLED},
    PlanStatus.PAUSED: {PlanStatus.ACTIVE, PlanStatus.CANCELLED},
    PlanStatus.CANCELLED: set(),
}
PRICE_USAGES = {
    PlanType.POOL: PriceUsage.POOL_PLAN,
    PlanType.GARDEN: PriceUsage.GARDEN_PLAN,
    PlanType.INSPECTION: PriceUsage.INSPECTION_PLAN,
}
# Support's pause holds while an invoice that was issued before it is unpaid.
IS_SUSPENDED = exists().where(
    Invoice.owner_id == Plan.owner_id,
    Invoice.status.in_([InvoiceStatus.OPEN, InvoiceStatus.FAILED]),
    Invoice.series != InvoiceSeries.CREDIT_NOTE,
    Invoice.issued_at <= Plan.suspended_at,
)


def build_plan_scope(actor: Actor) -> Scope:
    return true() if actor.role is Role.SUPPORT else Plan.owner_id == actor.id


async def get_plan_lines(context: Context, plan_type: PlanType) -> list[pricing.PricedLine]:
    item_line = await get_fixed_price_line(context, PRICE_USAGES[plan_type])
    return [item_line, await get_callout_line(context)]


async def _check_not_suspended(context: Context, condition: Scope) -> None:
    if plan_id := await context.session.scalar(select(Plan.id).where(condition, IS_SUSPENDED)):
        raise ConflictError("plans_suspended", f"plan_id={plan_id} is paused for unpaid invoices")


async def _check_not_duplicate(context: Context, form: PlanInput) -> None:
    statement = select(Plan.id).filter_by(**form.model_dump(exclude={"expected_price_cents"}))
    if plan_id := await context.session.scalar(
        statement.where(Plan.status != PlanStatus.CANCELLED)
    ):
        raise ConflictError("plan_exists", f"plan_id={plan_id} has the same type and dates")


async def _update_schedule(context: Context, plan: Plan) -> None:
    occurrences = iterate_occurrences(plan.start_date, plan.frequency, after=context.now)
    plan.next_occurrence_at = next(occurrences) if plan.status is PlanStatus.ACTIVE else None
    await book_due_visits(context, plan)


async def create_plan(context: Context, owner: Actor, form: PlanInput) -> UUID:
    scope = build_property_scope(owner)
    await get_scoped_record(context, Property, form.property_id, scope, lock=True)
    if form.start_date < get_business_date(context.now):
        detail = f"start_date={form.start_date} is before today"
        raise InvalidInputError("date_in_past", detail, "startDate")
    await _check_not_suspended(context, Plan.owner_id == owner.id)
    await _check_not_duplicate(context, form)
    lines = await get_plan_lines(context, form.type)
    price_cents = pricing.calculate_total_cents(lines)
    check_confirmed_price(form.expected_price_cents, price_cents)
    await check_billing_details(context, owner.id, price_cents)
    plan = Plan(
        **form.model_dump(exclude={"expected_price_cents"}),
        owner_id=owner.id,
        lines=pricing.serialize_lines(lines),
        price_cents=price_cents,
        status=PlanStatus.ACTIVE,
        created_at=context.now,
    )
    context.session.add(plan)
    await context.session.flush()
    await _update_schedule(context, plan)
    return plan.id


def check_confirmed_price(expected_cents: int | None, price_cents: int) -> None:
    if expected_cents not in (None, price_cents):
        detail = f"expected_cents={expected_cents} differs from price_cents={price_cents}"
        raise ConflictError("price_changed", detail)


async def _change_status(context: Context, plan: Plan, status: PlanStatus) -> None:
    if status not in PLAN_TRANSITIONS[plan.status]:
        detail = f"Plan id={plan.id} with status={plan.status} cannot change to status={status}"
        raise ConflictError("invalid_state", detail)
    plan.status = status
    await _update_schedule(context, plan)


async def _lock_plan(context: Context, actor: Actor, plan_id: UUID) -> Plan:
    return await get_scoped_record(context, Plan, plan_id, build_plan_scope(actor), lock=True)


async def _lock_open_plans(context: Context, condition: Scope) -> list[Plan]:
    statement = select(Plan).where(condition, Plan.status != PlanStatus.CANCELLED)
    return list(await context.session.scalars(add_row_lock(statement.order_by(Plan.id), Plan)))


async def pause_plan(context: Context, actor: Actor, plan_id: UUID, form: PlanPauseInput) -> UUID:
    plan = await _lock_plan(context, actor, plan_id)
    await _change_status(context, plan, PlanStatus.PAUSED)
    if not form.keep_booked_visits:
        await cancel_booked_visits(context, plan)
    return plan.id


async def resume_plan(context: Context, actor: Actor, plan_id: UUID) -> UUID:
    plan = await _lock_plan(context, actor, plan_id)
    if actor.role is Role.OWNER:
        await _check_not_suspended(context, Plan.id == plan_id)
    plan.suspended_at = None
    await _change_status(context, plan, PlanStatus.ACTIVE)
    return plan.id


async def _cancel_locked_plan(context: Context, plan: Plan) -> None:
    await _change_status(context, plan, PlanStatus.CANCELLED)
    await cancel_booked_visits(context, plan)


async def cancel_plan(context: Context, actor: Actor, plan_id: UUID) -> UUID:
    await _cancel_locked_plan(context, await _lock_plan(context, actor, plan_id))
    return plan_id


async def cancel_plans(context: Context, condition: Scope) -> None:
    """Cancel the plans that match `condition`, and tell the crews of their booked visits."""
    for plan in await _lock_open_plans(context, condition):
        await _cancel_locked_plan(context, plan)


async def suspend_owner_plans(context: Context, agent: Actor, owner_id: UUID) -> UUID:
    """Pause every plan of an owner with unpaid invoices, and cancel the booked visits."""
    await get_scoped_record(context, User, owner_id, User.role == Role.OWNER)
    for plan in await _lock_open_plans(context, Plan.owner_id == owner_id):
        plan.suspended_at = context.now
        await cancel_booked_visits(context, plan)
        if plan.status is PlanStatus.ACTIVE:
            await _change_status(context, plan, PlanStatus.PAUSED)
            home = await context.session.get_one(Property, plan.property_id)
            notify_user(context, owner_id, PLAN_SUSPENDED, plan.id, property_name=home.name)
    title_key = "plans.audit.plans_suspended"
    record_audit_entry(context, agent, AuditArea.MONEY, title_key, subject_user_id=owner_id)
    return owner_id
