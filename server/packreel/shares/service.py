from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from packreel.accounts.calendar import get_account_time_zone
from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode, NotFoundError
from packreel.api.signed_urls import sign_path
from packreel.auth.principals import UserPrincipal
from packreel.clock import get_current_time
from packreel.database import db
from packreel.scans.views import get_scan
from packreel.shares.models import ShareLinkRow, match_active_links
from packreel.shares.schemas import SharedVideo, ShareLink
from packreel.shares.tokens import create_page_url, parse_token
from packreel.videos.queries import describe_original, get_stored_video, lock_stored_video


def create_link(user: UserPrincipal, scan_id: UUID, lifetime_days: int) -> ShareLink:
    lock_stored_video(user.account_id, scan_id)
    link = ShareLinkRow(
        account_id=user.account_id,
        scan_id=scan_id,
        user_id=user.id,
        expires_at=get_current_time() + timedelta(days=lifetime_days),
    )
    db.session.add(link)
    db.session.commit()
    return convert_link(link)


def list_active_links(account_id: UUID, scan_id: UUID) -> list[ShareLink]:
    scan = get_scan(account_id, scan_id)
    links = db.session.scalars(
        select(ShareLinkRow)
        .where(ShareLinkRow.scan_id == scan.id, match_active_links())
        .order_by(ShareLinkRow.created_at.desc())
    )
    return [convert_link(link) for link in links]


def convert_link(link: ShareLinkRow) -> ShareLink:
    return ShareLink(
        id=link.id,
        url=create_page_url(link.id),
        user_name=db.session.get_one(UserRow, link.user_id).display_name,
        created_at=link.created_at,
        expires_at=link.expires_at,
    )


def revoke_link(account_id: UUID, link_id: UUID) -> None:
    link = db.session.get(ShareLinkRow, link_id)
    if link is None or link.account_id != account_id:
        raise NotFoundError("share link", link_id)
    link.revoked_at = link.revoked_at or get_current_time()
    db.session.commit()


def get_active_link(link_id: UUID) -> ShareLinkRow:
    """The caller has verified a signature over `link_id`, so a missing row has expired."""
    link = db.session.get(ShareLinkRow, link_id)
    if link is None or link.expires_at <= get_current_time():
        raise ApiError(410, ErrorCode.SHARE_LINK_EXPIRED, "share link has expired")
    if link.revoked_at is not None:
        raise ApiError(410, ErrorCode.SHARE_LINK_REVOKED, "share link was revoked")
    return link


def get_shared_video(token: str) -> SharedVideo:
    link_id = parse_token(token)
    if link_id is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "token is not a share link's token")
    link = get_active_link(link_id)
    scan = get_scan(link.account_id, link.scan_id)
    video = get_stored_video(link.scan_id)
    return SharedVideo(
        code=scan.code,
        command_type=scan.command_type,
        scanned_at=scan.created_at,
        time_zone=get_account_time_zone(link.account_id).key,
        is_partial=scan.is_partial,
        duration_sec=video.duration_sec,
        sha256=video.sha256,
        download=describe_original(scan, video, sign_path(f"/shared-videos/{link.id}.mp4")),
        expires_at=link.expires_at,
    )


def delete_expired_links() -> None:
    db.session.execute(delete(ShareLinkRow).where(ShareLinkRow.expires_at <= get_current_time()))
    db.session.commit()
