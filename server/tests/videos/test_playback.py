from datetime import timedelta
from uuid import uuid4

import pytest


@pytest.fixture
def detail(phone, recorder, video_bytes):
    scan = phone.create_scan()
    recorder.upload_video(scan, video_bytes)
    return phone.get_scan(scan)


def test_signed_url_serves_the_video_without_a_token(anonymous_http, detail, video_bytes):
    assert anonymous_http.get(detail["video"]["url"]).data == video_bytes


def test_range_request_gets_those_bytes(anonymous_http, detail, video_bytes):
    response = anonymous_http.get(detail["video"]["url"], headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.data) == (206, video_bytes[100:200])


def test_signed_url_expires_within_an_hour(anonymous_http, detail, clock):
    clock.shift(timedelta(minutes=61))

    assert anonymous_http.get(detail["video"]["url"]).json["code"] == "link_expired"


def test_signature_is_valid_for_one_video_only(anonymous_http, detail):
    other_url = detail["video"]["url"].replace(detail["id"], str(uuid4()))

    assert anonymous_http.get(other_url).status_code == 403


def test_uploaded_video_gets_a_jpeg_thumbnail(anonymous_http, detail):
    assert anonymous_http.get(detail["thumbnailUrl"]).data[:3] == b"\xff\xd8\xff"


def test_original_is_the_uploaded_file_named_by_code_and_local_time(
    anonymous_http, detail, video_bytes
):
    response = anonymous_http.get(detail["video"]["original"]["url"])

    assert response.data == video_bytes
    assert response.headers["Content-Disposition"] == (
        "attachment; filename=SPXVN048213577301_2027-01-11_1000_original.mp4"
    )


@pytest.mark.parametrize(
    ("code", "expected_name"),
    [
        ("../a/b:c#1", "_._a_b_c_1_2027-01-11_1000_original.mp4"),
        ("พัสดุ-01", "พัสดุ-01_2027-01-11_1000_original.mp4"),
    ],
)
def test_file_name_keeps_all_of_the_code_that_a_file_system_accepts(
    supervisor, record_video, code, expected_name
):
    assert supervisor.get_scan(record_video(code))["video"]["original"]["fileName"] == expected_name


def test_thumbnail_whose_job_was_lost_is_made_later(
    supervisor, record_video, run_job, clock, monkeypatch
):
    monkeypatch.setattr("packreel.videos.upload.enqueue_task", lambda *_arguments: None)
    scan = record_video()
    assert supervisor.get_scan(scan)["thumbnailUrl"] is None
    clock.shift(timedelta(minutes=6))

    run_job("create-missed-thumbnails")

    assert supervisor.get_scan(scan)["thumbnailUrl"].startswith(f"/videos/{scan['id']}.jpg")
