"""Tells supervisors each morning about yesterday's missing videos and low storage."""

from collections.abc import Sequence
from datetime import date, timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_mail import Message
from sqlalchemy import func, or_, select, update

from packreel.accounts.calendar import get_account_time_zone, get_today
from packreel.accounts.enums import Role
from packreel.accounts.models import AccountRow, UserRow
from packreel.accounts.service import get_account
from packreel.clock import get_current_time
from packreel.database import db
from packreel.i18n import translate
from packreel.mail.rendering import EmailContent, render_message
from packreel.reports.storage_usage import get_storage_usage
from packreel.scans.filters import build_conditions
from packreel.scans.models import ScanRow
from packreel.scans.schemas import ScanFilter
from packreel.settings import get_settings
from packreel.workstations.models import WorkstationRow

NOTICE_HOUR = 7
BYTES_PER_GIGABYTE = 1000**3


def claim_due_recipients() -> Sequence[UUID]:
    """Return the supervisors whose local time has passed `NOTICE_HOUR`, once a day, and commit."""
    account_ids = [
        account.id for account in db.session.scalars(select(AccountRow)).all() if claim_day(account)
    ]
    db.session.commit()
    return db.session.scalars(
        select(UserRow.id).where(
            UserRow.account_id.in_(account_ids),
            UserRow.role == Role.SUPERVISOR,
            UserRow.is_active,
            UserRow.has_mailbox,
            # An invitation that was never accepted may have gone to a mistyped address.
            UserRow.password_hash.is_not(None),
        )
    ).all()


def claim_day(account: AccountRow) -> bool:
    local_time = get_current_time().astimezone(ZoneInfo(account.time_zone))
    if local_time.hour < NOTICE_HOUR:
        return False
    today = local_time.date()
    is_unclaimed = or_(AccountRow.last_notice_date.is_(None), AccountRow.last_notice_date < today)
    statement = update(AccountRow).where(AccountRow.id == account.id, is_unclaimed)
    claimed_id = db.session.scalar(
        statement.values(last_notice_date=today).returning(AccountRow.id)
    )
    return claimed_id is not None


def count_missing_videos(account_id: UUID, day: date) -> list[tuple[str, int]]:
    """Return each workstation's name and count, highest count first."""
    scan_filter = ScanFilter(no_video=True, start_date=day, end_date=day)
    rows = db.session.execute(
        select(WorkstationRow.name, func.count())
        .join(ScanRow)
        .where(*build_conditions(account_id, scan_filter))
        .group_by(WorkstationRow.id)
        .order_by(func.count().desc(), WorkstationRow.name)
    )
    return [(name, scan_count) for name, scan_count in rows]


def render_daily_notice(user: UserRow) -> Message | None:
    """Return None if nothing needs attention."""
    yesterday = get_today(get_account_time_zone(user.account_id)) - timedelta(days=1)
    missing_counts = count_missing_videos(user.account_id, yesterday)
    storage = get_storage_usage(user.account_id)
    if not missing_counts and not storage.is_low:
        return None

    get_text = partial(translate, user.language, account=get_account(user.account_id).name)
    paragraphs = []
    if missing_counts:
        total_count = sum(scan_count for _, scan_count in missing_counts)
        workstation_lines = [
            get_text("mail:notice.missingVideoAtWorkstation", workstation=name, count=scan_count)
            for name, scan_count in missing_counts
        ]
        paragraphs += [
            get_text("mail:notice.missingVideo", date=yesterday, count=total_count),
            "\n".join(f"• {line}" for line in workstation_lines),
            get_text("mail:notice.missingVideoAdvice"),
        ]
    if storage.is_low:
        paragraphs += [
            get_text("mail:notice.lowStorage", gigabytes=storage.free_bytes // BYTES_PER_GIGABYTE),
            get_text("mail:notice.lowStorageAdvice"),
        ]
    content = EmailContent(
        subject=get_text(get_subject_key(bool(missing_counts), storage.is_low)),
        heading=get_text("mail:notice.heading"),
        paragraphs=paragraphs,
        action_label=get_text("mail:notice.action"),
        action_url=f"{get_settings().public_url}/desktop/search/",
        footnote=get_text("mail:notice.footnote"),
    )
    return render_message(user, content)


def get_subject_key(has_missing_videos: bool, is_storage_low: bool) -> str:
    if not is_storage_low:
        return "mail:notice.subjectMissingVideo"
    return "mail:notice.subjectBoth" if has_missing_videos else "mail:notice.subjectLowStorage"
