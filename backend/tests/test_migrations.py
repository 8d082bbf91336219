import asyncio
import sys

from alembic import command

from jacaranda.migrations.runner import build_alembic_config


async def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
