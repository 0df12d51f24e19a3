from datetime import datetime

from sqlalchemy import delete

from checkahead.accounts.access_codes import consume_access_code
from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.authentication import create_session
from checkahead.accounts.credentials import (
    IncorrectPasswordError,
    create_credentials,
    delete_credentials,
    hash_password,
    lock_user_by_password,
)
from checkahead.accounts.models import AccessCode, Credentials, User
from checkahead.accounts.queries import get_user
from checkahead.accounts.schemas import (
    ChangePasswordRequest,
    RedeemAccessCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from checkahead.accounts.sessions import revoke_user_sessions
from checkahead.audit.models import AuditAction, AuditEvent, AuditResource
from checkahead.database import db, rollback_transaction
from checkahead.errors import UnauthorizedError
from checkahead.patients.operations import create_patient, delete_patient, record_patient_change
from checkahead.realtime.events import Event, publish_event
from checkahead.web.models import IdempotencyRecord


def sign_up(body: SignUpRequest, now: datetime) -> SessionResponse:
    credentials = create_credentials(body.username, hash_password(body.password))
    user = create_patient(body, body.dob, now, auth_id=credentials.id)
    return start_session(user, now)


def sign_in(body: SignInRequest, now: datetime) -> SessionResponse:
    user = lock_user_by_password(Credentials.username == body.username, body.password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "Incorrect username or password")
    return start_session(user, now)


def redeem_access_code(body: RedeemAccessCodeRequest, now: datetime) -> SessionResponse:
    password_hash = hash_password(body.password)
    user = consume_access_code(body, now)
    revoke_user_sessions(user.id)
    delete_credentials(user)
    user.auth_id = create_credentials(body.username, password_hash).id
    # The request has no session, and so no Actor for `record_audit_event`.
    db.session.add(
        AuditEvent(
            org_id=user.org_id,
            patient_id=user.id,
            actor_id=user.id,
            actor_role=user.role,
            action=AuditAction.REDEEMED,
            resource=AuditResource.ACCESS_CODE,
            occurred_at=now,
        )
    )
    publish_event(Event.PATIENT_CHANGED, user.id, org_id=user.org_id)
    return start_session(user, now)


def start_session(user: User, now: datetime) -> SessionResponse:
    return SessionResponse(token=create_session(user.id, user.role, now), user=get_user(user.id))


def change_password(actor: Actor, body: ChangePasswordRequest, now: datetime) -> None:
    # Returns the connection of the session lookup to the pool.
    rollback_transaction()
    password_hash = hash_password(body.new_password)
    user = lock_user_by_password(User.id == actor.user_id, body.current_password)
    if user is None:
        raise IncorrectPasswordError("currentPassword")
    db.session.get_one(Credentials, user.auth_id).password_hash = password_hash
    db.session.execute(delete(AccessCode).filter_by(patient_id=user.id))
    revoke_user_sessions(user.id, except_session_id=actor.session_id)
    if actor.role is Role.PATIENT:
        record_patient_change(actor, user, AuditAction.CHANGED, AuditResource.ACCOUNT, now)


def delete_account(actor: Actor, password: str, now: datetime) -> None:
    """Remove the login. The record stays with the clinic, or is deleted if there is no clinic."""
    user = lock_user_by_password(User.id == actor.user_id, password)
    if user is None:
        raise IncorrectPasswordError("password")
    revoke_user_sessions(user.id)
    delete_credentials(user)
    db.session.execute(delete(AccessCode).filter_by(patient_id=user.id))
    db.session.execute(delete(IdempotencyRecord).filter_by(user_id=user.id))
    if user.org_id is None:
        delete_patient(user.id)
    else:
        record_patient_change(actor, user, AuditAction.DELETED, AuditResource.ACCOUNT, now)
