"""The steps of every change to a visit: lock its row, check the table, apply, record.

Locks are taken in one order, so that writers cannot deadlock: the organisation's schedule, the
patient, the appointment, its token.
"""

from datetime import datetime
from uuid import UUID

from psycopg.errors import DeadlockDetected, ExclusionViolation
from sqlalchemy.exc import DBAPIError

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import Appointment
from checkahead.appointments.queries import load_appointment
from checkahead.appointments.transitions import (
    TRANSITIONS,
    AppointmentAction,
    check_action,
    describe_status,
)
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.database import db
from checkahead.errors import ConflictError
from checkahead.realtime.events import Event, publish_event


class SlotTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("slot_taken", "That time was just taken. Pick another.")


def lock_appointment(
    actor: Actor,
    appointment_id: UUID,
    action: AppointmentAction,
    now: datetime,
    expected_version: int | None = None,
) -> Appointment:
    """Lock the visit's row. Raise ConflictError unless `actor` may take `action` on it."""
    appointment = load_appointment(actor, appointment_id, lock=True)
    if expected_version not in (None, appointment.version):
        message = f"This visit has changed. It is now {describe_status(actor, appointment)}."
        raise ConflictError("version_mismatch", message)
    check_action(actor, appointment, action, now)
    return appointment


def apply_transition(
    actor: Actor, appointment: Appointment, action: AppointmentAction, now: datetime
) -> None:
    """Save the locked `appointment`, and its pending changes, in the status after `action`."""
    advance_status(appointment, actor.role, action, now)
    save_appointment(actor, appointment, AuditAction.CHANGED, now)


def advance_status(
    appointment: Appointment, role: Role, action: AppointmentAction, now: datetime
) -> None:
    transition = TRANSITIONS[role][action]
    target = appointment.previous_status if transition.is_undo else transition.target
    if target:
        appointment.previous_status = appointment.status
        appointment.status = target
    appointment.version += 1
    appointment.updated_at = now


def save_appointment(
    actor: Actor, appointment: Appointment, audit_action: AuditAction, now: datetime
) -> None:
    db.session.add(appointment)
    try:
        db.session.flush()
    except DBAPIError as error:
        # Two transactions that write overlapping times can each wait for the other's outcome.
        if isinstance(error.orig, ExclusionViolation | DeadlockDetected):
            raise SlotTakenError() from error
        raise
    record_appointment_audit_event(actor, appointment.patient_id, appointment.id, audit_action, now)
    publish_appointment_event(appointment)


def record_appointment_audit_event(
    actor: Actor, patient_id: UUID, appointment_id: UUID, action: AuditAction, now: datetime
) -> None:
    resource = AuditResource.APPOINTMENT
    record_audit_event(
        actor, action, resource, now, patient_id=patient_id, resource_id=appointment_id
    )


def publish_appointment_event(appointment: Appointment) -> None:
    publish_event(
        Event.APPOINTMENT_CHANGED,
        appointment.id,
        patient_id=appointment.patient_id,
        org_id=appointment.org_id,
    )
