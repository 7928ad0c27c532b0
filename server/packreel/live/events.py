from packreel.live import service
from packreel.live.schemas import LiveDescription, LiveSession, LiveStateReport
from packreel.realtime.handlers import Connection, RecorderConnection, UserConnection, handle_event


@handle_event("live:start")
def relay_offer(connection: UserConnection, payload: LiveDescription) -> None:
    service.relay_offer(service.match_phone(connection.user, connection.device_id), payload)


@handle_event("live:answer")
def relay_answer(connection: RecorderConnection, payload: LiveDescription) -> None:
    service.relay_answer(service.match_recorder(connection.workstation), payload)


@handle_event("live:state")
def report_state(connection: Connection, payload: LiveStateReport) -> LiveSession:
    if isinstance(connection, RecorderConnection):
        return service.report_state(service.match_recorder(connection.workstation), payload)
    return service.report_state(service.match_phone(connection.user, connection.device_id), payload)
