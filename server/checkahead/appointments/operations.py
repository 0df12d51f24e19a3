"""Request, reschedule and cancel."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments import notifications
from checkahead.appointments.lifecycle import apply_transition, lock_appointment, save_appointment
from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.queries import BELONGS_TO_PATIENT, IS_REQUESTED
from checkahead.appointments.schemas import AppointmentRequest, RescheduleRequest
from checkahead.appointments.tokens import revoke_checkin_token
from checkahead.appointments.transitions import AppointmentAction
from checkahead.audit.models import AuditAction
from checkahead.checkin.models import Submission
from checkahead.database import db
from checkahead.errors import InvalidInputError, RateLimitError
from checkahead.formatting import format_visit_time
from checkahead.patients.queries import lock_clinic_patient
from checkahead.scheduling.slots import find_unavailable_slot, load_schedule

MAX_OPEN_REQUESTS = 10

COUNT_OPEN_REQUESTS = select(func.count()).where(BELONGS_TO_PATIENT, IS_REQUESTED)


def request_appointment(actor: Actor, body: AppointmentRequest, now: datetime) -> Appointment:
    lock_clinic_patient(actor, actor.user_id)
    check_open_request_limit(actor)
    check_preferred_slots(actor, body, now)
    appointment = Appointment(
        org_id=actor.org_id,
        patient_id=actor.user_id,
        status=AppointmentStatus.REQUESTED,
        created_at=now,
        updated_at=now,
    )
    set_request_fields(appointment, body)
    save_appointment(actor, appointment, AuditAction.CREATED, now)
    return appointment


def reschedule_appointment(
    actor: Actor, appointment_id: UUID, body: RescheduleRequest, now: datetime
) -> None:
    action = AppointmentAction.RESCHEDULE
    lock_clinic_patient(actor, actor.user_id)
    appointment = lock_appointment(actor, appointment_id, action, now, body.expected_version)
    if appointment.status is not AppointmentStatus.REQUESTED:
        check_open_request_limit(actor)
    check_preferred_slots(actor, body, now, appointment.id)
    discard_precheckin(appointment, now)
    set_request_fields(appointment, body)
    appointment.scheduled_at = None
    appointment.ends_at = None
    appointment.booked_at = None
    appointment.reschedule_count += 1
    apply_transition(actor, appointment, action, now)


def cancel_appointment(
    actor: Actor, appointment_id: UUID, now: datetime, expected_version: int | None = None
) -> None:
    action = AppointmentAction.CANCEL
    appointment = lock_appointment(actor, appointment_id, action, now, expected_version)
    apply_cancellation(actor, appointment, now)
    if actor.role is Role.STAFF:
        was_booked = appointment.scheduled_at is not None
        template = notifications.VISIT_CANCELLED if was_booked else notifications.REQUEST_CANCELLED
        notifications.notify_patients([appointment], template, now)


def apply_cancellation(actor: Actor, appointment: Appointment, now: datetime) -> None:
    apply_transition(actor, appointment, AppointmentAction.CANCEL, now)
    revoke_checkin_token(appointment)


def check_open_request_limit(actor: Actor) -> None:
    result = db.session.connection().execute(COUNT_OPEN_REQUESTS, {"patient_id": actor.user_id})
    if result.scalar_one() >= MAX_OPEN_REQUESTS:
        raise RateLimitError(
            f"You can have up to {MAX_OPEN_REQUESTS} open requests. "
            "Cancel one, or wait for the clinic to answer."
        )


def check_preferred_slots(
    actor: Actor, body: AppointmentRequest, now: datetime, excluded_id: UUID | None = None
) -> None:
    schedule = load_schedule(actor, body.provider_id, body.location_id)
    if not schedule.weekly_hours:
        raise InvalidInputError({"providerId": "This provider doesn't work at that location."})
    if slot := find_unavailable_slot(schedule, body.preferred_slots, now, excluded_id):
        message = f"{format_visit_time(slot, actor.timezone)} is not available. Pick another time."
        raise InvalidInputError({"preferredSlots": message})


def set_request_fields(appointment: Appointment, body: AppointmentRequest) -> None:
    appointment.location_id = body.location_id
    appointment.provider_id = body.provider_id
    appointment.reason = body.reason
    appointment.preferred_slots = body.preferred_slots


def discard_precheckin(appointment: Appointment, now: datetime) -> None:
    """Void the signed submission, which stays in the clinic's history."""
    db.session.execute(
        update(Submission)
        .filter_by(appointment_id=appointment.id, voided_at=None)
        .values(voided_at=now)
    )
    revoke_checkin_token(appointment)
    appointment.presented_form_ids = None
    appointment.precheckin_at = None
    appointment.has_declined_consent = False
    appointment.has_flagged_answer = False
