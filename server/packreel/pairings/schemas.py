from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from packreel.api.schemas import DeviceId, Name, Schema, Timestamp
from packreel.workstations.schemas import Workstation


class CheckInCode(Schema):
    code: str
    expires_at: Timestamp


class PairingRequest(Schema):
    code: Annotated[str, StringConstraints(max_length=256)]
    """The 16 characters. Letter case, spaces and hyphens are ignored."""
    device_id: DeviceId
    device_name: Name | None = None


class Pairing(Schema):
    id: UUID
    user_id: UUID
    user_name: str
    device_id: str
    device_name: str | None
    workstation_id: UUID
    workstation: Workstation
    created_at: Timestamp
    active: bool


class PairingList(Schema):
    items: list[Pairing]


class PairingUpdate(Schema):
    pairing: Pairing | None
