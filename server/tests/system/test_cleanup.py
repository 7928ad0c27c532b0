import os
import time
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from packreel.auth.models import AuthSessionRow, PasswordTokenRow
from packreel.database import db
from packreel.jobs import SCHEDULE
from packreel.pairings.models import CheckInCodeRow
from packreel.system.tasks import delete_abandoned_files, delete_expired_credentials


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=4), [1, 1, 1]),
        (timedelta(minutes=5), [0, 1, 1]),
        (timedelta(hours=1), [0, 0, 1]),
        (timedelta(days=30), [0, 0, 0]),
    ],
)
def test_credentials_are_deleted_once_they_expire(
    app, recorder, visitor, inbox, clock, age, expected_counts
):
    recorder.create_check_in_code()
    visitor.request_reset("mai@lotus.example.com")
    clock.shift(age)

    delete_expired_credentials.delay()

    with app.app_context():
        tables = [CheckInCodeRow, PasswordTokenRow, AuthSessionRow]
        counts = [db.session.scalar(select(func.count()).select_from(table)) for table in tables]
    assert counts == expected_counts


def test_expired_sessions_socket_is_disconnected(phone, clock):
    clock.shift(timedelta(days=30))

    delete_expired_credentials.delay()

    assert not phone.socket.is_connected()


@pytest.mark.parametrize(("idle_hours", "is_kept"), [(5, True), (7, False)])
def test_partial_upload_is_deleted_after_6_idle_hours(app, settings, idle_hours, is_kept):
    path = settings.video_directory / "tmp" / "upload.mp4"
    path.parent.mkdir(exist_ok=True)
    path.touch()
    modified_at = time.time() - idle_hours * 3600
    os.utime(path, (modified_at, modified_at))

    delete_abandoned_files.delay()

    assert path.exists() is is_kept
    path.unlink(missing_ok=True)


def test_abandoned_export_directory_is_deleted(app, settings):
    directory = settings.video_directory / "tmp" / "export"
    directory.mkdir(parents=True)
    (directory / "label.png").touch()
    os.utime(directory, (0, 0))

    delete_abandoned_files.delay()

    assert not directory.exists()


def test_every_scheduled_task_exists(app):
    scheduled_names = {entry["task"] for entry in SCHEDULE.values()}

    assert scheduled_names - set(app.extensions["celery"].tasks) == set()
