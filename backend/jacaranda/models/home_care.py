"""What an owner tells us about an empty home, and the leak alerts that follow from it."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from jacaranda.models.base import Record
from jacaranda.models.properties import Property
from jacaranda.models.visit_reports import Reading

# Covers the taps and toilets that a crew runs on an inspection.
DEFAULT_DAILY_ALLOWANCE_LITRES = 10


class CareSettings(Record):
    """A property without a row has the default allowance and no inspection interval."""

    __tablename__ = "care_settings"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), unique=True
    )
    daily_allowance_litres: Mapped[int] = mapped_column(default=DEFAULT_DAILY_ALLOWANCE_LITRES)
    inspection_interval_days: Mapped[int | None]
    # When the scheduler next decides whether to remind. Null without an interval.
    reminder_due_at: Mapped[datetime | None] = mapped_column(index=True)


class OccupancyPeriod(Record):
    """The days on which someone lives in the property. Both dates are inclusive."""

    __tablename__ = "occupancy_periods"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
        Index(None, "property_id", "start_date", "id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    start_date: Mapped[date]
    end_date: Mapped[date]


class LeakAlert(Record):
    """Raised for a meter reading whose `used_litres` exceeds `allowed_litres`."""

    __tablename__ = "leak_alerts"
    __table_args__ = (
        Index(
            None,
            "created_at",
            postgresql_where=text("resolved_at IS NULL AND acknowledged_at IS NULL"),
        ),
    )

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    reading_id: Mapped[UUID] = mapped_column(
        ForeignKey("readings.id", ondelete="CASCADE"), unique=True
    )
    allowed_litres: Mapped[int]
    empty_day_count: Mapped[int]
    created_at: Mapped[datetime]
    # Set by support. The alert leaves the staff queue and stays on the owner's Home.
    acknowledged_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("service_requests.id", ondelete="SET NULL"), index=True
    )

    property: Mapped[Property] = relationship(lazy="joined", innerjoin=True)
    reading: Mapped[Reading] = relationship(lazy="joined", innerjoin=True)


LEAK_ALERT_NEEDS_SUPPORT = LeakAlert.resolved_at.is_(None) & LeakAlert.acknowledged_at.is_(None)
