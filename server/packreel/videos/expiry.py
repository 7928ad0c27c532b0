"""When retention allows a video's deletion. The job and the scan's detail use this one rule."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, case, func, select
from sqlalchemy.orm import aliased

from packreel.accounts.models import AccountRow
from packreel.database import db
from packreel.scans.enums import CommandType
from packreel.scans.models import ScanRow
from packreel.shares.models import ShareLinkRow
from packreel.videos.models import VideoRow

NEVER = datetime(9999, 1, 1, tzinfo=UTC)
RETURN_COMMAND_TYPES = (CommandType.RETURN_GOODS, CommandType.REFUND)


def build_own_expiry(
    video: type[VideoRow], start: SQLColumnExpression[datetime], retention: timedelta
) -> ColumnElement[datetime]:
    """The latest of `start` plus `retention`, the end of a hold, and the end of each link."""
    last_link_expiry = (
        select(func.max(ShareLinkRow.expires_at))
        .where(ShareLinkRow.scan_id == video.scan_id, ShareLinkRow.revoked_at.is_(None))
        .correlate_except(ShareLinkRow)
        .scalar_subquery()
    )
    hold_expiry = case((video.held_at.is_not(None), NEVER))
    return func.greatest(start + retention, hold_expiry, last_link_expiry)


def build_expiry(retention: timedelta) -> ColumnElement[datetime]:
    """For a query on `VideoRow` and `ScanRow`. A video lasts as long as its code's returns."""
    return_scan, return_video = aliased(ScanRow), aliased(VideoRow)
    return_start = func.coalesce(return_video.uploaded_at, return_scan.created_at)
    last_return_expiry = (
        select(func.max(build_own_expiry(return_video, return_start, retention)))
        .outerjoin_from(return_scan, return_video, return_video.scan_id == return_scan.id)
        .where(
            return_scan.account_id == ScanRow.account_id,
            return_scan.code_key == ScanRow.code_key,
            return_scan.command_type.in_(RETURN_COMMAND_TYPES),
            return_scan.created_at > ScanRow.created_at,
            ~return_scan.is_deleted,
        )
        .correlate(ScanRow)
        .scalar_subquery()
    )
    own_expiry = build_own_expiry(VideoRow, VideoRow.uploaded_at, retention)
    return func.greatest(own_expiry, last_return_expiry, type_=DateTime(timezone=True))


def find_expiry(account_id: UUID, scan_id: UUID) -> datetime | None:
    """Return None if the video is kept indefinitely."""
    retention_days = db.session.get_one(AccountRow, account_id).retention_days
    if retention_days is None:
        return None
    expiry = db.session.scalars(
        select(build_expiry(timedelta(days=retention_days)))
        .join_from(VideoRow, ScanRow)
        .where(VideoRow.scan_id == scan_id)
    ).one()
    return None if expiry == NEVER else expiry
