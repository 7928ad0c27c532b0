from celery import shared_task

from packreel.scans import recovery
from packreel.workstations.presence import expire_presence


@shared_task
def sweep_scans() -> None:
    expire_presence()
    recovery.sweep_scans()
