"""Streams files with Range support."""

from collections.abc import Iterable, Iterator
from pathlib import Path

import gevent
from flask import Response, request, send_file
from werkzeug.wsgi import ClosingIterator, FileWrapper

from packreel.api.errors import NotFoundError
from packreel.api.signed_urls import EXPIRY_STEP_SEC
from packreel.database import db

BLOCK_SIZE_BYTES = 256 * 1024


def yield_between_blocks(blocks: Iterable[bytes]) -> Iterator[bytes]:
    """A fast client never blocks a write, so its download would otherwise stall every socket."""
    for block in blocks:
        yield block
        gevent.idle()


def stream_file(path: Path, mimetype: str, download_name: str | None = None) -> Response:
    """Send `path` inline, or as an attachment if `download_name` is given."""
    db.session.close()
    # gunicorn's wrapper can't seek, so a Range request would read the file from its start.
    request.environ["wsgi.file_wrapper"] = lambda file, _size: FileWrapper(file, BLOCK_SIZE_BYTES)
    try:
        response = send_file(
            path,
            mimetype,
            as_attachment=download_name is not None,
            download_name=download_name,
            max_age=EXPIRY_STEP_SEC,
        )
    except FileNotFoundError:
        raise NotFoundError("file", path.name) from None
    response.cache_control.public = False
    response.cache_control.private = True
    blocks = response.response
    response.response = ClosingIterator(yield_between_blocks(blocks), blocks.close)  # type: ignore[arg-type,union-attr]
    return response
