from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from packreel.accounts.models import AccountRow
from packreel.database import db
from packreel.videos import retention
from packreel.videos.queries import lock_stored_video


@pytest.fixture
def thirty_day_retention(app, warehouse):
    with app.app_context():
        db.session.execute(update(AccountRow).filter_by(id=warehouse.id).values(retention_days=30))
        db.session.commit()


@pytest.fixture
def advance_days(clock, supervisor):
    def advance_days(day_count):
        for _ in range(day_count):
            clock.shift(timedelta(days=1))
            # Use keeps the session from expiring.
            supervisor.get_session()

    return advance_days


@pytest.fixture
def run_retention(run_job, supervisor):
    """Run the retention job and return the video state of each given scan."""

    def run_retention(*scans):
        run_job("delete-expired-videos")
        return [supervisor.get_scan(scan)["videoState"] for scan in scans]

    return run_retention


@pytest.fixture
def scan(thirty_day_retention, record_video):
    return record_video()


def list_files(settings, scan):
    return sorted(path.suffix for path in settings.video_directory.rglob(f"{scan['id']}.*"))


def test_nothing_is_deleted_until_a_period_is_set(record_video, advance_days, run_retention):
    scan = record_video()
    advance_days(40)

    assert run_retention(scan) == ["available"]


def test_only_videos_older_than_the_period_are_deleted(
    scan, record_video, advance_days, run_retention
):
    advance_days(2)
    newer_scan = record_video("NEWER")
    advance_days(29)

    assert run_retention(scan, newer_scan) == ["deleted", "available"]


def test_order_keeps_its_record_and_says_when_the_video_was_deleted(
    supervisor, scan, advance_days, run_retention, settings
):
    video = supervisor.get_scan(scan)["video"]
    advance_days(31)

    run_retention()

    detail = supervisor.get_scan(scan)
    assert detail["video"] == video | {
        "url": None,
        "original": None,
        "expiresAt": None,
        "deletedAt": "2027-02-11T03:00:00.000Z",
    }
    assert (detail["status"], detail["thumbnailUrl"]) == ("saved", None)
    assert list_files(settings, scan) == []


def test_period_of_one_account_does_not_apply_to_another(
    scan, other_warehouse, video_bytes, advance_days, run_retention, settings
):
    other_recorder = other_warehouse.add_workstation("Desk").connect()
    other_scan = other_recorder.create_scan()
    other_recorder.upload_video(other_scan, video_bytes)
    advance_days(31)

    run_retention()

    assert list_files(settings, other_scan) == [".jpg", ".mp4"]


def test_held_video_is_kept_until_its_release(supervisor, scan, advance_days, run_retention):
    supervisor.http.put(f"/scans/{scan['id']}/hold", json={"note": "Claim 4471"})
    advance_days(31)
    assert run_retention(scan) == ["available"]

    supervisor.http.delete(f"/scans/{scan['id']}/hold")

    assert run_retention(scan) == ["deleted"]


def test_hold_says_who_held_the_video_and_why(supervisor, scan):
    supervisor.http.put(f"/scans/{scan['id']}/hold", json={"note": " Claim 4471:\n<b>empty</b> "})

    video = supervisor.get_scan(scan)["video"]
    assert video["expiresAt"] is None
    assert video["hold"] == {
        "note": "Claim 4471:\n<b>empty</b>",
        "userName": "Mai Nguyen",
        "heldAt": "2027-01-11T03:00:00.000Z",
    }


def test_shared_video_is_kept_until_its_link_expires(supervisor, scan, advance_days, run_retention):
    supervisor.http.post(f"/scans/{scan['id']}/share-links", json={"lifetimeDays": 35})
    advance_days(34)
    assert run_retention(scan) == ["available"]

    advance_days(1)

    assert run_retention(scan) == ["deleted"]


