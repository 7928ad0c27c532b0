from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from packreel.database import Base


class VideoRow(Base):
    __tablename__ = "videos"

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    # Relative to VIDEO_DIRECTORY, so that the directory can move.
    relative_path: Mapped[str]
    sha256: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    duration_sec: Mapped[float]
    width: Mapped[int]
    height: Mapped[int]
    uploaded_at: Mapped[datetime]
    held_at: Mapped[datetime | None]
    held_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    hold_note: Mapped[str | None]
    deleted_at: Mapped[datetime | None]
    is_file_removal_pending: Mapped[bool] = mapped_column(server_default="false")


IS_STORED = VideoRow.deleted_at.is_(None)

Index(
    "ix_videos_stored",
    VideoRow.account_id,
    VideoRow.uploaded_at,
    postgresql_include=["size_bytes"],
    postgresql_where=IS_STORED,
)
Index(
    "ix_videos_file_removal_pending",
    VideoRow.scan_id,
    postgresql_where=VideoRow.is_file_removal_pending.expression,
)
