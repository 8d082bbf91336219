from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Record
from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency


class TrainingExample(Record):
    """A request that the classifier learns from. Its text stays in the request and goes with it."""

    __tablename__ = "training_examples"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("service_requests.id", ondelete="CASCADE"), unique=True
    )
    # The labels as they were when the example was evaluated and adopted.
    category: Mapped[Category]
    urgency: Mapped[Urgency]
