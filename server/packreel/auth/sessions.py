"""Revocation of sessions, together with their sockets."""

from sqlalchemy import ColumnElement, delete, select

from packreel.auth.models import AuthSessionRow, UserSocketRow
from packreel.database import db
from packreel.realtime.server import disconnect_socket


def list_socket_ids(*conditions: ColumnElement[bool]) -> list[str]:
    statement = select(UserSocketRow.socket_id).join(AuthSessionRow).where(*conditions)
    return list(db.session.scalars(statement))


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions`, commit, and disconnect their sockets."""
    # The lock makes a concurrent handshake either appear in the list or fail.
    db.session.execute(select(AuthSessionRow.id).where(*conditions).with_for_update())
    socket_ids = list_socket_ids(*conditions)
    db.session.execute(delete(AuthSessionRow).where(*conditions))
    db.session.commit()
    for socket_id in socket_ids:
        disconnect_socket(socket_id)
