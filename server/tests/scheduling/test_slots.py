import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.database import db
from tests.support.appointments import format_instant
from tests.support.clock import parse_clinic_time
from tests.support.database import capture_statements
from tests.support.factories import LocationFactory

MONDAY = "2027-01-18"
MONDAY_SLOT = format_instant(f"{MONDAY} 10:00")


@pytest.fixture
def get_slots(patient_client, provider, location):
    ids = {"providerId": provider.id, "locationId": location.id}

    def send_request(first_date=MONDAY, last_date=None, client=patient_client, **overrides):
        query = {**ids, "from": first_date, "to": last_date or first_date, **overrides}
        return client.get("/slots", query_string=query)

    return send_request


def test_slots_fill_the_weekly_hours(get_slots):
    assert get_slots().json["items"] == [
        format_instant(f"{MONDAY} {hour:02}:{minute:02}")
        for hour in range(9, 17)
        for minute in (0, 30)
    ]


@pytest.mark.parametrize(
    ("day", "expected_first_slot"),
    [("2027-03-12", "2027-03-12T14:00:00Z"), ("2027-03-15", "2027-03-15T13:00:00Z")],
)
def test_hours_are_wall_clock_times_across_dst(get_slots, day, expected_first_slot):
    assert get_slots(day).json["items"][0] == expected_first_slot


def test_slots_run_from_now_to_90_days_ahead(get_slots, clock):
    clock.move_to(parse_clinic_time("2027-01-13 10:00"))

    slots = get_slots("1900-01-01", "2200-12-31").json["items"]

    assert slots[0] == format_instant("2027-01-13 10:30")
    assert slots[-1] == format_instant("2027-04-13 16:30")


@pytest.mark.parametrize(
    ("status", "is_free"),
    [
        (Status.REQUESTED, True),
        (Status.CANCELLED, True),
        (Status.CONFIRMED, False),
        (Status.ARRIVED, False),
        (Status.NO_SHOW, False),
    ],
)
def test_only_a_booked_visit_holds_its_slot(get_slots, create_visit, status, is_free):
    create_visit(f"{MONDAY} 10:00", status=status)

    assert (MONDAY_SLOT in get_slots().json["items"]) == is_free


def test_visit_between_slots_removes_both(get_slots, create_visit):
    all_slots = set(get_slots().json["items"])
    create_visit(f"{MONDAY} 10:15")

    removed_slots = all_slots - set(get_slots().json["items"])

    assert removed_slots == {MONDAY_SLOT, format_instant(f"{MONDAY} 10:30")}


def test_visit_at_another_location_removes_the_slot(get_slots, create_visit, organisation):
    create_visit(f"{MONDAY} 10:00", location=LocationFactory(org_id=organisation.id))

    assert MONDAY_SLOT not in get_slots().json["items"]


def test_time_off_removes_the_slots_that_it_overlaps(get_slots, staff_client, provider):
    time_off = {"startDate": MONDAY, "endDate": MONDAY, "startTime": "09:45"}
    staff_client.post(f"/staff/providers/{provider.id}/time-off", json=time_off)

    assert get_slots().json["items"] == [format_instant(f"{MONDAY} 09:00")]


@pytest.mark.parametrize(
    ("client_name", "is_free"), [("staff_client", True), ("patient_client", False)]
)
def test_only_staff_can_exclude_a_visit(get_slots, create_visit, request, client_name, is_free):
    visit = create_visit(f"{MONDAY} 10:00")

    response = get_slots(client=request.getfixturevalue(client_name), excludeAppointmentId=visit.id)

    assert (MONDAY_SLOT in response.json["items"]) == is_free


def test_location_without_hours_has_no_slots(get_slots, organisation):
    assert get_slots(locationId=LocationFactory(org_id=organisation.id).id).json == {"items": []}


def test_inactive_provider_is_named_in_the_error(get_slots, provider):
    provider.active = False
    db.session.commit()

    assert get_slots().json["fields"] == {"providerId": "Dr. Maya Okafor is not taking visits."}


def test_reversed_range_is_rejected(get_slots):
    response = get_slots("2027-01-19", "2027-01-18")

    assert response.json["fields"] == {"to": "The last day can't be before the first day."}


def test_slots_are_hidden_from_other_organisations(get_slots, other_staff_client):
    assert get_slots(client=other_staff_client).status_code == 422


def test_slots_run_two_statements_after_authentication(get_slots, create_visit):
    for day in range(18, 23):
        create_visit(f"2027-01-{day} 10:00")

    with capture_statements() as statements:
        get_slots("2027-01-10", "2027-02-09")

    assert len(statements) == 3
