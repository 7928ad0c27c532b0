from uuid import UUID

from packreel.api.signed_urls import sign_path


def create_video_url(scan_id: UUID) -> str:
    return sign_path(f"/videos/{scan_id}.mp4")


def create_original_url(scan_id: UUID) -> str:
    return sign_path(f"/videos/{scan_id}/original")


def create_thumbnail_url(scan_id: UUID) -> str:
    return sign_path(f"/videos/{scan_id}.jpg")
