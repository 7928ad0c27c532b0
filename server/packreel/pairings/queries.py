"""Reads active pairings in their API shape."""

from sqlalchemy import ColumnElement, select

from packreel.accounts.models import UserRow
from packreel.auth.principals import UserPrincipal
from packreel.database import execute_statement
from packreel.pairings.models import PairingRow
from packreel.pairings.schemas import Pairing
from packreel.workstations.models import WorkstationRow
from packreel.workstations.queries import list_workstations

SELECT_ACTIVE_PAIRINGS = (
    select(PairingRow.__table__, UserRow.display_name.label("user_name"))
    .join_from(PairingRow, UserRow)
    .where(PairingRow.active)
    .order_by(PairingRow.created_at.desc())
)


def list_active_pairings(*conditions: ColumnElement[bool]) -> list[Pairing]:
    rows = execute_statement(SELECT_ACTIVE_PAIRINGS.where(*conditions)).mappings().all()
    is_paired = WorkstationRow.id.in_({row["workstation_id"] for row in rows})
    workstations = {workstation.id: workstation for workstation in list_workstations(is_paired)}
    return [
        Pairing.model_validate({**row, "workstation": workstations[row["workstation_id"]]})
        for row in rows
    ]


def find_device_pairing(user: UserPrincipal, device_id: str) -> Pairing | None:
    pairings = list_active_pairings(
        PairingRow.account_id == user.account_id,
        PairingRow.device_id == device_id,
        PairingRow.user_id == user.id,
    )
    return pairings[0] if pairings else None
