from fastapi import APIRouter, Request

from jacaranda.http.dependencies import Owner, get_runtime
from jacaranda.schemas.scan import ScanInput, ScanResponse
from jacaranda.services import scan

router = APIRouter(tags=["requests"])


@router.post("/requests/scan")
async def scan_request(request: Request, owner: Owner, form: ScanInput) -> ScanResponse:
    """Suggest a category and an urgency. It writes nothing, so a repeat is harmless."""
    return await scan.scan_request(get_runtime(request), owner, form)
