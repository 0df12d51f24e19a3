from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.appointments import operations, staff_routes
from checkahead.appointments.queries import get_appointment_response, list_patient_appointments
from checkahead.appointments.schemas import (
    AppointmentListQuery,
    AppointmentPage,
    AppointmentRequest,
    AppointmentResponse,
    RescheduleRequest,
)
from checkahead.versions import VersionedRequest
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("appointments")
blueprint.register_blueprint(staff_routes.blueprint)

APPOINTMENT_PATH = "/appointments/<uuid:appointment_id>"


@blueprint.operation("GET", "/appointments", Access.PATIENT, read_only=True)
def list_appointments(actor: Actor, query: AppointmentListQuery, now: datetime) -> AppointmentPage:
    """List the patient's visits: upcoming earliest first, past latest first, or all."""
    return list_patient_appointments(actor, query, now)


@blueprint.operation("POST", "/appointments", Access.PATIENT, status=HTTPStatus.CREATED)
def request_appointment(
    actor: Actor, body: AppointmentRequest, now: datetime
) -> AppointmentResponse:
    """Request a visit at one to three offered slots, in order of preference."""
    appointment = operations.request_appointment(actor, body, now)
    return get_appointment_response(actor, appointment.id, now)


@blueprint.operation("GET", APPOINTMENT_PATH, Access.PATIENT, read_only=True)
def get_appointment(actor: Actor, appointment_id: UUID, now: datetime) -> AppointmentResponse:
    """Return one of the patient's visits."""
    return get_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/reschedule", Access.PATIENT)
def reschedule_appointment(
    actor: Actor, appointment_id: UUID, body: RescheduleRequest, now: datetime
) -> AppointmentResponse:
    """Give up the booked time and the pre check-in, and request new slots."""
    operations.reschedule_appointment(actor, appointment_id, body, now)
    return get_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/cancel", Access.PATIENT_OR_STAFF)
def cancel_appointment(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> AppointmentResponse:
    """Cancel a request or a visit. A patient can do so until 2 hours before its start."""
    operations.cancel_appointment(actor, appointment_id, now, body.expected_version)
    return get_appointment_response(actor, appointment_id, now)
