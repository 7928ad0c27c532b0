"""How much of the video volume an account uses, and how long the free space will last."""

import math
import shutil
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from packreel.accounts.models import AccountRow
from packreel.clock import get_current_time
from packreel.database import db
from packreel.reports.schemas import StorageUsage
from packreel.settings import get_settings
from packreel.videos.models import IS_STORED, VideoRow

RATE_WINDOW = timedelta(days=7)
DAY = timedelta(days=1)
LOW_DAYS_REMAINING = 14
LOW_FREE_BYTES = 5 * 1000**3


@dataclass(frozen=True)
class AccountUsage:
    used_bytes: int = 0
    video_count: int = 0
    bytes_per_day: float = 0
    # What the account will still add before retention deletes as much as is uploaded.
    growth_limit_bytes: float = 0


def get_storage_usage(account_id: UUID) -> StorageUsage:
    usages = measure_accounts()
    usage = usages.get(account_id, AccountUsage())
    video_directory = get_settings().video_directory
    video_directory.mkdir(parents=True, exist_ok=True)
    free_bytes = shutil.disk_usage(video_directory).free
    days_remaining = estimate_days_remaining(free_bytes, list(usages.values()))
    is_filling_soon = days_remaining is not None and days_remaining < LOW_DAYS_REMAINING
    return StorageUsage(
        used_bytes=usage.used_bytes,
        video_count=usage.video_count,
        free_bytes=free_bytes,
        days_remaining=days_remaining,
        is_low=is_filling_soon or free_bytes < LOW_FREE_BYTES,
    )


def measure_accounts() -> dict[UUID, AccountUsage]:
    now = get_current_time()
    totals = (
        select(
            VideoRow.account_id,
            func.count().label("video_count"),
            func.sum(VideoRow.size_bytes).label("used_bytes"),
            func.sum(VideoRow.size_bytes)
            .filter(VideoRow.uploaded_at > now - RATE_WINDOW)
            .label("recent_bytes"),
            func.min(VideoRow.uploaded_at).label("first_uploaded_at"),
        )
        .where(IS_STORED)
        .group_by(VideoRow.account_id)
        .subquery()
    )
    usages = {}
    for row in db.session.execute(select(totals, AccountRow.retention_days).join(AccountRow)):
        window = min(max(now - row.first_uploaded_at, DAY), RATE_WINDOW)
        bytes_per_day = int(row.recent_bytes or 0) / (window / DAY)
        used_bytes = int(row.used_bytes)
        limit_bytes = row.retention_days * bytes_per_day if row.retention_days else math.inf
        usages[row.account_id] = AccountUsage(
            used_bytes, row.video_count, bytes_per_day, max(limit_bytes - used_bytes, 0)
        )
    return usages


def estimate_days_remaining(free_bytes: int, usages: list[AccountUsage]) -> int | None:
    """Each account grows at its rate until its limit. Return None if the volume never fills."""
    growing = [usage for usage in usages if usage.bytes_per_day > 0]
    growing.sort(key=lambda usage: usage.growth_limit_bytes / usage.bytes_per_day)
    remaining_bytes = float(free_bytes)
    for index, usage in enumerate(growing):
        day_count = remaining_bytes / sum(other.bytes_per_day for other in growing[index:])
        if day_count * usage.bytes_per_day <= usage.growth_limit_bytes:
            return int(day_count)
        remaining_bytes -= usage.growth_limit_bytes
    return None
