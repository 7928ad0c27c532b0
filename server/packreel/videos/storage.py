"""The layout of VIDEO_DIRECTORY, and durable writes into it."""

import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import uuid4

import gevent
from werkzeug.utils import secure_filename

from packreel.api.files import BLOCK_SIZE_BYTES
from packreel.scans.schemas import ScanEvent
from packreel.settings import get_settings
from packreel.videos.models import VideoRow


def build_relative_path(scan: ScanEvent) -> str:
    file_name = secure_filename(f"{scan.id}.mp4")
    return f"{scan.account_id}/{scan.created_at:%Y-%m-%d}/{file_name}"


def get_video_path(video: VideoRow) -> Path:
    return get_settings().video_directory / video.relative_path


def get_thumbnail_path(video: VideoRow) -> Path:
    return get_video_path(video).with_suffix(".jpg")


def get_temporary_directory() -> Path:
    """It is on the video volume, so that a finished file is renamed atomically."""
    return get_settings().video_directory / "tmp"


@contextmanager
def reserve_temporary_path(suffix: str) -> Iterator[Path]:
    get_temporary_directory().mkdir(parents=True, exist_ok=True)
    path = get_temporary_directory() / f"{uuid4()}{suffix}"
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


@contextmanager
def create_temporary_directory() -> Iterator[Path]:
    get_temporary_directory().mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=get_temporary_directory()) as directory:
        yield Path(directory)


def write_stream(stream: IO[bytes], path: Path) -> str:
    """Copy `stream` to `path` and return its hex SHA-256."""
    digest = hashlib.sha256()
    with path.open("wb") as file:
        while block := stream.read(BLOCK_SIZE_BYTES):
            digest.update(block)
            file.write(block)
            gevent.idle()
    return digest.hexdigest()


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        gevent.get_hub().threadpool.apply(os.fsync, (descriptor,))
    finally:
        os.close(descriptor)


def move_file(source: Path, destination: Path) -> None:
    """Rename `source` atomically, and sync the new directory entry."""
    destination.parent.mkdir(parents=True, exist_ok=True)
    source.replace(destination)
    sync_to_disk(destination.parent)
