from uuid import UUID

from sqlalchemy import select

from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode, NotFoundError
from packreel.database import db
from packreel.scans.schemas import ScanEvent
from packreel.scans.views import get_scan
from packreel.videos.expiry import find_expiry
from packreel.videos.file_names import build_file_stem
from packreel.videos.models import IS_STORED, VideoRow
from packreel.videos.schemas import Download, Hold, Video
from packreel.videos.urls import create_original_url, create_video_url


def find_video(scan: ScanEvent) -> Video | None:
    row = db.session.get(VideoRow, scan.id)
    if row is None:
        return None
    is_stored = row.deleted_at is None
    return Video(
        url=create_video_url(scan.id) if is_stored else None,
        original=describe_original(scan, row, create_original_url(scan.id)) if is_stored else None,
        sha256=row.sha256,
        size_bytes=row.size_bytes,
        duration_sec=row.duration_sec,
        width=row.width,
        height=row.height,
        uploaded_at=row.uploaded_at,
        hold=find_hold(row),
        expires_at=find_expiry(scan.account_id, scan.id) if is_stored else None,
        deleted_at=row.deleted_at,
    )


def find_hold(video: VideoRow) -> Hold | None:
    if video.held_at is None:
        return None
    user = db.session.get_one(UserRow, video.held_by_id)
    return Hold(note=video.hold_note or "", user_name=user.display_name, held_at=video.held_at)


def describe_original(scan: ScanEvent, video: VideoRow, url: str) -> Download:
    return Download(
        url=url,
        file_name=build_original_file_name(scan),
        mime_type="video/mp4",
        size_bytes=video.size_bytes,
    )


def build_original_file_name(scan: ScanEvent) -> str:
    return f"{build_file_stem(scan)}_original.mp4"


def get_stored_video(scan_id: UUID) -> VideoRow:
    """Return a video whose file still exists. The caller has authorized access to `scan_id`."""
    row = db.session.get(VideoRow, scan_id)
    if row is None or row.deleted_at is not None:
        raise NotFoundError("video", scan_id)
    return row


def lock_stored_video(account_id: UUID, scan_id: UUID) -> VideoRow:
    """Return the account's video, which retention can't delete until the transaction ends."""
    scan = get_scan(account_id, scan_id)
    video = db.session.scalar(
        select(VideoRow).where(VideoRow.scan_id == scan.id, IS_STORED).with_for_update()
    )
    if video is None:
        raise ApiError(409, ErrorCode.VIDEO_UNAVAILABLE, f"scan {scan_id} has no stored video")
    return video
