from uuid import UUID

from celery import shared_task

from packreel.scans.changes import update_scans
from packreel.scans.models import ScanRow
from packreel.videos import storage
from packreel.videos.ffmpeg import extract_thumbnail
from packreel.videos.queries import get_stored_video


@shared_task
def create_thumbnail(scan_id: str) -> None:
    video = get_stored_video(UUID(scan_id))
    with storage.reserve_temporary_path(".jpg") as temporary_path:
        extract_thumbnail(storage.get_video_path(video), video.duration_sec / 2, temporary_path)
        storage.move_into_place(temporary_path, storage.get_thumbnail_path(video))
    update_scans(ScanRow.id == video.scan_id, has_thumbnail=True)
