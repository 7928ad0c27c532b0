"""Calls to ffprobe and ffmpeg."""

import subprocess
from pathlib import Path

from pydantic import BaseModel, PositiveFloat, ValidationError

TIMEOUT_SEC = 60
THUMBNAIL_WIDTH = 480
# Forcing the demuxer keeps a playlist that is disguised as a video from naming other files.
MP4_INPUT = ("-v", "error", "-f", "mp4", "-i")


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
    """Return None unless `path` is an MP4 file with H.264 video."""
    entries = "stream=codec_name,width,height:format=duration"
    options = ["-select_streams", "v:0", "-show_entries", entries, "-of", "json"]
    process = subprocess.run(
        ["ffprobe", *options, *MP4_INPUT, path], capture_output=True, timeout=TIMEOUT_SEC
    )
    try:
        result = ProbeResult.model_validate_json(process.stdout)
    except ValidationError:
        return None
    return result if result.streams[0].codec_name == "h264" else None


def extract_thumbnail(video_path: Path, offset_sec: float, output_path: Path) -> None:
    options = ["-frames:v", "1", "-vf", f"scale={THUMBNAIL_WIDTH}:-2", "-q:v", "5", "-y"]
    subprocess.run(
        ["ffmpeg", "-ss", str(offset_sec), *MP4_INPUT, video_path, *options, output_path],
        capture_output=True,
        timeout=TIMEOUT_SEC,
        check=True,
    )
