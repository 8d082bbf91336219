"""Builds the ASGI application from settings and gateways."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from importlib.metadata import version

from fastapi import FastAPI

from jacaranda.core.database import Database
from jacaranda.core.modules import import_submodules
from jacaranda.core.settings import Settings
from jacaranda.gateways import Gateways
from jacaranda.http.body_limit import BodyLimitMiddleware
from jacaranda.http.errors import register_error_handlers
from jacaranda.jobs.scheduler import run_scheduler
from jacaranda.schemas.base import ErrorResponse
from jacaranda.services.context import Runtime


@asynccontextmanager
async def open_runtime(settings: Settings, gateways: Gateways) -> AsyncIterator[Runtime]:
    async with Database(settings.database_url, settings.database_pool_size) as database:
        yield Runtime(settings, gateways, database)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with open_runtime(app.state.settings, app.state.gateways) as runtime:
        app.state.runtime = runtime
        scheduler_task = asyncio.create_task(run_scheduler(runtime))
        yield
        scheduler_task.cancel()
        with suppress(asyncio.CancelledError):
            await scheduler_task


def build_api() -> FastAPI:
    """Return the application with the `router` of every module in `jacaranda.routes`."""
    app = FastAPI(
        title="Jacaranda",
        version=version("jacaranda"),
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The documentation page loads its scripts from a third party.
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for module in import_submodules("jacaranda.routes"):
        app.include_router(module.router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = build_api()
    app.state.settings, app.state.gateways = settings, gateways
    return app
