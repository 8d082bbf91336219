import asyncio
import hashlib
from uuid import UUID

from fastapi import APIRouter, Request, Response

from jacaranda.http.dependencies import Paging, RequestContext, RunOnce, Support
from jacaranda.http.transfers import build_download_headers, describe_upload, read_upload
from jacaranda.schemas.base import Page
from jacaranda.schemas.payments import TransactionResponse
from jacaranda.schemas.sepa import (
    BankImportResponse,
    BankImportSummary,
    DueDebitPage,
    SepaBatchResponse,
)
from jacaranda.services import bank_imports, sepa_batches
from jacaranda.services.bank_files import parse_bank_file

router = APIRouter(tags=["sepa"])


@router.get("/sepa-debits")
async def list_due_debits(context: RequestContext, _: Support, page: Paging) -> DueDebitPage:
    return await sepa_batches.list_due_debits(context, page)


@router.get("/sepa-batches")
async def list_sepa_batches(
    context: RequestContext, _: Support, page: Paging
) -> Page[SepaBatchResponse]:
    return await sepa_batches.list_sepa_batches(context, page)


@router.post("/sepa-batches", status_code=201)
async def create_sepa_batch(
    context: RequestContext, agent: Support, run_once: RunOnce
) -> SepaBatchResponse:
    batch_id = await run_once(lambda: sepa_batches.create_sepa_batch(context, agent))
    return await sepa_batches.get_sepa_batch(context, batch_id)


@router.get("/sepa-batches/{batch_id}")
async def get_sepa_batch(context: RequestContext, _: Support, batch_id: UUID) -> SepaBatchResponse:
    return await sepa_batches.get_sepa_batch(context, batch_id)


@router.get("/sepa-batches/{batch_id}/debits")
async def list_batch_debits(
    context: RequestContext, _: Support, page: Paging, batch_id: UUID
) -> Page[TransactionResponse]:
    return await sepa_batches.list_batch_debits(context, batch_id, page)


@router.get("/sepa-batches/{batch_id}/file", response_class=Response)
async def download_sepa_batch(context: RequestContext, _: Support, batch_id: UUID) -> Response:
    file_name, content = await sepa_batches.read_batch_file(context, batch_id)
    headers = build_download_headers(file_name) | {"Cache-Control": "no-store"}
    return Response(content, media_type="application/xml", headers=headers)


@router.post("/sepa-batches/{batch_id}/collect")
async def mark_batch_collected(
    context: RequestContext, agent: Support, run_once: RunOnce, batch_id: UUID
) -> SepaBatchResponse:
    await run_once(lambda: sepa_batches.mark_batch_collected(context, agent, batch_id))
    return await sepa_batches.get_sepa_batch(context, batch_id)


@router.get("/bank-imports")
async def list_bank_imports(
    context: RequestContext, _: Support, page: Paging
) -> Page[BankImportSummary]:
    return await bank_imports.list_bank_imports(context, page)


@router.post("/bank-imports", status_code=201, openapi_extra=describe_upload())
async def import_bank_file(
    context: RequestContext, agent: Support, run_once: RunOnce, request: Request
) -> BankImportResponse:
    upload = await read_upload(request, bank_imports.MAX_BANK_FILE_BYTES)
    rows = await asyncio.to_thread(parse_bank_file, upload.content)
    import_id = await run_once(
        lambda: bank_imports.import_bank_rows(context, agent, upload.name, rows),
        canonical_input=hashlib.sha256(upload.content).hexdigest(),
    )
    return await bank_imports.get_bank_import(context, import_id)


@router.get("/bank-imports/{import_id}")
async def get_bank_import(
    context: RequestContext, _: Support, import_id: UUID
) -> BankImportResponse:
    return await bank_imports.get_bank_import(context, import_id)
