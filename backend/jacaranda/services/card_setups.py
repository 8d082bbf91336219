"""Adding a card. Its number is typed on the gateway's page and never reaches this server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from html import escape
from uuid import UUID

from jacaranda.core.errors import ConflictError, UnavailableError
from jacaranda.core.localization import Locale, translate_text
from jacaranda.gateways.payment import GATEWAY_TIMEOUT_SECONDS, CardPage, PaymentGateway, SavedCard
from jacaranda.models.payments import CardSetup, PaymentMethodKind
from jacaranda.services.context import Actor, Context, Runtime
from jacaranda.services.payment_methods import insert_payment_method, lock_owner_methods
from jacaranda.services.scopes import get_scoped_record

APP_RETURN_URL = "jacaranda://card-return"
RETURN_PAGE_TEMPLATE = """<!doctype html>
<html lang="{locale}"><meta charset="utf-8"><title>Jacaranda</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="font: 18px system-ui; text-align: center; padding: 20vh 24px; color: #1F1633">
<p style="margin-bottom: 40px">{message}</p>
<a href="{url}" style="padding: 18px 28px; border-radius: 20px; background: #7C3AED; color: #FFF;
  font-weight: 700; text-decoration: none">{action}</a>
</body></html>"""


@asynccontextmanager
async def _open_gateway(runtime: Runtime) -> AsyncIterator[PaymentGateway]:
    if runtime.gateways.payment is None:
        raise ConflictError("cards_unavailable", "CARD_GATEWAY is not set")
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
            yield runtime.gateways.payment
    except Exception as error:
        detail = f"the card gateway raised {type(error).__name__}"
        raise UnavailableError("card_gateway_unavailable", detail) from error


async def request_card_page(runtime: Runtime, owner: Actor, return_url: str) -> CardPage:
    async with _open_gateway(runtime) as gateway:
        return await gateway.create_card_page(
            owner_id=str(owner.id), locale=owner.locale, return_url=return_url
        )


async def insert_card_setup(context: Context, owner: Actor, page: CardPage) -> UUID:
    setup = CardSetup(owner_id=owner.id, setup_ref=page.setup_ref, url=page.url)
    context.session.add(setup)
    return setup.id


async def get_card_setup(context: Context, owner: Actor, setup_id: UUID) -> CardSetup:
    return await get_scoped_record(context, CardSetup, setup_id, CardSetup.owner_id == owner.id)


async def fetch_saved_card(runtime: Runtime, owner: Actor, setup_id: UUID) -> SavedCard:
    async with runtime.open_autocommit() as context:
        setup = await get_card_setup(context, owner, setup_id)
    async with _open_gateway(runtime) as gateway:
        card = await gateway.find_saved_card(setup_ref=setup.setup_ref)
    if card is None:
        raise ConflictError("card_setup_incomplete", f"card_setup_id={setup_id} has no saved card")
    return card


async def complete_card_setup(
    context: Context, owner: Actor, setup_id: UUID, card: SavedCard
) -> UUID:
    """Return the id of the setup's payment method, which the first call creates."""
    await lock_owner_methods(context, owner.id)
    setup = await get_card_setup(context, owner, setup_id)
    if setup.payment_method_id is None:
        method = await insert_payment_method(
            context, owner, PaymentMethodKind.CARD, card.label, card.provider_ref
        )
        setup.payment_method_id = method.id
    return setup.payment_method_id


def render_return_page(locale: Locale) -> str:
    return RETURN_PAGE_TEMPLATE.format(
        locale=locale,
        url=APP_RETURN_URL,
        message=escape(translate_text(locale, "billing.card_return.message")),
        action=escape(translate_text(locale, "billing.card_return.action")),
    )
