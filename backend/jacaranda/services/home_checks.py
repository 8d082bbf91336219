"""An inspection at its list price, whose confirmation is the acceptance of its quote."""

from uuid import UUID

from sqlalchemy import select

from jacaranda.core.errors import ConflictError
from jacaranda.core.localization import translate_text
from jacaranda.models.price_items import Category, PriceItem, PriceUsage
from jacaranda.models.requests import Urgency
from jacaranda.schemas.home_care import HomeCheckInput, HomeCheckOffer
from jacaranda.services import pricing
from jacaranda.services.catalogue import get_callout_line, get_fixed_price_line
from jacaranda.services.checklists import CHECKLIST_ITEMS, get_checklist_label
from jacaranda.services.context import Actor, Context
from jacaranda.services.quotes import accept_quote, insert_quote
from jacaranda.services.requests import insert_request


async def find_home_check_cents(context: Context, callout_cents: int | None) -> int | None:
    """Return the total price, or None while the operator has not set both of its parts."""
    unit_cents = await context.session.scalar(
        select(PriceItem.unit_cents).filter_by(usage=PriceUsage.HOME_CHECK, active=True)
    )
    return None if unit_cents is None or callout_cents is None else unit_cents + callout_cents


async def get_home_check_offer(context: Context, owner: Actor) -> HomeCheckOffer:
    line = await get_fixed_price_line(context, PriceUsage.HOME_CHECK)
    callout_line = await get_callout_line(context)
    return HomeCheckOffer(
        lines=[pricing.build_line_response(line, owner.locale)],
        callout_cents=callout_line.total_cents,
        total_cents=pricing.calculate_total_cents([line, callout_line]),
        vat_cents=pricing.calculate_vat_cents([line, callout_line]),
        checklist_labels=[
            get_checklist_label(owner.locale, item) for item in CHECKLIST_ITEMS[Category.INSPECTION]
        ],
    )


async def order_home_check(context: Context, owner: Actor, form: HomeCheckInput) -> UUID:
    """Create an accepted request, and return its id."""
    title = translate_text(owner.locale, "home_care.home_check")
    request = await insert_request(
        context,
        owner,
        form.property_id,
        [],
        description=f"{title}: {form.note}" if form.note else title,
        category=Category.INSPECTION,
        urgency=Urgency.NORMAL,
    )
    line = await get_fixed_price_line(context, PriceUsage.HOME_CHECK)
    quote = await insert_quote(context, request, [line])
    if quote.total_cents != form.confirmed_total_cents:
        detail = (
            f"confirmed_total_cents={form.confirmed_total_cents} differs from"
            f" total_cents={quote.total_cents}"
        )
        raise ConflictError("price_changed", detail)
    await accept_quote(context, owner, quote.id)
    return request.id
