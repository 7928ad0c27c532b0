"""The supervisor's summary.

PostgreSQL makes one pass over the scans and returns a row for each bucket, workstation and packer
that occur together. Adding those up here is several times faster than a grouping set for each.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from itertools import chain, repeat
from statistics import median
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, Select, Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import NullType

from packreel.accounts.calendar import get_account_time_zone, get_day_start, get_today
from packreel.accounts.models import UserRow
from packreel.database import db, execute_statement, match_any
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
COUNT_NAMES = [column.name for column in COUNT_COLUMNS]
# With no type, SQLAlchemy skips its own conversion of each element.
PACKING_DURATIONS = func.array_agg(ScanRow.video_duration_sec, type_=NullType()).filter(
    IS_PACKING & HAS_COMPLETE_VIDEO & ScanRow.video_duration_sec.is_not(None)
)
# The planner expects a group for each scan, so it would sort them on disk and compile the query,
# which takes 2.5 times as long. The settings end with the transaction.
PREFER_HASH_AGGREGATE = select(
    func.set_config("enable_sort", "off", True),
    func.set_config("jit", "off", True),
    func.set_config("work_mem", "64MB", True),
)


class GroupRow(NamedTuple):
    bucket_number: int
    workstation_id: str
    user_id: str | None
    packing_durations: list[int]
    # In the order of `COUNT_COLUMNS`.
    counts: list[int]


def build_summary(account_id: UUID, query: SummaryQuery) -> Summary:
    boundaries = list_bucket_boundaries(query, get_account_time_zone(account_id))
    rows = fetch_rows(account_id, boundaries)
    rows_by_bucket = group_rows(rows, "bucket_number")
    workstation_names = select(WorkstationRow.id.cast(Text), WorkstationRow.name).where(
        WorkstationRow.account_id == account_id
    )
    user_names = select(UserRow.id.cast(Text), UserRow.display_name).where(
        UserRow.account_id == account_id
    )
    return Summary(
        totals=SummaryFigures(**compute_figures(rows)),
        buckets=[
            SummaryBucket(starts_at=starts_at, **sum_counts(rows_by_bucket[number]))
            for number, starts_at in enumerate(boundaries[:-1], start=1)
        ],
        workstations=build_groups(rows, "workstation_id", workstation_names),
        packers=build_groups(rows, "user_id", user_names),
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


def fetch_rows(account_id: UUID, boundaries: list[datetime]) -> Sequence[GroupRow]:
    bucket_number = func.width_bucket(
        ScanRow.created_at, literal(boundaries, ARRAY(DateTime(timezone=True)))
    ).label("bucket_number")
    statement = (
        select(
            bucket_number,
            # Text is much cheaper to parse and hash in Python than a UUID.
            ScanRow.workstation_id.cast(Text),
            ScanRow.user_id.cast(Text),
            PACKING_DURATIONS,
            *COUNT_COLUMNS,
        )
        .where(
            ScanRow.account_id == account_id,
            ScanRow.created_at >= boundaries[0],
            ScanRow.created_at < boundaries[-1],
            ~ScanRow.is_deleted,
        )
        .group_by(bucket_number, ScanRow.workstation_id, ScanRow.user_id)
    )
    execute_statement(PREFER_HASH_AGGREGATE)
    rows: Sequence[Sequence[Any]] = execute_statement(statement).all()
    return [
        GroupRow(number, workstation_id, user_id, durations or [], counts)
        for number, workstation_id, user_id, durations, *counts in rows
    ]


def group_rows(rows: Iterable[GroupRow], column_name: str) -> dict[Any, list[GroupRow]]:
    groups = defaultdict(list)
    for row in rows:
        groups[getattr(row, column_name)].append(row)
    return groups


def sum_counts(rows: Sequence[GroupRow]) -> dict[str, Any]:
    columns = zip(*(row.counts for row in rows), strict=True)
    totals = map(sum, columns) if rows else repeat(0)
    return dict(zip(COUNT_NAMES, totals, strict=False))


def compute_figures(rows: Sequence[GroupRow]) -> dict[str, Any]:
    durations = list(chain.from_iterable(row.packing_durations for row in rows))
    return sum_counts(rows) | {"median_packing_sec": median(durations) if durations else None}


def build_groups(
    rows: Sequence[GroupRow], id_column: str, select_names: Select[str, str]
) -> list[SummaryGroup]:
    names = dict(db.session.execute(select_names).all())
    groups = [
        SummaryGroup(id=group_id, name=names.get(group_id), **compute_figures(members))
        for group_id, members in group_rows(rows, id_column).items()
    ]
    return sorted(groups, key=lambda group: (-group.scan_count, group.name or ""))
