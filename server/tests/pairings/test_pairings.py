from datetime import timedelta

import pytest


@pytest.fixture
def unpaired_phone(warehouse):
    return warehouse.add_packer("Somchai P.").connect()


def test_check_in_code_pairs_the_device(unpaired_phone, recorder):
    response = unpaired_phone.post_pairing(recorder.create_check_in_code())

    assert (response.status_code, response.json["workstationId"]) == (201, recorder.id)


def test_typed_code_ignores_case_and_grouping(unpaired_phone, recorder):
    code = recorder.create_check_in_code().lower()

    response = unpaired_phone.post_pairing(f" {code[:4]} {code[4:8]}-{code[8:]} ")

    assert response.status_code == 201


def test_acceptance_check_2_used_code_creates_no_pairing(unpaired_phone, supervisor, recorder):
    code = recorder.create_check_in_code()
    supervisor.post_pairing(code)

    response = unpaired_phone.post_pairing(code)

    assert (response.status_code, response.json["code"]) == (410, "check_in_code_expired")
    assert unpaired_phone.get_session()["pairing"] is None


def test_code_expires_after_5_minutes(unpaired_phone, recorder, clock):
    code = recorder.create_check_in_code()
    clock.shift(timedelta(minutes=5))

    assert unpaired_phone.post_pairing(code).status_code == 410


def test_code_of_another_account_is_refused(other_warehouse, recorder):
    response = other_warehouse.supervisor.post_pairing(recorder.create_check_in_code())

    assert response.status_code == 410


def test_pairing_again_replaces_the_previous_pairing(phone, warehouse, supervisor):
    phone.pair(warehouse.add_workstation("Returns desk"))

    pairings = supervisor.http.get("/pairings").json["items"]

    assert [pairing["workstation"]["name"] for pairing in pairings] == ["Returns desk"]


def test_later_phone_is_told_who_is_checked_in(phone, unpaired_phone, recorder):
    users = unpaired_phone.pair(recorder).pairing["workstation"]["checkedInUsers"]

    assert {user["displayName"] for user in users} == {"Linh Tran", "Somchai P."}


def test_recorder_is_told_that_its_code_was_used(unpaired_phone, recorder):
    unpaired_phone.pair(recorder)

    assert recorder.get_events("check-in:used") == [{}]


def test_connected_phone_receives_scans_once_paired(unpaired_phone, recorder):
    unpaired_phone.pair(recorder)

    recorder.create_scan("A1")

    assert [scan["code"] for scan in unpaired_phone.get_events("scan")] == ["A1"]


def test_unpaired_phone_stops_receiving_scans(phone, recorder):
    phone.http.delete(f"/pairings/{phone.pairing['id']}")

    recorder.create_scan()

    assert phone.get_events("scan") == []


def test_phone_is_told_when_a_supervisor_unpairs_it(phone, supervisor):
    supervisor.http.delete(f"/pairings/{phone.pairing['id']}")

    assert phone.get_events("pairing") == [{"pairing": None}]


def test_packer_cannot_unpair_another_user(phone, unpaired_phone):
    assert unpaired_phone.http.delete(f"/pairings/{phone.pairing['id']}").status_code == 403
