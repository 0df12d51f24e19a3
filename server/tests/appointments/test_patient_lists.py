import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import find_token, format_instant, list_item_ids
from tests.support.clients import create_client
from tests.support.clock import parse_clinic_time
from tests.support.database import capture_statements
from tests.support.factories import PatientFactory


@pytest.mark.parametrize(
    ("status", "visit_time", "expected_scope"),
    [
        (Status.REQUESTED, "2027-01-04 10:00", "upcoming"),
        (Status.CONFIRMED, "2027-01-18 10:00", "upcoming"),
        (Status.PRECHECKED_IN, "2027-01-09 08:01", "upcoming"),
        (Status.PRECHECKED_IN, "2027-01-09 08:00", "past"),
        (Status.ARRIVED, "2027-01-09 08:01", "upcoming"),
        (Status.ARRIVED, "2027-01-09 08:00", "past"),
        (Status.NO_SHOW, "2027-01-09 09:30", "past"),
        (Status.CANCELLED, "2027-01-18 10:00", "past"),
        (Status.DECLINED, "2027-01-18 10:00", "past"),
    ],
)
def test_visit_is_in_exactly_one_scope(
    patient_client, create_visit, status, visit_time, expected_scope
):
    create_visit(visit_time, status=status)

    scopes = [
        scope
        for scope in ("upcoming", "past")
        if patient_client.get(f"/appointments?scope={scope}").json["items"]
    ]

    assert scopes == [expected_scope]


@pytest.mark.parametrize(("scope", "days"), [("upcoming", (18, 19, 20)), ("past", (7, 6, 5))])
def test_pages_start_with_the_nearest_visit(patient_client, create_visit, scope, days):
    expected_ids = [str(create_visit(f"2027-01-{day:02} 10:00").id) for day in days]
    url = f"/appointments?scope={scope}&limit=2"

    first_page = patient_client.get(url)
    second_page = patient_client.get(f"{url}&cursor={first_page.json['nextCursor']}")

    assert list_item_ids(first_page) + list_item_ids(second_page) == expected_ids
    assert second_page.json["nextCursor"] is None


def test_unlinked_patient_gets_an_empty_page():
    response = create_client(PatientFactory()).get("/appointments?scope=upcoming")

    assert response.json == {"items": [], "nextCursor": None}


def test_visit_is_hidden_from_other_patients(other_patient_client, create_visit):
    visit = create_visit()

    assert other_patient_client.get(f"/appointments/{visit.id}").status_code == 404
    assert list_item_ids(other_patient_client.get("/appointments")) == []


def test_visit_names_its_provider_and_location(patient_client, create_visit):
    visit = patient_client.get(f"/appointments/{create_visit().id}").json

    assert visit["provider"]["displayName"] == "Dr. Maya Okafor"
    assert visit["location"]["name"] == "Main Street Clinic"
    assert visit["location"]["phone"] == "2025550100"


def test_visit_carries_its_deadlines(patient_client, create_visit):
    visit = patient_client.get(f"/appointments/{create_visit('2027-01-18 10:00').id}").json

    assert visit["cancellationCutoffAt"] == format_instant("2027-01-18 08:00")
    assert visit["closesAt"] == format_instant("2027-01-18 12:00")


def test_list_carries_the_token_of_a_prechecked_in_visit(patient_client, create_visit):
    visit = create_visit("2027-01-11 10:00", status=Status.PRECHECKED_IN)

    [item] = patient_client.get("/appointments?scope=upcoming").json["items"]

    assert item["checkinToken"] == {
        "token": find_token(visit).token,
        "expiresAt": format_instant("2027-01-11 12:00"),
    }


@pytest.mark.parametrize(
    ("status", "clock_time", "expected_actions"),
    [
        (Status.REQUESTED, "09:30", {"cancel", "reschedule", "directions"}),
        (Status.CONFIRMED, "07:30", {"cancel", "reschedule", "directions"}),
        (Status.PRECHECKIN_READY, "08:00", {"cancel", "reschedule", "directions", "precheckin"}),
        (Status.PRECHECKIN_READY, "08:01", {"callClinic", "directions", "precheckin"}),
        (Status.PRECHECKED_IN, "11:59", {"callClinic", "directions", "showBarcode"}),
        (Status.PRECHECKED_IN, "12:00", set()),
        (Status.CANCELLED, "07:30", set()),
    ],
)
def test_allowed_actions_follow_status_and_server_clock(
    patient_client, create_visit, clock, status, clock_time, expected_actions
):
    visit = create_visit("2027-01-11 10:00", status=status)
    clock.move_to(parse_clinic_time(f"2027-01-11 {clock_time}"))

    response = patient_client.get(f"/appointments/{visit.id}")

    assert set(response.json["allowedActions"]) == expected_actions


def test_list_runs_one_statement_after_authentication(patient_client, create_visit):
    for day in range(11, 21):
        create_visit(f"2027-01-{day} 10:00", status=Status.PRECHECKED_IN)

    with capture_statements() as statements:
        response = patient_client.get("/appointments?scope=upcoming")

    assert len(response.json["items"]) == 10
    assert len(statements) == 2
