from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency


@dataclass(frozen=True)
class Classification:
    category: Category
    urgency: Urgency
    confidence: float


@dataclass(frozen=True)
class LabelledText:
    text: str
    category: Category
    urgency: Urgency


class Classifier(Protocol):
    async def classify_description(self, description: str) -> Classification: ...

    async def load_examples(self, examples: Sequence[LabelledText]) -> None:
        """Classify with `examples` from now on, instead of those of an earlier call."""
