"""Selects scans in their API shape, from the table or from a statement that changes it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, FromClause, RowMapping, Select, bindparam, select

from packreel.accounts.models import UserRow
from packreel.api.errors import NotFoundError
from packreel.database import execute_statement
from packreel.scans.models import ScanRow
from packreel.scans.schemas import FirstSeenScan, ScanEvent
from packreel.videos.urls import create_thumbnail_url
from packreel.workstations.models import WorkstationRow


def select_scan_events(scans: FromClause) -> Select[Any]:
    """Add the names and the first occurrence to `scans`, which has the columns of `ScanRow`."""
    first_scan = ScanRow.__table__.alias("first_scan")
    first_workstation = WorkstationRow.__table__.alias("first_workstation")
    return (
        select(
            scans,
            WorkstationRow.name.label("workstation_name"),
            UserRow.display_name.label("user_name"),
            first_scan.c.created_at.label("first_created_at"),
            first_scan.c.status.label("first_status"),
            first_workstation.c.name.label("first_workstation_name"),
        )
        .join_from(scans, WorkstationRow, WorkstationRow.id == scans.c.workstation_id)
        .outerjoin(UserRow, UserRow.id == scans.c.user_id)
        .outerjoin(first_scan, first_scan.c.id == scans.c.first_seen_event_id)
        .outerjoin(first_workstation, first_workstation.c.id == first_scan.c.workstation_id)
    )


SELECT_SCANS = select_scan_events(ScanRow.__table__)
SELECT_SCAN = SELECT_SCANS.where(
    ScanRow.id == bindparam("scan_id"), ScanRow.account_id == bindparam("account_id")
)


def fetch_scan_events(statement: Executable, **parameters: object) -> list[ScanEvent]:
    """Run a statement that was built on `select_scan_events`."""
    return [convert_row(row) for row in execute_statement(statement, **parameters).mappings()]


def get_scan(account_id: UUID, scan_id: UUID) -> ScanEvent:
    """Return the account's scan, even if it is deleted."""
    scans = fetch_scan_events(SELECT_SCAN, account_id=account_id, scan_id=scan_id)
    if not scans:
        raise NotFoundError("scan", scan_id)
    return scans[0]


def convert_row(row: RowMapping) -> ScanEvent:
    first_seen = None
    if row["first_seen_event_id"] is not None:
        first_seen = FirstSeenScan(
            created_at=row["first_created_at"],
            workstation_name=row["first_workstation_name"],
            status=row["first_status"],
        )
    return ScanEvent.model_validate(
        {
            **row,
            "is_duplicate": first_seen is not None,
            "first_seen": first_seen,
            "thumbnail_url": create_thumbnail_url(row["id"]) if row["has_thumbnail"] else None,
        }
    )
