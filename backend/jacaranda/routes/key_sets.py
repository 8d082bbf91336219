from typing import Annotated

from fastapi import APIRouter, Depends

from jacaranda.http.dependencies import Crew, Paging, RequestContext, RunOnce, require_roles
from jacaranda.models.users import Role
from jacaranda.schemas.base import Page
from jacaranda.schemas.key_holdings import KeySetResponse, KeySignOutInput, KeyTagInput
from jacaranda.services import key_sets
from jacaranda.services.context import Actor

CrewOrSupport = Annotated[Actor, Depends(require_roles(Role.CREW, Role.SUPPORT))]

router = APIRouter(prefix="/key-sets", tags=["key-sets"])


@router.get("")
async def list_carried_key_sets(
    context: RequestContext, crew: Crew, page: Paging
) -> Page[KeySetResponse]:
    return await key_sets.list_carried_key_sets(context, crew, page)


@router.post("/sign-out", status_code=204)
async def sign_out_keys(
    context: RequestContext, actor: CrewOrSupport, run_once: RunOnce, form: KeySignOutInput
) -> None:
    await run_once(lambda: key_sets.sign_out_keys(context, actor, form))


@router.post("/sign-in", status_code=204)
async def sign_in_keys(
    context: RequestContext, actor: CrewOrSupport, run_once: RunOnce, form: KeyTagInput
) -> None:
    await run_once(lambda: key_sets.sign_in_keys(context, actor, form.tag))
