"""Support's overview of one owner."""

from uuid import UUID

from sqlalchemy import func, select

from jacaranda.models.invoices import Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.key_holdings import KeyHolding, KeyHoldingStatus
from jacaranda.models.plans import Plan, PlanStatus
from jacaranda.models.properties import Property
from jacaranda.models.users import Role, User
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.owners import OwnerOverview
from jacaranda.services.context import Context
from jacaranda.services.scopes import get_scoped_record

MAX_INVOICE_COUNT = 10

IS_UNPAID = Invoice.status.in_((InvoiceStatus.OPEN, InvoiceStatus.FAILED)) & (
    Invoice.series != InvoiceSeries.CREDIT_NOTE
)


async def get_owner_overview(context: Context, owner_id: UUID) -> OwnerOverview:
    owner = await get_scoped_record(context, User, owner_id, User.role == Role.OWNER)
    property_name = Property.name.label("property_name")
    is_key_holding_open = (KeyHolding.status != KeyHoldingStatus.ENDED) | KeyHolding.is_in_custody
    statements = {
        "properties": select(Property.__table__)
        .where(Property.owner_id == owner_id)
        .order_by(Property.id),
        "plans": select(Plan.__table__, property_name)
        .join(Property, Property.id == Plan.property_id)
        .where(Plan.owner_id == owner_id, Plan.status != PlanStatus.CANCELLED)
        .order_by(Plan.id),
        "key_holdings": select(KeyHolding.__table__, property_name)
        .join(Property, Property.id == KeyHolding.property_id)
        .where(Property.owner_id == owner_id, is_key_holding_open)
        .order_by(KeyHolding.id),
        "invoices": select(Invoice.__table__)
        .where(Invoice.owner_id == owner_id)
        .order_by(IS_UNPAID.desc(), Invoice.id.desc())
        .limit(MAX_INVOICE_COUNT),
    }
    fields = get_record_fields(OwnerOverview, owner)
    for name, statement in statements.items():
        fields[name] = (await context.session.execute(statement)).all()
    fields["unpaid_cents"] = await context.session.scalar(
        select(func.coalesce(func.sum(Invoice.total_cents), 0)).where(
            Invoice.owner_id == owner_id, IS_UNPAID
        )
    )
    return OwnerOverview.model_validate(fields)
