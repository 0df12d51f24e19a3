"""A call writes an audit event unless this module lists it, with the reason."""

import pytest

from checkahead.audit.models import AuditEvent
from tests.support.database import count_rows
from tests.support.route_table import ALLOWED_ROUTE_ROLES, UNLINKED_PATIENT
from tests.support.sample_calls import send_sample_call

PATH_PREFIXES_WITHOUT_PATIENT_DATA = (
    "/health",
    "/ready",
    "/slots",
    "/device/",
    "/staff/clinic",
    "/staff/kiosks",
    "/staff/locations",
    "/staff/consent-forms",
    "/staff/questionnaires",
)
SCHEDULE_OPERATIONS = {
    "getOrganisation",
    "listProviders",
    "getProvider",
    "createProvider",
    "updateProvider",
    "listTimeOff",
    "deleteTimeOff",
}
# A new account has no clinic, and so no log.
SESSION_OPERATIONS = {"signUp", "signIn", "signOut", "getSessionUser", "startKiosk"}
# Rows from many patients, which staff screens refetch on every change.
WORK_LIST_OPERATIONS = {
    "listStaffAppointments",
    "summarizeAppointments",
    "searchPatients",
    "listMatchingPatients",
    "listOverlappingVisits",
    "listTimeOffVisits",
}
# Times and IDs, without the content of a record.
METADATA_OPERATIONS = {"listSubmissions", "listAuditEvents", "readMessage"}
UNAUDITED_OPERATIONS = (
    SCHEDULE_OPERATIONS | SESSION_OPERATIONS | WORK_LIST_OPERATIONS | METADATA_OPERATIONS
)


def is_audited(route, role):
    if role == "patient" and route.method == "GET":
        return route.operation_id == "downloadOwnVisitPdf"
    if route.operation_id == "changePassword":
        return role == "patient"
    has_patient_data = not route.path.startswith(PATH_PREFIXES_WITHOUT_PATIENT_DATA)
    return has_patient_data and route.operation_id not in UNAUDITED_OPERATIONS


AUDITED_CALLS = [
    # A patient who is linked already changes nothing by linking again.
    (route, UNLINKED_PATIENT if route.operation_id == "linkOrganisation" else role)
    for route, role in ALLOWED_ROUTE_ROLES
    if is_audited(route, role)
]


@pytest.mark.parametrize(("route", "role"), AUDITED_CALLS, ids=str)
def test_call_is_in_the_clinics_audit_log(sample, route, role):
    is_clinic_event = AuditEvent.org_id == sample.owner["orgId"]
    previous_count = count_rows(AuditEvent, is_clinic_event)

    send_sample_call(route, role, sample.owner)

    assert count_rows(AuditEvent, is_clinic_event) > previous_count
