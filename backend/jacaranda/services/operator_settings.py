from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from jacaranda.core.errors import ConflictError, InvalidInputError
from jacaranda.core.geography import Coordinates, calculate_distance_meters
from jacaranda.models.audit import AuditArea
from jacaranda.models.operator_settings import OperatorSettings
from jacaranda.models.price_items import DEFAULT_VAT_RATE
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.operator_settings import OperatorSettingsPatch, OperatorSettingsResponse
from jacaranda.services.audit import apply_changes, record_audit_entry
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation

OPERATOR_SETTINGS_ID = 1
OPERATOR_SETTINGS_LOCK_ID = 7002
CALLOUT_FIELDS = {"callout_cents", "callout_vat_rate"}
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


async def list_missing_settings(context: Context) -> list[str]:
    return list_missing_fields(await get_operator_settings(context))


async def get_settings_detail(context: Context) -> OperatorSettingsResponse:
    operator = await get_operator_settings(context)
    return OperatorSettingsResponse.model_validate(
        get_record_fields(OperatorSettingsResponse, operator)
        | {"missing_fields": list_missing_fields(operator)}
    )


async def update_settings(context: Context, agent: Actor, patch: OperatorSettingsPatch) -> None:
    # The first save has no row to lock.
    await context.session.execute(select(func.pg_advisory_xact_lock(OPERATOR_SETTINGS_LOCK_ID)))
    operator = await get_operator_settings(context)
    callout_values = patch.model_dump(include=CALLOUT_FIELDS, exclude_none=True)
    other_values = patch.model_dump(exclude=CALLOUT_FIELDS, exclude_none=True)
    if "bic" in patch.model_fields_set or patch.iban not in (None, operator.iban):
        other_values["bic"] = patch.bic
    for area, title_key, values in (
        (AuditArea.PRICES, "operator.audit.callout_updated", callout_values),
        (AuditArea.SETTINGS, "operator.audit.settings_updated", other_values),
    ):
        if changes := apply_changes(operator, values):
            record_audit_entry(context, agent, area, title_key, changes=changes)
    context.session.add(operator)
    await context.session.flush()
    publish_invalidation(context, "operator-settings", agent.id, [])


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
