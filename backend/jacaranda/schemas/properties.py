from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.models.properties import PropertyType
from jacaranda.schemas.base import ApiModel, CalendarDate, Latitude, Longitude, Name, Text

Address = Annotated[Text, StringConstraints(min_length=1, max_length=300)]
OptionalName = Annotated[Text, StringConstraints(max_length=120)]


class ApplianceInput(ApiModel):
    kind: Name
    brand: OptionalName = ""
    model: OptionalName = ""
    installed_on: CalendarDate | None = None
    warranty_ends_on: CalendarDate | None = None


Systems = Annotated[list[Name], Field(max_length=30)]
Appliances = Annotated[list[ApplianceInput], Field(max_length=100)]


class PropertyInput(ApiModel):
    name: Name
    address: Address
    type: PropertyType
    lat: Latitude | None = None
    lng: Longitude | None = None
    systems: Systems = []
    appliances: Appliances = []
    cover_photo_key: UUID | None = None


class PropertyPatch(ApiModel):
    """An omitted field keeps its value. Null clears `lat`, `lng` and `coverPhotoKey`."""

    name: Name | None = None
    address: Address | None = None
    type: PropertyType | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    systems: Systems | None = None
    appliances: Appliances | None = None
    cover_photo_key: UUID | None = None


class ApplianceResponse(ApiModel):
    id: UUID
    kind: str
    brand: str
    model: str
    installed_on: date | None
    warranty_ends_on: date | None


class PropertySummary(ApiModel):
    id: UUID
    name: str
    address: str
    type: PropertyType
    lat: float | None
    lng: float | None


class PropertyResponse(PropertySummary):
    owner_id: UUID
    systems: list[str]
    appliances: list[ApplianceResponse]
    cover_photo_key: UUID | None
    created_at: datetime
