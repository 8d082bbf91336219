from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Paging, RequestContext, RunOnce, Support
from jacaranda.schemas.base import Page
from jacaranda.schemas.team import InvitationInput, TeamMemberPatch, TeamMemberResponse
from jacaranda.services import team

router = APIRouter(prefix="/team", tags=["team"])


@router.get("")
async def list_team_members(
    context: RequestContext, agent: Support, page: Paging
) -> Page[TeamMemberResponse]:
    return await team.list_members(context, agent, page)


@router.post("", status_code=201)
async def invite_team_member(
    context: RequestContext, agent: Support, run_once: RunOnce, form: InvitationInput
) -> TeamMemberResponse:
    user_id = await run_once(lambda: team.invite_member(context, agent, form))
    return await team.get_member(context, agent, user_id)


@router.get("/{user_id}")
async def get_team_member(
    context: RequestContext, agent: Support, user_id: UUID
) -> TeamMemberResponse:
    return await team.get_member(context, agent, user_id)


@router.patch("/{user_id}")
async def update_team_member(
    context: RequestContext, agent: Support, user_id: UUID, patch: TeamMemberPatch
) -> TeamMemberResponse:
    await team.update_member(context, agent, user_id, patch)
    return await team.get_member(context, agent, user_id)


@router.post("/{user_id}/resend-invitation")
async def resend_invitation(
    context: RequestContext, agent: Support, run_once: RunOnce, user_id: UUID
) -> TeamMemberResponse:
    await run_once(lambda: team.resend_invitation(context, agent, user_id))
    return await team.get_member(context, agent, user_id)


@router.post("/{user_id}/deactivate")
async def deactivate_team_member(
    context: RequestContext, agent: Support, run_once: RunOnce, user_id: UUID
) -> TeamMemberResponse:
    await run_once(lambda: team.deactivate_member(context, agent, user_id))
    return await team.get_member(context, agent, user_id)


@router.post("/{user_id}/reactivate")
async def reactivate_team_member(
    context: RequestContext, agent: Support, run_once: RunOnce, user_id: UUID
) -> TeamMemberResponse:
    await run_once(lambda: team.reactivate_member(context, agent, user_id))
    return await team.get_member(context, agent, user_id)
