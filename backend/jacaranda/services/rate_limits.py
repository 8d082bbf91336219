from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.errors import RateLimitError
from jacaranda.core.security import calculate_keyed_digest
from jacaranda.models.auth import AuthAttemptCounter
from jacaranda.services.context import Context, Runtime

ATTEMPT_WINDOW = timedelta(minutes=15)


async def record_auth_attempt(
    runtime: Runtime, subject: str, limit: int, window: timedelta = ATTEMPT_WINDOW
) -> None:
    """Count an attempt on `subject`, and raise once it exceeds `limit` within `window`.

    The count commits by itself, so that a request that fails afterwards still counts.
    """
    async with runtime.open_autocommit() as context:
        counter = AuthAttemptCounter
        is_expired = counter.expires_at <= context.now
        window_end = context.now + window
        result = await context.session.execute(
            insert(counter)
            .values(
                subject_digest=calculate_keyed_digest(runtime.settings, subject),
                attempt_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[counter.subject_digest],
                set_={
                    "attempt_count": case((is_expired, 1), else_=counter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=counter.expires_at),
                },
            )
            .returning(counter.attempt_count, counter.expires_at)
        )
        attempt_count, expires_at = result.one()
    if attempt_count > limit:
        detail = f"attempt_count={attempt_count} exceeds limit={limit} until {expires_at:%H:%M}Z"
        raise RateLimitError("too_many_attempts", detail)


async def clear_auth_attempts(context: Context, subject: str) -> None:
    subject_digest = calculate_keyed_digest(context.runtime.settings, subject)
    await context.session.execute(
        delete(AuthAttemptCounter).filter_by(subject_digest=subject_digest)
    )
