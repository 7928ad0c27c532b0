"""Changes to a workstation, and their announcement."""

from sqlalchemy import ColumnElement, update

from packreel.clock import get_current_time
from packreel.database import advance_timestamp, db, execute_statement
from packreel.realtime import rooms
from packreel.realtime.server import emit_event
from packreel.workstations.models import WorkstationRow
from packreel.workstations.queries import get_workstation
from packreel.workstations.schemas import Workstation


def update_workstations(*conditions: ColumnElement[bool], **values: object) -> list[Workstation]:
    """Update the matching workstations, commit, and announce each one.

    Without `values` it announces a change elsewhere, such as a check-in.
    """
    updated_at = advance_timestamp(WorkstationRow.updated_at, get_current_time())
    statement = (
        update(WorkstationRow)
        .where(*conditions)
        .values(updated_at=updated_at, **values)
        .returning(WorkstationRow.account_id, WorkstationRow.id)
    )
    rows = execute_statement(statement).all()
    workstations = [get_workstation(row.account_id, row.id) for row in rows]
    db.session.commit()
    for workstation in workstations:
        emit_event(
            "workstation",
            workstation,
            rooms.get_recorder_room(workstation.id),
            rooms.get_phones_room(workstation.id),
            rooms.get_orders_room(workstation.account_id),
        )
    return workstations
