from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, RequestContext, RunOnce
from jacaranda.schemas.home_care import HomeCheckInput, HomeCheckOffer
from jacaranda.schemas.requests import RequestDetail
from jacaranda.services import home_checks, request_views

router = APIRouter(prefix="/home-checks", tags=["home care"])


@router.get("/offer")
async def get_home_check_offer(context: RequestContext, owner: Owner) -> HomeCheckOffer:
    return await home_checks.get_home_check_offer(context, owner)


@router.post("", status_code=201)
async def order_home_check(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: HomeCheckInput
) -> RequestDetail:
    request_id = await run_once(lambda: home_checks.order_home_check(context, owner, form))
    return await request_views.get_request_detail(context, owner, request_id)
