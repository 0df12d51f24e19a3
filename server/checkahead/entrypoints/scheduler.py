"""The scheduler of periodic jobs: `python -m checkahead.entrypoints.scheduler`."""

import signal
from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler

from checkahead.entrypoints.production import create_production_app
from checkahead.jobs import schedule_periodic_jobs


def main() -> None:
    scheduler = BlockingScheduler(timezone=UTC)
    schedule_periodic_jobs(scheduler, create_production_app())
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        scheduler.start()
    except KeyboardInterrupt:
        scheduler.shutdown()


if __name__ == "__main__":
    main()
