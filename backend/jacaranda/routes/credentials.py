from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, RequestContext, RunOnce
from jacaranda.schemas.credentials import (
    EmailChangeInput,
    EmailConfirmationInput,
    PasswordChangeInput,
)
from jacaranda.schemas.users import UserResponse
from jacaranda.services import credentials, users

router = APIRouter(prefix="/me", tags=["users"])


@router.put("/password", status_code=204)
async def change_password(
    context: RequestContext, actor: AnyUser, form: PasswordChangeInput
) -> None:
    await credentials.change_password(context, actor, form)


@router.put("/pending-email")
async def request_email_change(
    context: RequestContext, actor: AnyUser, form: EmailChangeInput
) -> UserResponse:
    await credentials.request_email_change(context, actor, form)
    return await users.get_profile(context, actor)


@router.delete("/pending-email")
async def cancel_email_change(context: RequestContext, actor: AnyUser) -> UserResponse:
    await credentials.cancel_email_change(context, actor)
    return await users.get_profile(context, actor)


@router.post("/email-codes", status_code=204)
async def send_confirmation_code(
    context: RequestContext, actor: AnyUser, run_once: RunOnce
) -> None:
    await credentials.limit_confirmation_emails(context.runtime, actor)
    await run_once(lambda: credentials.send_confirmation_code(context, actor))


@router.put("/email-confirmation")
async def confirm_email(
    context: RequestContext, actor: AnyUser, form: EmailConfirmationInput
) -> UserResponse:
    await credentials.confirm_email(context, actor, form.code)
    return await users.get_profile(context, actor)
