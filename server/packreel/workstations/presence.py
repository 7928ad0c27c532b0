"""Tracks whether each workstation's recorder is connected and healthy."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from packreel.api.errors import UnauthorizedError
from packreel.auth.principals import WorkstationPrincipal
from packreel.clock import get_current_time
from packreel.database import db, execute_statement
from packreel.realtime.server import disconnect_socket
from packreel.workstations.changes import update_workstations
from packreel.workstations.models import WorkstationRow
from packreel.workstations.schemas import RecorderState

# A hidden Chromium tab runs its timers only once a minute, so this allows for two such delays.
HEARTBEAT_TIMEOUT = timedelta(seconds=150)

UPDATE_LAST_SEEN = (
    update(WorkstationRow)
    .where(WorkstationRow.token_hash == bindparam("current_token_hash"))
    .values(last_seen_at=bindparam("now"))
    .returning(WorkstationRow.socket_id, WorkstationRow.fault, WorkstationRow.pending_upload_count)
)


def mark_online(workstation: WorkstationPrincipal, socket_id: str) -> None:
    """Make `socket_id` the workstation's only socket."""
    has_token = WorkstationRow.token_hash == workstation.token_hash
    previous = db.session.execute(
        select(WorkstationRow.socket_id).where(has_token).with_for_update(key_share=True)
    ).first()
    if previous is None:
        raise UnauthorizedError
    update_workstations(has_token, socket_id=socket_id, last_seen_at=get_current_time())
    if previous.socket_id is not None:
        disconnect_socket(previous.socket_id)


def mark_offline(workstation_id: UUID, socket_id: str) -> None:
    """Do nothing if a newer socket has already replaced `socket_id`."""
    update_workstations(
        WorkstationRow.id == workstation_id,
        WorkstationRow.socket_id == socket_id,
        socket_id=None,
        last_seen_at=get_current_time(),
    )


def record_heartbeat(
    workstation: WorkstationPrincipal, socket_id: str, state: RecorderState
) -> None:
    stored = execute_statement(
        UPDATE_LAST_SEEN, current_token_hash=workstation.token_hash, now=get_current_time()
    ).first()
    if stored is None:
        raise UnauthorizedError
    # A replaced socket can still deliver a heartbeat, and must not take the workstation back.
    is_replaced = stored.socket_id not in (None, socket_id)
    if is_replaced or tuple(stored) == (socket_id, state.fault, state.pending_upload_count):
        db.session.commit()
        return
    update_workstations(
        WorkstationRow.id == workstation.id,
        socket_id=socket_id,
        fault=state.fault,
        pending_upload_count=state.pending_upload_count,
    )


def expire_presence() -> None:
    """Mark silent workstations offline. A killed server process runs no disconnect handler."""
    update_workstations(
        WorkstationRow.socket_id.is_not(None),
        WorkstationRow.last_seen_at < get_current_time() - HEARTBEAT_TIMEOUT,
        socket_id=None,
    )
