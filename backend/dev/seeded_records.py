"""Finds seeded records for the ids that routes take, for benchmarks and fuzzing."""

from collections.abc import Iterator
from itertools import product
from string import Formatter

import asyncpg

MAX_CANDIDATE_COUNT = 40
# The table that each path parameter names.
PARAMETER_TABLES = {
    "alert_id": "leak_alerts",
    "batch_id": "sepa_batches",
    "check_in_id": "check_ins",
    "days_off_id": "days_off",
    "document_id": "documents",
    "entry_id": "log_entries",
    "file_key": "stored_files",
    "finding_id": "findings",
    "holding_id": "key_holdings",
    "import_id": "bank_imports",
    "invoice_id": "invoices",
    "item_id": "price_items",
    "message_id": "outbox_messages",
    "method_id": "payment_methods",
    "owner_id": "users",
    "period_id": "occupancy_periods",
    "plan_id": "plans",
    "professional_id": "professionals",
    "property_id": "properties",
    "quote_id": "quotes",
    "request_id": "service_requests",
    "setup_id": "card_setups",
    "thread_id": "chat_threads",
    "user_id": "users",
    "visit_id": "visits",
}


async def list_record_ids(connection: asyncpg.Connection) -> dict[str, list[str]]:
    """Return the ids of the oldest seeded rows, by path parameter. Only they are UUID version 7."""
    return {
        name: await connection.fetchval(
            f"""SELECT array(SELECT id::text FROM {table} WHERE substr(id::text, 15, 1) = '7'
            ORDER BY {table}.id LIMIT {MAX_CANDIDATE_COUNT})"""
        )
        for name, table in PARAMETER_TABLES.items()
    }


def build_paths(template: str, record_ids: dict[str, list[str]]) -> Iterator[str]:
    """Yield `template` with each combination of `record_ids` for its parameters."""
    names = [name for _, name, _, _ in Formatter().parse(template) if name]
    for values in product(*(record_ids[name] for name in names)):
        yield template.format(**dict(zip(names, values, strict=True)))
