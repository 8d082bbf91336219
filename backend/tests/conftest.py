"""Each test gets an empty database with the operator's settings and price list, and new fakes."""

import os

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.__main__ import prepare_database
from dev.databases import create_database, drop_database, replace_database_name
from dev.gateways import Fakes
from dev.seeds.step_10_operator import insert_operator_settings, insert_price_list
from dev.settings import DevEnvironment, build_dev_settings
from jacaranda.core.database import Database
from jacaranda.main import build_api
from jacaranda.migrations.runner import upgrade_database
from jacaranda.models.base import load_metadata
from jacaranda.services.context import Runtime
from tests.support.harness import START_TIME, Harness

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    url = replace_database_name(DevEnvironment().database_url, f"jacaranda_test_{os.getpid()}")
    await create_database(url)
    await upgrade_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def database(database_url):
    async with Database(database_url, pool_size=10) as database:
        yield database


@pytest.fixture(scope="session")
def app():
    return build_api()


async def delete_all_rows(database):
    statements = [f"DELETE FROM {table.name};" for table in reversed(load_metadata().sorted_tables)]
    async with database.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {' '.join(statements)} END $$"))


@pytest.fixture
def settings(database_url, tmp_path):
    return build_dev_settings(database_url, tmp_path / "files")


@pytest.fixture
async def harness(app, database, settings):
    await delete_all_rows(database)
    fakes = Fakes()
    fakes.clock.set_time(START_TIME)
    runtime = Runtime(settings, fakes.build_gateways(settings.file_storage_url), database)
    app.state.runtime = runtime
    async with runtime.open_transaction() as context:
        await insert_operator_settings(context)
        insert_price_list(context)
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield Harness(runtime, fakes, client)


@pytest.fixture(scope="session")
def seed_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("seeded-files")


@pytest.fixture(scope="session")
async def seeded_settings(database_url, seed_directory):
    """The settings of a second database with the dev seed, which the tests that use it share."""
    settings = build_dev_settings(f"{database_url}_seeded", seed_directory)
    await prepare_database(settings, seed_directory, reset=True)
    yield settings
    await drop_database(settings.database_url)
