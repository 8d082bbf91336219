"""Sign-up, sign-in and password reset."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.errors import ConflictError, UnauthenticatedError
from jacaranda.core.localization import Locale
from jacaranda.core.security import hash_password, verify_password
from jacaranda.models.auth import CodePurpose
from jacaranda.models.users import Role, User
from jacaranda.schemas.auth import CodeRedemptionInput, SessionResponse, SignInInput, SignUpInput
from jacaranda.schemas.users import UserResponse
from jacaranda.services.auth_tokens import issue_token, revoke_tokens
from jacaranda.services.context import Context
from jacaranda.services.rate_limits import clear_auth_attempts, record_auth_attempt
from jacaranda.services.verification_codes import check_code, consume_code, issue_code


async def insert_user(
    context: Context,
    *,
    role: Role,
    name: str,
    email: str,
    password_hash: str | None,
    locale: Locale = Locale.ENGLISH,
) -> User:
    user = await context.session.scalar(
        insert(User)
        .values(role=role, name=name, email=email, password_hash=password_hash, locale=locale)
        .values(created_at=context.now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "email belongs to an account", {"email": "email_taken"})
    return user


def _start_session(context: Context, user: User) -> SessionResponse:
    token = issue_token(context, user.id)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def sign_up_owner(context: Context, form: SignUpInput) -> SessionResponse:
    password_hash = await hash_password(context.runtime.settings, form.password)
    user = await insert_user(
        context,
        role=Role.OWNER,
        name=form.name,
        email=form.email,
        password_hash=password_hash,
        locale=form.locale,
    )
    await issue_code(context, user.id, CodePurpose.EMAIL_CONFIRMATION, user.email)
    return _start_session(context, user)


async def _find_active_user(context: Context, email: str) -> User | None:
    return await context.session.scalar(select(User).filter_by(email=email, is_active=True))


async def _lock_password(context: Context, user: User) -> bool:
    """Return False if the password changed during its check, which has to end every sign-in."""
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    return await context.session.scalar(statement.with_for_update(read=True)) is not None


async def sign_in_user(context: Context, form: SignInInput) -> SessionResponse:
    runtime, attempt_subject = context.runtime, f"sign_in:{form.email}"
    await record_auth_attempt(runtime, attempt_subject, runtime.settings.auth_attempts_per_account)
    async with runtime.open_autocommit() as read_context:
        user = await _find_active_user(read_context, form.email)

    if user is None or user.password_hash is None:
        # Spend the same time as for a known address.
        await hash_password(runtime.settings, form.password)
    elif await verify_password(form.password, user.password_hash) and await _lock_password(
        context, user
    ):
        await clear_auth_attempts(context, attempt_subject)
        return _start_session(context, user)
    raise UnauthenticatedError("invalid_credentials", "email and password match no account")


async def request_password_reset(context: Context, email: str) -> None:
    limit = context.runtime.settings.auth_attempts_per_account
    await record_auth_attempt(context.runtime, f"reset:{email}", limit)
    if user := await _find_active_user(context, email):
        await issue_code(context, user.id, CodePurpose.PASSWORD_RESET, email)


async def set_password_by_code(
    context: Context, purpose: CodePurpose, form: CodeRedemptionInput
) -> SessionResponse:
    """Set the password, end every other sign-in and start a new one."""
    code = await check_code(context.runtime, purpose, form.email, form.code)
    password_hash = await hash_password(context.runtime.settings, form.password)
    await consume_code(context, code)
    user = await _find_active_user(context, form.email)
    if user is None or user.id != code.user_id:
        raise UnauthenticatedError("invalid_credentials", "email matches no active account")
    user.password_hash = password_hash
    user.email_confirmed_at = user.email_confirmed_at or context.now
    await revoke_tokens(context, user.id)
    await clear_auth_attempts(context, f"sign_in:{form.email}")
    return _start_session(context, user)
