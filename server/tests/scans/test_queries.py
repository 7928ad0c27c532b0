import pytest

HOUR_MS = 60 * 60 * 1000
DAY_MS = 24 * HOUR_MS


def test_pages_cover_every_scan_once_when_times_are_equal(supervisor, recorder):
    created_ids = {recorder.create_scan(f"A{index}")["id"] for index in range(60)}

    first_page = supervisor.http.get("/scans").json
    second_page = supervisor.http.get(f"/scans?cursor={first_page['nextCursor']}").json

    assert (len(first_page["items"]), len(second_page["items"])) == (50, 10)
    assert {scan["id"] for scan in first_page["items"] + second_page["items"]} == created_ids
    assert second_page["nextCursor"] is None


def test_malformed_cursor_is_refused(phone):
    assert phone.http.get("/scans?cursor=abc").status_code == 422


def test_today_follows_the_account_time_zone(phone):
    phone.create_scan("23:54-YESTERDAY", commandAgeMs=10 * HOUR_MS + 6 * 60_000)
    phone.create_scan("06:54-TODAY", commandAgeMs=3 * HOUR_MS + 6 * 60_000)

    assert phone.list_codes(range="today") == ["06:54-TODAY"]


def test_7_day_range_includes_today_and_the_6_days_before(phone):
    phone.create_scan("OUTSIDE", commandAgeMs=7 * DAY_MS)
    phone.create_scan("INSIDE", commandAgeMs=6 * DAY_MS)

    assert phone.list_codes(range="7d") == ["INSIDE"]


def test_date_range_includes_both_ends(phone):
    for day in [7, 8, 9, 10]:
        phone.create_scan(f"JAN-{day}", commandAgeMs=(11 - day) * DAY_MS)

    assert phone.list_codes(startDate="2027-01-08", endDate="2027-01-09") == ["JAN-9", "JAN-8"]


def test_search_covers_all_history_whatever_the_range(phone):
    phone.create_scan("SPXVN048213577301", commandAgeMs=90 * DAY_MS)

    assert phone.list_codes(q="577 301", range="today") == ["SPXVN048213577301"]


def test_search_finds_a_tracking_number_inside_a_gs1_code(phone):
    phone.create_scan("]C142078745\x1d9400111206206406260787")
    phone.create_scan("420787459400111206206406260787")

    assert len(phone.list_codes(q="9400111206206406260787")) == 2


def test_long_search_matches_all_of_its_characters(phone):
    phone.create_scan("SPXVN048213577301")
    phone.create_scan("SPXTH048213577301")

    assert phone.list_codes(q="VN048213577301") == ["SPXVN048213577301"]


def test_short_search_matches_only_the_start(phone):
    phone.create_scan("TH100")
    phone.create_scan("100TH")

    assert phone.list_codes(q="th") == ["TH100"]


@pytest.mark.parametrize("wildcard", ["%", "_", "\\"])
def test_search_treats_a_wildcard_as_text(phone, wildcard):
    phone.create_scan("AXB")
    phone.create_scan(f"A{wildcard}B")

    assert phone.list_codes(q=f"A{wildcard}B") == [f"A{wildcard}B"]


def test_type_filter(phone):
    phone.create_scan("PACKED")
    phone.create_scan("RETURNED", commandType="return_goods")

    assert phone.list_codes(type="return_goods") == ["RETURNED"]


def test_duplicate_filter(phone):
    for code in ["ONCE", "TWICE", "TWICE"]:
        phone.create_scan(code)

    assert phone.list_codes(dup="true") == ["TWICE"]


def test_workstation_filter(phone, recorder, warehouse):
    phone.create_scan("DESK-1")
    warehouse.add_workstation("Packing desk 2").connect().create_scan("DESK-2")

    assert phone.list_codes(workstationId=recorder.id) == ["DESK-1"]


def test_user_filter(phone, recorder):
    phone.create_scan("PHONE")
    recorder.create_scan("DESKTOP")

    assert phone.list_codes(userId=phone.user["id"]) == ["PHONE"]


def test_no_video_filter_lists_failed_partial_and_unsent_videos(phone, recorder, video_bytes):
    recorder.report_status(phone.create_scan("FAILED"), "failed")
    recorder.report_status(phone.create_scan("NOT-UPLOADED"), "saved")
    partial_scan = phone.create_scan("PARTIAL")
    recorder.report_status(partial_scan, "saved", isPartial=True)
    recorder.upload_video(partial_scan, video_bytes)
    recorder.upload_video(phone.create_scan("COMPLETE"), video_bytes)

    assert phone.list_codes(noVideo="true") == ["PARTIAL", "NOT-UPLOADED", "FAILED"]


def test_list_omits_other_accounts(phone, other_warehouse):
    phone.create_scan()

    assert other_warehouse.supervisor.list_codes() == []


def test_detail_of_a_return_lists_its_packing_scan(phone):
    packing_scan = phone.create_scan()

    detail = phone.get_scan(phone.create_scan(commandType="return_goods"))

    assert [scan["id"] for scan in detail["occurrences"]] == [packing_scan["id"]]


def test_detail_lists_the_first_scan_beyond_the_latest_50(phone):
    scans = [phone.create_scan() for _ in range(53)]

    assert phone.get_scan(scans[-1])["occurrences"][-1]["id"] == scans[0]["id"]


def test_lookup_omits_other_accounts(phone, other_warehouse):
    body = {"eventIds": [phone.create_scan()["id"]]}

    assert other_warehouse.supervisor.http.post("/scans/lookup", json=body).json == {"items": []}


def test_activity_counts_todays_scans_by_type(phone, recorder):
    phone.create_scan("YESTERDAY", commandAgeMs=DAY_MS)
    phone.create_scan("A1")
    phone.create_scan("A2")

    activity = phone.http.get(f"/workstations/{recorder.id}/activity").json

    assert activity["todayCounts"] == [{"commandType": "new_packing", "count": 2}]
