from sqlalchemy import bindparam, select

from jacaranda.core.database import CompiledStatement
from jacaranda.core.errors import UnauthenticatedError
from jacaranda.models.users import User
from jacaranda.schemas.users import UserPatch, UserResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_event

CLEARABLE_FIELDS = {"phone", "billing_name", "billing_address", "tax_id"}

_SELECT_PROFILE = CompiledStatement(
    select(*(getattr(User, name) for name in UserResponse.model_fields)).where(
        User.id == bindparam("user_id")
    )
)


async def get_committed_profile(context: Context, actor: Actor) -> UserResponse:
    """Faster than `get_profile`, but it does not see the changes of an open transaction."""
    rows = await context.runtime.database.fetch_rows(_SELECT_PROFILE, user_id=actor.id)
    if not rows:
        raise UnauthenticatedError("not_signed_in", f"user_id={actor.id} has been deleted")
    return UserResponse.model_validate(rows[0])


async def get_profile(context: Context, actor: Actor) -> UserResponse:
    return UserResponse.model_validate(await context.session.get_one(User, actor.id))


def publish_profile_change(context: Context, actor: Actor) -> None:
    publish_event(context, {"type": "invalidate", "resource": "me", "id": actor.id}, [actor.id])


async def update_profile(context: Context, actor: Actor, patch: UserPatch) -> UserResponse:
    user = await context.session.get_one(User, actor.id)
    for name, value in patch.model_dump(exclude_unset=True).items():
        if name in CLEARABLE_FIELDS:
            setattr(user, name, value or None)
        elif value is not None:
            setattr(user, name, value)
    publish_profile_change(context, actor)
    return UserResponse.model_validate(user)
