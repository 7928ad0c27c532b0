from uuid import UUID

from celery import shared_task

from packreel.jobs import enqueue_task
from packreel.videos import retention, thumbnails


@shared_task
def create_thumbnail(scan_id: str) -> None:
    thumbnails.create_thumbnail(UUID(scan_id))


@shared_task
def create_missed_thumbnails() -> None:
    for scan_id in thumbnails.list_scan_ids_to_retry():
        enqueue_task(create_thumbnail, str(scan_id))


@shared_task
def delete_expired_videos() -> None:
    retention.delete_expired_videos()
