from enum import StrEnum


class CommandType(StrEnum):
    NEW_PACKING = "new_packing"
    RETURN_GOODS = "return_goods"
    REFUND = "refund"
    SHIP_OUT = "ship_out"
    RECEIVE_IN = "receive_in"
    HANDOFF_SHIPPING = "handoff_shipping"


class ScanSource(StrEnum):
    MOBILE = "mobile"
    DESKTOP = "desktop"


class ScanStatus(StrEnum):
    PENDING = "pending"
    ACKNOWLEDGED = "acknowledged"
    RECORDING = "recording"
    STOPPED = "stopped"
    SAVED = "saved"
    FAILED = "failed"


class FailureReason(StrEnum):
    DESKTOP_NO_RESPONSE = "desktop_no_response"
    DESKTOP_DISCONNECTED = "desktop_disconnected"
    EXPIRED_OFFLINE = "expired_offline"
    NOT_PAIRED = "not_paired"
    CAMERA_UNAVAILABLE = "camera_unavailable"
    NO_FOOTAGE = "no_footage"
    STORAGE_FULL = "storage_full"
    RECORDER_ERROR = "recorder_error"


class VideoState(StrEnum):
    NONE = "none"
    AWAITING_UPLOAD = "awaiting_upload"
    AVAILABLE = "available"
    REJECTED = "rejected"
    DELETED = "deleted"
