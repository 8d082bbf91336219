from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Header, Request

from jacaranda.http.dependencies import AnyUser, Paging, RequestContext, RunOnce, get_runtime
from jacaranda.jobs.outbox import dispatch_outbox
from jacaranda.models.threads import ThreadStatus
from jacaranda.schemas.base import Page
from jacaranda.schemas.threads import (
    ClientMessageId,
    MessageInput,
    MessageResponse,
    MessageSequence,
    ThreadInput,
    ThreadReadMarkerInput,
    ThreadResponse,
)
from jacaranda.services import messages, threads

router = APIRouter(prefix="/threads", tags=["threads"])


@router.get("/{thread_id}/messages")
async def list_messages(
    context: RequestContext,
    actor: AnyUser,
    page: Paging,
    thread_id: UUID,
    after: MessageSequence | None = None,
) -> Page[MessageResponse]:
    """Newest first. With `after`, a sequence number, the later messages come oldest first."""
    return await messages.list_messages(context, actor, thread_id, page, after)


@router.post("/{thread_id}/messages", status_code=201)
async def send_message(
    request: Request,
    tasks: BackgroundTasks,
    actor: AnyUser,
    thread_id: UUID,
    form: MessageInput,
    key: Annotated[ClientMessageId | None, Header(alias="Idempotency-Key")] = None,
) -> MessageResponse:
    """`clientMessageId` defaults to the Idempotency-Key."""
    runtime = get_runtime(request)
    form.client_message_id = form.client_message_id or key
    async with runtime.open_autocommit() as context:
        message = await messages.send_message(context, actor, thread_id, form)
    if context.outbox_message_ids:
        tasks.add_task(dispatch_outbox, runtime, context.outbox_message_ids)
    return message


@router.get("")
async def list_threads(
    context: RequestContext, actor: AnyUser, page: Paging, status: ThreadStatus | None = None
) -> Page[ThreadResponse]:
    return await threads.list_threads(context, actor, page, status)


@router.post("", status_code=201)
async def create_thread(
    context: RequestContext, actor: AnyUser, run_once: RunOnce, form: ThreadInput
) -> ThreadResponse:
    thread_id = await run_once(lambda: threads.create_thread(context, actor, form))
    return await threads.get_thread_detail(context, actor, thread_id)


@router.get("/{thread_id}")
async def get_thread(context: RequestContext, actor: AnyUser, thread_id: UUID) -> ThreadResponse:
    return await threads.get_thread_detail(context, actor, thread_id)


@router.post("/{thread_id}/close")
async def close_thread(
    context: RequestContext, actor: AnyUser, run_once: RunOnce, thread_id: UUID
) -> ThreadResponse:
    await run_once(
        lambda: threads.set_thread_status(context, actor, thread_id, ThreadStatus.CLOSED)
    )
    return await threads.get_thread_detail(context, actor, thread_id)


@router.post("/{thread_id}/reopen")
async def reopen_thread(
    context: RequestContext, actor: AnyUser, run_once: RunOnce, thread_id: UUID
) -> ThreadResponse:
    await run_once(lambda: threads.set_thread_status(context, actor, thread_id, ThreadStatus.OPEN))
    return await threads.get_thread_detail(context, actor, thread_id)


@router.put("/{thread_id}/read-marker", status_code=204)
async def mark_thread_read(
    context: RequestContext, actor: AnyUser, thread_id: UUID, form: ThreadReadMarkerInput
) -> None:
    await threads.mark_thread_read(context, actor, thread_id, form.sequence)
