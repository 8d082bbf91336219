from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, OwnerOrSupport, Paging, RequestContext, RunOnce
from jacaranda.schemas.base import Page
from jacaranda.schemas.properties import PropertyInput, PropertyPatch, PropertyResponse
from jacaranda.services import properties

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(
    context: RequestContext, owner: Owner, page: Paging
) -> Page[PropertyResponse]:
    return await properties.list_properties(context, owner, page)


@router.post("", status_code=201)
async def create_property(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: PropertyInput
) -> PropertyResponse:
    property_id = await run_once(lambda: properties.create_property(context, owner, form))
    return await properties.get_property_detail(context, owner, property_id)


@router.get("/{property_id}")
async def get_property(
    context: RequestContext, actor: OwnerOrSupport, property_id: UUID
) -> PropertyResponse:
    return await properties.get_property_detail(context, actor, property_id)


@router.patch("/{property_id}")
async def update_property(
    context: RequestContext, owner: Owner, property_id: UUID, patch: PropertyPatch
) -> PropertyResponse:
    await properties.update_property(context, owner, property_id, patch)
    return await properties.get_property_detail(context, owner, property_id)


@router.delete("/{property_id}", status_code=204)
async def delete_property(context: RequestContext, owner: Owner, property_id: UUID) -> None:
    await properties.delete_property(context, owner, property_id)
