from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Base


class CrewPosition(Base):
    """The latest position of a visit's crew. Earlier positions are overwritten."""

    __tablename__ = "crew_positions"

    visit_id: Mapped[UUID] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True
    )
    crew_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lng: Mapped[float]
    # When the server received it.
    at: Mapped[datetime]
