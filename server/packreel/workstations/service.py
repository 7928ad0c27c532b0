from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from packreel.api.errors import NotFoundError
from packreel.auth.tokens import generate_workstation_token, hash_token
from packreel.clock import get_current_time
from packreel.database import db
from packreel.pairings.models import PairingRow
from packreel.pairings.service import end_pairings
from packreel.realtime.server import disconnect_socket
from packreel.workstations.changes import update_workstations
from packreel.workstations.models import WorkstationRow
from packreel.workstations.queries import get_workstation
from packreel.workstations.schemas import Workstation, WorkstationCredentials, WorkstationUpdate


def create_workstation(account_id: UUID, name: str) -> WorkstationCredentials:
    workstation = WorkstationRow(account_id=account_id, name=name)
    db.session.add(workstation)
    db.session.flush()
    return issue_workstation_token(account_id, workstation.id)


def issue_workstation_token(account_id: UUID, workstation_id: UUID) -> WorkstationCredentials:
    token = generate_workstation_token()
    workstation = replace_token_hash(account_id, workstation_id, hash_token(token))
    return WorkstationCredentials(workstation=workstation, token=token)


def update_workstation(
    account_id: UUID, workstation_id: UUID, update: WorkstationUpdate
) -> Workstation:
    workstation = get_workstation(account_id, workstation_id)
    has_id = WorkstationRow.id == workstation_id
    if update.name is not None:
        [workstation] = update_workstations(has_id, name=update.name)
    if update.is_archived is True and not workstation.is_archived:
        workstation = revoke_workstation(account_id, workstation_id, archived_at=get_current_time())
    elif update.is_archived is False:
        [workstation] = update_workstations(has_id, archived_at=None)
    return workstation


def revoke_workstation(
    account_id: UUID, workstation_id: UUID, archived_at: datetime | None = None
) -> Workstation:
    replace_token_hash(account_id, workstation_id, None, archived_at)
    end_pairings(PairingRow.workstation_id == workstation_id)
    return get_workstation(account_id, workstation_id)


def replace_token_hash(
    account_id: UUID,
    workstation_id: UUID,
    token_hash: str | None,
    archived_at: datetime | None = None,
) -> Workstation:
    """Invalidate the current token and disconnect its recorder. None leaves it revoked."""
    previous = db.session.execute(
        select(WorkstationRow.socket_id)
        .filter_by(id=workstation_id, account_id=account_id, archived_at=None)
        .with_for_update(key_share=True)
    ).first()
    if previous is None:
        raise NotFoundError("workstation", workstation_id)
    [workstation] = update_workstations(
        WorkstationRow.id == workstation_id,
        token_hash=token_hash,
        socket_id=None,
        fault=None,
        archived_at=archived_at,
    )
    if previous.socket_id is not None:
        disconnect_socket(previous.socket_id)
    return workstation
