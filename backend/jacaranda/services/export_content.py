"""Writes the two files of an export: the JSON of a user's records, and a ZIP of their files."""

import asyncio
from collections.abc import Mapping
from typing import IO, Any
from uuid import UUID
from zipfile import ZipFile, ZipInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import LargeBinary, select

from jacaranda.core.encryption import decrypt_text
from jacaranda.models.files import FilePurpose
from jacaranda.models.invoices import Invoice
from jacaranda.services.context import Context, Runtime
from jacaranda.services.data_policy import TABLE_POLICIES, TABLES, build_user_condition
from jacaranda.services.files import get_storage_path
from jacaranda.services.invoice_files import read_invoice_pdf

# With the file key before it, a name stays within the 255 bytes that file systems allow.
MAX_ARCHIVE_NAME_LENGTH = 100

ExportedRow = dict[str, Any]
ExportedRecords = dict[str, list[ExportedRow]]


async def _read_table(context: Context, table_name: str, user_id: UUID) -> list[ExportedRow]:
    table, policy = TABLES[table_name], TABLE_POLICIES[table_name]
    plain_columns = [
        column.name
        for column in table.columns
        if column.name not in policy.omitted_columns and not isinstance(column.type, LargeBinary)
    ]

    def convert_row(row: Mapping[Any, Any]) -> ExportedRow:
        values = {name: row[name] for name in plain_columns} | {
            exported_name: row[name] and decrypt_text(context.runtime.settings, row[name])
            for name, exported_name in policy.encrypted_columns.items()
        }
        return {to_camel(name): value for name, value in values.items()}

    result = await context.session.execute(
        select(table).where(build_user_condition(table_name, user_id)).order_by(*table.primary_key)
    )
    return await asyncio.to_thread(list, map(convert_row, result.mappings().all()))


def _get_archive_path(file_row: ExportedRow) -> str:
    return f"{file_row['purpose']}/{file_row['id']}_{file_row['name'][-MAX_ARCHIVE_NAME_LENGTH:]}"


async def read_user_records(context: Context, user_id: UUID) -> ExportedRecords:
    """Return the exported rows of `user_id`, by table name in camel case."""
    records = {
        to_camel(table_name): await _read_table(context, table_name, user_id)
        for table_name, policy in TABLE_POLICIES.items()
        if policy.is_exported
    }
    records["storedFiles"] = [
        row | {"archivePath": _get_archive_path(row)}
        for row in records["storedFiles"]
        if row["purpose"] is not FilePurpose.EXPORT
    ]
    for row in records["invoices"]:
        row["archivePath"] = f"invoice/{row['number']}.pdf"
    return records


async def _read_invoice_pdf(runtime: Runtime, invoice_id: UUID) -> bytes:
    async with runtime.open_autocommit() as context:
        invoice = await context.session.get_one(Invoice, invoice_id)
    return await read_invoice_pdf(runtime, invoice)


async def write_archive(runtime: Runtime, records: ExportedRecords, output: IO[bytes]) -> None:
    """Copy the files in `records` to `output`, holding one chunk in memory at a time.

    Entries are not compressed, as photos and PDFs already are.
    """
    storage = runtime.gateways.file_storage
    with ZipFile(output, "w") as archive:
        for row in records["storedFiles"]:
            entry_info = ZipInfo(row["archivePath"], row["createdAt"].timetuple()[:6])
            with archive.open(entry_info, "w") as entry:
                async for chunk in await storage.open_object_stream(get_storage_path(row["id"])):
                    await asyncio.to_thread(entry.write, chunk)
        for row in records["invoices"]:
            content = await _read_invoice_pdf(runtime, row["id"])
            await asyncio.to_thread(archive.writestr, row["archivePath"], content)
