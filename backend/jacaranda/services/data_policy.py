"""What export and account deletion do with each table. A test fails for a table not listed."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, false, or_, select

from jacaranda.models.base import load_metadata


@dataclass(frozen=True)
class TablePolicy:
    # A row is a user's if any of these foreign keys refers to that user or to a row of theirs.
    link_columns: tuple[str, ...] = ()
    is_exported: bool = True
    # True if an owner's rows may outlive the account. All other rows must go with it.
    is_retained: bool = False
    omitted_columns: tuple[str, ...] = ()
    # Each is exported in clear, under the mapped name. No other binary column is exported.
    encrypted_columns: Mapping[str, str] = field(default_factory=dict)


OPERATOR_DATA = TablePolicy(is_exported=False)
TECHNICAL_DATA = TablePolicy(("user_id",), is_exported=False)
PROPERTY_DATA = TablePolicy(("property_id",))
REQUEST_DATA = TablePolicy(("request_id",))
VISIT_EVIDENCE = TablePolicy(("visit_id", "crew_id"))

TABLE_POLICIES: dict[str, TablePolicy] = {
    "users": TablePolicy(omitted_columns=("password_hash",)),
    "professionals": TablePolicy(("user_id",)),
    "notifications": TablePolicy(("user_id",)),
    "devices": TablePolicy(("user_id",), omitted_columns=("token", "auth_token_id")),
    "properties": TablePolicy(("owner_id",)),
    "appliances": PROPERTY_DATA,
    "documents": PROPERTY_DATA,
    "log_entries": TablePolicy(("property_id",), omitted_columns=("search_text",)),
    "service_requests": TablePolicy(("owner_id",)),
    "request_status_changes": REQUEST_DATA,
    "quotes": REQUEST_DATA,
    "training_examples": REQUEST_DATA,
    "visits": TablePolicy(("owner_id",)),
    "visit_status_changes": TablePolicy(("visit_id",)),
    "check_ins": VISIT_EVIDENCE,
    "visit_events": VISIT_EVIDENCE,
    "photos": VISIT_EVIDENCE,
    "checklist_answers": VISIT_EVIDENCE,
    "readings": VISIT_EVIDENCE,
    "findings": VISIT_EVIDENCE,
    "care_settings": PROPERTY_DATA,
    "occupancy_periods": PROPERTY_DATA,
    "leak_alerts": PROPERTY_DATA,
    "reviews": TablePolicy(("visit_id", "professional_id")),
    "plans": TablePolicy(("owner_id",)),
    "chat_threads": TablePolicy(("user_id",)),
    "chat_messages": TablePolicy(("thread_id", "sender_id")),
    "access_notes": TablePolicy(("property_id",), encrypted_columns={"encrypted_text": "text"}),
    "access_events": PROPERTY_DATA,
    "days_off": TablePolicy(("crew_id",)),
    "crew_positions": TablePolicy(("crew_id",)),
    "stored_files": TablePolicy(("uploader_id",)),
    "file_attachments": TablePolicy(
        ("property_id", "request_id", "visit_id", "thread_id", "professional_id")
    ),
    # Retained for tax law, and until payments are settled and keys are returned.
    "invoices": TablePolicy(("owner_id",), is_retained=True),
    "transactions": TablePolicy(("invoice_id",), is_retained=True),
    "payment_methods": TablePolicy(
        ("owner_id",), is_retained=True, omitted_columns=("provider_ref",)
    ),
    "sepa_mandates": TablePolicy(
        ("payment_method_id",), is_retained=True, encrypted_columns={"encrypted_iban": "iban"}
    ),
    "key_holdings": TablePolicy(("owner_id",), is_retained=True),
    "auth_tokens": TECHNICAL_DATA,
    "verification_codes": TECHNICAL_DATA,
    "idempotency_records": TECHNICAL_DATA,
    "data_exports": TECHNICAL_DATA,
    "approval_reminders": TablePolicy(("visit_id",), is_exported=False),
    "card_setups": TablePolicy(("owner_id",), is_exported=False),
    "audit_entries": OPERATOR_DATA,
    "bank_imports": OPERATOR_DATA,
    "sepa_batches": OPERATOR_DATA,
    "auth_attempt_counters": OPERATOR_DATA,
    # Created by a deletion, and deleted once the email is sent.
    "final_notices": OPERATOR_DATA,
    "invoice_counters": OPERATOR_DATA,
    "operator_settings": OPERATOR_DATA,
    "outbox_messages": OPERATOR_DATA,
    "price_items": OPERATOR_DATA,
}

TABLES: Mapping[str, Table] = load_metadata().tables


def _build_link_condition(table: Table, column_name: str, user_id: UUID) -> ColumnElement[bool]:
    column = table.c[column_name]
    [foreign_key] = column.foreign_keys
    parent_name = foreign_key.column.table.name
    if parent_name == "users":
        return column == user_id
    return column.in_(select_user_row_ids(parent_name, user_id))


def build_user_condition(table_name: str, user_id: UUID) -> ColumnElement[bool]:
    """Match the rows of `table_name` that are data of `user_id`."""
    table = TABLES[table_name]
    if table_name == "users":
        return table.c.id == user_id
    conditions = [
        _build_link_condition(table, column_name, user_id)
        for column_name in TABLE_POLICIES[table_name].link_columns
    ]
    if table_name == "stored_files":
        # Others upload files to a user's visits and threads, and there the reference is reversed.
        attached_keys = select(TABLES["file_attachments"].c.file_key)
        is_own_attachment = build_user_condition("file_attachments", user_id)
        conditions.append(table.c.id.in_(attached_keys.where(is_own_attachment)))
    return or_(false(), *conditions)


def select_user_row_ids(table_name: str, user_id: UUID) -> Select[UUID]:
    return select(TABLES[table_name].c.id).where(build_user_condition(table_name, user_id))
