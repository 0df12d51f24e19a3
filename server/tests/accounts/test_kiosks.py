from datetime import timedelta
from functools import partial

from tests.support.accounts import (
    create_token_client,
    get_field_errors,
    get_session_id,
    is_signed_in,
)
from tests.support.clients import create_client
from tests.support.database import run_concurrently
from tests.support.factories import LocationFactory


def test_kiosk_session_replaces_the_staff_session(staff_client):
    kiosk_client = create_token_client(staff_client.post("/auth/kiosk"))

    assert kiosk_client.get("/auth/me").json["role"] == "kiosk"
    assert not is_signed_in(staff_client)


def test_kiosk_start_returns_the_organisation_and_location(staff_client, organisation, location):
    response = staff_client.post("/auth/kiosk", json={"locationId": location.id})

    assert response.json["organisation"] == {
        "id": str(organisation.id),
        "name": organisation.name,
        "timezone": "America/New_York",
    }
    assert response.json["location"]["name"] == location.name


def test_kiosk_start_rejects_another_organisations_location(other_staff_client, location):
    response = other_staff_client.post("/auth/kiosk", json={"locationId": location.id})

    assert "locationId" in get_field_errors(response)
    assert is_signed_in(other_staff_client)


def test_kiosk_start_rejects_an_inactive_location(staff_client, organisation):
    location = LocationFactory(org_id=organisation.id, active=False)

    response = staff_client.post("/auth/kiosk", json={"locationId": location.id})

    assert "locationId" in get_field_errors(response)


def test_kiosk_user_reveals_nothing_of_the_staff_member(kiosk_client, organisation):
    assert kiosk_client.get("/auth/me").json == {
        "id": str(get_session_id(kiosk_client)),
        "username": "",
        "firstName": "",
        "middleName": "",
        "lastName": "",
        "dob": None,
        "role": "kiosk",
        "orgId": str(organisation.id),
        "orgName": organisation.name,
        "timezone": "America/New_York",
        "createdAt": "2027-01-09T15:00:00Z",
    }


def test_kiosk_list_names_the_location_and_who_started_it(staff_client, kiosk_client, location):
    [kiosk] = staff_client.get("/staff/kiosks").json["items"]

    assert (kiosk["locationName"], kiosk["startedByName"]) == (location.name, "Rosa Ibarra")


def test_kiosk_list_omits_other_organisations(other_staff_client, kiosk_client):
    assert other_staff_client.get("/staff/kiosks").json["items"] == []


def test_kiosk_list_omits_expired_kiosks(clock, staff, kiosk_client):
    clock.shift(timedelta(days=30))

    assert create_client(staff).get("/staff/kiosks").json["items"] == []


def test_revoked_kiosk_is_signed_out(staff_client, kiosk_client):
    staff_client.delete(f"/staff/kiosks/{get_session_id(kiosk_client)}")

    assert not is_signed_in(kiosk_client)


def test_another_organisation_cannot_revoke_a_kiosk(other_staff_client, kiosk_client):
    response = other_staff_client.delete(f"/staff/kiosks/{get_session_id(kiosk_client)}")

    assert response.status_code == 404


def test_kiosk_route_cannot_revoke_a_patient_session(staff_client, patient_client):
    response = staff_client.delete(f"/staff/kiosks/{get_session_id(patient_client)}")

    assert response.status_code == 404


def test_one_staff_session_starts_only_one_kiosk(staff_client):
    responses = run_concurrently([partial(staff_client.post, "/auth/kiosk")] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7
