"""Uploads, their links to records, and who may download them."""

from collections.abc import Collection
from functools import cache
from pathlib import PurePosixPath
from uuid import UUID

import filetype
from sqlalchemy import Select, bindparam, delete, exists, or_, select

from jacaranda.core.errors import InvalidInputError, NotFoundError, TooLargeError
from jacaranda.models.files import FileAttachment, FilePurpose, StoredFile
from jacaranda.models.properties import Property
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.threads import ChatThread
from jacaranda.models.users import Role
from jacaranda.models.visits import Visit
from jacaranda.services import scopes
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.images import IMAGE_MIME_TYPES, render_image
from jacaranda.services.outbox import enqueue_side_effect

DELETE_FILE_CONTENT = "delete_file_content"
MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = {
    FilePurpose.PHOTO: 20 * MEGABYTE,
    FilePurpose.DOCUMENT: 20 * MEGABYTE,
    FilePurpose.CHAT: 10 * MEGABYTE,
}
MAX_FILE_NAME_LENGTH = 255
PDF_MIME_TYPE = "application/pdf"

_SELECT_OWN_FILES = select(StoredFile).where(
    StoredFile.id.in_(bindparam("file_keys")), StoredFile.uploader_id == bindparam("actor_id")
)


def get_storage_path(file_key: UUID, *, thumbnail: bool = False) -> str:
    return f"thumbnails/{file_key}" if thumbnail else f"files/{file_key}"


def _detect_mime_type(content: bytes, purpose: FilePurpose) -> str:
    """Return the type of `content`, or raise if `purpose` does not allow it."""
    if len(content) > MAX_FILE_BYTES[purpose]:
        detail = f"file exceeds max_bytes={MAX_FILE_BYTES[purpose]} for purpose={purpose}"
        raise TooLargeError("file_too_large", detail)
    if not content:
        raise InvalidInputError("empty_file", "file has size_bytes=0", "file")
    mime: str = filetype.guess_mime(content) or "application/octet-stream"
    is_allowed = {
        FilePurpose.PHOTO: mime in IMAGE_MIME_TYPES,
        FilePurpose.DOCUMENT: mime in IMAGE_MIME_TYPES or mime == PDF_MIME_TYPE,
        FilePurpose.CHAT: True,
    }[purpose]
    if not is_allowed:
        detail = f"mime={mime} is not allowed for purpose={purpose}"
        raise InvalidInputError("unsupported_file_type", detail, "file")
    return mime


async def store_upload(
    context: Context, uploader_id: UUID, purpose: FilePurpose, name: str, content: bytes
) -> StoredFile:
    """Write `content` to storage and return its unsaved row. This takes no database connection.

    A photo is stored as an upright JPEG without metadata. Other files keep their bytes.
    """
    storage = context.runtime.gateways.file_storage
    printable_name = "".join(filter(str.isprintable, PurePosixPath(name.replace("\\", "/")).name))
    stored_file = StoredFile(
        uploader_id=uploader_id,
        purpose=purpose,
        name=printable_name[-MAX_FILE_NAME_LENGTH:] or purpose.value,
        mime=_detect_mime_type(content, purpose),
        created_at=context.now,
    )
    if stored_file.mime in IMAGE_MIME_TYPES:
        image = await render_image(content)
        stored_file.width, stored_file.height = image.width, image.height
        thumbnail_path = get_storage_path(stored_file.id, thumbnail=True)
        await storage.write_object(thumbnail_path, image.thumbnail)
        if purpose is FilePurpose.PHOTO:
            content, stored_file.mime = image.photo, "image/jpeg"
    stored_file.size_bytes = len(content)
    await storage.write_object(get_storage_path(stored_file.id), content)
    return stored_file


async def insert_file(context: Context, stored_file: StoredFile) -> UUID:
    context.session.add(stored_file)
    await context.session.flush()
    return stored_file.id


