from jacaranda.models.users import User
from jacaranda.schemas.users import UserPatch, UserResponse
from jacaranda.services.context import Actor, Context


async def get_profile(context: Context, actor: Actor) -> UserResponse:
    return UserResponse.model_validate(await context.session.get_one(User, actor.id))


async def update_profile(context: Context, actor: Actor, patch: UserPatch) -> UserResponse:
    user = await context.session.get_one(User, actor.id)
    for name, value in patch.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    return UserResponse.model_validate(user)
