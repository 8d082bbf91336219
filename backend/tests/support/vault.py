"""Builders for documents and log entries."""

from pathlib import Path

from tests.support.builders import create_owner, create_property, upload_file
from tests.support.harness import read_body

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


async def create_vault(harness):
    """Return a new owner and the id of an empty property."""
    owner = await create_owner(harness)
    return owner, (await create_property(owner))["id"]


async def upload_document_file(owner, content=PDF_CONTENT, name="policy.pdf"):
    return read_body(await upload_file(owner, content, "document", name))["fileKey"]


async def create_document(owner, property_id, file_key=None, **overrides):
    body = {"title": "Home insurance", "fileKey": file_key or await upload_document_file(owner)}
    return read_body(await owner.post(f"/properties/{property_id}/documents", body | overrides))


def build_log_entry_input(**overrides):
    return {"kind": "note", "title": "Meter reading", "date": "2027-01-05"} | overrides


async def create_log_entry(owner, property_id, **overrides):
    body = build_log_entry_input(**overrides)
    return read_body(await owner.post(f"/properties/{property_id}/log-entries", body))


def list_stored_paths(harness):
    directory = Path(harness.runtime.settings.file_storage_url.removeprefix("file://"))
    return {str(path.relative_to(directory)) for path in directory.rglob("*") if path.is_file()}
