"""Single-use codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from uuid_utils.compat import uuid7

from jacaranda.core.errors import InvalidInputError, RateLimitError
from jacaranda.core.localization import translate_text
from jacaranda.core.security import calculate_keyed_digest
from jacaranda.gateways.mail import Email
from jacaranda.models.auth import CodePurpose, VerificationCode
from jacaranda.models.users import User
from jacaranda.services.context import Context, Runtime
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.rate_limits import record_auth_attempt

SEND_CODE = "send_verification_code"
MAX_CODE_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.PASSWORD_RESET: timedelta(minutes=15),
    CodePurpose.EMAIL_CONFIRMATION: timedelta(hours=24),
    CodePurpose.INVITATION: timedelta(days=7),
}


async def issue_code(context: Context, user_id: UUID, purpose: CodePurpose, email: str) -> None:
    """Send a new code to `email`. It replaces the user's earlier code for `purpose`."""
    code_id = uuid7()
    expires_at = context.now + CODE_LIFETIMES[purpose]
    values = {"id": code_id, "email": email, "code_digest": None, "expires_at": expires_at}
    await context.session.execute(
        insert(VerificationCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    enqueue_side_effect(context, SEND_CODE, code_id)


async def send_code(runtime: Runtime, code_id: UUID) -> None:
    """Generate the code at delivery, so that the database never holds it in clear."""
    code = f"{secrets.randbelow(10**6):06d}"
    async with runtime.open_transaction() as context:
        record = await context.session.get(VerificationCode, code_id, with_for_update=True)
        if record is None or record.expires_at <= context.now:
            return
        record.code_digest = calculate_keyed_digest(runtime.settings, f"{code_id}:{code}")
        user = await context.session.get_one(User, record.user_id)
    subject = translate_text(user.locale, f"auth.{record.purpose}.subject")
    body = translate_text(user.locale, f"auth.{record.purpose}.body", code=code)
    await runtime.gateways.mail.send_email(Email(record.email, subject, body))


def _build_invalid_code_error() -> InvalidInputError:
    detail = f"code is wrong, expired, used or past {MAX_CODE_ATTEMPT_COUNT} attempts"
    return InvalidInputError("invalid_code", detail, "code")


async def check_code(
    runtime: Runtime, purpose: CodePurpose, email: str, code: str, user_id: UUID | None = None
) -> VerificationCode:
    """Count an attempt and return the matching record. Call it before the first write."""
    filters = {"purpose": purpose, "email": email} | ({"user_id": user_id} if user_id else {})
    async with runtime.open_autocommit() as context:
        record = await context.session.scalar(
            select(VerificationCode)
            .filter_by(**filters)
            .where(VerificationCode.expires_at > context.now)
        )
    if record is None or record.code_digest is None:
        raise _build_invalid_code_error()
    try:
        await record_auth_attempt(
            runtime, f"code:{record.id}", MAX_CODE_ATTEMPT_COUNT, CODE_LIFETIMES[purpose]
        )
    except RateLimitError as error:
        # A 429 here would reveal that the address has an account.
        raise _build_invalid_code_error() from error
    code_digest = calculate_keyed_digest(runtime.settings, f"{record.id}:{code}")
    if not hmac.compare_digest(code_digest, record.code_digest):
        raise _build_invalid_code_error()
    return record


async def consume_code(context: Context, record: VerificationCode) -> None:
    statement = delete(VerificationCode).filter_by(id=record.id).returning(VerificationCode.id)
    if await context.session.scalar(statement) is None:
        raise _build_invalid_code_error()
