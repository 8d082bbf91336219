from collections.abc import Callable
from typing import Annotated, LiteralString

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError
from stdnum.bic import validate as validate_bic
from stdnum.es import nif
from stdnum.eu import at_02
from stdnum.exceptions import ValidationError
from stdnum.iban import validate as validate_iban

from jacaranda.schemas.base import ApiModel, Latitude, Longitude, Name, Text
from jacaranda.schemas.price_items import PriceCents, VatRate
from jacaranda.schemas.users import Phone

Identifier = Annotated[Text, StringConstraints(max_length=60)]


def _create_validator(validate: Callable[[str], str], error_type: LiteralString) -> AfterValidator:
    """Wrap a stdnum function, which checks an identifier and returns its compact form."""

    def validate_identifier(value: str) -> str:
        try:
            return validate(value)
        except ValidationError as error:
            raise PydanticCustomError(error_type, "{cause}", {"cause": str(error)}) from error

    return AfterValidator(validate_identifier)


class OperatorSettingsPatch(ApiModel):
    """An omitted field keeps its value."""

    company_name: Name | None = None
    company_address: Annotated[Text, StringConstraints(min_length=5, max_length=300)] | None = None
    tax_id: Annotated[Identifier, _create_validator(nif.validate, "invalid_tax_id")] | None = None
    phone: Phone | None = None
    iban: Annotated[Identifier, _create_validator(validate_iban, "invalid_iban")] | None = None
    # Null removes it, and so does a new IBAN that comes without one.
    bic: Annotated[Identifier, _create_validator(validate_bic, "invalid_bic")] | None = None
    creditor_id: (
        Annotated[Identifier, _create_validator(at_02.validate, "invalid_creditor_id")] | None
    ) = None
    callout_cents: PriceCents | None = None
    callout_vat_rate: VatRate | None = None
    service_area_lat: Latitude | None = None
    service_area_lng: Longitude | None = None
    service_area_radius_km: Annotated[int, Field(ge=1, le=1000)] | None = None


class OperatorSettingsResponse(ApiModel):
    company_name: str | None
    company_address: str | None
    tax_id: str | None
    phone: str | None
    iban: str | None
    bic: str | None
    creditor_id: str | None
    callout_cents: int | None
    callout_vat_rate: int
    service_area_lat: float
    service_area_lng: float
    service_area_radius_km: int
    # The names of the required fields that are still empty.
    missing_fields: list[str]
