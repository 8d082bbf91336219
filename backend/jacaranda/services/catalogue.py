"""The price list as owners and the quote editor read it."""

from sqlalchemy import func, select

from jacaranda.core.errors import ConflictError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.price_items import Category, PriceItem, PriceUsage
from jacaranda.schemas.base import Page
from jacaranda.schemas.catalogue import CatalogueResponse, CategoryResponse, QuotableItemResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.operator_settings import get_invoicing_settings, get_operator_settings
from jacaranda.services.pricing import PricedLine, create_callout_line, create_item_line


async def get_catalogue(context: Context) -> CatalogueResponse:
    operator = await get_operator_settings(context)
    result = await context.session.execute(
        select(PriceItem.category, func.min(PriceItem.unit_cents))
        .where(PriceItem.active)
        .group_by(PriceItem.category)
    )
    callout_cents = operator.callout_cents
    from_cents = {category: lowest + callout_cents for category, lowest in result if callout_cents}
    return CatalogueResponse(
        items=[
            CategoryResponse(category=category, from_cents=from_cents.get(category))
            for category in Category
        ],
        callout_cents=callout_cents,
        operator_phone=operator.phone,
    )


async def list_quotable_items(
    context: Context, actor: Actor, page: PageQuery
) -> Page[QuotableItemResponse]:
    statement = select(PriceItem).where(PriceItem.active)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [PriceItem.code], descending=False
    )
    items = [
        QuotableItemResponse(
            id=item.id,
            code=item.code,
            label=create_item_line(item).get_label(actor.locale),
            category=item.category,
            unit_cents=item.unit_cents,
        )
        for item, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_callout_line(context: Context) -> PricedLine:
    operator = await get_invoicing_settings(context)
    assert operator.callout_cents is not None
    return create_callout_line(operator.callout_cents, operator.callout_vat_rate)


async def get_fixed_price_line(context: Context, usage: PriceUsage) -> PricedLine:
    item = await context.session.scalar(select(PriceItem).filter_by(usage=usage, active=True))
    if item is None:
        raise ConflictError("price_not_set", f"no active price item has usage={usage}")
    return create_item_line(item)
