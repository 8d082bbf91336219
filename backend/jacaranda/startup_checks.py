"""Reports a wrong configuration by its variable, before any worker starts."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import asyncpg
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import NullPool
from sqlalchemy.exc import DBAPIError

from jacaranda.core.database import create_engine
from jacaranda.gateways.file_storage import create_file_storage
from jacaranda.migrations.runner import build_alembic_config


@contextmanager
def report_invalid_variables() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        lines = [
            f"{str(problem['loc'][0]).upper()} "
            + ("is not set" if problem["type"] == "missing" else f"is invalid: {problem['msg']}")
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, DBAPIError, asyncpg.PostgresError) as error:
        raise SystemExit(f"The database at DATABASE_URL is not usable: {error!r}") from None


async def check_schema(database_url: str) -> None:
    engine = create_engine(database_url, poolclass=NullPool)
    with report_database_errors():
        async with engine.connect() as connection:
            revision = await connection.run_sync(
                lambda connection: MigrationContext.configure(connection).get_current_revision()
            )
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    if revision != head:
        raise SystemExit(
            f"The database at DATABASE_URL has revision={revision}, and this version needs "
            f"revision={head}. Run `jacaranda migrate`."
        )


async def check_file_storage(file_storage_url: str) -> None:
    path = f"startup-checks/{uuid4()}"
    try:
        file_storage = create_file_storage(file_storage_url)
        await file_storage.write_object(path, b"")
        await file_storage.delete_object(path)
    except OSError as error:
        cause = str(error).partition("\n")[0]
        raise SystemExit(f"The store at FILE_STORAGE_URL is not writable: {cause}") from None
