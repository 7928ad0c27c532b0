from packreel.accounts.service import get_account
from packreel.realtime.handlers import RecorderConnection, handle_event
from packreel.scans.recovery import reconcile_recorder
from packreel.workstations.presence import record_heartbeat
from packreel.workstations.queries import get_workstation
from packreel.workstations.schemas import RecorderSession, RecorderState


@handle_event("recorder:state")
def report_recorder_state(
    connection: RecorderConnection, payload: RecorderState
) -> RecorderSession:
    workstation = connection.workstation
    record_heartbeat(workstation, connection.socket_id, payload)
    reconcile_recorder(workstation.id, payload.open_event_ids)
    return RecorderSession(
        workstation=get_workstation(workstation.account_id, workstation.id),
        account=get_account(workstation.account_id),
    )
