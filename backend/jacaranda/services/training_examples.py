"""Keeps a worker's classifier in step with the adopted examples."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import select

from jacaranda.gateways.classifier import LabelledText
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.training_examples import TrainingExample
from jacaranda.services.context import Context, Runtime

REFRESH_INTERVAL_SECONDS = 600

logger = logging.getLogger(__name__)


async def load_adopted_examples(context: Context) -> dict[UUID, LabelledText]:
    result = await context.session.execute(
        select(TrainingExample, ServiceRequest.description)
        .join(ServiceRequest)
        .order_by(TrainingExample.request_id)
    )
    return {row.request_id: LabelledText(text, row.category, row.urgency) for row, text in result}


async def refresh_classifier(runtime: Runtime) -> None:
    if runtime.gateways.classifier:
        async with runtime.open_autocommit() as context:
            examples = await load_adopted_examples(context)
        await runtime.gateways.classifier.load_examples(list(examples.values()))


async def run_classifier_refresh(runtime: Runtime) -> None:
    """Every worker holds its own model, so this cannot be a due job, which one worker runs."""
    while True:
        try:
            await refresh_classifier(runtime)
        except Exception:
            logger.exception("classifier refresh failed")
        await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
