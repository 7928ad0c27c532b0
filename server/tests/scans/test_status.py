import pytest


@pytest.fixture
def scan(phone):
    return phone.create_scan()


def test_timeline_lists_each_status_in_order(phone, recorder, scan):
    for status in ["acknowledged", "recording", "stopped", "saved"]:
        recorder.report_status(scan, status)

    statuses = [entry["status"] for entry in phone.get_scan(scan)["timeline"]]

    assert statuses == ["pending", "acknowledged", "recording", "stopped", "saved"]


def test_timeline_shows_the_receipt_that_recording_implies(phone, recorder, scan):
    recorder.report_status(scan, "recording")

    statuses = [entry["status"] for entry in phone.get_scan(scan)["timeline"]]

    assert statuses == ["pending", "acknowledged", "recording"]


def test_phone_receives_the_status_and_duration(phone, recorder, scan):
    recorder.report_status(scan, "saved", videoDurationSec=42)

    [update] = phone.get_events("status")

    assert (update["status"], update["videoDurationSec"]) == ("saved", 42)


@pytest.mark.parametrize(
    ("current_status", "stale_status"),
    [("recording", "acknowledged"), ("stopped", "recording"), ("saved", "failed")],
)
def test_status_never_moves_back(recorder, scan, current_status, stale_status):
    recorder.report_status(scan, current_status)

    assert recorder.report_status(scan, stale_status)["result"]["status"] == current_status


def test_failure_reported_by_the_recorder_is_final(recorder, scan):
    recorder.report_status(scan, "failed", error="camera_unavailable")

    result = recorder.report_status(scan, "recording")["result"]

    assert (result["status"], result["failureReason"]) == ("failed", "camera_unavailable")


def test_updated_at_increases_within_one_millisecond(recorder, scan):
    assert recorder.report_status(scan, "recording")["result"]["updatedAt"] > scan["updatedAt"]


def test_queued_report_keeps_its_own_time(phone, recorder, scan, clock):
    clock.shift(9)

    recorder.report_status(scan, "recording", statusAgeMs=8000)

    assert phone.get_scan(scan)["timeline"][-1]["occurredAt"] == "2027-01-11T03:00:01.000Z"


def test_another_workstation_cannot_report_the_scan(warehouse, scan):
    other_recorder = warehouse.add_workstation("Packing desk 2").connect()

    assert other_recorder.report_status(scan, "saved")["error"]["code"] == "not_found"


def test_acceptance_check_6_stop_moves_a_recording_to_stopped(phone, recorder, scan):
    recorder.report_status(scan, "recording")

    assert phone.stop_scan(scan).json["status"] == "stopped"


def test_stop_reaches_the_recorder_with_the_time_it_was_pressed(phone, recorder, scan, clock):
    recorder.report_status(scan, "recording")
    clock.shift(40)

    phone.stop_scan(scan, age_ms=10_000)

    command = recorder.get_events("command")[-1]
    assert (command["type"], command["stoppedAt"]) == ("stop", "2027-01-11T03:00:30.000Z")


def test_repeated_stop_changes_nothing(phone, scan, clock):
    first_response = phone.stop_scan(scan)
    clock.shift(1)

    assert phone.stop_scan(scan).json == first_response.json


def test_stop_is_never_earlier_than_its_scan(phone, scan):
    assert phone.stop_scan(scan, age_ms=3000).json["stoppedAt"] == scan["createdAt"]


def test_stop_leaves_a_saved_scan_unchanged(phone, recorder, scan):
    saved_scan = recorder.report_status(scan, "saved")["result"]

    assert phone.stop_scan(scan).json == saved_scan


def test_unpaired_user_cannot_stop_another_users_scan(supervisor, scan):
    assert supervisor.stop_scan(scan).status_code == 403


def test_deleted_scan_leaves_the_list(phone, scan):
    phone.http.delete(f"/scans/{scan['id']}")

    assert phone.list_codes() == []


def test_acknowledged_scan_cannot_be_deleted(phone, recorder, scan):
    recorder.report_status(scan, "acknowledged")

    assert phone.http.delete(f"/scans/{scan['id']}").status_code == 409


def test_another_users_scan_cannot_be_deleted(supervisor, scan):
    assert supervisor.http.delete(f"/scans/{scan['id']}").status_code == 403


def test_retry_does_not_restore_a_deleted_scan(phone, scan):
    phone.http.delete(f"/scans/{scan['id']}")

    assert phone.post_scan(eventId=scan["id"]).json["isDeleted"] is True


def test_recording_restores_a_deleted_scan(phone, recorder, scan):
    phone.http.delete(f"/scans/{scan['id']}")

    assert recorder.report_status(scan, "recording")["result"]["isDeleted"] is False
