"""An invoice's PDF in file storage. It has no `StoredFile` row, so no erasure reaches it."""

from uuid import UUID

from jacaranda.core.rendering import run_rendering
from jacaranda.models.invoices import Invoice
from jacaranda.services.context import Runtime
from jacaranda.services.invoice_pdf import render_invoice_pdf

STORE_INVOICE_PDF = "store_invoice_pdf"


async def read_invoice_pdf(runtime: Runtime, invoice: Invoice) -> bytes:
    """Return the stored PDF. The first call renders and stores it."""
    storage = runtime.gateways.file_storage
    try:
        return await storage.read_object(invoice.pdf_key)
    except FileNotFoundError:
        content = await run_rendering(render_invoice_pdf, invoice)
        await storage.write_object(invoice.pdf_key, content)
        return content


async def store_invoice_pdf(runtime: Runtime, invoice_id: UUID) -> None:
    async with runtime.open_autocommit() as context:
        invoice = await context.session.get_one(Invoice, invoice_id)
    await read_invoice_pdf(runtime, invoice)
