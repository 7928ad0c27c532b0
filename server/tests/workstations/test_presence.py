from unittest.mock import Mock

from packreel.scans.tasks import sweep_scans
from packreel.workstations import presence


def get_workstation(phone):
    return phone.get_session()["pairing"]["workstation"]


def test_connected_recorder_is_online(phone):
    assert get_workstation(phone)["online"] is True


def test_phone_is_told_when_the_recorder_disconnects(phone, recorder):
    recorder.socket.disconnect()

    assert [workstation["online"] for workstation in phone.get_events("workstation")] == [False]


def test_new_socket_replaces_the_previous_one(phone, recorder):
    previous_socket = recorder.socket

    recorder.connect()

    assert not previous_socket.is_connected()
    assert get_workstation(phone)["online"] is True


def test_late_heartbeat_of_a_replaced_socket_leaves_the_recorder_online(
    phone, recorder, monkeypatch
):
    monkeypatch.setattr(presence, "disconnect_socket", Mock())
    previous_socket = recorder.socket
    recorder.connect()

    previous_socket.emit("recorder:state", {"openEventIds": []})
    previous_socket.disconnect()

    assert get_workstation(phone)["online"] is True


def test_recorder_without_heartbeats_goes_offline(phone, clock):
    clock.shift(151)

    sweep_scans()

    assert get_workstation(phone)["online"] is False


def test_phone_is_told_about_a_camera_fault(phone, recorder):
    recorder.report_state(fault="camera_frozen")

    assert [item["fault"] for item in phone.get_events("workstation")] == ["camera_frozen"]


def test_unchanged_heartbeat_is_not_broadcast(phone, recorder):
    recorder.report_state()

    assert phone.get_events("workstation") == []


def test_workstation_is_recording_while_one_of_its_scans_is(phone, recorder):
    recorder.report_status(phone.create_scan(), "recording")

    assert get_workstation(phone)["recording"] is True


def test_new_token_revokes_the_previous_one(supervisor, recorder):
    supervisor.http.post(f"/workstations/{recorder.id}/token")

    assert recorder.http.post("/check-in-codes").status_code == 401
    assert not recorder.socket.is_connected()
