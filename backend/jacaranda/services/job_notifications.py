"""The notifications of requests, quotes and visits."""

from dataclasses import replace

from jacaranda.models.notifications import NotificationTopic as Topic
from jacaranda.models.visits import Visit
from jacaranda.services.context import Context
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_user

ALWAYS, UNLESS_MUTED = EmailPolicy.ALWAYS, EmailPolicy.UNLESS_MUTED

EMERGENCY_REPORTED = NotificationKind("jobs.emergency_reported", Topic.ALERTS, "requests")
QUOTE_SENT = NotificationKind("jobs.quote_sent", Topic.QUOTES, "requests", ALWAYS)
QUOTE_EXPIRED = NotificationKind("jobs.quote_expired", Topic.QUOTES, "requests", ALWAYS)
REQUEST_CANCELLED = NotificationKind("jobs.request_cancelled", Topic.STATUS, "requests")
REQUEST_CLOSED = NotificationKind("jobs.request_closed", Topic.STATUS, "requests", ALWAYS)
VISIT_SCHEDULED = NotificationKind("jobs.visit_scheduled", Topic.STATUS, "visits")
VISIT_POSTPONED = NotificationKind("jobs.visit_postponed", Topic.STATUS, "visits")
CREW_EN_ROUTE = NotificationKind("jobs.crew_en_route", Topic.STATUS, "visits")
WORK_STARTED = NotificationKind("jobs.work_started", Topic.STATUS, "visits")
WORK_FINISHED = NotificationKind("jobs.work_finished", Topic.COMPLETED_WORK, "visits", ALWAYS)
WORK_APPROVED = NotificationKind("jobs.work_approved", Topic.COMPLETED_WORK, "visits")
WORK_AUTO_APPROVED = NotificationKind(
    "jobs.work_auto_approved", Topic.COMPLETED_WORK, "visits", ALWAYS
)
REVISION_REQUESTED = NotificationKind("jobs.revision_requested", Topic.STATUS, "visits")
JOB_ASSIGNED = NotificationKind("jobs.job_assigned", Topic.ASSIGNMENTS, "visits", UNLESS_MUTED)
# A former crew can no longer open the visit, so this one opens the list of jobs.
JOB_REMOVED = NotificationKind("jobs.job_removed", Topic.ASSIGNMENTS, "jobs", UNLESS_MUTED)


def _get_visit_parameters(visit: Visit) -> dict[str, object]:
    return {"property_name": visit.property.name, "scheduled_at": visit.scheduled_at}


def notify_visit_owner(
    context: Context, visit: Visit, kind: NotificationKind, **parameters: object
) -> None:
    """The owner follows a request's visit on the request's screen."""
    if visit.request_id:
        kind = replace(kind, resource="requests")
    parameters |= _get_visit_parameters(visit)
    notify_user(context, visit.owner_id, kind, visit.request_id or visit.id, **parameters)


def notify_visit_crew(context: Context, visit: Visit, kind: NotificationKind) -> None:
    notify_user(context, visit.crew_id, kind, visit.id, **_get_visit_parameters(visit))
