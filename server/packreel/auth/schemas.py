from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from packreel.accounts.enums import Language
from packreel.accounts.schemas import MAX_PASSWORD_LENGTH, Account, NewPassword, User
from packreel.api.schemas import DeviceId, Schema, Timestamp, reject_control_characters
from packreel.pairings.schemas import Pairing

# Looser than `Email`, so that a mistyped address gets the same reply as an unknown one.
TypedEmail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=254),
    AfterValidator(reject_control_characters),
]
TypedPassword = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class LoginRequest(Schema):
    email: TypedEmail
    password: TypedPassword


class LoginResponse(Schema):
    token: str
    user: User


class LogoutRequest(Schema):
    device_id: DeviceId | None = None
    """The device whose pairing ends with the session."""


class SessionQuery(Schema):
    device_id: DeviceId | None = None


class Session(Schema):
    user: User
    account: Account
    pairing: Pairing | None
    server_time: Timestamp


class PasswordChange(Schema):
    current_password: TypedPassword | None = None
    """Required unless the session was opened with a temporary password."""
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: TypedEmail


class PasswordTokenRequest(Schema):
    token: Annotated[str, StringConstraints(max_length=512)]


class PasswordTokenRedemption(PasswordTokenRequest):
    new_password: NewPassword


class PasswordTokenOwner(Schema):
    email: str
    account_name: str
    language: Language | None
    is_invited: bool
