from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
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
    deleted_at: Mapped[datetime | None]
