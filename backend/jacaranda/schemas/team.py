from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from jacaranda.core.localization import Locale
from jacaranda.models.price_items import Category
from jacaranda.models.users import Role
from jacaranda.schemas.auth import EmailAddress
from jacaranda.schemas.base import ApiModel, Name, Text
from jacaranda.schemas.professionals import ProfessionalResponse

Bio = Annotated[Text, StringConstraints(max_length=600)]
Categories = Annotated[list[Category], Field(max_length=len(Category))]
Languages = Annotated[
    list[Annotated[str, StringConstraints(pattern=r"^[a-z]{2}$")]], Field(max_length=20)
]


class TeamMemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class TeamMemberAction(StrEnum):
    RESEND_INVITATION = "resend_invitation"
    DEACTIVATE = "deactivate"
    REACTIVATE = "reactivate"


class InvitationInput(ApiModel):
    role: Literal[Role.CREW, Role.SUPPORT]
    name: Name
    email: EmailAddress
    # The language of the invitation and, at first, of the app.
    locale: Locale = Locale.SPANISH
    # These two apply to crew only.
    categories: Categories = []
    vetted: bool = False


class TeamMemberPatch(ApiModel):
    """An omitted field keeps its value. All but `name` apply to crew only."""

    name: Name | None = None
    categories: Categories | None = None
    languages: Languages | None = None
    bio: Bio | None = None
    vetted: bool | None = None
    # Null removes the photo.
    photo_key: UUID | None = None


class TeamMemberResponse(ApiModel):
    # The user's id.
    id: UUID
    role: Role
    name: str
    email: str
    status: TeamMemberStatus
    professional: ProfessionalResponse | None
    # The visits that deactivation would return to the queue.
    open_visit_count: int
    allowed_actions: list[TeamMemberAction]
