from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, or_
from sqlalchemy.orm import Mapped, mapped_column

from packreel.database import Base, match_any
from packreel.scans.enums import CommandType, FailureReason, ScanSource, ScanStatus, VideoState


class ScanRow(Base):
    __tablename__ = "scans"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    workstation_id: Mapped[UUID] = mapped_column(ForeignKey("workstations.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    device_id: Mapped[str | None]
    source: Mapped[ScanSource]
    code: Mapped[str]
    # The "C" collation lets one B-tree serve both equality and prefix searches.
    code_key: Mapped[str] = mapped_column(Text(collation="C"))
    command_type: Mapped[CommandType]
    first_seen_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("scans.id"))
    is_packing_missing: Mapped[bool] = mapped_column(server_default="false")
    status: Mapped[ScanStatus]
    failure_reason: Mapped[FailureReason | None]
    video_duration_sec: Mapped[int | None]
    is_partial: Mapped[bool] = mapped_column(server_default="false")
    video_state: Mapped[VideoState] = mapped_column(server_default=VideoState.NONE.value)
    has_thumbnail: Mapped[bool] = mapped_column(server_default="false")
    is_deleted: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    stopped_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class ScanStatusChangeRow(Base):
    __tablename__ = "scan_status_changes"

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id"), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    status: Mapped[ScanStatus]
    failure_reason: Mapped[FailureReason | None]
    occurred_at: Mapped[datetime]


IS_UNFINISHED = match_any(
    ScanRow.status,
    ScanStatus.PENDING,
    ScanStatus.ACKNOWLEDGED,
    ScanStatus.RECORDING,
    ScanStatus.STOPPED,
)
IS_DUPLICATE = ScanRow.first_seen_event_id.is_not(None)
IS_MISSING_VIDEO = or_(
    match_any(ScanRow.status, ScanStatus.FAILED),
    ScanRow.is_partial,
    match_any(ScanRow.video_state, VideoState.AWAITING_UPLOAD, VideoState.REJECTED),
)

PAGE_KEY = (ScanRow.created_at, ScanRow.id)
Index("ix_scans_account", ScanRow.account_id, *PAGE_KEY)
Index("ix_scans_workstation", ScanRow.workstation_id, *PAGE_KEY)
Index("ix_scans_user", ScanRow.user_id, *PAGE_KEY)
Index("ix_scans_command_type", ScanRow.account_id, ScanRow.command_type, *PAGE_KEY)
Index("ix_scans_duplicate", ScanRow.account_id, *PAGE_KEY, postgresql_where=IS_DUPLICATE)
Index("ix_scans_missing_video", ScanRow.account_id, *PAGE_KEY, postgresql_where=IS_MISSING_VIDEO)
Index("ix_scans_unfinished", ScanRow.workstation_id, postgresql_where=IS_UNFINISHED)
Index("ix_scans_code", ScanRow.account_id, ScanRow.code_key)
Index(
    "ix_scans_code_trigram",
    ScanRow.code_key,
    postgresql_using="gin",
    postgresql_ops={"code_key": "gin_trgm_ops"},
    # The write that fills the pending list merges it. A short list keeps that pause short.
    postgresql_with={"gin_pending_list_limit": 64},
)
