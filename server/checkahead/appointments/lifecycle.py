"""The steps of every change to a visit: lock its row, check the table, apply, record.

Locks are taken in one order, so that writers cannot deadlock: the organisation's schedule, the
patient, the appointment, its token.
"""

from datetime import datetime
from uuid import UUID

from psycopg.errors import DeadlockDetected, ExclusionViolation
from sqlalchemy import Select, select
from sqlalchemy.exc import DBAPIError

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.transitions import TRANSITIONS, AppointmentAction
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.database import db
from checkahead.errors import ConflictError, NotFoundError
from checkahead.formatting import format_visit_time
from checkahead.realtime.events import Event, publish_event

STATUS_DESCRIPTIONS = {
    AppointmentStatus.REQUESTED: "waiting for the clinic to confirm a time",
    AppointmentStatus.CONFIRMED: "confirmed for {time}, and pre check-in is not open yet",
    AppointmentStatus.PRECHECKIN_READY: "confirmed for {time}, and ready for pre check-in",
    AppointmentStatus.PRECHECKED_IN: "confirmed for {time}, and pre check-in is done",
    AppointmentStatus.ARRIVED: "marked as arrived",
    AppointmentStatus.NO_SHOW: "marked as a no-show",
    AppointmentStatus.CANCELLED: "cancelled",
    AppointmentStatus.DECLINED: "declined",
}


class SlotTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("slot_taken", "That time was just taken. Pick another.")


def select_visible_appointments(actor: Actor) -> Select[Appointment]:
    if actor.role is Role.PATIENT:
        return select(Appointment).where(Appointment.patient_id == actor.user_id)
    return select(Appointment).where(Appointment.org_id == actor.org_id)


def add_row_lock(
    statement: Select[Appointment], *, skip_locked: bool = False
) -> Select[Appointment]:
    """Use FOR NO KEY UPDATE, which does not block the insert of a row that refers to the visit."""
    return statement.with_for_update(
        of=Appointment, key_share=True, skip_locked=skip_locked
    ).execution_options(populate_existing=True)


def load_appointment(actor: Actor, appointment_id: UUID, *, lock: bool = False) -> Appointment:
    statement = select_visible_appointments(actor).where(Appointment.id == appointment_id)
    appointment = db.session.scalar(add_row_lock(statement) if lock else statement)
    if appointment is None:
        raise NotFoundError("visit")
    return appointment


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


def check_action(
    actor: Actor, appointment: Appointment, action: AppointmentAction, now: datetime
) -> None:
    transition = TRANSITIONS[actor.role][action]
    if appointment.status not in transition.sources:
        message = f"This visit is {describe_status(actor, appointment)}."
        raise ConflictError("invalid_status", message)
    if rule := transition.find_violated_rule(appointment.scheduled_at, now):
        raise ConflictError(rule.error_code, rule.error_message)


def describe_status(actor: Actor, appointment: Appointment) -> str:
    visit_time = format_visit_time(appointment.sort_at, actor.timezone)
    return STATUS_DESCRIPTIONS[appointment.status].format(time=visit_time)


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
