"""The authenticated caller of a route or socket event."""

from dataclasses import dataclass
from uuid import UUID

from packreel.accounts.enums import Role


@dataclass(frozen=True)
class UserPrincipal:
    id: UUID
    account_id: UUID
    role: Role
    session_id: UUID
    must_change_password: bool


@dataclass(frozen=True)
class WorkstationPrincipal:
    id: UUID
    account_id: UUID
    token_hash: str


Principal = UserPrincipal | WorkstationPrincipal
