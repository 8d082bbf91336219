from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from jacaranda.core.localization import Locale
from jacaranda.schemas.base import ApiModel, Name
from jacaranda.schemas.users import UserResponse


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]


class SignUpInput(ApiModel):
    name: Name
    email: EmailAddress
    password: NewPassword
    locale: Locale = Locale.ENGLISH


class SignInInput(ApiModel):
    email: EmailAddress
    password: Password


class PasswordResetInput(ApiModel):
    email: EmailAddress


class CodeRedemptionInput(ApiModel):
    email: EmailAddress
    code: Code
    password: NewPassword


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
