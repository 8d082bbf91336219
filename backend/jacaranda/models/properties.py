from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import Record


class PropertyType(StrEnum):
    VILLA = "villa"
    APARTMENT = "apartment"
    PENTHOUSE = "penthouse"
    TOWNHOUSE = "townhouse"
    OTHER = "other"


class Appliance(Record):
    __tablename__ = "appliances"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[str]
    brand: Mapped[str]
    model: Mapped[str]
    installed_on: Mapped[date | None]
    warranty_ends_on: Mapped[date | None]


class Property(Record):
    __tablename__ = "properties"
    __table_args__ = (Index(None, "owner_id", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    type: Mapped[PropertyType]
    systems: Mapped[list[str]] = mapped_column(default=list)
    cover_photo_key: Mapped[UUID | None]
    created_at: Mapped[datetime]

    appliances: Mapped[list[Appliance]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True, order_by=Appliance.id
    )
