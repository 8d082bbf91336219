from uuid import UUID

from jacaranda.models.price_items import Category
from jacaranda.schemas.base import ApiModel


class CategoryResponse(ApiModel):
    category: Category
    # The lowest active price plus the call-out fee. Null when the category has no active item.
    from_cents: int | None


class CatalogueResponse(ApiModel):
    items: list[CategoryResponse]
    callout_cents: int | None
    operator_phone: str | None


class QuotableItemResponse(ApiModel):
    id: UUID
    code: str
    # In the caller's language.
    label: str
    category: Category
    unit_cents: int
