"""Changing a signed-in user's password and email address."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.security import hash_password, verify_password
from jacaranda.models.auth import CodePurpose, VerificationCode
from jacaranda.models.users import User
from jacaranda.schemas.credentials import EmailChangeInput, PasswordChangeInput
from jacaranda.services.auth_tokens import revoke_tokens
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.rate_limits import clear_auth_attempts, record_auth_attempt
from jacaranda.services.users import publish_profile_change
from jacaranda.services.verification_codes import check_code, consume_code, issue_code


async def _read_user(runtime: Runtime, actor: Actor) -> User:
    async with runtime.open_autocommit() as context:
        return await context.session.get_one(User, actor.id)


async def check_password(
    runtime: Runtime, actor: Actor, password: str, field: str = "password"
) -> None:
    """Raise a 422 on `field` if `password` is wrong; a 401 would sign the app out.

    Call it before the transaction's first statement, so that no connection waits for the hash.
    """
    attempt_subject = f"password:{actor.id}"
    await record_auth_attempt(runtime, attempt_subject, runtime.settings.auth_attempts_per_account)
    password_hash = (await _read_user(runtime, actor)).password_hash
    if password_hash is None or not await verify_password(password, password_hash):
        detail = f"{field} is not the password of user_id={actor.id}"
        raise InvalidInputError("wrong_password", detail, field)
    async with runtime.open_autocommit() as context:
        await clear_auth_attempts(context, attempt_subject)


async def change_password(context: Context, actor: Actor, form: PasswordChangeInput) -> None:
    """Set the password, and end every other sign-in and any email change that one of them began."""
    await check_password(context.runtime, actor, form.current_password, "currentPassword")
    password_hash = await hash_password(context.runtime.settings, form.new_password)
    user = await context.session.get_one(User, actor.id, with_for_update=True)
    user.password_hash, user.pending_email = password_hash, None
    await context.session.execute(
        delete(VerificationCode).filter_by(user_id=actor.id, purpose=CodePurpose.PASSWORD_RESET)
    )
    await revoke_tokens(context, actor.id, except_token_id=actor.token_id)


async def limit_confirmation_emails(runtime: Runtime, actor: Actor) -> None:
    limit = runtime.settings.auth_attempts_per_account
    await record_auth_attempt(runtime, f"confirmation_email:{actor.id}", limit)


def _get_unconfirmed_email(user: User) -> str | None:
    return user.pending_email or (None if user.email_confirmed_at else user.email)


async def send_confirmation_code(context: Context, actor: Actor) -> UUID:
    """Send a code to the address that awaits confirmation, if there is one."""
    if email := _get_unconfirmed_email(await context.session.get_one(User, actor.id)):
        await issue_code(context, actor.id, CodePurpose.EMAIL_CONFIRMATION, email)
    return actor.id


async def request_email_change(context: Context, actor: Actor, form: EmailChangeInput) -> None:
    """The current address stays in use until the new one is confirmed.

    The reply is the same for an address that has an account, so that it reveals nothing.
    """
    await check_password(context.runtime, actor, form.password)
    await limit_confirmation_emails(context.runtime, actor)
    user = await context.session.get_one(User, actor.id)
    user.pending_email = None if form.email == user.email else form.email
    await send_confirmation_code(context, actor)
    publish_profile_change(context, actor)


async def cancel_email_change(context: Context, actor: Actor) -> None:
    await context.session.execute(update(User).filter_by(id=actor.id).values(pending_email=None))
    publish_profile_change(context, actor)


async def confirm_email(context: Context, actor: Actor, code: str) -> None:
    """Confirm the pending address, else the current one. A repeat changes nothing."""
    email = _get_unconfirmed_email(await _read_user(context.runtime, actor))
    if email is None:
        return
    purpose = CodePurpose.EMAIL_CONFIRMATION
    await consume_code(context, await check_code(context.runtime, purpose, email, code, actor.id))
    try:
        await context.session.execute(
            update(User)
            .filter_by(id=actor.id)
            .values(email=email, pending_email=None, email_confirmed_at=context.now)
        )
    except IntegrityError as error:
        raise ConflictError("email_taken", "pending_email belongs to another account") from error
    publish_profile_change(context, actor)
