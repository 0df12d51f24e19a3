from dataclasses import dataclass
from functools import partial

import pytest
from flask.testing import FlaskClient

from tests.support.accounts import issue_access_code
from tests.support.database import run_concurrently
from tests.support.factories import PatientFactory


@dataclass
class Editor:
    """A client that has read `record` at version 1, and changes its `field_name`."""

    client: FlaskClient
    path: str
    record: dict
    field_name: str

    def put_value(self, value, **fields):
        return self.client.put(self.path, json=self.record | {self.field_name: value} | fields)


@pytest.fixture
def profile_editor(patient_client):
    return Editor(patient_client, "/profile", patient_client.get("/profile").json, "city")


@pytest.fixture
def patient_editor(staff_client, patient):
    path = f"/staff/patients/{patient.id}"
    return Editor(staff_client, path, staff_client.get(path).json, "lastName")


@pytest.fixture
def provider_editor(staff_client, provider):
    path = f"/staff/providers/{provider.id}"
    return Editor(staff_client, path, staff_client.get(path).json, "displayName")


@pytest.fixture
def location_editor(staff_client, location):
    [record] = staff_client.get("/staff/locations").json["items"]
    return Editor(staff_client, f"/staff/locations/{location.id}", record, "name")


@pytest.fixture(params=["profile", "patient", "provider", "location"])
def editor(request):
    return request.getfixturevalue(f"{request.param}_editor")


def test_change_with_the_current_version_increments_it(editor):
    saved = editor.put_value("First", expectedVersion=1).json

    assert (saved[editor.field_name], saved["version"]) == ("First", 2)


def test_change_with_an_outdated_version_returns_409(editor):
    editor.put_value("First")

    response = editor.put_value("Second", expectedVersion=1)

    assert (response.status_code, response.json["code"]) == (409, "version_mismatch")


def test_change_without_a_version_is_saved(editor):
    editor.put_value("First")

    saved = editor.put_value("Second").json

    assert (saved[editor.field_name], saved["version"]) == ("Second", 3)


def test_repeated_request_returns_the_same_record(editor):
    saved = editor.put_value("First", expectedVersion=1).json

    response = editor.put_value(" First ", expectedVersion=1)

    assert (response.status_code, response.json) == (200, saved)


def test_one_of_several_concurrent_changes_is_saved(editor):
    values = ["First", "Second", "Third"]

    responses = run_concurrently(
        [partial(editor.put_value, value, expectedVersion=1) for value in values]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_outdated_correction_leaves_the_patients_own_change(
    profile_editor, patient_editor, patient_client
):
    saved = profile_editor.put_value("Dover").json

    patient_editor.put_value("Quinn", expectedVersion=1)

    assert patient_client.get("/profile").json == saved


def test_merge_increments_the_profile_version(patient, patient_client, staff_client):
    record = PatientFactory(org_id=patient.org_id, auth_id=None, profile__phone="2025550143")
    code = issue_access_code(staff_client, record)

    patient_client.post("/auth/merge", json={"code": code, "dob": record.dob.isoformat()})

    assert patient_client.get("/profile").json["version"] == 2
