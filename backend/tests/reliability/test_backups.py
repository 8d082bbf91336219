"""The seeded database survives the documented backup steps and every migration."""

import shutil

import pytest
from alembic.script import ScriptDirectory

from dev.databases import open_connection
from dev.gateways import Fakes
from dev.logins import KARIN
from jacaranda.main import open_runtime
from jacaranda.migrations.runner import build_alembic_config, upgrade_database
from jacaranda.models.base import load_metadata
from tests.reliability.cluster import run_program
from tests.support.auth import post_sign_in
from tests.support.harness import ApiUser, read_body
from tests.support.production import open_empty_database

REVISIONS = [
    script.revision
    for script in ScriptDirectory.from_config(build_alembic_config("")).walk_revisions()
]
TABLE_NAMES = [table.name for table in load_metadata().sorted_tables]


async def fetch_tables(database_url):
    async with open_connection(database_url) as connection:
        return {
            name: await connection.fetchval(f"SELECT jsonb_agg(t ORDER BY t::text) FROM {name} t")
            for name in TABLE_NAMES
        }


async def fetch_owner_records(app, harness, settings):
    """Return what the owner reads, with a photo, an invoice's PDF and decrypted access notes."""
    async with open_runtime(
        settings, Fakes().build_gateways(settings.file_storage_url)
    ) as app.state.runtime:
        token = read_body(await post_sign_in(harness.client, KARIN.email, KARIN.password))["token"]
        owner = ApiUser(harness.client, "", KARIN.email, token)
        request, invoice, home = [
            read_body(await owner.get(path))["items"][0]
            for path in ("/requests?status=quoted", "/invoices", "/properties")
        ]
        paths = [
            f"/files/{request['photoKeys'][0]}",
            f"/invoices/{invoice['id']}/pdf",
            f"/properties/{home['id']}/access-notes",
        ]
        return [request, *[(await owner.get(path)).raise_for_status().content for path in paths]]


async def test_restored_backup_opens_whole(app, harness, seeded_settings, seed_directory, tmp_path):
    dump_path, source_url = tmp_path / "database.dump", seeded_settings.database_url
    expected_records = await fetch_owner_records(app, harness, seeded_settings)
    await run_program("pg_dump", "--format=custom", f"--file={dump_path}", source_url)
    files_directory = shutil.copytree(seed_directory, tmp_path / "restored")

    async with open_empty_database() as restored_url:
        options = ("--no-owner", "--no-privileges", "--exit-on-error", f"--dbname={restored_url}")
        await run_program("pg_restore", *options, dump_path)
        await upgrade_database(restored_url)

        locations = {"database_url": restored_url, "file_storage_url": files_directory.as_uri()}
        restored_settings = seeded_settings.model_copy(update=locations)
        assert await fetch_tables(restored_url) == await fetch_tables(source_url)
        assert await fetch_owner_records(app, harness, restored_settings) == expected_records


async def insert_rows(connection, table_name, rows_json):
    """Insert the columns that the table has at its present revision. Return the row count."""
    columns = await connection.fetchval(
        """SELECT string_agg(quote_ident(column_name), ', ') FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name = $1 AND is_generated = 'NEVER'""",
        table_name,
    )
    if not columns:
        return 0
    status = await connection.execute(
        f"""INSERT INTO {table_name} ({columns})
        SELECT {columns} FROM jsonb_populate_recordset(NULL::{table_name}, $1)""",
        rows_json,
    )
    return int(status.split()[-1])


@pytest.mark.parametrize("revision", REVISIONS)
async def test_database_filled_at_a_revision_upgrades_to_the_newest(seeded_settings, revision):
    tables = await fetch_tables(seeded_settings.database_url)
    async with open_empty_database() as database_url, open_connection(database_url) as connection:
        await upgrade_database(database_url, revision)
        expected_counts = [
            await insert_rows(connection, name, rows) for name, rows in tables.items()
        ]

        await upgrade_database(database_url)

        row_counts = [await connection.fetchval(f"SELECT count(*) FROM {name}") for name in tables]
        assert row_counts == expected_counts
