import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import find_token, format_instant, list_messages, post_staff_action
from tests.support.clock import parse_clinic_time
from tests.support.factories import OrganisationFactory, PatientFactory, ProviderFactory


@pytest.fixture
def confirm_request(staff_client, create_visit):
    def post_confirm(wall_clock_time):
        request = create_visit(status=Status.REQUESTED)
        scheduled_at = format_instant(wall_clock_time)
        return post_staff_action(staff_client, request.id, "confirm", scheduledAt=scheduled_at)

    return post_confirm


@pytest.fixture
def move_visit(staff_client):
    def post_move(visit, wall_clock_time, **body):
        scheduled_at = format_instant(wall_clock_time)
        return post_staff_action(staff_client, visit.id, "move", scheduledAt=scheduled_at, **body)

    return post_move


@pytest.fixture
def book_visit(staff_client, provider, location):
    def post_booking(patient):
        body = {
            "patientId": patient.id,
            "providerId": provider.id,
            "locationId": location.id,
            "reason": "Cough",
            "scheduledAt": format_instant("2027-01-18 10:00"),
        }
        return staff_client.post("/staff/appointments", json=body)

    return post_booking


def test_confirm_books_the_providers_visit_length(confirm_request):
    visit = confirm_request("2027-01-18 10:00").json

    assert (visit["status"], visit["version"]) == ("Confirmed", 2)
    assert visit["scheduledAt"] == format_instant("2027-01-18 10:00")
    assert visit["endsAt"] == format_instant("2027-01-18 10:30")


def test_confirm_accepts_a_free_time_outside_weekly_hours(confirm_request):
    assert confirm_request("2027-01-17 18:10").status_code == 200


@pytest.mark.parametrize(
    ("visit_time", "expected_text"),
    [
        ("2027-03-12 09:00", "Fri, Mar 12 at 9:00 AM EST"),
        ("2027-03-15 09:00", "Mon, Mar 15 at 9:00 AM EDT"),
    ],
)
def test_confirm_message_gives_clinic_time_across_dst(confirm_request, visit_time, expected_text):
    confirm_request(visit_time)

    [message] = list_messages()
    assert (message.kind, message.title) == ("status", "Visit confirmed")
    assert message.body.startswith(f"{expected_text} with Dr. Maya Okafor at Main Street Clinic.")


def test_confirm_within_72_hours_opens_precheckin_with_one_message(confirm_request):
    response = confirm_request("2027-01-12 09:30")

    [message] = list_messages()
    assert response.json["status"] == "PreCheckinReady"
    assert "Pre check-in is ready" in message.body


def test_confirm_rejects_a_past_time(confirm_request):
    response = confirm_request("2027-01-09 09:30")

    assert response.json["fields"] == {"scheduledAt": "That time has passed. Pick another."}


@pytest.mark.parametrize(
    ("other_status", "clock_time", "expected_status_code"),
    [
        (Status.CONFIRMED, "09:45", 409),
        (Status.CONFIRMED, "10:29", 409),
        (Status.CONFIRMED, "09:30", 200),
        (Status.CONFIRMED, "10:30", 200),
        (Status.NO_SHOW, "10:00", 409),
        (Status.CANCELLED, "10:00", 200),
    ],
)
def test_confirm_rejects_only_an_overlap_with_a_held_slot(
    confirm_request, create_visit, other_status, clock_time, expected_status_code
):
    create_visit("2027-01-18 10:00", status=other_status)

    assert confirm_request(f"2027-01-18 {clock_time}").status_code == expected_status_code


def test_confirm_names_the_patients_own_overlap(confirm_request, create_visit, organisation):
    create_visit("2027-01-18 10:00", provider=ProviderFactory(org_id=organisation.id))

    response = confirm_request("2027-01-18 10:00")

    assert (response.status_code, response.json["code"]) == (409, "patient_unavailable")


def test_confirm_rejects_a_time_during_time_off(confirm_request, staff_client, provider):
    time_off = {"startDate": "2027-01-18", "endDate": "2027-01-18"}
    staff_client.post(f"/staff/providers/{provider.id}/time-off", json=time_off)

    response = confirm_request("2027-01-18 10:00")

    assert (response.status_code, response.json["code"]) == (409, "provider_unavailable")


def test_move_keeps_the_token_and_shifts_its_expiry(move_visit, create_visit):
    visit = create_visit("2027-01-11 10:00", status=Status.PRECHECKED_IN)
    original_token = find_token(visit).token

    response = move_visit(visit, "2027-01-22 14:00")

    assert response.json["status"] == "PreCheckedIn"
    assert find_token(visit).token == original_token
    assert find_token(visit).expires_at == parse_clinic_time("2027-01-22 16:00")


def test_move_sends_the_new_time(move_visit, create_visit):
    move_visit(create_visit(), "2027-01-22 14:00")

    [message] = list_messages()
    assert message.title == "Visit moved"
    assert "Fri, Jan 22 at 2:00 PM EST" in message.body


def test_move_may_overlap_the_visits_own_time(move_visit, create_visit):
    assert move_visit(create_visit("2027-01-18 10:00"), "2027-01-18 10:15").status_code == 200


def test_move_to_within_72_hours_opens_precheckin(move_visit, create_visit):
    assert move_visit(create_visit(), "2027-01-11 10:00").json["status"] == "PreCheckinReady"


def test_move_can_change_only_the_provider(move_visit, create_visit, organisation):
    substitute = ProviderFactory(org_id=organisation.id, visit_minutes=45)
    visit = create_visit("2027-01-18 10:00")

    response = move_visit(visit, "2027-01-18 10:00", providerId=substitute.id)

    assert response.json["providerId"] == str(substitute.id)
    assert response.json["endsAt"] == format_instant("2027-01-18 10:45")


def test_move_that_changes_nothing_is_rejected(move_visit, create_visit):
    response = move_visit(create_visit("2027-01-18 10:00"), "2027-01-18 10:00")

    assert response.json["fields"] == {"scheduledAt": "The visit is already at that time."}


def test_staff_book_for_a_patient_without_an_account(book_visit, organisation):
    caller = PatientFactory(org_id=organisation.id, auth_id=None)

    response = book_visit(caller)

    assert (response.status_code, response.json["status"]) == (201, "Confirmed")
    assert response.json["patient"]["id"] == str(caller.id)


def test_staff_cannot_book_for_another_organisations_patient(book_visit):
    assert book_visit(PatientFactory(org_id=OrganisationFactory().id)).status_code == 404


def test_staff_cannot_book_for_a_staff_member(book_visit, staff):
    assert book_visit(staff).status_code == 404
