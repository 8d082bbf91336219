"""The injected source of time, and the time zone of business days."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Madrid")


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def get_business_day_start(business_date: date) -> datetime:
    return datetime.combine(business_date, time.min, BUSINESS_TIME_ZONE)
