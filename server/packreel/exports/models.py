from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from packreel.clock import get_current_time
from packreel.database import Base
from packreel.exports.enums import ExportKind, ExportStatus


class ExportRow(Base):
    """The record of a job. The Celery message only prompts a worker to look at it."""

    __tablename__ = "exports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null for a spreadsheet.
    scan_id: Mapped[UUID | None] = mapped_column(ForeignKey("videos.scan_id"), index=True)
    kind: Mapped[ExportKind]
    # A `VideoExportRequest` or a `SpreadsheetExportRequest`.
    request: Mapped[dict[str, Any]] = mapped_column(JSONB)
    file_name: Mapped[str]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.QUEUED)
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # Also the heartbeat of a running job.
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
