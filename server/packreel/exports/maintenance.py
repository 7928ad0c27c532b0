"""Recovers exports whose message or worker was lost, and deletes old ones."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update

from packreel.clock import get_current_time
from packreel.database import db
from packreel.exports.enums import ExportStatus
from packreel.exports.models import ExportRow
from packreel.exports.storage import get_export_path

HEARTBEAT_TIMEOUT = timedelta(seconds=60)
REDELIVERY_INTERVAL = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 3
# Longer than a signed URL is valid.
EXPORT_LIFETIME = timedelta(hours=6)


def requeue_stalled_exports() -> list[UUID]:
    """Return the exports to enqueue again. A repeated message is harmless."""
    now = get_current_time()
    is_abandoned = (ExportRow.status == ExportStatus.RUNNING) & (
        ExportRow.updated_at < now - HEARTBEAT_TIMEOUT
    )
    is_unclaimed = (ExportRow.status == ExportStatus.QUEUED) & (
        ExportRow.updated_at < now - REDELIVERY_INTERVAL
    )
    db.session.execute(
        update(ExportRow)
        .where(is_abandoned, ExportRow.attempt_count >= MAX_ATTEMPT_COUNT)
        .values(status=ExportStatus.FAILED)
    )
    export_ids = db.session.scalars(
        update(ExportRow)
        .where(is_abandoned | is_unclaimed)
        .values(status=ExportStatus.QUEUED, progress=0)
        .returning(ExportRow.id)
    ).all()
    db.session.commit()
    return list(export_ids)


def delete_old_exports() -> None:
    is_old = ExportRow.updated_at < get_current_time() - EXPORT_LIFETIME
    # Unlinking before the commit leaves no orphaned file if the worker is killed.
    for export_id in db.session.scalars(delete(ExportRow).where(is_old).returning(ExportRow.id)):
        get_export_path(export_id).unlink(missing_ok=True)
    db.session.commit()
