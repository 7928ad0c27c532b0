import json
import logging

import pytest

from packreel.logs import JsonFormatter
from tests.support.warehouse import NEW_PASSWORD, PASSWORD


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def get_last_entry(log):
    return json.loads(log.text.splitlines()[-1])


def test_request_is_logged_with_its_route_caller_and_id(log, phone):
    scan = phone.create_scan()

    response = phone.http.get(f"/scans/{scan['id']}")

    assert get_last_entry(log).items() >= {
        ("method", "GET"),
        ("route", "/scans/<uuid:scan_id>"),
        ("scan_id", scan["id"]),
        ("status", 200),
        ("caller_id", phone.user["id"]),
        ("request_id", response.headers["X-Request-Id"]),
    }


def test_proxys_request_id_is_adopted(log, visitor):
    visitor.http.get("/health", headers={"X-Request-Id": "0123456789abcdef"})

    assert get_last_entry(log)["request_id"] == "0123456789abcdef"


def test_malformed_request_id_is_replaced(visitor):
    response = visitor.http.get("/health", headers={"X-Request-Id": "<not an id>"})

    assert len(response.headers["X-Request-Id"]) == 32


def test_log_holds_no_password_token_or_signature(
    log, phone, recorder, visitor, inbox, video_bytes
):
    scan = phone.create_scan()
    recorder.upload_video(scan, video_bytes)
    thumbnail_url = phone.http.get("/scans").json["items"][0]["thumbnailUrl"]
    visitor.http.get(thumbnail_url)
    visitor.sign_in("linh@lotus.example.com", PASSWORD)
    visitor.request_reset("linh@lotus.example.com")
    visitor.redeem_token(inbox.get_latest_token(), NEW_PASSWORD)

    signature = thumbnail_url.rpartition("=")[2]
    secrets = [
        PASSWORD,
        NEW_PASSWORD,
        phone.token,
        recorder.token,
        inbox.get_latest_token(),
        signature,
    ]
    assert "/videos/<uuid:scan_id>.jpg" in log.text
    assert [secret for secret in secrets if secret in log.text] == []


def test_uri_in_a_gunicorn_error_is_redacted(log):
    uri = "/videos/1.mp4?expires=1&signature=abc"

    logging.getLogger("gunicorn.error").error("Error handling request %s %s", "GET", uri)

    assert get_last_entry(log)["message"] == "Error handling request GET [redacted]"
