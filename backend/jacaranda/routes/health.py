from fastapi import APIRouter
from sqlalchemy import literal, select

from jacaranda.http.dependencies import RequestContext
from jacaranda.schemas.base import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def check_health(context: RequestContext) -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    await context.session.execute(select(literal(1)))
    return HealthResponse(status="ok")
