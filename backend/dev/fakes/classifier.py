from collections.abc import Sequence

from jacaranda.gateways.classifier import Classification, LabelledText
from jacaranda.gateways.text_classifier import TextClassifier


class FakeClassifier:
    """Times out or returns `result` when told to. Otherwise the real classifier answers."""

    def __init__(self) -> None:
        self.result: Classification | None = None
        self.times_out = False
        self._real_classifier = TextClassifier()

    async def classify_description(self, description: str) -> Classification:
        if self.times_out:
            raise TimeoutError
        return self.result or await self._real_classifier.classify_description(description)

    async def load_examples(self, examples: Sequence[LabelledText]) -> None:
        await self._real_classifier.load_examples(examples)
