"""The statement behind each kind of queue item. All select the columns of `QueueItem`."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Select,
    Text,
    Uuid,
    cast,
    exists,
    func,
    literal_column,
    null,
    select,
)

from jacaranda.core.clock import BUSINESS_TIME_ZONE
from jacaranda.models.days_off import DaysOff
from jacaranda.models.home_care import LEAK_ALERT_NEEDS_SUPPORT, LeakAlert
from jacaranda.models.invoices import Invoice, InvoiceSeries, InvoiceStatus
from jacaranda.models.key_holdings import KeyHolding, KeyHoldingStatus
from jacaranda.models.outbox import OutboxMessage
from jacaranda.models.payments import Transaction
from jacaranda.models.properties import Property
from jacaranda.models.requests import RequestStatus, ServiceRequest, Urgency
from jacaranda.models.threads import ChatThread, ThreadStatus
from jacaranda.models.users import User
from jacaranda.models.visit_evidence import CheckIn, CheckInReview
from jacaranda.models.visits import UPCOMING_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.staff_queue import QueueGroup
from jacaranda.schemas.staff_queue import QueueItemKind as Kind
from jacaranda.services.invoice_views import build_attention_condition
from jacaranda.services.transactions import IS_UNBATCHED_DEBIT
from jacaranda.services.visit_views import OVERDUE_GRACE_PERIOD

# Spans a pause over a weekend.
MAX_STALLED_PERIOD = timedelta(days=3)

ItemSelect = Select[*tuple[Any, ...]]
SourceBuilder = Callable[[ColumnElement[datetime]], list[ItemSelect]]

_OPTIONAL_COLUMN_TYPES = {
    "request_id": Uuid(),
    "visit_id": Uuid(),
    "owner_id": Uuid(),
    "category": Visit.category.type,
    "subject": Text(),
    "property_name": Text(),
    "person_name": Text(),
    "scheduled_at": Visit.scheduled_at.type,
    "total_cents": Integer(),
    "check_in_flag": CheckIn.flag.type,
    "distance_m": Integer(),
}
_NORMAL_URGENCY = literal_column(f"'{Urgency.NORMAL}'", Text)
# A plan visit and a thread with support have no request.
_REQUEST_COLUMNS = {
    "urgency": func.coalesce(ServiceRequest.urgency, _NORMAL_URGENCY),
    "request_id": ServiceRequest.id,
    "subject": ServiceRequest.description,
    "property_name": Property.name,
    "person_name": User.name,
}


def _select_items(kind: Kind, record_id: Any, waiting_since: Any, **columns: Any) -> ItemSelect:
    return select(
        literal_column(f"'{kind}'", Text).label("kind"),
        record_id.label("id"),
        cast(columns.get("urgency", _NORMAL_URGENCY), Text).label("urgency"),
        waiting_since.label("waiting_since"),
        *(
            columns.get(name, cast(null(), column_type)).label(name)
            for name, column_type in _OPTIONAL_COLUMN_TYPES.items()
        ),
    )


def _select_requests(kind: Kind, status: RequestStatus) -> ItemSelect:
    request = ServiceRequest
    columns = _REQUEST_COLUMNS | {"owner_id": request.owner_id, "category": request.category}
    return (
        _select_items(kind, request.id, request.status_changed_at, **columns)
        .join_from(request, Property)
        .join(User, User.id == request.owner_id)
        .where(request.status == status)
    )


def _select_visits(kind: Kind, record_id: Any, waiting_since: Any, **columns: Any) -> ItemSelect:
    columns |= _REQUEST_COLUMNS | {
        "visit_id": Visit.id,
        "owner_id": Visit.owner_id,
        "category": Visit.category,
        "scheduled_at": Visit.scheduled_at,
    }
    return (
        _select_items(kind, record_id, waiting_since, **columns)
        .join_from(Visit, Property, Property.id == Visit.property_id)
        .outerjoin(ServiceRequest, ServiceRequest.id == Visit.request_id)
        .outerjoin(User, User.id == Visit.crew_id)
    )


def _select_alert_items(_: ColumnElement[datetime]) -> list[ItemSelect]:
    columns = {
        "urgency": literal_column(f"'{Urgency.HIGH}'", Text),
        "owner_id": Property.owner_id,
        "property_name": Property.name,
        "person_name": User.name,
    }
    return [
        _select_items(Kind.LEAK_ALERT, LeakAlert.id, LeakAlert.created_at, **columns)
        .join_from(LeakAlert, Property, Property.id == LeakAlert.property_id)
        .join(User, User.id == Property.owner_id)
        .where(LEAK_ALERT_NEEDS_SUPPORT)
    ]


def _select_quote_items(_: ColumnElement[datetime]) -> list[ItemSelect]:
    return [_select_requests(Kind.SUBMITTED_REQUEST, RequestStatus.SUBMITTED)]


def _select_schedule_items(now: ColumnElement[datetime]) -> list[ItemSelect]:
    has_visit = exists().where(Visit.request_id == ServiceRequest.id)
    visit_date = cast(func.timezone(BUSINESS_TIME_ZONE.key, Visit.scheduled_at), Date)
    is_crew_off = exists().where(
        DaysOff.crew_id == Visit.crew_id, visit_date.between(DaysOff.start_date, DaysOff.end_date)
    )
    is_scheduled = Visit.status == VisitStatus.SCHEDULED
    is_pending = is_scheduled & (Visit.scheduled_at >= now - OVERDUE_GRACE_PERIOD)
    conditions = {
        Kind.REVISION: Visit.needs_follow_up & (Visit.status == VisitStatus.REVISION_REQUESTED),
        Kind.ABANDONED_VISIT: Visit.needs_follow_up & (Visit.status == VisitStatus.CANCELLED),
        Kind.UNASSIGNED_VISIT: is_scheduled & Visit.crew_id.is_(None),
        Kind.DAY_OFF_VISIT: is_pending & is_crew_off,
    }
    return [
        # An accepted request that has a visit is listed as that abandoned visit.
        _select_requests(Kind.ACCEPTED_REQUEST, RequestStatus.ACCEPTED).where(~has_visit),
        *(
            _select_visits(kind, Visit.id, Visit.status_changed_at).where(condition)
            for kind, condition in conditions.items()
        ),
    ]


def _select_review_items(now: ColumnElement[datetime]) -> list[ItemSelect]:
    columns = {"check_in_flag": CheckIn.flag, "distance_m": CheckIn.distance_m}
    return [
        _select_visits(Kind.FLAGGED_CHECK_IN, CheckIn.id, CheckIn.received_at, **columns)
        .join(CheckIn, CheckIn.visit_id == Visit.id)
        .where(CheckIn.review == CheckInReview.PENDING),
        _select_visits(Kind.OVERDUE_VISIT, Visit.id, Visit.scheduled_at).where(
            Visit.status.in_(UPCOMING_VISIT_STATUSES),
            Visit.scheduled_at < now - OVERDUE_GRACE_PERIOD,
            Visit.crew_id.is_not(None),
        ),
        _select_visits(Kind.STALLED_VISIT, Visit.id, Visit.status_changed_at).where(
            Visit.status.in_((VisitStatus.ON_SITE, VisitStatus.PAUSED)),
            Visit.status_changed_at < now - MAX_STALLED_PERIOD,
        ),
    ]


def _select_key_items(_: ColumnElement[datetime]) -> list[ItemSelect]:
    conditions = {
        Kind.KEY_RECEIPT: KeyHolding.status == KeyHoldingStatus.PENDING,
        Kind.KEY_RETURN: (KeyHolding.status == KeyHoldingStatus.ENDED) & KeyHolding.is_in_custody,
    }
    columns = {
        "owner_id": KeyHolding.owner_id,
        "subject": KeyHolding.tag,
        "property_name": Property.name,
        "person_name": func.coalesce(User.name, KeyHolding.return_contact["name"].astext),
    }
    return [
        _select_items(kind, KeyHolding.id, KeyHolding.status_changed_at, **columns)
        .outerjoin_from(KeyHolding, Property, Property.id == KeyHolding.property_id)
        .outerjoin(User, User.id == KeyHolding.owner_id)
        .where(condition)
        for kind, condition in conditions.items()
    ]


def _select_payment_items(now: ColumnElement[datetime]) -> list[ItemSelect]:
    is_credit_note = Invoice.series == InvoiceSeries.CREDIT_NOTE
    conditions = {
        Kind.FAILED_PAYMENT: ~is_credit_note & (Invoice.status == InvoiceStatus.FAILED),
        Kind.UNPAID_INVOICE: ~is_credit_note & (Invoice.status == InvoiceStatus.OPEN),
        Kind.REFUND_DUE: is_credit_note,
    }
    columns = {
        "owner_id": Invoice.owner_id,
        "subject": Invoice.number,
        "property_name": Invoice.property_name,
        "person_name": Invoice.buyer["name"].astext,
        "total_cents": func.abs(Invoice.total_cents - Invoice.deducted_cents),
    }
    # One bank file takes every debit, so the oldest one stands for them all.
    debits = select(Transaction.id).where(IS_UNBATCHED_DEBIT).correlate(None)
    oldest_debit_id = debits.order_by(Transaction.at, Transaction.id).limit(1).scalar_subquery()
    debit_cents = debits.with_only_columns(func.sum(Transaction.amount_cents)).scalar_subquery()
    return [
        *(
            _select_items(kind, Invoice.id, Invoice.issued_at, **columns).where(
                build_attention_condition(now), condition
            )
            for kind, condition in conditions.items()
        ),
        _select_items(
            Kind.UNBATCHED_DEBITS, Transaction.id, Transaction.at, total_cents=debit_cents
        ).where(Transaction.id == oldest_debit_id),
    ]


def _select_chat_items(_: ColumnElement[datetime]) -> list[ItemSelect]:
    thread = ChatThread
    subject = func.coalesce(ServiceRequest.description, thread.subject)
    columns = _REQUEST_COLUMNS | {"subject": subject}
    return [
        _select_items(Kind.UNANSWERED_CHAT, thread.id, thread.unanswered_since, **columns)
        .join_from(thread, User, User.id == thread.user_id)
        .outerjoin(ServiceRequest, ServiceRequest.id == thread.request_id)
        .outerjoin(Property, Property.id == ServiceRequest.property_id)
        .where(thread.status == ThreadStatus.OPEN, thread.unanswered_since.is_not(None))
    ]


def _select_delivery_items(_: ColumnElement[datetime]) -> list[ItemSelect]:
    message = OutboxMessage
    items = _select_items(
        Kind.STOPPED_DELIVERY, message.id, message.created_at, subject=message.kind
    )
    return [items.where(message.next_attempt_at.is_(None))]


SOURCE_BUILDERS: dict[QueueGroup, SourceBuilder] = {
    QueueGroup.ALERTS: _select_alert_items,
    QueueGroup.QUOTE: _select_quote_items,
    QueueGroup.SCHEDULE: _select_schedule_items,
    QueueGroup.REVIEW: _select_review_items,
    QueueGroup.KEYS: _select_key_items,
    QueueGroup.PAYMENTS: _select_payment_items,
    QueueGroup.CHATS: _select_chat_items,
    QueueGroup.DELIVERIES: _select_delivery_items,
}
