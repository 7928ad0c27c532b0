from typing import Annotated

from pydantic import Field

from packreel.api.schemas import Schema, Timestamp


class Video(Schema):
    url: str | None
    """Signed and short-lived. Null once the video is deleted."""
    sha256: str
    size_bytes: int
    duration_sec: float
    width: int
    height: int
    uploaded_at: Timestamp
    deleted_at: Timestamp | None


class UploadHeaders(Schema):
    sha256: Annotated[str, Field(alias="X-Content-Sha256", pattern=r"^[0-9a-fA-F]{64}$")]


class UploadReceipt(Schema):
    sha256: str
    size_bytes: int
