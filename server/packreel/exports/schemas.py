from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from packreel.accounts.enums import Language
from packreel.api.schemas import Schema
from packreel.exports.enums import ExportKind, ExportStatus
from packreel.scans.schemas import ScanFilter
from packreel.videos.schemas import Download

OffsetSec = Annotated[float, Field(ge=0, le=24 * 60 * 60)]


class VideoExportRequest(Schema):
    scan_id: UUID
    kind: Literal["labeled", "marketplace", "frame"]
    """`labeled` is the whole video, `marketplace` at most 60 s and 30 MB, `frame` a JPEG."""
    language: Language
    """The language of the burned-in command type."""
    start_sec: OffsetSec = 0
    """The start of a marketplace copy, or the time of a frame."""
    end_sec: OffsetSec | None = None
    """The end of a marketplace copy, 1-60 s after `startSec`. Defaults to the latest allowed."""


class SpreadsheetExportRequest(Schema):
    filter: ScanFilter
    language: Language


class Export(Schema):
    id: UUID
    kind: ExportKind
    status: ExportStatus
    progress: float
    """From 0 to 1."""
    download: Download | None
    """Null until `status` is `ready`."""
