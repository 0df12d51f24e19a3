"""Arrival by barcode."""

from datetime import datetime

import regex
from sqlalchemy import bindparam, select

from checkahead.accounts.actor import Actor, Role
from checkahead.accounts.models import User
from checkahead.appointments.attendance import consume_checkin_token
from checkahead.appointments.models import Appointment
from checkahead.checkin.schemas import ScanResponse
from checkahead.database import db
from checkahead.formatting import format_full_name
from checkahead.organisations.models import Location
from checkahead.scheduling.models import Provider

INITIAL_PATTERN = regex.compile(r"\p{L}\p{M}*")

SELECT_NAMES = (
    select(
        User.first_name,
        User.middle_name,
        User.last_name,
        Provider.display_name.label("provider_name"),
        Location.name.label("location_name"),
    )
    .join_from(Appointment, User, User.id == Appointment.patient_id)
    .join(Provider, Provider.id == Appointment.provider_id)
    .join(Location, Location.id == Appointment.location_id)
    .where(Appointment.id == bindparam("appointment_id"))
)


def scan_checkin_token(actor: Actor, token: str, now: datetime) -> ScanResponse:
    appointment = consume_checkin_token(actor, token, now)
    names = db.session.connection().execute(SELECT_NAMES, {"appointment_id": appointment.id}).one()
    is_staff = actor.role is Role.STAFF
    if is_staff:
        patient_name = format_full_name(names.first_name, names.middle_name, names.last_name)
    else:
        patient_name = format_abbreviated_name(names.first_name, names.last_name)
    scheduled_at = appointment.require_scheduled_at()
    visit_date = scheduled_at.astimezone(actor.timezone).date()
    return ScanResponse(
        appointment_id=appointment.id if is_staff else None,
        patient_name=patient_name,
        provider_name=names.provider_name,
        location_name=names.location_name,
        scheduled_at=scheduled_at,
        arrived_at=now,
        is_other_day=visit_date != now.astimezone(actor.timezone).date(),
        is_other_location=appointment.arrival_location_id not in (None, appointment.location_id),
    )


def format_abbreviated_name(first_name: str, last_name: str) -> str:
    """Return text such as "Ada Q.", for a screen that a public lobby can see."""
    initial = INITIAL_PATTERN.search(last_name)
    return f"{first_name} {initial[0].upper()}." if initial else first_name
