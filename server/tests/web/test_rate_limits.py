from contextlib import suppress

import pytest
from flask_limiter import RateLimitExceeded

from checkahead.errors import ForbiddenError, UnauthorizedError
from checkahead.web.rate_limits import AttemptCounter, RateLimit, limit_failures

ONE_PER_HOUR = RateLimit("test", "1 per hour", "Please wait.")


@pytest.fixture
def counter(app):
    with app.test_request_context("/health"):
        yield AttemptCounter(ONE_PER_HOUR, "key")


def test_success_is_withheld_when_concurrent_failures_reach_the_limit(counter):
    with pytest.raises(RateLimitExceeded), limit_failures(UnauthorizedError, counter):
        counter.increment()


def test_error_of_another_type_is_not_counted(counter):
    with suppress(ForbiddenError), limit_failures(UnauthorizedError, counter):
        raise ForbiddenError()

    with pytest.raises(UnauthorizedError), limit_failures(UnauthorizedError, counter):
        raise UnauthorizedError()
