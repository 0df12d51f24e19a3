import pytest

from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import find_token, list_item_ids, list_messages


def test_cancelled_request_leaves_the_staff_queue(patient_client, staff_client, create_visit):
    request = create_visit(status=Status.REQUESTED)

    response = patient_client.post(f"/appointments/{request.id}/cancel")

    assert response.json["status"] == "Cancelled"
    assert list_item_ids(staff_client.get("/staff/appointments?status=Requested")) == []


def test_request_has_no_cutoff(patient_client, create_visit):
    request = create_visit("2027-01-09 10:30", status=Status.REQUESTED)

    assert patient_client.post(f"/appointments/{request.id}/cancel").status_code == 200


def test_patient_can_cancel_exactly_two_hours_ahead(patient_client, create_visit):
    visit = create_visit("2027-01-09 12:00")

    assert patient_client.post(f"/appointments/{visit.id}/cancel").status_code == 200


def test_cancel_returns_409_after_cutoff(patient_client, create_visit):
    visit = create_visit("2027-01-09 11:59")

    response = patient_client.post(f"/appointments/{visit.id}/cancel")

    assert (response.status_code, response.json["code"]) == (409, "past_cutoff")
    assert "Please call the clinic" in response.json["message"]


def test_cutoff_does_not_bind_staff(staff_client, create_visit):
    visit = create_visit("2027-01-09 10:15")

    assert staff_client.post(f"/appointments/{visit.id}/cancel").json["status"] == "Cancelled"


def test_cancel_revokes_the_token(patient_client, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)

    response = patient_client.post(f"/appointments/{visit.id}/cancel")

    assert response.json["checkinToken"] is None
    assert find_token(visit) is None


@pytest.mark.parametrize(
    ("status", "expected_title"),
    [(Status.CONFIRMED, "Visit cancelled"), (Status.REQUESTED, "Request cancelled")],
)
def test_staff_cancel_sends_one_message_with_time_and_phone(
    staff_client, create_visit, status, expected_title
):
    visit = create_visit("2027-01-18 10:00", status=status)

    staff_client.post(f"/appointments/{visit.id}/cancel")

    [message] = list_messages()
    assert (message.title, message.kind, message.read_at) == (expected_title, "status", None)
    assert "Mon, Jan 18 at 10:00 AM EST" in message.body
    assert "(202) 555-0100" in message.body


def test_patient_cancel_sends_no_message(patient_client, create_visit):
    response = patient_client.post(f"/appointments/{create_visit().id}/cancel")

    assert response.status_code == 200
    assert list_messages() == []


def test_second_cancel_says_what_the_visit_is(patient_client, create_visit):
    visit = create_visit(status=Status.CANCELLED)

    response = patient_client.post(f"/appointments/{visit.id}/cancel")

    assert (response.status_code, response.json["message"]) == (409, "This visit is cancelled.")


def test_stale_version_does_not_cancel(patient_client, create_visit):
    visit = create_visit(version=2)

    response = patient_client.post(f"/appointments/{visit.id}/cancel", json={"expectedVersion": 1})

    assert (response.status_code, response.json["code"]) == (409, "version_mismatch")
    assert visit.status is Status.CONFIRMED


@pytest.mark.parametrize("client_name", ["other_patient_client", "other_staff_client"])
def test_cancel_of_someone_elses_visit_returns_404(request, create_visit, client_name):
    client = request.getfixturevalue(client_name)

    assert client.post(f"/appointments/{create_visit().id}/cancel").status_code == 404
