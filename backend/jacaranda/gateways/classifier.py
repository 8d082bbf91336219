from dataclasses import dataclass
from typing import Protocol

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency


@dataclass(frozen=True)
class Classification:
    category: Category
    urgency: Urgency
    confidence: float


class Classifier(Protocol):
    async def classify_description(self, description: str) -> Classification: ...
