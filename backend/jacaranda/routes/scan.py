import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, Request

from jacaranda.http.dependencies import Owner, get_runtime
from jacaranda.schemas.scan import ScanInput, ScanResponse
from jacaranda.services import scan
from jacaranda.services.training_examples import run_classifier_refresh


@asynccontextmanager
async def run_classifier_lifespan(app: FastAPI) -> AsyncIterator[None]:
    refresh_task = asyncio.create_task(run_classifier_refresh(app.state.runtime))
    yield
    refresh_task.cancel()
    with suppress(asyncio.CancelledError):
        await refresh_task


router = APIRouter(tags=["requests"], lifespan=run_classifier_lifespan)


@router.post("/requests/scan")
async def scan_request(request: Request, owner: Owner, form: ScanInput) -> ScanResponse:
    """Suggest a category and an urgency. It writes nothing, so a repeat is harmless."""
    return await scan.scan_request(get_runtime(request), owner, form)
