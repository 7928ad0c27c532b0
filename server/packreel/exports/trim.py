"""The part of a video that an export covers. `src/core/trim.ts` has the clients' limits."""

from packreel.api.errors import ApiError, ErrorCode
from packreel.exports.schemas import VideoExportRequest

# Shopee's limits, with a megabyte read as the smaller, decimal one.
MARKETPLACE_MAX_DURATION_SEC = 60
MARKETPLACE_MAX_SIZE_BYTES = 30_000_000
MARKETPLACE_MIN_DURATION_SEC = 1


def resolve_range(request: VideoExportRequest, duration_sec: float) -> VideoExportRequest:
    """Return `request` with its offsets clamped to the video, and unused offsets reset."""
    start_sec = round(min(request.start_sec, duration_sec), 3)
    if request.kind == "labeled":
        return request.model_copy(update={"start_sec": 0, "end_sec": None})
    if request.kind == "frame":
        return request.model_copy(update={"start_sec": start_sec, "end_sec": None})

    default_end_sec = start_sec + MARKETPLACE_MAX_DURATION_SEC
    end_sec = default_end_sec if request.end_sec is None else request.end_sec
    end_sec = round(min(end_sec, duration_sec), 3)
    length_sec = round(end_sec - start_sec, 3)
    min_length_sec = round(min(MARKETPLACE_MIN_DURATION_SEC, duration_sec), 3)
    if not min_length_sec <= length_sec <= MARKETPLACE_MAX_DURATION_SEC:
        message = (
            f"startSec to endSec must cover {MARKETPLACE_MIN_DURATION_SEC}-"
            f"{MARKETPLACE_MAX_DURATION_SEC} s of the video, got {length_sec} s"
        )
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)
    return request.model_copy(update={"start_sec": start_sec, "end_sec": end_sec})
