"""Creates and reads exports. `runner` makes their files."""

from uuid import UUID

from sqlalchemy import func, select

from packreel.accounts.calendar import get_account_time_zone, get_today
from packreel.api.errors import ApiError, ErrorCode, NotFoundError
from packreel.api.signed_urls import sign_path
from packreel.auth.principals import UserPrincipal
from packreel.clock import get_current_time
from packreel.database import acquire_transaction_lock, db
from packreel.exports.enums import ExportKind, ExportStatus
from packreel.exports.models import ExportRow
from packreel.exports.schemas import Export, SpreadsheetExportRequest, VideoExportRequest
from packreel.exports.spreadsheet import MAX_ROW_COUNT, count_rows
from packreel.exports.storage import MIME_TYPES, SUFFIXES
from packreel.exports.tasks import run_export
from packreel.exports.trim import resolve_range
from packreel.jobs import enqueue_task
from packreel.scans.views import get_scan
from packreel.videos.file_names import build_file_stem
from packreel.videos.queries import get_stored_video, lock_stored_video
from packreel.videos.schemas import Download

MAX_UNFINISHED_EXPORTS_PER_USER = 5


def create_video_export(user: UserPrincipal, request: VideoExportRequest) -> Export:
    """Return an identical export if there is one, so that a repeated request encodes nothing."""
    video = lock_stored_video(user.account_id, request.scan_id)
    request = resolve_range(request, video.duration_sec)
    request_json = request.model_dump(mode="json")
    existing_export = db.session.scalar(
        select(ExportRow)
        .filter_by(scan_id=request.scan_id, request=request_json)
        .where(ExportRow.status != ExportStatus.FAILED)
        .with_for_update()
    )
    if existing_export:
        if existing_export.status is ExportStatus.READY:
            # Postpones the clean-up.
            existing_export.updated_at = get_current_time()
        db.session.commit()
        return convert_export(existing_export)

    kind = ExportKind(request.kind)
    file_stem = build_file_stem(get_scan(user.account_id, request.scan_id))
    if kind is not ExportKind.LABELED:
        file_stem += f"_{int(request.start_sec)}s"
    if request.end_sec is not None:
        file_stem += f"-{int(request.end_sec)}s"
    export = ExportRow(scan_id=request.scan_id, kind=kind, request=request_json)
    return submit_export(user, export, file_stem)


def create_spreadsheet_export(user: UserPrincipal, request: SpreadsheetExportRequest) -> Export:
    if count_rows(user.account_id, request.filter) > MAX_ROW_COUNT:
        message = f"filter must match at most {MAX_ROW_COUNT} scans"
        raise ApiError(422, ErrorCode.EXPORT_TOO_LARGE, message)
    export = ExportRow(kind=ExportKind.SPREADSHEET, request=request.model_dump(mode="json"))
    today = get_today(get_account_time_zone(user.account_id))
    return submit_export(user, export, f"Packreel_{today}")


def submit_export(user: UserPrincipal, export: ExportRow, file_stem: str) -> Export:
    acquire_transaction_lock(f"exports:{user.id}")
    unfinished_count = db.session.scalars(
        select(func.count()).where(
            ExportRow.user_id == user.id,
            ExportRow.status.in_([ExportStatus.QUEUED, ExportStatus.RUNNING]),
        )
    ).one()
    if unfinished_count >= MAX_UNFINISHED_EXPORTS_PER_USER:
        message = f"user already has {unfinished_count} unfinished exports"
        raise ApiError(429, ErrorCode.RATE_LIMITED, message)
    export.account_id = user.account_id
    export.user_id = user.id
    export.file_name = file_stem + SUFFIXES[export.kind]
    db.session.add(export)
    db.session.commit()
    enqueue_task(run_export, str(export.id))
    return convert_export(export)


def get_export(account_id: UUID, export_id: UUID) -> Export:
    export = db.session.get(ExportRow, export_id)
    if export is None or export.account_id != account_id:
        raise NotFoundError("export", export_id)
    return convert_export(export)


def get_ready_export(export_id: UUID) -> ExportRow:
    """The caller has authorized access to `export_id`. A deleted video's copies are not served."""
    export = db.session.get(ExportRow, export_id)
    if export is None or export.status is not ExportStatus.READY:
        raise NotFoundError("export", export_id)
    if export.scan_id:
        get_stored_video(export.scan_id)
    return export


def convert_export(export: ExportRow) -> Export:
    download = None
    if export.status is ExportStatus.READY:
        download = Download(
            url=sign_path(f"/exports/{export.id}/file"),
            file_name=export.file_name,
            mime_type=MIME_TYPES[export.kind],
            size_bytes=export.size_bytes,
        )
    return Export(
        id=export.id,
        kind=export.kind,
        status=export.status,
        progress=export.progress,
        download=download,
    )
