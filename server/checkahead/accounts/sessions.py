"""Revocation and clean-up of sessions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import UserSession
from checkahead.accounts.queries import lock_session
from checkahead.database import db
from checkahead.push.models import Device
from checkahead.realtime.events import disconnect_sessions


def revoke_own_session(actor: Actor) -> None:
    """End the session of `actor`, with its push registrations."""
    lock_session(actor)
    db.session.execute(delete(Device).where(Device.session_id == actor.session_id))
    delete_sessions(UserSession.id == actor.session_id)


def revoke_user_sessions(user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    """End the sessions and push registrations of `user_id`.

    Kiosks that the user started keep running, because they serve the clinic's lobby.
    """
    is_revoked_device = Device.user_id == user_id
    is_revoked_session = (UserSession.user_id == user_id) & (UserSession.role != Role.KIOSK)
    if except_session_id:
        is_revoked_device &= Device.session_id.is_distinct_from(except_session_id)
        is_revoked_session &= UserSession.id != except_session_id
    # Sessions go first, which waits for a registration in progress and so includes its device.
    delete_sessions(is_revoked_session)
    db.session.execute(delete(Device).where(is_revoked_device))


def delete_expired_sessions(now: datetime) -> None:
    """Push registrations stay, because expiry alone does not stop reminders."""
    delete_sessions(UserSession.expires_at <= now)


def delete_sessions(condition: ColumnElement[bool]) -> None:
    session_ids = db.session.scalars(delete(UserSession).where(condition).returning(UserSession.id))
    disconnect_sessions(list(session_ids))
