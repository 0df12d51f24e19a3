from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.appointments import attendance, staff_operations, staff_queries
from checkahead.appointments.schemas import (
    AppointmentSummary,
    AppointmentTimeRequest,
    DeclineRequest,
    StaffAppointmentDetail,
    StaffAppointmentFilters,
    StaffAppointmentListQuery,
    StaffAppointmentPage,
    StaffAppointmentResponse,
    StaffBookingRequest,
)
from checkahead.appointments.staff_queries import get_staff_appointment_response
from checkahead.versions import VersionedRequest
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("staff")

APPOINTMENT_PATH = "/staff/appointments/<uuid:appointment_id>"


@blueprint.operation("GET", "/staff/appointments", Access.STAFF, read_only=True)
def list_staff_appointments(
    actor: Actor, query: StaffAppointmentListQuery, now: datetime
) -> StaffAppointmentPage:
    """List visits. `date` selects those booked for that local day or arrived on it."""
    return staff_queries.list_staff_appointments(actor, query, now)


@blueprint.operation("GET", "/staff/appointments/summary", Access.STAFF, read_only=True)
def summarize_appointments(
    actor: Actor, query: StaffAppointmentFilters, now: datetime
) -> AppointmentSummary:
    """Count visits by progress. Without `date` and `scope`, count today's."""
    return staff_queries.summarize_appointments(actor, query, now)


@blueprint.operation("POST", "/staff/appointments", Access.STAFF, status=HTTPStatus.CREATED)
def book_appointment(
    actor: Actor, body: StaffBookingRequest, now: datetime
) -> StaffAppointmentResponse:
    """Book a confirmed visit for a patient, who needs no account."""
    appointment = staff_operations.book_appointment(actor, body, now)
    return get_staff_appointment_response(actor, appointment.id, now)


@blueprint.operation("GET", APPOINTMENT_PATH, Access.STAFF)
def get_staff_appointment(
    actor: Actor, appointment_id: UUID, now: datetime
) -> StaffAppointmentDetail:
    """Return a visit with the patient's insurance and profile changes. The view is audited."""
    return staff_operations.view_appointment(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/confirm", Access.STAFF)
def confirm_appointment(
    actor: Actor, appointment_id: UUID, body: AppointmentTimeRequest, now: datetime
) -> StaffAppointmentResponse:
    """Confirm a request at a preferred slot or any other free future time."""
    staff_operations.confirm_appointment(actor, appointment_id, body, now)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/decline", Access.STAFF)
def decline_appointment(
    actor: Actor, appointment_id: UUID, body: DeclineRequest, now: datetime
) -> StaffAppointmentResponse:
    """Decline a request with a reason that the patient sees."""
    staff_operations.decline_appointment(actor, appointment_id, body, now)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/move", Access.STAFF)
def move_appointment(
    actor: Actor, appointment_id: UUID, body: AppointmentTimeRequest, now: datetime
) -> StaffAppointmentResponse:
    """Move a visit. Its pre check-in stays, and its token and reminders follow the new time."""
    staff_operations.move_appointment(actor, appointment_id, body, now)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/open-precheckin", Access.STAFF)
def open_precheckin(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Open pre check-in before it opens automatically."""
    staff_operations.open_precheckin(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/remind", Access.STAFF)
def remind_patient(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Send the patient a reminder now."""
    staff_operations.remind_patient(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/arrive", Access.STAFF)
def mark_arrived(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Record an arrival at the desk, which consumes the visit's token."""
    attendance.mark_arrived(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/undo-arrival", Access.STAFF)
def undo_arrival(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Restore the status before the arrival. A PreCheckedIn visit gets a new token."""
    attendance.undo_arrival(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/no-show", Access.STAFF)
def mark_no_show(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Record that the patient missed a visit that has started."""
    attendance.mark_no_show(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)


@blueprint.operation("POST", f"{APPOINTMENT_PATH}/undo-no-show", Access.STAFF)
def undo_no_show(
    actor: Actor, appointment_id: UUID, body: VersionedRequest, now: datetime
) -> StaffAppointmentResponse:
    """Restore the status before the no-show."""
    attendance.undo_no_show(actor, appointment_id, now, body.expected_version)
    return get_staff_appointment_response(actor, appointment_id, now)
