"""Reads workstations in their API shape."""

from uuid import UUID

from sqlalchemy import JSON, ColumnElement, bindparam, exists, func, literal_column, select

from packreel.accounts.models import UserRow
from packreel.api.errors import NotFoundError
from packreel.database import execute_statement, match_any
from packreel.pairings.models import PairingRow
from packreel.scans.enums import ScanStatus
from packreel.scans.models import ScanRow
from packreel.workstations.models import WorkstationRow
from packreel.workstations.schemas import Workstation

CHECKED_IN_USER = func.jsonb_build_object(
    literal_column("'id'"), UserRow.id, literal_column("'displayName'"), UserRow.display_name
)
CHECKED_IN_USERS = (
    select(
        func.coalesce(
            func.jsonb_agg(CHECKED_IN_USER.distinct()), func.jsonb_build_array(), type_=JSON
        )
    )
    .join_from(PairingRow, UserRow)
    .where(PairingRow.workstation_id == WorkstationRow.id, PairingRow.active)
    .scalar_subquery()
)
IS_RECORDING = exists().where(
    ScanRow.workstation_id == WorkstationRow.id, match_any(ScanRow.status, ScanStatus.RECORDING)
)
SELECT_WORKSTATIONS = select(
    WorkstationRow.id,
    WorkstationRow.account_id,
    WorkstationRow.name,
    WorkstationRow.socket_id.is_not(None).label("online"),
    WorkstationRow.last_seen_at,
    IS_RECORDING.label("recording"),
    WorkstationRow.fault,
    WorkstationRow.pending_upload_count,
    WorkstationRow.token_hash.is_(None).label("is_revoked"),
    WorkstationRow.archived_at.is_not(None).label("is_archived"),
    CHECKED_IN_USERS.label("checked_in_users"),
    WorkstationRow.updated_at,
)
SELECT_WORKSTATION = SELECT_WORKSTATIONS.where(
    WorkstationRow.id == bindparam("workstation_id"),
    WorkstationRow.account_id == bindparam("account_id"),
)


def list_workstations(*conditions: ColumnElement[bool]) -> list[Workstation]:
    statement = SELECT_WORKSTATIONS.where(*conditions).order_by(
        WorkstationRow.name, WorkstationRow.id
    )
    return [Workstation.model_validate(row) for row in execute_statement(statement).mappings()]


def get_workstation(account_id: UUID, workstation_id: UUID) -> Workstation:
    result = execute_statement(
        SELECT_WORKSTATION, account_id=account_id, workstation_id=workstation_id
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError("workstation", workstation_id)
    return Workstation.model_validate(row)
