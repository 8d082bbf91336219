import asyncio
from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from jacaranda.core.csv_export import CSV_MEDIA_TYPE
from jacaranda.http.dependencies import Paging, RequestContext, RunOnce, Support
from jacaranda.http.transfers import build_download_headers, describe_upload, read_upload
from jacaranda.models.price_items import Category
from jacaranda.schemas.base import Page, Text
from jacaranda.schemas.price_items import (
    FixedPricesResponse,
    PriceImportResponse,
    PriceItemInput,
    PriceItemPatch,
    PriceItemResponse,
)
from jacaranda.services import price_items
from jacaranda.services.price_csv import transfer
from jacaranda.services.price_csv.parsing import parse_price_file

router = APIRouter(prefix="/price-items", tags=["price-items"])


@router.get("")
async def list_price_items(
    context: RequestContext,
    _: Support,
    page: Paging,
    category: Category | None = None,
    search: Annotated[Text, Query(max_length=200)] = "",
) -> Page[PriceItemResponse]:
    return await price_items.list_items(context, category, search, page)


@router.post("", status_code=201)
async def create_price_item(
    context: RequestContext, agent: Support, run_once: RunOnce, form: PriceItemInput
) -> PriceItemResponse:
    item_id = await run_once(lambda: price_items.create_item(context, agent, form))
    return PriceItemResponse.model_validate(await price_items.get_item(context, item_id))


@router.get("/fixed-prices")
async def list_fixed_prices(context: RequestContext, _: Support) -> FixedPricesResponse:
    """The item that prices each plan type and key-holding."""
    return await price_items.list_fixed_prices(context)


@router.get("/export", response_class=Response, responses={200: {"content": {CSV_MEDIA_TYPE: {}}}})
async def export_price_items(context: RequestContext, _: Support) -> Response:
    content = await transfer.export_price_list(context)
    return Response(content, 200, build_download_headers("price-list.csv"), CSV_MEDIA_TYPE)


@router.post("/import", openapi_extra=describe_upload())
async def import_price_items(
    request: Request,
    context: RequestContext,
    agent: Support,
    run_once: RunOnce,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> PriceImportResponse:
    """A dry run lists the file's problems. A real run answers 422 for them and changes nothing."""
    upload = await read_upload(request, transfer.MAX_IMPORT_BYTES)
    price_file = await asyncio.to_thread(parse_price_file, upload.content)
    preview = await transfer.preview_import(context, agent, price_file)
    if not dry_run:
        content_digest = sha256(upload.content).hexdigest()
        await run_once(lambda: transfer.apply_import(context, agent, price_file), content_digest)
    return preview


@router.get("/{item_id}")
async def get_price_item(context: RequestContext, _: Support, item_id: UUID) -> PriceItemResponse:
    return PriceItemResponse.model_validate(await price_items.get_item(context, item_id))


@router.patch("/{item_id}")
async def update_price_item(
    context: RequestContext, agent: Support, item_id: UUID, patch: PriceItemPatch
) -> PriceItemResponse:
    await price_items.update_item(context, agent, item_id, patch)
    return PriceItemResponse.model_validate(await price_items.get_item(context, item_id))
