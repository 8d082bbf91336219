from fastapi import APIRouter

from jacaranda.http.dependencies import OwnerOrSupport, Paging, RequestContext
from jacaranda.models.price_items import Category
from jacaranda.schemas.base import Page
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.services import professionals

router = APIRouter(prefix="/professionals", tags=["professionals"])


@router.get("")
async def list_professionals(
    context: RequestContext, _: OwnerOrSupport, page: Paging, category: Category | None = None
) -> Page[ProfessionalResponse]:
    return await professionals.list_professionals(context, category, page)
