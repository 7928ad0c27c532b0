from celery import shared_task

from packreel.database import end_read_transaction
from packreel.scans import recovery
from packreel.workstations.presence import expire_presence


@shared_task
def sweep_scans() -> None:
    expire_presence()
    recovery.sweep_scans()
    end_read_transaction()
