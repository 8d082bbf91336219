from datetime import datetime
from uuid import UUID

from jacaranda.schemas.base import ApiModel, Latitude, Longitude


class PositionInput(ApiModel):
    lat: Latitude
    lng: Longitude


class PositionResponse(ApiModel):
    visit_id: UUID
    lat: float
    lng: float
    at: datetime


class TrackingResponse(ApiModel):
    # Null before the first position, and once the visit is no longer tracked.
    position: PositionResponse | None
