"""Support's overview of one owner."""

from uuid import UUID

from sqlalchemy import func, select

from jacaranda.models.invoices import Invoice, InvoiceSeries
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.owners import OwnerOverview
from jacaranda.services.context import Context
from jacaranda.services.invoice_views import IS_UNSETTLED
from jacaranda.services.scopes import get_scoped_record

MAX_INVOICE_COUNT = 10

IS_UNPAID = IS_UNSETTLED & (Invoice.series != InvoiceSeries.CREDIT_NOTE)


async def get_owner_overview(context: Context, owner_id: UUID) -> OwnerOverview:
    owner = await get_scoped_record(context, User, owner_id, User.role == Role.OWNER)
    properties = await context.session.scalars(
        select(Property).filter_by(owner_id=owner_id).order_by(Property.id)
    )
    invoices = await context.session.scalars(
        select(Invoice)
        .filter_by(owner_id=owner_id)
        .order_by(IS_UNPAID.desc(), Invoice.id.desc())
        .limit(MAX_INVOICE_COUNT)
    )
    unpaid_cents = await context.session.scalar(
        select(func.sum(Invoice.total_cents - Invoice.deducted_cents)).where(
            Invoice.owner_id == owner_id, IS_UNPAID
        )
    )
    return OwnerOverview.model_validate(
        get_record_fields(OwnerOverview, owner)
        | {
            "properties": properties.all(),
            "invoices": invoices.all(),
            "unpaid_cents": unpaid_cents or 0,
        }
    )
