from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import StringConstraints

from jacaranda.http.dependencies import RequestContext, Support
from jacaranda.schemas.base import Text
from jacaranda.schemas.search import SearchResponse
from jacaranda.services import search

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_records(
    context: RequestContext,
    _: Support,
    # The pattern requires one word: Python counts U+001C to U+001F as whitespace.
    query: Annotated[
        Text, StringConstraints(min_length=2, max_length=100, pattern=r"^[^\x00-\x1f]*$"), Query()
    ],
) -> SearchResponse:
    return await search.search_records(context, query)
