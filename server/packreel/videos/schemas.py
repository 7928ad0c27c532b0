from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from packreel.api.schemas import Schema, Timestamp, reject_control_characters


def validate_note(note: str) -> str:
    """A note is often pasted from a buyer's message, so it may have line breaks and tabs."""
    reject_control_characters(note.translate(str.maketrans("", "", "\r\n\t")))
    return note


class Download(Schema):
    url: str
    """Signed and short-lived."""
    file_name: str
    mime_type: str
    size_bytes: int


class HoldRequest(Schema):
    note: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=500), AfterValidator(validate_note)
    ]


class Hold(Schema):
    note: str
    user_name: str
    held_at: Timestamp


class Video(Schema):
    url: str | None
    """Signed and short-lived. Null once the video is deleted."""
    original: Download | None
    """The untouched file, to save. Null once the video is deleted."""
    sha256: str
    size_bytes: int
    duration_sec: float
    width: int
    height: int
    uploaded_at: Timestamp
    hold: Hold | None
    expires_at: Timestamp | None
    """When retention will delete it, as things stand. Null if it is kept indefinitely."""
    deleted_at: Timestamp | None


class UploadHeaders(Schema):
    sha256: Annotated[str, Field(alias="X-Content-Sha256", pattern=r"^[0-9a-fA-F]{64}$")]


class UploadReceipt(Schema):
    sha256: str
    size_bytes: int
