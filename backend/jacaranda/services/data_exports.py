"""The life cycle of a data export: request, background build and expiry."""

import asyncio
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, select, update

from jacaranda.core.clock import get_business_date
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.data_exports import DataExport
from jacaranda.models.files import FilePurpose, StoredFile
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.users import User
from jacaranda.schemas.base import Page
from jacaranda.schemas.privacy import DataExportResponse
from jacaranda.services import files
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.events import publish_event
from jacaranda.services.export_content import read_user_records, write_archive
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_user
from jacaranda.services.outbox import enqueue_side_effect
from jacaranda.services.scopes import Scope, add_row_lock, get_scoped_record

BUILD_EXPORT = "build_data_export"
BUILD_TIMEOUT = timedelta(hours=24)
EXPORT_LIFETIME = timedelta(days=7)
EXPORT_READY = NotificationKind(
    "privacy.export_ready", NotificationTopic.STATUS, "exports", EmailPolicy.ALWAYS
)


def _is_building(context: Context, export: DataExport) -> bool:
    return export.completed_at is None and context.now < export.requested_at + BUILD_TIMEOUT


def _build_response(context: Context, export: DataExport) -> DataExportResponse:
    is_ready = export.completed_at is not None
    return DataExportResponse(
        id=export.id,
        status="ready" if is_ready else "pending" if _is_building(context, export) else "failed",
        file_key=export.file_key if is_ready else None,
        archive_key=export.archive_key if is_ready else None,
        requested_at=export.requested_at,
        expires_at=export.expires_at,
    )


async def get_export(context: Context, actor: Actor, export_id: UUID) -> DataExportResponse:
    export = await get_scoped_record(context, DataExport, export_id, DataExport.user_id == actor.id)
    return _build_response(context, export)


async def list_exports(context: Context, actor: Actor, page: PageQuery) -> Page[DataExportResponse]:
    statement = select(DataExport).filter_by(user_id=actor.id)
    rows, next_cursor = await fetch_page(context.session, statement, page, [DataExport.id])
    items = [_build_response(context, row.DataExport) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def _delete_exports(context: Context, condition: Scope) -> None:
    rows = await context.session.execute(
        delete(DataExport).where(condition).returning(DataExport.file_key, DataExport.archive_key)
    )
    if file_keys := [file_key for row in rows for file_key in row]:
        await files.delete_unattached_files(context, StoredFile.id.in_(file_keys))


def _add_empty_file(context: Context, actor: Actor, extension: str) -> UUID:
    stored_file = StoredFile(
        uploader_id=actor.id,
        purpose=FilePurpose.EXPORT,
        name=f"jacaranda-{get_business_date(context.now)}.{extension}",
        mime=f"application/{extension}",
        size_bytes=0,
        created_at=context.now,
    )
    context.session.add(stored_file)
    return stored_file.id


async def request_export(context: Context, actor: Actor) -> UUID:
    """Start an export that replaces the last one, or return the one that is being built."""
    await context.session.execute(add_row_lock(select(User).filter_by(id=actor.id), User))
    last_export = await context.session.scalar(select(DataExport).filter_by(user_id=actor.id))
    if last_export and _is_building(context, last_export):
        return last_export.id
    await _delete_exports(context, DataExport.user_id == actor.id)
    export = DataExport(
        user_id=actor.id,
        file_key=_add_empty_file(context, actor, "json"),
        archive_key=_add_empty_file(context, actor, "zip"),
        requested_at=context.now,
        expires_at=context.now + EXPORT_LIFETIME,
    )
    context.session.add(export)
    enqueue_side_effect(context, BUILD_EXPORT, export.id)
    return export.id


async def _store_content(runtime: Runtime, export: DataExport) -> dict[UUID, int]:
    """Write both files to storage, and return their sizes in bytes by file key."""
    storage = runtime.gateways.file_storage
    async with runtime.open_autocommit() as context:
        records = await read_user_records(context, export.user_id)
    content = await asyncio.to_thread(to_json, {"exportedAt": context.now, **records}, indent=2)
    await storage.write_object(files.get_storage_path(export.file_key), content)
    with TemporaryFile() as archive:
        await write_archive(runtime, records, archive)
        archive_size_bytes = archive.tell()
        archive.seek(0)
        await storage.write_object(files.get_storage_path(export.archive_key), archive)
    return {export.file_key: len(content), export.archive_key: archive_size_bytes}


async def _complete_export(context: Context, export_id: UUID, sizes: dict[UUID, int]) -> None:
    export = await context.session.get(DataExport, export_id, with_for_update=True)
    if export is None:
        # The account was deleted during the build.
        for file_key in sizes:
            enqueue_side_effect(context, files.DELETE_FILE_CONTENT, file_key)
        return
    for file_key, size_bytes in sizes.items():
        await context.session.execute(
            update(StoredFile).filter_by(id=file_key).values(size_bytes=size_bytes)
        )
    if export.completed_at is None:
        export.completed_at, export.expires_at = context.now, context.now + EXPORT_LIFETIME
        notify_user(context, export.user_id, EXPORT_READY, export.id, expires_at=export.expires_at)
        frame = {"type": "invalidate", "resource": "me", "id": export.user_id}
        publish_event(context, frame, [export.user_id])


async def build_export(runtime: Runtime, export_id: UUID) -> None:
    async with runtime.open_autocommit() as context:
        export = await context.session.get(DataExport, export_id)
    if export is None or export.completed_at:
        return
    sizes = await _store_content(runtime, export)
    async with runtime.open_transaction() as context:
        await _complete_export(context, export_id, sizes)


async def delete_expired_exports(context: Context) -> bool:
    await _delete_exports(context, DataExport.expires_at <= context.now)
    return False
