"""Registers socket handlers that validate their payload and always acknowledge."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar, cast, get_type_hints

from flask import Flask, request
from pydantic import BaseModel

from packreel.api.error_handling import convert_exception
from packreel.api.errors import ForbiddenError, UnauthorizedError
from packreel.api.validation import parse_payload
from packreel.auth.principals import UserPrincipal, WorkstationPrincipal
from packreel.database import end_read_transaction
from packreel.realtime.server import get_server

CONNECTION_KEY = "packreel.connection"

Handler = TypeVar("Handler", bound=Callable[..., BaseModel | None])


@dataclass(frozen=True)
class UserConnection:
    socket_id: str
    user: UserPrincipal
    device_id: str | None


@dataclass(frozen=True)
class RecorderConnection:
    socket_id: str
    workstation: WorkstationPrincipal


Connection = UserConnection | RecorderConnection

handlers: dict[str, tuple[Callable[..., BaseModel | None], type]] = {}
"""The handler of each client event, and the type of connection that may send it."""

payload_schemas: dict[str, type[BaseModel]] = {}
"""The payload schema of each client event, by event name."""

result_schemas: dict[str, type[BaseModel]] = {}
"""The result schema of each client event that has one, by event name."""


def get_connection() -> Connection | None:
    """Return None until the socket's handshake has succeeded."""
    return cast(Connection | None, request.environ.get(CONNECTION_KEY))


def set_connection(connection: Connection) -> None:
    request.environ[CONNECTION_KEY] = connection


def handle_event(event_name: str) -> Callable[[Handler], Handler]:
    """Declare `handler(connection, payload)`.

    The annotation of `connection` says who may send the event, and that of `payload` validates it.
    """

    def declare_handler(handler: Handler) -> Handler:
        annotations = get_type_hints(handler)
        handlers[event_name] = (handler, annotations["connection"])
        payload_schemas[event_name] = annotations["payload"]
        if annotations["return"] is not type(None):
            result_schemas[event_name] = annotations["return"]
        return handler

    return declare_handler


def register_handlers(app: Flask) -> None:
    """Register on python-socketio itself: Flask-SocketIO would build a request for each event."""
    for event_name in handlers:
        get_server().on(event_name, partial(acknowledge_event, app, event_name))


def acknowledge_event(
    app: Flask, event_name: str, socket_id: str, *arguments: object
) -> dict[str, Any]:
    with app.app_context():
        try:
            result = call_handler(event_name, socket_id, arguments[0] if arguments else {})
            end_read_transaction()
        except Exception as exception:
            error = convert_exception(exception).response
            return {"ok": False, "error": error.model_dump(mode="json")}
    return {"ok": True, "result": result.model_dump(mode="json") if result else None}


def call_handler(event_name: str, socket_id: str, payload: object) -> BaseModel | None:
    handler, connection_type = handlers[event_name]
    connection = (get_server().get_environ(socket_id) or {}).get(CONNECTION_KEY)
    if connection is None:
        raise UnauthorizedError
    if not isinstance(connection, connection_type):
        raise ForbiddenError(f"this caller may not send {event_name}")
    return handler(connection, parse_payload(payload_schemas[event_name], payload))
