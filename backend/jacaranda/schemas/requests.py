from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.models.price_items import Category
from jacaranda.models.requests import RequestStatus, Urgency
from jacaranda.schemas.base import ApiModel, Reason, Text
from jacaranda.schemas.invoices import InvoiceSummary
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.quotes import QuoteResponse
from jacaranda.schemas.visits import VisitDetail

Description = Annotated[Text, StringConstraints(min_length=10, max_length=1000)]
PhotoKeys = Annotated[list[UUID], Field(min_length=1, max_length=5)]


class RequestAction(StrEnum):
    ACCEPT_QUOTE = "accept_quote"
    DECLINE_QUOTE = "decline_quote"
    REQUEST_NEW_QUOTE = "request_new_quote"
    CANCEL = "cancel"
    SEND_QUOTE = "send_quote"
    SCHEDULE_VISIT = "schedule_visit"
    CLOSE = "close"
    TRIAGE = "triage"


class Suggestion(ApiModel):
    category: Category
    urgency: Urgency
    confidence: Annotated[float, Field(ge=0, le=1)]


class RequestInput(ApiModel):
    property_id: UUID
    description: Description
    photo_keys: PhotoKeys
    category: Category = Category.OTHER
    urgency: Urgency = Urgency.NORMAL
    ai_suggested: Suggestion | None = None
    preferred_pro_id: UUID | None = None


class RequestClosureInput(ApiModel):
    reason: Reason
    issue_invoice: bool


class RequestSummary(ApiModel):
    id: UUID
    property_id: UUID
    property_name: str
    description: str
    photo_keys: list[UUID]
    category: Category
    urgency: Urgency
    status: RequestStatus
    created_at: datetime


class StatusChangeResponse(ApiModel):
    status: RequestStatus
    at: datetime


class RequestDetail(RequestSummary):
    owner_id: UUID
    owner_name: str
    property: PropertySummary
    ai_suggested: Suggestion | None
    preferred_pro_id: UUID | None
    preferred_professional: ProfessionalResponse | None
    # The most recent quote.
    quote: QuoteResponse | None
    # Oldest first.
    visits: list[VisitDetail]
    status_history: list[StatusChangeResponse]
    closing_reason: str | None
    invoice: InvoiceSummary | None
    thread_id: UUID
    allowed_actions: list[RequestAction]
