from fastapi import APIRouter

from dev.dependencies import LoopbackFakes
from jacaranda.gateways.payment import ChargeOutcome
from jacaranda.schemas.base import ApiModel

router = APIRouter()


class PaymentGatewayInput(ApiModel):
    outcome: ChargeOutcome


@router.put("/payment-gateway", status_code=204)
async def configure_payment_gateway(fakes: LoopbackFakes, form: PaymentGatewayInput) -> None:
    fakes.payment.outcome = form.outcome
