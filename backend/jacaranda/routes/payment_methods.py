from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from jacaranda.core.localization import Locale
from jacaranda.http.dependencies import Owner, Paging, RequestContext, RunOnce
from jacaranda.schemas.base import Page
from jacaranda.schemas.payments import (
    CardSetupResponse,
    CountryResponse,
    MandateInput,
    PaymentMethodResponse,
)
from jacaranda.services import card_setups, payment_methods, sepa_mandates

router = APIRouter(prefix="/payment-methods", tags=["payment-methods"])


@router.get("")
async def list_payment_methods(
    context: RequestContext, owner: Owner, page: Paging
) -> Page[PaymentMethodResponse]:
    return await payment_methods.list_payment_methods(context, owner, page)


@router.get("/countries")
async def list_countries(owner: Owner) -> Page[CountryResponse]:
    """Every country that a mandate's address can name, on one page, in the owner's language."""
    return Page(items=sepa_mandates.list_countries(owner.locale), next_cursor=None)


@router.post("/sepa", status_code=201)
async def sign_sepa_mandate(
    context: RequestContext, owner: Owner, run_once: RunOnce, form: MandateInput
) -> PaymentMethodResponse:
    method_id = await run_once(lambda: sepa_mandates.sign_mandate(context, owner, form))
    return await payment_methods.get_payment_method(context, owner, method_id)


@router.post("/card-setups", status_code=201)
async def create_card_setup(
    context: RequestContext, owner: Owner, run_once: RunOnce, request: Request
) -> CardSetupResponse:
    return_url = request.url_for("show_card_return_page").include_query_params(locale=owner.locale)
    page = await card_setups.request_card_page(context.runtime, owner, str(return_url))
    setup_id = await run_once(lambda: card_setups.insert_card_setup(context, owner, page))
    setup = await card_setups.get_card_setup(context, owner, setup_id)
    return CardSetupResponse.model_validate(setup)


@router.post("/card-setups/{setup_id}/complete", status_code=201)
async def complete_card_setup(
    context: RequestContext, owner: Owner, run_once: RunOnce, setup_id: UUID
) -> PaymentMethodResponse:
    card = await card_setups.fetch_saved_card(context.runtime, owner, setup_id)
    method_id = await run_once(
        lambda: card_setups.complete_card_setup(context, owner, setup_id, card)
    )
    return await payment_methods.get_payment_method(context, owner, method_id)


@router.get("/card-return", response_class=HTMLResponse)
async def show_card_return_page(locale: Locale = Locale.ENGLISH) -> str:
    """Where the gateway's page sends the browser. It links back to the app and changes nothing."""
    return card_setups.render_return_page(locale)


@router.post("/{method_id}/default")
async def set_default_payment_method(
    context: RequestContext, owner: Owner, run_once: RunOnce, method_id: UUID
) -> PaymentMethodResponse:
    await run_once(lambda: payment_methods.set_default_method(context, owner, method_id))
    return await payment_methods.get_payment_method(context, owner, method_id)


@router.delete("/{method_id}", status_code=204)
async def remove_payment_method(context: RequestContext, owner: Owner, method_id: UUID) -> None:
    await payment_methods.remove_payment_method(context, owner, method_id)
