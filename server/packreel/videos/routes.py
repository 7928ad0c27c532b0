from uuid import UUID

from flask import Blueprint, Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from packreel.api.errors import ApiError, ErrorCode
from packreel.api.files import stream_file
from packreel.api.signed_urls import verify_signed_request
from packreel.api.validation import document_file_response, validate_route
from packreel.auth.guards import (
    get_current_user,
    get_current_workstation,
    require_supervisor,
    require_workstation,
)
from packreel.scans.views import get_scan
from packreel.settings import get_settings
from packreel.videos import holds, storage
from packreel.videos.queries import build_original_file_name, get_stored_video
from packreel.videos.schemas import HoldRequest, UploadHeaders, UploadReceipt
from packreel.videos.upload import receive_video

blueprint = Blueprint("videos", __name__)


@blueprint.put("/scans/<uuid:scan_id>/video")
@require_workstation
@validate_route(UploadReceipt, 200, 201)
def upload_video(scan_id: UUID, headers: UploadHeaders) -> tuple[UploadReceipt, int]:
    """Store the scan's MP4 file, sent as the request body. A retry gives 200."""
    request.max_content_length = get_settings().max_video_bytes
    try:
        receipt, is_created = receive_video(
            get_current_workstation(), scan_id, headers.sha256.lower(), request.stream
        )
    except RequestEntityTooLarge:
        message = f"video must be at most {request.max_content_length} bytes"
        raise ApiError(413, ErrorCode.VIDEO_TOO_LARGE, message) from None
    return receipt, 201 if is_created else 200


@blueprint.get("/videos/<uuid:scan_id>.mp4")
@document_file_response("video/mp4")
def play_video(scan_id: UUID) -> Response:
    """Stream a video by its signed URL, with Range support."""
    verify_signed_request()
    return stream_file(storage.get_video_path(get_stored_video(scan_id)), "video/mp4")


@blueprint.get("/videos/<uuid:scan_id>.jpg")
@document_file_response("image/jpeg")
def get_thumbnail(scan_id: UUID) -> Response:
    """Get a video's thumbnail by its signed URL."""
    verify_signed_request()
    return stream_file(storage.get_thumbnail_path(get_stored_video(scan_id)), "image/jpeg")


@blueprint.get("/videos/<uuid:scan_id>/original")
@document_file_response("video/mp4")
def download_original(scan_id: UUID) -> Response:
    """Download the untouched video by its signed URL, named by its code and date."""
    verify_signed_request()
    return stream_original(scan_id)


def stream_original(scan_id: UUID) -> Response:
    video = get_stored_video(scan_id)
    file_name = build_original_file_name(get_scan(video.account_id, scan_id))
    return stream_file(storage.get_video_path(video), "video/mp4", file_name)


@blueprint.put("/scans/<uuid:scan_id>/hold")
@require_supervisor
@validate_route(None)
def hold_video(scan_id: UUID, json: HoldRequest) -> tuple[str, int]:
    """Exempt the scan's video from retention, or change the note of its hold."""
    holds.hold_video(get_current_user(), scan_id, json.note)
    return "", 204


@blueprint.delete("/scans/<uuid:scan_id>/hold")
@require_supervisor
@validate_route(None)
def release_hold(scan_id: UUID) -> tuple[str, int]:
    """Make the scan's video subject to retention again."""
    holds.release_hold(get_current_user().account_id, scan_id)
    return "", 204
