from fastapi import APIRouter, Depends, Request

from jacaranda.http.dependencies import AnyUser, RequestContext, get_runtime
from jacaranda.models.auth import CodePurpose
from jacaranda.schemas.auth import (
    CodeRedemptionInput,
    PasswordResetInput,
    SessionResponse,
    SignInInput,
    SignUpInput,
)
from jacaranda.services import auth
from jacaranda.services.auth_tokens import revoke_tokens
from jacaranda.services.rate_limits import record_auth_attempt

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_client_address(request: Request) -> None:
    runtime, address = get_runtime(request), request.client.host if request.client else None
    limit = runtime.settings.auth_attempts_per_address
    await record_auth_attempt(runtime, f"address:{address}", limit)


ADDRESS_LIMIT = [Depends(limit_client_address)]


@router.post("/signup", status_code=201, dependencies=ADDRESS_LIMIT)
async def sign_up(context: RequestContext, form: SignUpInput) -> SessionResponse:
    return await auth.sign_up_owner(context, form)


@router.post("/login", dependencies=ADDRESS_LIMIT)
async def sign_in(context: RequestContext, form: SignInInput) -> SessionResponse:
    return await auth.sign_in_user(context, form)


@router.post("/logout", status_code=204)
async def sign_out(context: RequestContext, actor: AnyUser) -> None:
    await revoke_tokens(context, actor.id, only_token_id=actor.token_id)


@router.post("/reset", status_code=204, dependencies=ADDRESS_LIMIT)
async def request_password_reset(context: RequestContext, form: PasswordResetInput) -> None:
    await auth.request_password_reset(context, form.email)


@router.post("/reset/confirm", dependencies=ADDRESS_LIMIT)
async def confirm_password_reset(
    context: RequestContext, form: CodeRedemptionInput
) -> SessionResponse:
    return await auth.set_password_by_code(context, CodePurpose.PASSWORD_RESET, form)


@router.post("/invitation/accept", dependencies=ADDRESS_LIMIT)
async def accept_invitation(context: RequestContext, form: CodeRedemptionInput) -> SessionResponse:
    return await auth.set_password_by_code(context, CodePurpose.INVITATION, form)
