"""Holds export and deletion to `TABLE_POLICIES`, and that table to the database's schema."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select, text

from jacaranda.services.data_policy import TABLE_POLICIES, TABLES, build_user_condition
from tests.support.billing import build_mandate_input
from tests.support.builders import create_crew
from tests.support.chat import get_job_thread
from tests.support.harness import read_body
from tests.support.jobs import create_finished_job
from tests.support.owner_data import MARKER, create_owner_with_all_data
from tests.support.privacy import create_export, delete_account, download_records
from tests.support.vault import list_stored_paths

STAFF_TABLES = {"professionals", "crew_positions", "days_off"}
USER_TABLES = {"users"} | {name for name, policy in TABLE_POLICIES.items() if policy.link_columns}
OWNER_TABLES = USER_TABLES - STAFF_TABLES


async def read_primary_keys(harness, owner=None):
    """Return the primary keys in each owner table: those of `owner`, or all."""
    primary_keys = {}
    async with harness.runtime.open_autocommit() as context:
        for name in OWNER_TABLES:
            statement = select(*TABLES[name].primary_key)
            if owner:
                statement = statement.where(build_user_condition(name, UUID(owner.id)))
            primary_keys[name] = set(await context.session.execute(statement))
    return primary_keys


async def list_tables_containing(harness, word):
    async with harness.runtime.open_autocommit() as context:
        query = "SELECT count(*) FROM {} AS record WHERE strpos(record::text, :word) > 0"
        return {
            name
            for name in TABLES
            if await context.session.scalar(text(query.format(name)), {"word": word})
        }


def test_every_table_has_a_policy():
    assert set(TABLE_POLICIES) == set(TABLES)


def test_no_table_with_an_owner_column_is_declared_as_operator_data():
    owner_columns = {"owner_id", "user_id", "property_id", "request_id", "visit_id", "thread_id"}

    linked_tables = {name for name, table in TABLES.items() if owner_columns & set(table.c.keys())}

    assert linked_tables <= USER_TABLES


async def test_owner_data_is_exported_and_then_deleted_except_what_is_retained(harness):
    owner = await create_owner_with_all_data(harness)
    records = await download_records(owner, await create_export(owner))
    owner_keys = await read_primary_keys(harness, owner)

    read_body(await delete_account(owner))

    remaining_keys = await read_primary_keys(harness)
    assert {name for name in OWNER_TABLES if not owner_keys[name]} == set()
    assert {name for name in OWNER_TABLES if not records.get(to_camel(name))} == {
        "approval_reminders",
        "auth_tokens",
        "card_setups",
        "data_exports",
        "idempotency_records",
        "verification_codes",
    }
    retained_tables = {name for name in OWNER_TABLES if owner_keys[name] & remaining_keys[name]}
    assert retained_tables == {"invoices", "transactions", "key_holdings"}
    assert all(TABLE_POLICIES[name].is_retained for name in retained_tables)
    assert await list_tables_containing(harness, MARKER) == set()
    assert await list_tables_containing(harness, owner.id) == set()
    # Support needs the address to return the keys.
    assert await list_tables_containing(harness, owner.email) == {"key_holdings"}
    invoice_paths = {f"invoices/{invoice['id']}.pdf" for invoice in records["invoices"]}
    assert list_stored_paths(harness) == invoice_paths


async def test_deleted_crew_members_name_remains_in_no_table(harness):
    job = await create_finished_job(harness, crew=await create_crew(harness, f"Mateo {MARKER}"))
    await (await get_job_thread(job)).send_message(job.crew)
    tables_before = await list_tables_containing(harness, MARKER)

    read_body(await delete_account(job.crew))

    assert tables_before == {"users", "notifications"}
    assert await list_tables_containing(harness, MARKER) == set()


async def test_export_has_secrets_of_the_owner_in_clear_and_no_credential(harness):
    owner = await create_owner_with_all_data(harness)

    records = await download_records(owner, await create_export(owner))

    field_names = {name for rows in list(records.values())[1:] for row in rows for name in row}
    credential_words = ("hash", "digest", "encrypted", "token", "providerref")
    assert records["accessNotes"][0]["text"] == f"{MARKER} gate code"
    assert records["sepaMandates"][0]["iban"] == build_mandate_input()["iban"]
    assert [name for name in field_names if any(map(name.lower().count, credential_words))] == []
