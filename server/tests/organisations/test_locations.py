from unittest.mock import ANY

import pytest

from tests.support.accounts import get_field_errors
from tests.support.factories import LocationFactory, ProviderFactory, WeeklyHoursFactory

LOCATION_BODY = {
    "name": "Hill Clinic",
    "addressLine": "4 Hill Road",
    "city": "Washington, DC",
    "postcode": "20002",
    "phone": "(202) 555-0177",
    "lat": 38.91,
    "lng": -77.0,
}


def test_created_location_is_offered_to_patients(staff_client, patient_client):
    assert staff_client.post("/staff/locations", json=LOCATION_BODY).status_code == 201

    expected = LOCATION_BODY | {"id": ANY, "phone": "2025550177", "active": True, "version": 1}
    assert patient_client.get("/org").json["locations"] == [expected]


def test_inactive_location_is_listed_only_for_staff(staff_client, patient_client, location):
    staff_client.put(f"/staff/locations/{location.id}", json=LOCATION_BODY | {"active": False})

    assert patient_client.get("/org").json["locations"] == []
    assert len(staff_client.get("/staff/locations").json["items"]) == 1


def test_update_without_active_does_not_reopen_a_location(staff_client, organisation):
    location = LocationFactory(org_id=organisation.id, active=False)

    updated = staff_client.put(f"/staff/locations/{location.id}", json=LOCATION_BODY).json

    assert (updated["name"], updated["active"]) == ("Hill Clinic", False)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", " "), ("phone", ""), ("phone", "555"), ("lat", 91), ("lng", "NaN")],
)
def test_invalid_location_field_is_named(staff_client, field_name, value):
    response = staff_client.post("/staff/locations", json=LOCATION_BODY | {field_name: value})

    assert list(get_field_errors(response)) == [field_name]


def test_another_organisation_cannot_change_a_location(other_staff_client, location):
    response = other_staff_client.put(f"/staff/locations/{location.id}", json=LOCATION_BODY)

    assert response.status_code == 404


def test_organisation_omits_other_organisations_records(other_staff_client, provider):
    organisation = other_staff_client.get("/org").json

    assert (organisation["locations"], organisation["providers"]) == ([], [])


def test_provider_lists_each_active_location_with_hours_once(patient_client, provider, location):
    closed_location = LocationFactory(org_id=provider.org_id, active=False)
    WeeklyHoursFactory(provider_id=provider.id, location_id=closed_location.id, weekday=5)

    [item] = patient_client.get("/org").json["providers"]

    assert (item["locationIds"], item["visitMinutes"]) == ([str(location.id)], 30)


def test_provider_without_hours_has_no_locations(patient_client, provider):
    ProviderFactory(org_id=provider.org_id, display_name="Dr. Zoe Adler")

    assert patient_client.get("/org").json["providers"][1]["locationIds"] == []


def test_inactive_provider_is_omitted(patient_client, organisation):
    ProviderFactory(org_id=organisation.id, active=False)

    assert patient_client.get("/org").json["providers"] == []
