"""Storage and verification of usernames and passwords."""

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from checkahead.accounts.models import Credentials, User
from checkahead.database import db
from checkahead.errors import InvalidInputError
from checkahead.threadpool import run_in_thread_pool

# Checked when a username is unknown, so that the response takes as long as for a known one.
DUMMY_PASSWORD_HASH = generate_password_hash("")


class IncorrectPasswordError(InvalidInputError):
    """A signed-in user's password check failed. A 401 would make the app end the session."""


def hash_password(password: str) -> str:
    return run_in_thread_pool(lambda: generate_password_hash(password))


def verify_password(credentials: Credentials | None, password: str) -> bool:
    password_hash = credentials.password_hash if credentials else DUMMY_PASSWORD_HASH
    is_match = run_in_thread_pool(lambda: check_password_hash(password_hash, password))
    return is_match and credentials is not None


def confirm_password(user: User, password: str, *, field_name: str) -> Credentials:
    """Return the credentials of `user`, or raise IncorrectPasswordError on `field_name`."""
    credentials = db.session.scalar(select(Credentials).filter_by(id=user.auth_id))
    if credentials is None or not verify_password(credentials, password):
        raise IncorrectPasswordError({field_name: "That is not your current password."})
    return credentials


def create_credentials(username: str, password: str) -> Credentials:
    credentials = Credentials(username=username, password_hash=hash_password(password))
    db.session.add(credentials)
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            message = "That username is taken. Please choose another."
            raise InvalidInputError({"username": message}) from None
        raise
    return credentials


def delete_credentials(user: User) -> None:
    db.session.execute(delete(Credentials).where(Credentials.id == user.auth_id))
    user.auth_id = None
