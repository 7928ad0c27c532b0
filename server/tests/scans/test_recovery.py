import pytest

from packreel.scans.tasks import sweep_scans


@pytest.fixture
def sweep_after(clock):
    def shift_and_sweep(seconds):
        clock.shift(seconds)
        sweep_scans()

    return shift_and_sweep


@pytest.fixture
def scan(phone, recorder):
    scan = phone.create_scan()
    recorder.clear_events()
    return scan


def list_command_types(recorder):
    return [command["type"] for command in recorder.get_events("command")]


def test_acceptance_check_7_unacknowledged_scan_fails_after_10_seconds(phone, scan, sweep_after):
    sweep_after(10)

    [update] = phone.get_events("status")

    assert (update["status"], update["error"]) == ("failed", "desktop_no_response")


def test_timeout_starts_when_the_scan_reaches_the_server(phone, sweep_after):
    queued_scan = phone.create_scan(commandAgeMs=90_000)

    sweep_after(9)

    assert phone.get_scan(queued_scan)["status"] == "pending"


def test_unacknowledged_scan_is_redelivered(recorder, scan, sweep_after):
    sweep_after(1)

    assert list_command_types(recorder) == ["scan"]


def test_acknowledged_scan_is_not_redelivered(recorder, scan, sweep_after):
    recorder.report_status(scan, "acknowledged")

    sweep_after(1)

    assert list_command_types(recorder) == []


def test_deleted_scan_is_not_redelivered(phone, recorder, scan, sweep_after):
    phone.http.delete(f"/scans/{scan['id']}")

    sweep_after(1)

    assert list_command_types(recorder) == []


def test_missed_stop_is_redelivered_when_the_recorder_returns(phone, recorder, scan, clock):
    recorder.report_status(scan, "recording")
    recorder.socket.disconnect()
    phone.stop_scan(scan)
    clock.shift(20)

    recorder.connect().report_state(openEventIds=[scan["id"]])

    assert list_command_types(recorder) == ["stop"]


def test_late_recording_replaces_the_timeout(recorder, scan, sweep_after):
    sweep_after(10)

    result = recorder.report_status(scan, "recording")["result"]

    assert (result["status"], result["failureReason"]) == ("recording", None)


def test_recording_fails_once_the_workstation_has_been_offline_for_30_seconds(
    phone, recorder, scan, sweep_after
):
    recorder.report_status(scan, "recording")
    recorder.socket.disconnect()

    sweep_after(30)

    assert phone.get_scan(scan)["failureReason"] == "desktop_disconnected"


def test_scan_that_the_recorder_no_longer_lists_fails(phone, recorder, scan, clock):
    recorder.report_status(scan, "recording")
    clock.shift(30)

    recorder.report_state(openEventIds=[])

    assert phone.get_scan(scan)["failureReason"] == "desktop_disconnected"


def test_scan_that_the_recorder_lists_keeps_recording(phone, recorder, scan, clock):
    recorder.report_status(scan, "recording")
    clock.shift(30)

    recorder.report_state(openEventIds=[scan["id"]])

    assert phone.get_scan(scan)["status"] == "recording"
