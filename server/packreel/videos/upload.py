"""Receives a recorder's video. A receipt means that the file is durable on the server."""

import errno
from pathlib import Path
from typing import IO
from uuid import UUID

from packreel.api.errors import ApiError, ErrorCode
from packreel.auth.principals import WorkstationPrincipal
from packreel.clock import get_current_time
from packreel.database import acquire_transaction_lock, db
from packreel.jobs import enqueue_task
from packreel.scans.changes import update_scans
from packreel.scans.enums import ScanStatus, VideoState
from packreel.scans.messages import StatusReport
from packreel.scans.models import ScanRow
from packreel.scans.schemas import ScanEvent
from packreel.scans.status import get_workstation_scan, report_status
from packreel.videos import storage
from packreel.videos.ffmpeg import ProbeResult, probe_video
from packreel.videos.models import VideoRow
from packreel.videos.schemas import UploadReceipt
from packreel.videos.tasks import create_thumbnail


def receive_video(
    workstation: WorkstationPrincipal, scan_id: UUID, sha256: str, stream: IO[bytes]
) -> tuple[UploadReceipt, bool]:
    """Return the receipt, and whether this call stored the video."""
    scan = get_workstation_scan(workstation, scan_id)
    # Returns the connection to the pool for the duration of the transfer.
    db.session.commit()
    try:
        with storage.reserve_temporary_path(".mp4") as upload_path:
            probe = write_verified_video(scan, sha256, stream, upload_path)
            # The upload can overtake the recorder's own report.
            if scan.status is not ScanStatus.SAVED:
                duration_sec = round(probe.format.duration)
                report = StatusReport(
                    event_id=scan.id, status=ScanStatus.SAVED, video_duration_sec=duration_sec
                )
                report_status(workstation, report)
            return store_video(scan, sha256, probe, upload_path)
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        raise ApiError(507, ErrorCode.STORAGE_FULL, "video volume is full") from None


def write_verified_video(
    scan: ScanEvent, expected_sha256: str, stream: IO[bytes], upload_path: Path
) -> ProbeResult:
    actual_sha256 = storage.write_stream(stream, upload_path)
    if actual_sha256 != expected_sha256:
        message = f"body has SHA-256 {actual_sha256}, expected {expected_sha256}"
        raise ApiError(422, ErrorCode.CHECKSUM_MISMATCH, message)
    probe = probe_video(upload_path)
    if probe is None:
        update_scans(
            ScanRow.id == scan.id,
            ScanRow.video_state == VideoState.AWAITING_UPLOAD,
            video_state=VideoState.REJECTED,
        )
        raise ApiError(422, ErrorCode.INVALID_VIDEO, "body is not an MP4 file with H.264 video")
    storage.sync_to_disk(upload_path)
    return probe


def store_video(
    scan: ScanEvent, sha256: str, probe: ProbeResult, upload_path: Path
) -> tuple[UploadReceipt, bool]:
    acquire_transaction_lock(f"video:{scan.id}")
    if existing_video := db.session.get(VideoRow, scan.id):
        if existing_video.sha256 != sha256:
            message = f"scan {scan.id} already has a video with another SHA-256"
            raise ApiError(409, ErrorCode.VIDEO_CONFLICT, message)
        return UploadReceipt.model_validate(existing_video), False

    video = VideoRow(
        scan_id=scan.id,
        account_id=scan.account_id,
        relative_path=storage.build_relative_path(scan),
        sha256=sha256,
        size_bytes=upload_path.stat().st_size,
        duration_sec=probe.format.duration,
        width=probe.streams[0].width,
        height=probe.streams[0].height,
        uploaded_at=get_current_time(),
    )
    storage.move_file(upload_path, storage.get_video_path(video))
    db.session.add(video)
    update_scans(ScanRow.id == scan.id, video_state=VideoState.AVAILABLE)
    enqueue_task(create_thumbnail, str(scan.id))
    return UploadReceipt.model_validate(video), True
