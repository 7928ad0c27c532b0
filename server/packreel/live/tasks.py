from celery import shared_task

from packreel.live import service


@shared_task
def expire_live_sessions() -> None:
    service.expire_sessions()
