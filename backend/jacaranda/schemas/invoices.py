from datetime import datetime
from uuid import UUID

from jacaranda.models.invoices import InvoiceStatus
from jacaranda.schemas.base import ApiModel


class InvoiceSummary(ApiModel):
    id: UUID
    number: str
    total_cents: int
    vat_cents: int
    status: InvoiceStatus
    issued_at: datetime
