from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visits import VisitStatus
from jacaranda.schemas.base import ApiModel, Instant, Reason, Text
from jacaranda.schemas.invoices import InvoiceSummary
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.schemas.properties import PropertySummary
from jacaranda.schemas.visit_evidence import CheckInResponse, PhotoResponse, VisitEventResponse


class VisitAction(StrEnum):
    APPROVE = "approve"
    REQUEST_REVISION = "request_revision"
    REASSIGN = "reassign"
    BOOK_FOLLOW_UP = "book_follow_up"
    REVIEW_CHECK_IN = "review_check_in"
    CANCEL = "cancel"
    RELEASE = "release"


class AssignmentInput(ApiModel):
    crew_id: UUID
    scheduled_at: Instant


class ApprovalInput(ApiModel):
    rating: Annotated[int, Field(ge=1, le=5)] | None = None
    comment: Annotated[Text, StringConstraints(max_length=1000)] = ""


class RevisionInput(ApiModel):
    reason: Reason


class VisitRequestSummary(ApiModel):
    id: UUID
    description: str
    urgency: Urgency
    photo_keys: list[UUID]
    thread_id: UUID


class VisitSummary(ApiModel):
    id: UUID
    request_id: UUID | None
    plan_id: UUID | None
    category: Category
    # The request's description. Null for a plan visit.
    description: str | None
    property: PropertySummary
    crew_id: UUID | None
    crew_name: str | None
    scheduled_at: datetime
    status: VisitStatus
    is_overdue: bool
    approval_due_at: datetime | None


class VisitDetail(VisitSummary):
    owner_id: UUID
    request: VisitRequestSummary | None
    professional: ProfessionalResponse | None
    check_in: CheckInResponse | None
    events: list[VisitEventResponse]
    photos: list[PhotoResponse]
    worked_seconds: int
    note: str
    revision_reason: str | None
    # The owner's reason for the revision that this visit performs.
    previous_revision_reason: str | None
    cancellation_reason: str | None
    # What approval costs, and the resulting invoice. Both are null for a crew member.
    price_cents: int | None
    invoice: InvoiceSummary | None
    allowed_actions: list[VisitAction]
