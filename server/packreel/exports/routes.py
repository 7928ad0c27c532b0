from uuid import UUID

from flask import Blueprint, Response

from packreel.api.files import stream_file
from packreel.api.signed_urls import verify_signed_request
from packreel.api.validation import document_file_response, validate_route
from packreel.auth.guards import get_current_user, require_user
from packreel.exports import service
from packreel.exports.schemas import Export, SpreadsheetExportRequest, VideoExportRequest
from packreel.exports.storage import MIME_TYPES, get_export_path

blueprint = Blueprint("exports", __name__)


@blueprint.post("/exports/video")
@require_user
@validate_route(Export, 202)
def create_video_export(json: VideoExportRequest) -> tuple[Export, int]:
    """Start a copy or a frame of a video, with the code and command type burned in."""
    return service.create_video_export(get_current_user(), json), 202


@blueprint.post("/exports/spreadsheet")
@require_user
@validate_route(Export, 202)
def create_spreadsheet_export(json: SpreadsheetExportRequest) -> tuple[Export, int]:
    """Start an XLSX file of the scans that match a filter."""
    return service.create_spreadsheet_export(get_current_user(), json), 202


@blueprint.get("/exports/<uuid:export_id>")
@require_user
@validate_route(Export)
def get_export(export_id: UUID) -> Export:
    """Get an export's progress, and its download once it is ready."""
    return service.get_export(get_current_user().account_id, export_id)


@blueprint.get("/exports/<uuid:export_id>/file")
@document_file_response("*/*")
def download_export(export_id: UUID) -> Response:
    """Download an export by its signed URL."""
    verify_signed_request()
    export = service.get_ready_export(export_id)
    return stream_file(get_export_path(export.id), MIME_TYPES[export.kind], export.file_name)
