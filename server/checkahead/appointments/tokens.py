"""Check-in tokens. The caller of each function holds the appointment's row lock."""

import secrets
from datetime import datetime
from string import ascii_letters, digits

from sqlalchemy import bindparam, delete, insert, update

from checkahead.appointments.models import Appointment, CheckinToken
from checkahead.appointments.transitions import GRACE_PERIOD
from checkahead.database import db

TOKEN_LENGTH = 32
TOKEN_ALPHABET = ascii_letters + digits
INVALID_TOKEN_MESSAGE = "Code not valid — see front desk"

INSERT_TOKEN = insert(CheckinToken)
USE_VISIT_TOKEN = (
    update(CheckinToken)
    .where(
        CheckinToken.appointment_id == bindparam("visit_id"),
        CheckinToken.used_at.is_(None),
        CheckinToken.expires_at > bindparam("now"),
    )
    .values(used_at=bindparam("now"))
)
USE_SCANNED_TOKEN = USE_VISIT_TOKEN.where(CheckinToken.token == bindparam("scanned_token"))


def issue_checkin_token(appointment: Appointment) -> None:
    values = {
        "appointment_id": appointment.id,
        "token": "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH)),
        "expires_at": appointment.require_scheduled_at() + GRACE_PERIOD,
    }
    db.session.connection().execute(INSERT_TOKEN, values)


def revoke_checkin_token(appointment: Appointment) -> None:
    db.session.connection().execute(delete(CheckinToken).filter_by(appointment_id=appointment.id))


def update_token_expiry(appointment: Appointment) -> None:
    db.session.connection().execute(
        update(CheckinToken)
        .filter_by(appointment_id=appointment.id)
        .values(expires_at=appointment.require_scheduled_at() + GRACE_PERIOD)
    )


def mark_token_used(appointment: Appointment, now: datetime, token: str | None = None) -> bool:
    """Return whether the visit had an unused, unexpired token that equals `token`, if given."""
    statement = USE_VISIT_TOKEN if token is None else USE_SCANNED_TOKEN
    parameters = {"visit_id": appointment.id, "now": now, "scanned_token": token}
    return db.session.connection().execute(statement, parameters).rowcount == 1
