from typing import Annotated
from uuid import UUID

from pydantic import Field

from packreel.accounts.schemas import Account
from packreel.api.schemas import Name, PartialUpdate, Schema, Timestamp
from packreel.workstations.enums import WorkstationFault


class CheckedInUser(Schema):
    id: UUID
    display_name: str


class Workstation(Schema):
    id: UUID
    account_id: UUID
    name: str
    online: bool
    last_seen_at: Timestamp | None
    recording: bool
    """As of this message. `status` events, not `workstation` events, announce a change."""
    fault: WorkstationFault | None
    pending_upload_count: int
    is_revoked: bool
    is_archived: bool
    checked_in_users: list[CheckedInUser]
    updated_at: Timestamp


class WorkstationList(Schema):
    items: list[Workstation]


class WorkstationRequest(Schema):
    name: Name


class WorkstationUpdate(PartialUpdate):
    name: Name | None = None
    is_archived: bool | None = None
    """Archiving also revokes the token. A restored workstation stays revoked until it is set up."""


class WorkstationCredentials(Schema):
    workstation: Workstation
    token: str
    """Returned only here: the server stores its hash."""


class RecorderState(Schema):
    fault: WorkstationFault | None = None
    pending_upload_count: Annotated[int, Field(ge=0, le=1_000_000)] = 0
    open_event_ids: Annotated[list[UUID], Field(max_length=10_000)]
    """Every scan whose final status the server has not acknowledged."""


class RecorderSession(Schema):
    workstation: Workstation
    account: Account
