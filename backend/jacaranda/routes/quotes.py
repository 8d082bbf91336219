from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, RequestContext, RunOnce, Support
from jacaranda.schemas.quotes import QuoteInput, QuoteResponse
from jacaranda.services import quotes

router = APIRouter(tags=["quotes"])


@router.post("/requests/{request_id}/quotes", status_code=201)
async def send_quote(
    context: RequestContext, agent: Support, run_once: RunOnce, request_id: UUID, form: QuoteInput
) -> QuoteResponse:
    quote_id = await run_once(lambda: quotes.send_quote(context, agent, request_id, form))
    return await quotes.get_quote(context, agent, quote_id)


@router.post("/quotes/{quote_id}/accept")
async def accept_quote(
    context: RequestContext, owner: Owner, run_once: RunOnce, quote_id: UUID
) -> QuoteResponse:
    await run_once(lambda: quotes.accept_quote(context, owner, quote_id))
    return await quotes.get_quote(context, owner, quote_id)


@router.post("/quotes/{quote_id}/decline")
async def decline_quote(
    context: RequestContext, owner: Owner, run_once: RunOnce, quote_id: UUID
) -> QuoteResponse:
    await run_once(lambda: quotes.decline_quote(context, owner, quote_id))
    return await quotes.get_quote(context, owner, quote_id)
