import shutil
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from packreel.auth.models import AuthSessionRow, PasswordTokenRow
from packreel.auth.sessions import revoke_sessions
from packreel.clock import get_current_time
from packreel.database import db
from packreel.pairings.models import CheckInCodeRow
from packreel.videos.storage import get_temporary_directory

# Far longer than an export runs, or than an upload pauses.
TEMPORARY_FILE_IDLE_TIMEOUT = timedelta(hours=6)


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(CheckInCodeRow).where(CheckInCodeRow.expires_at <= now))
    db.session.execute(delete(PasswordTokenRow).where(PasswordTokenRow.expires_at <= now))
    db.session.commit()
    revoke_sessions(AuthSessionRow.expires_at <= now)


@shared_task
def delete_abandoned_files() -> None:
    """Delete the partial uploads and exports that a killed process has left behind."""
    cutoff_timestamp = (get_current_time() - TEMPORARY_FILE_IDLE_TIMEOUT).timestamp()
    for path in get_temporary_directory().glob("*"):
        # A transfer that finishes meanwhile removes its own file.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime >= cutoff_timestamp:
                continue
            if path.is_dir():
                shutil.rmtree(path)
            else:
                path.unlink()
