"""Creates the picture that a list shows for each video."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from packreel.clock import get_current_time
from packreel.database import db
from packreel.scans.changes import update_scans
from packreel.scans.enums import VideoState
from packreel.scans.models import ScanRow
from packreel.videos import storage
from packreel.videos.ffmpeg import FfmpegError, extract_thumbnail
from packreel.videos.models import IS_STORED, VideoRow
from packreel.videos.queries import get_stored_video

logger = logging.getLogger(__name__)

# Leaves time for the upload's own job.
RETRY_DELAY = timedelta(minutes=5)
# A file that ffmpeg can't decode is not retried forever.
RETRY_PERIOD = timedelta(days=3)
RETRY_BATCH_SIZE = 500


def create_thumbnail(scan_id: UUID) -> None:
    video = get_stored_video(scan_id)
    try:
        write_thumbnail(video)
    except FfmpegError as error:
        logger.error("could not create the thumbnail of scan %s: %s", scan_id, error)
        return
    update_scans(
        ScanRow.id == scan_id, ScanRow.video_state == VideoState.AVAILABLE, has_thumbnail=True
    )


def write_thumbnail(video: VideoRow) -> None:
    thumbnail_path = storage.get_thumbnail_path(video)
    if thumbnail_path.exists():
        return
    with storage.reserve_temporary_path(".jpg") as temporary_path:
        extract_thumbnail(storage.get_video_path(video), video.duration_sec / 2, temporary_path)
        storage.move_file(temporary_path, thumbnail_path)


def list_scan_ids_to_retry() -> Sequence[UUID]:
    now = get_current_time()
    return db.session.scalars(
        select(ScanRow.id)
        .join(VideoRow)
        .where(
            IS_STORED,
            VideoRow.uploaded_at.between(now - RETRY_PERIOD, now - RETRY_DELAY),
            ~ScanRow.has_thumbnail,
        )
        .order_by(VideoRow.uploaded_at.desc())
        .limit(RETRY_BATCH_SIZE)
    ).all()
