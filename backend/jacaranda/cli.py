"""The `jacaranda` command."""

import asyncio
import json

import typer

from jacaranda.core.settings import DatabaseSettings
from jacaranda.main import build_api
from jacaranda.migrations.runner import upgrade_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    asyncio.run(upgrade_database(DatabaseSettings().database_url))


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_api().openapi(), indent=2, ensure_ascii=False))
