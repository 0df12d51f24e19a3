import pytest

from checkahead.appointments.models import AppointmentStatus
from checkahead.database import db
from checkahead.messages.models import Message
from checkahead.messages.operations import send_messages
from checkahead.patients.models import CardImage
from tests.support.accounts import get_field_errors, issue_access_code
from tests.support.appointments import insert_submission
from tests.support.clients import create_client
from tests.support.clock import NOW
from tests.support.database import count_rows
from tests.support.factories import (
    AppointmentFactory,
    LocationFactory,
    OrganisationFactory,
    PatientFactory,
    ProviderFactory,
)
from tests.support.messaging import build_draft
from tests.support.photos import upload_card


@pytest.fixture
def record(organisation):
    """A record without a login, of the same person as `patient`."""
    return PatientFactory(
        org_id=organisation.id,
        auth_id=None,
        profile__phone="2025550143",
        profile__email="desk@example.com",
        profile__insurance_payer="Harbor Mutual",
        profile__member_id="HM-1",
    )


@pytest.fixture
def merge_record(staff_client, record):
    body = {"code": issue_access_code(staff_client, record), "dob": record.dob.isoformat()}
    return lambda client, **overrides: client.post("/auth/merge", json=body | overrides)


def test_merge_links_the_clinic(organisation, merge_record):
    response = merge_record(create_client(PatientFactory()))

    assert response.json["orgId"] == str(organisation.id)


def test_merge_moves_visits_and_submissions(patient, record, provider, location, merge_record):
    appointment = AppointmentFactory(patient=record, provider=provider, location=location)
    submission = insert_submission(appointment)

    merge_record(create_client(patient))

    assert (appointment.patient_id, submission.patient_id) == (patient.id, patient.id)


def test_merge_moves_messages(patient, record, merge_record):
    send_messages([build_draft(record)], NOW)
    db.session.commit()

    merge_record(create_client(patient))

    assert count_rows(Message, Message.recipient_id == patient.id) == 1


def test_merge_moves_card_photos(patient_client, record, merge_record):
    upload_card(create_client(record))

    merge_record(patient_client)

    image_id = patient_client.get("/profile").json["cardFrontId"]
    assert patient_client.get(f"/card-images/{image_id}").status_code == 200


def test_merge_deletes_a_card_photo_that_the_account_supersedes(
    patient_client, record, merge_record
):
    upload_card(create_client(record))
    own_image_id = upload_card(patient_client).json["cardFrontId"]

    merge_record(patient_client)

    assert patient_client.get("/profile").json["cardFrontId"] == own_image_id
    assert count_rows(CardImage) == 1


def test_merge_fills_only_missing_profile_fields(merge_record):
    client = create_client(PatientFactory(profile__email="own@example.com"))

    merge_record(client)

    profile = client.get("/profile").json
    assert (profile["phone"], profile["email"]) == ("2025550143", "own@example.com")


@pytest.mark.parametrize(
    ("own_payer", "expected_member_id"), [("", "HM-1"), ("Harbor Mutual", "HM-1"), ("Summit", "")]
)
def test_merge_never_mixes_two_insurance_plans(merge_record, own_payer, expected_member_id):
    client = create_client(PatientFactory(profile__insurance_payer=own_payer))

    merge_record(client)

    assert client.get("/profile").json["memberId"] == expected_member_id


def test_merged_record_leaves_the_directory(patient, patient_client, staff_client, merge_record):
    merge_record(patient_client)

    patients = staff_client.get("/staff/patients").json["items"]
    assert [item["id"] for item in patients] == [str(patient.id)]


def test_audit_log_includes_the_merged_records_events(patient, staff_client, merge_record):
    merge_record(create_client(patient))

    events = staff_client.get(f"/staff/patients/{patient.id}/audit-events").json["items"]
    assert {(event["action"], event["resource"]) for event in events} == {
        ("created", "accessCode"),
        ("merged", "account"),
    }


def test_overlapping_visits_block_the_merge_until_one_is_cancelled(
    patient, patient_client, record, provider, location, merge_record
):
    AppointmentFactory(patient=record, provider=provider, location=location)
    other_provider = ProviderFactory(org_id=provider.org_id)
    own_visit = AppointmentFactory(patient=patient, provider=other_provider, location=location)

    refusal = merge_record(patient_client)
    own_visit.status = AppointmentStatus.CANCELLED
    db.session.commit()

    assert (refusal.status_code, refusal.json["code"]) == (409, "overlapping_visits")
    assert merge_record(patient_client).status_code == 200


def test_visits_at_another_clinic_block_the_merge(merge_record):
    org_id = OrganisationFactory().id
    account = PatientFactory(org_id=org_id)
    provider, location = ProviderFactory(org_id=org_id), LocationFactory(org_id=org_id)
    AppointmentFactory(patient=account, provider=provider, location=location)

    response = merge_record(create_client(account))

    assert (response.status_code, response.json["code"]) == (409, "linked_to_another_clinic")


def test_record_with_a_login_is_not_merged(
    staff_client, patient, other_patient_client, merge_record
):
    response = merge_record(other_patient_client, code=issue_access_code(staff_client, patient))

    assert (response.status_code, response.json["code"]) == (409, "record_has_login")


def test_relatives_record_is_not_merged(record, merge_record):
    relative = PatientFactory(dob=record.dob.replace(year=1985))

    response = merge_record(create_client(relative))

    assert (response.status_code, response.json["code"]) == (409, "different_birth_date")


def test_merge_needs_the_records_birth_date(patient_client, merge_record):
    assert list(get_field_errors(merge_record(patient_client, dob="1956-03-15"))) == ["code"]
