"""Encodes the labeled copy, the marketplace copy and the frame of a video."""

from pathlib import Path
from uuid import UUID

from packreel.accounts.calendar import get_account_time_zone
from packreel.database import db
from packreel.exports.label import build_label_script, get_band_height
from packreel.exports.schemas import VideoExportRequest
from packreel.exports.trim import MARKETPLACE_MAX_DURATION_SEC, MARKETPLACE_MAX_SIZE_BYTES
from packreel.scans.views import get_scan
from packreel.videos import storage
from packreel.videos.ffmpeg import MP4_INPUT, ProgressCallback, probe_video, run_ffmpeg
from packreel.videos.models import VideoRow
from packreel.videos.queries import get_stored_video

LABEL_FILE_NAME = "label.ass"
H264_OPTIONS = ("-c:v", "libx264", "-preset", "veryfast", "-crf", "22", "-pix_fmt", "yuv420p")
MP4_OPTIONS = ("-an", "-map_metadata", "-1", "-movflags", "+faststart")
MARKETPLACE_MAX_WIDTH = 1280
MARKETPLACE_FRAME_RATE = 15
# At most 61 s worth of bits, or 26.7 MB, however noisy the picture is.
MARKETPLACE_RATE_OPTIONS = ("-maxrate", "3500k", "-bufsize", "3500k")


def write_video_export(
    account_id: UUID, request: VideoExportRequest, output_path: Path, on_progress: ProgressCallback
) -> None:
    """`request` has passed `resolve_range`. The directory of `output_path` is used for scratch."""
    video = get_stored_video(request.scan_id)
    label_script = build_label_script(
        get_scan(account_id, request.scan_id),
        request.language,
        get_account_time_zone(account_id),
        video.width / video.height,
    )
    # No transaction stays open while ffmpeg runs.
    db.session.commit()
    output_path.with_name(LABEL_FILE_NAME).write_text(label_script, encoding="utf-8")

    duration_sec = (request.end_sec or video.duration_sec) - request.start_sec
    match request.kind:
        case "labeled":
            arguments = build_labeled_arguments(video)
        case "marketplace":
            arguments = build_marketplace_arguments(video, request.start_sec, duration_sec)
        case "frame":
            arguments = build_frame_arguments(video, request.start_sec)
    run_ffmpeg(
        arguments, output_path, lambda encoded_sec: on_progress(encoded_sec / max(duration_sec, 1))
    )
    if request.kind == "marketplace":
        verify_marketplace_limits(output_path)


def build_label_filter(width: int) -> str:
    """The band adds to the height, so that it covers none of the evidence."""
    band_height = get_band_height(width)
    return f"pad=iw:ih+{band_height}:0:{band_height},ass={LABEL_FILE_NAME}:shaping=complex"


def build_labeled_arguments(video: VideoRow) -> list[str]:
    return [
        *(*MP4_INPUT, str(storage.get_video_path(video))),
        *("-vf", build_label_filter(video.width)),
        # A camera's frames come at irregular times. Each one is kept, at its own time.
        *("-fps_mode", "passthrough", "-enc_time_base", "1:90000"),
        *H264_OPTIONS,
        *MP4_OPTIONS,
    ]


def build_marketplace_arguments(
    video: VideoRow, start_sec: float, duration_sec: float
) -> list[str]:
    width = min(video.width, MARKETPLACE_MAX_WIDTH)
    # With a constant frame rate, the frame count fixes the duration exactly.
    frame_count = max(round(duration_sec * MARKETPLACE_FRAME_RATE), 1)
    frame_rate_filter = f"fps={MARKETPLACE_FRAME_RATE}:start_time=0"
    filters = f"{frame_rate_filter},scale={width}:-2,{build_label_filter(width)}"
    return [
        *("-ss", f"{start_sec:.3f}", *MP4_INPUT, str(storage.get_video_path(video))),
        *("-vf", filters, "-frames:v", str(frame_count)),
        *H264_OPTIONS,
        *MARKETPLACE_RATE_OPTIONS,
        *MP4_OPTIONS,
    ]


def build_frame_arguments(video: VideoRow, offset_sec: float) -> list[str]:
    """Select the last frame at or before `offset_sec`, which is the one that a player shows.

    An exact seek would give the next frame, and none at the end of the video. So each frame from
    the previous key frame up to the offset overwrites the output.
    """
    selection = "trim=end=0.001,setpts=N/TB"
    return [
        *("-ss", f"{offset_sec:.3f}", "-noaccurate_seek"),
        *(*MP4_INPUT, str(storage.get_video_path(video))),
        *("-vf", f"{selection},{build_label_filter(video.width)}"),
        *("-fps_mode", "passthrough", "-update", "1", "-q:v", "2"),
    ]


def verify_marketplace_limits(path: Path) -> None:
    probe = probe_video(path)
    if probe is None:
        raise ValueError("marketplace copy is not an MP4 file with H.264 video")
    duration_sec, size_bytes = probe.format.duration, path.stat().st_size
    if duration_sec > MARKETPLACE_MAX_DURATION_SEC or size_bytes > MARKETPLACE_MAX_SIZE_BYTES:
        raise ValueError(f"marketplace copy exceeds a limit: {duration_sec} s, {size_bytes} bytes")
