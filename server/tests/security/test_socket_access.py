"""Sends every socket event as every kind of caller, with the first account's ids."""

from uuid import uuid4

import pytest

from packreel.realtime.server import get_server
from tests.support.scenario import CODE

OK, REFUSED, FORBIDDEN, MISSING = "ok", "handshake refused", "forbidden", "not_found"

# fmt: off
EXPECTED_OUTCOMES = {
    #                                        other account
    #                      anon     temp     desk       super      desk       packer     super
    "clock":              (REFUSED, REFUSED, OK,        OK,        OK,        OK,        OK),
    "command":            (REFUSED, REFUSED, FORBIDDEN, MISSING,   FORBIDDEN, OK,        OK),
    "orders:subscribe":   (REFUSED, REFUSED, FORBIDDEN, OK,        FORBIDDEN, OK,        OK),
    "orders:unsubscribe": (REFUSED, REFUSED, FORBIDDEN, OK,        FORBIDDEN, OK,        OK),
    "live:start":         (REFUSED, REFUSED, FORBIDDEN, MISSING,   FORBIDDEN, OK,        MISSING),
    "live:answer":        (REFUSED, REFUSED, MISSING,   FORBIDDEN, OK,        FORBIDDEN, FORBIDDEN),
    "live:state":         (REFUSED, REFUSED, MISSING,   MISSING,   OK,        OK,        MISSING),
    "recorder:state":     (REFUSED, REFUSED, OK,        FORBIDDEN, OK,        FORBIDDEN, FORBIDDEN),
    "scan":               (REFUSED, REFUSED, OK,        FORBIDDEN, OK,        FORBIDDEN, FORBIDDEN),
    "status":             (REFUSED, REFUSED, MISSING,   FORBIDDEN, OK,        FORBIDDEN, FORBIDDEN),
}
# fmt: on


def build_payload(event_name, scenario):
    label_scan = {"eventId": str(uuid4()), "code": CODE, "commandType": "refund"}
    builders = {
        "command": lambda: {
            **label_scan,
            "type": "scan",
            "workstationId": scenario.recorder.id,
            "sentAt": "2027-01-11T03:00:00.000Z",
        },
        "live:answer": lambda: {"sessionId": scenario.live_session["id"], "sdp": "v=0"},
        "live:start": lambda: {"sessionId": scenario.live_session["id"], "sdp": "v=0"},
        "live:state": lambda: {"sessionId": scenario.live_session["id"], "state": "live"},
        "recorder:state": lambda: {"openEventIds": []},
        "scan": lambda: label_scan,
        "status": lambda: {"eventId": scenario.pending_scan["id"], "status": "recording"},
    }
    return builders.get(event_name, dict)()


def send_event(event_name, scenario, caller):
    if caller.socket is None:
        caller.connect()
    if not caller.socket.is_connected():
        return REFUSED
    acknowledgement = caller.emit(event_name, build_payload(event_name, scenario))
    return OK if acknowledgement["ok"] else acknowledgement["error"]["code"]


def test_table_has_every_event(app):
    assert set(EXPECTED_OUTCOMES) == set(get_server().handlers["/"]) - {"connect", "disconnect"}


@pytest.mark.parametrize("event_name", EXPECTED_OUTCOMES)
def test_event_admits_only_its_callers(event_name, scenario, callers):
    outcomes = {name: send_event(event_name, scenario, caller) for name, caller in callers.items()}

    assert outcomes == dict(zip(callers, EXPECTED_OUTCOMES[event_name], strict=True))


def test_other_account_receives_none_of_the_first_ones_events(scenario, other_warehouse):
    listener = other_warehouse.supervisor.connect()
    listener.emit("orders:subscribe")

    scenario.recorder.report_status(scenario.pending_scan, "recording")
    scenario.recorder.report_state(fault="camera_frozen")

    assert listener.socket.get_received() == []
