import pytest

from checkahead.appointments.models import AppointmentStatus
from tests.support.clock import parse_clinic_time
from tests.support.factories import LocationFactory, OrganisationFactory, ProviderFactory


@pytest.fixture
def build_hours(location):
    def build_interval(start_time="09:00", end_time="12:00", **overrides):
        times = {"startTime": start_time, "endTime": end_time}
        return {"locationId": str(location.id), "weekday": 0, **times, **overrides}

    return build_interval


def build_provider_body(*weekly_hours, **overrides):
    return {
        "displayName": "Dr. Leo Marchetti",
        "specialty": "Cardiology",
        "visitMinutes": 20,
        "active": True,
        "weeklyHours": list(weekly_hours),
        **overrides,
    }


def post_provider(client, *weekly_hours, **overrides):
    return client.post("/staff/providers", json=build_provider_body(*weekly_hours, **overrides))


def test_created_provider_can_be_read_back(staff_client, build_hours):
    hours = [build_hours("09:00", "12:00"), build_hours("12:00", "17:00")]
    provider_id = post_provider(staff_client, *hours).json["id"]

    response = staff_client.get(f"/staff/providers/{provider_id}")

    assert response.json == build_provider_body(*hours, id=provider_id, version=1)


def test_update_replaces_details_and_hours(staff_client, provider, build_hours):
    body = build_provider_body(build_hours(weekday=5), active=False)

    response = staff_client.put(f"/staff/providers/{provider.id}", json=body)

    assert response.json == body | {"id": str(provider.id), "version": 2}


def test_update_leaves_booked_visits_unchanged(staff_client, provider, create_visit):
    visit = create_visit("2027-01-18 10:00")

    response = staff_client.put(f"/staff/providers/{provider.id}", json=build_provider_body())

    assert response.status_code == 200
    assert visit.status is AppointmentStatus.CONFIRMED
    assert visit.ends_at == parse_clinic_time("2027-01-18 10:30")


@pytest.mark.parametrize(
    ("typed_time", "expected_time"),
    [
        ("9", "09:00"),
        (" 9:30 ", "09:30"),
        ("9.30", "09:30"),
        ("930", "09:30"),
        ("1730", "17:30"),
        ("09:00:00", "09:00"),
        ("9am", "09:00"),
        ("5:30\u202fPM", "17:30"),
        ("12 p.m.", "12:00"),
        ("12 AM", "00:00"),
    ],
)
def test_times_are_accepted_as_typed(staff_client, build_hours, typed_time, expected_time):
    response = post_provider(staff_client, build_hours(typed_time, "23:00"))

    assert response.json["weeklyHours"][0]["startTime"] == expected_time


@pytest.mark.parametrize("value", ["", "25:00", "9:60", "13am", "09:00Z", "09:00:30", 900, None])
def test_malformed_time_names_the_format(staff_client, build_hours, value):
    assert post_provider(staff_client, build_hours(value)).json["fields"] == {
        "weeklyHours.0.startTime": "Enter a time such as 9:00 AM or 17:30."
    }


def test_hours_must_end_after_they_start(staff_client, build_hours):
    assert post_provider(staff_client, build_hours("09:00", "09:00")).json["fields"] == {
        "weeklyHours.0.endTime": "The end time must be after the start time."
    }


def test_hours_cannot_overlap_across_locations(staff_client, build_hours, organisation):
    other_location = LocationFactory(org_id=organisation.id)
    overlapping_hours = build_hours("11:30", "14:00", locationId=other_location.id)

    response = post_provider(staff_client, overlapping_hours, build_hours("09:00", "12:00"))

    assert response.json["fields"] == {"weeklyHours": "Two sets of hours overlap on Monday."}


def test_hours_cannot_use_another_organisations_location(staff_client, build_hours):
    location = LocationFactory(org_id=OrganisationFactory().id)

    response = post_provider(staff_client, build_hours(locationId=location.id))

    assert list(response.json["fields"]) == ["weeklyHours.0.locationId"]


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", " "), ("visitMinutes", 0), ("visitMinutes", 481)]
)
def test_invalid_field_is_named(staff_client, field, value):
    assert list(post_provider(staff_client, **{field: value}).json["fields"]) == [field]


def test_list_pages_providers_by_name(staff_client, organisation):
    for name in ("Dr. C", "Dr. A", "Dr. B"):
        ProviderFactory(org_id=organisation.id, display_name=name)

    first_page = staff_client.get("/staff/providers?limit=2").json
    second_page = staff_client.get(f"/staff/providers?cursor={first_page['nextCursor']}").json

    names = [item["displayName"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Dr. A", "Dr. B", "Dr. C"]


def test_provider_is_hidden_from_other_organisations(other_staff_client, provider):
    url = f"/staff/providers/{provider.id}"

    assert other_staff_client.get("/staff/providers").json["items"] == []
    assert other_staff_client.get(url).status_code == 404
    assert other_staff_client.put(url, json=build_provider_body()).status_code == 404


@pytest.mark.parametrize(("weekdays", "expected_version"), [([1, 0], 1), ([0, 2], 2)])
def test_version_follows_the_hours_and_not_their_order(
    staff_client, build_hours, weekdays, expected_version
):
    provider_id = post_provider(staff_client, build_hours(), build_hours(weekday=1)).json["id"]
    body = build_provider_body(*(build_hours(weekday=weekday) for weekday in weekdays))

    response = staff_client.put(f"/staff/providers/{provider_id}", json=body)

    assert response.json["version"] == expected_version
