from collections.abc import Callable
from typing import TypeVar

import gevent

Result = TypeVar("Result")


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` on a native thread, so the gevent worker keeps serving requests."""
    return gevent.get_hub().threadpool.apply(function)
