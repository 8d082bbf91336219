from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class KeyHoldingStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class KeyHolding(Record):
    __tablename__ = "key_holdings"

    # Null after the property is deleted: the row outlives it until the keys are returned.
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    keys: Mapped[int]
    status: Mapped[KeyHoldingStatus]
    tag: Mapped[str | None]
    # True from support's confirmation of receipt until its confirmation of return.
    is_in_custody: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
