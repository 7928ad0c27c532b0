from datetime import timedelta
from uuid import UUID

import pytest

from packreel.exports import runner


class WorkerKilled(BaseException):
    """Skips the job's error handling, as SIGKILL would."""


@pytest.fixture
def lose_messages(monkeypatch):
    monkeypatch.setattr("packreel.exports.service.enqueue_task", lambda *_arguments: None)


@pytest.fixture
def kill_worker_during(app, monkeypatch):
    def write_half(export, _output_path):
        runner.report_progress(export, 0.5)
        raise WorkerKilled

    def kill_worker_during(export):
        with monkeypatch.context() as patch, app.app_context():
            patch.setattr(runner, "write_file", write_half)
            with pytest.raises(WorkerKilled):
                runner.run_export(UUID(export["id"]))

    return kill_worker_during


def test_encoder_reports_its_share_of_the_video(record_video, post_export, monkeypatch):
    fractions = []
    monkeypatch.setattr(runner, "report_progress", lambda _export, value: fractions.append(value))

    post_export(record_video())

    assert fractions[-1] == pytest.approx(1, abs=0.1)


def test_repeated_request_returns_the_same_export(record_video, post_export):
    scan = record_video()

    assert post_export(scan).json["id"] == post_export(scan, startSec=2).json["id"]


@pytest.mark.usefixtures("lose_messages")
def test_export_whose_message_was_lost_is_run_later(
    record_video, post_export, get_export, run_job, clock
):
    export = post_export(record_video()).json
    clock.shift(16)

    run_job("recover-exports")

    assert get_export(export)["status"] == "ready"


@pytest.mark.usefixtures("lose_messages")
@pytest.mark.parametrize(
    ("silence_sec", "expected_state"), [(59, ("running", 0.5)), (61, ("ready", 1))]
)
def test_export_is_run_again_after_a_minute_without_progress(
    record_video,
    post_export,
    get_export,
    kill_worker_during,
    run_job,
    clock,
    silence_sec,
    expected_state,
):
    export = post_export(record_video()).json
    kill_worker_during(export)
    clock.shift(silence_sec)

    run_job("recover-exports")

    assert (get_export(export)["status"], get_export(export)["progress"]) == expected_state


@pytest.mark.usefixtures("lose_messages")
def test_export_that_kills_three_workers_fails(
    record_video, post_export, get_export, kill_worker_during, run_job, clock, monkeypatch
):
    monkeypatch.setattr("packreel.exports.tasks.enqueue_task", lambda *_arguments: None)
    export = post_export(record_video()).json

    for _ in range(3):
        kill_worker_during(export)
        clock.shift(61)
        run_job("recover-exports")

    assert get_export(export)["status"] == "failed"


def test_failed_export_can_be_requested_again(record_video, post_export, get_export, monkeypatch):
    scan = record_video()
    with monkeypatch.context() as patch:
        patch.setattr("packreel.exports.video.H264_OPTIONS", ("-c:v", "missing-encoder"))
        assert get_export(post_export(scan).json)["status"] == "failed"

    assert get_export(post_export(scan).json)["status"] == "ready"


@pytest.mark.usefixtures("lose_messages")
def test_sixth_unfinished_export_of_a_user_is_refused(record_video, post_export):
    scan = record_video()

    statuses = [post_export(scan, "frame", startSec=index / 2).status_code for index in range(6)]

    assert statuses == [202, 202, 202, 202, 202, 429]


@pytest.mark.parametrize(("hour_count", "is_kept"), [(5, True), (7, False)])
def test_export_is_deleted_after_six_hours(
    record_video, post_export, run_job, clock, settings, hour_count, is_kept
):
    export = post_export(record_video(), "frame").json
    clock.shift(timedelta(hours=hour_count))

    run_job("delete-old-exports")

    assert (settings.video_directory / "exports" / export["id"]).exists() is is_kept


def test_file_needs_a_signature(record_video, post_export, anonymous_http):
    export = post_export(record_video(), "frame").json

    assert anonymous_http.get(f"/exports/{export['id']}/file").status_code == 403


def test_export_is_hidden_from_another_account(record_video, post_export, other_warehouse):
    export = post_export(record_video(), "frame").json

    assert other_warehouse.supervisor.http.get(f"/exports/{export['id']}").status_code == 404
