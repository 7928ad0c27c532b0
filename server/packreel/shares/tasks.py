from celery import shared_task

from packreel.shares import service


@shared_task
def delete_expired_links() -> None:
    service.delete_expired_links()
