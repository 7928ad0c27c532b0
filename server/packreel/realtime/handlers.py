"""Registers socket handlers that validate their payload and always acknowledge."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, cast, get_type_hints

from flask import request
from pydantic import BaseModel

from packreel.api.error_handling import convert_exception
from packreel.api.errors import ForbiddenError, UnauthorizedError
from packreel.auth.principals import UserPrincipal, WorkstationPrincipal
from packreel.realtime.server import socketio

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
    """Register `handler(connection, payload)`.

    The annotation of `connection` says who may send the event, and that of `payload` validates it.
    """

    def register_handler(handler: Handler) -> Handler:
        annotations = get_type_hints(handler)
        payload_schemas[event_name] = annotations["payload"]
        if annotations["return"] is not type(None):
            result_schemas[event_name] = annotations["return"]

        def call_handler(payload: object) -> BaseModel | None:
            connection = get_connection()
            if connection is None:
                raise UnauthorizedError
            if not isinstance(connection, annotations["connection"]):
                raise ForbiddenError(f"this caller may not send {event_name}")
            return handler(connection, payload_schemas[event_name].model_validate(payload))

        def acknowledge_event(*arguments: object) -> dict[str, Any]:
            try:
                result = call_handler(arguments[0] if arguments else {})
            except Exception as exception:
                error = convert_exception(exception).response
                return {"ok": False, "error": error.model_dump(mode="json")}
            return {"ok": True, "result": result.model_dump(mode="json") if result else None}

        socketio.on(event_name)(acknowledge_event)
        return handler

    return register_handler
