from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, Paging, RequestContext, Support
from jacaranda.schemas.base import Page
from jacaranda.schemas.catalogue import CatalogueResponse, QuotableItemResponse
from jacaranda.services import catalogue

router = APIRouter(tags=["catalogue"])


@router.get("/categories")
async def list_categories(context: RequestContext, _: AnyUser) -> CatalogueResponse:
    return await catalogue.get_catalogue(context)


@router.get("/quotable-items")
async def list_quotable_items(
    context: RequestContext, agent: Support, page: Paging
) -> Page[QuotableItemResponse]:
    return await catalogue.list_quotable_items(context, agent, page)
