from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class FilePurpose(StrEnum):
    PHOTO = "photo"
    DOCUMENT = "document"
    CHAT = "chat"
    # Created by the server, never uploaded.
    EXPORT = "export"


class StoredFile(Record):
    """An upload. Its id is the API's `fileKey`."""

    __tablename__ = "stored_files"

    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[FilePurpose]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    # The upright pixel size. Only an image has one, and every image has a thumbnail.
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


def _create_parent_column(table_name: str) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), index=True)


class FileAttachment(Record):
    """Links a file to one parent record. Whoever may see the parent may download the file."""

    __tablename__ = "file_attachments"

    file_key: Mapped[UUID] = mapped_column(
        ForeignKey("stored_files.id", ondelete="CASCADE"), index=True
    )
    property_id: Mapped[UUID | None] = _create_parent_column("properties")
    request_id: Mapped[UUID | None] = _create_parent_column("service_requests")
    visit_id: Mapped[UUID | None] = _create_parent_column("visits")
    thread_id: Mapped[UUID | None] = _create_parent_column("chat_threads")
    professional_id: Mapped[UUID | None] = _create_parent_column("professionals")
