import secrets
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs one line per request, and puts its id on the response and on every other log line.

    The query string, headers and body are left out: they hold tokens and personal data.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time, request_id = perf_counter(), secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                actor = scope.get("state", {}).get("actor")
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((perf_counter() - start_time) * 1000, 1),
                    user_id=actor and str(actor.id),
                )
            await send(message)

        return await self.app(scope, receive, send_and_log)
