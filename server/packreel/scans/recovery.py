"""Redelivers lost commands and fails abandoned scans, from the database's state alone."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, all_, bindparam, exists, or_

from packreel.clock import get_current_time
from packreel.database import match_any
from packreel.scans.changes import NOW, build_update, commit_changes, select_with_timeline_entry
from packreel.scans.enums import FailureReason, ScanStatus
from packreel.scans.models import IS_UNFINISHED, ScanRow
from packreel.scans.notifications import dispatch_command
from packreel.scans.views import SELECT_SCANS, fetch_scan_events
from packreel.workstations.models import WorkstationRow

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=10)
DISCONNECT_TIMEOUT = timedelta(seconds=30)
REDELIVERY_DELAY = timedelta(milliseconds=500)

IS_PENDING = match_any(ScanRow.status, ScanStatus.PENDING)
IS_WITH_RECORDER = match_any(
    ScanRow.status, ScanStatus.ACKNOWLEDGED, ScanStatus.RECORDING, ScanStatus.STOPPED
)
IS_AT_WORKSTATION = ScanRow.workstation_id == bindparam("recorder_id")
IS_UNDELIVERED = IS_UNFINISHED & or_(
    IS_PENDING & ~ScanRow.is_deleted & (ScanRow.received_at > NOW - ACKNOWLEDGEMENT_TIMEOUT),
    IS_WITH_RECORDER & ScanRow.stopped_at.is_not(None),
)


def build_failure(reason: FailureReason, *conditions: ColumnElement[bool]) -> Select[Any]:
    return select_with_timeline_entry(
        build_update(*conditions, status=ScanStatus.FAILED, failure_reason=reason)
    )


FAIL_UNACKNOWLEDGED = build_failure(
    FailureReason.DESKTOP_NO_RESPONSE,
    IS_PENDING,
    ScanRow.received_at <= NOW - ACKNOWLEDGEMENT_TIMEOUT,
)
FAIL_DISCONNECTED = build_failure(
    FailureReason.DESKTOP_DISCONNECTED,
    IS_WITH_RECORDER,
    exists().where(
        WorkstationRow.id == ScanRow.workstation_id,
        WorkstationRow.socket_id.is_(None),
        WorkstationRow.last_seen_at <= NOW - DISCONNECT_TIMEOUT,
    ),
)
FAIL_FORGOTTEN = build_failure(
    FailureReason.DESKTOP_DISCONNECTED,
    IS_WITH_RECORDER,
    IS_AT_WORKSTATION,
    ScanRow.id != all_(bindparam("open_event_ids", type_=ARRAY(Uuid))),
    # The recorder may have listed its scans just before it received this one.
    ScanRow.updated_at <= NOW - ACKNOWLEDGEMENT_TIMEOUT,
)
SELECT_UNDELIVERED = SELECT_SCANS.where(IS_UNDELIVERED).order_by(ScanRow.created_at)
SELECT_OVERDUE = SELECT_UNDELIVERED.where(
    WorkstationRow.socket_id.is_not(None), ScanRow.updated_at <= NOW - REDELIVERY_DELAY
)
SELECT_UNDELIVERED_AT_WORKSTATION = SELECT_UNDELIVERED.where(IS_AT_WORKSTATION)


def sweep_scans() -> None:
    now = get_current_time()
    commit_changes(FAIL_UNACKNOWLEDGED, occurred_at=now)
    commit_changes(FAIL_DISCONNECTED, occurred_at=now)
    redeliver_commands(SELECT_OVERDUE)


def reconcile_recorder(workstation_id: UUID, open_event_ids: list[UUID]) -> None:
    """Fail the scans that the recorder has lost, and send it the commands that it has missed."""
    commit_changes(
        FAIL_FORGOTTEN,
        recorder_id=workstation_id,
        open_event_ids=open_event_ids,
        occurred_at=get_current_time(),
    )
    redeliver_commands(SELECT_UNDELIVERED_AT_WORKSTATION, recorder_id=workstation_id)


def redeliver_commands(statement: Select[Any], **parameters: object) -> None:
    for scan in fetch_scan_events(statement, now=get_current_time(), **parameters):
        dispatch_command("scan" if scan.status is ScanStatus.PENDING else "stop", scan)
