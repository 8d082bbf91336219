"""Support's changes to the price list."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, literal_column, select

from jacaranda.core.errors import ConflictError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.models.audit import AuditArea
from jacaranda.models.price_items import Category, PriceItem, PriceUsage
from jacaranda.schemas.base import Page
from jacaranda.schemas.price_items import (
    FixedPriceResponse,
    FixedPricesResponse,
    PriceItemInput,
    PriceItemPatch,
    PriceItemResponse,
)
from jacaranda.services.audit import apply_changes, record_audit_entry
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation

PRICE_LIST_LOCK_ID = 7001


async def lock_price_list(context: Context) -> None:
    """Serialize writers, since codes and usages are unique across rows that may not exist yet."""
    await context.session.execute(select(func.pg_advisory_xact_lock(PRICE_LIST_LOCK_ID)))


async def list_items(
    context: Context, category: Category | None, search: str, page: PageQuery
) -> Page[PriceItemResponse]:
    statement = select(PriceItem)
    if category:
        statement = statement.where(PriceItem.category == category)
    if search:
        translations = func.jsonb_path_query_array(PriceItem.labels, literal_column("'$.*'"))
        searched_text = func.concat_ws(" ", PriceItem.code, PriceItem.label, translations)
        position = func.strpos(
            func.normalize_search_text(searched_text), func.normalize_search_text(search)
        )
        statement = statement.where(position > 0)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, [PriceItem.code], descending=False
    )
    items = [PriceItemResponse.model_validate(row.PriceItem) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_fixed_prices(context: Context) -> FixedPricesResponse:
    statement = select(PriceItem).where(PriceItem.active, PriceItem.usage.is_not(None))
    items = {
        item.usage: PriceItemResponse.model_validate(item)
        for item in await context.session.scalars(statement)
    }
    return FixedPricesResponse(
        items=[FixedPriceResponse(usage=usage, item=items.get(usage)) for usage in PriceUsage]
    )


async def get_item(context: Context, item_id: UUID) -> PriceItem:
    item = await context.session.get(PriceItem, item_id)
    if item is None:
        raise NotFoundError("price item", item_id)
    return item


async def _release_usage(context: Context, agent: Actor, usage: PriceUsage) -> None:
    if holder := await context.session.scalar(select(PriceItem).filter_by(usage=usage)):
        await change_item(context, agent, holder, {"usage": None})
        await context.session.flush()


async def insert_item(context: Context, agent: Actor, form: PriceItemInput) -> PriceItem:
    """The caller holds the price list's lock, and has checked that the code is free."""
    if form.usage:
        await _release_usage(context, agent, form.usage)
    item = PriceItem(**form.model_dump())
    context.session.add(item)
    record_audit_entry(
        context,
        agent,
        AuditArea.PRICES,
        "operator.audit.price_created",
        subject=item.code,
        amount_cents=item.unit_cents,
    )
    return item


async def change_item(
    context: Context, agent: Actor, item: PriceItem, values: dict[str, Any]
) -> None:
    """The caller holds the price list's lock."""
    if values.get("usage") not in (None, item.usage):
        await _release_usage(context, agent, values["usage"])
    if changes := apply_changes(item, values):
        title_key = "operator.audit.price_updated"
        record_audit_entry(
            context, agent, AuditArea.PRICES, title_key, subject=item.code, changes=changes
        )


async def create_item(context: Context, agent: Actor, form: PriceItemInput) -> UUID:
    await lock_price_list(context)
    has_same_code = func.lower(PriceItem.code) == form.code.lower()
    if await context.session.scalar(select(PriceItem.id).where(has_same_code)):
        detail = f"code={form.code!r} belongs to another item"
        raise ConflictError("code_taken", detail, {"code": "code_taken"})
    item = await insert_item(context, agent, form)
    publish_invalidation(context, "price-items", item.id, [])
    return item.id


async def update_item(context: Context, agent: Actor, item_id: UUID, patch: PriceItemPatch) -> None:
    await lock_price_list(context)
    values = patch.model_dump(exclude_none=True)
    values |= patch.model_dump(include={"usage"}, exclude_unset=True)
    await change_item(context, agent, await get_item(context, item_id), values)
    publish_invalidation(context, "price-items", item_id, [])
