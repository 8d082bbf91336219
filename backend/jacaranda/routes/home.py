from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, RequestContext
from jacaranda.schemas.home import HomeResponse
from jacaranda.services import home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(context: RequestContext, owner: Owner) -> HomeResponse:
    return await home.get_home(context, owner)
