"""Staff operations on a visit. Arrival and no-show are in `attendance`."""

from datetime import datetime
from uuid import UUID

from checkahead.accounts.actor import Actor
from checkahead.appointments import notifications
from checkahead.appointments.booking import assign_time, lock_schedule, save_booking
from checkahead.appointments.lifecycle import (
    advance_status,
    apply_transition,
    lock_appointment,
    record_appointment_audit_event,
)
from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.schemas import (
    AppointmentTimeRequest,
    DeclineRequest,
    StaffAppointmentDetail,
    StaffBookingRequest,
)
from checkahead.appointments.staff_queries import get_appointment_detail
from checkahead.appointments.tokens import update_token_expiry
from checkahead.appointments.transitions import AppointmentAction
from checkahead.audit.models import AuditAction, AuditResource
from checkahead.audit.operations import record_audit_event
from checkahead.errors import InvalidInputError
from checkahead.patients.queries import lock_clinic_patient


def view_appointment(actor: Actor, appointment_id: UUID, now: datetime) -> StaffAppointmentDetail:
    detail = get_appointment_detail(actor, appointment_id, now)
    record_appointment_audit_event(actor, detail.patient_id, detail.id, AuditAction.VIEWED, now)
    return detail


def book_appointment(actor: Actor, body: StaffBookingRequest, now: datetime) -> Appointment:
    lock_schedule(actor)
    lock_clinic_patient(actor, body.patient_id)
    appointment = Appointment(
        org_id=actor.org_id,
        patient_id=body.patient_id,
        reason=body.reason,
        preferred_slots=[body.scheduled_at],
        status=AppointmentStatus.CONFIRMED,
        created_at=now,
        updated_at=now,
    )
    assign_time(actor, appointment, body, now)
    save_booking(actor, appointment, AuditAction.CREATED, now)
    notifications.notify_patients([appointment], notifications.CONFIRMED, now)
    return appointment


def confirm_appointment(
    actor: Actor, appointment_id: UUID, body: AppointmentTimeRequest, now: datetime
) -> None:
    action = AppointmentAction.CONFIRM
    lock_schedule(actor)
    appointment = lock_appointment(actor, appointment_id, action, now, body.expected_version)
    assign_time(actor, appointment, body, now)
    advance_status(appointment, actor.role, action, now)
    save_booking(actor, appointment, AuditAction.CHANGED, now)
    notifications.notify_patients([appointment], notifications.CONFIRMED, now)


def move_appointment(
    actor: Actor, appointment_id: UUID, body: AppointmentTimeRequest, now: datetime
) -> None:
    action = AppointmentAction.MOVE
    lock_schedule(actor)
    appointment = lock_appointment(actor, appointment_id, action, now, body.expected_version)
    if (
        body.scheduled_at == appointment.scheduled_at
        and body.provider_id in (None, appointment.provider_id)
        and body.location_id in (None, appointment.location_id)
    ):
        raise InvalidInputError({"scheduledAt": "The visit is already at that time."})
    assign_time(actor, appointment, body, now)
    advance_status(appointment, actor.role, action, now)
    save_booking(actor, appointment, AuditAction.CHANGED, now)
    update_token_expiry(appointment)
    notifications.notify_patients([appointment], notifications.MOVED, now)


def decline_appointment(
    actor: Actor, appointment_id: UUID, body: DeclineRequest, now: datetime
) -> None:
    action = AppointmentAction.DECLINE
    appointment = lock_appointment(actor, appointment_id, action, now, body.expected_version)
    appointment.decline_reason = body.reason
    apply_transition(actor, appointment, action, now)
    notifications.notify_patients([appointment], notifications.DECLINED, now)


def open_precheckin(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.OPEN_PRECHECKIN
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    apply_transition(actor, appointment, action, now)
    notifications.notify_patients([appointment], notifications.PRECHECKIN_READY, now)


def remind_patient(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    """Send an extra reminder. The visit, its version and its timed reminders do not change."""
    action = AppointmentAction.REMIND
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    [message_id] = notifications.notify_patients([appointment], notifications.REMINDER, now)
    record_audit_event(
        actor,
        AuditAction.CREATED,
        AuditResource.MESSAGE,
        now,
        patient_id=appointment.patient_id,
        resource_id=message_id,
    )
