"""Storage and verification of usernames and passwords."""

from threading import Lock

from psycopg.errors import UniqueViolation
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError
from werkzeug.security import check_password_hash, generate_password_hash

from checkahead.accounts.models import Credentials, User
from checkahead.database import db, rollback_transaction
from checkahead.errors import InvalidInputError
from checkahead.threadpool import run_in_thread_pool

PASSWORD_HASH_METHOD = "scrypt:32768:8:1"

# One hash takes a whole core and 34 MB, so a process computes one at a time.
hash_lock = Lock()


class IncorrectPasswordError(InvalidInputError):
    """A signed-in user's password check failed. A 401 would make the app end the session."""

    def __init__(self, field_name: str) -> None:
        super().__init__({field_name: "That is not your current password."})


def hash_password(password: str) -> str:
    """The call can wait for seconds, so a request makes it outside a transaction."""
    with hash_lock:
        return run_in_thread_pool(lambda: generate_password_hash(password, PASSWORD_HASH_METHOD))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Without `password_hash`, take as long as with one, which hides whether a username exists."""
    checked_hash = password_hash or f"{PASSWORD_HASH_METHOD}$salt$"
    with hash_lock:
        return run_in_thread_pool(lambda: check_password_hash(checked_hash, password))


def lock_user_by_password(condition: ColumnElement[bool], password: str) -> User | None:
    """Return the locked user that `condition` selects, or None unless `password` is theirs.

    Call it before the request writes anything: it holds no database connection while it hashes.
    """
    select_hash = select(Credentials.password_hash).join(User).where(condition)
    password_hash = db.session.scalar(select_hash)
    rollback_transaction()
    if not verify_password(password_hash, password):
        return None
    # A password change takes this lock too. It has either committed, which the second read of the
    # hash detects, or it waits and then revokes the session that the caller creates.
    user = db.session.scalar(
        select(User).join(Credentials).where(condition).with_for_update(of=User, key_share=True)
    )
    return user if db.session.scalar(select_hash) == password_hash else None


def create_credentials(username: str, password_hash: str) -> Credentials:
    credentials = Credentials(username=username, password_hash=password_hash)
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
    """Call it after the sessions of `user` are revoked.

    Changing `auth_id` blocks every INSERT that refers to the user, so the other order deadlocks
    with a request that locks its session and then inserts such a row.
    """
    db.session.execute(delete(Credentials).where(Credentials.id == user.auth_id))
    user.auth_id = None
