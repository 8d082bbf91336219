"""Who works when: the schedule, and the suggestions and warnings of an assignment."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, select, true

from jacaranda.core.clock import get_business_date, get_business_day_start
from jacaranda.core.errors import InvalidInputError
from jacaranda.models.days_off import DaysOff
from jacaranda.models.plans import Plan
from jacaranda.models.professionals import Professional
from jacaranda.models.requests import ServiceRequest
from jacaranda.models.users import User
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit, VisitStatus
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.schemas.schedule import (
    CrewDay,
    CrewSchedule,
    CrewSuggestion,
    CrewSuggestionsResponse,
    DayMoveInput,
    DayMovePreview,
    ScheduledVisit,
    ScheduleResponse,
    SuggestionReason,
)
from jacaranda.services.context import Context
from jacaranda.services.days_off import build_overlap_condition
from jacaranda.services.professionals import IS_BOOKABLE
from jacaranda.services.scheduling import is_reassignable, replace_business_date
from jacaranda.services.scopes import get_scoped_record
from jacaranda.services.visit_views import build_visit_summary, select_visit_summaries

# A visit has no planned end, so each one counts as occupying its crew for this long.
VISIT_DURATION = timedelta(hours=2)


@dataclass(frozen=True)
class Calendar:
    """The visits, by crew member and in order of time, and the days off of a period."""

    visits_by_crew: defaultdict[UUID | None, list[ScheduledVisit]]
    days_off: Iterable[DaysOff]

    def list_visits(self, crew_id: UUID | None, day: date) -> list[ScheduledVisit]:
        visits = self.visits_by_crew[crew_id]
        return [visit for visit in visits if get_business_date(visit.scheduled_at) == day]

    def list_overlaps(
        self, crew_id: UUID | None, time: datetime, visit_id: UUID | None
    ) -> list[ScheduledVisit]:
        """List the unfinished visits of `crew_id`, other than `visit_id`, that overlap `time`."""
        return [
            visit
            for visit in (self.visits_by_crew[crew_id] if crew_id else [])
            if abs(visit.scheduled_at - time) < VISIT_DURATION
            and visit.status in ACTIVE_VISIT_STATUSES
            and visit.id != visit_id
        ]

    def is_day_off(self, crew_id: UUID | None, day: date) -> bool:
        return any(
            period.crew_id == crew_id and period.start_date <= day <= period.end_date
            for period in self.days_off
        )


async def _load_calendar(context: Context, start_date: date, end_date: date) -> Calendar:
    # The margins include a visit that overlaps another across midnight.
    result = await context.session.execute(
        select_visit_summaries()
        .where(
            Visit.scheduled_at > get_business_day_start(start_date) - VISIT_DURATION,
            Visit.scheduled_at < get_business_day_start(end_date + timedelta(1)) + VISIT_DURATION,
            Visit.status != VisitStatus.CANCELLED,
        )
        .order_by(Visit.scheduled_at, Visit.id)
    )
    visits_by_crew: defaultdict[UUID | None, list[ScheduledVisit]] = defaultdict(list)
    for row in result:
        fields = dict(build_visit_summary(context, row))
        visit = ScheduledVisit(**fields, has_overlap=False, is_movable=is_reassignable(row.Visit))
        visits_by_crew[visit.crew_id].append(visit)
    periods = select(DaysOff).where(build_overlap_condition(start_date, end_date))
    return Calendar(visits_by_crew, (await context.session.scalars(periods)).all())


def _build_crew_day(calendar: Calendar, crew_id: UUID | None, day: date) -> CrewDay:
    visits = calendar.list_visits(crew_id, day)
    for visit in visits:
        if visit.status in ACTIVE_VISIT_STATUSES:
            visit.has_overlap = bool(calendar.list_overlaps(crew_id, visit.scheduled_at, visit.id))
    return CrewDay(date=day, is_day_off=calendar.is_day_off(crew_id, day), visits=visits)


async def get_schedule(context: Context, start_date: date, day_count: int) -> ScheduleResponse:
    """Return the days of every bookable crew member, and of anyone else who has a visit."""
    days = [start_date + timedelta(days=offset) for offset in range(day_count)]
    calendar = await _load_calendar(context, days[0], days[-1])
    bookable = await context.session.execute(
        select(User.id, User.name).join(Professional).where(IS_BOOKABLE).order_by(User.name)
    )
    crew_names: dict[UUID | None, str | None] = {crew.id: crew.name for crew in bookable}
    crew_names |= {key: visits[0].crew_name for key, visits in calendar.visits_by_crew.items()}
    crews = [
        CrewSchedule(
            crew_id=crew_id,
            crew_name=crew_name,
            days=[_build_crew_day(calendar, crew_id, day) for day in days],
        )
        for crew_id, crew_name in crew_names.items()
    ]
    return ScheduleResponse(crews=sorted(crews, key=lambda crew: crew.crew_id is not None))


async def _get_job(
    context: Context, request_id: UUID | None, visit_id: UUID | None
) -> ServiceRequest | Visit:
    if request_id and not visit_id:
        return await get_scoped_record(context, ServiceRequest, request_id, true())
    if visit_id and not request_id:
        return await get_scoped_record(context, Visit, visit_id, true())
    detail = f"exactly one of request_id={request_id} and visit_id={visit_id} is required"
    raise InvalidInputError("invalid_input", detail)


def _rank_suggestion(suggestion: CrewSuggestion) -> tuple[int, bool, bool, int, float]:
    return (
        list(SuggestionReason).index(suggestion.reason),
        suggestion.is_day_off,
        bool(suggestion.overlapping_visits),
        suggestion.visit_count,
        -(suggestion.professional.rating or 0),
    )


async def suggest_crews(
    context: Context, time: datetime, request_id: UUID | None, visit_id: UUID | None
) -> CrewSuggestionsResponse:
    """Rank every bookable professional for a request's first visit, or for an existing visit."""
    job = await _get_job(context, request_id, visit_id)
    request_id, plan_id = (
        (job.request_id, job.plan_id) if isinstance(job, Visit) else (job.id, None)
    )
    preferred_pro_id = select(ServiceRequest.preferred_pro_id).filter_by(id=request_id)
    usual_crew_id = select(Plan.crew_id).filter_by(id=plan_id)
    reason_conditions = {
        SuggestionReason.PREFERRED: Professional.id.in_(preferred_pro_id),
        SuggestionReason.USUAL_CREW: Professional.user_id.in_(usual_crew_id),
        SuggestionReason.CATEGORY: Professional.categories.contains([job.category.value]),
    }
    reason_column = case(
        *((condition, reason.value) for reason, condition in reason_conditions.items()),
        else_=SuggestionReason.OTHER.value,
    )
    day = get_business_date(time)
    calendar = await _load_calendar(context, day, day)
    result = await context.session.execute(
        select(Professional, reason_column).where(IS_BOOKABLE).order_by(Professional.id)
    )
    suggestions = [
        CrewSuggestion(
            professional=ProfessionalResponse.model_validate(crew),
            reason=reason,
            is_day_off=calendar.is_day_off(crew.user_id, day),
            visit_count=sum(
                visit.id != visit_id for visit in calendar.list_visits(crew.user_id, day)
            ),
            overlapping_visits=[*calendar.list_overlaps(crew.user_id, time, visit_id)],
        )
        for crew, reason in result
    ]
    return CrewSuggestionsResponse(items=sorted(suggestions, key=_rank_suggestion))


async def preview_day_move(context: Context, form: DayMoveInput) -> DayMovePreview:
    """Return the visits that `form` would move, with their new times and overlaps."""
    source = await _load_calendar(context, form.date, form.date)
    target = await _load_calendar(context, form.target_date, form.target_date)
    visits = [visit for visit in source.list_visits(form.crew_id, form.date) if visit.is_movable]
    for visit in visits:
        visit.scheduled_at = replace_business_date(visit.scheduled_at, form.target_date)
    target.visits_by_crew[form.target_crew_id].extend(visits)
    for visit in visits:
        overlaps = target.list_overlaps(form.target_crew_id, visit.scheduled_at, visit.id)
        visit.has_overlap = bool(overlaps)
    is_day_off = target.is_day_off(form.target_crew_id, form.target_date)
    return DayMovePreview(visits=visits, is_day_off=is_day_off)
