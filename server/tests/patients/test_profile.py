import pytest
from sqlalchemy import select

from checkahead.appointments.models import AppointmentStatus
from checkahead.database import db
from checkahead.patients.models import ProfileChange
from tests.support.accounts import create_token_client, get_field_errors, post_sign_up
from tests.support.clock import parse_clinic_time
from tests.support.database import count_rows
from tests.support.factories import OrganisationFactory


def put_profile(client, **fields):
    return client.put("/profile", json={"firstName": "Ada", "lastName": "Quinlan"} | fields)


def test_new_profile_has_empty_fields():
    profile = create_token_client(post_sign_up()).get("/profile").json

    assert (profile["lastName"], profile["email"], profile["cardFrontId"]) == ("Quill", "", None)


@pytest.mark.parametrize("timezone", ["Pacific/Tongatapu", "America/Los_Angeles"])
def test_birth_date_is_the_same_in_every_time_zone(timezone):
    client = create_token_client(post_sign_up(dob="1956-03-01"))
    invite_code = OrganisationFactory(timezone=timezone).invite_code

    client.post("/org/link", json={"inviteCode": invite_code})

    assert client.get("/profile").json["dob"] == "1956-03-01"


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("lastName", " O’Dell ", "O’Dell"),
        ("phone", "(202) 555-0143", "2025550143"),
        ("phone", "\u202d+1 202\u2011555\u20110143\u202c", "+12025550143"),
        ("phone", "٢٠٢٥٥٥٠١٤٣", "2025550143"),
        ("email", " Ada@Example.COM ", "Ada@example.com"),
        ("addressLine", "12 Elm St\r\nApt <4> & rear", "12 Elm St Apt <4> & rear"),
        ("postcode", "20001-1234 ", "20001-1234"),
        ("memberId", "00123", "00123"),
    ],
)
def test_saved_value_is_normalized(patient_client, field_name, value, expected):
    put_profile(patient_client, **{field_name: value})

    assert patient_client.get("/profile").json[field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("firstName", "", "required"),
        ("email", "abc@", "name@example.com"),
        ("phone", "555-01", "7 to 15 digits"),
        ("phone", "1" * 16, "7 to 15 digits"),
        ("phone", "202 555 0143 ext 2", "extension"),
        ("postcode", "1" * 11, "at most 10 characters"),
    ],
)
def test_invalid_value_is_named_and_nothing_is_saved(
    patient_client, field_name, value, expected_text
):
    response = put_profile(patient_client, city="Dover", **{field_name: value})

    assert expected_text in get_field_errors(response)[field_name]
    assert patient_client.get("/profile").json["city"] == ""


@pytest.mark.parametrize("empty_value", ["", "  ", None])
def test_empty_value_clears_a_field(patient_client, empty_value):
    put_profile(patient_client, email="ada@example.com", phone="2025550143")

    profile = put_profile(patient_client, email=empty_value, phone=empty_value).json

    assert (profile["email"], profile["phone"]) == ("", "")


def test_omitted_field_is_unchanged(patient_client):
    put_profile(patient_client, city="Dover")

    assert put_profile(patient_client, postcode="19901").json["city"] == "Dover"


def test_patient_cannot_change_their_birth_date(patient_client):
    assert put_profile(patient_client, dob="1990-01-01").json["dob"] == "1956-03-14"


def test_first_entry_of_a_new_patient_is_not_a_change(patient_client):
    put_profile(patient_client, phone="2025550143", memberId="HM-1")

    assert count_rows(ProfileChange) == 0


def test_first_entry_after_an_attended_visit_is_a_change(patient_client, create_visit):
    arrived_at = parse_clinic_time("2027-01-04 09:55")
    create_visit("2027-01-04 10:00", status=AppointmentStatus.ARRIVED, arrived_at=arrived_at)

    put_profile(patient_client, memberId="HM-1")

    assert db.session.scalars(select(ProfileChange.field_names)).all() == [["memberId"]]


def test_save_records_the_changed_field_names(patient_client):
    put_profile(patient_client, memberId="HM-0")

    put_profile(patient_client, lastName="Quill", city="", memberId="HM-1")

    assert db.session.scalars(select(ProfileChange.field_names)).all() == [["lastName", "memberId"]]


def test_save_without_changes_records_nothing(patient_client):
    patient_client.put("/profile", json=patient_client.get("/profile").json)

    assert count_rows(ProfileChange) == 0
