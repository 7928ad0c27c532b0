from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode, NotFoundError
from packreel.auth.principals import UserPrincipal, WorkstationPrincipal
from packreel.clock import get_current_time
from packreel.database import acquire_transaction_lock, db, match_any
from packreel.live.enums import LiveState
from packreel.live.models import LiveSessionRow
from packreel.live.schemas import (
    LiveDescription,
    LiveOffer,
    LiveSession,
    LiveStateReport,
    NewLiveSession,
)
from packreel.pairings.models import PairingRow
from packreel.pairings.queries import find_device_pairing
from packreel.realtime import rooms
from packreel.realtime.server import emit_event
from packreel.settings import get_settings

# A streaming phone repeats its `live` report every 20 s.
REPORT_TIMEOUT = timedelta(seconds=60)

IS_OPEN = match_any(LiveSessionRow.state, LiveState.CONNECTING, LiveState.LIVE)
IS_CONNECTING = (LiveSessionRow.state == LiveState.CONNECTING) & PairingRow.active


def match_phone(user: UserPrincipal, device_id: str | None) -> ColumnElement[bool]:
    return (PairingRow.user_id == user.id) & (PairingRow.device_id == device_id)


def match_recorder(workstation: WorkstationPrincipal) -> ColumnElement[bool]:
    return PairingRow.workstation_id == workstation.id


def create_session(user: UserPrincipal, device_id: str) -> NewLiveSession:
    """Open a session for the device's pairing, replacing its previous one."""
    pairing = find_device_pairing(user, device_id)
    if pairing is None:
        raise ApiError(409, ErrorCode.NOT_PAIRED, f"device {device_id} has no active pairing")
    if not pairing.workstation.online:
        message = f"workstation {pairing.workstation_id} is offline"
        raise ApiError(409, ErrorCode.DESKTOP_UNREACHABLE, message)

    acquire_transaction_lock(f"live:{pairing.id}")
    replaced_rows = update_open_sessions(LiveState.OFF, LiveSessionRow.pairing_id == pairing.id)
    row = LiveSessionRow(pairing_id=pairing.id)
    db.session.add(row)
    db.session.commit()
    notify_peers(replaced_rows)
    return NewLiveSession(
        **dict(LiveSession.model_validate(row)), ice_servers=get_settings().live_ice_servers
    )


def relay_offer(is_caller: ColumnElement[bool], offer: LiveDescription) -> None:
    _, pairing = get_session(offer.session_id, is_caller, IS_CONNECTING)
    payload = LiveOffer(
        **dict(offer),
        user_name=db.session.get_one(UserRow, pairing.user_id).display_name,
        ice_servers=get_settings().live_ice_servers,
    )
    emit_event("live:start", payload, rooms.get_recorder_room(pairing.workstation_id))


def relay_answer(is_caller: ColumnElement[bool], answer: LiveDescription) -> None:
    _, pairing = get_session(answer.session_id, is_caller, IS_CONNECTING)
    emit_event("live:answer", answer, rooms.get_device_room(pairing.user_id, pairing.device_id))


def report_state(is_caller: ColumnElement[bool], report: LiveStateReport) -> LiveSession:
    """Apply the report unless the session has ended, and return the session as it now is."""
    row, pairing = get_session(report.session_id, is_caller)
    previous_state = row.state
    state = report.state if pairing.active else LiveState.OFF
    updated_rows = update_open_sessions(state, LiveSessionRow.id == row.id)
    db.session.commit()
    if state is not previous_state:
        notify_peers(updated_rows)
    return LiveSession.model_validate(row)


def expire_sessions() -> None:
    """Fail the sessions whose phone has stopped reporting, and close those that were unpaired."""
    is_stale = LiveSessionRow.updated_at < get_current_time() - REPORT_TIMEOUT
    is_unpaired = (LiveSessionRow.pairing_id == PairingRow.id) & ~PairingRow.active
    rows = [
        *update_open_sessions(LiveState.OFF, is_unpaired),
        *update_open_sessions(LiveState.FAILED, is_stale),
    ]
    db.session.commit()
    notify_peers(rows)


def get_session(
    session_id: UUID, *conditions: ColumnElement[bool]
) -> tuple[LiveSessionRow, PairingRow]:
    statement = select(LiveSessionRow, PairingRow).join(PairingRow)
    result = db.session.execute(statement.where(LiveSessionRow.id == session_id, *conditions))
    if found := result.first():
        row, pairing = found
        return row, pairing
    raise NotFoundError("live session", session_id)


def update_open_sessions(
    state: LiveState, condition: ColumnElement[bool]
) -> Sequence[LiveSessionRow]:
    now = get_current_time()
    statement = update(LiveSessionRow).where(IS_OPEN, condition).values(state=state, updated_at=now)
    if state is LiveState.LIVE:
        statement = statement.values(started_at=func.coalesce(LiveSessionRow.started_at, now))
    return db.session.scalars(statement.returning(LiveSessionRow)).all()


def notify_peers(rows: Sequence[LiveSessionRow]) -> None:
    for row in rows:
        pairing = db.session.get_one(PairingRow, row.pairing_id)
        emit_event(
            "live:state",
            LiveSession.model_validate(row),
            rooms.get_device_room(pairing.user_id, pairing.device_id),
            rooms.get_recorder_room(pairing.workstation_id),
        )