def build_file_scope(actor: Actor) -> scopes.Scope:
    link = FileAttachment
    visit_scope = scopes.build_visit_scope(actor)
    is_parent_visible = or_(
        link.professional_id.is_not(None),
        exists().where(Property.id == link.property_id, scopes.build_property_scope(actor)),
        exists().where(ServiceRequest.id == link.request_id, scopes.build_request_scope(actor)),
        exists().where(Visit.request_id == link.request_id, visit_scope),
        exists().where(Visit.id == link.visit_id, visit_scope),
        exists().where(ChatThread.id == link.thread_id, scopes.build_thread_scope(actor)),
    )
    return or_(
        StoredFile.uploader_id == actor.id,
        exists().where(link.file_key == StoredFile.id, is_parent_visible),
    )


@cache
def _select_visible_file(role: Role) -> Select[StoredFile]:
    scope = build_file_scope(scopes.create_placeholder_actor(role))
    return select(StoredFile).where(StoredFile.id == bindparam("file_key"), scope)


async def get_file(context: Context, actor: Actor, file_key: UUID) -> StoredFile:
    parameters = {"file_key": file_key, "actor_id": actor.id}
    stored_file = await context.session.scalar(_select_visible_file(actor.role), parameters)
    if stored_file is None:
        raise NotFoundError("StoredFile", file_key)
    return stored_file


async def get_own_files(
    context: Context, actor: Actor, file_keys: Collection[UUID], purpose: FilePurpose
) -> list[StoredFile]:
    """Return the uploads in `file_keys`, which must all be by `actor` and for `purpose`."""
    parameters = {"file_keys": list(file_keys), "actor_id": actor.id}
    stored_files = await context.session.scalars(_SELECT_OWN_FILES, parameters)
    files_by_key = {file.id: file for file in stored_files}
    for file_key in file_keys:
        if file_key not in files_by_key:
            raise NotFoundError("StoredFile", file_key)
        if files_by_key[file_key].purpose is not purpose:
            detail = f"file_key={file_key} was not uploaded with purpose={purpose}"
            raise InvalidInputError("unsupported_file_type", detail)
    return [files_by_key[file_key] for file_key in file_keys]


def link_files(context: Context, file_keys: Collection[UUID], **parent_id: UUID) -> None:
    """Link authorized files to a flushed parent, named by its `FileAttachment` column."""
    context.session.add_all(FileAttachment(file_key=key, **parent_id) for key in file_keys)


async def attach_files(
    context: Context,
    actor: Actor,
    file_keys: Collection[UUID],
    purpose: FilePurpose,
    **parent_id: UUID,
) -> list[StoredFile]:
    stored_files = await get_own_files(context, actor, file_keys, purpose)
    link_files(context, file_keys, **parent_id)
    return stored_files


async def detach_file(context: Context, file_key: UUID, **parent_id: UUID) -> None:
    """Remove one link to the parent, and the file itself if that was its last link."""
    link_id = select(FileAttachment.id).filter_by(file_key=file_key, **parent_id).limit(1)
    await context.session.execute(delete(FileAttachment).where(FileAttachment.id.in_(link_id)))
    await delete_unattached_files(context, StoredFile.id == file_key)


async def delete_unattached_files(context: Context, condition: scopes.Scope) -> None:
    """Delete the rows that match `condition` and have no link; their content goes after commit."""
    file_keys = await context.session.scalars(
        delete(StoredFile)
        .where(condition, ~exists().where(FileAttachment.file_key == StoredFile.id))
        .returning(StoredFile.id)
    )
    for file_key in file_keys:
        enqueue_side_effect(context, DELETE_FILE_CONTENT, file_key)


async def delete_file_content(runtime: Runtime, file_key: UUID) -> None:
    await runtime.gateways.file_storage.delete_object(get_storage_path(file_key))
    await runtime.gateways.file_storage.delete_object(get_storage_path(file_key, thumbnail=True))
