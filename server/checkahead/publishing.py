"""Publishing to Redis after the commit, without making the caller wait for it."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from checkahead.config import get_settings
from checkahead.database import run_after_commit

# Bounds the backlog while Redis is unresponsive and every publish runs into its timeout.
MAX_QUEUE_SECONDS = 10

logger = logging.getLogger(__name__)
# A single worker keeps the publishes in commit order.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")


def publish_after_commit(publish: Callable[[], object]) -> None:
    """Call `publish` at most once. With Redis it runs in the background, with no app context."""

    def submit_publish() -> None:
        executor.submit(publish_before_deadline, publish, time.monotonic() + MAX_QUEUE_SECONDS)

    run_after_commit(submit_publish if get_settings().redis_url else publish)


def publish_before_deadline(publish: Callable[[], object], deadline: float) -> None:
    if time.monotonic() > deadline:
        logger.warning("Publish dropped after %d seconds in the queue", MAX_QUEUE_SECONDS)
        return
    try:
        publish()
    except Exception:
        logger.exception("Publish failed")
