from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from jacaranda.models.base import Base


class OperatorSettings(Base):
    """The operator's business details. The table has one row once support has saved any."""

    __tablename__ = "operator_settings"
    __table_args__ = (
        CheckConstraint("id = 1", name="single_row"),
        CheckConstraint("callout_cents > 0", name="positive_callout"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    company_name: Mapped[str | None]
    company_address: Mapped[str | None]
    tax_id: Mapped[str | None]
    phone: Mapped[str | None]
    iban: Mapped[str | None]
    bic: Mapped[str | None]
    creditor_id: Mapped[str | None]
    callout_cents: Mapped[int | None]
    callout_vat_rate: Mapped[int]
    service_area_lat: Mapped[float]
    service_area_lng: Mapped[float]
    service_area_radius_km: Mapped[int]
