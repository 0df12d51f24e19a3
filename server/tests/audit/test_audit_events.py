from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from checkahead.database import db
from tests.support.clients import create_client
from tests.support.factories import OrganisationFactory, StaffFactory
from tests.support.photos import upload_card


def list_events(client, patient):
    items = client.get(f"/staff/patients/{patient.id}/audit-events").json["items"]
    return [(item["actorName"], item["action"], item["resource"]) for item in items]


def test_log_names_who_did_what_newest_first(clock, patient, patient_client, staff_client):
    patient_client.put("/profile", json={"firstName": "Ada", "lastName": "Quill"})
    clock.shift(timedelta(minutes=1))
    staff_client.get(f"/staff/patients/{patient.id}")

    assert list_events(staff_client, patient) == [
        ("Rosa Ibarra", "viewed", "profile"),
        ("Ada Quill", "changed", "profile"),
    ]


def test_card_upload_and_staff_view_are_logged(patient, patient_client, staff_client):
    staff_client.get(f"/card-images/{upload_card(patient_client).json['cardFrontId']}")

    assert sorted(list_events(staff_client, patient)) == [
        ("Ada Quinlan", "changed", "insuranceCard"),
        ("Rosa Ibarra", "viewed", "insuranceCard"),
    ]


def test_lists_and_a_patients_own_reads_are_not_logged(patient, patient_client, staff_client):
    staff_client.get("/staff/patients")
    patient_client.get("/profile")

    assert list_events(staff_client, patient) == []


def test_new_clinic_does_not_see_the_previous_clinics_events(patient, patient_client, staff_client):
    staff_client.get(f"/staff/patients/{patient.id}")
    new_clinic = OrganisationFactory()

    patient_client.post("/org/link", json={"inviteCode": new_clinic.invite_code})

    new_staff_client = create_client(StaffFactory(org_id=new_clinic.id))
    assert list_events(new_staff_client, patient) == [("Ada Quinlan", "linked", "account")]


def test_another_organisations_log_is_404(patient, other_staff_client):
    assert other_staff_client.get(f"/staff/patients/{patient.id}/audit-events").status_code == 404


@pytest.mark.parametrize(
    "statement", ["DELETE FROM audit_events", "UPDATE audit_events SET action = 'changed'"]
)
def test_database_refuses_to_alter_the_log(patient, staff_client, statement):
    staff_client.get(f"/staff/patients/{patient.id}")

    with pytest.raises(DBAPIError, match="append-only"):
        db.session.execute(text(statement))
