from uuid import UUID

from sqlalchemy import select

from packreel.api.errors import NotFoundError
from packreel.auth.tokens import generate_workstation_token, hash_token
from packreel.database import db
from packreel.realtime.server import disconnect_socket
from packreel.workstations.changes import update_workstations
from packreel.workstations.models import WorkstationRow
from packreel.workstations.schemas import Workstation, WorkstationCredentials


def create_workstation(account_id: UUID, name: str) -> WorkstationCredentials:
    workstation = WorkstationRow(account_id=account_id, name=name)
    db.session.add(workstation)
    db.session.flush()
    return issue_workstation_token(account_id, workstation.id)


def issue_workstation_token(account_id: UUID, workstation_id: UUID) -> WorkstationCredentials:
    token = generate_workstation_token()
    workstation = replace_token_hash(account_id, workstation_id, hash_token(token))
    return WorkstationCredentials(workstation=workstation, token=token)


def replace_token_hash(
    account_id: UUID, workstation_id: UUID, token_hash: str | None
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
        WorkstationRow.id == workstation_id, token_hash=token_hash, socket_id=None, fault=None
    )
    if previous.socket_id is not None:
        disconnect_socket(previous.socket_id)
    return workstation
