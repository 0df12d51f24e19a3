"""Operations from pre check-in to arrival or no-show."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from checkahead.accounts.actor import Actor
from checkahead.appointments.lifecycle import apply_transition, lock_appointment
from checkahead.appointments.models import Appointment, AppointmentStatus, CheckinToken
from checkahead.appointments.queries import IS_VISIBLE, add_row_lock, build_visibility_parameters
from checkahead.appointments.tokens import (
    INVALID_TOKEN_MESSAGE,
    issue_checkin_token,
    mark_token_used,
    revoke_checkin_token,
)
from checkahead.appointments.transitions import ARRIVAL, AppointmentAction
from checkahead.database import db
from checkahead.errors import InvalidInputError

LOCK_APPOINTMENT_BY_TOKEN = add_row_lock(
    select(Appointment)
    .join(CheckinToken)
    .where(CheckinToken.token == bindparam("token"), IS_VISIBLE)
)


def complete_precheckin(
    actor: Actor,
    appointment: Appointment,
    now: datetime,
    *,
    has_declined_consent: bool,
    has_flagged_answer: bool,
) -> None:
    """Issue the token of `appointment`, which the caller locked for the PRECHECKIN action."""
    appointment.precheckin_at = now
    appointment.has_declined_consent = has_declined_consent
    appointment.has_flagged_answer = has_flagged_answer
    apply_transition(actor, appointment, AppointmentAction.PRECHECKIN, now)
    issue_checkin_token(appointment)


def consume_checkin_token(actor: Actor, token: str, now: datetime) -> Appointment:
    """Record the arrival of the visit that `token` names. Every failure has the same error."""
    parameters = {"token": token, **build_visibility_parameters(actor)}
    appointment = db.session.scalar(LOCK_APPOINTMENT_BY_TOKEN, parameters)
    if (
        appointment is None
        or appointment.status not in ARRIVAL.sources
        or not mark_token_used(appointment, now, token)
    ):
        raise InvalidInputError({"token": INVALID_TOKEN_MESSAGE})
    record_arrival(actor, appointment, now)
    return appointment


def mark_arrived(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.ARRIVE
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    mark_token_used(appointment, now)
    record_arrival(actor, appointment, now)


def record_arrival(actor: Actor, appointment: Appointment, now: datetime) -> None:
    appointment.arrived_at = now
    appointment.arrival_location_id = actor.kiosk_location_id
    apply_transition(actor, appointment, AppointmentAction.ARRIVE, now)


def undo_arrival(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.UNDO_ARRIVAL
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    appointment.arrived_at = None
    appointment.arrival_location_id = None
    apply_transition(actor, appointment, action, now)
    if appointment.status is AppointmentStatus.PRECHECKED_IN:
        revoke_checkin_token(appointment)
        issue_checkin_token(appointment)


def mark_no_show(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.NO_SHOW
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    apply_transition(actor, appointment, action, now)


def undo_no_show(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.UNDO_NO_SHOW
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    apply_transition(actor, appointment, action, now)
