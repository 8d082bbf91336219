from jacaranda.gateways.classifier import Classification


class FakeClassifier:
    """Returns `result`, or times out while that is None."""

    def __init__(self) -> None:
        self.result: Classification | None = None

    async def classify_description(self, description: str) -> Classification:
        if self.result is None:
            raise TimeoutError
        return self.result
