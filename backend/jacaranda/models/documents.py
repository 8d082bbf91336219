import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import Record
from jacaranda.models.files import StoredFile


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (Index(None, "property_id", "date", "id"),)

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    file_key: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    title: Mapped[str]
    # The document's own date, which is its position on the timeline.
    date: Mapped[datetime.date]
    uploaded_at: Mapped[datetime.datetime]

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)
