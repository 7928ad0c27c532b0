from unittest.mock import ANY

import pytest
from hypothesis import given
from hypothesis import strategies as st

from packreel.api.errors import ApiError
from packreel.exports.schemas import VideoExportRequest
from packreel.exports.trim import resolve_range
from tests.support.videos import encode_video, probe_content, read_gray_pixels


@pytest.fixture(scope="module")
def long_video_bytes():
    """70 s whose gray level is 3 times the second, so a frame tells its own time."""
    return encode_video("color=size=160x90:rate=15:duration=70,geq=16+3*floor(T)*219/255:128:128")


@pytest.fixture(scope="module")
def irregular_video_bytes():
    """45 frames that come in bursts, with a 5 s freeze before the last 15, as from a busy PC."""
    source = "color=size=160x90:rate=15:duration=3,geq=16+3*N*219/255:128:128,settb=1/1000"
    times = "setpts='200*floor(N/3)+5*mod(N,3)+5000*gte(N,30)'"
    return encode_video(f"{source},{times}", "-fps_mode", "passthrough", "-enc_time_base", "1:1000")


def read_counter(content):
    """Return the number that the first frame's gray level stands for."""
    return round(read_gray_pixels(content, "2:2:80:60")[0] / 3)


def test_labeled_copy_is_the_whole_video_under_a_band(record_video, post_export, download_export):
    response = download_export(post_export(record_video()).json)

    assert probe_content(response.data) == {
        "codec_name": "h264",
        "width": 320,
        "height": 202,
        "duration": ANY,
        "nb_frames": "60",
    }


@pytest.mark.parametrize(
    ("kind", "fields", "expected_name"),
    [
        ("labeled", {}, "SPXVN048213577301_2027-01-11_1000.mp4"),
        ("marketplace", {"startSec": 1}, "SPXVN048213577301_2027-01-11_1000_1s-4s.mp4"),
        ("frame", {"startSec": 2.5}, "SPXVN048213577301_2027-01-11_1000_2s.jpg"),
    ],
)
def test_file_is_named_by_code_and_local_time(
    record_video, post_export, get_export, kind, fields, expected_name
):
    export = get_export(post_export(record_video(), kind, **fields).json)

    assert export["download"]["fileName"] == expected_name


def test_marketplace_copy_is_the_minute_after_its_start(
    record_video, post_export, download_export, long_video_bytes
):
    scan = record_video(content=long_video_bytes)

    content = download_export(post_export(scan, "marketplace", startSec=5.5).json).data

    assert (read_counter(content), probe_content(content)["duration"]) == (5, "60.000000")


def test_marketplace_copy_of_noise_stays_within_its_share_of_30_mb(
    record_video, post_export, download_export
):
    noise = encode_video("color=gray:size=640x360:rate=15:duration=8,noise=alls=100:allf=t")
    assert len(noise) > 8_000_000

    content = download_export(post_export(record_video(content=noise), "marketplace").json).data

    assert len(content) <= 4_000_000


def test_marketplace_copy_over_a_limit_is_not_handed_out(
    record_video, post_export, get_export, monkeypatch
):
    monkeypatch.setattr("packreel.exports.video.MARKETPLACE_MAX_SIZE_BYTES", 100)

    export = get_export(post_export(record_video(), "marketplace").json)

    assert (export["status"], export["download"]) == ("failed", None)


@pytest.mark.parametrize(("start_sec", "end_sec"), [(0, 60.5), (10, 10.5), (20, 10), (80, None)])
def test_marketplace_range_outside_the_limits_is_refused(
    record_video, post_export, long_video_bytes, start_sec, end_sec
):
    scan = record_video(content=long_video_bytes)

    assert post_export(scan, "marketplace", startSec=start_sec, endSec=end_sec).status_code == 422


@given(st.floats(0.1, 3600), st.floats(0, 4000), st.none() | st.floats(0, 4000))
def test_accepted_marketplace_range_is_inside_the_video_and_a_minute(duration, start, end):
    request = VideoExportRequest(
        scan_id="0" * 32, kind="marketplace", language="en", start_sec=start, end_sec=end
    )
    try:
        resolved = resolve_range(request, duration)
    except ApiError:
        return
    assert 0 <= resolved.start_sec < resolved.end_sec <= round(duration, 3)
    assert round(resolved.end_sec - resolved.start_sec, 3) <= 60


@pytest.mark.parametrize(
    ("offset_sec", "expected_second"), [(0, 0), (41.99, 41), (42, 42), (70, 69), (500, 69)]
)
def test_frame_is_the_one_that_a_player_shows_at_that_time(
    record_video, post_export, download_export, long_video_bytes, offset_sec, expected_second
):
    scan = record_video(content=long_video_bytes)

    response = download_export(post_export(scan, "frame", startSec=offset_sec).json)

    assert (response.mimetype, read_counter(response.data)) == ("image/jpeg", expected_second)


@pytest.mark.parametrize(
    "code", [r"{\alpha&HFF&}", r"\N\N\h", "%{pts}':,[x];", "พัสดุ", "ပါဆယ်", "包裹"]
)
def test_code_is_drawn_as_text_whatever_it_contains(
    record_video, post_export, download_export, code
):
    scan = record_video(code, encode_video("color=black:size=1280x720:rate=15:duration=1"))

    content = download_export(post_export(scan, "frame").json).data

    assert max(read_gray_pixels(content, "400:36:0:6")) > 150


@pytest.mark.parametrize(
    ("offset_sec", "expected_index"), [(0.1, 2), (1.5, 23), (6, 29), (7.1, 32)]
)
def test_frame_of_an_irregular_video_is_the_last_one_before_that_time(
    record_video, post_export, download_export, irregular_video_bytes, offset_sec, expected_index
):
    scan = record_video(content=irregular_video_bytes)

    content = download_export(post_export(scan, "frame", startSec=offset_sec).json).data

    assert read_counter(content) == expected_index


def test_labeled_copy_of_an_irregular_video_keeps_every_frame(
    record_video, post_export, download_export, irregular_video_bytes
):
    content = download_export(post_export(record_video(content=irregular_video_bytes)).json).data

    assert probe_content(content)["nb_frames"] == "45"


def test_longest_code_fits_the_band(record_video, post_export, download_export):
    scan = record_video("W" * 64, encode_video("color=black:size=1280x720:rate=15:duration=1"))

    content = download_export(post_export(scan, "frame").json).data

    assert max(read_gray_pixels(content, "100:44:1100:0")) > 150
    assert max(read_gray_pixels(content, "8:44:1272:0")) < 30


def test_scan_without_a_video_has_nothing_to_export(recorder, post_export):
    assert post_export(recorder.create_scan()).json["code"] == "video_unavailable"
