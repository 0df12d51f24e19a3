from collections.abc import Callable
from typing import TypeVar

import gevent
from gevent.util import wrap_errors

Result = TypeVar("Result")


def run_in_thread_pool(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` on a native thread, so the gevent worker keeps serving requests."""
    # gevent prints an exception that leaves a pool thread to stderr, so it travels as a value.
    result: Result | Exception = gevent.get_hub().threadpool.apply(
        wrap_errors((Exception,), function)
    )
    if isinstance(result, Exception):
        raise result
    return result
