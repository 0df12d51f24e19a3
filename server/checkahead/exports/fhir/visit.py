"""The resources of a visit, with or without a submission."""

from uuid import uuid5

from checkahead.appointments.models import AppointmentStatus
from checkahead.exports.fhir.datatypes import (
    TERMINOLOGY_URL,
    Element,
    build_address,
    build_concept,
    build_identifier,
    build_reference,
    build_telecom,
    format_instant,
)
from checkahead.exports.queries import VisitExport

APPOINTMENT_STATUS_CODES = {
    AppointmentStatus.REQUESTED: "proposed",
    AppointmentStatus.CONFIRMED: "booked",
    AppointmentStatus.PRECHECKIN_READY: "booked",
    AppointmentStatus.PRECHECKED_IN: "booked",
    AppointmentStatus.ARRIVED: "arrived",
    AppointmentStatus.NO_SHOW: "noshow",
    AppointmentStatus.CANCELLED: "cancelled",
    AppointmentStatus.DECLINED: "cancelled",
}


def build_patient_reference(visit: VisitExport) -> Element:
    return build_reference(visit.appointment.patient_id, visit.patient_name)


def build_clinic_reference(visit: VisitExport) -> Element:
    return build_reference(visit.appointment.org_id, visit.clinic_name)


def build_patient(visit: VisitExport) -> Element:
    profile = visit.profile
    return {
        "resourceType": "Patient",
        "id": str(visit.appointment.patient_id),
        "identifier": [build_identifier(visit.appointment.patient_id)],
        "name": [
            {
                "text": visit.patient_name,
                "family": profile.last_name,
                "given": [profile.first_name, profile.middle_name],
            }
        ],
        "telecom": build_telecom(phone=profile.phone, email=profile.email),
        "birthDate": profile.dob.isoformat(),
        "address": [build_address(profile.address_line, profile.city, profile.postcode)],
        "managingOrganization": build_clinic_reference(visit),
    }


def build_coverages(visit: VisitExport) -> list[Element]:
    """Return one Coverage, or none for a patient who gave no insurance details."""
    profile = visit.profile
    if not (profile.insurance_payer or profile.member_id or profile.group_number):
        return []
    group = {
        "type": build_concept(f"{TERMINOLOGY_URL}/coverage-class", "group"),
        "value": profile.group_number,
    }
    policy_key = f"Coverage/{profile.insurance_payer}/{profile.member_id}"
    coverage = {
        "resourceType": "Coverage",
        "id": str(uuid5(visit.appointment.patient_id, policy_key)),
        "status": "active",
        "subscriberId": profile.member_id,
        "beneficiary": build_patient_reference(visit),
        # R4 requires a payor.
        "payor": [{"display": profile.insurance_payer or "Not provided"}],
        "class": [group] if profile.group_number else [],
    }
    return [coverage]


def build_clinic_resources(visit: VisitExport) -> list[Element]:
    appointment = visit.appointment
    location, provider = appointment.location, appointment.provider
    return [
        {
            "resourceType": "Organization",
            "id": str(appointment.org_id),
            "identifier": [build_identifier(appointment.org_id)],
            "name": visit.clinic_name,
        },
        {
            "resourceType": "Location",
            "id": str(location.id),
            "identifier": [build_identifier(location.id)],
            "name": location.name,
            "telecom": build_telecom(phone=location.phone),
            "address": build_address(location.address_line, location.city, location.postcode),
            "position": {"longitude": location.lng, "latitude": location.lat},
            "managingOrganization": build_clinic_reference(visit),
        },
        {
            "resourceType": "Practitioner",
            "id": str(provider.id),
            "identifier": [build_identifier(provider.id)],
            "name": [{"text": provider.display_name}],
        },
    ]


def build_appointment(visit: VisitExport, supporting_resources: list[Element]) -> Element:
    appointment = visit.appointment
    provider, location = appointment.provider, appointment.location
    requested_slots = [] if appointment.scheduled_at else appointment.preferred_slots
    clinic_status = get_clinic_participation_status(visit)
    return {
        "resourceType": "Appointment",
        "id": str(appointment.id),
        "identifier": [build_identifier(appointment.id)],
        "status": APPOINTMENT_STATUS_CODES[appointment.status],
        "cancelationReason": {"text": appointment.decline_reason},
        "specialty": [{"text": provider.specialty}],
        "reasonCode": [{"text": appointment.reason}],
        "supportingInformation": [
            build_reference(resource["id"]) for resource in supporting_resources
        ],
        "start": format_instant(appointment.scheduled_at, visit.timezone),
        "end": format_instant(appointment.ends_at, visit.timezone),
        "participant": [
            {"actor": build_patient_reference(visit), "status": "accepted"},
            {"actor": build_reference(provider.id, provider.display_name), "status": clinic_status},
            {"actor": build_reference(location.id, location.name), "status": clinic_status},
        ],
        "requestedPeriod": [
            {"start": format_instant(slot, visit.timezone)} for slot in requested_slots
        ],
    }


def get_clinic_participation_status(visit: VisitExport) -> str:
    if visit.appointment.status is AppointmentStatus.DECLINED:
        return "declined"
    return "accepted" if visit.appointment.scheduled_at else "needs-action"
