"""Celery's configuration and schedule."""

import logging
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from packreel.settings import Settings

logger = logging.getLogger(__name__)

# The sweep has a queue and a worker of its own, so that no video job can delay a timeout.
REALTIME_QUEUE = "realtime"
DEFAULT_QUEUE = "default"

SCHEDULE: dict[str, dict[str, Any]] = {
    "sweep-scans": {
        "task": "packreel.scans.tasks.sweep_scans",
        "schedule": 0.5,
        "options": {"queue": REALTIME_QUEUE, "expires": 5},
    },
    "delete-expired-credentials": {
        "task": "packreel.system.tasks.delete_expired_credentials",
        "schedule": crontab(minute="*/10"),
    },
    "delete-abandoned-files": {
        "task": "packreel.system.tasks.delete_abandoned_files",
        "schedule": crontab(minute="20"),
    },
    "recover-exports": {
        "task": "packreel.exports.tasks.recover_exports",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "delete-old-exports": {
        "task": "packreel.exports.tasks.delete_old_exports",
        "schedule": crontab(minute="25"),
    },
    "delete-expired-links": {
        "task": "packreel.shares.tasks.delete_expired_links",
        "schedule": crontab(minute="30"),
    },
    "delete-expired-videos": {
        "task": "packreel.videos.tasks.delete_expired_videos",
        "schedule": crontab(minute="35"),
    },
    "create-missed-thumbnails": {
        "task": "packreel.videos.tasks.create_missed_thumbnails",
        "schedule": crontab(minute="*/15"),
    },
    "schedule-daily-notices": {
        "task": "packreel.mail.tasks.schedule_daily_notices",
        "schedule": crontab(minute="*/15"),
    },
    "expire-live-sessions": {
        "task": "packreel.live.tasks.expire_live_sessions",
        "schedule": 10,
        "options": {"queue": REALTIME_QUEUE, "expires": 10},
    },
}


def init_celery(app: Flask, settings: Settings) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *arguments: object, **keyword_arguments: object) -> object:
            with app.app_context():
                return self.run(*arguments, **keyword_arguments)

    celery = Celery(app.name, task_cls=FlaskTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # While Redis is down, a request that enqueues would otherwise wait 6 s.
            "max_retries": 0,
            # With it, kombu crashes a worker that loses Redis while it holds a prefetched task.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        beat_schedule=SCHEDULE,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[..., None]", *arguments: object) -> bool:
    """Enqueue follow-up work for a committed change. Return False if Redis is down."""
    try:
        task.apply_async(arguments, retry=False)
    except OperationalError as error:
        logger.error("could not enqueue %s: %s", task.name, error)
        return False
    return True
