"""Deletes the videos whose retention has ended. Their scans and hashes stay."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from packreel.accounts.models import AccountRow
from packreel.clock import get_current_time
from packreel.database import db
from packreel.scans.changes import update_scans
from packreel.scans.enums import VideoState
from packreel.scans.models import ScanRow
from packreel.videos import storage
from packreel.videos.expiry import build_expiry
from packreel.videos.models import IS_STORED, VideoRow

BATCH_SIZE = 100


def delete_expired_videos() -> None:
    # Completes an interrupted run, even if no account has a retention period any longer.
    remove_files()
    accounts_with_retention = select(AccountRow.id).where(AccountRow.retention_days.is_not(None))
    for account_id in db.session.scalars(accounts_with_retention).all():
        while delete_batch(account_id):
            pass


def delete_batch(account_id: UUID) -> bool:
    """Return whether more videos may be due. Each batch reads the retention period again."""
    retention_days = db.session.scalar(select(AccountRow.retention_days).filter_by(id=account_id))
    if retention_days is None:
        return False
    retention, now = timedelta(days=retention_days), get_current_time()
    expired_videos = (
        select(VideoRow)
        .join(ScanRow)
        .where(
            VideoRow.account_id == account_id,
            IS_STORED,
            VideoRow.uploaded_at <= now - retention,
            build_expiry(retention) <= now,
        )
        .order_by(VideoRow.uploaded_at)
    )
    # Holding and sharing lock the row too. The second statement has a new snapshot, so it sees a
    # link that was committed while the first one ran.
    locked_ids = db.session.scalars(
        expired_videos.with_only_columns(VideoRow.scan_id)
        .limit(BATCH_SIZE)
        .with_for_update(of=VideoRow, skip_locked=True)
    ).all()
    videos = db.session.scalars(expired_videos.where(VideoRow.scan_id.in_(locked_ids))).all()
    for video in videos:
        video.deleted_at, video.is_file_removal_pending = now, True
    db.session.flush()
    update_scans(
        ScanRow.id.in_([video.scan_id for video in videos]),
        video_state=VideoState.DELETED,
        has_thumbnail=False,
    )
    remove_files()
    return len(locked_ids) == BATCH_SIZE


def remove_files() -> None:
    """Run after the commit, so that a crash can delay a removal but not lose a listed video."""
    for video in db.session.scalars(select(VideoRow).where(VideoRow.is_file_removal_pending)):
        storage.get_video_path(video).unlink(missing_ok=True)
        storage.get_thumbnail_path(video).unlink(missing_ok=True)
        video.is_file_removal_pending = False
    db.session.commit()
