"""The crew's live position, from "On my way" until Finish."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from jacaranda.core.errors import ConflictError
from jacaranda.models.tracking import CrewPosition
from jacaranda.models.visits import Visit, VisitStatus
from jacaranda.schemas.tracking import PositionInput, PositionResponse, TrackingResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_event
from jacaranda.services.scopes import build_visit_scope, get_scoped_record

TRACKED_STATUSES = (VisitStatus.EN_ROUTE, VisitStatus.ON_SITE, VisitStatus.PAUSED)

_IS_CURRENT = exists().where(
    Visit.id == CrewPosition.visit_id,
    Visit.crew_id == CrewPosition.crew_id,
    Visit.status.in_(TRACKED_STATUSES),
)


async def record_position(
    context: Context, crew: Actor, visit_id: UUID, form: PositionInput
) -> None:
    visit = await get_scoped_record(context, Visit, visit_id, Visit.crew_id == crew.id)
    if visit.status not in TRACKED_STATUSES:
        # A scheduled visit's departure may still be in the phone's queue, so the phone continues.
        is_early = visit.status is VisitStatus.SCHEDULED
        code = "tracking_not_started" if is_early else "tracking_ended"
        raise ConflictError(code, f"visit_id={visit_id} with status={visit.status} is not tracked")
    position = PositionResponse(visit_id=visit_id, lat=form.lat, lng=form.lng, at=context.now)
    values = position.model_dump() | {"crew_id": crew.id}
    await context.session.execute(
        insert(CrewPosition)
        .values(values)
        .on_conflict_do_update(index_elements=[CrewPosition.visit_id], set_=values)
    )
    frame = {"type": "position", **position.model_dump(by_alias=True)}
    publish_event(context, frame, [visit.owner_id], to_support=True)


async def get_tracking(context: Context, actor: Actor, visit_id: UUID) -> TrackingResponse:
    await get_scoped_record(context, Visit, visit_id, build_visit_scope(actor))
    position = await context.session.scalar(
        select(CrewPosition).where(CrewPosition.visit_id == visit_id, _IS_CURRENT)
    )
    return TrackingResponse.model_validate({"position": position})


async def delete_ended_positions(context: Context) -> bool:
    await context.session.execute(delete(CrewPosition).where(~_IS_CURRENT))
    return False
