from fastapi import APIRouter

from jacaranda.http.dependencies import Paging, RequestContext, Support
from jacaranda.models.audit import AuditArea
from jacaranda.schemas.audit import AuditEntryResponse
from jacaranda.schemas.base import Page
from jacaranda.services import audit

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
async def list_audit_entries(
    context: RequestContext, agent: Support, page: Paging, area: AuditArea | None = None
) -> Page[AuditEntryResponse]:
    return await audit.list_audit_entries(context, agent, area, page)
