from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from jacaranda.core.csv_export import CSV_MEDIA_TYPE
from jacaranda.core.pdf import PDF_MEDIA_TYPE
from jacaranda.http.dependencies import (
    Owner,
    OwnerOrSupport,
    Paging,
    RequestContext,
    RunOnce,
    Support,
    get_runtime,
)
from jacaranda.http.transfers import build_download_headers
from jacaranda.schemas.base import CalendarDate, Page, Text
from jacaranda.schemas.invoices import (
    BankTransferInput,
    CreditNoteInput,
    InvoiceListItem,
    InvoiceResponse,
    PaymentReturnInput,
    RetryInput,
)
from jacaranda.schemas.payments import BillingOverview, TransactionResponse
from jacaranda.services import credit_notes, invoice_register, invoice_views, payments
from jacaranda.services.invoice_files import read_invoice_pdf

router = APIRouter(tags=["invoices"])


@router.get("/billing-overview")
async def get_billing_overview(context: RequestContext, actor: OwnerOrSupport) -> BillingOverview:
    return await invoice_views.get_billing_overview(context, actor)


@router.get("/transactions")
async def list_transactions(
    context: RequestContext, actor: OwnerOrSupport, page: Paging
) -> Page[TransactionResponse]:
    return await invoice_views.list_transactions(context, actor, page)


@router.get("/invoice-register", response_class=Response)
async def export_invoice_register(
    context: RequestContext,
    _: Support,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> Response:
    content = await invoice_register.export_invoice_register(context, start_date, end_date)
    headers = build_download_headers(f"invoices-{start_date}-{end_date}.csv")
    return Response(content, media_type=CSV_MEDIA_TYPE, headers=headers)


@router.get("/invoices")
async def list_invoices(
    context: RequestContext,
    actor: OwnerOrSupport,
    page: Paging,
    unsettled: bool = False,
    search: Annotated[Text, Query(max_length=120)] = "",
) -> Page[InvoiceListItem]:
    return await invoice_views.list_invoices(
        context, actor, page, unsettled=unsettled, search=search
    )


@router.get("/invoices/{invoice_id}")
async def get_invoice(
    context: RequestContext, actor: OwnerOrSupport, invoice_id: UUID
) -> InvoiceResponse:
    return await invoice_views.get_invoice_detail(context, actor, invoice_id)


@router.get("/invoices/{invoice_id}/pdf", response_class=Response)
async def download_invoice_pdf(
    request: Request, actor: OwnerOrSupport, invoice_id: UUID
) -> Response:
    runtime = get_runtime(request)
    async with runtime.open_autocommit() as context:
        invoice = await invoice_views.get_invoice(context, actor, invoice_id)
    content = await read_invoice_pdf(runtime, invoice)
    headers = build_download_headers(f"{invoice.number}.pdf")
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=headers)


@router.post("/invoices/{invoice_id}/retry")
async def retry_invoice_payment(
    context: RequestContext,
    owner: Owner,
    run_once: RunOnce,
    invoice_id: UUID,
    form: RetryInput | None = None,
) -> InvoiceResponse:
    method_id = form.payment_method_id if form else None
    await run_once(lambda: payments.retry_payment(context, owner, invoice_id, method_id))
    return await invoice_views.get_invoice_detail(context, owner, invoice_id)


@router.post("/invoices/{invoice_id}/bank-transfer")
async def record_bank_transfer(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    invoice_id: UUID,
    form: BankTransferInput,
) -> InvoiceResponse:
    await run_once(
        lambda: payments.record_bank_transfer(context, agent, invoice_id, form.booked_on)
    )
    return await invoice_views.get_invoice_detail(context, agent, invoice_id)


@router.post("/invoices/{invoice_id}/return")
async def record_payment_return(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    invoice_id: UUID,
    form: PaymentReturnInput,
) -> InvoiceResponse:
    await run_once(
        lambda: payments.record_payment_return(context, agent, invoice_id, form.reason_code)
    )
    return await invoice_views.get_invoice_detail(context, agent, invoice_id)


@router.post("/invoices/{invoice_id}/credit-notes", status_code=201)
async def issue_credit_note(
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    invoice_id: UUID,
    form: CreditNoteInput,
) -> InvoiceResponse:
    credit_note_id = await run_once(
        lambda: credit_notes.issue_credit_note(context, agent, invoice_id, form)
    )
    return await invoice_views.get_invoice_detail(context, agent, credit_note_id)
