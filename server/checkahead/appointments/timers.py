"""Periodic operations. Each handles one batch and returns its size; repeat it until that is 0.

Rows that another transaction has locked are skipped, so concurrent schedulers share the work.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from checkahead.accounts.actor import Role
from checkahead.appointments import notifications
from checkahead.appointments.lifecycle import advance_status, publish_appointment_event
from checkahead.appointments.models import Appointment, AppointmentStatus, SentReminder
from checkahead.appointments.queries import add_row_lock
from checkahead.appointments.transitions import (
    GRACE_PERIOD,
    PRECHECKIN_LEAD_TIME,
    AppointmentAction,
)
from checkahead.database import db

BATCH_SIZE = 250

# A Confirmed visit waits for `open_due_precheckins`, because its reminder announces the opening.
REMINDED_STATUSES = (AppointmentStatus.PRECHECKIN_READY, AppointmentStatus.PRECHECKED_IN)


@dataclass(frozen=True)
class Reminder:
    """Due `lead_hours` before the visit, and no longer useful from `expiry_hours` before it."""

    lead_hours: int
    expiry_hours: int
    template: notifications.MessageTemplate


REMINDERS = (
    Reminder(lead_hours=2, expiry_hours=0, template=notifications.FINAL_REMINDER),
    Reminder(lead_hours=72, expiry_hours=2, template=notifications.REMINDER),
)


def open_due_precheckins(now: datetime) -> int:
    appointments = lock_batch(
        Appointment.status == AppointmentStatus.CONFIRMED,
        Appointment.scheduled_at <= now + PRECHECKIN_LEAD_TIME,
        Appointment.scheduled_at > now - GRACE_PERIOD,
    )
    for appointment in appointments:
        advance_status(appointment, Role.STAFF, AppointmentAction.OPEN_PRECHECKIN, now)
        publish_appointment_event(appointment)
    db.session.flush()
    return len(appointments)


def send_due_reminders(now: datetime) -> int:
    return sum(send_reminder_batch(reminder, now) for reminder in REMINDERS)


def send_reminder_batch(reminder: Reminder, now: datetime) -> int:
    lead_time = timedelta(hours=reminder.lead_hours)
    appointments = lock_batch(
        Appointment.status.in_(REMINDED_STATUSES),
        Appointment.scheduled_at <= now + lead_time,
        Appointment.scheduled_at > now + timedelta(hours=reminder.expiry_hours),
        Appointment.scheduled_at - Appointment.booked_at >= lead_time,
        ~exists().where(
            SentReminder.appointment_id == Appointment.id,
            SentReminder.scheduled_at == Appointment.scheduled_at,
            SentReminder.lead_hours == reminder.lead_hours,
        ),
    )
    if appointments:
        claimed_appointments = claim_reminders(appointments, reminder)
        notifications.notify_patients(claimed_appointments, reminder.template, now)
    return len(appointments)


def claim_reminders(appointments: Sequence[Appointment], reminder: Reminder) -> list[Appointment]:
    """Omit the visits that another scheduler reminded after the batch query took its snapshot."""
    rows = [
        {
            "appointment_id": appointment.id,
            "scheduled_at": appointment.scheduled_at,
            "lead_hours": reminder.lead_hours,
        }
        for appointment in appointments
    ]
    statement = insert(SentReminder).on_conflict_do_nothing().returning(SentReminder.appointment_id)
    claimed_ids = set(db.session.connection().scalars(statement, rows))
    return [appointment for appointment in appointments if appointment.id in claimed_ids]


def lock_batch(*conditions: ColumnElement[bool]) -> Sequence[Appointment]:
    statement = (
        select(Appointment).where(*conditions).order_by(Appointment.scheduled_at).limit(BATCH_SIZE)
    )
    return db.session.scalars(add_row_lock(statement, skip_locked=True)).all()
