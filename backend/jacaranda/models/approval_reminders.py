from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Base


class ApprovalReminder(Base):
    """Records that the owner was reminded on `day_number` of a visit's approval period."""

    __tablename__ = "approval_reminders"

    visit_id: Mapped[UUID] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True
    )
    day_number: Mapped[int] = mapped_column(primary_key=True)
