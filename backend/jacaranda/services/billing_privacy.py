"""Billing's part of an owner's deletion."""

from uuid import UUID

from sqlalchemy import update

from jacaranda.models.payments import PaymentMethod
from jacaranda.services.context import Context
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.transactions import RELEASE_PAYMENT_METHOD


async def detach_payment_data(context: Context, owner_id: UUID) -> None:
    """Remove the owner's methods. One that a pending payment needs remains until its outcome."""
    method_ids = await context.session.scalars(
        update(PaymentMethod)
        .filter_by(owner_id=owner_id)
        .values(owner_id=None, is_default=False, is_removed=True)
        .returning(PaymentMethod.id)
    )
    for method_id in method_ids:
        enqueue_side_effect(context, RELEASE_PAYMENT_METHOD, method_id)
