"""Creates and drops development and test databases on the server at DATABASE_URL."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from jacaranda.core.database import CONNECT_TIMEOUT_SECONDS


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"PostgreSQL is unreachable at DATABASE_URL={make_url(database_url)}: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL in the environment or in .env."
        ) from error
    try:
        yield connection
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f'CREATE DATABASE "{name}" ENCODING UTF8 TEMPLATE template0')


async def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
