from enum import StrEnum


class WorkstationFault(StrEnum):
    CAMERA_MISSING = "camera_missing"
    CAMERA_DENIED = "camera_denied"
    CAMERA_FROZEN = "camera_frozen"
    STORAGE_LOW = "storage_low"
    UNSUPPORTED_BROWSER = "unsupported_browser"
    INSECURE_ORIGIN = "insecure_origin"
    RECORDER_ERROR = "recorder_error"
