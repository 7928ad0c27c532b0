from uuid import uuid4

import pytest


def test_scan_is_dispatched_to_the_recorder(phone, recorder):
    scan = phone.create_scan("A1")

    [command] = recorder.get_events("command")

    assert (command["type"], command["eventId"], command["code"]) == ("scan", scan["id"], "A1")


def test_socket_command_creates_the_scan(phone, recorder):
    command = {
        "type": "scan",
        "eventId": str(uuid4()),
        "workstationId": recorder.id,
        "code": "A1",
        "commandType": "refund",
        "sentAt": "2027-01-11T03:00:00.000Z",
    }

    assert phone.emit("command", command)["result"]["status"] == "pending"


def test_malformed_socket_command_is_acknowledged_with_an_error(phone):
    assert phone.emit("command", {"type": "scan"})["error"]["code"] == "validation_failed"


def test_retry_returns_the_existing_scan(phone):
    scan = phone.create_scan()

    response = phone.post_scan(eventId=scan["id"])

    assert (response.status_code, response.json) == (200, scan)


def test_retry_is_not_dispatched_again(phone, recorder):
    phone.post_scan(eventId=phone.create_scan()["id"])

    assert len(recorder.get_events("command")) == 1


@pytest.mark.parametrize("change", [{"code": "OTHER"}, {"commandType": "refund"}])
def test_event_id_reused_for_another_scan_conflicts(phone, change):
    assert phone.post_scan(eventId=phone.create_scan()["id"], **change).status_code == 409


def test_event_id_of_another_sender_conflicts(phone, supervisor, recorder):
    response = supervisor.pair(recorder).post_scan(eventId=phone.create_scan()["id"])

    assert response.status_code == 409


@pytest.mark.parametrize("code", ["A" * 65, "   ", "\x00"])
def test_invalid_code_is_refused(phone, code):
    response = phone.post_scan(code)

    assert (response.status_code, response.json["code"]) == (422, "invalid_code")


def test_scan_time_is_the_server_time_minus_the_command_age(phone):
    assert phone.create_scan(commandAgeMs=90_000)["createdAt"] == "2027-01-11T02:58:30.000Z"


def test_scan_delayed_in_transit_stays_before_the_next_scan(phone):
    phone.create_scan("DELAYED", commandAgeMs=0)
    phone.create_scan("NEXT", commandAgeMs=1500)

    assert phone.list_codes() == ["NEXT", "DELAYED"]


def test_scan_held_by_a_stalled_link_keeps_its_time(phone):
    scan = phone.create_scan(commandAgeMs=1000, sentAt="2027-01-11T02:59:52.000Z")

    assert scan["createdAt"] == "2027-01-11T02:59:51.000Z"


@pytest.mark.parametrize(
    "sent_at", ["2027-01-11T01:00:00Z", "2027-01-11T02:59:59Z", "2027-01-11T03:00:10Z"]
)
def test_sent_at_from_a_wrong_clock_is_ignored(phone, sent_at):
    assert phone.create_scan(sentAt=sent_at)["createdAt"] == "2027-01-11T03:00:00.000Z"


def test_scan_older_than_2_minutes_fails_without_dispatch(phone, recorder):
    scan = phone.create_scan(commandAgeMs=120_001)

    assert (scan["status"], scan["failureReason"]) == ("failed", "expired_offline")
    assert recorder.get_events("command") == []


def test_scan_from_an_unpaired_device_fails_without_dispatch(phone, recorder):
    scan = phone.create_scan(deviceId="another-device")

    assert (scan["status"], scan["failureReason"]) == ("failed", "not_paired")
    assert recorder.get_events("command") == []


def test_workstation_of_another_account_is_not_found(other_warehouse, recorder):
    assert other_warehouse.supervisor.post_scan(workstationId=recorder.id).status_code == 404


def test_desktop_scan_reaches_the_paired_phone(phone, recorder):
    recorder.create_scan()

    assert [scan["source"] for scan in phone.get_events("scan")] == ["desktop"]


def test_desktop_scan_never_expires(recorder):
    assert recorder.create_scan(commandAgeMs=86_400_000)["status"] == "acknowledged"


def test_account_scans_reach_a_user_only_while_subscribed(supervisor, recorder):
    supervisor.connect()
    recorder.create_scan("BEFORE")
    supervisor.emit("orders:subscribe")
    recorder.create_scan("DURING")
    supervisor.emit("orders:unsubscribe")
    recorder.create_scan("AFTER")

    assert [scan["code"] for scan in supervisor.get_events("scan")] == ["DURING"]


def test_handoff_without_a_packing_scan_is_flagged(phone):
    assert phone.create_scan(commandType="handoff_shipping")["isPackingMissing"] is True


def test_handoff_of_a_packed_code_is_not_flagged(phone):
    phone.create_scan(commandType="new_packing")

    assert phone.create_scan(commandType="handoff_shipping")["isPackingMissing"] is False
