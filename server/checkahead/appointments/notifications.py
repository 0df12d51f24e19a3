"""The messages that tell a patient about a visit."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row

from checkahead.appointments.models import Appointment, AppointmentStatus
from checkahead.appointments.queries import HAS_ANY_ID, SELECT_APPOINTMENTS
from checkahead.database import db
from checkahead.formatting import format_phone_number, format_visit_time
from checkahead.messages.models import MessageKind
from checkahead.messages.operations import MessageDraft, send_messages
from checkahead.organisations.models import Organisation


@dataclass(frozen=True)
class MessageTemplate:
    title: str
    body: str
    kind: MessageKind = MessageKind.STATUS


VISIT_SUMMARY = "{time} with {provider} at {location}. {next_step}"

CONFIRMED = MessageTemplate("Visit confirmed", VISIT_SUMMARY)
REMINDER = MessageTemplate("Visit reminder", VISIT_SUMMARY, MessageKind.REMINDER)
FINAL_REMINDER = MessageTemplate("Your visit is soon", VISIT_SUMMARY, MessageKind.REMINDER)
PRECHECKIN_READY = MessageTemplate(
    "Pre check-in is ready", "Fill in your forms for your visit with {provider} on {time}."
)
MOVED = MessageTemplate(
    "Visit moved",
    "Your visit is now {time} with {provider} at {location}. {next_step} "
    "If this doesn't work for you, call {phone}.",
)
DECLINED = MessageTemplate(
    "Request declined",
    "The clinic couldn't book your visit with {provider}: “{decline_reason}”\n"
    "You can request another time or call {phone}.",
)
REQUEST_CANCELLED = MessageTemplate(
    "Request cancelled",
    "The clinic cancelled your request to see {provider} on {time}. "
    "You can request another time or call {phone}.",
)
VISIT_CANCELLED = MessageTemplate(
    "Visit cancelled",
    "The clinic cancelled your visit with {provider} on {time}. "
    "You can request another time or call {phone}.",
)
PROVIDER_UNAVAILABLE = MessageTemplate(
    "Visit cancelled",
    "We're sorry, {provider} can't see you on {time}, so your visit is cancelled. "
    "You can request another time or call {phone}.",
)

NEXT_STEPS = {
    AppointmentStatus.CONFIRMED: "We'll tell you when pre check-in opens.",
    AppointmentStatus.PRECHECKIN_READY: "Pre check-in is ready. Please fill in your forms.",
    AppointmentStatus.PRECHECKED_IN: "Your forms are done. Show your barcode when you arrive.",
}

SELECT_MESSAGE_VALUES = (
    SELECT_APPOINTMENTS.add_columns(Organisation.timezone)
    .join(Organisation, Organisation.id == Appointment.org_id)
    .where(HAS_ANY_ID)
)


def notify_patients(
    appointments: Sequence[Appointment], template: MessageTemplate, now: datetime
) -> list[UUID]:
    """Send one message for each of the flushed `appointments`, and return the message IDs."""
    if not appointments:
        return []
    parameters = {"appointment_ids": [appointment.id for appointment in appointments]}
    rows = db.session.connection().execute(SELECT_MESSAGE_VALUES, parameters)
    return send_messages([render_template(template, row) for row in rows], now)


def render_template(template: MessageTemplate, row: Row[*tuple[Any, ...]]) -> MessageDraft:
    body = template.body.format(
        time=format_visit_time(row.sort_at, ZoneInfo(row.timezone)),
        provider=row.display_name,
        location=row.location_name,
        phone=format_phone_number(row.location_phone),
        decline_reason=row.decline_reason,
        next_step=NEXT_STEPS.get(row.status),
    )
    return MessageDraft(row.org_id, row.patient_id, row.id, template.kind, template.title, body)
