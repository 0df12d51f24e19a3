import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import find_token, list_item_ids, post_staff_action
from tests.support.database import capture_statements
from tests.support.factories import LocationFactory, PatientFactory, ProviderFactory


def list_statuses(response):
    return [item["status"] for item in response.json["items"]]


@pytest.fixture
def visits_in_every_status(create_visit):
    return [
        create_visit(f"2027-01-09 {hour}:00", status=status)
        for hour, status in enumerate(Status, start=11)
    ]


@pytest.mark.usefixtures("visits_in_every_status")
@pytest.mark.parametrize(
    ("query", "expected_statuses"),
    [
        ("status=Requested", ["Requested"]),
        ("status=Confirmed, PreCheckedIn", ["Confirmed", "PreCheckedIn"]),
        ("date=2027-01-09", ["Confirmed", "PreCheckinReady", "PreCheckedIn", "Arrived", "NoShow"]),
        ("date=2027-01-09&status=Cancelled", ["Cancelled"]),
        ("scope=past", ["Declined", "Cancelled", "NoShow"]),
        ("scope=upcoming&status=Arrived,Cancelled", ["Arrived"]),
    ],
)
def test_filters_select_statuses(staff_client, query, expected_statuses):
    assert list_statuses(staff_client.get(f"/staff/appointments?{query}")) == expected_statuses


def test_unknown_status_returns_422(staff_client):
    assert staff_client.get("/staff/appointments?status=Confirmed,Lost").status_code == 422


@pytest.mark.parametrize(
    ("name", "factory"),
    [("location", LocationFactory), ("provider", ProviderFactory), ("patient", PatientFactory)],
)
def test_list_filters_by_id(staff_client, create_visit, organisation, name, factory):
    record = factory(org_id=organisation.id)
    create_visit("2027-01-18 10:00")
    expected_visit = create_visit("2027-01-18 11:00", **{name: record})

    response = staff_client.get(f"/staff/appointments?{name}Id={record.id}")

    assert list_item_ids(response) == [str(expected_visit.id)]


def test_date_is_the_clinics_day_when_dst_starts(staff_client, create_visit):
    create_visit("2027-03-13 23:30")
    expected_visits = [create_visit("2027-03-14 00:00"), create_visit("2027-03-14 23:30")]
    create_visit("2027-03-15 00:00")

    response = staff_client.get("/staff/appointments?date=2027-03-14")

    assert list_item_ids(response) == [str(visit.id) for visit in expected_visits]


def test_day_lists_and_flags_an_arrival_for_another_day(staff_client, create_visit):
    post_staff_action(staff_client, create_visit("2027-01-11 10:00").id, "arrive")

    [item] = staff_client.get("/staff/appointments?date=2027-01-09").json["items"]

    assert (item["arrivedOnOtherDay"], item["arrivedAtOtherLocation"]) == (True, False)


def test_scan_at_another_location_is_flagged(
    staff_client, kiosk_client, create_visit, organisation
):
    other_location = LocationFactory(org_id=organisation.id)
    visit = create_visit("2027-01-09 20:00", status=Status.PRECHECKED_IN, location=other_location)
    kiosk_client.post("/checkin/scan", json={"token": find_token(visit).token})

    [item] = staff_client.get("/staff/appointments?date=2027-01-09").json["items"]

    assert (item["arrivedOnOtherDay"], item["arrivedAtOtherLocation"]) == (False, True)


def test_location_filter_includes_arrivals_at_that_location(
    staff_client, create_visit, organisation
):
    kiosk_location = LocationFactory(org_id=organisation.id)
    visit = create_visit(status=Status.ARRIVED, arrival_location_id=kiosk_location.id)

    response = staff_client.get(f"/staff/appointments?locationId={kiosk_location.id}")

    assert list_item_ids(response) == [str(visit.id)]


def test_item_has_the_patient_and_flags(staff_client, create_visit, organisation):
    patient = PatientFactory(org_id=organisation.id, profile__phone="2025550143")
    create_visit(patient=patient, has_declined_consent=True)

    [item] = staff_client.get("/staff/appointments").json["items"]

    assert (item["hasDeclinedConsent"], item["hasFlaggedAnswer"]) == (True, False)
    assert item["patient"] == {
        "id": str(patient.id),
        "firstName": "Ada",
        "lastName": "Quinlan",
        "dob": "1956-03-14",
        "phone": "2025550143",
    }


def test_staff_never_receive_the_token(staff_client, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)

    response = staff_client.get("/staff/appointments")

    assert list_item_ids(response) == [str(visit.id)]
    assert find_token(visit).token not in response.text


@pytest.mark.usefixtures("visits_in_every_status")
def test_list_omits_other_organisations(other_staff_client):
    assert list_item_ids(other_staff_client.get("/staff/appointments")) == []


def test_upcoming_includes_a_request_whose_slots_have_passed(staff_client, create_visit):
    request = create_visit("2027-01-04 10:00", status=Status.REQUESTED)
    create_visit("2027-01-05 10:00")

    assert list_item_ids(staff_client.get("/staff/appointments?scope=upcoming")) == [
        str(request.id)
    ]


@pytest.mark.usefixtures("visits_in_every_status")
def test_day_list_runs_two_statements_after_authentication(staff_client):
    with capture_statements() as statements:
        staff_client.get("/staff/appointments?date=2027-01-09")

    assert len(statements) == 3


@pytest.mark.usefixtures("visits_in_every_status")
def test_summary_counts_todays_visits_by_default(staff_client, create_visit):
    create_visit("2027-01-18 10:00")

    assert staff_client.get("/staff/appointments/summary").json == {
        "arrivedCount": 1,
        "formsDoneCount": 1,
        "formsToDoCount": 2,
        "requestedCount": 1,
    }


@pytest.mark.usefixtures("visits_in_every_status")
def test_requested_count_ignores_the_filters(staff_client):
    summary = staff_client.get("/staff/appointments/summary?date=2027-01-10").json

    assert (summary["formsToDoCount"], summary["requestedCount"]) == (0, 1)


@pytest.mark.usefixtures("visits_in_every_status")
def test_summary_omits_other_organisations(other_staff_client):
    assert set(other_staff_client.get("/staff/appointments/summary").json.values()) == {0}
