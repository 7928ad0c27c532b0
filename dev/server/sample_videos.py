"""Short drawn clips of a parcel on a desk, which the seeded scans share through hard links."""

import hashlib
import subprocess
from dataclasses import dataclass
from pathlib import Path

from packreel.settings import get_settings
from packreel.videos.ffmpeg import extract_thumbnail

WIDTH, HEIGHT = 640, 360
DURATIONS_SEC = [18, 34, 51, 73]
BAR_WIDTHS = [2, 1, 3, 1, 1, 2, 4, 1, 2, 2, 1, 3, 1, 1, 4, 2, 1, 3, 2, 1, 1, 2, 3, 1, 2, 1, 2]


@dataclass(frozen=True)
class SampleVideo:
    path: Path
    duration_sec: int
    sha256: str


def draw_box(x: int, y: int, width: int, height: int, color: str) -> str:
    return f"drawbox={x}:{y}:{width}:{height}:{color}:fill"


def build_filter_graph() -> str:
    bars = [
        draw_box(98 + 4 * index, 104, width, 34, "0x1C211E")
        for index, width in enumerate(BAR_WIDTHS)
    ]
    parcel = [
        draw_box(0, 34, 300, 26, "0xDDBB88"),
        draw_box(86, 78, 130, 82, "0xF7F5EF"),
        draw_box(98, 88, 80, 4, "0xB9BDB8"),
        draw_box(98, 146, 96, 4, "0xB9BDB8"),
        *bars,
    ]
    return (
        f"color=0x4A5650:{WIDTH}x{HEIGHT}:10[desk];"
        f"color=0xB98A52:300x200:10,{','.join(parcel)}[parcel];"
        "[desk][parcel]overlay=x=170+40*sin(t/2):y=80+14*cos(t/3)"
    )


def get_sample_videos() -> list[SampleVideo]:
    directory = get_settings().video_directory / "samples"
    directory.mkdir(parents=True, exist_ok=True)
    samples = []
    for duration_sec in DURATIONS_SEC:
        path = directory / f"{duration_sec}.mp4"
        if not path.with_suffix(".jpg").exists():
            encode_sample(path, duration_sec)
        samples.append(
            SampleVideo(path, duration_sec, hashlib.sha256(path.read_bytes()).hexdigest())
        )
    return samples


def encode_sample(path: Path, duration_sec: int) -> None:
    source = ["-filter_complex", build_filter_graph(), "-t", str(duration_sec)]
    encoding = ["-c:v", "libx264", "-preset", "ultrafast", "-g", "10", "-movflags", "+faststart"]
    subprocess.run(["ffmpeg", "-v", "error", "-y", *source, *encoding, path], check=True)
    extract_thumbnail(path, duration_sec / 2, path.with_suffix(".jpg"))
