"""The API's error codes and its single error shape."""

from enum import StrEnum

from pydantic import ValidationError

from packreel.api.schemas import Schema


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    CHECK_IN_CODE_EXPIRED = "check_in_code_expired"
    DESKTOP_UNREACHABLE = "desktop_unreachable"
    EMAIL_IN_USE = "email_in_use"
    EMAIL_UNDELIVERABLE = "email_undeliverable"
    EVENT_CONFLICT = "event_conflict"
    EXPORT_TOO_LARGE = "export_too_large"
    FORBIDDEN = "forbidden"
    INTERNAL_ERROR = "internal_error"
    INVALID_CODE = "invalid_code"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_VIDEO = "invalid_video"
    LAST_SUPERVISOR = "last_supervisor"
    LINK_EXPIRED = "link_expired"
    MAIL_NOT_CONFIGURED = "mail_not_configured"
    NOT_FOUND = "not_found"
    NOT_PAIRED = "not_paired"
    PASSWORD_CHANGE_REQUIRED = "password_change_required"
    PASSWORD_EXPIRED = "password_expired"
    PASSWORD_TOO_WEAK = "password_too_weak"
    PASSWORD_UNCHANGED = "password_unchanged"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SCAN_NOT_PENDING = "scan_not_pending"
    SHARE_LINK_EXPIRED = "share_link_expired"
    SHARE_LINK_REVOKED = "share_link_revoked"
    STORAGE_FULL = "storage_full"
    UNAUTHORIZED = "unauthorized"
    UNAVAILABLE = "unavailable"
    USER_DEACTIVATED = "user_deactivated"
    VALIDATION_FAILED = "validation_failed"
    VIDEO_CONFLICT = "video_conflict"
    VIDEO_TOO_LARGE = "video_too_large"
    VIDEO_UNAVAILABLE = "video_unavailable"
    WRONG_PASSWORD = "wrong_password"


class FieldError(Schema):
    field: str
    message: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: list[FieldError] | None = None


class ApiError(Exception):
    """A failure that the caller is told about, over HTTP or in a socket acknowledgement."""

    def __init__(
        self, status: int, code: ErrorCode, message: str, details: list[FieldError] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.response = ErrorResponse(code=code, message=message, details=details)


class InvalidRequestError(ApiError):
    """Raised for the caller's input only: any other `ValidationError` is the server's fault."""

    def __init__(self, error: ValidationError) -> None:
        details = [
            FieldError(field=".".join(map(str, item["loc"])), message=item["msg"])
            for item in error.errors(include_input=False)
        ]
        super().__init__(422, ErrorCode.VALIDATION_FAILED, "request is invalid", details)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} does not exist")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, ErrorCode.UNAUTHORIZED, "token is missing, invalid or revoked")


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, ErrorCode.FORBIDDEN, message)
