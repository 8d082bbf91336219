from typing import Any
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, func, select, update

from jacaranda.core.errors import NotFoundError
from jacaranda.core.pagination import CompiledList, PageQuery
from jacaranda.models.price_items import Category
from jacaranda.models.professionals import Professional, Review, calculate_mean_rating
from jacaranda.models.users import User
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import Page
from jacaranda.schemas.professionals import (
    ProfessionalDetailResponse,
    ProfessionalResponse,
    ReviewResponse,
)
from jacaranda.services.context import Context

# Only these professionals are listed and can be assigned.
IS_BOOKABLE = Professional.vetted & Professional.user.has(User.is_active)
RECENT_REVIEW_COUNT = 10

_SELECT_PROFILES = (
    select(
        Professional.id,
        Professional.user_id,
        User.name,
        Professional.categories,
        Professional.languages,
        Professional.bio,
        Professional.vetted,
        Professional.photo_key,
        Professional.rating_sum,
        Professional.rating_count,
    )
    .join(Professional.user)
    .where(Professional.vetted, User.is_active)
)
_ALL_PROFILES = CompiledList(_SELECT_PROFILES, [Professional.id], descending=False)
_PROFILES_BY_CATEGORY = CompiledList(
    _SELECT_PROFILES.where(bindparam("category", type_=Text) == any_(Professional.categories)),
    [Professional.id],
    descending=False,
)


def _add_mean_rating(row: dict[str, Any]) -> dict[str, Any]:
    return row | {"rating": calculate_mean_rating(row["rating_sum"], row["rating_count"])}


async def list_professionals(
    context: Context, category: Category | None, page: PageQuery
) -> Page[ProfessionalResponse]:
    profiles = _PROFILES_BY_CATEGORY if category else _ALL_PROFILES
    fields = await profiles.fetch_page(context.runtime.database, page, category=category)
    items = [_add_mean_rating(row) for row in fields["items"]]
    return Page[ProfessionalResponse].model_validate(fields | {"items": items})


async def _list_recent_reviews(context: Context, professional_id: UUID) -> list[ReviewResponse]:
    first_name = func.split_part(User.name, " ", 1).label("author_first_name")
    rows = await context.session.execute(
        select(Review.id, Review.rating, Review.comment, Review.created_at)
        .add_columns(Visit.category, first_name)
        .join(Visit, Visit.id == Review.visit_id)
        .join(User, User.id == Visit.owner_id)
        .where(Review.professional_id == professional_id)
        .order_by(Review.id.desc())
        .limit(RECENT_REVIEW_COUNT)
    )
    return [ReviewResponse.model_validate(row) for row in rows]


async def get_professional_detail(
    context: Context, professional_id: UUID
) -> ProfessionalDetailResponse:
    rows = await context.session.execute(_SELECT_PROFILES.where(Professional.id == professional_id))
    row = rows.first()
    if row is None:
        raise NotFoundError("Professional", professional_id)
    recent_reviews = await _list_recent_reviews(context, professional_id)
    return ProfessionalDetailResponse(
        **_add_mean_rating(row._asdict()), recent_reviews=recent_reviews
    )


async def is_crew_bookable(context: Context, crew_id: UUID) -> bool:
    statement = select(Professional.id).where(Professional.user_id == crew_id, IS_BOOKABLE)
    return await context.session.scalar(statement) is not None


async def record_review(context: Context, visit: Visit, rating: int, comment: str) -> None:
    professional_id = await context.session.scalar(
        update(Professional)
        .where(Professional.user_id == visit.crew_id)
        .values(
            rating_sum=Professional.rating_sum + rating, rating_count=Professional.rating_count + 1
        )
        .returning(Professional.id)
    )
    # The crew member may have deleted the account since the visit.
    if professional_id:
        context.session.add(
            Review(
                professional_id=professional_id,
                visit_id=visit.id,
                rating=rating,
                comment=comment,
                created_at=context.now,
            )
        )
