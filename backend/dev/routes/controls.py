from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, FastAPI, Request
from pydantic import Field

from dev.dependencies import LoopbackFakes
from dev.logins import LOGINS, Login
from dev.state import save_clock_offset
from jacaranda.gateways.mail import Email
from jacaranda.http.dependencies import get_runtime
from jacaranda.jobs.scheduler import run_due_jobs
from jacaranda.schemas.base import ApiModel
from jacaranda.services.push import WebSocketPushService


@asynccontextmanager
async def forward_pushes(app: FastAPI) -> AsyncIterator[None]:
    push_service = WebSocketPushService(app.state.settings.database_url)
    app.state.fakes.push.delegate = push_service
    yield
    await push_service.dispose_engine()


router = APIRouter(lifespan=forward_pushes)


class ClockInput(ApiModel):
    advance_seconds: Annotated[int, Field(ge=0, le=10**9)]


@router.get("/logins")
async def list_logins() -> list[Login]:
    return LOGINS


@router.post("/clock")
async def advance_clock(
    request: Request, fakes: LoopbackFakes, form: ClockInput
) -> dict[str, datetime]:
    runtime = get_runtime(request)
    fakes.clock.advance_time(timedelta(seconds=form.advance_seconds))
    await save_clock_offset(runtime.settings.database_url, fakes.clock.offset)
    await run_due_jobs(runtime)
    return {"now": fakes.clock.get_current_time()}


@router.get("/emails")
async def list_emails(fakes: LoopbackFakes) -> list[Email]:
    return fakes.mail.emails


@router.get("/pushes")
async def list_pushes(fakes: LoopbackFakes) -> list[dict[str, object]]:
    return [
        {
            "userId": push.user_id,
            "title": push.payload.title,
            "body": push.payload.body,
            "resource": push.payload.resource,
            "resourceId": push.payload.resource_id,
        }
        for push in fakes.push.pushes
    ]
