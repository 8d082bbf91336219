"""The state machines of requests and visits.

Lock a request before any of its quotes or visits, so that concurrent changes cannot deadlock.
"""

from uuid import UUID

from sqlalchemy import select

from jacaranda.core.errors import ConflictError
from jacaranda.models.requests import RequestStatus, RequestStatusChange, ServiceRequest
from jacaranda.models.visits import Visit, VisitStatus, VisitStatusChange
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.scopes import Scope, add_row_lock, build_request_scope, get_scoped_record

REQUEST_TRANSITIONS: dict[RequestStatus, set[RequestStatus]] = {
    RequestStatus.SUBMITTED: {RequestStatus.QUOTED, RequestStatus.CANCELLED},
    RequestStatus.QUOTED: {
        RequestStatus.QUOTED,  # Support corrects the quote.
        RequestStatus.SUBMITTED,  # The owner asks for a new quote after expiry.
        RequestStatus.ACCEPTED,
        RequestStatus.DECLINED,
        RequestStatus.CANCELLED,
    },
    RequestStatus.ACCEPTED: {RequestStatus.SCHEDULED, RequestStatus.CANCELLED},
    RequestStatus.SCHEDULED: {
        RequestStatus.IN_PROGRESS,
        RequestStatus.ACCEPTED,  # The crew abandons the visit.
        RequestStatus.COMPLETED,  # Support closes the request after repeated revisions.
        RequestStatus.CANCELLED,
    },
    RequestStatus.IN_PROGRESS: {
        RequestStatus.AWAITING_APPROVAL,
        RequestStatus.ACCEPTED,  # The crew abandons the first visit.
        RequestStatus.SCHEDULED,  # The crew abandons a revision visit.
    },
    RequestStatus.AWAITING_APPROVAL: {RequestStatus.COMPLETED, RequestStatus.SCHEDULED},
    RequestStatus.COMPLETED: set(),
    RequestStatus.DECLINED: set(),
    RequestStatus.CANCELLED: set(),
}

VISIT_TRANSITIONS: dict[VisitStatus, set[VisitStatus]] = {
    VisitStatus.SCHEDULED: {VisitStatus.EN_ROUTE, VisitStatus.ON_SITE, VisitStatus.CANCELLED},
    VisitStatus.EN_ROUTE: {VisitStatus.ON_SITE, VisitStatus.SCHEDULED, VisitStatus.CANCELLED},
    VisitStatus.ON_SITE: {
        VisitStatus.PAUSED,
        VisitStatus.FINISHED,
        VisitStatus.SCHEDULED,  # Support reassigns the visit before work starts.
        VisitStatus.CANCELLED,
    },
    VisitStatus.PAUSED: {VisitStatus.ON_SITE, VisitStatus.FINISHED, VisitStatus.CANCELLED},
    VisitStatus.FINISHED: {VisitStatus.APPROVED, VisitStatus.REVISION_REQUESTED},
    VisitStatus.APPROVED: set(),
    VisitStatus.REVISION_REQUESTED: set(),
    VisitStatus.CANCELLED: set(),
}


def build_state_error(record: ServiceRequest | Visit, operation: str) -> ConflictError:
    detail = (
        f"{type(record).__name__} id={record.id} with status={record.status} cannot {operation}"
    )
    return ConflictError("invalid_state", detail)


async def lock_request(context: Context, actor: Actor, request_id: UUID) -> ServiceRequest:
    scope = build_request_scope(actor)
    return await get_scoped_record(context, ServiceRequest, request_id, scope, lock=True)


async def lock_visit(
    context: Context, visit_id: UUID, scope: Scope
) -> tuple[Visit, ServiceRequest | None]:
    """Lock the visit and, unless it belongs to a plan, its request."""
    request_id = select(Visit.request_id).where(Visit.id == visit_id, scope).scalar_subquery()
    request = await context.session.scalar(
        add_row_lock(select(ServiceRequest).where(ServiceRequest.id == request_id), ServiceRequest)
    )
    return await get_scoped_record(context, Visit, visit_id, scope, lock=True), request


def record_request_status(context: Context, request: ServiceRequest) -> None:
    context.session.add(
        RequestStatusChange(request_id=request.id, status=request.status, at=context.now)
    )
    publish_invalidation(context, "requests", request.id, [request.owner_id])


def change_request_status(context: Context, request: ServiceRequest, status: RequestStatus) -> None:
    if status not in REQUEST_TRANSITIONS[request.status]:
        raise build_state_error(request, f"change to status={status}")
    request.status, request.status_changed_at = status, context.now
    record_request_status(context, request)


def publish_visit_change(context: Context, visit: Visit) -> None:
    user_ids = [visit.owner_id, visit.crew_id, *visit.former_crew_ids]
    publish_invalidation(context, "visits", visit.id, user_ids)


def record_visit_status(context: Context, visit: Visit) -> None:
    context.session.add(VisitStatusChange(visit_id=visit.id, status=visit.status, at=context.now))
    publish_visit_change(context, visit)


def change_visit_status(context: Context, visit: Visit, status: VisitStatus) -> None:
    if status not in VISIT_TRANSITIONS[visit.status]:
        raise build_state_error(visit, f"change to status={status}")
    visit.status, visit.status_changed_at = status, context.now
    record_visit_status(context, visit)
