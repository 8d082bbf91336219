"""The days on which the euro settlement system (TARGET) is open."""

from datetime import date, timedelta

from dateutil.easter import easter

SATURDAY = 5
FIXED_CLOSING_DAYS = {(1, 1), (5, 1), (12, 25), (12, 26)}
# Good Friday and Easter Monday.
EASTER_CLOSING_OFFSET_DAYS = {-2, 1}


def is_settlement_day(day: date) -> bool:
    return (
        day.weekday() < SATURDAY
        and (day.month, day.day) not in FIXED_CLOSING_DAYS
        and (day - easter(day.year)).days not in EASTER_CLOSING_OFFSET_DAYS
    )


def find_settlement_day(earliest_day: date) -> date:
    """Return the first settlement day on or after `earliest_day`."""
    day = earliest_day
    while not is_settlement_day(day):
        day += timedelta(days=1)
    return day
