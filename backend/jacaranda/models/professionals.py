from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import Record
from jacaranda.models.users import User


def calculate_mean_rating(rating_sum: int, rating_count: int) -> float | None:
    return round(rating_sum / rating_count, 1) if rating_count else None


class Professional(Record):
    __tablename__ = "professionals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    categories: Mapped[list[str]] = mapped_column(default=list)
    # ISO 639-1 codes of the languages spoken.
    languages: Mapped[list[str]] = mapped_column(default=list)
    bio: Mapped[str] = mapped_column(default="")
    vetted: Mapped[bool] = mapped_column(default=False)
    photo_key: Mapped[UUID | None]
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(lazy="joined")

    @property
    def name(self) -> str:
        return self.user.name

    @property
    def rating(self) -> float | None:
        return calculate_mean_rating(self.rating_sum, self.rating_count)


class Review(Record):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "professional_id", "id"),)

    professional_id: Mapped[UUID] = mapped_column(
        ForeignKey("professionals.id", ondelete="CASCADE")
    )
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"), unique=True)
    rating: Mapped[int]
    comment: Mapped[str]
    created_at: Mapped[datetime]
