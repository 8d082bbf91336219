"""GPS verification that the crew is at the property."""

from uuid import UUID

from sqlalchemy import exists, update

from jacaranda.core.errors import ConflictError
from jacaranda.core.geography import calculate_distance_meters
from jacaranda.models.visit_evidence import CheckIn, CheckInFlag, CheckInReview
from jacaranda.models.visits import UPCOMING_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.visit_evidence import CheckInInput, CheckInResponse, CheckInReviewInput
from jacaranda.services.context import Actor, Context
from jacaranda.services.operator_settings import check_service_area
from jacaranda.services.request_transitions import (
    change_visit_status,
    lock_visit,
    publish_visit_change,
)
from jacaranda.services.scopes import build_visit_scope, get_scoped_record
from jacaranda.services.visit_work import has_assignment_ended, lock_crew_visit

CHECK_IN_RADIUS_METERS = 150


def _choose_flag(form: CheckInInput, distance_m: int | None) -> CheckInFlag | None:
    if form.mocked:
        return CheckInFlag.POSITION_MOCKED
    if form.accuracy_m is not None and form.accuracy_m > CHECK_IN_RADIUS_METERS:
        return CheckInFlag.POSITION_UNCERTAIN
    if distance_m is None:
        return CheckInFlag.PROPERTY_NOT_LOCATED
    return CheckInFlag.TOO_FAR if distance_m > CHECK_IN_RADIUS_METERS else None


async def record_check_in(
    context: Context, crew: Actor, visit_id: UUID, form: CheckInInput
) -> UUID:
    """Store the check-in, flagged or not. It supersedes an earlier one that awaits review."""
    visit, _ = await lock_crew_visit(context, crew, visit_id)
    home, distance_m = visit.property, None
    if home.lat is not None and home.lng is not None:
        distance_m = calculate_distance_meters((home.lat, home.lng), (form.lat, form.lng))

    if has_assignment_ended(visit, crew):
        flag: CheckInFlag | None = CheckInFlag.ASSIGNMENT_ENDED
    else:
        flag = _choose_flag(form, distance_m)
        if visit.status in UPCOMING_VISIT_STATUSES:
            change_visit_status(context, visit, VisitStatus.ON_SITE)
        await context.session.execute(
            update(CheckIn)
            .filter_by(visit_id=visit_id, crew_id=crew.id, review=CheckInReview.PENDING)
            .values(review=CheckInReview.SUPERSEDED)
        )
    check_in = CheckIn(
        **form.model_dump(exclude={"mocked"}),
        visit_id=visit_id,
        crew_id=crew.id,
        received_at=context.now,
        distance_m=distance_m,
        flag=flag,
        review=CheckInReview.PENDING if flag else None,
    )
    context.session.add(check_in)
    publish_visit_change(context, visit)
    return check_in.id


async def _get_visible_check_in(context: Context, actor: Actor, check_in_id: UUID) -> CheckIn:
    scope = (CheckIn.crew_id == actor.id) | exists().where(
        Visit.id == CheckIn.visit_id, build_visit_scope(actor)
    )
    return await get_scoped_record(context, CheckIn, check_in_id, scope)


async def get_check_in(context: Context, actor: Actor, check_in_id: UUID) -> CheckInResponse:
    return CheckInResponse.model_validate(await _get_visible_check_in(context, actor, check_in_id))


async def review_check_in(
    context: Context, agent: Actor, check_in_id: UUID, form: CheckInReviewInput
) -> UUID:
    check_in = await _get_visible_check_in(context, agent, check_in_id)
    visit, _ = await lock_visit(context, check_in.visit_id, build_visit_scope(agent))
    await context.session.refresh(check_in)
    if check_in.review is not CheckInReview.PENDING:
        detail = f"check_in_id={check_in_id} has review={check_in.review}, not pending"
        raise ConflictError("invalid_state", detail)
    check_in.review = CheckInReview.VERIFIED if form.verified else CheckInReview.REJECTED
    if form.verified and form.adopt_position and visit.property.lat is None:
        await check_service_area(context, (check_in.lat, check_in.lng))
        visit.property.lat, visit.property.lng = check_in.lat, check_in.lng
        check_in.distance_m = 0
    publish_visit_change(context, visit)
    return check_in.id
