from uuid import UUID

from packreel.auth.principals import UserPrincipal
from packreel.clock import get_current_time
from packreel.database import db
from packreel.videos.queries import lock_stored_video


def hold_video(user: UserPrincipal, scan_id: UUID, note: str) -> None:
    video = lock_stored_video(user.account_id, scan_id)
    video.held_at, video.held_by_id, video.hold_note = get_current_time(), user.id, note
    db.session.commit()


def release_hold(account_id: UUID, scan_id: UUID) -> None:
    video = lock_stored_video(account_id, scan_id)
    video.held_at, video.held_by_id, video.hold_note = None, None, None
    db.session.commit()
