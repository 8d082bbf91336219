from datetime import UTC, datetime, timedelta


class FakeClock:
    """Runs at the real speed from an adjustable offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration

    def set_time(self, instant: datetime) -> None:
        self.offset = instant - datetime.now(UTC)
