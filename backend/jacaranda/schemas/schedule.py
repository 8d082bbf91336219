from datetime import date
from enum import StrEnum
from uuid import UUID

from jacaranda.schemas.base import ApiModel, CalendarDate
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.schemas.visits import VisitSummary


class DaysOffInput(ApiModel):
    crew_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate


class DaysOffResponse(ApiModel):
    id: UUID
    crew_id: UUID
    start_date: date
    end_date: date


class ScheduledVisit(VisitSummary):
    has_overlap: bool
    is_movable: bool


class CrewDay(ApiModel):
    date: date
    is_day_off: bool
    visits: list[ScheduledVisit]


class CrewSchedule(ApiModel):
    # Both are null for the visits that have no crew.
    crew_id: UUID | None
    crew_name: str | None
    days: list[CrewDay]


class ScheduleResponse(ApiModel):
    crews: list[CrewSchedule]


class SuggestionReason(StrEnum):
    """In order of precedence."""

    PREFERRED = "preferred"
    USUAL_CREW = "usual_crew"
    CATEGORY = "category"
    OTHER = "other"


class CrewSuggestion(ApiModel):
    professional: ProfessionalResponse
    reason: SuggestionReason
    is_day_off: bool
    # The crew member's other visits on that day, and those of them that overlap the time.
    visit_count: int
    overlapping_visits: list[VisitSummary]


class CrewSuggestionsResponse(ApiModel):
    items: list[CrewSuggestion]


class DayMoveInput(ApiModel):
    crew_id: UUID
    date: CalendarDate
    # Null returns the visits to the queue without a crew.
    target_crew_id: UUID | None = None
    target_date: CalendarDate
    mark_day_off: bool = False


class DayMovePreview(ApiModel):
    visits: list[ScheduledVisit]
    is_day_off: bool
