from datetime import datetime
from enum import StrEnum
from uuid import UUID

from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_evidence import CheckInFlag
from jacaranda.schemas.base import ApiModel, Page


class QueueGroup(StrEnum):
    ALERTS = "alerts"
    QUOTE = "quote"
    SCHEDULE = "schedule"
    REVIEW = "review"
    KEYS = "keys"
    PAYMENTS = "payments"
    CHATS = "chats"
    DELIVERIES = "deliveries"


class QueueItemKind(StrEnum):
    LEAK_ALERT = "leak_alert"
    SUBMITTED_REQUEST = "submitted_request"
    ACCEPTED_REQUEST = "accepted_request"
    REVISION = "revision"
    ABANDONED_VISIT = "abandoned_visit"
    UNASSIGNED_VISIT = "unassigned_visit"
    DAY_OFF_VISIT = "day_off_visit"
    FLAGGED_CHECK_IN = "flagged_check_in"
    OVERDUE_VISIT = "overdue_visit"
    STALLED_VISIT = "stalled_visit"
    KEY_RECEIPT = "key_receipt"
    KEY_RETURN = "key_return"
    FAILED_PAYMENT = "failed_payment"
    UNPAID_INVOICE = "unpaid_invoice"
    REFUND_DUE = "refund_due"
    UNBATCHED_DEBITS = "unbatched_debits"
    UNANSWERED_CHAT = "unanswered_chat"
    STOPPED_DELIVERY = "stopped_delivery"


class QueueItem(ApiModel):
    """One next action. A field that does not apply to `kind` is null."""

    kind: QueueItemKind
    # The id of the record that `kind` names, such as a check-in or an outbox message.
    id: UUID
    urgency: Urgency
    waiting_since: datetime
    request_id: UUID | None
    visit_id: UUID | None
    owner_id: UUID | None
    category: Category | None
    # The request's description, the key tag, the invoice number or the outbox message's kind.
    subject: str | None
    property_name: str | None
    # The crew member of a visit; otherwise the owner, or the user who awaits an answer.
    person_name: str | None
    scheduled_at: datetime | None
    total_cents: int | None
    check_in_flag: CheckInFlag | None
    distance_m: int | None


class QueueGroupCount(ApiModel):
    group: QueueGroup
    count: int


class StaffQueueResponse(Page[QueueItem]):
    # Every group, whichever `group` the page is filtered by.
    counts: list[QueueGroupCount]
    total_count: int
    missing_settings: list[str]


class TriageInput(ApiModel):
    category: Category
    urgency: Urgency
