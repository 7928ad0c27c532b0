"""The status flow. Each transition is one guarded UPDATE, so concurrent reports can't reorder."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, or_

from packreel.api.errors import ApiError, ErrorCode, NotFoundError
from packreel.auth.principals import WorkstationPrincipal
from packreel.clock import get_current_time, subtract_age
from packreel.database import match_any
from packreel.scans.changes import build_update, commit_changes, select_with_timeline_entry
from packreel.scans.enums import FailureReason, ScanStatus, VideoState
from packreel.scans.messages import StatusReport
from packreel.scans.models import IS_UNFINISHED, ScanRow
from packreel.scans.schemas import ScanEvent
from packreel.scans.views import get_scan

IS_INFERRED_FAILURE = match_any(
    ScanRow.failure_reason, FailureReason.DESKTOP_NO_RESPONSE, FailureReason.DESKTOP_DISCONNECTED
)


def build_transition(
    status: ScanStatus, is_allowed: ColumnElement[bool], **values: object
) -> Select[Any]:
    is_reported_scan = (ScanRow.id == bindparam("scan_id")) & (
        ScanRow.workstation_id == bindparam("reporter_id")
    )
    return select_with_timeline_entry(
        build_update(is_reported_scan, is_allowed, status=status, **values)
    )


def build_footage_transition(
    status: ScanStatus, *previous_statuses: ScanStatus, **values: object
) -> Select[Any]:
    """Build a transition that proves a video exists, so it undoes a timeout or a deletion."""
    is_allowed = or_(match_any(ScanRow.status, *previous_statuses), IS_INFERRED_FAILURE)
    return build_transition(status, is_allowed, failure_reason=None, is_deleted=False, **values)


BEFORE_RECORDING = (ScanStatus.PENDING, ScanStatus.ACKNOWLEDGED)
TRANSITIONS = {
    ScanStatus.ACKNOWLEDGED: build_transition(
        ScanStatus.ACKNOWLEDGED, match_any(ScanRow.status, ScanStatus.PENDING) & ~ScanRow.is_deleted
    ),
    ScanStatus.RECORDING: build_footage_transition(ScanStatus.RECORDING, *BEFORE_RECORDING),
    ScanStatus.STOPPED: build_footage_transition(
        ScanStatus.STOPPED, *BEFORE_RECORDING, ScanStatus.RECORDING
    ),
    ScanStatus.SAVED: build_footage_transition(
        ScanStatus.SAVED,
        *BEFORE_RECORDING,
        ScanStatus.RECORDING,
        ScanStatus.STOPPED,
        video_state=VideoState.AWAITING_UPLOAD,
        video_duration_sec=bindparam("reported_duration_sec"),
        is_partial=bindparam("reported_is_partial"),
    ),
    ScanStatus.FAILED: build_transition(
        ScanStatus.FAILED,
        or_(IS_UNFINISHED, IS_INFERRED_FAILURE),
        failure_reason=bindparam("reported_error"),
    ),
}


def report_status(workstation: WorkstationPrincipal, report: StatusReport) -> ScanEvent:
    """Apply a recorder's report, or ignore it if it is stale, and return the current scan."""
    if report.status not in TRANSITIONS:
        raise ApiError(
            422, ErrorCode.VALIDATION_FAILED, f"status {report.status} can't be reported"
        )
    changed_scans = commit_changes(
        TRANSITIONS[report.status],
        scan_id=report.event_id,
        reporter_id=workstation.id,
        occurred_at=subtract_age(get_current_time(), report.status_age_ms),
        reported_duration_sec=report.video_duration_sec,
        reported_is_partial=report.is_partial,
        reported_error=report.error or FailureReason.RECORDER_ERROR,
    )
    return changed_scans[0] if changed_scans else get_workstation_scan(workstation, report.event_id)


def get_workstation_scan(workstation: WorkstationPrincipal, scan_id: UUID) -> ScanEvent:
    scan = get_scan(workstation.account_id, scan_id)
    if scan.workstation_id != workstation.id:
        raise NotFoundError("scan", scan_id)
    return scan
