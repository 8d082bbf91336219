from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, RequestContext
from jacaranda.schemas.users import UserPatch, UserResponse
from jacaranda.services import users

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(context: RequestContext, actor: AnyUser) -> UserResponse:
    return await users.get_committed_profile(context, actor)


@router.patch("/me")
async def update_profile(context: RequestContext, actor: AnyUser, patch: UserPatch) -> UserResponse:
    return await users.update_profile(context, actor, patch)
