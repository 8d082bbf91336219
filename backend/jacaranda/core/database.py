"""The connection pools: one for ORM sessions, and one for compiled statements."""

from typing import Any, Self

import asyncpg
from sqlalchemy import URL, Delete, Select, Update, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

CONNECT_TIMEOUT_SECONDS = 3
COMPILED_STATEMENT_TIMEOUT_SECONDS = 5
# Shorter than the 15 seconds after which the app stops waiting.
POOL_TIMEOUT_SECONDS = 10
PREPARED_STATEMENT_CACHE_SIZE = 400

_ENGINE_URL = "postgresql+asyncpg://"
# This engine never connects.
_DIALECT = create_async_engine(_ENGINE_URL).dialect


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql")


def _build_connect_arguments(database_url: str) -> dict[str, Any]:
    """asyncpg parses the URL itself, so that libpq's options such as `sslmode` apply."""
    dsn = build_driver_url(database_url).render_as_string(hide_password=False)
    return {"dsn": dsn, "timeout": CONNECT_TIMEOUT_SECONDS}


def create_engine(database_url: str, **options: Any) -> AsyncEngine:
    cache_option = {"prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE}
    connect_args = _build_connect_arguments(database_url) | cache_option
    return create_async_engine(
        _ENGINE_URL, connect_args=connect_args, hide_parameters=True, **options
    )


class CompiledStatement:
    """A statement with `bindparam` placeholders, compiled once for `Database.fetch_rows`."""

    def __init__(self, statement: Select[*tuple[Any, ...]] | Update | Delete) -> None:
        compiled = statement.compile(dialect=_DIALECT)
        state = compiled.construct_expanded_state(compiled.params)
        self.sql = state.statement
        self._names = state.positiontup or ()
        self._constants = {
            name: value for name, value in state.parameters.items() if value is not None
        }

    def build_arguments(self, parameters: dict[str, object]) -> list[object]:
        values = self._constants | parameters
        return [values[name] for name in self._names]


async def _skip_reset(_: asyncpg.Connection) -> None:
    """A compiled statement leaves no session state, so asyncpg's reset query is not needed."""


class Database:
    """Use it as a context manager, which opens the pool of `fetch_rows` and closes both."""

    def __init__(self, database_url: str, pool_size: int) -> None:
        self._database_url, self._pool_size = database_url, pool_size
        self.engine = create_engine(
            database_url, pool_size=pool_size, max_overflow=0, pool_timeout=POOL_TIMEOUT_SECONDS
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # An autocommit session sends no BEGIN or COMMIT, which saves a read two round trips.
        self.create_autocommit_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )

    async def __aenter__(self) -> Self:
        self._driver_pool: asyncpg.Pool = await asyncpg.create_pool(
            **_build_connect_arguments(self._database_url),
            min_size=0,
            max_size=self._pool_size,
            command_timeout=COMPILED_STATEMENT_TIMEOUT_SECONDS,
            reset=_skip_reset,
        )
        return self

    async def __aexit__(self, *_: object) -> None:
        self._driver_pool.terminate()
        await self.engine.dispose()

    async def fetch_rows(
        self, statement: CompiledStatement, **parameters: object
    ) -> list[dict[str, Any]]:
        """Run `statement` on the driver, for a fifth of the CPU time that a session takes.

        It is for the most frequent statements. It commits by itself, does not see the caller's
        open transaction, and returns enum and JSON columns as text.
        """
        arguments = statement.build_arguments(parameters)
        async with self._driver_pool.acquire(
            timeout=COMPILED_STATEMENT_TIMEOUT_SECONDS
        ) as connection:
            records = await connection.fetch(statement.sql, *arguments)
        return [dict(record.items()) for record in records]
