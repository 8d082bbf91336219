from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import OwnerOrSupport, Paging, RequestContext
from jacaranda.models.price_items import Category
from jacaranda.schemas.base import Page
from jacaranda.schemas.professionals import ProfessionalDetailResponse, ProfessionalResponse
from jacaranda.services import professionals

router = APIRouter(prefix="/professionals", tags=["professionals"])


@router.get("")
async def list_professionals(
    context: RequestContext, _: OwnerOrSupport, page: Paging, category: Category | None = None
) -> Page[ProfessionalResponse]:
    return await professionals.list_professionals(context, category, page)


@router.get("/{professional_id}")
async def get_professional(
    context: RequestContext, _: OwnerOrSupport, professional_id: UUID
) -> ProfessionalDetailResponse:
    return await professionals.get_professional_detail(context, professional_id)
