from functools import partial

import pytest

from checkahead.appointments.models import Appointment
from tests.support.appointments import build_request_body, format_instant, list_messages
from tests.support.database import count_rows, run_concurrently

HEADERS = {"Idempotency-Key": "key-1"}


@pytest.fixture
def body(provider, location):
    return build_request_body(provider, location, "2027-01-18 10:00")


@pytest.fixture
def post_request(patient_client):
    return partial(patient_client.post, "/appointments", headers=HEADERS)


def test_retry_returns_the_first_appointment(post_request, body):
    first_response = post_request(json=body)

    retry_response = post_request(json=body)

    assert (retry_response.status_code, retry_response.json) == (201, first_response.json)
    assert count_rows(Appointment) == 1


def test_same_key_with_another_body_returns_422(post_request, body):
    post_request(json=body)

    response = post_request(json=body | {"reason": "Headache"})

    assert response.status_code == 422
    assert count_rows(Appointment) == 1


def test_failed_request_does_not_store_its_key(post_request, body):
    unavailable_body = body | {"preferredSlots": [format_instant("2027-01-17 10:00")]}
    assert post_request(json=unavailable_body).status_code == 422

    assert post_request(json=body).status_code == 201


def test_concurrent_retries_create_one_appointment(post_request, body):
    responses = run_concurrently([partial(post_request, json=body)] * 10)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(Appointment) == 1


def test_key_is_scoped_to_its_user(post_request, other_patient_client, body):
    post_request(json=body)

    other_patient_client.post("/appointments", json=body, headers=HEADERS)

    assert count_rows(Appointment) == 2


def test_retried_staff_booking_sends_one_message(staff_client, patient, body):
    booking = body | {"patientId": patient.id, "scheduledAt": format_instant("2027-01-18 10:00")}
    staff_client.post("/staff/appointments", json=booking, headers=HEADERS)

    response = staff_client.post("/staff/appointments", json=booking, headers=HEADERS)

    assert response.status_code == 201
    assert len(list_messages()) == 1
