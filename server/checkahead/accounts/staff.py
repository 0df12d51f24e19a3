"""Staff accounts, which only the server's operator manages."""

from datetime import datetime

from sqlalchemy import select

from checkahead.accounts.actor import Role
from checkahead.accounts.credentials import create_credentials, delete_credentials, hash_password
from checkahead.accounts.models import Credentials, User, UserSession
from checkahead.accounts.schemas import NewCredentials, NewStaffAccount
from checkahead.accounts.search_names import build_search_name
from checkahead.accounts.sessions import delete_sessions, revoke_user_sessions
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.organisations.models import Organisation


def create_staff(details: NewStaffAccount, now: datetime) -> User:
    if db.session.get(Organisation, details.org_id) is None:
        raise NotFoundError("organisation")
    user = User(
        auth_id=create_credentials(details.username, hash_password(details.password)).id,
        org_id=details.org_id,
        role=Role.STAFF,
        first_name=details.first_name,
        middle_name=details.middle_name,
        last_name=details.last_name,
        search_name=build_search_name(details.first_name, details.middle_name, details.last_name),
        created_at=now,
    )
    db.session.add(user)
    db.session.flush()
    return user


def reset_staff_password(details: NewCredentials) -> None:
    user = lock_staff_user(details.username)
    db.session.get_one(Credentials, user.auth_id).password_hash = hash_password(details.password)
    revoke_user_sessions(user.id)


def deactivate_staff(username: str, now: datetime) -> None:
    """The user row stays, because audit events name it."""
    user = lock_staff_user(username)
    revoke_user_sessions(user.id)
    delete_sessions((UserSession.user_id == user.id) & (UserSession.role == Role.KIOSK))
    delete_credentials(user)
    user.deactivated_at = now


def lock_staff_user(username: str) -> User:
    user = db.session.scalar(
        select(User)
        .filter_by(role=Role.STAFF)
        .join(Credentials)
        .filter_by(username=username)
        .with_for_update(of=User, key_share=True)
    )
    if user is None:
        raise NotFoundError("staff account")
    return user
