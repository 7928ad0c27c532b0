"""Socket messages about scans."""

from typing import Literal

from packreel.clock import get_current_time
from packreel.realtime import rooms
from packreel.realtime.server import emit_event
from packreel.scans.messages import RecorderCommand
from packreel.scans.schemas import ScanEvent, StatusUpdate


def list_observer_rooms(scan: ScanEvent) -> tuple[str, str]:
    return rooms.get_phones_room(scan.workstation_id), rooms.get_orders_room(scan.account_id)


def notify_scan_created(scan: ScanEvent) -> None:
    emit_event("scan", scan, *list_observer_rooms(scan))


def notify_scan_changed(scan: ScanEvent) -> None:
    update = StatusUpdate(
        event_id=scan.id,
        status=scan.status,
        video_duration_sec=scan.video_duration_sec,
        error=scan.failure_reason,
        scan=scan,
    )
    emit_event("status", update, *list_observer_rooms(scan))


def dispatch_command(command_kind: Literal["scan", "stop"], scan: ScanEvent) -> None:
    command = RecorderCommand(
        type=command_kind,
        event_id=scan.id,
        workstation_id=scan.workstation_id,
        code=scan.code,
        command_type=scan.command_type,
        user_name=scan.user_name,
        is_duplicate=scan.is_duplicate,
        sent_at=get_current_time(),
        scanned_at=scan.created_at,
        stopped_at=scan.stopped_at,
    )
    emit_event("command", command, rooms.get_recorder_room(scan.workstation_id))
