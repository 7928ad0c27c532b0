from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from packreel.accounts.enums import Language, Role
from packreel.accounts.schemas import User
from packreel.api.schemas import Name, PartialUpdate, Schema
from packreel.auth.schemas import TypedEmail


class AccessMethod(StrEnum):
    EMAIL = "email"
    TEMPORARY_PASSWORD = "temporary_password"


class Member(User):
    is_invited: bool
    """True until the user has a password."""
    has_mailbox: bool
    """False if `email` is only a sign-in name. No mail is sent to it."""
    has_mail_failed: bool
    """Whether the latest invitation or reset email could not be sent."""


class Team(Schema):
    items: list[Member]
    is_mail_configured: bool


class AccessRequest(Schema):
    method: AccessMethod


class NewMember(AccessRequest):
    email: Annotated[TypedEmail, StringConstraints(pattern=r"^[^\s@]+@[^\s@]+$")]
    """With a temporary password it need not be a real mailbox."""
    display_name: Name
    role: Role
    language: Language | None = None


class MemberUpdate(PartialUpdate):
    display_name: Name | None = None
    role: Role | None = None
    is_active: bool | None = None


class MemberAccess(Schema):
    member: Member
    temporary_password: str | None
    """Returned only here: the server stores its hash."""
