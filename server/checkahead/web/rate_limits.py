"""Rate limits. Counters are in Redis, or in each process while Redis is absent or unreachable."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from hashlib import sha256
from threading import Lock
from weakref import WeakValueDictionary

from flask import Flask, g
from flask_limiter import Limiter, RateLimitExceeded
from werkzeug import Response

from checkahead.config import REDIS_TIMEOUT_OPTIONS, Settings
from checkahead.database import rollback_transaction
from checkahead.errors import ApiError, RateLimitError
from checkahead.web.error_handlers import handle_api_error
from checkahead.web.idempotency import is_repeated_request

# An entry lasts while a request holds its lock or waits for it.
locks_by_counter_key: WeakValueDictionary[str, Lock] = WeakValueDictionary()


@dataclass(frozen=True)
class RateLimit:
    scope: str
    rate: str
    message: str


class AttemptCounter:
    """The attempts that `limit` has counted for one key, such as a username and an address."""

    def __init__(self, limit: RateLimit, *key_parts: object) -> None:
        self.limit = limit
        # Keys reach Redis and the log, and a username field can hold a misplaced password.
        self.key = sha256(repr(key_parts).encode()).hexdigest()

    def increment(self) -> None:
        """Count one attempt, or raise RateLimitExceeded."""
        g.attempt_counter = self
        increment_current_counter()

    def check(self) -> None:
        """Raise RateLimitExceeded when no attempt is left."""
        g.attempt_counter = self
        check_current_counter()


limiter = Limiter(
    key_func=lambda: g.attempt_counter.key,
    strategy="moving-window",
    in_memory_fallback_enabled=True,
    # Without this, only the first of the requests that see Redis fail would use the fallback.
    swallow_errors=True,
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_exceeded_limit)


def handle_exceeded_limit(_error: RateLimitExceeded) -> Response:
    return handle_api_error(RateLimitError(get_current_limit().message))


@limiter.request_filter
def has_no_counter() -> bool:
    """Keep routes without a limit from waiting on Redis."""
    return "attempt_counter" not in g


def get_current_limit() -> RateLimit:
    counter: AttemptCounter = g.attempt_counter
    return counter.limit


# Flask-Limiter falls back to memory only inside its decorators, which take their values from
# callables. These two functions exist to carry the decorators.
@limiter.shared_limit(lambda: get_current_limit().rate, lambda _: get_current_limit().scope)
def increment_current_counter() -> None:
    pass


@limiter.shared_limit(
    lambda: get_current_limit().rate,
    lambda _: get_current_limit().scope,
    deduct_when=lambda _response: False,
)
def check_current_counter() -> None:
    pass


@contextmanager
def limit_failures(failure_type: type[ApiError], *counters: AttemptCounter) -> Iterator[None]:
    """Count each `failure_type` that the block raises, and refuse the block past a limit.

    Call it before the request writes anything. Concurrent attempts in different processes all pass
    the first check. The check after the block withholds the outcome of those that finish past the
    limit, so a burst tests no more guesses than a sequence does.
    """
    with serialize_attempts(counters[0]):
        check_counters(counters)
        try:
            yield
        except failure_type:
            count_failure(counters)
            raise
        except ApiError:
            check_counters(counters)
            raise
        check_counters(counters)


@contextmanager
def serialize_attempts(counter: AttemptCounter) -> Iterator[None]:
    """Run this process's attempts for one key in sequence.

    Otherwise a whole burst would pass the limit, and queue its password hashes before other users'.
    """
    # Waiting attempts must not hold the database connections that the running one needs.
    rollback_transaction()
    with locks_by_counter_key.setdefault(counter.key, Lock()):
        yield


def count_failure(counters: tuple[AttemptCounter, ...]) -> None:
    # A repeat is no guess. It fails because the first request used its code or password.
    if not is_repeated_request():
        for counter in counters:
            counter.increment()


def check_counters(counters: tuple[AttemptCounter, ...]) -> None:
    for counter in counters:
        counter.check()
