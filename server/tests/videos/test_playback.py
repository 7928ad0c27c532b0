from datetime import timedelta
from uuid import uuid4

import pytest


@pytest.fixture
def detail(phone, recorder, video_bytes):
    scan = phone.create_scan()
    recorder.upload_video(scan, video_bytes)
    return phone.get_scan(scan)


@pytest.fixture
def anonymous_http(app):
    return app.test_client()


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
