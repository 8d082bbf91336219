from jacaranda.schemas.auth import Code, EmailAddress, NewPassword, Password
from jacaranda.schemas.base import ApiModel


class PasswordChangeInput(ApiModel):
    current_password: Password
    new_password: NewPassword


class EmailChangeInput(ApiModel):
    email: EmailAddress
    password: Password


class EmailConfirmationInput(ApiModel):
    code: Code
