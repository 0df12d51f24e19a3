from checkahead.accounts.models import AccessCode, Credentials, User, UserSession
from checkahead.appointments.models import Appointment
from checkahead.patients.models import CardImage, Profile
from checkahead.push.models import Device
from checkahead.web.models import IdempotencyRecord
from tests.support.accounts import add_device, get_field_errors, is_signed_in, issue_access_code
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.factories import PASSWORD, AppointmentFactory, PatientFactory
from tests.support.photos import upload_card


def delete_account(client, password=PASSWORD):
    headers = {"Idempotency-Key": "delete-1"}
    return client.post("/auth/delete-account", json={"password": password}, headers=headers)


def test_deletion_removes_the_login_and_what_depends_on_it(patient, patient_client):
    add_device(patient, create_client(patient))

    assert delete_account(patient_client).status_code == 204
    models = (Credentials, UserSession, Device, IdempotencyRecord)
    assert [count_rows(model) for model in models] == [0, 0, 0, 0]


def test_deletion_voids_an_unused_access_code(patient, patient_client, staff_client):
    issue_access_code(staff_client, patient)

    delete_account(patient_client)

    assert count_rows(AccessCode) == 0


def test_clinic_keeps_the_record_and_visits(
    patient, patient_client, staff_client, provider, location
):
    AppointmentFactory(patient=patient, provider=provider, location=location)

    delete_account(patient_client)

    assert staff_client.get(f"/staff/patients/{patient.id}").json["hasAccount"] is False
    assert count_rows(Appointment) == 1


def test_nothing_remains_of_a_patient_without_a_clinic():
    client = create_client(PatientFactory())
    upload_card(client)

    delete_account(client)

    assert [count_rows(model) for model in (User, Profile, CardImage)] == [0, 0, 0]


def test_wrong_password_deletes_nothing(patient_client):
    response = delete_account(patient_client, "wrong")

    assert list(get_field_errors(response)) == ["password"]
    assert is_signed_in(patient_client)


def test_another_device_learns_of_the_deletion(patient, patient_client):
    other_client = create_client(patient)

    delete_account(patient_client)

    response = other_client.get("/auth/me")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_repeated_deletion_without_a_clinic_reports_the_first():
    client = create_client(PatientFactory())
    delete_account(client)

    assert delete_account(client).json["code"] == "account_deleted"


def test_revoked_session_does_not_report_a_deletion(patient_client):
    patient_client.post("/auth/signout")

    assert patient_client.get("/auth/me").json["code"] == "unauthorized"
