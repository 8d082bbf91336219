from fastapi import APIRouter

from jacaranda.http.dependencies import RequestContext, Support
from jacaranda.schemas.operator_settings import OperatorSettingsPatch, OperatorSettingsResponse
from jacaranda.services import operator_settings

router = APIRouter(prefix="/operator-settings", tags=["operator-settings"])


@router.get("")
async def get_operator_settings(context: RequestContext, _: Support) -> OperatorSettingsResponse:
    return await operator_settings.get_settings_detail(context)


@router.patch("")
async def update_operator_settings(
    context: RequestContext, agent: Support, patch: OperatorSettingsPatch
) -> OperatorSettingsResponse:
    await operator_settings.update_settings(context, agent, patch)
    return await operator_settings.get_settings_detail(context)