def test_revoked_link_keeps_nothing(supervisor, scan, advance_days, run_retention):
    link = supervisor.http.post(f"/scans/{scan['id']}/share-links", json={"lifetimeDays": 90}).json
    supervisor.http.delete(f"/share-links/{link['id']}")
    advance_days(31)

    assert run_retention(scan) == ["deleted"]


def test_packing_video_is_kept_as_long_as_the_video_of_its_return(
    supervisor, scan, record_video, advance_days, run_retention
):
    advance_days(29)
    return_scan = record_video("spxvn048213577301", commandType="return_goods")
    advance_days(2)
    assert run_retention(scan, return_scan) == ["available", "available"]
    assert supervisor.get_scan(scan)["video"]["expiresAt"] == "2027-03-11T03:00:00.000Z"

    advance_days(28)

    assert run_retention(scan, return_scan) == ["deleted", "deleted"]


def test_hold_on_a_return_keeps_the_packing_video(
    supervisor, scan, record_video, advance_days, run_retention
):
    advance_days(1)
    return_scan = record_video(commandType="return_goods")
    supervisor.http.put(f"/scans/{return_scan['id']}/hold", json={"note": ""})
    advance_days(31)

    assert run_retention(scan) == ["available"]


@pytest.mark.parametrize(
    ("command_type", "expected_state"),
    [("return_goods", "available"), ("refund", "available"), ("ship_out", "deleted")],
)
def test_only_a_return_or_refund_keeps_the_packing_video_even_without_one_of_its_own(
    scan, recorder, advance_days, run_retention, command_type, expected_state
):
    advance_days(29)
    recorder.create_scan(commandType=command_type)
    advance_days(2)

    assert run_retention(scan) == [expected_state]


def test_return_leads_to_its_packing_video(supervisor, scan, record_video, clock):
    clock.shift(60)

    [occurrence] = supervisor.get_scan(record_video(commandType="return_goods"))["occurrences"]

    assert (occurrence["id"], occurrence["videoState"]) == (scan["id"], "available")


def test_video_is_skipped_while_it_is_being_held_or_shared(
    app, warehouse, scan, advance_days, run_job, supervisor
):
    advance_days(31)

    with app.app_context():
        lock_stored_video(UUID(warehouse.id), UUID(scan["id"]))
        run_job("delete-expired-videos")

    assert supervisor.get_scan(scan)["videoState"] == "available"


def test_deleted_video_cannot_be_held_or_shared(supervisor, scan, advance_days, run_retention):
    advance_days(31)
    run_retention()

    responses = [
        supervisor.http.put(f"/scans/{scan['id']}/hold", json={"note": ""}),
        supervisor.http.post(f"/scans/{scan['id']}/share-links", json={}),
    ]

    assert [response.json["code"] for response in responses] == ["video_unavailable"] * 2


def test_copy_of_a_deleted_video_is_not_served(
    supervisor, anonymous_http, scan, advance_days, run_retention
):
    advance_days(31)
    request = {"scanId": scan["id"], "kind": "frame", "language": "en"}
    export_id = supervisor.http.post("/exports/video", json=request).json["id"]
    download = supervisor.http.get(f"/exports/{export_id}").json["download"]

    run_retention()

    assert anonymous_http.get(download["url"]).status_code == 404


@pytest.mark.parametrize("next_retention_days", [30, None])
def test_files_that_an_interrupted_run_left_are_removed_by_the_next(
    supervisor, scan, advance_days, run_retention, settings, monkeypatch, next_retention_days
):
    advance_days(31)
    with monkeypatch.context() as patch:
        patch.setattr(retention, "remove_files", lambda: None)
        run_retention()
    assert list_files(settings, scan) == [".jpg", ".mp4"]
    supervisor.http.patch("/account", json={"retentionDays": next_retention_days})

    run_retention()

    assert list_files(settings, scan) == []


def test_run_continues_past_one_batch(scan, record_video, advance_days, run_retention, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 1)
    second_scan = record_video("SECOND")
    advance_days(31)

    assert run_retention(scan, second_scan) == ["deleted", "deleted"]
