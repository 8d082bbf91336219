from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import RequestContext, Support
from jacaranda.schemas.owners import OwnerOverview
from jacaranda.services import owners

router = APIRouter(prefix="/owners", tags=["owners"])


@router.get("/{owner_id}")
async def get_owner_overview(context: RequestContext, _: Support, owner_id: UUID) -> OwnerOverview:
    return await owners.get_owner_overview(context, owner_id)
