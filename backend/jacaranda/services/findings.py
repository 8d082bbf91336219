"""Problems that a crew notices on a visit, and the requests that an owner makes from them."""

from uuid import UUID

from sqlalchemy import exists

from jacaranda.models.files import FilePurpose
from jacaranda.models.notifications import NotificationTopic
from jacaranda.models.requests import Urgency
from jacaranda.models.visit_reports import Finding
from jacaranda.models.visits import Visit
from jacaranda.schemas.visit_reports import FindingInput, FindingResponse
from jacaranda.services.checklists import publish_report_change
from jacaranda.services.context import Actor, Context
from jacaranda.services.files import attach_files
from jacaranda.services.job_notifications import notify_visit_owner
from jacaranda.services.notifications import EmailPolicy, NotificationKind, notify_support
from jacaranda.services.requests import insert_request
from jacaranda.services.scopes import build_visit_scope, get_scoped_record
from jacaranda.services.visit_work import lock_crew_visit

FINDING_REPORTED = NotificationKind(
    "home_care.finding_reported", NotificationTopic.ALERTS, "visits", EmailPolicy.UNLESS_MUTED
)
EMERGENCY_FOUND = NotificationKind("home_care.emergency_found", NotificationTopic.ALERTS, "visits")


async def create_finding(context: Context, crew: Actor, visit_id: UUID, form: FindingInput) -> UUID:
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    photo_keys = list(dict.fromkeys(form.photo_keys))
    await attach_files(context, crew, photo_keys, FilePurpose.PHOTO, visit_id=visit_id)
    finding = Finding(
        **form.model_dump(exclude={"photo_keys"}),
        photo_keys=photo_keys,
        visit_id=visit_id,
        crew_id=crew.id,
        received_at=context.now,
    )
    context.session.add(finding)
    notify_visit_owner(context, visit, FINDING_REPORTED)
    if form.urgency is Urgency.EMERGENCY:
        await notify_support(context, EMERGENCY_FOUND, visit_id, property_name=visit.property.name)
    publish_report_change(context, visit)
    return finding.id


async def get_finding(context: Context, crew: Actor, finding_id: UUID) -> FindingResponse:
    finding = await get_scoped_record(context, Finding, finding_id, Finding.crew_id == crew.id)
    return FindingResponse.model_validate(finding)


async def create_finding_request(context: Context, owner: Actor, finding_id: UUID) -> UUID:
    """Submit a request with the finding's note and photos, once. Return the request's id."""
    scope = exists().where(Visit.id == Finding.visit_id, build_visit_scope(owner))
    finding = await get_scoped_record(context, Finding, finding_id, scope, lock=True)
    if finding.request_id:
        return finding.request_id
    visit = await context.session.get_one(Visit, finding.visit_id)
    request = await insert_request(
        context,
        owner,
        visit.property_id,
        finding.photo_keys,
        description=finding.note,
        category=finding.category,
        urgency=finding.urgency,
    )
    finding.request_id = request.id
    publish_report_change(context, visit)
    return request.id
