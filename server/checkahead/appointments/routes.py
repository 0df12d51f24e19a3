from datetime import datetime
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.appointments.queries import get_appointment_response, list_patient_appointments
from checkahead.appointments.schemas import (
    AppointmentListQuery,
    AppointmentPage,
    AppointmentResponse,
)
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("appointments")


@blueprint.operation("GET", "/appointments", Access.PATIENT)
def list_appointments(actor: Actor, query: AppointmentListQuery, now: datetime) -> AppointmentPage:
    """List the patient's visits: upcoming earliest first, past latest first, or all."""
    return list_patient_appointments(actor, query, now)


@blueprint.operation("GET", "/appointments/<uuid:appointment_id>", Access.PATIENT)
def get_appointment(actor: Actor, appointment_id: UUID, now: datetime) -> AppointmentResponse:
    """Return one of the patient's visits."""
    return get_appointment_response(actor, appointment_id, now)
