import shutil
from datetime import timedelta
from types import SimpleNamespace

import pytest

from packreel.mail.tasks import schedule_daily_notices
from tests.support.mail import get_text

EXPIRED_AGE_MS = 180_000


@pytest.fixture(autouse=True)
def volume(monkeypatch):
    volume = SimpleNamespace(free=500 * 1000**3)
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: volume)
    return volume


@pytest.fixture
def next_morning(phone, clock):
    """07:00 in Jakarta, after a day with two failed scans."""
    phone.create_scan("862000000001", commandAgeMs=EXPIRED_AGE_MS)
    phone.create_scan("862000000002", commandAgeMs=EXPIRED_AGE_MS)
    clock.shift(timedelta(hours=21))


def test_notice_counts_yesterdays_missing_videos_by_workstation(next_morning, inbox):
    schedule_daily_notices.delay()

    text = get_text(inbox.messages[0])
    assert "Scans on 2027-01-11 without a complete video: 2." in text
    assert "• Packing desk 1: 2" in text


def test_notice_goes_only_to_the_accounts_supervisors(next_morning, other_warehouse, inbox):
    schedule_daily_notices.delay()

    assert inbox.list_recipients() == ["mai@lotus.example.com"]


@pytest.mark.parametrize("method", ["email", "temporary_password"])
def test_notice_skips_an_unconfirmed_address(next_morning, warehouse, inbox, method):
    warehouse.add_member(method, role="supervisor")
    inbox.messages.clear()

    schedule_daily_notices.delay()

    assert inbox.list_recipients() == ["mai@lotus.example.com"]


def test_notice_waits_for_7_in_the_accounts_time_zone(next_morning, inbox, clock):
    clock.shift(timedelta(minutes=-1))

    schedule_daily_notices.delay()

    assert inbox.messages == []


def test_notice_is_sent_once_a_day(next_morning, inbox, clock):
    schedule_daily_notices.delay()
    clock.shift(timedelta(minutes=15))
    schedule_daily_notices.delay()

    assert len(inbox.messages) == 1


def test_day_without_a_problem_has_no_notice(next_morning, inbox, clock):
    clock.shift(timedelta(days=1))

    schedule_daily_notices.delay()

    assert inbox.messages == []


def test_notice_reports_low_storage(warehouse, inbox, volume):
    volume.free = 3 * 1000**3

    schedule_daily_notices.delay()

    assert inbox.messages[0]["Subject"] == "lotus.example.com: video storage is low"
    assert "The server has 3 GB left for videos." in get_text(inbox.messages[0])
