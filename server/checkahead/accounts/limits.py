"""The limits on sign-ups, and on guesses of a password or code."""

from contextlib import AbstractContextManager
from uuid import UUID

from flask_limiter.util import get_remote_address

from checkahead.accounts.credentials import IncorrectPasswordError
from checkahead.codes import InvalidCodeError
from checkahead.errors import UnauthorizedError
from checkahead.web.rate_limits import AttemptCounter, RateLimit, limit_failures

SIGN_UPS_PER_ADDRESS = RateLimit(
    "signup-address",
    "300 per hour",
    "This network has reached the limit of 300 new accounts in an hour. "
    "Please try again later, or turn off Wi-Fi.",
)
SIGN_IN_FAILURES_PER_USERNAME_AND_ADDRESS = RateLimit(
    "signin-username-address",
    "10 per 15 minutes",
    "Sign-in is paused after 10 failed tries. Please wait 15 minutes and try again.",
)
SIGN_IN_FAILURES_PER_USERNAME = RateLimit(
    "signin-username",
    "100 per hour",
    "Sign-in is paused after 100 failed tries for this username. Please try again in an hour.",
)
PASSWORD_FAILURES_PER_USER = RateLimit(
    "password-user",
    "10 per 15 minutes",
    "The password was wrong 10 times. Please wait 15 minutes and try again.",
)
CODE_FAILURES_PER_USER = RateLimit(
    "code-user",
    "10 per 15 minutes",
    "Codes are paused after 10 failed tries. Please wait 15 minutes and try again.",
)
CODE_FAILURES_PER_ADDRESS = RateLimit(
    "code-address",
    "100 per 15 minutes",
    "Codes are paused after 100 failed tries from this network. "
    "Please wait 15 minutes and try again.",
)


def count_sign_up() -> None:
    AttemptCounter(SIGN_UPS_PER_ADDRESS, get_remote_address()).increment()


def limit_sign_in_failures(username: str) -> AbstractContextManager[None]:
    return limit_failures(
        UnauthorizedError,
        AttemptCounter(SIGN_IN_FAILURES_PER_USERNAME_AND_ADDRESS, username, get_remote_address()),
        AttemptCounter(SIGN_IN_FAILURES_PER_USERNAME, username),
    )


def limit_password_failures(user_id: UUID) -> AbstractContextManager[None]:
    return limit_failures(
        IncorrectPasswordError, AttemptCounter(PASSWORD_FAILURES_PER_USER, user_id)
    )


def limit_code_failures(user_key: UUID | str) -> AbstractContextManager[None]:
    """Without a session, `user_key` is the access code, which limits guesses of its birth date."""
    return limit_failures(
        InvalidCodeError,
        AttemptCounter(CODE_FAILURES_PER_USER, user_key),
        AttemptCounter(CODE_FAILURES_PER_ADDRESS, get_remote_address()),
    )
