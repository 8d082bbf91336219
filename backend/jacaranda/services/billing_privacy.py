"""Billing's part of an owner's export and deletion."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select, update

from jacaranda.core.encryption import decrypt_text
from jacaranda.models.invoices import Invoice
from jacaranda.models.payments import PaymentMethod, SepaMandate
from jacaranda.services.context import Actor, Context
from jacaranda.services.invoice_views import get_invoice_detail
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


def _export_method(
    context: Context, method: PaymentMethod, mandate: SepaMandate | None
) -> dict[str, Any]:
    fields: dict[str, Any] = {
        "id": str(method.id),
        "kind": method.kind,
        "label": method.label,
        "isDefault": method.is_default,
        "isDisabled": method.is_disabled,
        "isRemoved": method.is_removed,
    }
    if mandate:
        fields["mandate"] = {
            "reference": method.provider_ref,
            "iban": decrypt_text(context.runtime.settings, mandate.encrypted_iban),
            "bic": mandate.bic,
            "holderName": mandate.holder_name,
            "address": {to_camel(name): value for name, value in mandate.address.items()},
            "signedAt": mandate.signed_at.isoformat(),
        }
    return fields


async def export_payment_data(context: Context, owner: Actor) -> dict[str, list[dict[str, Any]]]:
    session = context.session
    invoices = await session.scalars(
        select(Invoice).filter_by(owner_id=owner.id).order_by(Invoice.id)
    )
    exported_invoices, exported_transactions = [], []
    for invoice in invoices:
        detail = await get_invoice_detail(context, owner, invoice.id)
        fields = detail.model_dump(mode="json", by_alias=True, exclude={"allowed_actions"})
        exported_transactions += fields.pop("transactions")
        buyer = {to_camel(name): value for name, value in invoice.buyer.items()}
        exported_invoices.append(fields | {"buyer": buyer})
    methods = await session.execute(
        select(PaymentMethod, SepaMandate)
        .outerjoin(SepaMandate)
        .where(PaymentMethod.owner_id == owner.id)
        .order_by(PaymentMethod.id)
    )
    return {
        "invoices": exported_invoices,
        "transactions": exported_transactions,
        "paymentMethods": [_export_method(context, *row) for row in methods],
    }
