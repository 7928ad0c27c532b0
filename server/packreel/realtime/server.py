"""The Socket.IO server, and the operations that reach a socket in any process."""

from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask_socketio import SocketIO
from pydantic import BaseModel

NAMESPACE = "/"

socketio = SocketIO()


def disable_compression(application: WSGIApplication) -> WSGIApplication:
    """Decline per-message deflate, which costs CPU time and two zlib buffers for each socket."""

    def call_application(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return call_application


def get_server() -> Any:  # noqa: ANN401 - python-socketio has no type information.
    return socketio.server  # type: ignore[attr-defined]


def emit_event(event_name: str, payload: BaseModel, *rooms: str) -> None:
    """Send once to each socket in any of `rooms`. Call it only after the commit."""
    get_server().emit(
        event_name, payload.model_dump(mode="json"), to=list(rooms), namespace=NAMESPACE
    )


def add_to_room(socket_id: str, room: str) -> None:
    get_server().enter_room(socket_id, room, namespace=NAMESPACE)


def remove_from_room(socket_id: str, room: str) -> None:
    get_server().leave_room(socket_id, room, namespace=NAMESPACE)


def disconnect_socket(socket_id: str) -> None:
    get_server().disconnect(socket_id, namespace=NAMESPACE)
