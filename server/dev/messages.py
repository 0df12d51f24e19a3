"""Scripted messages, which reach the preview through the real push and socket code."""

from datetime import datetime

from sqlalchemy import select

from checkahead.accounts.actor import Actor
from checkahead.appointments.models import Appointment
from checkahead.appointments.notifications import NEXT_STEPS, REMINDER, notify_patients
from checkahead.database import db
from checkahead.errors import NotFoundError
from checkahead.messages.models import MessageKind
from checkahead.messages.operations import MessageDraft, send_messages


def send_scripted_message(patient: Actor, now: datetime) -> None:
    draft = MessageDraft(
        org_id=patient.org_id,
        recipient_id=patient.user_id,
        appointment_id=None,
        kind=MessageKind.GENERAL,
        title="Flu shots are in",
        body="Ask for one at your next visit, or walk in on any weekday morning.",
    )
    send_messages([draft], now)


def send_scripted_reminder(patient: Actor, now: datetime) -> None:
    next_appointment = db.session.scalar(
        select(Appointment)
        .where(
            Appointment.patient_id == patient.user_id,
            Appointment.status.in_(list(NEXT_STEPS)),
            Appointment.scheduled_at > now,
        )
        .order_by(Appointment.scheduled_at)
    )
    if next_appointment is None:
        raise NotFoundError("patient's next visit")
    notify_patients([next_appointment], REMINDER, now)
