from typing import Literal
from uuid import UUID

from packreel.api.schemas import Schema, Timestamp


class SummaryQuery(Schema):
    range: Literal["today", "7d"] = "today"


class SummaryCounts(Schema):
    scan_count: int
    """Scans of every command type, including those that are still recording."""
    parcel_count: int
    """New packing scans that aren't duplicates."""
    video_count: int
    """Scans whose complete video reached the server."""
    missing_video_count: int
    """Scans that the `noVideo` filter matches."""
    duplicate_count: int


class SummaryFigures(SummaryCounts):
    median_packing_sec: float | None
    """The median length of the complete New packing videos."""


class SummaryBucket(SummaryCounts):
    starts_at: Timestamp


class SummaryGroup(SummaryFigures):
    id: UUID | None
    """Null, like `name`, for the scans that were made on a desktop and have no packer."""
    name: str | None


class Summary(Schema):
    totals: SummaryFigures
    buckets: list[SummaryBucket]
    """Every hour of today, or each of the 7 days, in the account's time zone, oldest first."""
    workstations: list[SummaryGroup]
    """Most scans first, as in `packers`."""
    packers: list[SummaryGroup]


class StorageUsage(Schema):
    used_bytes: int
    """The size of the account's stored videos."""
    video_count: int
    free_bytes: int
    """Free space on the video volume, which all accounts share."""
    days_remaining: int | None
    """Until the volume is full at the recent upload rate. Null if it isn't filling up."""
    is_low: bool
