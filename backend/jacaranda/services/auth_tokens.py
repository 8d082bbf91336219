"""Opaque bearer tokens. Only their SHA-256 hashes are stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from jacaranda.core.database import CompiledStatement
from jacaranda.core.errors import UnauthenticatedError
from jacaranda.core.localization import Locale
from jacaranda.models.auth import AuthToken
from jacaranda.models.users import Role, User
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.events import publish_event

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(days=1)

_SELECT_ACTOR = CompiledStatement(
    select(AuthToken.user_id, User.role, User.locale, AuthToken.id, AuthToken.last_used_at)
    .join_from(AuthToken, User)
    .where(AuthToken.token_hash == bindparam("token_hash"), User.is_active)
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def issue_token(context: Context, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    context.session.add(
        AuthToken(user_id=user_id, token_hash=hash_token(token), last_used_at=context.now)
    )
    return token


async def authenticate_token(runtime: Runtime, token: str) -> Actor:
    """Return the user of `token`. The connection is released before this returns."""
    rows = await runtime.database.fetch_rows(_SELECT_ACTOR, token_hash=hash_token(token))
    now = runtime.gateways.clock.get_current_time()
    if not rows or now - rows[0]["last_used_at"] > TOKEN_IDLE_TIMEOUT:
        raise UnauthenticatedError("not_signed_in", "the token is unknown, revoked or expired")
    user_id, role, locale, token_id, last_used_at = rows[0].values()
    if now - last_used_at > LAST_USE_RESOLUTION:
        async with runtime.open_autocommit() as context:
            await context.session.execute(
                update(AuthToken).filter_by(id=token_id).values(last_used_at=now)
            )
    return Actor(user_id, Role(role), Locale(locale), token_id)


async def revoke_tokens(
    context: Context,
    user_id: UUID,
    *,
    only_token_id: UUID | None = None,
    except_token_id: UUID | None = None,
) -> None:
    """End the sign-ins of `user_id`, and make the workers recheck that user's open sockets."""
    statement = delete(AuthToken).where(AuthToken.user_id == user_id)
    if only_token_id:
        statement = statement.where(AuthToken.id == only_token_id)
    if except_token_id:
        statement = statement.where(AuthToken.id != except_token_id)
    await context.session.execute(statement)
    publish_event(context, {"type": "tokens_revoked"}, [user_id])
