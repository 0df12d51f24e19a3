from uuid import UUID

from sqlalchemy import bindparam, select

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import Credentials, User, UserSession
from checkahead.accounts.schemas import UserResponse
from checkahead.database import db
from checkahead.errors import UnauthorizedError
from checkahead.organisations.models import Organisation

USER_DISPLAY_NAME = User.first_name + " " + User.last_name
ORGANISATION_COLUMNS = (User.org_id, Organisation.name.label("org_name"), Organisation.timezone)

SELECT_USER = (
    select(
        User.id,
        Credentials.username,
        User.first_name,
        User.middle_name,
        User.last_name,
        User.dob,
        User.role,
        User.created_at,
        *ORGANISATION_COLUMNS,
    )
    .join_from(User, Credentials)
    .outerjoin(Organisation, Organisation.id == User.org_id)
    .where(User.id == bindparam("user_id"))
)
SELECT_KIOSK_USER = (
    select(UserSession.id, UserSession.role, UserSession.created_at, *ORGANISATION_COLUMNS)
    .join_from(UserSession, User)
    .join(Organisation, Organisation.id == User.org_id)
    .where(UserSession.id == bindparam("session_id"))
)


def get_user(user_id: UUID) -> UserResponse:
    return UserResponse.model_validate(db.session.execute(SELECT_USER, {"user_id": user_id}).one())


def get_session_user(actor: Actor) -> UserResponse:
    statement = SELECT_KIOSK_USER if actor.role is Role.KIOSK else SELECT_USER
    parameters = {"user_id": actor.user_id, "session_id": actor.session_id}
    row = db.session.connection().execute(statement, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError()
    return UserResponse.model_validate(row)


def lock_user(user_id: UUID) -> User:
    """Serialize changes to one user's record, without blocking rows that only refer to it."""
    user = db.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError()
    return user


def lock_session(actor: Actor) -> None:
    """Make a revocation wait, or raise UnauthorizedError if one came after authentication."""
    statement = select(UserSession.id).filter_by(id=actor.session_id).with_for_update()
    if db.session.scalar(statement) is None:
        raise UnauthorizedError()
