"""The Celery task that delivers pushes.

The delivery table is the queue, and a task only wakes a worker. A lost task therefore delays a push
until the periodic job enqueues another, and a duplicate task finds nothing to do.
"""

import time
from datetime import UTC, datetime

from celery import Celery
from flask import Flask, current_app

from checkahead.config import REDIS_TIMEOUT_OPTIONS, Settings
from checkahead.database import commit_transaction
from checkahead.publishing import publish_after_commit
from checkahead.push.delivery import deliver_next_push, has_due_deliveries
from checkahead.push.sender import PushSenders

DELIVERY_TASK_NAME = "deliver_due_pushes"
# A stopping worker waits for its running tasks, so a long backlog continues in a new task.
TASK_DURATION_SECONDS = 5


def init_celery(app: Flask, settings: Settings, senders: PushSenders) -> None:
    celery = Celery(app.name, broker=settings.redis_url or "memory://localhost")
    celery.conf.update(
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        worker_enable_remote_control=False,
    )

    @celery.task(name=DELIVERY_TASK_NAME, shared=False)
    def deliver_due_pushes() -> None:
        deadline = time.monotonic() + TASK_DURATION_SECONDS
        while time.monotonic() < deadline:
            with app.app_context():
                if not deliver_next_push(senders, datetime.now(UTC)):
                    return
                commit_transaction()
        deliver_due_pushes.delay()

    app.extensions["celery"] = celery


def enqueue_delivery_task() -> None:
    """After the commit, ask a worker to send every due delivery."""
    publish_after_commit(current_app.extensions["celery"].tasks[DELIVERY_TASK_NAME].delay)


def retry_due_deliveries(now: datetime) -> None:
    if has_due_deliveries(now):
        enqueue_delivery_task()
