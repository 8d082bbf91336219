"""Adopts the labels that support confirmed, if the classifier scores better with them."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID
from zlib import crc32

from sqlalchemy import delete, insert, select

from jacaranda.gateways.classifier import LabelledText
from jacaranda.gateways.text_classifier.corpus import load_corpus
from jacaranda.gateways.text_classifier.features import normalize_text
from jacaranda.gateways.text_classifier.model import TextModel
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.training_examples import TrainingExample
from jacaranda.services.context import Context, Runtime
from jacaranda.services.training_examples import load_adopted_examples

# Bounds the time and memory that a worker spends on fitting.
MAX_EXAMPLE_COUNT = 3000
HELD_OUT_MODULUS = 5


@dataclass(frozen=True)
class TrainingOutcome:
    confirmed_count: int
    # The share of right categories and urgencies on the held-out rows.
    current_score: float
    candidate_score: float
    is_replaced: bool


def is_held_out(example: LabelledText) -> bool:
    """Split by text, so that a row stays on its side across runs, and so do its duplicates."""
    return crc32(normalize_text(example.text).encode()) % HELD_OUT_MODULUS == 0


def _calculate_score(examples: Iterable[LabelledText], held_out: Sequence[LabelledText]) -> float:
    model = TextModel([row for row in (*load_corpus(), *examples) if not is_held_out(row)])
    results = model.classify_texts([row.text for row in held_out])
    match_count = sum(
        (result.category is row.category) + (result.urgency is row.urgency)
        for result, row in zip(results, held_out, strict=True)
    )
    return match_count / (2 * len(held_out))


async def _load_confirmed_examples(context: Context) -> dict[UUID, LabelledText]:
    request = ServiceRequest
    result = await context.session.execute(
        select(request.id, request.description, request.category, request.urgency)
        .where(request.triaged_at.is_not(None))
        .order_by(request.id.desc())
        .limit(MAX_EXAMPLE_COUNT)
    )
    return {row.id: LabelledText(row.description, row.category, row.urgency) for row in result}


async def _adopt_examples(context: Context, examples: dict[UUID, LabelledText]) -> None:
    """A request that was deleted during the evaluation is left out."""
    request_ids = await context.session.scalars(
        select(ServiceRequest.id)
        .where(ServiceRequest.id.in_(examples))
        .with_for_update(read=True, key_share=True)
    )
    rows = [
        {"request_id": key, "category": examples[key].category, "urgency": examples[key].urgency}
        for key in request_ids
    ]
    await context.session.execute(delete(TrainingExample))
    if rows:
        await context.session.execute(insert(TrainingExample), rows)


async def train_classifier(runtime: Runtime) -> TrainingOutcome:
    """Compare the current examples with all confirmed ones. Workers follow without a restart."""
    async with runtime.open_autocommit() as context:
        adopted = await load_adopted_examples(context)
        confirmed = await _load_confirmed_examples(context)
    held_out = [row for row in (*load_corpus(), *confirmed.values()) if is_held_out(row)]
    current_score = await asyncio.to_thread(_calculate_score, adopted.values(), held_out)
    candidate_score = current_score
    if confirmed != adopted:
        candidate_score = await asyncio.to_thread(_calculate_score, confirmed.values(), held_out)
    if is_replaced := candidate_score > current_score:
        async with runtime.open_transaction() as context:
            await _adopt_examples(context, confirmed)
    return TrainingOutcome(len(confirmed), current_score, candidate_score, is_replaced)
