from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

DAY_MS = 24 * 60 * 60 * 1000


def test_acceptance_check_4_same_code_and_type_is_a_duplicate(phone, clock):
    first_scan = phone.create_scan()
    clock.shift(timedelta(days=1))

    scan = phone.create_scan()

    assert (scan["isDuplicate"], scan["firstSeenEventId"]) == (True, first_scan["id"])


def test_acceptance_check_5_same_code_with_another_type_is_not_a_duplicate(phone):
    phone.create_scan(commandType="new_packing")

    assert phone.create_scan(commandType="refund")["isDuplicate"] is False


def test_duplicate_says_when_and_where_the_code_was_first_scanned(phone):
    phone.create_scan(commandAgeMs=DAY_MS)

    assert phone.create_scan()["firstSeen"] == {
        "createdAt": "2027-01-10T03:00:00.000Z",
        "workstationName": "Packing desk 1",
        "status": "failed",
    }


def test_duplicate_is_still_dispatched(phone, recorder):
    phone.create_scan()
    phone.create_scan()

    assert [command["isDuplicate"] for command in recorder.get_events("command")] == [False, True]


def test_first_seen_is_the_earliest_scan_in_the_window(phone):
    phone.create_scan(commandAgeMs=31 * DAY_MS)
    earliest_in_window = phone.create_scan(commandAgeMs=29 * DAY_MS)
    phone.create_scan(commandAgeMs=DAY_MS)

    assert phone.create_scan()["firstSeenEventId"] == earliest_in_window["id"]


def test_scan_outside_the_window_does_not_count(phone):
    phone.create_scan(commandAgeMs=31 * DAY_MS)

    assert phone.create_scan()["isDuplicate"] is False


def test_typed_spelling_of_a_scanned_code_is_a_duplicate(phone):
    phone.create_scan("SPXVN048213577301")

    assert phone.create_scan(" spxvn 0482 1357 7301 ")["isDuplicate"] is True


def test_deleted_scan_does_not_count(phone):
    phone.http.delete(f"/scans/{phone.create_scan()['id']}")

    assert phone.create_scan()["isDuplicate"] is False


def test_scan_of_another_account_does_not_count(phone, other_warehouse):
    other_warehouse.add_workstation("Bay 1").connect().create_scan()

    assert phone.create_scan()["isDuplicate"] is False


def test_concurrent_scans_of_one_code_have_one_original(phone):
    with ThreadPoolExecutor(8) as executor:
        scans = list(executor.map(phone.create_scan, ["A1"] * 16))

    assert [scan["isDuplicate"] for scan in scans].count(False) == 1
