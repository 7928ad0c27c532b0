"""Statements that change scans and return them in their API shape, in one round trip."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Insert,
    Select,
    Update,
    bindparam,
    insert,
    select,
    update,
)

from packreel.clock import get_current_time
from packreel.database import advance_timestamp, db
from packreel.scans.models import ScanRow, ScanStatusChangeRow
from packreel.scans.notifications import notify_scan_changed
from packreel.scans.schemas import ScanEvent
from packreel.scans.views import fetch_scan_events, select_scan_events

NOW = bindparam("now", type_=DateTime(timezone=True))
OCCURRED_AT = bindparam("occurred_at", type_=DateTime(timezone=True))


def build_update(*conditions: ColumnElement[bool], **values: object) -> Update:
    updated_at = advance_timestamp(ScanRow.updated_at, NOW)
    return update(ScanRow).where(*conditions).values(updated_at=updated_at, **values)


def select_changed_scans(statement: Update) -> Select[Any]:
    return select_scan_events(statement.returning(*ScanRow.__table__.c).cte("changed_scans"))


def select_with_timeline_entry(statement: Insert | Update) -> Select[Any]:
    """Also append each changed scan's status to its timeline, at the `occurred_at` parameter."""
    changed_scans = statement.returning(*ScanRow.__table__.c).cte("changed_scans")
    timeline_entries = insert(ScanStatusChangeRow).from_select(
        ["scan_id", "status", "failure_reason", "occurred_at"],
        select(
            changed_scans.c.id, changed_scans.c.status, changed_scans.c.failure_reason, OCCURRED_AT
        ),
    )
    return select_scan_events(changed_scans).add_cte(timeline_entries.cte("timeline_entries"))


def commit_changes(statement: Select[Any], **parameters: object) -> list[ScanEvent]:
    """Run a statement from this module, commit, and announce each changed scan."""
    scans = fetch_scan_events(statement, now=get_current_time(), **parameters)
    db.session.commit()
    for scan in scans:
        notify_scan_changed(scan)
    return scans


def update_scans(*conditions: ColumnElement[bool], **values: object) -> list[ScanEvent]:
    """Change fields other than `status`, commit, and announce each changed scan."""
    return commit_changes(select_changed_scans(build_update(*conditions, **values)))
