from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import Field

from dev.dependencies import LoopbackFakes
from dev.fakes.payment import FakePaymentGateway
from jacaranda.core.errors import NotFoundError
from jacaranda.gateways.payment import ChargeOutcome
from jacaranda.schemas.base import ApiModel

router = APIRouter()

TEST_CARD_LABELS = {
    "visa": "Visa •••• 4242",
    "mastercard": "Mastercard •••• 4444",
    "declining": "Visa •••• 0002",
}
CARD_PAGE = """<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Test card gateway</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body {{ font: 17px system-ui; max-width: 380px; margin: 10vh auto; padding: 0 20px }}
  button {{ font: inherit; width: 100%; padding: 18px; margin-top: 12px; text-align: left }}
</style>
<h1>Test card gateway</h1>
<p>A real gateway asks for the card here. Choose a test card. No money moves.</p>
<form method="post">
  <button name="card" value="visa">{visa}</button>
  <button name="card" value="mastercard">{mastercard}</button>
  <button name="card" value="declining">{declining} (always declined)</button>
</form></html>""".format(**TEST_CARD_LABELS)


class PaymentGatewayInput(ApiModel):
    outcome: ChargeOutcome
    timeout_count: Annotated[int, Field(ge=0)] = 0


@router.put("/payment-gateway", status_code=204)
async def configure_payment_gateway(fakes: LoopbackFakes, form: PaymentGatewayInput) -> None:
    fakes.payment.outcome = form.outcome
    fakes.payment.remaining_timeout_count = form.timeout_count


def _get_gateway(request: Request, setup_ref: str) -> FakePaymentGateway:
    """A phone opens the card page, so it is not restricted to loopback."""
    gateway: FakePaymentGateway = request.app.state.fakes.payment
    if setup_ref not in gateway.return_urls:
        raise NotFoundError("CardPage", setup_ref)
    return gateway


@router.get("/card-pages/{setup_ref}", response_class=HTMLResponse)
async def show_card_page(request: Request, setup_ref: str) -> str:
    _get_gateway(request, setup_ref)
    return CARD_PAGE


@router.post("/card-pages/{setup_ref}")
async def submit_card_page(
    request: Request,
    setup_ref: str,
    card: Annotated[Literal["visa", "mastercard", "declining"], Form()],
) -> RedirectResponse:
    gateway = _get_gateway(request, setup_ref)
    gateway.save_card(setup_ref, TEST_CARD_LABELS[card], is_declining=card == "declining")
    return RedirectResponse(gateway.return_urls[setup_ref], status_code=303)
