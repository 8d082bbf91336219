import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

from jacaranda.core.database import create_engine
from jacaranda.core.settings import DatabaseSettings
from jacaranda.models.base import load_metadata


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_engine(database_url, poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
