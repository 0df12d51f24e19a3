"""The sections that every visit has, with or without a submission."""

from datetime import datetime
from zoneinfo import ZoneInfo

from checkahead.appointments.models import AppointmentStatus
from checkahead.exports.pdf.content import (
    Block,
    CardPhotos,
    Heading,
    Notice,
    Style,
    Text,
    build_fields,
)
from checkahead.exports.queries import VisitExport
from checkahead.formatting import format_clock_time, format_date, format_phone_number

STATUS_LABELS = {
    AppointmentStatus.PRECHECKIN_READY: "Pre Check-in Ready",
    AppointmentStatus.PRECHECKED_IN: "Pre Checked-in",
    AppointmentStatus.NO_SHOW: "No-show",
}
NO_SUBMISSION_NOTICE = (
    "Pre check-in has not been completed for this visit, so there are no answers, consents or "
    "signature. The details below are from the patient's current profile."
)


def format_timestamp(instant: datetime, timezone: ZoneInfo) -> str:
    """Return text such as "Jan 11, 2027 at 9:00 AM EST"."""
    return f"{format_date(instant.astimezone(timezone))} at {format_clock_time(instant, timezone)}"


def format_address(address_line: str, city: str, postcode: str) -> str:
    return ", ".join(part for part in (address_line, f"{city} {postcode}".strip()) if part)


def get_document_title(visit: VisitExport) -> str:
    return "Pre check-in record" if visit.submission else "Visit record"


def build_title_section(visit: VisitExport) -> list[Block]:
    title = Text(get_document_title(visit), Style.TITLE)
    if visit.submission is None:
        return [title, Notice(NO_SUBMISSION_NOTICE)]
    submitted_at = format_timestamp(visit.submission.submitted_at, visit.timezone)
    return [title, Text(f"As submitted on {submitted_at}", Style.SUBTITLE)]


def build_visit_section(visit: VisitExport) -> list[Block]:
    appointment = visit.appointment
    provider, location = appointment.provider, appointment.location
    address = format_address(location.address_line, location.city, location.postcode)
    times = [appointment.scheduled_at] if appointment.scheduled_at else appointment.preferred_slots
    time_label = "Time" if appointment.scheduled_at else "Preferred times"
    fields = {
        time_label: "\n".join(format_timestamp(time, visit.timezone) for time in times),
        "Provider": " · ".join(filter(None, (provider.display_name, provider.specialty))),
        "Location": f"{location.name} · {format_phone_number(location.phone)}\n{address}",
        "Reason": appointment.reason,
        "Status": STATUS_LABELS.get(appointment.status, appointment.status.value),
    }
    if appointment.decline_reason:
        fields["Declined because"] = appointment.decline_reason
    if appointment.arrived_at:
        fields["Arrival"] = format_timestamp(appointment.arrived_at, visit.timezone)
    return [Heading("Visit"), *build_fields(fields)]


def build_patient_section(visit: VisitExport) -> list[Block]:
    profile = visit.profile
    fields = {
        "Name": visit.patient_name,
        "Date of birth": format_date(profile.dob),
        "Address": format_address(profile.address_line, profile.city, profile.postcode),
        "Phone": format_phone_number(profile.phone),
        "Email": profile.email,
    }
    return [Heading("Patient"), *build_fields(fields)]


def build_insurance_section(visit: VisitExport, card_photos: dict[str, bytes]) -> list[Block]:
    fields = {
        "Payer": visit.profile.insurance_payer,
        "Member ID": visit.profile.member_id,
        "Group number": visit.profile.group_number,
    }
    section: list[Block] = [Heading("Insurance"), *build_fields(fields)]
    if card_photos:
        section.append(CardPhotos({f"Card {side}": photo for side, photo in card_photos.items()}))
    return section
