from datetime import timedelta

from sqlalchemy import delete

from jacaranda.models.auth import AuthAttemptCounter, AuthToken, VerificationCode
from jacaranda.services.auth_tokens import TOKEN_IDLE_TIMEOUT
from jacaranda.services.context import Context

# Covers the difference between the clocks of several servers.
EXPIRY_MARGIN = timedelta(hours=1)


async def delete_expired_credentials(context: Context) -> bool:
    cutoff = context.now - EXPIRY_MARGIN
    for statement in (
        delete(AuthAttemptCounter).where(AuthAttemptCounter.expires_at < cutoff),
        delete(VerificationCode).where(VerificationCode.expires_at < cutoff),
        delete(AuthToken).where(AuthToken.last_used_at < cutoff - TOKEN_IDLE_TIMEOUT),
    ):
        await context.session.execute(statement)
    return False
