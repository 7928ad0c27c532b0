"""Entry point for `celery --app packreel.worker`."""

from packreel.app import create_app

celery = create_app().extensions["celery"]
