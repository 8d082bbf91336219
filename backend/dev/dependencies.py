from ipaddress import ip_address
from typing import Annotated

from fastapi import Depends, Request

from dev.gateways import Fakes
from jacaranda.core.errors import ForbiddenError


async def get_fakes_on_loopback(request: Request) -> Fakes:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("loopback_only", f"path={request.url.path} answers on loopback only")
    fakes: Fakes = request.app.state.fakes
    return fakes


LoopbackFakes = Annotated[Fakes, Depends(get_fakes_on_loopback)]
