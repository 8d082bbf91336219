"""The dates of a plan. Each is computed from the start date, so none drifts."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time
from itertools import count

from dateutil.relativedelta import relativedelta

from jacaranda.core.clock import BUSINESS_TIME_ZONE
from jacaranda.models.plans import PlanFrequency

VISIT_START_TIME = time(9)
INTERVALS = {
    PlanFrequency.WEEKLY: relativedelta(weeks=1),
    PlanFrequency.FORTNIGHTLY: relativedelta(weeks=2),
    PlanFrequency.MONTHLY: relativedelta(months=1),
    PlanFrequency.QUARTERLY: relativedelta(months=3),
}


def iterate_occurrences(
    start_date: date, frequency: PlanFrequency, *, after: datetime
) -> Iterator[datetime]:
    """Yield, without end, the UTC instant of every occurrence that is later than `after`."""
    for index in count():
        occurrence_date = start_date + INTERVALS[frequency] * index
        instant = datetime.combine(occurrence_date, VISIT_START_TIME, BUSINESS_TIME_ZONE)
        if instant > after:
            yield instant.astimezone(UTC)
