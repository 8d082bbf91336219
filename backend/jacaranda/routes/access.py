from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from jacaranda.http.dependencies import (
    Crew,
    Owner,
    OwnerOrSupport,
    Paging,
    RequestContext,
    require_roles,
)
from jacaranda.models.users import Role
from jacaranda.schemas.access import (
    AccessEventResponse,
    AccessNotesInput,
    AccessNotesResponse,
    VisitAccess,
)
from jacaranda.schemas.base import Page
from jacaranda.services import access
from jacaranda.services.context import Actor

OwnerOrCrew = Annotated[Actor, Depends(require_roles(Role.OWNER, Role.CREW))]


async def forbid_caching(response: Response) -> None:
    """Keep the notes out of proxies and of the phone's HTTP cache, which is not encrypted."""
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(tags=["access"], dependencies=[Depends(forbid_caching)])


@router.get("/properties/{property_id}/access-notes")
async def get_access_notes(
    context: RequestContext, actor: OwnerOrCrew, property_id: UUID
) -> AccessNotesResponse:
    return await access.get_access_notes(context, actor, property_id)


@router.put("/properties/{property_id}/access-notes")
async def set_access_notes(
    context: RequestContext, owner: Owner, property_id: UUID, form: AccessNotesInput
) -> AccessNotesResponse:
    await access.set_access_notes(context, owner, property_id, form.text)
    return await access.get_access_notes(context, owner, property_id)


@router.get("/properties/{property_id}/access-events")
async def list_access_events(
    context: RequestContext, actor: OwnerOrSupport, property_id: UUID, page: Paging
) -> Page[AccessEventResponse]:
    return await access.list_access_events(context, actor, property_id, page)


@router.get("/visit-access")
async def list_visit_access(context: RequestContext, crew: Crew, page: Paging) -> Page[VisitAccess]:
    return await access.list_visit_access(context, crew, page)
