from datetime import datetime
from uuid import UUID

from jacaranda.models.price_items import Category
from jacaranda.schemas.base import ApiModel


class ProfessionalResponse(ApiModel):
    id: UUID
    user_id: UUID
    name: str
    categories: list[Category]
    languages: list[str]
    bio: str
    vetted: bool
    photo_key: UUID | None
    rating: float | None
    rating_count: int


class ReviewResponse(ApiModel):
    id: UUID
    author_first_name: str
    category: Category
    rating: int
    comment: str
    created_at: datetime


class ProfessionalDetailResponse(ProfessionalResponse):
    recent_reviews: list[ReviewResponse]
