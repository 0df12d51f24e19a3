import pytest
from sqlalchemy import select

from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.audit.models import AuditAction, AuditEvent
from checkahead.database import db
from checkahead.patients.models import ProfileChange
from tests.support.appointments import format_instant
from tests.support.clock import parse_clinic_time
from tests.support.factories import PatientFactory


@pytest.fixture
def previous_visit(create_visit, patient):
    """An attended visit, with one profile change before it and two after it."""
    for changed_at, field_names in [
        ("2027-01-02 09:00", ["email"]),
        ("2027-01-06 09:00", ["phone"]),
        ("2027-01-08 09:00", ["phone", "memberId"]),
    ]:
        instant = parse_clinic_time(changed_at)
        db.session.add(
            ProfileChange(patient_id=patient.id, field_names=field_names, changed_at=instant)
        )
    arrived_at = parse_clinic_time("2027-01-04 09:55")
    return create_visit("2027-01-04 10:00", status=Status.ARRIVED, arrived_at=arrived_at)


def test_detail_has_the_current_insurance(staff_client, create_visit, organisation):
    patient = PatientFactory(
        org_id=organisation.id, profile__insurance_payer="Acme Health", profile__member_id="A17"
    )

    detail = staff_client.get(f"/staff/appointments/{create_visit(patient=patient).id}").json

    assert detail["insurance"] == {
        "insurancePayer": "Acme Health",
        "memberId": "A17",
        "groupNumber": "",
        "cardFrontId": None,
        "cardBackId": None,
    }


def test_detail_says_whether_messages_reach_the_patient(staff_client, create_visit):
    detail = staff_client.get(f"/staff/appointments/{create_visit().id}").json

    assert (detail["hasAccount"], detail["notificationsEnabled"]) == (True, False)


@pytest.mark.usefixtures("previous_visit")
@pytest.mark.parametrize("status", [Status.REQUESTED, Status.CONFIRMED])
def test_detail_lists_profile_changes_since_the_previous_visit(staff_client, create_visit, status):
    detail = staff_client.get(f"/staff/appointments/{create_visit(status=status).id}").json

    assert detail["changedProfileFields"] == ["phone", "memberId"]
    assert detail["profileChangedAt"] == format_instant("2027-01-08 09:00")


def test_past_visit_omits_later_profile_changes(staff_client, previous_visit):
    detail = staff_client.get(f"/staff/appointments/{previous_visit.id}").json

    assert detail["changedProfileFields"] == ["email"]


def test_unchanged_profile_has_no_change_time(staff_client, create_visit):
    detail = staff_client.get(f"/staff/appointments/{create_visit().id}").json

    assert (detail["changedProfileFields"], detail["profileChangedAt"]) == ([], None)


def test_viewing_the_detail_is_audited(staff_client, staff, create_visit):
    visit = create_visit()

    staff_client.get(f"/staff/appointments/{visit.id}")

    event = db.session.scalars(select(AuditEvent)).one()
    assert (event.action, event.actor_id) == (AuditAction.VIEWED, staff.id)
    assert (event.patient_id, event.resource_id) == (visit.patient_id, visit.id)


def test_detail_is_hidden_from_other_organisations(other_staff_client, create_visit):
    assert other_staff_client.get(f"/staff/appointments/{create_visit().id}").status_code == 404
