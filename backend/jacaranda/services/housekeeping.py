from datetime import timedelta

from sqlalchemy import delete

from jacaranda.models.auth import AuthAttemptCounter, AuthToken, VerificationCode
from jacaranda.models.idempotency import IdempotencyRecord
from jacaranda.services.auth_tokens import TOKEN_IDLE_TIMEOUT
from jacaranda.services.context import Context

# Covers the difference between the clocks of several servers.
EXPIRY_MARGIN = timedelta(hours=1)
# Far longer than a phone keeps a write whose response it lost.
IDEMPOTENCY_KEY_LIFETIME = timedelta(days=365)


async def delete_expired_credentials(context: Context) -> bool:
    cutoff = context.now - EXPIRY_MARGIN
    for statement in (
        delete(AuthAttemptCounter).where(AuthAttemptCounter.expires_at < cutoff),
        delete(VerificationCode).where(VerificationCode.expires_at < cutoff),
        delete(AuthToken).where(AuthToken.last_used_at < cutoff - TOKEN_IDLE_TIMEOUT),
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at < cutoff - IDEMPOTENCY_KEY_LIFETIME
        ),
    ):
        await context.session.execute(statement)
    return False
