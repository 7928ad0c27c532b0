"""Entry point for `celery --app packreel.worker`."""

import logging.config

from celery.signals import setup_logging

from packreel.app import create_app
from packreel.logs import LOGGING_CONFIG

celery = create_app().extensions["celery"]


@setup_logging.connect
def configure_logging(**_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
