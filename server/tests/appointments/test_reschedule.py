import pytest

from checkahead.appointments.models import OPEN_STATUSES
from checkahead.appointments.models import AppointmentStatus as Status
from tests.support.appointments import (
    build_request_body,
    find_token,
    format_instant,
    insert_submission,
)
from tests.support.clock import NOW


@pytest.fixture
def reschedule_visit(patient_client, provider, location):
    def post_reschedule(visit, slot="2027-01-20 11:00"):
        body = build_request_body(provider, location, slot)
        return patient_client.post(f"/appointments/{visit.id}/reschedule", json=body)

    return post_reschedule


@pytest.mark.parametrize("status", OPEN_STATUSES)
def test_reschedule_makes_a_request_with_the_new_slots(reschedule_visit, create_visit, status):
    visit = reschedule_visit(create_visit(status=status), "2027-01-20 11:00").json

    assert (visit["status"], visit["scheduledAt"], visit["endsAt"]) == ("Requested", None, None)
    assert visit["preferredSlots"] == [format_instant("2027-01-20 11:00")]


def test_reschedule_increments_the_reschedule_count(reschedule_visit, create_visit):
    assert reschedule_visit(create_visit()).json["rescheduleCount"] == 1


def test_reschedule_clears_the_precheckin(reschedule_visit, create_visit):
    visit = create_visit(
        status=Status.PRECHECKED_IN,
        precheckin_at=NOW,
        has_declined_consent=True,
        has_flagged_answer=True,
    )

    reschedule_visit(visit)

    assert (visit.precheckin_at, find_token(visit)) == (None, None)
    assert (visit.has_declined_consent, visit.has_flagged_answer) == (False, False)


def test_reschedule_voids_the_submission_and_keeps_it(reschedule_visit, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)
    submission = insert_submission(visit)

    reschedule_visit(visit)

    assert submission.voided_at == NOW


def test_reschedule_may_prefer_the_time_that_it_gives_up(reschedule_visit, create_visit):
    visit = create_visit("2027-01-18 10:00")

    assert reschedule_visit(visit, "2027-01-18 10:00").status_code == 200


def test_reschedule_returns_409_after_cutoff(reschedule_visit, create_visit):
    response = reschedule_visit(create_visit("2027-01-09 11:00"))

    assert (response.status_code, response.json["code"]) == (409, "past_cutoff")


def test_rejected_reschedule_keeps_the_booking(reschedule_visit, create_visit):
    visit = create_visit(status=Status.PRECHECKED_IN)

    response = reschedule_visit(visit, "2027-01-17 10:00")

    assert response.status_code == 422
    assert visit.status is Status.PRECHECKED_IN
    assert find_token(visit) is not None


def test_rescheduled_booking_counts_as_an_open_request(reschedule_visit, create_visit):
    for _ in range(10):
        create_visit(status=Status.REQUESTED)

    assert reschedule_visit(create_visit()).status_code == 429


def test_request_can_be_rescheduled_at_the_open_request_limit(reschedule_visit, create_visit):
    requests = [create_visit(status=Status.REQUESTED) for _ in range(10)]

    assert reschedule_visit(requests[0]).status_code == 200
