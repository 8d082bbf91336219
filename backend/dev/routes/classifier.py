from typing import Literal

from fastapi import APIRouter

from dev.dependencies import LoopbackFakes
from jacaranda.gateways.classifier import Classification
from jacaranda.schemas.base import ApiModel

router = APIRouter()


class ClassifierInput(ApiModel):
    mode: Literal["fixed", "timeout", "real"]
    result: Classification | None = None


@router.put("/classifier", status_code=204)
async def configure_classifier(fakes: LoopbackFakes, form: ClassifierInput) -> None:
    fakes.classifier.result = form.result if form.mode == "fixed" else None
    fakes.classifier.times_out = form.mode == "timeout"
