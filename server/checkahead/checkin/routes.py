from datetime import datetime
from uuid import UUID

from checkahead.accounts.actor import Access, Actor
from checkahead.appointments.schemas import AppointmentResponse
from checkahead.checkin import operations, scan, submission_queries
from checkahead.checkin.schemas import (
    PrecheckinForms,
    PrecheckinRequest,
    ScanRequest,
    ScanResponse,
    SubmissionPage,
    SubmissionRecord,
)
from checkahead.web.pagination import PageQuery
from checkahead.web.routing import ApiBlueprint

blueprint = ApiBlueprint("checkin")


@blueprint.operation("GET", "/appointments/<uuid:appointment_id>/precheckin", Access.PATIENT)
def get_precheckin_forms(actor: Actor, appointment_id: UUID, now: datetime) -> PrecheckinForms:
    """Return the forms of a visit that is ready for pre check-in."""
    return operations.present_precheckin_forms(actor, appointment_id, now)


@blueprint.operation("POST", "/appointments/<uuid:appointment_id>/precheckin", Access.PATIENT)
def submit_precheckin(
    actor: Actor, appointment_id: UUID, body: PrecheckinRequest, now: datetime
) -> AppointmentResponse:
    """Store the signed forms and issue the token. A stale set of forms is 409 `forms_changed`."""
    return operations.submit_precheckin(actor, appointment_id, body, now)


@blueprint.operation(
    "GET", "/appointments/<uuid:appointment_id>/submission", Access.PATIENT_OR_STAFF
)
def get_current_submission(actor: Actor, appointment_id: UUID, now: datetime) -> SubmissionRecord:
    """Return the visit's signed pre check-in, exactly as it was submitted."""
    return operations.view_current_submission(actor, appointment_id, now)


@blueprint.operation(
    "GET", "/staff/appointments/<uuid:appointment_id>/submissions", Access.STAFF, read_only=True
)
def list_submissions(actor: Actor, appointment_id: UUID, query: PageQuery) -> SubmissionPage:
    """List the visit's submissions, newest first, with those that a reschedule made void."""
    return submission_queries.list_submissions(actor, appointment_id, query)


@blueprint.operation("GET", "/staff/submissions/<uuid:submission_id>", Access.STAFF)
def get_submission(actor: Actor, submission_id: UUID, now: datetime) -> SubmissionRecord:
    """Return one submission, current or void."""
    return operations.view_submission(actor, submission_id, now)


@blueprint.operation("POST", "/checkin/scan", Access.STAFF_OR_KIOSK)
def scan_checkin_token(actor: Actor, body: ScanRequest, now: datetime) -> ScanResponse:
    """Record an arrival. Every token that cannot be used gets the same 422."""
    return scan.scan_checkin_token(actor, body.token, now)
