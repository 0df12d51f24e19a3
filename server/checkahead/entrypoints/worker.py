"""The push worker: `celery --app checkahead.entrypoints.worker worker`."""

from celery.signals import setup_logging

from checkahead.entrypoints.production import create_production_app
from checkahead.logs import configure_logging
from checkahead.push.factory import create_push_senders

celery = create_production_app(create_push_senders).extensions["celery"]


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Celery installs its own log handlers unless this signal has a receiver."""
    configure_logging()
