from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record


class DaysOff(Record):
    """The business days, `end_date` included, on which a crew member does not work."""

    __tablename__ = "days_off"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
        Index(None, "crew_id", "start_date"),
    )

    crew_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    start_date: Mapped[date]
    end_date: Mapped[date] = mapped_column(index=True)
