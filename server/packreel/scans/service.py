"""What a user can do to an existing scan: stop it or delete it."""

from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select

from packreel.api.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from packreel.auth.principals import UserPrincipal
from packreel.clock import get_current_time, subtract_age
from packreel.database import execute_statement
from packreel.pairings.models import PairingRow
from packreel.scans.changes import (
    OCCURRED_AT,
    build_update,
    commit_changes,
    select_changed_scans,
    select_with_timeline_entry,
    update_scans,
)
from packreel.scans.enums import ScanStatus
from packreel.scans.models import ScanRow
from packreel.scans.notifications import dispatch_command
from packreel.scans.schemas import ScanEvent
from packreel.scans.status import IS_INFERRED_FAILURE
from packreel.scans.views import get_scan

IS_SCAN = ScanRow.id == bindparam("scan_id")
IS_PAIRED = exists().where(
    PairingRow.active,
    PairingRow.workstation_id == ScanRow.workstation_id,
    PairingRow.user_id == bindparam("user_id"),
    PairingRow.device_id == bindparam("device_id"),
)
SELECT_FOR_STOP = (
    select(
        ScanRow.status,
        ScanRow.created_at,
        ScanRow.stopped_at,
        IS_INFERRED_FAILURE.label("is_inferred_failure"),
        or_(ScanRow.user_id == bindparam("user_id"), IS_PAIRED).label("is_allowed"),
    )
    .where(IS_SCAN, ScanRow.account_id == bindparam("account_id"))
    .with_for_update(key_share=True)
)
STOP_RECORDING = select_with_timeline_entry(
    build_update(IS_SCAN, status=ScanStatus.STOPPED, stopped_at=OCCURRED_AT)
)
REQUEST_STOP = select_changed_scans(build_update(IS_SCAN, stopped_at=OCCURRED_AT))


def stop_scan(
    user: UserPrincipal, device_id: str | None, scan_id: UUID, command_age_ms: int
) -> ScanEvent:
    """Stop the user's own scan, or any scan at the workstation that the device is paired with."""
    stopped_at = subtract_age(get_current_time(), command_age_ms)
    current = execute_statement(
        SELECT_FOR_STOP,
        scan_id=scan_id,
        account_id=user.account_id,
        user_id=user.id,
        device_id=device_id,
    ).first()
    if current is None:
        raise NotFoundError("scan", scan_id)
    if not current.is_allowed:
        raise ApiError(
            403, ErrorCode.NOT_PAIRED, "device is not paired with the scan's workstation"
        )

    if current.status in (ScanStatus.ACKNOWLEDGED, ScanStatus.RECORDING):
        statement = STOP_RECORDING
    elif current.status is ScanStatus.PENDING or current.is_inferred_failure:
        # The status stays, but the recorder may yet turn out to be recording.
        statement = REQUEST_STOP
    else:
        statement = None
    if statement is None or current.stopped_at is not None:
        return get_scan(user.account_id, scan_id)

    occurred_at = max(stopped_at, current.created_at)
    [scan] = commit_changes(statement, scan_id=scan_id, occurred_at=occurred_at)
    dispatch_command("stop", scan)
    return scan


def delete_scan(user: UserPrincipal, scan_id: UUID) -> ScanEvent:
    scan = get_scan(user.account_id, scan_id)
    if scan.user_id != user.id:
        raise ForbiddenError("only the user who made a scan may delete it")
    deleted_scans = update_scans(
        ScanRow.id == scan_id, ScanRow.status == ScanStatus.PENDING, is_deleted=True
    )
    if deleted_scans:
        return deleted_scans[0]
    if scan.is_deleted:
        return scan
    raise ApiError(409, ErrorCode.SCAN_NOT_PENDING, f"scan {scan_id} is no longer pending")
