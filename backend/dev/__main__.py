"""The dev server: `python -m dev`. It serves the real API with fakes and the /dev routes."""

import asyncio
import logging
import shutil
from datetime import timedelta
from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import state
from dev.databases import create_database, drop_database, get_database_name
from dev.gateways import Fakes
from dev.seed import seed_database
from dev.settings import DevEnvironment, build_dev_settings
from jacaranda.core.modules import import_submodules
from jacaranda.core.settings import Settings
from jacaranda.main import create_app
from jacaranda.migrations.runner import upgrade_database

# A test process that blocks while compiling must find its connection still open.
KEEP_ALIVE_TIMEOUT_SECONDS = 300


def create_dev_app(settings: Settings, fakes: Fakes) -> FastAPI:
    app = create_app(settings, fakes.build_gateways(settings.file_storage_url))
    app.state.fakes = fakes
    for module in import_submodules("dev.routes"):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


async def prepare_database(settings: Settings, files_directory: Path, *, reset: bool) -> timedelta:
    """Create, migrate and seed the database as needed. Return the stored clock offset."""
    database_url = settings.database_url
    await create_database(database_url)
    await state.claim_database(database_url)
    clock_offset = await state.load_clock_offset(database_url)
    if clock_offset is not None and not reset:
        await upgrade_database(database_url)
        return clock_offset
    # Starting afresh also discards what an interrupted seed left.
    await drop_database(database_url)
    shutil.rmtree(files_directory)
    await asyncio.to_thread(files_directory.mkdir)
    await create_database(database_url)
    await state.claim_database(database_url)
    await upgrade_database(database_url)
    await seed_database(settings)
    await state.save_clock_offset(database_url, timedelta())
    return timedelta()


def run_dev_server(reset: bool = False) -> None:
    """Serve the API. --reset discards the dev database and seeds it again."""
    environment = DevEnvironment()
    files_directory = environment.data_directory / get_database_name(environment.database_url)
    settings = build_dev_settings(environment.database_url, files_directory)
    fakes = Fakes()
    fakes.clock.offset = asyncio.run(prepare_database(settings, files_directory, reset=reset))
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    uvicorn.run(
        create_dev_app(settings, fakes),
        host=environment.host,
        port=environment.port,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
