import asyncio

from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "jacaranda:migrations")
    return config


async def upgrade_database(database_url: str, revision: str = "head") -> None:
    # env.py runs its own event loop, so it needs its own thread.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)
