import pytest

from checkahead.patients.models import ProfileChange
from tests.support.accounts import add_device, get_field_errors, get_username
from tests.support.database import count_rows

PATIENT_BODY = {"firstName": "Walt", "lastName": "Ames", "dob": "1948-07-02"}


def test_desk_registration_creates_a_record_without_an_account(staff_client):
    response = staff_client.post("/staff/patients", json=PATIENT_BODY | {"phone": "202.555.0188"})

    record = staff_client.get(f"/staff/patients/{response.json['id']}").json
    assert (record["phone"], record["hasAccount"], record["username"]) == (
        "2025550188",
        False,
        None,
    )


def test_desk_registration_validates_like_sign_up(staff_client):
    response = staff_client.post("/staff/patients", json=PATIENT_BODY | {"dob": "2048-07-02"})

    assert list(get_field_errors(response)) == ["dob"]


def test_record_shows_the_username(staff_client, patient):
    record = staff_client.get(f"/staff/patients/{patient.id}").json

    assert (record["hasAccount"], record["username"]) == (True, get_username(patient))


@pytest.mark.parametrize(("device_count", "expected"), [(0, False), (2, True)])
def test_notifications_are_enabled_with_a_device(staff_client, patient, device_count, expected):
    for _ in range(device_count):
        add_device(patient)

    record = staff_client.get(f"/staff/patients/{patient.id}").json

    assert record["notificationsEnabled"] is expected


def test_correction_reaches_the_patient(staff_client, patient, patient_client):
    corrections = PATIENT_BODY | {"email": "walt@example.com", "memberId": "HM-2"}

    staff_client.put(f"/staff/patients/{patient.id}", json=corrections)

    assert patient_client.get("/profile").json.items() >= corrections.items()


def test_corrected_name_is_searchable(staff_client, patient):
    staff_client.put(f"/staff/patients/{patient.id}", json=PATIENT_BODY)

    assert len(staff_client.get("/staff/patients?query=ames").json["items"]) == 1


def test_correction_is_not_recorded_as_the_patients_change(staff_client, patient):
    staff_client.put(f"/staff/patients/{patient.id}", json=PATIENT_BODY)

    assert count_rows(ProfileChange) == 0


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_another_organisations_patient_is_404(other_staff_client, patient, method):
    path = f"/staff/patients/{patient.id}"

    assert other_staff_client.open(path, method=method, json=PATIENT_BODY).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_staff_account_is_not_a_patient_record(staff_client, staff, method):
    path = f"/staff/patients/{staff.id}"

    assert staff_client.open(path, method=method, json=PATIENT_BODY).status_code == 404
