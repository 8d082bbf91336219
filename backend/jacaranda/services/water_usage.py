"""How much water a property may use between two meter readings."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from jacaranda.core.clock import get_business_date
from jacaranda.models.home_care import OccupancyPeriod

# A meter cannot tell a stay's consumption from a leak's, so an occupied day gets a bound that a
# full house stays under.
OCCUPIED_DAY_LITRES = 2000


@dataclass(frozen=True)
class UsagePeriod:
    day_count: int
    occupied_day_count: int

    @property
    def empty_day_count(self) -> int:
        return max(0, self.day_count - self.occupied_day_count)

    def calculate_allowed_litres(self, daily_allowance_litres: int) -> int:
        occupied_litres = self.occupied_day_count * OCCUPIED_DAY_LITRES
        return self.day_count * daily_allowance_litres + occupied_litres


def count_elapsed_days(start: datetime, end: datetime) -> int:
    """Count calendar days in Spain. Two readings on one day are one day apart."""
    return max(1, (get_business_date(end) - get_business_date(start)).days)


def measure_usage_period(
    start: datetime, end: datetime, stays: Iterable[OccupancyPeriod]
) -> UsagePeriod:
    """`stays` must not overlap. A stay on the day of either reading counts."""
    start_date, end_date = get_business_date(start), get_business_date(end)
    overlaps = (min(stay.end_date, end_date) - max(stay.start_date, start_date) for stay in stays)
    occupied_day_count = sum(max(0, (overlap + timedelta(days=1)).days) for overlap in overlaps)
    return UsagePeriod(count_elapsed_days(start, end), occupied_day_count)
