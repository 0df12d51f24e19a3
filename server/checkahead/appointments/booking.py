"""Giving a visit its time: the steps that confirm, move and staff booking share."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from checkahead.accounts.actor import Actor
from checkahead.appointments.lifecycle import SlotTakenError, save_appointment
from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.schemas import AppointmentTimeRequest, StaffBookingRequest
from checkahead.appointments.transitions import PRECHECKIN_LEAD_TIME
from checkahead.audit.models import AuditAction
from checkahead.database import db
from checkahead.errors import ConflictError, InvalidInputError
from checkahead.organisations.models import Organisation
from checkahead.scheduling.intervals import Interval
from checkahead.scheduling.models import Provider, TimeOff
from checkahead.scheduling.slots import (
    TIME_OFF_OVERLAPS,
    VISIT_OVERLAPS,
    check_bookable_location,
    load_bookable_provider,
)


def lock_schedule(actor: Actor) -> None:
    """Serialize the organisation's bookings and time off, which no one constraint relates."""
    statement = select(Organisation.id).filter_by(id=actor.org_id)
    db.session.execute(statement.with_for_update(key_share=True))


def assign_time(
    actor: Actor,
    appointment: Appointment,
    body: AppointmentTimeRequest | StaffBookingRequest,
    now: datetime,
) -> None:
    """Set any free future time, also outside weekly hours. The caller holds the schedule lock."""
    location_id = body.location_id or appointment.location_id
    check_bookable_location(actor, location_id)
    provider = load_bookable_provider(actor, body.provider_id or appointment.provider_id)
    if body.scheduled_at <= now:
        raise InvalidInputError({"scheduledAt": "That time has passed. Pick another."})
    ends_at = body.scheduled_at + timedelta(minutes=provider.visit_minutes)
    interval = Interval(body.scheduled_at, ends_at)
    reject_time_off_overlap(provider, interval)
    reject_visit_overlap(appointment, provider.id, interval)

    appointment.location_id = location_id
    appointment.provider_id = provider.id
    appointment.scheduled_at, appointment.ends_at = interval
    appointment.booked_at = now


def reject_time_off_overlap(provider: Provider, interval: Interval) -> None:
    statement = select(TimeOff.id).where(TimeOff.provider_id == provider.id, TIME_OFF_OVERLAPS)
    if db.session.scalar(statement, interval._asdict()):
        message = f"{provider.display_name} has time off then. Pick another time."
        raise ConflictError("provider_unavailable", message)


def reject_visit_overlap(appointment: Appointment, provider_id: UUID, interval: Interval) -> None:
    """Check before writing, because an overlapping row can deadlock the other visit's update."""
    statement = select(Appointment.provider_id).where(
        or_(
            Appointment.provider_id == provider_id, Appointment.patient_id == appointment.patient_id
        ),
        Appointment.id.is_distinct_from(appointment.id),
        VISIT_OVERLAPS,
    )
    busy_provider_ids = db.session.scalars(statement, interval._asdict()).all()
    if provider_id in busy_provider_ids:
        raise SlotTakenError()
    if busy_provider_ids:
        message = "This patient has another visit then. Pick another time."
        raise ConflictError("patient_unavailable", message)


def save_booking(
    actor: Actor, appointment: Appointment, audit_action: AuditAction, now: datetime
) -> None:
    is_precheckin_due = appointment.require_scheduled_at() - now < PRECHECKIN_LEAD_TIME
    if appointment.status is AppointmentStatus.CONFIRMED and is_precheckin_due:
        appointment.status = AppointmentStatus.PRECHECKIN_READY
    save_appointment(actor, appointment, audit_action, now)
