from uuid import UUID

from celery import shared_task

from packreel.exports import maintenance, runner
from packreel.jobs import enqueue_task


@shared_task
def run_export(export_id: str) -> None:
    runner.run_export(UUID(export_id))


@shared_task
def recover_exports() -> None:
    for export_id in maintenance.requeue_stalled_exports():
        enqueue_task(run_export, str(export_id))


@shared_task
def delete_old_exports() -> None:
    maintenance.delete_old_exports()
