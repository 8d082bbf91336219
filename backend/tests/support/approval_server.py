"""A server process on an inherited socket: `python -m tests.support.approval_server`."""

from pathlib import Path

import typer
import uvicorn

from dev.gateways import Fakes
from dev.settings import build_dev_settings
from jacaranda.main import create_app
from tests.support.harness import START_TIME


def run_server(database_url: str, files_directory: Path, socket_descriptor: int):
    settings, fakes = build_dev_settings(database_url, files_directory), Fakes()
    fakes.clock.set_time(START_TIME)
    app = create_app(settings, fakes.build_gateways(settings.file_storage_url))
    # With the default of 5 s, a busy client can reuse a connection that the server has closed.
    uvicorn.run(app, fd=socket_descriptor, log_level="critical", timeout_keep_alive=300)


if __name__ == "__main__":
    typer.run(run_server)
