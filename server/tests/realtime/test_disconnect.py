from unittest.mock import Mock

from sqlalchemy.exc import OperationalError

from packreel.realtime import events
from packreel.realtime.server import NAMESPACE, get_server


def test_socket_leaves_its_rooms_while_the_database_is_down(recorder, monkeypatch):
    error = OperationalError("UPDATE", None, ConnectionError())
    monkeypatch.setattr(events, "mark_offline", Mock(side_effect=error))

    recorder.socket.disconnect()

    participants = get_server().manager.get_participants(NAMESPACE, f"recorder:{recorder.id}")
    assert list(participants) == []
