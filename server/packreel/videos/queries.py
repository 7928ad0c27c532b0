from uuid import UUID

from packreel.api.errors import NotFoundError
from packreel.database import db
from packreel.videos.models import VideoRow
from packreel.videos.schemas import Video
from packreel.videos.urls import create_video_url


def find_video(scan_id: UUID) -> Video | None:
    row = db.session.get(VideoRow, scan_id)
    if row is None:
        return None
    return Video(
        url=None if row.deleted_at else create_video_url(scan_id),
        sha256=row.sha256,
        size_bytes=row.size_bytes,
        duration_sec=row.duration_sec,
        width=row.width,
        height=row.height,
        uploaded_at=row.uploaded_at,
        deleted_at=row.deleted_at,
    )


def get_stored_video(scan_id: UUID) -> VideoRow:
    """Return a video whose file still exists. The caller has authorized access to `scan_id`."""
    row = db.session.get(VideoRow, scan_id)
    if row is None or row.deleted_at is not None:
        raise NotFoundError("video", scan_id)
    return row
