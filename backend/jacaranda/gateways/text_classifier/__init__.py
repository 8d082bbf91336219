"""The production `Classifier`. Each worker fits it in memory, so no model file exists."""

import asyncio
from collections.abc import Sequence
from functools import lru_cache

from jacaranda.gateways.classifier import Classification, LabelledText
from jacaranda.gateways.text_classifier.corpus import load_corpus
from jacaranda.gateways.text_classifier.model import TextModel


@lru_cache(maxsize=1)
def fit_model(examples: tuple[LabelledText, ...]) -> TextModel:
    return TextModel([*load_corpus(), *examples])


class TextClassifier:
    def __init__(self) -> None:
        self._model: TextModel | None = None
        self._fit_lock = asyncio.Lock()

    async def load_examples(self, examples: Sequence[LabelledText]) -> None:
        async with self._fit_lock:
            self._model = await asyncio.to_thread(fit_model, tuple(examples))

    async def _get_model(self) -> TextModel:
        """Wait only for the first fit. During a later one the previous model answers."""
        if self._model:
            return self._model
        async with self._fit_lock:
            self._model = self._model or await asyncio.to_thread(fit_model, ())
            return self._model

    async def classify_description(self, description: str) -> Classification:
        return (await self._get_model()).classify_texts([description])[0]
