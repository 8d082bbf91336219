from pydantic.alias_generators import to_camel

from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.geography import Coordinates, calculate_distance_meters
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.price_items import DEFAULT_VAT_RATE
from jacaranda.services.context import Context

OPERATOR_SETTINGS_ID = 1
INVOICING_FIELDS = ("company_name", "company_address", "tax_id", "callout_cents")
REQUIRED_FIELDS = (*INVOICING_FIELDS, "phone", "iban", "creditor_id")


async def get_operator_settings(context: Context) -> OperatorSettings:
    """Return the saved row, or unsaved defaults whose service area spans the Costa del Sol."""
    return await context.session.get(OperatorSettings, OPERATOR_SETTINGS_ID) or OperatorSettings(
        id=OPERATOR_SETTINGS_ID,
        callout_vat_rate=DEFAULT_VAT_RATE,
        service_area_lat=36.6,
        service_area_lng=-4.6,
        service_area_radius_km=100,
    )


def list_missing_fields(operator: OperatorSettings) -> list[str]:
    """Return the API names of the settings that support has yet to fill in."""
    return [to_camel(name) for name in REQUIRED_FIELDS if not getattr(operator, name)]


async def get_invoicing_settings(context: Context) -> OperatorSettings:
    """Return the settings, or raise if work that is sold now could not be invoiced."""
    operator = await get_operator_settings(context)
    if missing_fields := [name for name in INVOICING_FIELDS if not getattr(operator, name)]:
        raise ConflictError("settings_incomplete", f"operator settings lack {missing_fields}")
    return operator


async def check_service_area(context: Context, coordinates: Coordinates) -> None:
    operator = await get_operator_settings(context)
    centre = (operator.service_area_lat, operator.service_area_lng)
    if calculate_distance_meters(centre, coordinates) > operator.service_area_radius_km * 1000:
        detail = f"{coordinates} is over radius_km={operator.service_area_radius_km} from {centre}"
        raise InvalidInputError("outside_service_area", detail, "lat")
