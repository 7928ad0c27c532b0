import hashlib
from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import text

from packreel.database import db


@pytest.fixture
def scan(phone, recorder, video_bytes):
    scan = phone.create_scan()
    recorder.upload_video(scan, video_bytes)
    return scan


@pytest.fixture
def link(supervisor, scan):
    return supervisor.http.post(f"/scans/{scan['id']}/share-links", json={}).json


@pytest.fixture
def token(link):
    return link["url"].removeprefix("https://packreel.example.com/desktop/share/#")


@pytest.fixture
def look_up(anonymous_http):
    return lambda token: anonymous_http.post("/shared-videos/lookup", json={"token": token})


def test_link_shows_code_time_and_hash_for_30_days_and_no_names(look_up, token, video_bytes):
    assert look_up(token).json == {
        "code": "SPXVN048213577301",
        "commandType": "new_packing",
        "scannedAt": "2027-01-11T03:00:00.000Z",
        "timeZone": "Asia/Jakarta",
        "isPartial": False,
        "durationSec": 4,
        "sha256": hashlib.sha256(video_bytes).hexdigest(),
        "download": {
            "url": ANY,
            "fileName": "SPXVN048213577301_2027-01-11_1000_original.mp4",
            "mimeType": "video/mp4",
            "sizeBytes": len(video_bytes),
        },
        "expiresAt": "2027-02-10T03:00:00.000Z",
    }


def test_link_serves_the_original_uncached_and_unindexed(
    anonymous_http, look_up, token, video_bytes
):
    response = anonymous_http.get(look_up(token).json["download"]["url"])

    assert response.data == video_bytes
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Robots-Tag"] == "noindex, nofollow"


def test_link_works_with_the_punctuation_that_followed_it(look_up, token):
    assert look_up(f"{token}).").status_code == 200


def test_truncated_or_altered_token_is_not_found(look_up, token):
    tokens = ["", token[:-1], token[:32] + "0" * 32, "ก" * 64]

    assert [look_up(token).status_code for token in tokens] == [404, 404, 404, 404]


def test_database_does_not_hold_the_signature(app, token):
    with app.app_context():
        row_text = db.session.scalars(text("SELECT share_links::text FROM share_links")).one()

    assert token[32:] not in row_text.replace("-", "")


def test_video_url_needs_more_than_the_id_of_the_link(anonymous_http, link):
    assert anonymous_http.get(f"/shared-videos/{link['id']}.mp4").status_code == 403


def test_revoked_link_says_so(supervisor, look_up, link, token):
    supervisor.http.delete(f"/share-links/{link['id']}")

    assert look_up(token).json["code"] == "share_link_revoked"


def test_revocation_ends_a_video_url_that_was_handed_out(
    supervisor, anonymous_http, look_up, link, token
):
    video_url = look_up(token).json["download"]["url"]

    supervisor.http.delete(f"/share-links/{link['id']}")

    assert anonymous_http.get(video_url).status_code == 410


def test_link_expires_without_the_job(look_up, token, clock):
    clock.shift(timedelta(days=30))

    assert look_up(token).json["code"] == "share_link_expired"


def test_job_deletes_only_expired_links(app, supervisor, scan, look_up, token, run_job, clock):
    supervisor.http.post(f"/scans/{scan['id']}/share-links", json={"lifetimeDays": 90})
    clock.shift(timedelta(days=30))

    run_job("delete-expired-links")

    assert look_up(token).json["code"] == "share_link_expired"
    with app.app_context():
        assert db.session.scalar(text("SELECT count(*) FROM share_links")) == 1


def test_list_has_the_active_links_with_their_urls(supervisor, scan, link, clock):
    path = f"/scans/{scan['id']}/share-links"
    supervisor.http.post(path, json={"lifetimeDays": 1})
    supervisor.http.delete(f"/share-links/{supervisor.http.post(path, json={}).json['id']}")
    clock.shift(timedelta(days=2))

    assert supervisor.http.get(path).json["items"] == [link]


def test_another_account_cannot_revoke_a_link(other_warehouse, link):
    assert other_warehouse.supervisor.http.delete(f"/share-links/{link['id']}").status_code == 404


def test_packer_cannot_publish_a_video(phone, scan):
    assert phone.http.post(f"/scans/{scan['id']}/share-links", json={}).status_code == 403
