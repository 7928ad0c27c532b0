"""Makes an export's file, in a Celery worker."""

import logging
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import update

from packreel.database import db
from packreel.exports.enums import ExportKind, ExportStatus
from packreel.exports.models import ExportRow
from packreel.exports.schemas import SpreadsheetExportRequest, VideoExportRequest
from packreel.exports.spreadsheet import write_spreadsheet
from packreel.exports.storage import SUFFIXES, get_export_path
from packreel.exports.video import write_video_export
from packreel.videos import storage

logger = logging.getLogger(__name__)


def run_export(export_id: UUID) -> None:
    """Do nothing unless the export is queued, so that only one worker runs each attempt."""
    export = db.session.scalar(
        update(ExportRow)
        .filter_by(id=export_id, status=ExportStatus.QUEUED)
        .values(status=ExportStatus.RUNNING, attempt_count=ExportRow.attempt_count + 1)
        .returning(ExportRow)
    )
    db.session.commit()
    if export is None:
        return
    db.session.expunge(export)
    try:
        with storage.create_temporary_directory() as directory:
            output_path = directory / f"output{SUFFIXES[export.kind]}"
            write_file(export, output_path)
            size_bytes = output_path.stat().st_size
            storage.sync_to_disk(output_path)
            storage.move_file(output_path, get_export_path(export.id))
    except Exception:
        logger.exception("export %s failed", export.id)
        update_attempt(export, status=ExportStatus.FAILED)
    else:
        update_attempt(export, status=ExportStatus.READY, progress=1, size_bytes=size_bytes)


def write_file(export: ExportRow, output_path: Path) -> None:
    on_progress = partial(report_progress, export)
    if export.kind is ExportKind.SPREADSHEET:
        spreadsheet_request = SpreadsheetExportRequest.model_validate(export.request)
        write_spreadsheet(export.account_id, spreadsheet_request, output_path, on_progress)
    else:
        video_request = VideoExportRequest.model_validate(export.request)
        write_video_export(export.account_id, video_request, output_path, on_progress)


def report_progress(export: ExportRow, progress: float) -> None:
    update_attempt(export, progress=round(min(max(progress, 0), 0.99), 2))


def update_attempt(export: ExportRow, **values: object) -> None:
    """Commit on a connection of its own: the session can be in the middle of a cursor or an error.

    Changes nothing if a later attempt has taken over.
    """
    with db.engine.begin() as connection:
        connection.execute(
            update(ExportRow)
            .filter_by(id=export.id, attempt_count=export.attempt_count)
            .values(**values)
        )
