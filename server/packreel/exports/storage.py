from pathlib import Path
from uuid import UUID

from packreel.exports.enums import ExportKind
from packreel.settings import get_settings

SUFFIXES = {
    ExportKind.LABELED: ".mp4",
    ExportKind.MARKETPLACE: ".mp4",
    ExportKind.FRAME: ".jpg",
    ExportKind.SPREADSHEET: ".xlsx",
}
MIME_TYPES = {
    ExportKind.LABELED: "video/mp4",
    ExportKind.MARKETPLACE: "video/mp4",
    ExportKind.FRAME: "image/jpeg",
    ExportKind.SPREADSHEET: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def get_export_path(export_id: UUID) -> Path:
    return get_settings().video_directory / "exports" / str(export_id)
