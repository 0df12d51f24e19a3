"""Periodic jobs. Each is idempotent, so any number of schedulers can run them."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from checkahead.accounts.sessions import delete_expired_sessions
from checkahead.appointments.timers import open_due_precheckins, send_due_reminders
from checkahead.database import commit_transaction
from checkahead.push.delivery import delete_finished_deliveries
from checkahead.push.tasks import retry_due_deliveries
from checkahead.web.idempotency import delete_expired_idempotency_records

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicJob:
    """Runs `operations` in order. One that returns a row count is repeated until that is 0."""

    name: str
    operations: list[Callable[[datetime], int | None]]
    interval: timedelta

    def run(self, now: datetime) -> None:
        for operation in self.operations:
            while operation(now):
                commit_transaction()
            commit_transaction()


REMINDER_JOB = PeriodicJob(
    "reminders", [open_due_precheckins, send_due_reminders], timedelta(seconds=30)
)
PUSH_RETRY_JOB = PeriodicJob("push_retries", [retry_due_deliveries], timedelta(seconds=10))
PURGE_JOB = PeriodicJob(
    "purge",
    [delete_expired_sessions, delete_expired_idempotency_records, delete_finished_deliveries],
    timedelta(hours=1),
)
PERIODIC_JOBS = [REMINDER_JOB, PUSH_RETRY_JOB, PURGE_JOB]


def schedule_periodic_jobs(scheduler: BaseScheduler, app: Flask) -> None:
    """Add every job to `scheduler`, with its first run at start-up."""

    def run_in_app_context(job: PeriodicJob) -> None:
        now = datetime.now(UTC)
        with app.app_context():
            job.run(now)
        fields = {"job": job.name, "startedAt": now.isoformat()}
        logger.info("Job finished", extra={"fields": fields})

    for job in PERIODIC_JOBS:
        scheduler.add_job(
            run_in_app_context,
            "interval",
            args=[job],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
