"""Seed times at working hours in Spain, relative to today."""

from datetime import UTC, datetime, time, timedelta

from jacaranda.core.clock import BUSINESS_TIME_ZONE, get_business_date

SATURDAY = 5


def get_working_time(workday_offset: int, hour: int, minute: int = 0) -> datetime:
    """Return that time on the weekday `workday_offset` weekdays from today. Zero is today."""
    day, step = get_business_date(datetime.now(UTC)), timedelta(1 if workday_offset > 0 else -1)
    for _ in range(abs(workday_offset)):
        day += step
        while day.weekday() >= SATURDAY:
            day += step
    return datetime.combine(day, time(hour, minute), BUSINESS_TIME_ZONE).astimezone(UTC)


def get_recent_time(minutes_ago: int) -> datetime:
    return datetime.now(UTC) - timedelta(minutes=minutes_ago)


def round_down_to_quarter_hour(instant: datetime) -> datetime:
    return instant.replace(minute=instant.minute // 15 * 15, second=0, microsecond=0)
