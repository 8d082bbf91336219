"""The `jacaranda` command.

The application is imported inside the commands that need it, so that the process that supervises
the workers stays small.
"""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from jacaranda.core.errors import DomainError
from jacaranda.core.localization import Locale
from jacaranda.core.log_format import configure_logging
from jacaranda.core.settings import DatabaseSettings, ProcessSettings, Settings
from jacaranda.migrations.runner import upgrade_database
from jacaranda.schemas.auth import SignUpInput
from jacaranda.services.context import Runtime
from jacaranda.startup_checks import (
    check_file_storage,
    check_schema,
    report_database_errors,
    report_invalid_variables,
)

MAX_WEBSOCKET_FRAME_BYTES = 256 * 1024
# Longer than a proxy keeps an idle connection, so that the proxy is the one to close it.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
# A worker answers its supervisor only after its imports, which are slow on a busy host.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    with report_invalid_variables(), report_database_errors():
        asyncio.run(upgrade_database(DatabaseSettings().database_url))
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT", min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(envvar="WEB_CONCURRENCY", min=1)] = 2,
) -> None:
    """Serve the API and run the background jobs, until SIGTERM or SIGINT."""
    with report_invalid_variables():
        settings, process_settings = Settings(), ProcessSettings()
        asyncio.run(check_file_storage(settings.file_storage_url))
    asyncio.run(check_schema(settings.database_url))
    configure_logging(process_settings.log_level)
    uvicorn.run(
        "jacaranda.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws="websockets-sansio",
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        # A compression context would cost each socket several times its other memory.
        ws_per_message_deflate=False,
        forwarded_allow_ips=process_settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=process_settings.shutdown_timeout_seconds,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )


@asynccontextmanager
async def _open_production_runtime() -> AsyncIterator[Runtime]:
    from jacaranda.main import open_runtime
    from jacaranda.production import build_production_gateways

    with report_invalid_variables():
        settings = Settings()
        gateways = build_production_gateways(settings)
    await check_schema(settings.database_url)
    async with open_runtime(settings, gateways) as runtime:
        yield runtime


async def _insert_support_user(form: SignUpInput) -> None:
    from jacaranda.services import team

    async with _open_production_runtime() as runtime, runtime.open_transaction() as context:
        await team.create_support_user(context, form)


@app.command("create-support-user")
def create_support_user(
    name: Annotated[str, typer.Option(prompt=True)],
    email: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[
        str,
        typer.Option(
            envvar="SUPPORT_PASSWORD", prompt=True, hide_input=True, confirmation_prompt=True
        ),
    ],
    locale: Locale = Locale.ENGLISH,
) -> None:
    """Create a support account, which can then invite the rest of the team from the app."""
    try:
        form = SignUpInput(name=name, email=email, password=password, locale=locale)
    except ValidationError as error:
        problem = error.errors()[0]
        raise typer.BadParameter(problem["msg"], param_hint=f"--{problem['loc'][0]}") from None
    try:
        asyncio.run(_insert_support_user(form))
    except DomainError as error:
        raise SystemExit(f"No account was created: {error.detail}") from None
    typer.echo(f"Created the support account {form.email}.")


async def _run_training() -> None:
    from jacaranda.services import classifier_training

    async with _open_production_runtime() as runtime:
        outcome = await classifier_training.train_classifier(runtime)
    typer.echo(f"Confirmed requests: {outcome.confirmed_count}")
    typer.echo(f"Score: {outcome.current_score:.1%} now, {outcome.candidate_score:.1%} retrained")
    typer.echo("The model was replaced." if outcome.is_replaced else "The model was kept.")


@app.command("train-classifier")
def train_classifier() -> None:
    """Retrain the scan on the requests that support confirmed, if that makes it score higher."""
    asyncio.run(_run_training())


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    from jacaranda.main import build_api

    typer.echo(json.dumps(build_api().openapi(), indent=2, ensure_ascii=False))
