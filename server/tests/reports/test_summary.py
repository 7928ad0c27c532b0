from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from packreel.reports.schemas import SummaryQuery
from packreel.reports.summary import list_bucket_boundaries


@pytest.fixture
def get_summary(supervisor):
    return lambda range_name: supervisor.http.get(f"/summary?range={range_name}").json


@pytest.fixture
def pack(phone, recorder, video_bytes):
    def pack(code, duration_sec, is_partial=False, **fields):
        scan = phone.create_scan(code, **fields)
        recorder.report_status(scan, "saved", videoDurationSec=duration_sec, isPartial=is_partial)
        recorder.upload_video(scan, video_bytes)

    return pack


def test_totals_count_each_kind_of_scan(pack, phone, recorder, get_summary):
    pack("A", 30)
    pack("A", 41)
    pack("B", 5, is_partial=True)
    pack("A", 200, commandType="return_goods")
    recorder.report_status(phone.create_scan("C"), "failed", error="no_footage")
    recorder.report_status(phone.create_scan("D"), "saved", videoDurationSec=9)
    recorder.report_status(phone.create_scan("E"), "recording")
    phone.http.delete(f"/scans/{phone.create_scan('DELETED')['id']}")

    assert get_summary("today")["totals"] == {
        "scanCount": 7,
        "parcelCount": 5,
        "videoCount": 3,
        "missingVideoCount": 3,
        "duplicateCount": 1,
        "medianPackingSec": 35.5,
    }


def test_empty_day_has_24_local_hours_and_no_median(get_summary):
    summary = get_summary("today")

    assert len(summary["buckets"]) == 24
    assert summary["buckets"][0]["startsAt"] == "2027-01-10T17:00:00.000Z"
    assert (summary["totals"]["medianPackingSec"], summary["packers"]) == (None, [])


def test_scan_before_utc_midnight_counts_in_its_local_hour(recorder, get_summary):
    recorder.create_scan(commandAgeMs=timedelta(hours=3, minutes=6) // timedelta(milliseconds=1))

    counts = [bucket["scanCount"] for bucket in get_summary("today")["buckets"]]

    assert counts == [0] * 6 + [1] + [0] * 17


def test_week_has_a_bucket_for_each_day_and_nothing_older(recorder, get_summary):
    for day_count in (0, 0, 6, 7):
        recorder.create_scan(commandAgeMs=timedelta(days=day_count) // timedelta(milliseconds=1))

    assert [bucket["scanCount"] for bucket in get_summary("7d")["buckets"]] == [1, 0, 0, 0, 0, 0, 2]


@pytest.mark.parametrize(("month", "day", "expected_hour_count"), [(3, 28, 23), (10, 31, 25)])
def test_day_of_a_clock_change_has_its_own_number_of_hours(clock, month, day, expected_hour_count):
    clock.move_to(datetime(2027, month, day, 12, tzinfo=UTC))

    boundaries = list_bucket_boundaries(SummaryQuery(), ZoneInfo("Europe/Berlin"))

    assert len(boundaries) - 1 == expected_hour_count


def test_workstations_and_packers_have_their_own_figures(pack, warehouse, get_summary, clock):
    pack("A", 10)
    clock.shift(timedelta(hours=1))
    pack("B", 20)
    pack("C", 90)
    warehouse.add_workstation("Returns desk").connect().create_scan("D")

    summary = get_summary("today")

    assert [
        (group["name"], group["scanCount"], group["medianPackingSec"])
        for group in summary["workstations"] + summary["packers"]
    ] == [
        ("Packing desk 1", 3, 20),
        ("Returns desk", 1, None),
        ("Linh Tran", 3, 20),
        (None, 1, None),
    ]


def test_scans_of_another_account_are_not_counted(other_warehouse, get_summary):
    other_warehouse.add_workstation("Desk").connect().create_scan()

    assert get_summary("7d")["totals"]["scanCount"] == 0
