import pytest

from checkahead.audit.models import AuditEvent
from checkahead.database import db
from checkahead.messages.models import Message
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.factories import (
    AppointmentFactory,
    OrganisationFactory,
    PatientFactory,
    StaffFactory,
)
from tests.support.messaging import APNS_TOKEN, post_message, register_ios_device


@pytest.mark.parametrize("body", ["penicillin & <latex>", '{"a", \\}', "NULL", "李 O’Dell\n100%"])
def test_patient_receives_exact_text(staff_client, patient_client, patient, body):
    response = post_message(staff_client, patient.id, body=body)

    assert response.status_code == 201
    assert patient_client.get("/messages").json["items"][0]["body"] == body


def test_message_links_to_appointment(staff_client, patient, provider, location):
    appointment = AppointmentFactory(patient=patient, provider=provider, location=location)

    response = post_message(staff_client, patient.id, appointmentId=str(appointment.id))

    assert response.json["appointmentId"] == str(appointment.id)


def test_appointment_of_another_patient_returns_404(staff_client, patient, provider, location):
    other_patient = PatientFactory(org_id=patient.org_id)
    appointment = AppointmentFactory(patient=other_patient, provider=provider, location=location)

    response = post_message(staff_client, patient.id, appointmentId=str(appointment.id))

    assert response.status_code == 404


def test_patient_of_another_clinic_returns_404(other_staff_client, patient):
    assert post_message(other_staff_client, patient.id).status_code == 404


def test_staff_recipient_returns_404(staff_client, staff):
    assert post_message(staff_client, staff.id).status_code == 404


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("title", "  ", "This is required."),
        ("title", "a" * 201, "Use at most 200 characters."),
        ("body", "\n", "This is required."),
        ("body", "a" * 4001, "Use at most 4,000 characters."),
    ],
    ids=["blank title", "long title", "blank body", "long body"],
)
def test_invalid_text_names_its_field(staff_client, patient, field, value, expected_message):
    response = post_message(staff_client, patient.id, **{field: value})

    assert response.json["fields"] == {field: expected_message}


def test_retry_with_idempotency_key_sends_once(staff_client, patient_client, patient, push_sender):
    register_ios_device(patient_client)

    for _ in range(2):
        post_message(staff_client, patient.id, headers={"Idempotency-Key": "compose-1"})

    assert count_rows(Message) == 1
    assert len(push_sender.pop_payloads(APNS_TOKEN)) == 1


def test_compose_is_audited(staff_client, patient):
    message_id = post_message(staff_client, patient.id).json["id"]

    assert count_rows(AuditEvent, AuditEvent.resource_id == message_id) == 1


def test_staff_list_shows_read_state(staff_client, patient_client, patient):
    read_id = post_message(staff_client, patient.id).json["id"]
    unread_id = post_message(staff_client, patient.id).json["id"]
    patient_client.post(f"/messages/{read_id}/read")

    messages = staff_client.get(f"/staff/patients/{patient.id}/messages").json["items"]

    read_times = {message["id"]: message["readAt"] for message in messages}
    assert read_times == {read_id: "2027-01-09T15:00:00Z", unread_id: None}


def test_staff_list_of_another_clinic_returns_404(other_staff_client, patient):
    assert other_staff_client.get(f"/staff/patients/{patient.id}/messages").status_code == 404


def test_staff_list_omits_messages_of_previous_clinic(staff_client, patient):
    post_message(staff_client, patient.id)
    patient.org_id = OrganisationFactory().id
    db.session.commit()
    new_staff_client = create_client(StaffFactory(org_id=patient.org_id))

    assert new_staff_client.get(f"/staff/patients/{patient.id}/messages").json["items"] == []
