import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import find_token, format_instant, list_item_ids, list_messages
from tests.support.clients import create_client
from tests.support.clock import parse_clinic_time
from tests.support.factories import PatientFactory, ProviderFactory
from tests.support.messaging import register_ios_device

MONDAY = {"startDate": "2027-01-18", "endDate": "2027-01-18"}


@pytest.fixture
def post_time_off(staff_client, provider):
    def send_request(client=staff_client, **overrides):
        return client.post(f"/staff/providers/{provider.id}/time-off", json=MONDAY | overrides)

    return send_request


@pytest.mark.parametrize(
    ("fields", "expected_start", "expected_end"),
    [
        ({}, "2027-01-18 00:00", "2027-01-19 00:00"),
        ({"startTime": "13:00", "endTime": "15:30"}, "2027-01-18 13:00", "2027-01-18 15:30"),
        ({"endDate": "2027-01-20", "endTime": "09:00"}, "2027-01-18 00:00", "2027-01-20 09:00"),
        ({"endDate": "2027-03-14"}, "2027-01-18 00:00", "2027-03-15 00:00"),
    ],
)
def test_range_is_read_in_the_clinics_zone(post_time_off, fields, expected_start, expected_end):
    time_off = post_time_off(**fields).json

    assert time_off["startsAt"] == format_instant(expected_start)
    assert time_off["endsAt"] == format_instant(expected_end)


@pytest.mark.parametrize(("start_time", "end_time"), [(None, None), ("13:00", "15:30")])
def test_list_returns_the_range_as_given(
    post_time_off, staff_client, provider, start_time, end_time
):
    fields = MONDAY | {"startTime": start_time, "endTime": end_time, "note": "Training"}
    post_time_off(**fields)

    [item] = staff_client.get(f"/staff/providers/{provider.id}/time-off").json["items"]

    assert {name: item[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endDate": "2027-01-17"}, "endDate"),
        ({"startTime": "13:00", "endTime": "13:00"}, "endTime"),
        ({"endTime": "00:00"}, "endTime"),
        ({"startDate": "2027-01-04", "endDate": "2027-01-08"}, "endDate"),
    ],
)
def test_empty_or_past_range_is_rejected(post_time_off, fields, expected_field):
    assert list(post_time_off(**fields).json["fields"]) == [expected_field]


def test_preview_lists_only_the_providers_booked_visits_in_the_range(
    staff_client, create_visit, provider, organisation
):
    overlapping_visit = create_visit("2027-01-18 12:45")
    create_visit("2027-01-18 09:00")
    create_visit("2027-01-18 14:00", status=Status.REQUESTED)
    create_visit("2027-01-18 14:00", status=Status.CANCELLED)
    create_visit("2027-01-18 15:00", provider=ProviderFactory(org_id=organisation.id))

    response = staff_client.get(
        f"/staff/providers/{provider.id}/overlapping-visits",
        query_string=MONDAY | {"startTime": "13:00"},
    )

    assert list_item_ids(response) == [str(overlapping_visit.id)]


def test_visits_stay_booked_unless_cancellation_is_asked_for(post_time_off, create_visit):
    create_visit("2027-01-18 10:00")

    [affected_visit] = post_time_off().json["affectedVisits"]["items"]

    assert (affected_visit["status"], list_messages()) == ("Confirmed", [])


def test_cancellation_covers_only_the_range(post_time_off, create_visit):
    monday_visit = create_visit("2027-01-18 10:00", status=Status.PRECHECKED_IN)
    tuesday_visit = create_visit("2027-01-19 10:00")

    response = post_time_off(cancelVisits=True)

    assert response.json["cancelledCount"] == 1
    assert (monday_visit.status, find_token(monday_visit)) == (Status.CANCELLED, None)
    assert tuesday_visit.status is Status.CONFIRMED


def test_cancellation_sends_the_time_and_phone(post_time_off, create_visit):
    create_visit("2027-01-18 10:00")

    post_time_off(cancelVisits=True, note="Flu")

    assert [message.body for message in list_messages()] == [
        "We're sorry, Dr. Maya Okafor can't see you on Mon, Jan 18 at 10:00 AM EST, so your visit "
        "is cancelled. You can request another time or call (202) 555-0100."
    ]


def test_call_list_shows_how_each_patient_can_be_reached(post_time_off, create_visit, organisation):
    app_user, push_user = PatientFactory.create_batch(2, org_id=organisation.id)
    register_ios_device(create_client(push_user))
    caller = PatientFactory(org_id=organisation.id, auth_id=None, profile__phone="2025550143")
    for hour, patient in enumerate([caller, app_user, push_user], start=10):
        create_visit(f"2027-01-18 {hour}:00", patient=patient)

    items = post_time_off(cancelVisits=True).json["affectedVisits"]["items"]

    assert [
        (item["patient"]["phone"], item["hasAccount"], item["notificationsEnabled"])
        for item in items
    ] == [("2025550143", False, False), ("", True, False), ("", True, True)]


def test_call_list_can_be_fetched_again(post_time_off, create_visit, staff_client):
    visit = create_visit("2027-01-18 10:00")
    create_visit("2027-01-18 11:00", status=Status.CANCELLED)
    time_off_id = post_time_off(cancelVisits=True).json["id"]

    response = staff_client.get(f"/staff/time-off/{time_off_id}/visits")

    assert list_item_ids(response) == [str(visit.id)]


def test_deletion_leaves_visits_cancelled(post_time_off, create_visit, staff_client, provider):
    visit = create_visit("2027-01-18 10:00")
    time_off_id = post_time_off(cancelVisits=True).json["id"]

    staff_client.delete(f"/staff/time-off/{time_off_id}")

    assert list_item_ids(staff_client.get(f"/staff/providers/{provider.id}/time-off")) == []
    assert visit.status is Status.CANCELLED


def test_time_off_is_hidden_from_other_organisations(post_time_off, other_staff_client):
    url = f"/staff/time-off/{post_time_off().json['id']}"

    assert post_time_off(client=other_staff_client).status_code == 404
    assert other_staff_client.get(f"{url}/visits").status_code == 404
    assert other_staff_client.delete(url).status_code == 404


@pytest.mark.parametrize(
    ("cancel_visits", "current_time", "expected_count"),
    [(True, "2027-01-25 23:59", 1), (True, "2027-01-26 00:00", 0), (False, "2027-01-19 00:00", 0)],
)
def test_ended_time_off_stays_listed_for_a_week_if_it_cancelled_visits(
    post_time_off, create_visit, staff, provider, clock, cancel_visits, current_time, expected_count
):
    create_visit("2027-01-18 10:00")
    post_time_off(cancelVisits=cancel_visits)
    clock.move_to(parse_clinic_time(current_time))

    response = create_client(staff).get(f"/staff/providers/{provider.id}/time-off")

    assert len(list_item_ids(response)) == expected_count
