"""The `dev` schema marks a database as the dev server's, and stores the clock offset."""

from datetime import timedelta

from dev.databases import get_database_name, open_connection


async def claim_database(database_url: str) -> None:
    """Mark an empty database as ours, and refuse one that holds other data."""
    async with open_connection(database_url) as connection:
        if await connection.fetchval("SELECT to_regclass('dev.state')"):
            return
        if await connection.fetchval("SELECT count(*) FROM pg_tables WHERE schemaname = 'public'"):
            raise SystemExit(
                f"database={get_database_name(database_url)} holds tables that the dev server did"
                " not create. Set DATABASE_URL to a new or empty database."
            )
        await connection.execute(
            "CREATE SCHEMA dev; CREATE TABLE dev.state (clock_offset interval)"
        )


async def load_clock_offset(database_url: str) -> timedelta | None:
    """Return None until the seed has finished."""
    async with open_connection(database_url) as connection:
        offset: timedelta | None = await connection.fetchval("SELECT clock_offset FROM dev.state")
        return offset


async def save_clock_offset(database_url: str, offset: timedelta) -> None:
    async with open_connection(database_url) as connection, connection.transaction():
        await connection.execute("DELETE FROM dev.state")
        await connection.execute("INSERT INTO dev.state VALUES ($1)", offset)
