"""Calendar days in an account's time zone."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from packreel.accounts.models import AccountRow
from packreel.clock import get_current_time
from packreel.database import db


def get_account_time_zone(account_id: UUID) -> ZoneInfo:
    return ZoneInfo(db.session.get_one(AccountRow, account_id).time_zone)


def get_today(time_zone: ZoneInfo) -> date:
    return get_current_time().astimezone(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)
