import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from packreel.clock import get_current_time
from packreel.database import db
from packreel.jobs import enqueue_task
from packreel.scans.changes import update_scans
from packreel.scans.enums import VideoState
from packreel.scans.models import ScanRow
from packreel.videos import retention, storage
from packreel.videos.ffmpeg import FfmpegError, extract_thumbnail
from packreel.videos.models import IS_STORED, VideoRow
from packreel.videos.queries import get_stored_video

logger = logging.getLogger(__name__)

# Leaves time for the upload's own job.
THUMBNAIL_RETRY_DELAY = timedelta(minutes=5)
# A file that ffmpeg can't decode is not retried forever.
THUMBNAIL_RETRY_PERIOD = timedelta(days=3)
THUMBNAIL_BATCH_SIZE = 500


@shared_task
def create_thumbnail(scan_id: str) -> None:
    video = get_stored_video(UUID(scan_id))
    if storage.get_thumbnail_path(video).exists() or write_thumbnail(video):
        update_scans(
            ScanRow.id == video.scan_id,
            ScanRow.video_state == VideoState.AVAILABLE,
            has_thumbnail=True,
        )


def write_thumbnail(video: VideoRow) -> bool:
    with storage.reserve_temporary_path(".jpg") as temporary_path:
        try:
            extract_thumbnail(storage.get_video_path(video), video.duration_sec / 2, temporary_path)
        except FfmpegError as error:
            logger.error("could not create the thumbnail of scan %s: %s", video.scan_id, error)
            return False
        storage.move_into_place(temporary_path, storage.get_thumbnail_path(video))
    return True


@shared_task
def create_missed_thumbnails() -> None:
    now = get_current_time()
    scan_ids = db.session.scalars(
        select(ScanRow.id)
        .join(VideoRow)
        .where(
            IS_STORED,
            VideoRow.uploaded_at.between(now - THUMBNAIL_RETRY_PERIOD, now - THUMBNAIL_RETRY_DELAY),
            ~ScanRow.has_thumbnail,
        )
        .order_by(VideoRow.uploaded_at.desc())
        .limit(THUMBNAIL_BATCH_SIZE)
    ).all()
    for scan_id in scan_ids:
        enqueue_task(create_thumbnail, str(scan_id))


@shared_task
def delete_expired_videos() -> None:
    retention.delete_expired_videos()
