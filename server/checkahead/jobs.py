"""Periodic jobs. Each is idempotent, so any number of schedulers can run them."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from checkahead.database import commit_transaction
from checkahead.web.idempotency import delete_expired_idempotency_records


@dataclass(frozen=True)
class PeriodicJob:
    operation: Callable[[datetime], object]
    interval: timedelta

    def run(self, now: datetime) -> None:
        self.operation(now)
        commit_transaction()


PERIODIC_JOBS = [
    PeriodicJob(delete_expired_idempotency_records, timedelta(hours=1)),
]


def schedule_periodic_jobs(scheduler: BaseScheduler, app: Flask) -> None:
    """Add every job to `scheduler`, with its first run at start-up."""

    def run_in_app_context(job: PeriodicJob) -> None:
        with app.app_context():
            job.run(datetime.now(UTC))

    for job in PERIODIC_JOBS:
        scheduler.add_job(
            run_in_app_context,
            "interval",
            args=[job],
            name=job.operation.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
