"""The supervisor's summary.

PostgreSQL makes one pass over the scans and returns a row for each bucket, workstation and packer
that occur together. Adding those up here is several times faster than a grouping set for each.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from itertools import chain
from statistics import median
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, RowMapping, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from packreel.accounts.calendar import get_account_time_zone, get_day_start, get_today
from packreel.accounts.models import UserRow
from packreel.database import execute_statement, match_any
from packreel.reports.schemas import (
    Summary,
    SummaryBucket,
    SummaryFigures,
    SummaryGroup,
    SummaryQuery,
)
from packreel.scans.enums import CommandType, VideoState
from packreel.scans.filters import DAY_COUNTS_BY_RANGE
from packreel.scans.models import IS_DUPLICATE, IS_MISSING_VIDEO, ScanRow
from packreel.workstations.models import WorkstationRow

HOUR = timedelta(hours=1)
IS_PACKING = match_any(ScanRow.command_type, CommandType.NEW_PACKING)
HAS_COMPLETE_VIDEO = ~ScanRow.is_partial & match_any(
    ScanRow.video_state, VideoState.AVAILABLE, VideoState.DELETED
)
COUNT_COLUMNS = [
    func.count().label("scan_count"),
    func.count().filter(IS_PACKING & ~IS_DUPLICATE).label("parcel_count"),
    func.count().filter(HAS_COMPLETE_VIDEO).label("video_count"),
    func.count().filter(IS_MISSING_VIDEO).label("missing_video_count"),
    func.count().filter(IS_DUPLICATE).label("duplicate_count"),
]
PACKING_DURATIONS = func.array_agg(ScanRow.video_duration_sec).filter(
    IS_PACKING & HAS_COMPLETE_VIDEO & ScanRow.video_duration_sec.is_not(None)
)


def build_summary(account_id: UUID, query: SummaryQuery) -> Summary:
    boundaries = list_bucket_boundaries(query, get_account_time_zone(account_id))
    rows = fetch_rows(account_id, boundaries)
    rows_by_bucket = group_rows(rows, "bucket_number")
    return Summary(
        totals=compute_figures(rows),
        buckets=[
            SummaryBucket(starts_at=starts_at, **sum_counts(rows_by_bucket[number]))
            for number, starts_at in enumerate(boundaries[:-1], start=1)
        ],
        workstations=build_groups(rows, "workstation_id", "workstation_name"),
        packers=build_groups(rows, "user_id", "user_name"),
    )


def list_bucket_boundaries(query: SummaryQuery, time_zone: ZoneInfo) -> list[datetime]:
    """Return each bucket's start, then the last one's end. A day can have 23 or 25 hours."""
    today = get_today(time_zone)
    day_offsets = range(1 - DAY_COUNTS_BY_RANGE[query.range], 2)
    midnights = [
        get_day_start(today + timedelta(days=offset), time_zone).astimezone(UTC)
        for offset in day_offsets
    ]
    if query.range != "today":
        return midnights
    start, end = midnights
    return [*(start + index * HOUR for index in range(round((end - start) / HOUR))), end]


def fetch_rows(account_id: UUID, boundaries: list[datetime]) -> Sequence[RowMapping]:
    bucket_number = func.width_bucket(
        ScanRow.created_at, literal(boundaries, ARRAY(DateTime(timezone=True)))
    ).label("bucket_number")
    keys = (bucket_number, ScanRow.workstation_id, ScanRow.user_id)
    groups = (
        select(*keys, *COUNT_COLUMNS, PACKING_DURATIONS.label("packing_durations"))
        .where(
            ScanRow.account_id == account_id,
            ScanRow.created_at >= boundaries[0],
            ScanRow.created_at < boundaries[-1],
            ~ScanRow.is_deleted,
        )
        .group_by(*keys)
        .subquery()
    )
    statement = (
        select(
            groups,
            WorkstationRow.name.label("workstation_name"),
            UserRow.display_name.label("user_name"),
        )
        .join_from(groups, WorkstationRow, WorkstationRow.id == groups.c.workstation_id)
        .outerjoin(UserRow, UserRow.id == groups.c.user_id)
    )
    return execute_statement(statement).mappings().all()


def group_rows(rows: Iterable[RowMapping], column_name: str) -> dict[Any, list[RowMapping]]:
    groups = defaultdict(list)
    for row in rows:
        groups[row[column_name]].append(row)
    return groups


def sum_counts(rows: Sequence[RowMapping]) -> dict[str, int]:
    return {column.name: sum(row[column.name] for row in rows) for column in COUNT_COLUMNS}


def compute_figures(rows: Sequence[RowMapping]) -> SummaryFigures:
    durations = list(chain.from_iterable(row["packing_durations"] or [] for row in rows))
    return SummaryFigures(
        median_packing_sec=median(durations) if durations else None, **sum_counts(rows)
    )


def build_groups(
    rows: Sequence[RowMapping], id_column: str, name_column: str
) -> list[SummaryGroup]:
    groups = [
        SummaryGroup(id=group_id, name=members[0][name_column], **dict(compute_figures(members)))
        for group_id, members in group_rows(rows, id_column).items()
    ]
    return sorted(groups, key=lambda group: (-group.scan_count, group.name or ""))
