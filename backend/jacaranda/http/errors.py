"""Maps exceptions to `{code, detail, fields?}` responses."""

import logging
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from jacaranda.core.errors import DomainError

# The SQLSTATE classes for connection failure, deadlock, exhausted resources and shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, detail: str, fields: dict[str, str] | None = None
) -> JSONResponse:
    body = {"code": code, "detail": detail} | ({"fields": fields} if fields else {})
    return JSONResponse(body, status_code)


def _build_unavailable_response(error: Exception) -> JSONResponse:
    logger.warning("dependency unavailable", exc_info=error)
    detail = f"the database or file store is unavailable: {type(error).__name__}"
    return build_error_response(503, "unavailable", detail)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, error.fields)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        """FastAPI's own handler would echo the input, passwords included."""
        problems = {".".join(map(str, item["loc"][1:])) or "body": item for item in error.errors()}
        detail = "; ".join(f"{field}: {item['msg']}" for field, item in problems.items())
        fields = {field: item["type"] for field, item in problems.items()}
        return build_error_response(422, "invalid_input", detail, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = "body_too_large" if error.status_code == 413 else HTTPStatus(error.status_code).name
        response = build_error_response(error.status_code, code.lower(), str(error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OSError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_connection_error(_: Request, error: Exception) -> JSONResponse:
        return _build_unavailable_response(error)

    @app.exception_handler(exc.DBAPIError)
    @app.exception_handler(asyncpg.PostgresError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None) or ""
        is_disconnect = isinstance(error, exc.DBAPIError) and error.connection_invalidated
        if is_disconnect or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
            return _build_unavailable_response(error)
        raise error
