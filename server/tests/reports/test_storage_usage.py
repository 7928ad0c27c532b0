import math
from datetime import timedelta
from types import SimpleNamespace

import pytest

from packreel.reports.storage_usage import AccountUsage, estimate_days_remaining


@pytest.fixture
def get_storage(supervisor, monkeypatch):
    def get_storage(free_bytes):
        monkeypatch.setattr("shutil.disk_usage", lambda _path: SimpleNamespace(free=free_bytes))
        return supervisor.http.get("/storage").json

    return get_storage


def test_account_without_videos_has_no_estimate(get_storage):
    assert get_storage(10**12) == {
        "usedBytes": 0,
        "videoCount": 0,
        "freeBytes": 10**12,
        "daysRemaining": None,
        "isLow": False,
    }


def test_days_remaining_follow_the_upload_rate(record_video, video_bytes, get_storage, clock):
    record_video("A")
    record_video("B")
    clock.shift(timedelta(days=4))

    storage = get_storage(5 * len(video_bytes))

    assert storage["usedBytes"] == 2 * len(video_bytes)
    assert (storage["videoCount"], storage["daysRemaining"], storage["isLow"]) == (2, 10, True)


def test_another_account_fills_the_volume_but_adds_nothing_to_the_use(
    record_video, video_bytes, other_warehouse, monkeypatch
):
    record_video()
    free_space = SimpleNamespace(free=3 * len(video_bytes))
    monkeypatch.setattr("shutil.disk_usage", lambda _path: free_space)

    storage = other_warehouse.supervisor.http.get("/storage").json

    assert (storage["usedBytes"], storage["daysRemaining"]) == (0, 3)


@pytest.mark.parametrize(
    ("rates_and_limits", "expected_days"),
    [
        ([(10, math.inf)], 100),
        ([(10, 999)], None),
        ([(10, 1001)], 100),
        ([(10, math.inf), (10, math.inf)], 50),
        ([(10, math.inf), (100, 200)], 80),
        ([(0, math.inf)], None),
    ],
)
def test_account_stops_growing_when_retention_catches_up(rates_and_limits, expected_days):
    usages = [
        AccountUsage(bytes_per_day=rate, growth_limit_bytes=limit)
        for rate, limit in rates_and_limits
    ]

    assert estimate_days_remaining(1000, usages) == expected_days
