from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from packreel.accounts.enums import Language, Role
from packreel.api.schemas import Name, PartialUpdate, Schema, reject_control_characters

MAX_PASSWORD_LENGTH = 128

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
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


class AccountUpdate(PartialUpdate):
    name: Name | None = None
    time_zone: TimeZone | None = None
    duplicate_window_days: Annotated[int, Field(ge=1, le=365)] | None = None
    max_clip_length_sec: Annotated[int, Field(ge=60, le=3600)] | None = None
    retention_days: Annotated[int, Field(ge=7, le=3650)] | None = None
    """Here null is a value: it keeps videos forever."""


class TimeZoneOption(Schema):
    name: str
    utc_offset: str
    """As of now, such as `+07:00`."""


class TimeZoneList(Schema):
    items: list[TimeZoneOption]


class NewAccount(Schema):
    name: Name
    time_zone: TimeZone
    email: Email
    display_name: Name
    password: NewPassword
