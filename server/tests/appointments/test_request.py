from functools import partial

import pytest

from checkahead.appointments.models import Appointment, AppointmentStatus
from tests.support.appointments import build_request_body, format_instant, list_item_ids
from tests.support.clients import create_client
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import (
    LocationFactory,
    OrganisationFactory,
    PatientFactory,
    ProviderFactory,
)


@pytest.fixture
def body(provider, location):
    return build_request_body(provider, location, "2027-01-19 14:30", "2027-01-18 10:00")


def test_request_keeps_slots_in_order_of_preference(patient_client, body):
    response = patient_client.post("/appointments", json=body)

    assert response.status_code == 201
    assert response.json["status"] == "Requested"
    assert response.json["preferredSlots"] == ["2027-01-19T19:30:00Z", "2027-01-18T15:00:00Z"]


def test_request_appears_in_staff_queue(patient_client, staff_client, body):
    request_id = patient_client.post("/appointments", json=body).json["id"]

    assert list_item_ids(staff_client.get("/staff/appointments?status=Requested")) == [request_id]


def test_request_reserves_nothing(patient_client, other_patient_client, body):
    patient_client.post("/appointments", json=body)

    assert other_patient_client.post("/appointments", json=body).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("reason", "  ", "This is required."),
        ("reason", "x" * 201, "Use at most 200 characters."),
        ("preferredSlots", [], "This is required."),
        (
            "preferredSlots",
            [format_instant(f"2027-01-18 {hour}:00") for hour in (10, 11, 12, 13)],
            "Use at most 3 items.",
        ),
        (
            "preferredSlots",
            ["2027-01-18T15:00:00Z", "2027-01-18T10:00:00-05:00"],
            "Choose each time only once.",
        ),
    ],
)
def test_request_rejects_invalid_field(patient_client, body, field, value, expected_message):
    response = patient_client.post("/appointments", json=body | {field: value})

    assert response.status_code == 422
    assert response.json["fields"] == {field: expected_message}


@pytest.mark.parametrize(
    "slot",
    [
        pytest.param("2027-01-08 10:00", id="past"),
        pytest.param("2027-01-17 10:00", id="day without hours"),
        pytest.param("2027-01-18 10:10", id="between slots"),
        pytest.param("2027-01-18 17:00", id="at closing time"),
        pytest.param("2027-04-12 10:00", id="beyond 90 days"),
    ],
)
def test_request_rejects_slot_that_is_not_offered(patient_client, provider, location, slot):
    body = build_request_body(provider, location, slot)

    response = patient_client.post("/appointments", json=body)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["preferredSlots"]


def test_request_names_the_slot_that_was_taken(patient_client, create_visit, body):
    create_visit("2027-01-18 10:00")

    response = patient_client.post("/appointments", json=body)

    assert response.json["message"] == (
        "Mon, Jan 18 at 10:00 AM EST is not available. Pick another time."
    )


@pytest.mark.parametrize(
    ("field", "factory"), [("providerId", ProviderFactory), ("locationId", LocationFactory)]
)
def test_request_rejects_id_of_another_organisation(patient_client, body, field, factory):
    record = factory(org_id=OrganisationFactory().id)

    response = patient_client.post("/appointments", json=body | {field: record.id})

    assert list(response.json["fields"]) == [field]


def test_request_rejects_location_where_provider_has_no_hours(patient_client, organisation, body):
    location = LocationFactory(org_id=organisation.id)

    response = patient_client.post("/appointments", json=body | {"locationId": location.id})

    assert response.json["fields"] == {"providerId": "This provider doesn't work at that location."}


def test_unlinked_patient_cannot_request(body):
    response = create_client(PatientFactory()).post("/appointments", json=body)

    assert (response.status_code, response.json["code"]) == (409, "not_linked")


def test_eleventh_open_request_names_the_limit(patient_client, create_visit, body):
    for _ in range(10):
        create_visit(status=AppointmentStatus.REQUESTED)

    response = patient_client.post("/appointments", json=body)

    assert response.status_code == 429
    assert "up to 10 open requests" in response.json["message"]


def test_concurrent_requests_stay_within_the_limit(patient_client, body):
    run_concurrently([partial(patient_client.post, "/appointments", json=body)] * 15)

    assert count_rows(Appointment) == 10
