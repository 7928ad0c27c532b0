"""The socket handshake and disconnect."""

import logging

from flask import request
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from packreel.api.error_handling import convert_exception
from packreel.api.errors import UnauthorizedError
from packreel.api.schemas import EmptyPayload
from packreel.api.validation import parse_payload
from packreel.auth.models import UserSocketRow
from packreel.auth.principals import UserPrincipal
from packreel.auth.tokens import authenticate_token
from packreel.clock import get_current_time
from packreel.database import db, end_read_transaction
from packreel.pairings.queries import find_device_pairing
from packreel.realtime import rooms
from packreel.realtime.handlers import (
    Connection,
    RecorderConnection,
    UserConnection,
    get_connection,
    handle_event,
    set_connection,
)
from packreel.realtime.schemas import ServerClock, SocketHandshake
from packreel.realtime.server import add_to_room, socketio
from packreel.workstations.presence import mark_offline, mark_online

logger = logging.getLogger(__name__)


@socketio.on("connect")
def handle_connect(auth: object) -> None:
    try:
        set_connection(open_connection(request.sid, auth))  # type: ignore[attr-defined]
        end_read_transaction()
    except Exception as exception:
        error = convert_exception(exception).response
        raise HandshakeRefusedError(error.message, error.model_dump(mode="json")) from None


@socketio.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    try:
        close_connection(get_connection())
    except SQLAlchemyError as error:
        # If this handler raises, python-socketio keeps the socket in its rooms forever.
        logger.error("could not record a disconnect: %s", error)


@handle_event("clock")
def get_clock(connection: Connection, payload: EmptyPayload) -> ServerClock:
    return ServerClock(server_time=get_current_time())


def open_connection(socket_id: str, auth: object) -> Connection:
    if not isinstance(auth, dict) or not auth.get("token"):
        raise UnauthorizedError
    handshake = parse_payload(SocketHandshake, auth)
    principal = authenticate_token(handshake.token)
    add_to_room(socket_id, rooms.get_account_room(principal.account_id))
    if isinstance(principal, UserPrincipal):
        return open_user_connection(socket_id, principal, handshake.device_id)
    add_to_room(socket_id, rooms.get_recorder_room(principal.id))
    mark_online(principal, socket_id)
    return RecorderConnection(socket_id, principal)


def open_user_connection(
    socket_id: str, user: UserPrincipal, device_id: str | None
) -> UserConnection:
    # Committed before the pairing is read, so that a concurrent pairing finds this socket.
    db.session.add(
        UserSocketRow(socket_id=socket_id, session_id=user.session_id, device_id=device_id)
    )
    db.session.commit()
    add_to_room(socket_id, rooms.get_user_room(user.id))
    if device_id is not None:
        add_to_room(socket_id, rooms.get_device_room(user.id, device_id))
        if pairing := find_device_pairing(user, device_id):
            add_to_room(socket_id, rooms.get_phones_room(pairing.workstation_id))
    return UserConnection(socket_id, user, device_id)


def close_connection(connection: Connection | None) -> None:
    match connection:
        case RecorderConnection(socket_id, workstation):
            mark_offline(workstation.id, socket_id)
        case UserConnection(socket_id):
            db.session.execute(delete(UserSocketRow).filter_by(socket_id=socket_id))
            db.session.commit()
