from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, StringConstraints

from packreel.accounts.enums import Language, Role
from packreel.api.schemas import Name, Schema, reject_control_characters

MAX_PASSWORD_LENGTH = 128

list_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("must be an IANA time zone, such as Asia/Jakarta")
    return name


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=8, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(reject_control_characters),
]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]


class Account(Schema):
    id: UUID
    name: str
    time_zone: str
    duplicate_window_days: int
    max_clip_length_sec: int
    retention_days: int | None
    """Null keeps videos forever."""


class User(Schema):
    id: UUID
    account_id: UUID
    email: str
    display_name: str
    role: Role
    language: Language | None
    """Null until the user chooses one."""
    is_active: bool
    must_change_password: bool


class ProfileUpdate(Schema):
    language: Language


class NewAccount(Schema):
    name: Name
    time_zone: TimeZone
    email: Email
    display_name: Name
    password: NewPassword
