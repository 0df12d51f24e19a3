"""Session tokens: issuing one, and resolving a request's bearer token to an Actor."""

from datetime import datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select, update

from checkahead.accounts.actor import Access, Actor, Membership, Role
from checkahead.accounts.models import User, UserSession
from checkahead.database import commit_transaction, db
from checkahead.errors import ForbiddenError, UnauthorizedError
from checkahead.organisations.models import Organisation

STAFF_SESSION_LIFETIME = timedelta(hours=12)
IDLE_TIMEOUT = timedelta(days=30)
# Bounds how often a read-only request writes to its session row.
ACTIVITY_UPDATE_INTERVAL = timedelta(minutes=10)
# Identifies the patient once the session's row is deleted.
PATIENT_ID_CLAIM = "patient_id"

SELECT_ACTIVE_SESSION = (
    select(
        UserSession.user_id,
        UserSession.role,
        UserSession.kiosk_location_id,
        UserSession.last_seen_at,
        User.org_id,
        Organisation.timezone,
    )
    .join(User, User.id == UserSession.user_id)
    .outerjoin(Organisation, Organisation.id == User.org_id)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


class SessionClaims(NamedTuple):
    session_id: UUID
    patient_id: str | None


def create_session(
    user_id: UUID, role: Role, now: datetime, kiosk_location_id: UUID | None = None
) -> str:
    """Insert a session row and return its bearer token."""
    lifetime = STAFF_SESSION_LIFETIME if role is Role.STAFF else IDLE_TIMEOUT
    session = UserSession(
        user_id=user_id,
        role=role,
        kiosk_location_id=kiosk_location_id,
        created_at=now,
        last_seen_at=now,
        expires_at=now + lifetime,
    )
    db.session.add(session)
    db.session.flush()
    claims = {PATIENT_ID_CLAIM: str(user_id)} if role is Role.PATIENT else {}
    token: str = create_access_token(identity=str(session.id), additional_claims=claims)
    return token


def authenticate_request(access: Access, now: datetime) -> Actor:
    header = request.authorization
    if header is None or header.type != "bearer" or header.token is None:
        raise UnauthorizedError()
    actor = authenticate_token(header.token, now)
    if actor.role not in access.value:
        raise ForbiddenError()
    return actor


def authenticate_token(token: str, now: datetime) -> Actor:
    claims = decode_session_token(token)
    try:
        return load_actor(claims.session_id, now)
    except UnauthorizedError:
        if claims.patient_id:
            check_account_exists(UUID(claims.patient_id))
        raise


# Only the signature check is cached. A token has no expiry: its session row decides when it ends.
@lru_cache(maxsize=1024)
def decode_session_token(token: str) -> SessionClaims:
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        raise UnauthorizedError() from None
    return SessionClaims(UUID(claims["sub"]), claims.get(PATIENT_ID_CLAIM))


def check_account_exists(patient_id: UUID) -> None:
    """Raise the 401 on which the app erases the patient's data from the phone."""
    if db.session.scalar(select(User.auth_id).filter_by(id=patient_id)) is None:
        raise UnauthorizedError("account_deleted", "Your account was deleted.")


def load_actor(session_id: UUID, now: datetime) -> Actor:
    """Raise UnauthorizedError when the session is revoked or expired."""
    parameters = {"session_id": session_id, "now": now}
    row = db.session.connection().execute(SELECT_ACTIVE_SESSION, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError()
    if row.role is not Role.STAFF and now - row.last_seen_at > ACTIVITY_UPDATE_INTERVAL:
        renew_session(session_id, now)
    membership = Membership(row.org_id, ZoneInfo(row.timezone)) if row.org_id else None
    return Actor(session_id, row.user_id, row.role, membership, row.kiosk_location_id)


def renew_session(session_id: UUID, now: datetime) -> None:
    """Commit separately, so that the operation neither holds this row lock nor rolls it back."""
    db.session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(last_seen_at=now, expires_at=now + IDLE_TIMEOUT)
    )
    commit_transaction()
