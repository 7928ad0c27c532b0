"""Translates a `ScanFilter` to SQL conditions."""

import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func

from packreel.accounts.calendar import get_account_time_zone, get_day_start, get_today
from packreel.scans.codes import get_code_key, normalize_code
from packreel.scans.models import IS_DUPLICATE, IS_MISSING_VIDEO, ScanRow
from packreel.scans.schemas import ScanFilter

# The trigram index needs 3 characters, with a letter or digit after the first. Any other
# substring would read every scan, so it is matched as a prefix.
INDEXED_SUBSTRING = re.compile(r"(?=...).+[A-Z0-9]")
INDEXED_TAIL_LENGTH = 7
DAY_COUNTS_BY_RANGE = {"today": 1, "7d": 7}


def build_search_condition(search_key: str) -> ColumnElement[bool]:
    # Carriers' prefixes are shared by most codes, so the index is asked only for the tail.
    tail = search_key[-INDEXED_TAIL_LENGTH:]
    if not INDEXED_SUBSTRING.match(tail):
        return ScanRow.code_key.startswith(search_key, autoescape=True)
    contains_tail = ScanRow.code_key.contains(tail, autoescape=True)
    if tail == search_key:
        return contains_tail
    return contains_tail & (func.strpos(ScanRow.code_key, search_key) > 0)


def build_conditions(account_id: UUID, scan_filter: ScanFilter) -> list[ColumnElement[bool]]:
    conditions = [ScanRow.account_id == account_id, ~ScanRow.is_deleted]
    search_key = get_code_key(normalize_code(scan_filter.q or ""))
    if search_key:
        conditions.append(build_search_condition(search_key))
    if scan_filter.type:
        conditions.append(ScanRow.command_type == scan_filter.type)
    if scan_filter.workstation_id:
        conditions.append(ScanRow.workstation_id == scan_filter.workstation_id)
    if scan_filter.user_id:
        conditions.append(ScanRow.user_id == scan_filter.user_id)
    if scan_filter.dup:
        conditions.append(IS_DUPLICATE)
    if scan_filter.no_video:
        conditions.append(IS_MISSING_VIDEO)

    time_zone = get_account_time_zone(account_id)
    if scan_filter.range and not search_key:
        day_count = DAY_COUNTS_BY_RANGE[scan_filter.range]
        first_day = get_today(time_zone) - timedelta(days=day_count - 1)
        conditions.append(ScanRow.created_at >= get_day_start(first_day, time_zone))
    if scan_filter.start_date:
        conditions.append(ScanRow.created_at >= get_day_start(scan_filter.start_date, time_zone))
    if scan_filter.end_date:
        next_day = scan_filter.end_date + timedelta(days=1)
        conditions.append(ScanRow.created_at < get_day_start(next_day, time_zone))
    return conditions
