from fastapi import APIRouter

from jacaranda.http.dependencies import AnyUser, Paging, RequestContext, RunOnce
from jacaranda.schemas.base import Page
from jacaranda.schemas.privacy import AccountDeletionInput, DataExportResponse
from jacaranda.services import account_deletion, data_exports
from jacaranda.services.credentials import check_password

router = APIRouter(prefix="/me", tags=["privacy"])


@router.post("/exports", status_code=201)
async def request_export(
    context: RequestContext, actor: AnyUser, run_once: RunOnce
) -> DataExportResponse:
    export_id = await run_once(lambda: data_exports.request_export(context, actor))
    return await data_exports.get_export(context, actor, export_id)


@router.get("/exports")
async def list_exports(
    context: RequestContext, actor: AnyUser, page: Paging
) -> Page[DataExportResponse]:
    return await data_exports.list_exports(context, actor, page)


@router.post("/deletion", status_code=204)
async def delete_account(
    context: RequestContext, actor: AnyUser, _: RunOnce, form: AccountDeletionInput
) -> None:
    """An `Idempotency-Key` is accepted but not stored: a repeat has no valid token."""
    await check_password(context.runtime, actor, form.password)
    await account_deletion.delete_account(context, actor)
