from enum import StrEnum


class ExportKind(StrEnum):
    LABELED = "labeled"
    MARKETPLACE = "marketplace"
    FRAME = "frame"
    SPREADSHEET = "spreadsheet"


class ExportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"
