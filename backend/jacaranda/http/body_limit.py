from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from jacaranda.http.errors import build_error_response
from jacaranda.services.files import MAX_FILE_BYTES, MEGABYTE

MAX_JSON_BYTES = MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_MULTIPART_BYTES = max(MAX_FILE_BYTES.values()) + MULTIPART_OVERHEAD_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body before reading it, in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        if int(headers.get("content-length", 0)) > max_bytes:
            code = "file_too_large" if is_multipart else "body_too_large"
            response = build_error_response(413, code, f"body exceeds {max_bytes // MEGABYTE} MB")
            return await response(scope, receive, send)
        # A chunked body declares no length, so it is counted as it arrives.
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
