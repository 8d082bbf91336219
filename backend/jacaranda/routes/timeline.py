from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, Paging, RequestContext
from jacaranda.schemas.base import Page
from jacaranda.schemas.timeline import TimelineItem
from jacaranda.services import timeline

router = APIRouter(tags=["vault"])


@router.get("/properties/{property_id}/timeline")
async def list_timeline_items(
    context: RequestContext, owner: Owner, property_id: UUID, page: Paging
) -> Page[TimelineItem]:
    return await timeline.list_timeline_items(context, owner, property_id, page)
