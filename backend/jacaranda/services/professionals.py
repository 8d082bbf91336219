from uuid import UUID

from sqlalchemy import select, update

from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.price_items import Category
from jacaranda.models.professionals import Professional, Review
from jacaranda.models.users import User
from jacaranda.models.visits import Visit
from jacaranda.schemas.base import Page
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.services.context import Context

# Only these professionals are listed and can be assigned.
IS_BOOKABLE = Professional.vetted & Professional.user.has(User.is_active)


async def list_professionals(
    context: Context, category: Category | None, page: PageQuery
) -> Page[ProfessionalResponse]:
    statement = select(Professional).where(IS_BOOKABLE)
    if category:
        statement = statement.where(Professional.categories.contains([category.value]))
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [Professional.id], descending=False
    )
    items = [ProfessionalResponse.model_validate(row.Professional) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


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
