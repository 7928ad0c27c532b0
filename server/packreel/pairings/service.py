from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from packreel.accounts.enums import Role
from packreel.api.errors import ForbiddenError, NotFoundError
from packreel.api.schemas import EmptyPayload
from packreel.auth.models import AuthSessionRow, UserSocketRow
from packreel.auth.principals import UserPrincipal
from packreel.auth.sessions import list_socket_ids
from packreel.database import acquire_transaction_lock, db
from packreel.pairings.check_in_codes import redeem_check_in_code
from packreel.pairings.models import PairingRow
from packreel.pairings.queries import list_active_pairings
from packreel.pairings.schemas import Pairing, PairingRequest, PairingUpdate
from packreel.realtime import rooms
from packreel.realtime.server import add_to_room, emit_event, remove_from_room
from packreel.workstations.changes import update_workstations
from packreel.workstations.models import WorkstationRow


def create_pairing(user: UserPrincipal, request: PairingRequest) -> Pairing:
    """Pair the device with the code's workstation, replacing the device's previous pairing."""
    acquire_transaction_lock(f"pairing:{user.account_id}:{request.device_id}")
    workstation_id = redeem_check_in_code(user.account_id, request.code)
    replaced_rows = deactivate_pairings(
        PairingRow.account_id == user.account_id, PairingRow.device_id == request.device_id
    )
    row = PairingRow(
        account_id=user.account_id,
        user_id=user.id,
        workstation_id=workstation_id,
        device_id=request.device_id,
        device_name=request.device_name,
    )
    db.session.add(row)
    db.session.flush()
    [pairing] = list_active_pairings(PairingRow.id == row.id)
    db.session.commit()

    for replaced_row in replaced_rows:
        leave_workstation(replaced_row)
        if replaced_row.user_id != user.id:
            notify_device(replaced_row, None)
    for socket_id in list_device_socket_ids(row):
        add_to_room(socket_id, rooms.get_phones_room(workstation_id))
    [pairing.workstation] = update_workstations(WorkstationRow.id == workstation_id)
    notify_device(row, pairing)
    emit_event("check-in:used", EmptyPayload(), rooms.get_recorder_room(workstation_id))
    return pairing


def delete_pairing(user: UserPrincipal, pairing_id: UUID) -> None:
    owner_id = db.session.scalar(
        select(PairingRow.user_id).filter_by(id=pairing_id, account_id=user.account_id)
    )
    if owner_id is None:
        raise NotFoundError("pairing", pairing_id)
    if owner_id != user.id and user.role is not Role.SUPERVISOR:
        raise ForbiddenError("only a supervisor may end another user's pairing")
    end_pairings(PairingRow.id == pairing_id)


def end_pairings(*conditions: ColumnElement[bool]) -> None:
    """Deactivate the matching pairings, commit, and notify their phones and workstations."""
    rows = deactivate_pairings(*conditions)
    db.session.commit()
    for row in rows:
        leave_workstation(row)
        notify_device(row, None)


def deactivate_pairings(*conditions: ColumnElement[bool]) -> Sequence[PairingRow]:
    statement = update(PairingRow).where(PairingRow.active, *conditions).values(active=False)
    return db.session.scalars(statement.returning(PairingRow)).all()


def leave_workstation(row: PairingRow) -> None:
    for socket_id in list_device_socket_ids(row):
        remove_from_room(socket_id, rooms.get_phones_room(row.workstation_id))
    update_workstations(WorkstationRow.id == row.workstation_id)


def notify_device(row: PairingRow, pairing: Pairing | None) -> None:
    room = rooms.get_device_room(row.user_id, row.device_id)
    emit_event("pairing", PairingUpdate(pairing=pairing), room)


def list_device_socket_ids(row: PairingRow) -> list[str]:
    return list_socket_ids(
        AuthSessionRow.user_id == row.user_id, UserSocketRow.device_id == row.device_id
    )
