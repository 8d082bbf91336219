"""Crew and support accounts: invitations, profiles and deactivation."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select

from jacaranda.core.errors import ConflictError, InvalidInputError, NotFoundError
from jacaranda.core.pagination import PageQuery, fetch_page
from jacaranda.core.security import hash_password
from jacaranda.models.audit import AuditArea
from jacaranda.models.auth import CodePurpose, VerificationCode
from jacaranda.models.files import FilePurpose
from jacaranda.models.professionals import Professional
from jacaranda.models.users import Role, User
from jacaranda.models.visits import ACTIVE_VISIT_STATUSES, Visit
from jacaranda.schemas.audit import FieldChange
from jacaranda.schemas.auth import SignUpInput
from jacaranda.schemas.base import Page
from jacaranda.schemas.professionals import ProfessionalResponse
from jacaranda.schemas.team import (
    InvitationInput,
    TeamMemberAction,
    TeamMemberPatch,
    TeamMemberResponse,
    TeamMemberStatus,
)
from jacaranda.services.audit import apply_changes, record_audit_entry
from jacaranda.services.auth import insert_user
from jacaranda.services.auth_tokens import revoke_tokens
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.files import attach_files, detach_file
from jacaranda.services.scheduling import release_crew_visits
from jacaranda.services.verification_codes import issue_code

IS_TEAM_MEMBER = User.role.in_([Role.CREW, Role.SUPPORT])
ACTIONS_BY_STATUS = {
    TeamMemberStatus.INVITED: [TeamMemberAction.RESEND_INVITATION, TeamMemberAction.DEACTIVATE],
    TeamMemberStatus.ACTIVE: [TeamMemberAction.DEACTIVATE],
    TeamMemberStatus.DEACTIVATED: [TeamMemberAction.REACTIVATE],
}

_OPEN_VISIT_COUNT = (
    select(func.count())
    .where(Visit.crew_id == User.id, Visit.status.in_(ACTIVE_VISIT_STATUSES))
    .scalar_subquery()
)
_SELECT_MEMBERS = (
    select(User, Professional, _OPEN_VISIT_COUNT)
    .outerjoin(Professional, Professional.user_id == User.id)
    .where(IS_TEAM_MEMBER)
)


def _get_status(user: User) -> TeamMemberStatus:
    if not user.is_active:
        return TeamMemberStatus.DEACTIVATED
    return TeamMemberStatus.ACTIVE if user.password_hash else TeamMemberStatus.INVITED


def _list_allowed_actions(agent: Actor, user: User) -> list[TeamMemberAction]:
    """Nobody can deactivate their own account, so an active support user always remains."""
    return [] if user.id == agent.id else ACTIONS_BY_STATUS[_get_status(user)]


def _build_response(
    agent: Actor, user: User, professional: Professional | None, open_visit_count: int
) -> TeamMemberResponse:
    return TeamMemberResponse(
        id=user.id,
        role=user.role,
        name=user.name,
        email=user.email,
        status=_get_status(user),
        professional=ProfessionalResponse.model_validate(professional) if professional else None,
        open_visit_count=open_visit_count,
        allowed_actions=_list_allowed_actions(agent, user),
    )


async def list_members(context: Context, agent: Actor, page: PageQuery) -> Page[TeamMemberResponse]:
    rows, next_cursor = await fetch_page(
        context.session, _SELECT_MEMBERS, page, [User.name, User.id], descending=False
    )
    items = [_build_response(agent, *row[:3]) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_member(context: Context, agent: Actor, user_id: UUID) -> TeamMemberResponse:
    row = (await context.session.execute(_SELECT_MEMBERS.where(User.id == user_id))).first()
    if row is None:
        raise NotFoundError("team member", user_id)
    return _build_response(agent, *row)


async def _lock_member(
    context: Context, agent: Actor, user_id: UUID, action: TeamMemberAction | None = None
) -> User:
    """Lock the agent too, so that two agents cannot deactivate each other at the same moment."""
    locked_users = await context.session.scalars(
        select(User)
        .where(User.id.in_([agent.id, user_id]), IS_TEAM_MEMBER)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    users = {user.id: user for user in locked_users}
    if user_id not in users or agent.id not in users or not users[agent.id].is_active:
        raise NotFoundError("team member", user_id)
    user = users[user_id]
    if action and action not in _list_allowed_actions(agent, user):
        detail = f"user_id={user_id} with status={_get_status(user)} does not allow {action}"
        raise ConflictError("invalid_state", detail)
    return user


def _record_change(
    context: Context, agent: Actor, user: User, event: str, *changes: FieldChange
) -> None:
    title_key = f"operator.audit.{event}"
    record_audit_entry(
        context, agent, AuditArea.PEOPLE, title_key, subject_user_id=user.id, changes=changes
    )
    publish_invalidation(context, "team", user.id, [])


async def create_support_user(context: Context, form: SignUpInput) -> UUID:
    user = await insert_user(
        context,
        role=Role.SUPPORT,
        password_hash=await hash_password(context.runtime.settings, form.password),
        **form.model_dump(exclude={"password"}),
    )
    user.email_confirmed_at = context.now
    _record_change(context, Actor(user.id, user.role, user.locale), user, "support_created")
    return user.id


async def invite_member(context: Context, agent: Actor, form: InvitationInput) -> UUID:
    user = await insert_user(
        context, password_hash=None, **form.model_dump(include={"role", "name", "email", "locale"})
    )
    changes = []
    if form.role is Role.CREW:
        professional = Professional(user_id=user.id)
        changes = apply_changes(professional, form.model_dump(include={"categories", "vetted"}))
        context.session.add(professional)
    await issue_code(context, user.id, CodePurpose.INVITATION, user.email)
    _record_change(context, agent, user, f"{form.role}_invited", *changes)
    return user.id


async def resend_invitation(context: Context, agent: Actor, user_id: UUID) -> UUID:
    user = await _lock_member(context, agent, user_id, TeamMemberAction.RESEND_INVITATION)
    await issue_code(context, user.id, CodePurpose.INVITATION, user.email)
    return user.id


async def _update_professional(
    context: Context, agent: Actor, user: User, values: dict[str, Any]
) -> list[FieldChange]:
    professional = await context.session.scalar(select(Professional).filter_by(user_id=user.id))
    if professional is None:
        raise InvalidInputError("invalid_input", f"role={user.role} has no fields {list(values)}")
    previous_photo_key, was_vetted = professional.photo_key, professional.vetted
    changes = apply_changes(professional, values)
    if (photo_key := professional.photo_key) != previous_photo_key:
        parent = {"professional_id": professional.id}
        if photo_key:
            await attach_files(context, agent, [photo_key], FilePurpose.PHOTO, **parent)
        if previous_photo_key:
            await detach_file(context, previous_photo_key, **parent)
    if was_vetted and not professional.vetted:
        await release_crew_visits(context, user.id)
    return changes


async def update_member(
    context: Context, agent: Actor, user_id: UUID, patch: TeamMemberPatch
) -> None:
    """Only vetted crew may hold visits, so withdrawing `vetted` returns them to the queue."""
    user = await _lock_member(context, agent, user_id)
    changes = apply_changes(user, patch.model_dump(include={"name"}, exclude_none=True))
    profile_values = patch.model_dump(exclude={"name"}, exclude_none=True)
    profile_values |= patch.model_dump(include={"photo_key"}, exclude_unset=True)
    if profile_values:
        changes += await _update_professional(context, agent, user, profile_values)
    if changes:
        _record_change(context, agent, user, "member_updated", *changes)


async def deactivate_member(context: Context, agent: Actor, user_id: UUID) -> UUID:
    user = await _lock_member(context, agent, user_id, TeamMemberAction.DEACTIVATE)
    user.is_active = False
    await revoke_tokens(context, user.id)
    await context.session.execute(delete(VerificationCode).filter_by(user_id=user.id))
    await release_crew_visits(context, user.id)
    _record_change(context, agent, user, "member_deactivated")
    return user.id


async def reactivate_member(context: Context, agent: Actor, user_id: UUID) -> UUID:
    user = await _lock_member(context, agent, user_id, TeamMemberAction.REACTIVATE)
    user.is_active = True
    if user.password_hash is None:
        await issue_code(context, user.id, CodePurpose.INVITATION, user.email)
    _record_change(context, agent, user, "member_reactivated")
    return user.id
