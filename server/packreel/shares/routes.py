from uuid import UUID

from flask import Blueprint, Response

from packreel.api.signed_urls import verify_signed_request
from packreel.api.validation import document_file_response, validate_route
from packreel.auth.guards import get_current_user, require_supervisor
from packreel.shares import service
from packreel.shares.schemas import (
    SharedVideo,
    SharedVideoRequest,
    ShareLink,
    ShareLinkList,
    ShareLinkRequest,
)
from packreel.videos.routes import stream_original

blueprint = Blueprint("shares", __name__)


@blueprint.after_request
def forbid_caching_and_indexing(response: Response) -> Response:
    """A cached video would outlive the revocation of its link."""
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Robots-Tag"] = "noindex, nofollow"
    return response


@blueprint.post("/scans/<uuid:scan_id>/share-links")
@require_supervisor
@validate_route(ShareLink, 201)
def create_share_link(scan_id: UUID, json: ShareLinkRequest) -> tuple[ShareLink, int]:
    """Create a link that shows the scan's video without an account."""
    return service.create_link(get_current_user(), scan_id, json.lifetime_days), 201


@blueprint.get("/scans/<uuid:scan_id>/share-links")
@require_supervisor
@validate_route(ShareLinkList)
def list_share_links(scan_id: UUID) -> ShareLinkList:
    """List the scan's links that are neither expired nor revoked, newest first."""
    return ShareLinkList(items=service.list_active_links(get_current_user().account_id, scan_id))


@blueprint.delete("/share-links/<uuid:link_id>")
@require_supervisor
@validate_route(None)
def revoke_share_link(link_id: UUID) -> tuple[str, int]:
    """Revoke a link, and the video URLs that it has handed out."""
    service.revoke_link(get_current_user().account_id, link_id)
    return "", 204


@blueprint.post("/shared-videos/lookup")
@validate_route(SharedVideo)
def look_up_shared_video(json: SharedVideoRequest) -> SharedVideo:
    """Get the video of a link's token. An expired or revoked link gives 410."""
    return service.get_shared_video(json.token)


@blueprint.get("/shared-videos/<uuid:link_id>.mp4")
@document_file_response("video/mp4")
def play_shared_video(link_id: UUID) -> Response:
    """Stream an active link's video by its signed URL, with Range support."""
    verify_signed_request()
    return stream_original(service.get_active_link(link_id).scan_id)
