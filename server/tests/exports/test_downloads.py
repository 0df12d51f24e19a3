import pytest
from sqlalchemy import select

from checkahead.audit.models import AuditAction, AuditEvent
from checkahead.database import db


def list_export_events():
    columns = (AuditEvent.actor_id, AuditEvent.patient_id, AuditEvent.resource_id)
    return db.session.execute(select(*columns).filter_by(action=AuditAction.EXPORTED)).all()


@pytest.mark.parametrize(
    ("client_name", "path", "expected_status"),
    [
        ("staff_client", "/staff/appointments/{}/pdf", 200),
        ("staff_client", "/staff/appointments/{}/fhir", 200),
        ("patient_client", "/appointments/{}/pdf", 200),
        ("other_staff_client", "/staff/appointments/{}/pdf", 404),
        ("other_staff_client", "/staff/appointments/{}/fhir", 404),
        ("other_patient_client", "/appointments/{}/pdf", 404),
        ("patient_client", "/staff/appointments/{}/pdf", 403),
        ("kiosk_client", "/staff/appointments/{}/fhir", 403),
        ("anonymous_client", "/appointments/{}/pdf", 401),
    ],
)
def test_only_the_patient_and_their_clinic_can_export(
    request, appointment, client_name, path, expected_status
):
    client = request.getfixturevalue(client_name)

    assert client.get(path.format(appointment.id)).status_code == expected_status


@pytest.mark.parametrize(
    ("file_format", "expected"), [("pdf", "application/pdf"), ("fhir", "application/fhir+json")]
)
def test_export_has_its_media_type(exports, file_format, expected):
    assert exports.download_file(file_format).mimetype == expected


@pytest.mark.parametrize(
    ("last_name", "expected_file_name"),
    [
        ("Quinlan", "visit-2027-01-11-quinlan.pdf"),
        ("O’Dell", "visit-2027-01-11-odell.pdf"),
        ("Núñez-Peña", "visit-2027-01-11-nunez-pena.pdf"),
        ("李", "visit-2027-01-11.pdf"),
    ],
)
def test_file_name_is_ascii(exports, save_profile, last_name, expected_file_name):
    save_profile(lastName=last_name)

    disposition = exports.download_file("pdf").headers["Content-Disposition"]

    assert disposition == f"attachment; filename={expected_file_name}"


@pytest.mark.parametrize("file_format", ["pdf", "fhir"])
def test_staff_export_is_audited(exports, staff, patient, appointment, file_format):
    exports.download_file(file_format)

    assert list_export_events() == [(staff.id, patient.id, appointment.id)]


def test_patient_export_is_audited(patient_exports, patient, appointment):
    patient_exports.download_file("pdf")

    assert list_export_events() == [(patient.id, patient.id, appointment.id)]
