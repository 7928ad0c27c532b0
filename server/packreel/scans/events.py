from packreel.api.schemas import EmptyPayload
from packreel.database import use_autocommit
from packreel.realtime import rooms
from packreel.realtime.handlers import RecorderConnection, UserConnection, handle_event
from packreel.realtime.server import add_to_room, remove_from_room
from packreel.scans import creation, service, status
from packreel.scans.messages import DesktopScanRequest, PhoneCommand, StatusReport, StopCommand
from packreel.scans.schemas import ScanEvent


@handle_event("command")
def execute_command(connection: UserConnection, payload: PhoneCommand) -> ScanEvent:
    user, device_id, command = connection.user, connection.device_id, payload.root
    if isinstance(command, StopCommand):
        return service.stop_scan(user, device_id, command.event_id, command.command_age_ms)
    scan, _ = creation.create_phone_scan(user, device_id, command.workstation_id, command)
    return scan


@handle_event("scan")
def create_desktop_scan(connection: RecorderConnection, payload: DesktopScanRequest) -> ScanEvent:
    return creation.create_desktop_scan(connection.workstation, payload)


@handle_event("status")
def report_status(connection: RecorderConnection, payload: StatusReport) -> ScanEvent:
    use_autocommit()
    return status.report_status(connection.workstation, payload)


@handle_event("orders:subscribe")
def subscribe_to_orders(connection: UserConnection, payload: EmptyPayload) -> None:
    add_to_room(connection.socket_id, rooms.get_orders_room(connection.user.account_id))


@handle_event("orders:unsubscribe")
def unsubscribe_from_orders(connection: UserConnection, payload: EmptyPayload) -> None:
    remove_from_room(connection.socket_id, rooms.get_orders_room(connection.user.account_id))
