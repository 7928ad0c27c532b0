import errno
import hashlib
from unittest.mock import patch

import pytest


@pytest.fixture
def scan(phone, recorder):
    return recorder.report_status(phone.create_scan(), "saved", videoDurationSec=4)["result"]


def test_receipt_confirms_the_hash(recorder, scan, video_bytes):
    response = recorder.upload_video(scan, video_bytes)

    assert response.status_code == 201
    assert response.json["sha256"] == hashlib.sha256(video_bytes).hexdigest()


def test_phone_is_told_that_the_video_is_available(phone, recorder, scan, video_bytes):
    recorder.upload_video(scan, video_bytes)

    assert phone.get_events("status")[-1]["scan"]["videoState"] == "available"


def test_repeated_upload_is_accepted(recorder, scan, video_bytes):
    recorder.upload_video(scan, video_bytes)

    assert recorder.upload_video(scan, video_bytes).status_code == 200


def test_stored_video_cannot_be_replaced(recorder, scan, video_bytes):
    recorder.upload_video(scan, video_bytes)

    assert recorder.upload_video(scan, video_bytes + b"\0").json["code"] == "video_conflict"


def test_upload_that_overtakes_the_report_saves_the_scan(phone, recorder, video_bytes):
    pending_scan = phone.create_scan()

    recorder.upload_video(pending_scan, video_bytes)

    detail = phone.get_scan(pending_scan)
    assert (detail["status"], detail["videoDurationSec"]) == ("saved", 4)


def test_body_that_does_not_match_its_hash_is_refused(recorder, scan, video_bytes):
    response = recorder.upload_video(scan, video_bytes, sha256="0" * 64)

    assert (response.status_code, response.json["code"]) == (422, "checksum_mismatch")


def test_file_that_is_not_a_video_is_rejected(phone, recorder, scan):
    response = recorder.upload_video(scan, b"not a video")

    assert response.json["code"] == "invalid_video"
    assert phone.get_scan(scan)["videoState"] == "rejected"


@pytest.mark.parametrize("script", ["kill -TERM $$", "exit 127"])
def test_ffprobe_failure_does_not_reject_the_video(
    phone, recorder, scan, video_bytes, script, tmp_path, monkeypatch
):
    fake_ffprobe = tmp_path / "ffprobe"
    fake_ffprobe.write_text(f"#!/bin/sh\n{script}\n")
    fake_ffprobe.chmod(0o755)
    monkeypatch.setenv("PATH", str(tmp_path))

    response = recorder.upload_video(scan, video_bytes)

    assert (response.status_code, phone.get_scan(scan)["videoState"]) == (500, "awaiting_upload")


def test_video_over_the_size_limit_is_refused(recorder, scan, video_bytes, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_video_bytes", 1000)

    response = recorder.upload_video(scan, video_bytes)

    assert (response.status_code, response.json["code"]) == (413, "video_too_large")


def test_upload_succeeds_after_a_full_disk_is_cleared(recorder, scan, video_bytes):
    with patch("pathlib.Path.open", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        assert recorder.upload_video(scan, video_bytes).status_code == 507

    assert recorder.upload_video(scan, video_bytes).status_code == 201


def test_refused_upload_leaves_no_temporary_file(recorder, scan, settings):
    recorder.upload_video(scan, b"not a video")

    assert list((settings.video_directory / "tmp").iterdir()) == []


def test_another_workstation_cannot_upload(warehouse, scan, video_bytes):
    other_recorder = warehouse.add_workstation("Packing desk 2")

    assert other_recorder.upload_video(scan, video_bytes).status_code == 404
