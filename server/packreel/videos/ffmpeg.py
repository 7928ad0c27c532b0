"""Calls to ffprobe and ffmpeg."""

import re
import subprocess
from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryFile

from pydantic import BaseModel, PositiveFloat, ValidationError

PROBE_TIMEOUT_SEC = 60
INVALID_INPUT_EXIT_CODE = 1
CPU_TIME_LIMIT_SEC = 60 * 60
THREAD_COUNT = 2
# When it competes with the API for a core, ffmpeg gets about a tenth of the CPU time.
LOW_PRIORITY = ("nice", "-n", "10")
THUMBNAIL_WIDTH = 480
# Forcing the demuxer keeps a playlist that is disguised as a video from naming other files.
MP4_INPUT = ("-v", "error", "-f", "mp4", "-i")
PROGRESS_LINE = re.compile(r"out_time_us=(\d+)")

ProgressCallback = Callable[[float], None]


class FfmpegError(Exception):
    pass


class VideoStream(BaseModel):
    codec_name: str
    width: int
    height: int


class Container(BaseModel):
    duration: PositiveFloat


class ProbeResult(BaseModel):
    streams: tuple[VideoStream]
    format: Container


def probe_video(path: Path) -> ProbeResult | None:
    """Return None unless `path` is an MP4 file with H.264 video.

    Raise if ffprobe was killed or could not start: a recorder never resends a rejected video.
    """
    entries = "stream=codec_name,width,height:format=duration"
    options = ["-select_streams", "v:0", "-show_entries", entries, "-of", "json"]
    process = subprocess.run(
        [*LOW_PRIORITY, "ffprobe", *options, *MP4_INPUT, path],
        capture_output=True,
        timeout=PROBE_TIMEOUT_SEC,
    )
    if process.returncode not in (0, INVALID_INPUT_EXIT_CODE):
        message = process.stderr.decode(errors="replace")
        raise FfmpegError(f"ffprobe exited with {process.returncode}: {message}")
    try:
        result = ProbeResult.model_validate_json(process.stdout)
    except ValidationError:
        return None
    return result if result.streams[0].codec_name == "h264" else None


def run_ffmpeg(
    arguments: list[str], output_path: Path, on_progress: ProgressCallback | None = None
) -> None:
    """Run at a low CPU priority, in the directory of `output_path`.

    `arguments` has one input and the output's options. `on_progress` gets the seconds encoded.
    """
    threads = ("-threads", str(THREAD_COUNT))
    command = [
        *(*LOW_PRIORITY, "ffmpeg", "-timelimit", str(CPU_TIME_LIMIT_SEC)),
        *("-nostdin", "-y", "-progress", "pipe:1", "-filter_threads", "1"),
        *(*threads, *arguments, *threads, output_path.name),
    ]
    with (
        TemporaryFile() as error_log,
        subprocess.Popen(
            command, cwd=output_path.parent, stdout=subprocess.PIPE, stderr=error_log, text=True
        ) as process,
    ):
        for line in process.stdout or []:
            if on_progress and (match := PROGRESS_LINE.match(line)):
                on_progress(int(match[1]) / 1_000_000)
        # ffmpeg also exits with 0 if it had no frame to write.
        if process.wait() != 0 or not output_path.exists():
            error_log.seek(0)
            message = error_log.read(2000).decode(errors="replace")
            raise FfmpegError(f"ffmpeg exited with {process.returncode}: {message}")


def extract_thumbnail(video_path: Path, offset_sec: float, output_path: Path) -> None:
    """Take the key frame before `offset_sec`, which needs no other frame to decode."""
    seek = ["-ss", f"{offset_sec:.3f}", "-noaccurate_seek"]
    options = ["-frames:v", "1", "-fps_mode", "passthrough", "-q:v", "5"]
    scale = ["-vf", f"scale={THUMBNAIL_WIDTH}:-2"]
    run_ffmpeg([*seek, *MP4_INPUT, str(video_path), *scale, *options], output_path)
